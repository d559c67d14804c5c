import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@sekka/core/rules/time.js';
import {
  acceptedOrder,
  deliveredOrder,
  ledgerOf,
  stepTo,
  takeStep,
  workingCaptain,
} from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const PAY = [
  ['earning', 40],
  ['commission', -4],
];
const minutesAfter = (time, minutes) => new Date(new Date(time).getTime() + minutes * MINUTE).toISOString();
const call = (captain, { id }, body = {}) => captain.api.recordCall({ params: { id }, body });

async function onTheWay(fields) {
  const captain = await workingCaptain(server);
  return { captain, order: await acceptedOrder(server, captain, fields) };
}

test('a delivery posts +40, -4 and -50, frees the captain and takes the phone number back', async () => {
  const heard = [];
  const { captain, order } = await onTheWay();
  server.services.events.on('order.status_changed', (change) => {
    if (change.order.id === order.id) heard.push([change.sequence, change.from, change.order.status]);
  });
  assert.equal(order.customerPhone, '+201112345678');
  assert.deepEqual((await captain.socket.next('status', (state) => state.order)).order, order);
  await assert.rejects(captain.goOffline(), { code: 'on_delivery' });

  const delivered = await stepTo(captain, order, 'delivered');
  assert.deepEqual(await ledgerOf(server, captain), [...PAY, ['cash_adjust', -50]]);
  assert.deepEqual([delivered.customerPhone, delivered.paidEgp, delivered.cashConfirmedEgp], [null, 36, 250]);
  assert.notEqual(delivered.pickupPhotoKey, delivered.dropPhotoKey);
  assert.deepEqual(heard.at(0), [3, 'accepted', 'at_store']);
  assert.deepEqual(heard.at(-1), [6, 'at_customer', 'delivered']);

  const state = await captain.api.getState();
  assert.deepEqual([state.order, state.captain.availability], [null, 'online']);
  assert.deepEqual((await captain.api.listOrders()).items, [delivered]);
  assert.match((await captain.socket.next('notification', ({ kind }) => kind === 'order')).body, /36/);
});

test('the wallet moves by the earning less the cash that stays in hand', async (t) => {
  await server.ops.opsUpdateSettings({ body: { commissionPct: 0 } });
  t.after(() => server.ops.opsUpdateSettings({ body: { commissionPct: 10 } }));
  for (const [cashToStoreEgp, cashToCollectEgp, adjustment, balance] of [
    [200, 250, -50, -10],
    [0, 250, -250, -210],
    [200, 0, 200, 240],
  ]) {
    const captain = await workingCaptain(server);
    await deliveredOrder(server, captain, { cashToStoreEgp, cashToCollectEgp });
    assert.deepEqual(await ledgerOf(server, captain), [PAY[0], ['cash_adjust', adjustment]]);
    assert.equal(await server.services.wallet.balanceOf(captain.id), balance * 100);
  }
});

for (const idempotencyKey of [undefined, 'one-tap']) {
  test(`"delivered" five times at once pays once, ${idempotencyKey ? 'with' : 'without'} a key`, async () => {
    const { captain, order } = await onTheWay();
    await stepTo(captain, order, 'at_customer');
    const body = { status: 'delivered', fileKey: await captain.uploadPhoto() };
    const send = () => captain.api.takeStep({ params: order, body, idempotencyKey });
    const [first, ...others] = await Promise.all(Array.from({ length: 5 }, send));
    for (const other of others) assert.deepEqual(other, first);
    assert.deepEqual(await takeStep(captain, order, 'picked_up'), first);
    assert.deepEqual(await ledgerOf(server, captain), [...PAY, ['cash_adjust', -50]]);
  });
}

test('steps come in order, and each photo is the captain’s own and serves one step', async () => {
  const { captain, order } = await onTheWay();
  await assert.rejects(takeStep(captain, order, 'delivered'), { status: 409, code: 'step_out_of_order' });
  await takeStep(captain, order, 'at_store');
  await assert.rejects(takeStep(captain, order, 'picked_up', { fileKey: null }), { code: 'photo_required' });
  const fileKey = await (await server.newCaptain()).uploadPhoto();
  await assert.rejects(takeStep(captain, order, 'picked_up', { fileKey }), { code: 'unknown_photo' });

  const { pickupPhotoKey } = await takeStep(captain, order, 'picked_up');
  await assert.rejects(takeStep(captain, order, 'no_answer_wait'), { code: 'step_out_of_order' });
  await takeStep(captain, order, 'at_customer');
  const reused = takeStep(captain, order, 'delivered', { fileKey: pickupPhotoKey });
  await assert.rejects(reused, { code: 'photo_already_used' });
  assert.deepEqual(await ledgerOf(server, captain), []);
  await takeStep(captain, order, 'delivered');
  await assert.rejects(takeStep(captain, order, 'returned'), { code: 'order_closed' });
});

