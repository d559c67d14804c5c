import { areaClosed } from './messages.js';
import { bookingQueries, shiftQueries } from './queries.js';

/**
 * When an area closes, its shifts are called off. A captain who is already working one has kept their side, so the rest
 * of it counts as attended and it is paid at once.
 */
export function createAreaClosing(
  { db, clock, events, hub, captains, notifications, presence },
  { bookings, deadlines, attendance },
) {
  const shifts = shiftQueries(db);
  const queries = bookingQueries(db);

  async function cutShort(captain, { id }, now) {
    const booking = await queries.lock({ id });
    await captains.update(captain.id, { priorityUntil: null, checkedInTo: '[]' });
    if (booking.startsAt > now) return queries.update(id, { status: 'booked', checkedInAt: null, absence: null });
    await queries.update(id, { cutShortAt: now, absence: null, absentMs: attendance.absentMsAt(booking, now) });
    await deadlines.settleOne(id);
  }

  events.on('area.closed', async ({ area }) => {
    const now = clock.now();
    await db.lock(`shifts:${area.id}`);
    const toTell = new Set(await queries.captainsAtWork(presence.positions.view(), area.id));
    for (const { id: shiftId } of await shifts.callOffAll(area.id, now)) {
      for (const booking of await queries.liveIn(shiftId)) {
        toTell.add(booking.captainId);
        if (booking.checkedInAt)
          await captains.withLock(booking.captainId, (captain) => cutShort(captain, booking, now));
      }
      await bookings.release({ shiftId });
    }
    const notice = { kind: 'shift', text: areaClosed(area), link: { to: 'areas' } };
    await notifications.send([...toTell].map((captainId) => ({ ...notice, captainId })));
    hub.toAllCaptains('area_closed', { areaId: area.id });
  });

  return { impactOf: (areaId) => shifts.comingIn(areaId, clock.now()) };
}
