import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { waitPayEgp } from '@sekka/core/rules/orders/storeWait.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import {
  acceptedOrder,
  answerOffer,
  currentOffer,
  ledgerOf,
  offerOf,
  stepTo,
  takeStep,
  workingCaptain,
} from '../../../../test/support/orders.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { ops } = server;

const amountsOf = async (captain) => (await ledgerOf(server, captain)).map(([, amount]) => amount);
const alertsOf = ({ id }) => server.db('alerts').where({ orderId: id, resolvedAt: null }).pluck('kind');
const handBack = (captain, params, reason = 'not_ready') => captain.api.handBack({ params, body: { reason } });
const wasPassed = async ({ id }) => (await server.services.orders.tripsView().where({ captainId: id }).first()).passed;

/** A captain who has tapped that they are at the store while `kmAway` from it. */
async function atStore({ kmAway = 0, ...fields } = {}) {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain, fields);
  if (kmAway) await captain.moveTo({ lat: order.storeLat + kmAway / 111, lng: order.storeLng });
  return { captain, order: await takeStep(captain, order, 'at_store') };
}

test('a wait counts from the ready time, and is paid with the delivery as a bonus with no commission', async () => {
  const { captain, order } = await atStore({ readyAt: new Date(server.now().getTime() + MINUTE / 4).toISOString() });
  await server.advance(25 * 60);
  const delivered = await stepTo(captain, order, 'delivered');
  assert.deepEqual([delivered.waitPayEgp, await amountsOf(captain)], [7, [40, -4, 7, -50]]);
  const [bonus] = (await captain.api.listTransactions({ query: { type: 'bonus' } })).items;
  assert.equal(bonus.reason, 'waiting');
});

const putReadyTimeBack = (params, minutes) =>
  server.platform.platformChangeOrder({ params, body: { readyAt: addMinutes(server.now(), minutes).toISOString() } });

test('a later ready time takes away nothing that the wait had already earned', async () => {
  const [stays, leaves] = [await atStore(), await atStore()];
  await server.advance(20 * 60);
  for (const { order } of [stays, leaves]) await putReadyTimeBack(order, 10);
  await server.advance(12 * 60);

  const [onPhone, config] = [
    await stays.captain.api.getOrder({ params: stays.order }),
    server.services.settings.current(),
  ];
  assert.equal(waitPayEgp(onPhone, config, server.now()), 5);
  assert.equal((await takeStep(stays.captain, stays.order, 'picked_up', { revision: 2 })).waitPayEgp, 5);
  await handBack(leaves.captain, leaves.order);
  assert.deepEqual(await amountsOf(leaves.captain), [20, -2]);
});

test('a later ready time moves the wait only for a captain who saw it', async () => {
  const [saw, missed] = [await atStore(), await atStore()];
  for (const { order } of [saw, missed]) await putReadyTimeBack(order, 10);
  await server.advance(22.5 * 60);
  assert.equal((await takeStep(saw.captain, saw.order, 'picked_up', { revision: 2 })).waitPayEgp, 1);
  assert.equal((await takeStep(missed.captain, missed.order, 'picked_up', { revision: 1 })).waitPayEgp, 6);
});

test('a fix at the store during the wait bears it out', async () => {
  const { captain, order } = await atStore({ kmAway: 2 });
  await captain.moveTo(captain.area.centre);
  await captain.moveTo({ lat: order.dropLat, lng: order.dropLng });
  await server.advance(12 * 60);
  await stepTo(captain, order, 'delivered');
  assert.deepEqual(await amountsOf(captain), [40, -4, 1, -50]);
});

for (const pay of [true, false]) {
  test(`support ${pay ? 'pays' : 'refuses'} a wait that no fix bears out, once`, async () => {
    const { captain, order } = await atStore({ kmAway: 2 });
    await server.advance(60 * 60);
    assert.equal((await stepTo(captain, order, 'delivered')).waitUnconfirmed, true);
    assert.deepEqual([await amountsOf(captain), await alertsOf(order)], [[40, -4, -50], ['wait_unconfirmed']]);

    const decide = () => ops.opsDecideWait({ params: order, body: { captainId: captain.id, pay } });
    await decide();
    await assert.rejects(decide(), { code: 'nothing_to_settle' });
    assert.deepEqual([(await amountsOf(captain)).slice(3), await alertsOf(order)], [pay ? [15] : [], []]);
  });
}

test('"not ready yet" is seen by operations and the platform, once', async () => {
  const { captain, order: params } = await atStore();
  const { notReadyAt } = await captain.api.sayNotReady({ params });
  await captain.api.sayNotReady({ params });
  assert.ok(notReadyAt);
  assert.equal((await server.platform.platformGetOrder({ params })).notReadyAt, notReadyAt);
  const { timeline } = await ops.opsGetOrder({ params });
  assert.equal(timeline.filter(({ kind }) => kind === 'not_ready').length, 1);
});

test('handing back early pays nothing, counts as a passed offer and sends the order to the next captain', async () => {
  const { captain, order } = await atStore();
  const answer = await handBack(captain, order, 'vehicle_issue');
  assert.deepEqual([answer.status, answer.handBackReason, answer.news], ['cancelled', 'vehicle_issue', null]);
  assert.deepEqual([await amountsOf(captain), await wasPassed(captain), await alertsOf(order)], [[], true, []]);
  assert.equal(await currentOffer(server, captain), null);

  const next = await workingCaptain(server, { area: captain.area });
  const taken = (await answerOffer(next, await offerOf(next, order), 'accepted')).order;
  assert.deepEqual(await handBack(captain, order, 'vehicle_issue'), answer, 'A repeat leaves the next captain alone');
  await stepTo(next, taken, 'picked_up');
  await assert.rejects(handBack(next, order), { status: 409, code: 'order_not_releasable' });
});

test('handing back after a long wait pays half, once for an order, and alerts operations', async () => {
  const { captain, order } = await atStore();
  await server.advance(15 * 60);
  assert.equal((await handBack(captain, order)).paidEgp, 18);
  assert.deepEqual([await amountsOf(captain), await wasPassed(captain)], [[20, -2], false]);
  assert.deepEqual(await alertsOf(order), ['store_not_ready']);

  const next = await workingCaptain(server, { area: captain.area });
  await stepTo(next, (await answerOffer(next, await offerOf(next, order), 'accepted')).order, 'at_store');
  await server.advance(15 * 60);
  await handBack(next, order);
  assert.deepEqual([await amountsOf(next), await wasPassed(next)], [[], false]);
});

test('a long wait far from the store is paid only when support says so', async () => {
  const { captain, order } = await atStore({ kmAway: 2 });
  await server.advance(15 * 60);
  assert.equal((await handBack(captain, order)).paidEgp, 0);
  await ops.opsDecideWait({ params: order, body: { captainId: captain.id, pay: true } });
  assert.deepEqual(await amountsOf(captain), [20, -2]);
});

test('a return that a captain reports after handing the order back is not paid until support has seen it', async () => {
  const { captain, order } = await atStore();
  await handBack(captain, order, 'other');
  await ops.opsCancelOrder({ params: order });
  await takeStep(captain, order, 'picked_up');
  assert.equal((await takeStep(captain, order, 'returned')).underReview, true);
  assert.deepEqual(await amountsOf(captain), []);
});
