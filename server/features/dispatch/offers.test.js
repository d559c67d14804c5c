import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  answerOffer,
  cancelOrder,
  currentOffer,
  offerOf,
  postOrder,
  stepTo,
  workingCaptain,
} from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { RESYNC } from '../../realtime/bus.js';

const server = await startTestServer();
after(server.stop);

async function offered(captain) {
  captain ??= await workingCaptain(server);
  await captain.moveTo(captain.area.centre);
  const order = await postOrder(server, { at: captain.area.centre });
  return { captain, order, offer: await captain.socket.next('offer', ({ orderId }) => orderId === order.id) };
}

test('an offer lasts 30 seconds, shows what the captain keeps, and hides the phone until it is accepted', async () => {
  const { captain, offer } = await offered();
  assert.equal(new Date(offer.expiresAt) - new Date(offer.sentAt), 30_000);
  assert.deepEqual([offer.order.netEarningEgp, offer.order.customerPhone], [36, null]);
  assert.deepEqual(await currentOffer(server, captain), offer);
  await assert.rejects(captain.api.getOrder({ params: offer.order }), { status: 404 });
  await assert.rejects(answerOffer(await server.newCaptain(), offer, 'accepted'), { status: 404 });

  captain.socket.send('offer_response', { offerId: offer.id, response: 'accepted' });
  const state = await captain.socket.next('status', ({ order }) => order);
  assert.deepEqual([state.offer, state.order.customerPhone], [null, '+201112345678']);
});

test('an answer can be repeated but not changed', async () => {
  const { captain, offer } = await offered();
  const [first, second] = await Promise.all([1, 2].map(() => answerOffer(captain, offer, 'accepted')));
  assert.deepEqual(second, first);
  await assert.rejects(answerOffer(captain, offer, 'declined'), { code: 'offer_answered' });
});

test('a repeated decline shows nothing of the captain who took the order', async () => {
  const { captain, order, offer } = await offered();
  const declined = await answerOffer(captain, offer, 'declined');
  const other = await workingCaptain(server, { area: captain.area });
  await answerOffer(other, await offerOf(other, order), 'accepted');
  assert.deepEqual(await answerOffer(captain, offer, 'declined'), declined);
});

test('the commission is fixed when the offer is made', async (t) => {
  const { captain, offer } = await offered();
  await server.ops.opsUpdateSettings({ body: { commissionPct: 25 } });
  t.after(() => server.ops.opsUpdateSettings({ body: { commissionPct: 10 } }));
  const { order } = await answerOffer(captain, offer, 'accepted');
  assert.equal((await stepTo(captain, order, 'delivered')).paidEgp, 36);
});

test('a missed offer cannot be accepted, and comes again after two minutes', async () => {
  const { captain, order, offer } = await offered();
  await server.advance(30);
  assert.deepEqual(await captain.socket.next('offer_expired'), { id: offer.id, missed: true });
  await assert.rejects(answerOffer(captain, offer, 'accepted'), { status: 409, code: 'offer_expired' });

  await server.advance(80);
  await captain.moveTo(captain.area.centre);
  assert.equal(await currentOffer(server, captain), null);
  await server.advance(40);
  assert.notEqual((await offerOf(captain, order)).id, offer.id);
});

const WITHDRAWALS = {
  'a break': ({ captain }) => captain.api.startBreak({ body: { minutes: 15 } }),
  'going offline': ({ captain }) => captain.goOffline(),
  'a change of area': ({ captain }) => captain.api.updateMe({ body: { areaId: server.homeArea.id } }),
  'a cancellation': ({ order }) => cancelOrder(server, order),
};
for (const [cause, act] of Object.entries(WITHDRAWALS)) {
  test(`${cause} withdraws the offer, which is not counted as missed`, async () => {
    const { captain, order, offer } = await offered();
    const next = await workingCaptain(server, { area: captain.area });
    const { status } = await act({ captain, order });
    assert.deepEqual(await captain.socket.next('offer_expired'), { id: offer.id, missed: false });
    await assert.rejects(answerOffer(captain, offer, 'accepted'), { code: 'offer_expired' });
    assert.equal((await currentOffer(server, next))?.orderId, status === 'cancelled' ? undefined : order.id);
  });
}

test('three missed offers in a row set the captain offline with a notice', async () => {
  const captain = await workingCaptain(server);
  for (const outcome of ['missed', 'missed', 'declined', 'missed', 'withdrawn', 'missed', 'missed']) {
    assert.equal((await captain.api.getMe()).availability, 'online');
    const { order, offer } = await offered(captain);
    if (outcome === 'declined') await answerOffer(captain, offer, outcome);
    if (outcome === 'missed') await server.advance(30);
    await cancelOrder(server, order);
  }
  assert.equal((await captain.api.getMe()).availability, 'offline');
  assert.deepEqual((await captain.socket.next('notification')).link, { to: 'home' });
});

test('accepting while the platform cancels leaves a cancelled order and a free captain', async () => {
  const captain = await workingCaptain(server);
  for (let round = 0; round < 8; round++) {
    const { order, offer } = await offered(captain);
    const accept = answerOffer(captain, offer, 'accepted').catch(({ code }) => assert.equal(code, 'offer_expired'));
    const [cancelled] = await Promise.all([cancelOrder(server, order), accept]);
    const state = await captain.api.getState();
    assert.deepEqual([cancelled.status, state.captain.availability, state.offer], ['cancelled', 'online', null]);
  }
});

test('a pending offer is sent again when frames may have been lost', async () => {
  const { captain, offer } = await offered();
  server.services.bus.publish(RESYNC);
  assert.deepEqual(await captain.socket.next('offer'), offer);
});

test('a process that is behind makes no offers until it has caught up', async (t) => {
  const captain = await workingCaptain(server);
  const queue = t.mock.method(server.db, 'queueLength', () => 500);
  const order = await postOrder(server, { at: captain.area.centre });
  assert.equal(await currentOffer(server, captain), null);
  queue.mock.restore();
  await offerOf(captain, order);
});
