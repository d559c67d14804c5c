import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { acceptedOrder, ledgerOf, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { bookShift, bookedShift, checkedIn, publishShift, readBooking } from '../../../test/support/shifts.js';
import * as conditionsMigration from '../../db/migrations/124_shift_conditions.js';

const server = await startTestServer();
after(server.stop);

test('closing an area calls off its shifts, pays those under way, and leads its captains to the picker', async () => {
  const riding = await workingCaptain(server);
  const { area } = riding;
  const ridden = await checkedIn(server, riding);
  const order = await acceptedOrder(server, riding);
  const [working, early, unbooked] = await Promise.all([1, 2, 3].map(() => workingCaptain(server, { area })));
  const atHome = await server.newCaptain({ areaId: area.id });
  const bookings = [
    [riding, ridden],
    [working, await checkedIn(server, working, { minAttendancePct: 80 })],
    [early, await checkedIn(server, early, { inHours: 0.2 })],
    [atHome, await bookedShift(server, atHome)],
  ];
  const query = { areaId: area.id };
  assert.deepEqual(await server.ops.opsGetClosingImpact({ query }), { shifts: 4, bookings: 4, onShift: 2 });

  await server.ops.opsUpdateArea({ params: area, body: { open: false } });
  const statuses = () => Promise.all(bookings.map(async (booking) => (await readBooking(...booking)).status));
  assert.deepEqual(await statuses(), ['checked_in', 'completed', 'cancelled', 'cancelled']);
  assert.deepEqual(await ledgerOf(server, working), [['guaranteed_min', 300]]);
  for (const { api } of [working, early, unbooked, atHome]) {
    assert.deepEqual((await api.listNotifications()).items[0].link, { to: 'areas' });
    await api.updateMe({ body: { areaId: server.homeArea.id } });
  }

  await stepTo(riding, order, 'delivered');
  assert.equal((await readBooking(riding, ridden)).topUpEgp, 260);
  assert.equal((await statuses())[0], 'completed');
  await server.advance(48 * 3600);
  assert.deepEqual(await statuses(), ['completed', 'completed', 'cancelled', 'cancelled']);
  await assert.rejects(publishShift(server, query), { status: 409, code: 'shift_in_closed_area' });
});

test('several shifts are called off together, or none if one is under way', async () => {
  const captain = await workingCaptain(server);
  const query = { areaId: captain.areaId };
  const shifts = await Promise.all([0, 24, 48].map((inHours) => publishShift(server, { ...query, inHours })));
  const [, booking] = [await bookShift(captain, shifts[0]), await bookShift(captain, shifts[1])];
  const callOff = (some) => server.ops.opsCancelShifts({ body: { ids: some.map(({ id }) => id) } });

  await assert.rejects(callOff(shifts), { code: 'shift_under_way' });
  assert.equal((await captain.api.listShifts()).items.length, 3);
  await callOff(shifts.slice(1));
  assert.equal((await captain.api.listShifts()).items.length, 1);
  assert.equal((await readBooking(captain, booking)).status, 'cancelled');
});

test('an upgrade keeps the conditions of booked shifts, the attendance of a running one and the cause of a lost guarantee', async () => {
  const captain = await workingCaptain(server);
  const lost = await checkedIn(server, captain, { hours: 1, minAttendancePct: 80 });
  await server.advance(3600);
  const running = await checkedIn(server, captain, { inHours: -0.1, hours: 1, minAttendancePct: 50 });
  await server.advance(6 * 60);
  await captain.goOffline();
  await server.advance(12 * 60);
  await captain.goOnline(captain.area.centre);
  await server.advance(6 * 60);

  await server.db.transaction(() => conditionsMigration.down(server.db).then(() => conditionsMigration.up(server.db)));
  const { minutesAway, shift, topUpEgp } = await readBooking(captain, running);
  assert.deepEqual([minutesAway, shift.minAttendancePct, shift.maxPassedOffers, topUpEgp], [18, 50, null, 300]);
  assert.equal((await readBooking(captain, lost)).guaranteeLoss, 'low_attendance');
});
