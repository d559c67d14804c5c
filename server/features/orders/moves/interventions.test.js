import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { instructionOf } from '@sekka/core/rules/orders/orderSteps.js';
import {
  acceptedOrder,
  answerOffer,
  cancelOrder,
  currentOffer,
  ledgerOf,
  offerOf,
  postOrder,
  stepTo,
  takeStep,
  workingCaptain,
} from '../../../../test/support/orders.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { ops } = server;

const reviews = [];
server.services.events.on('order.needs_review', (review) => reviews.push(review));
const reviewsOf = ({ id }) =>
  reviews.filter(({ order }) => order.id === id).map(({ cause, status }) => `${cause}:${status}`);
const amountsOf = async (captain) => (await ledgerOf(server, captain)).map(([, amount]) => amount);
const settle = ({ captain, order }, stage, cashEgp) =>
  ops.opsSettleOrder({ params: order, body: { captainId: captain.id, stage, cashEgp } });

async function tripAt(status, fields) {
  const captain = await workingCaptain(server, { language: 'en' });
  const order = await acceptedOrder(server, captain, fields);
  return { captain, order: status === 'accepted' ? order : await stepTo(captain, order, status) };
}

/** Sends steps as a phone that knows nothing of what has happened, and gives the last answer. */
async function sendBlind({ captain, order }, ...statuses) {
  const answers = [];
  for (const status of statuses) answers.push(await takeStep(captain, order, status));
  return answers.at(-1);
}

test('a cancellation pays nothing on the way to the store, and half once there', async () => {
  for (const [status, amounts] of Object.entries({ accepted: [], at_store: [20.03, -2] })) {
    const { captain, order } = await tripAt(status, { earningEgp: 40.05 });
    const cancelled = await cancelOrder(server, order, 'Out of stock');
    assert.deepEqual([cancelled.status, cancelled.cancelReason], ['cancelled', 'Out of stock']);
    assert.deepEqual(await cancelOrder(server, order), cancelled);
    assert.deepEqual(await amountsOf(captain), amounts);
    assert.equal((await captain.socket.next('notification')).title, 'Order cancelled');
    assert.equal((await captain.api.getMe()).availability, 'online');
  }
});

const TURN_BACKS = {
  'a cancellation after pickup': (order) => cancelOrder(server, order),
  'a return ordered by operations': (params) => ops.opsReturnOrder({ params }),
};
for (const [cause, turnBack] of Object.entries(TURN_BACKS)) {
  test(`${cause} needs no wait and pays in full`, async () => {
    const trip = await tripAt('picked_up');
    assert.equal((await turnBack(trip.order)).status, 'returning');
    await trip.captain.socket.next('status', ({ order }) => order?.status === 'returning');
    assert.equal((await sendBlind(trip, 'returning', 'returned')).status, 'returned');
    assert.deepEqual([await amountsOf(trip.captain), reviewsOf(trip.order)], [[40, -4], []]);
  });
}

test('each intervention is refused at the wrong stage', async () => {
  const trip = await tripAt('at_store');
  const params = trip.order;
  await assert.rejects(ops.opsReturnOrder({ params }), { code: 'order_not_picked_up' });
  await assert.rejects(settle(trip, 'at_store'), { code: 'order_still_open' });
  await sendBlind(trip, 'picked_up', 'at_customer');
  await assert.rejects(ops.opsReleaseOrder({ params }), { code: 'order_not_releasable' });
  await sendBlind(trip, 'delivered');
  await assert.rejects(ops.opsCancelOrder({ params }), { status: 409, code: 'order_closed' });
  await assert.rejects(settle(trip, 'delivered'), { code: 'nothing_to_settle' });
});

test('steps that come after a cancellation are kept, and settle to what the delivery was worth', async () => {
  const trip = await tripAt('at_store');
  const { captain, order } = trip;
  await cancelOrder(server, order);
  const answer = await sendBlind(trip, 'picked_up', 'at_customer', 'delivered', 'delivered');
  assert.deepEqual([answer.status, answer.underReview, answer.customerPhone], ['cancelled', true, null]);
  assert.deepEqual(reviewsOf(order), ['late_step:picked_up']);
  assert.deepEqual(await amountsOf(captain), [20, -2]);

  const { timeline, status, cashConfirmedEgp } = await settle(trip, 'delivered');
  assert.deepEqual([status, cashConfirmedEgp], ['delivered', 250]);
  const kept = timeline.findLast(({ kind }) => kind === 'late_step');
  assert.equal(kept.cashEgp, 250);
  assert.equal((await ops.opsGetPhoto({ params: { fileKey: kept.photoKey } })).status, 200);
  await assert.rejects(settle(trip, 'returned'), { code: 'nothing_to_settle' });
  assert.deepEqual(await amountsOf(captain), [20, -2, 20, -2, -50]);
  const { paidEgp, underReview } = await captain.api.getOrder({ params: order });
  assert.deepEqual([paidEgp, underReview], [36, false]);
});

