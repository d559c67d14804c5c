import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@sekka/core/rules/time.js';
import { acceptedOrder, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { presence } = server.services;

const availabilityOf = async (captain) => (await captain.api.getMe()).availability;

test('only an approved, trained captain in an open area goes online', async () => {
  const refusals = {
    training_required: { trainingPassed: false },
    not_approved: { status: 'pending_docs' },
    suspended: { status: 'suspended' },
    area_closed: { areaId: (await server.newArea({ open: false })).id },
  };
  for (const [code, fields] of Object.entries(refusals)) {
    await assert.rejects((await server.newCaptain(fields)).goOnline(), { code });
  }
});

test('going offline erases the position, and one sent while offline is dropped', async () => {
  const captain = await workingCaptain(server);
  assert.equal((await presence.positions.latest(captain.id)).lat, captain.area.centre.lat);
  await captain.goOffline();
  await captain.moveTo({ lat: 30, lng: 31 });
  assert.deepEqual(await server.db('positions').where({ captainId: captain.id }), []);
  await captain.api.setAvailability({ body: { availability: 'online' } });
  assert.equal(await presence.positions.latest(captain.id), undefined);
});

test('ten idle minutes with no position set a captain offline, but not on a break or a delivery', async () => {
  const from = server.now();
  const [idle, moving, resting, delivering] = await Promise.all([1, 2, 3, 4].map(() => workingCaptain(server)));
  await resting.api.startBreak({ body: { minutes: 30 } });
  await acceptedOrder(server, delivering);
  await server.advance(9 * 60);
  assert.equal(await availabilityOf(idle), 'online');
  await moving.moveTo(moving.area.centre);
  await server.advance(5 * 60);

  const fleet = [idle, moving, resting, delivering];
  assert.deepEqual(await Promise.all(fleet.map(availabilityOf)), ['offline', 'online', 'on_break', 'on_delivery']);
  assert.equal((await idle.socket.next('notification')).kind, 'system');
  const onlineMs = await presence.onlineMs(fleet.map(({ id }) => ({ captainId: id, from, to: server.now() })));
  assert.deepEqual(
    onlineMs.map((ms) => Math.floor(ms / MINUTE)),
    [10, 14, 14, 14],
  );
});

test('a trail holds where the captain moved during the delivery alone, for 30 days', async () => {
  const captain = await workingCaptain(server);
  const spot = (step) => ({ ...captain.area.centre, lat: captain.area.centre.lat + step / 1000 });
  await captain.moveTo(spot(-5));
  const order = await acceptedOrder(server, captain);
  for (const step of [1, 1, 2]) await captain.moveTo(spot(step));
  await stepTo(captain, order, 'delivered');
  await captain.moveTo(spot(9));

  const kept = () => server.db('trailPoints').where({ captainId: captain.id }).orderBy('seenAt').select('lat', 'lng');
  await server.advance(29 * 24 * 3600);
  assert.deepEqual(await kept(), [0, 1, 2].map(spot));
  await server.advance(24 * 3600);
  assert.deepEqual(await kept(), []);
});
