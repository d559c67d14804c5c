import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@sekka/core/rules/time.js';
import { acceptedOrder, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
const second = await startTestServer({ databaseUrl: server.databaseUrl, startAt: server.now() });
after(() => second.stop().then(server.stop));
const { presence } = server.services;

const north = ({ area: { centre } }, km) => ({ lat: centre.lat + km / 111, lng: centre.lng });
const placeOf = async (captain) => {
  const { lat, lng } = await presence.positions.latest(captain.id);
  return { lat, lng };
};

test('0,0, a vague fix and a lone jump reach neither the position nor the trail', async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  const vague = { ...north(captain, 37), accuracy: 17_000 };
  for (const fix of [{ lat: 0, lng: 0 }, { lat: 0, lng: 0 }, vague, vague, north(captain, 20), north(captain, 40)]) {
    await captain.sendFixes(fix);
    assert.deepEqual(await placeOf(captain), north(captain, 0));
  }
  await captain.sendFixes(north(captain, 1));
  await captain.sendFixes(north(captain, 40));
  const trail = await presence.trailOf(order.id);
  assert.deepEqual(
    trail.map(({ lat }) => lat),
    [north(captain, 0).lat, north(captain, 1).lat],
  );
});

test('a jump is believed once a second fix agrees, or after time offline', async () => {
  const captain = await workingCaptain(server);
  await captain.sendFixes(north(captain, 20));
  await captain.sendFixes(north(captain, 20.5));
  assert.deepEqual(await placeOf(captain), north(captain, 20.5));

  await captain.goOffline();
  await captain.api.setAvailability({ body: { availability: 'online' } });
  await captain.sendFixes(north(captain, 0));
  assert.deepEqual(await placeOf(captain), north(captain, 0));
});

test('a process that has never heard the captain doubts a jump too', async () => {
  const captain = await workingCaptain(server);
  await second.advance(5);
  const { record, flush } = second.services.presence.positions;
  for (const km of [0, 30]) {
    record(captain.id, north(captain, 30));
    await flush();
    assert.deepEqual(await placeOf(captain), north(captain, km));
  }
});

test('a late fix counts from when it was taken, and never replaces a newer one', async () => {
  const captain = await server.newCaptain();
  await captain.api.setAvailability({ body: { availability: 'online' } });
  await captain.sendFixes({ lat: 30, lng: 31, ageMs: 40 * MINUTE });
  const { seenAt } = await presence.positions.latest(captain.id);
  assert.equal(Math.round((server.now() - seenAt) / MINUTE), 40);

  await captain.sendFixes({ lat: 30.01, lng: 31, ageMs: -5 * MINUTE, accuracy: null, mocked: null });
  await captain.sendFixes({ lat: 30.02, lng: 31, ageMs: MINUTE });
  const latest = await presence.positions.latest(captain.id);
  assert.deepEqual([latest.lat, latest.seenAt <= server.now()], [30.01, true]);
});

test('a mocked fix is stored as one, also on the trail of a captain who has not moved', async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  await captain.sendFixes({ ...north(captain, 0), mocked: true });
  assert.equal((await presence.positions.latest(captain.id)).mocked, true);
  assert.deepEqual(
    (await presence.trailOf(order.id)).map(({ mocked }) => mocked),
    [false, true],
  );
});

test('a captain sets and clears the most cash that they will front', async () => {
  const { api } = await server.newCaptain();
  assert.equal((await api.getMe()).maxFrontEgp, null);
  for (const maxFrontEgp of [750.5, 0, null]) {
    assert.equal((await api.updateMe({ body: { maxFrontEgp } })).maxFrontEgp, maxFrontEgp);
  }
  await assert.rejects(api.updateMe({ body: { maxFrontEgp: -1 } }), { status: 400 });
});
