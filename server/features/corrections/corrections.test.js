import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { balanceOf, correct, erase, tip } from '../../../test/support/money.js';
import { acceptedOrder, deliveredOrder, ledgerOf, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { bookedShift, checkedIn } from '../../../test/support/shifts.js';

const server = await startTestServer();
after(server.stop);

const lastNews = async (captain) => (await captain.api.listNotifications()).items[0];

test('a correction is a row with a note, no commission, and a link to its order or shift', async () => {
  const captain = await workingCaptain(server, { language: 'en' });
  const order = await deliveredOrder(server, captain);
  const booking = await bookedShift(server, captain);
  await correct(server, captain, 18.5, { orderId: order.id });
  const { title, body, link } = await lastNews(captain);
  assert.match(title, /We added .*18\.50/);
  assert.deepEqual([body, link], ['Extra 4 km', { to: 'trip', id: order.id }]);
  await correct(server, captain, -3, { type: 'bonus', bookingId: booking.id });

  const [onShift, onOrder] = (await captain.api.listTransactions()).items;
  assert.deepEqual([onOrder.reason, onOrder.note, onOrder.storeName], ['correction', 'Extra 4 km', order.storeName]);
  assert.deepEqual([onShift.type, onShift.amountEgp, onShift.bookingId], ['bonus', -3, booking.id]);
  assert.equal(await balanceOf(captain), 1.5);
  assert.equal((await captain.api.getWallet()).todayEarningsEgp, 51.5);

  const other = await server.newCaptain();
  for (const about of [{ orderId: order.id }, { bookingId: booking.id }]) {
    await assert.rejects(correct(server, other, 5, about), { status: 404 });
  }
  for (const wrong of [
    { amountEgp: 0 },
    { amountEgp: -1.005 },
    { amountEgp: 2e6 },
    { note: ' ' },
    { type: 'transfer' },
  ]) {
    await assert.rejects(correct(server, other, 5, wrong), { status: 400 });
  }
  assert.equal(await balanceOf(other), 0);
});

test('erasing a captain clears the notes and keeps the rows', async () => {
  const captain = await server.newCaptain();
  for (const amountEgp of [7, -7]) await correct(server, captain, amountEgp, { note: 'For Samir' });
  await erase(server, captain);
  assert.deepEqual(await server.db('walletTransactions').where({ captainId: captain.id }).pluck('note'), [null, null]);
});

test('a tip arrives whole and once, and does not lower a guarantee', async () => {
  const captain = await workingCaptain(server, { language: 'en' });
  await checkedIn(server, captain, { hours: 1 });
  const order = await acceptedOrder(server, captain, { cashToStoreEgp: 0, cashToCollectEgp: 0 });
  await assert.rejects(tip(server, order, 15), { status: 409, code: 'tip_before_delivery' });
  await stepTo(captain, order, 'delivered');

  const [first, again] = await Promise.all([tip(server, order, 15), tip(server, order, 15)]);
  assert.deepEqual(again, first);
  await assert.rejects(tip(server, order, 20), { status: 409, code: 'already_tipped' });
  await assert.rejects(tip(server, order, 0), { status: 400 });
  assert.match((await lastNews(captain)).title, /You got a tip of .*15/);

  await server.advance(3700);
  const rows = [
    ['earning', 40],
    ['commission', -4],
    ['bonus', 15],
    ['bonus', 10],
    ['guaranteed_min', 260],
  ];
  assert.deepEqual((await ledgerOf(server, captain)).sort(), rows.sort());
});