test('an order that was handed over before it was sent back closes as delivered, with its cash', async () => {
  const trip = await tripAt('picked_up');
  await cancelOrder(server, trip.order);
  const answer = await sendBlind(trip, 'at_customer', 'delivered');
  assert.deepEqual([answer.status, answer.underReview], ['delivered', false]);
  assert.deepEqual(await amountsOf(trip.captain), [40, -4, -50]);
  assert.equal((await trip.captain.api.getMe()).availability, 'online');
  assert.deepEqual((await trip.captain.api.getState()).news, [], 'The order to take it back is withdrawn');
});

test('a pickup that lands after a cancellation gives a return task, and no offers until it is done', async () => {
  const trip = await tripAt('at_store');
  const { captain, order } = trip;
  await cancelOrder(server, order);
  const next = await postOrder(server, { at: captain.area.centre });
  await offerOf(captain, next);

  const answer = await sendBlind(trip, 'picked_up');
  assert.deepEqual([answer.status, instructionOf(answer), answer.news], ['cancelled', 'take_back', 'sent_back']);
  assert.deepEqual((await captain.api.getState()).order, answer);
  assert.equal(await currentOffer(server, captain), null);
  await captain.socket.next('notification', ({ body }) => /Get your money back.*200/.test(body));

  await sendBlind(trip, 'returned');
  assert.deepEqual(await amountsOf(captain), [20, -2, 20, -2]);
  assert.equal((await server.platform.platformGetOrder({ params: order })).status, 'cancelled');
  await offerOf(captain, next);
});

test('a return task finds a captain who went offline, alerts operations after 30 minutes, and can be closed', async () => {
  const trip = await tripAt('at_store');
  const { captain, order } = trip;
  const alertsOf = async () => (await ops.opsListAlerts()).items.filter(({ orderId }) => orderId === order.id);
  await cancelOrder(server, order);
  await captain.goOffline();
  await sendBlind(trip, 'picked_up');
  await server.advance(29 * 60);
  assert.deepEqual(await alertsOf(), []);
  await server.advance(61);
  assert.equal((await alertsOf())[0].kind, 'order_not_returned');

  await settle(trip, 'returned');
  assert.deepEqual([await alertsOf(), await amountsOf(captain)], [[], [20, -2, 20, -2]]);
  assert.equal((await captain.api.getMe()).availability, 'offline');
});

test('settling as no pay takes back what a cancellation paid, and the screen and the ticket hear', async () => {
  const trip = await tripAt('at_store');
  const { captain, order } = trip;
  await cancelOrder(server, order);
  await sendBlind(trip, 'picked_up');
  assert.equal((await settle(trip, 'accepted')).paidEgp, 0);
  assert.equal(await server.services.wallet.balanceOf(captain.id), 0);
  const state = await captain.socket.next('status', ({ news }) => news[0]?.news === 'settled');
  assert.deepEqual([state.order, state.news[0].paidEgp], [null, 0]);
  assert.deepEqual(await server.db('tickets').where({ orderId: order.id }).pluck('ticket_status'), ['resolved']);
});

test('a released order that turns out to be delivered closes, and its offer is withdrawn', async () => {
  const trip = await tripAt('at_store');
  const { captain, order } = trip;
  await ops.opsReleaseOrder({ params: order });
  const next = await workingCaptain(server, { area: captain.area });
  const offer = await offerOf(next, order);

  const answer = await sendBlind(trip, 'picked_up');
  assert.deepEqual([answer.status, answer.news], ['picked_up', 'yours_again']);
  await assert.rejects(answerOffer(next, offer, 'accepted'), { code: 'offer_expired' });
  assert.equal(await currentOffer(server, next), null);
  await sendBlind(trip, 'at_customer', 'delivered');
  assert.deepEqual([await amountsOf(captain), await amountsOf(next)], [[40, -4, -50], []]);
});

test('a captain who took another order before the pickup landed finishes both, and the first is not offered', async () => {
  const trip = await tripAt('at_store');
  const { captain, order } = trip;
  await ops.opsReleaseOrder({ params: order });
  const other = await acceptedOrder(server, captain);
  const next = await workingCaptain(server, { area: captain.area });
  await offerOf(next, order);

  assert.equal(instructionOf(await sendBlind(trip, 'picked_up')), 'deliver');
  assert.equal(await currentOffer(server, next), null);
  await server.advance(25 * 60);
  await stepTo(captain, other, 'delivered');
  const state = await captain.api.getState();
  assert.deepEqual([state.captain.availability, state.order.id], ['on_delivery', order.id]);

  assert.equal((await sendBlind(trip, 'at_customer', 'delivered')).status, 'delivered');
  assert.deepEqual(await amountsOf(captain), [40, -4, -50, 40, -4, -50]);
  assert.equal((await captain.api.getMe()).availability, 'online');
});

