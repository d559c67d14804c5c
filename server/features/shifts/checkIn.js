import { CHECK_IN_FIX_MAX_AGE_MS } from '@sekka/core/rules/places/positions.js';
import { SHIFT_WINDOWS, checkInBlocker, hasEnded } from '@sekka/core/rules/shifts/shifts.js';
import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { found } from '../../kernel/refusal.js';
import { carriedOn } from './messages.js';
import { withTimes } from './present.js';
import { bookingQueries, shiftQueries } from './queries.js';
import { refusalNamingArea, refuseIf } from './refusals.js';

const BATCH = 200;
/** The next shift is checked in to this long before the first ends, so that no order falls between the two. */
const CARRY_ON_LEAD_SECONDS = 30;

export function createCheckIn({ db, clock, eachApart, areas, captains, presence }, { attendance, tell }) {
  const shifts = shiftQueries(db);
  const queries = bookingQueries(db);

  async function enter(captain, booking, checkedInAt, changes) {
    const { id, startsAt: start, endsAt: end } = booking;
    const others = captain.checkedInTo.filter((other) => !hasEnded(other, checkedInAt));
    await captains.update(captain.id, {
      priorityUntil: max([end, captain.priorityUntil ?? 0]),
      checkedInTo: JSON.stringify([...others, { id, start, end }]),
    });
    const absentMs = attendance.missedMs(booking, start, checkedInAt);
    return queries.update(id, { status: 'checked_in', checkedInAt, absentMs, ...changes });
  }

  async function carryOver(captain, { id, earlierId }, now) {
    const booking = await queries.lock({ id, status: 'booked' });
    if (!booking) return;
    const { endsAt, absence, absenceChangedAt } = await queries.find({ id: earlierId });
    await enter(captain, booking, min([now, endsAt]), { absence, absenceChangedAt });
    await tell([booking], carriedOn);
  }

  return {
    /** Takes the captain's locked row. */
    async byHand(captain, id) {
      const now = clock.now();
      const booking = found(await queries.lock({ id, captainId: captain.id }));
      if (booking.status === 'checked_in') return booking;
      refuseIf(checkInBlocker(withTimes(booking), now));
      refuseIf(booking.status !== 'booked' && 'booking_closed');
      refuseIf(captain.availability === 'offline' && 'check_in_needs_online');
      const [{ areaId }] = await shifts.many([booking.shiftId]);
      if (areaId !== captain.areaId) throw refusalNamingArea('shift_in_other_area', await areas.get(areaId));
      const position = await presence.positions.latest(captain.id);
      refuseIf((!position || now - position.seenAt >= CHECK_IN_FIX_MAX_AGE_MS) && 'check_in_needs_position');
      refuseIf(position.mocked && 'check_in_mocked');
      if (!(await areas.holds(areaId, position)))
        throw refusalNamingArea('check_in_outside_area', await areas.get(areaId));

      await tell([booking]);
      return enter(captain, booking, now);
    },

    /** A captain who is present as one shift ends is checked in to their next, if its check-in is open by then. */
    async carryOn(now) {
      const due = await queries.following(addSeconds(now, CARRY_ON_LEAD_SECONDS), SHIFT_WINDOWS.checkInMinutes, BATCH);
      const done = await eachApart(due, (next) =>
        captains.withLock(next.captainId, (captain) => carryOver(captain, next, now)),
      );
      return done.length;
    },
  };
}
