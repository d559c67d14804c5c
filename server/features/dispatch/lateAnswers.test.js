import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  answerOffer,
  cancelOrder,
  currentOffer,
  offerOf,
  postOrder,
  workingCaptain,
} from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const spend = (advanceSeconds) => server.api.devMoveClock({ body: { advanceSeconds, keepPositions: true } });
const offerTo = async (captain) => offerOf(captain, await postOrder(server, { at: captain.area.centre }));
const answerLate = (...answer) => assert.rejects(answerOffer(...answer), { status: 409, code: 'offer_expired' });
const availabilityOf = async (captain) => (await captain.api.getMe()).availability;
const stored = ({ id }) => server.db('offers').where({ id }).first('response', 'missed');

async function miss(captain) {
  const offer = await offerTo(captain);
  await spend(30);
  await cancelOrder(server, offer.order);
  return offer;
}

test('a late decline counts as a decline, and the order does not return', async () => {
  const captain = await workingCaptain(server);
  const offer = await offerTo(captain);
  await spend(31);
  for (const _repeat of [1, 2]) await answerLate(captain, offer, 'declined');
  assert.deepEqual(await stored(offer), { response: 'declined', missed: false });
  await spend(180);
  assert.equal(await currentOffer(server, captain), null);
});

test('a decline that arrives after the order has returned withdraws it, unless it has been accepted', async () => {
  for (const acceptsFirst of [false, true]) {
    const captain = await workingCaptain(server);
    const first = await offerTo(captain);
    await spend(151);
    const second = await offerOf(captain, first.order);
    if (acceptsFirst) await answerOffer(captain, second, 'accepted');
    await answerLate(captain, first, 'declined');
    assert.deepEqual(await stored(second), { response: acceptsFirst ? 'accepted' : 'expired', missed: false });
    assert.equal(await currentOffer(server, captain), null);
  }
});

test('declining an offer that was withdrawn counts for nothing', async () => {
  const captain = await workingCaptain(server);
  const offer = await offerTo(captain);
  await cancelOrder(server, offer.order);
  await answerLate(captain, offer, 'declined');
  assert.deepEqual(await stored(offer), { response: 'expired', missed: false });
});

test('any number of late answers sets nobody offline', async () => {
  const captain = await workingCaptain(server);
  for (let round = 0; round < 4; round++) {
    const offer = await miss(captain);
    assert.equal(await availabilityOf(captain), 'online');
    await answerLate(captain, offer, 'accepted');
  }
});

test('a captain who was set offline while an answer was on its way is put back, unless that was long ago', async () => {
  for (const [seconds, availability] of [
    [1, 'online'],
    [601, 'offline'],
  ]) {
    await spend(3);
    const captain = await workingCaptain(server);
    const [offer] = [await miss(captain), await miss(captain), await miss(captain)];
    await spend(seconds);
    assert.equal(await availabilityOf(captain), 'offline');
    await answerLate(captain, offer, 'accepted');
    assert.equal(await availabilityOf(captain), availability);
  }
});

test('while one late answer follows another no offers are made, and then they resume', async () => {
  await spend(3);
  const crew = await Promise.all(Array.from({ length: 5 }, () => workingCaptain(server)));
  const offers = await Promise.all(crew.map(offerTo));
  await spend(30);
  await Promise.all(crew.map((captain, at) => answerLate(captain, offers[at], 'accepted')));
  const lastLateAt = server.now();
  const { sentAt } = await offerTo(crew[0]);
  assert.ok(new Date(sentAt) - lastLateAt > 1000);
});

test("an offer runs out, and its order moves on, while its captain's row is locked", async () => {
  const locked = await workingCaptain(server);
  const offer = await offerTo(locked);
  const next = await workingCaptain(server, { area: locked.area });
  await server.services.captains.withLock(locked.id, async () => {
    await spend(30);
    await offerOf(next, offer.order);
  });
});
