import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  acceptedOrder,
  answerOffer,
  cancelOrder,
  currentOffer,
  ledgerOf,
  offerOf,
  stepTo,
  takeStep,
  workingCaptain,
} from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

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
  assert.deepEqual(reviewsOf(order), ['late_step:picked_up', 'late_step:at_customer', 'late_step:delivered']);
  assert.deepEqual(await amountsOf(captain), [20, -2]);

  const { timeline } = await settle(trip, 'delivered');
  const kept = timeline.findLast(({ kind }) => kind === 'late_step');
  assert.equal(kept.cashEgp, 250);
  assert.equal((await ops.opsGetPhoto({ params: { fileKey: kept.photoKey } })).status, 200);
  await assert.rejects(settle(trip, 'returned'), { code: 'nothing_to_settle' });
  assert.deepEqual(await amountsOf(captain), [20, -2, 20, -2, -50]);
  const { paidEgp, underReview } = await captain.api.getOrder({ params: order });
  assert.deepEqual([paidEgp, underReview], [36, false]);
});

test('an order that was delivered before its cancellation was heard of is closed by operations', async () => {
  const trip = await tripAt('picked_up');
  await cancelOrder(server, trip.order);
  const answer = await sendBlind(trip, 'at_customer', 'delivered');
  assert.deepEqual([answer.status, answer.underReview], ['returning', true]);

  const closed = await settle(trip, 'delivered', 240);
  assert.deepEqual([closed.status, closed.dropPhotoKey], ['delivered', closed.timeline.at(-2).photoKey]);
  assert.deepEqual(await amountsOf(trip.captain), [40, -4, -40]);
  assert.equal((await trip.captain.api.getMe()).availability, 'online');
});

test("a released order goes to another captain, and the first one's late steps do not touch it", async () => {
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
  const hidden = { customerPhone: null, pickupPhotoKey: null, captainId: captain.id };
  assert.deepEqual(seen, { ...seen, ...hidden, status: 'cancelled', released: true, underReview: true });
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
  const emit = (event) => server.db.transaction(() => server.services.events.emit(event, { captain }));
  await assert.rejects(emit('captain.erasure_checking'), { code: 'captain_on_delivery' });
  await takeStep(captain, order, 'delivered', { cashEgp: 240, note: 'My own words' });
  await emit('captain.erasing');
  const detail = await ops.opsGetOrder({ params: order });
  assert.doesNotMatch(JSON.stringify(detail), /My own words|\.jpg/);
  assert.deepEqual([detail.trail, detail.cashDifference.shortfallEgp], [[], 10]);
});