test("another captain's order gets 404", async () => {
  const { order } = await onTheWay();
  const other = await server.newCaptain();
  await assert.rejects(other.api.getOrder({ params: order }), { status: 404 });
  await assert.rejects(takeStep(other, order, 'at_store'), { status: 404 });
  await assert.rejects(call(other, order), { status: 404 });
  assert.deepEqual((await other.api.listOrders()).items, []);
});

test('a return needs the whole wait and two calls from the door, and pays in full', async () => {
  const { captain, order } = await onTheWay();
  assert.equal((await call(captain, order)).callsCount, 0);
  await stepTo(captain, order, 'no_answer_wait');
  await call(captain, order);
  await server.advance(9 * 60);
  await assert.rejects(takeStep(captain, order, 'returning'), { code: 'wait_not_over' });
  await server.advance(60);
  await assert.rejects(takeStep(captain, order, 'returning'), { code: 'calls_required' });
  assert.equal((await call(captain, order)).callsCount, 2);

  await takeStep(captain, order, 'returning');
  await assert.rejects(takeStep(captain, order, 'returned', { fileKey: null }), { code: 'photo_required' });
  assert.equal((await takeStep(captain, order, 'returned')).cashConfirmedEgp, 200);
  assert.deepEqual(await ledgerOf(server, captain), PAY);
});

test('the customer can still take the order during the wait', async () => {
  const { captain, order } = await onTheWay();
  await stepTo(captain, order, 'no_answer_wait');
  assert.equal((await takeStep(captain, order, 'delivered')).status, 'delivered');
});

test('a whole return made with no signal arrives in a burst and keeps the time of each tap', async () => {
  const { captain, order } = await onTheWay();
  const at = (minutes) => ({ occurredAt: minutesAfter(order.acceptedAt, minutes) });
  const taps = { at_store: 5, picked_up: 8, at_customer: 20, no_answer_wait: 21, returning: 31, returned: 44 };
  await server.advance(50 * 60);
  for (const [status, minutes] of Object.entries(taps)) {
    if (status === 'returning') await Promise.all([call(captain, order, at(22)), call(captain, order, at(27))]);
    await takeStep(captain, order, status, at(minutes));
  }
  const { timeline, closedAt } = await captain.api.getOrder({ params: order });
  const tapped = Object.entries({ accepted: 0, ...taps }).map(([status, time]) => ({
    status,
    at: at(time).occurredAt,
  }));
  assert.deepEqual(timeline, tapped);
  assert.equal(closedAt, at(44).occurredAt);
  assert.deepEqual(await ledgerOf(server, captain), PAY);
});

test('a wrong phone clock neither shortens the wait nor dates a step in the future', async () => {
  const { captain, order } = await onTheWay();
  await stepTo(captain, order, 'at_customer', { occurredAt: minutesAfter(server.now(), 600) });
  const waiting = await takeStep(captain, order, 'no_answer_wait', { occurredAt: minutesAfter(server.now(), -600) });
  const arrival = (await captain.api.getOrder({ params: order })).timeline.at(-2);
  assert.ok(new Date(arrival.at) <= server.now());
  assert.equal(waiting.waitStartedAt, arrival.at);
  const early = takeStep(captain, order, 'returning', { occurredAt: minutesAfter(server.now(), 11) });
  await assert.rejects(early, { code: 'wait_not_over' });
});

test('a distant arrival is flagged, not refused', async () => {
  const { captain, order } = await onTheWay();
  await takeStep(captain, order, 'at_store');
  assert.deepEqual((await server.ops.opsGetOrder({ params: order })).flags, []);
  await takeStep(captain, order, 'picked_up');
  await captain.moveTo(captain.area.centre);
  await takeStep(captain, order, 'at_customer');
  const { flags, timeline } = await server.ops.opsGetOrder({ params: order });
  assert.deepEqual([flags, Math.round(timeline.at(-1).metersAway / 1000)], [['far_arrival'], 2]);
});

test('a captain who asked to stop, or was suspended, finishes, is paid and goes offline', async () => {
  for (const changes of [{ offlineAfterOrder: true }, { status: 'suspended' }]) {
    const { captain, order } = await onTheWay();
    await server.services.captains.update(captain.id, changes);
    assert.equal((await stepTo(captain, order, 'delivered')).paidEgp, 36);
    assert.equal((await captain.api.getMe()).availability, 'offline');
  }
});