test("a former captain's short refund waits for operations, who settle it with the reported amount", async () => {
  const trip = await tripAt('at_store');
  await ops.opsReleaseOrder({ params: trip.order });
  await cancelOrder(server, trip.order);
  await sendBlind(trip, 'picked_up');
  const answer = await takeStep(trip.captain, trip.order, 'returned', { cashEgp: 150, note: 'The store kept 50' });
  assert.deepEqual([instructionOf(answer), await amountsOf(trip.captain)], ['await_review', []]);
  await settle(trip, 'returned');
  assert.deepEqual(await amountsOf(trip.captain), [40, -4, 50]);
});

test('a pickup and a cancellation at the same moment always end in a return', async () => {
  const trips = await Promise.all(Array.from({ length: 4 }, () => tripAt('at_store')));
  for (const { captain, order } of trips) {
    const body = { status: 'picked_up', fileKey: await captain.uploadPhoto() };
    await Promise.all([captain.api.takeStep({ params: order, body }), cancelOrder(server, order)]);
    assert.equal(instructionOf((await captain.api.getState()).order), 'take_back');
  }
});

test('two captains who both paid the store are each made whole', async () => {
  const trip = await tripAt('accepted');
  const { captain, order } = trip;
  await server.advance(25 * 60);
  await ops.opsReleaseOrder({ params: order });
  await captain.connect();
  await captain.moveTo(captain.area.centre);
  assert.equal(await currentOffer(server, captain), null);
  const next = await workingCaptain(server, { area: captain.area });
  const taken = await stepTo(
    next,
    (await answerOffer(next, await offerOf(next, order), 'accepted')).order,
    'picked_up',
  );

  const seen = await sendBlind(trip, 'at_store', 'picked_up', 'at_customer');
  const lost = { customerPhone: null, captainId: captain.id, status: 'cancelled', released: true, returnDue: true };
  assert.deepEqual(seen, { ...seen, ...lost });
  assert.notEqual(seen.pickupPhotoKey, taken.pickupPhotoKey);
  assert.ok(
    (await ops.opsListAlerts()).items.some(({ kind, orderId }) => kind === 'two_captains' && orderId === order.id),
  );
  assert.deepEqual((await next.api.getState()).order, taken);

  await settle(trip, 'at_store');
  await settle(trip, 'at_store');
  await settle(trip, 'returned', 0);
  await stepTo(next, taken, 'delivered');
  assert.deepEqual(await amountsOf(captain), [20, -2, 20, -2, 200]);
  assert.deepEqual(await amountsOf(next), [40, -4, -50]);
});

test('other cash needs a note, and typing 0 erases no debt until operations releases it, once', async () => {
  const { captain, order } = await tripAt('at_customer');
  await assert.rejects(takeStep(captain, order, 'delivered', { cashEgp: 0, note: ' ' }), {
    code: 'cash_note_required',
  });
  await takeStep(captain, order, 'delivered', { cashEgp: 0, note: 'Paid online' });
  assert.deepEqual([await amountsOf(captain), reviewsOf(order)], [[40, -4, 200, -250], ['cash_difference:delivered']]);

  const finance = await server.newStaff('finance');
  const listOpen = async () =>
    (await finance.opsListCashDifferences({ query: { status: 'open', captainId: captain.id } })).items;
  const [params] = await listOpen();
  assert.deepEqual([params.id, params.shortfallEgp, params.note], [order.id, 250, 'Paid online']);
  await finance.opsUpholdCashDifference({ params });
  assert.deepEqual([await listOpen(), (await amountsOf(captain)).length], [[], 4]);

  await Promise.all([1, 2, 3].map(() => finance.opsReleaseCashDifference({ params })));
  await assert.rejects(finance.opsUpholdCashDifference({ params }), { code: 'shortfall_released' });
  assert.deepEqual(await amountsOf(captain), [40, -4, 200, -250, 250]);
});

test('extra cash is owed in full, and a short refund from the store is held', async () => {
  const tipped = await tripAt('at_customer');
  await takeStep(tipped.captain, tipped.order, 'delivered', { cashEgp: 260, note: 'No change' });
  assert.deepEqual(await amountsOf(tipped.captain), [40, -4, -60]);

  const { captain, order } = await tripAt('picked_up');
  await cancelOrder(server, order);
  await takeStep(captain, order, 'returned', { cashEgp: 150, note: 'The store kept 50' });
  assert.deepEqual(await amountsOf(captain), [40, -4, 50, -50]);
});

test('erasing a captain waits for the order in hand, then leaves no note, photo or trail', async () => {
  const { captain, order } = await tripAt('at_customer');
  const emit = (event) =>
    server.db.transaction(() => server.services.events.emit(event, { captain, signOutReason: 'unauthorized' }));
  await assert.rejects(emit('captain.erasure_checking'), { code: 'captain_on_delivery' });
  await takeStep(captain, order, 'delivered', { cashEgp: 240, note: 'My own words' });
  await emit('captain.erasing');
  const detail = await ops.opsGetOrder({ params: order });
  assert.doesNotMatch(JSON.stringify(detail), /My own words|\.jpg/);
  assert.deepEqual([detail.trail, detail.cashDifference.shortfallEgp], [[], 10]);
});
