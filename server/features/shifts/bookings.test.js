import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@sekka/core/rules/time.js';
import { HOME_POSITION } from '../../../dev/backend/seeds/areas.js';
import { offerOf, postOrder, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { bookedShift, bookShift, checkedIn, publishShift } from '../../../test/support/shifts.js';

const server = await startTestServer();
after(server.stop);

const cancel = (captain, { id }) => captain.api.cancelBooking({ params: { id } });
const checkIn = (captain, { id }) => captain.api.checkIn({ params: { id } });
const read = (captain, { id }) => captain.api.getBooking({ params: { id } });
const inOwnArea = async () => server.newCaptain({ areaId: (await server.newArea()).id });

test("only the shifts of the captain's area within 7 days are listed or booked", async () => {
  const captain = await inOwnArea();
  const { areaId } = captain;
  const far = await publishShift(server, { areaId, inHours: 7 * 24 + 0.1 });
  const last = await publishShift(server, { areaId, inHours: 7 * 24 });
  const running = await publishShift(server, { areaId, inHours: -1 });
  const elsewhere = await publishShift(server);
  assert.deepEqual((await captain.api.listShifts()).items, [running, last]);
  await assert.rejects(bookShift(captain, far), { status: 409, code: 'shift_too_far' });
  await assert.rejects(bookShift(captain, elsewhere), { code: 'shift_in_other_area', message: /Nasr City/ });
  assert.equal((await bookShift(captain, last)).shift.booked, 1);
});

test('fifty captains racing for the last spot give one booking', async () => {
  const shift = await publishShift(server, { capacity: 1 });
  const captains = await Promise.all(Array.from({ length: 50 }, () => server.newCaptain()));
  const tries = await Promise.allSettled(captains.map((captain) => bookShift(captain, shift)));
  assert.equal(tries.filter(({ reason }) => reason?.code === 'shift_full').length, 49);
  const { items } = await server.ops.opsListShiftBookings({ params: shift });
  assert.deepEqual(
    items.map((booking) => booking.shift.booked),
    [1],
  );
});

test('overlapping shifts cannot both be booked, even at once, but back-to-back ones can', async () => {
  const captain = await server.newCaptain();
  const shifts = [await publishShift(server), await publishShift(server, { inHours: 26 })];
  const tries = await Promise.allSettled(shifts.map((shift) => bookShift(captain, shift)));
  assert.deepEqual(tries.map(({ reason }) => reason?.code).filter(Boolean), ['shift_overlaps']);
  const { shift } = tries.find(({ value }) => value).value;
  await assert.rejects(bookShift(captain, shift), { code: 'shift_already_booked' });
  await bookedShift(server, captain, { start: shift.end });
});

test('cancelling frees the spot once, and the shift can be booked again', async () => {
  const captain = await server.newCaptain();
  const booking = await bookedShift(server, captain, { inHours: 13 });
  await assert.rejects(cancel(await server.newCaptain(), booking), { status: 404 });
  for (const { status, shift } of await Promise.all([cancel(captain, booking), cancel(captain, booking)])) {
    assert.deepEqual([status, shift.booked], ['cancelled', 0]);
  }
  assert.equal((await bookShift(captain, booking.shift)).status, 'booked');
});

test('check-in needs its window, being online, and a position inside the area', async () => {
  const captain = await server.newCaptain();
  const booking = await bookedShift(server, captain, { inHours: 1 });
  await server.advance(44 * 60);
  await assert.rejects(checkIn(captain, booking), { code: 'check_in_too_early' });
  const reminders = (await captain.api.listNotifications()).items;
  assert.deepEqual(
    reminders.map(({ kind, link }) => [kind, link.id]),
    [['shift', booking.id]],
  );

  await server.advance(60);
  await assert.rejects(checkIn(captain, booking), { code: 'check_in_needs_online' });
  await captain.api.setAvailability({ body: { availability: 'online' } });
  await assert.rejects(checkIn(captain, booking), { code: 'check_in_needs_position' });
  await captain.moveTo({ lat: 31.2, lng: 29.9 });
  await assert.rejects(checkIn(captain, booking), { code: 'check_in_outside_area' });
  await captain.moveTo(HOME_POSITION);
  assert.equal((await checkIn(captain, booking)).status, 'checked_in');

  const body = { areaId: (await server.newArea()).id };
  await assert.rejects(captain.api.updateMe({ body }), { code: 'shift_in_progress' });
});

test('priority starts at check-in, before the shift does', async () => {
  const near = await workingCaptain(server);
  const far = await workingCaptain(server, { area: near.area });
  await checkedIn(server, far, { inHours: 0.2 });
  await far.moveTo({ ...near.area.centre, lat: near.area.centre.lat + 0.03 });
  await offerOf(far, await postOrder(server, { at: near.area.centre }));
  assert.equal((await near.api.getState()).offer, null);
});

test('suspension, and operations calling a shift off, cancel bookings and tell the captain', async () => {
  const [suspended, other] = [await server.newCaptain(), await server.newCaptain({ language: 'en' })];
  const first = await bookedShift(server, suspended, { inHours: 2 });
  const second = await bookShift(other, first.shift);
  const params = { id: first.shiftId };
  await assert.rejects(server.ops.opsResizeShift({ params, body: { capacity: 1 } }), { code: 'capacity_below_booked' });

  await server.ops.opsSuspendCaptain({ params: { id: suspended.id }, body: { reason: 'Under review' } });
  const { status, shift } = await read(suspended, first);
  assert.deepEqual([status, shift.booked], ['cancelled', 1]);
  await assert.rejects(bookShift(suspended, shift), { code: 'suspended' });

  await server.ops.opsCancelShift({ params });
  assert.equal((await read(other, second)).status, 'cancelled');
  assert.equal((await other.api.listNotifications()).items[0].title, 'Your shift was cancelled');
  await assert.rejects(bookShift(other, shift), { code: 'shift_withdrawn' });
});

test('publishing a week twice adds its shifts once', async () => {
  const { id: _id, areaId, ...shift } = await publishShift(server, { inHours: 100 });
  const later = { ...shift, start: shift.end, end: new Date(Date.parse(shift.end) + HOUR).toISOString() };
  const publish = async () => (await server.ops.opsPublishShifts({ body: { areaId, shifts: [shift, later] } })).items;
  assert.deepEqual([(await publish()).length, (await publish()).length], [1, 0]);
  await assert.rejects(publishShift(server, { hours: -1 }), { status: 400, code: 'invalid_shift_times' });
});

for (const change of ['2027-04-29T22:00:00Z', '2027-10-28T21:00:00Z']) {
  test(`12 hours are 12 hours across the clock change at ${change}`, async () => {
    const start = Date.parse(change) + 6 * HOUR;
    await server.setClock(start - 12 * HOUR - MINUTE);
    const [early, late] = [await server.newCaptain(), await server.newCaptain()];
    const booking = await bookedShift(server, early, { start });
    const kept = await bookShift(late, booking.shift);
    await cancel(early, booking);
    await server.advance(61);
    await assert.rejects(cancel(late, kept), { status: 409, code: 'cancel_too_late' });
  });
}
