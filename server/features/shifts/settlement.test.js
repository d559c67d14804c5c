import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  acceptedOrder,
  cancelOrder,
  deliveredOrder,
  ledgerOf,
  stepTo,
  workingCaptain,
} from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { bookedShift, checkedIn } from '../../../test/support/shifts.js';

const server = await startTestServer();
const second = await startTestServer({ databaseUrl: server.databaseUrl });
after(() => second.stop().then(server.stop));

const read = (captain, { id }) => captain.api.getBooking({ params: { id } });
const shiftRows = async (captain) =>
  (await ledgerOf(server, captain)).filter(([type]) => ['guaranteed_min', 'bonus'].includes(type));

test('a guarantee of 300 with two trips at 80 and a bonus of 10 pays 140 and 20, once, in two processes', async () => {
  const captain = await workingCaptain(server);
  const booking = await checkedIn(server, captain);
  for (let trip = 0; trip < 2; trip++) await deliveredOrder(server, captain, { earningEgp: 80 });
  const { status, tripsCount, earnedEgp, topUpEgp } = await read(captain, booking);
  assert.deepEqual([status, tripsCount, earnedEgp, topUpEgp], ['checked_in', 2, 160, 140]);
  assert.deepEqual(await shiftRows(captain), []);

  await Promise.all([server.advance(24 * 3600), second.advance(24 * 3600)]);
  await Promise.all([server.runDueWork(), second.runDueWork()]);
  assert.deepEqual(await shiftRows(captain), [
    ['guaranteed_min', 140],
    ['bonus', 20],
  ]);
  assert.equal((await read(captain, booking)).status, 'completed');
});

test('a trip accepted before the start does not count, and one still open at the end is waited for', async () => {
  const captain = await workingCaptain(server);
  const booking = await checkedIn(server, captain, { inHours: 0.2, hours: 1 });
  assert.equal((await deliveredOrder(server, captain)).shiftBookingId, null);
  await server.advance(3600);
  const order = await acceptedOrder(server, captain, { earningEgp: 350 });
  await server.advance(3600);
  assert.equal((await read(captain, booking)).status, 'checked_in');

  assert.equal((await stepTo(captain, order, 'delivered')).shiftBookingId, booking.id);
  assert.deepEqual(await shiftRows(captain), [['bonus', 10]]);
  const pay = server.db('walletTransactions').where({ orderId: order.id }).orWhere({ bookingId: booking.id });
  assert.equal((await pay.distinct(server.db.raw('xmin::text'))).length, 1, 'One transaction pays both');
});

test('a return is a trip; a cancellation at the store is earnings but no trip', async () => {
  const captain = await workingCaptain(server);
  await checkedIn(server, captain);
  await cancelOrder(server, await stepTo(captain, await acceptedOrder(server, captain), 'at_store'));
  const returning = await cancelOrder(server, await stepTo(captain, await acceptedOrder(server, captain), 'picked_up'));
  await stepTo(captain, returning, 'returned');
  await server.advance(4 * 3600);
  assert.deepEqual(await shiftRows(captain), [
    ['guaranteed_min', 240],
    ['bonus', 10],
  ]);
});

test('below the least attendance the bonus is paid and the guarantee is not', async () => {
  const [stays, leaves] = [await workingCaptain(server), await workingCaptain(server)];
  const terms = { hours: 0.15, minAttendancePct: 60 };
  await checkedIn(server, stays, terms);
  const booking = await checkedIn(server, leaves, terms);
  await deliveredOrder(server, leaves);
  await server.advance(3 * 60);
  await leaves.goOffline();
  assert.equal((await read(leaves, booking)).topUpEgp, 260);
  await server.advance(4 * 60);
  assert.equal((await read(leaves, booking)).topUpEgp, 0);

  await server.advance(2 * 60);
  const { attendancePct } = await read(leaves, booking);
  assert.ok(attendancePct >= 33 && attendancePct < 45, `attendance was ${attendancePct}`);
  assert.deepEqual(await shiftRows(leaves), [['bonus', 10]]);
  assert.deepEqual(await shiftRows(stays), [['guaranteed_min', 300]]);
});

test('no check-in is a no-show with no pay', async () => {
  const captain = await workingCaptain(server);
  const booking = await bookedShift(server, captain, { inHours: 0 });
  await deliveredOrder(server, captain);
  await server.advance(4 * 3600);
  assert.equal((await read(captain, booking)).status, 'no_show');
  assert.deepEqual(await shiftRows(captain), []);
});
