import { attendanceOf, bestAttendance, shiftPay } from '@sekka/core/rules/shifts/guarantee.js';
import { clamp } from 'date-fns/clamp';
import { withTimes } from './present.js';
import { figureQueries } from './progressQueries.js';
import { shiftQueries } from './queries.js';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** A function that gives bookings with their `shift`, and the checked-in ones with their figures as of `now`. */
export function createProgress(services, attendance) {
  const shifts = shiftQueries(services.db);
  const queries = figureQueries(services);

  async function figuresOf(running, now) {
    if (!running.length) return [];
    const ids = running.map(({ id }) => id);
    const trips = byId(await queries.tripsOf(ids));
    const notTaken = byId(await queries.offersNotTaken(ids));

    return running.map((booking) => {
      const { id, shift, cutShortAt } = booking;
      const absentMs = attendance.absentMsAt(booking, now);
      const soFar = {
        ...booking,
        ...trips.get(id),
        absentMs,
        attendancePct: attendanceOf(shift, (cutShortAt ? shift.end : clamp(now, shift)) - shift.start - absentMs),
        passedOffers: notTaken.get(id).count + (trips.get(id)?.handedBack ?? 0),
      };
      // The guarantee stands for as long as staying to the end would still earn it.
      return { ...soFar, ...shiftPay(shift, { ...soFar, attendancePct: bestAttendance(shift, absentMs) }) };
    });
  }

  return async (rows, now) => {
    if (!rows.length) return rows;
    const shiftOf = byId((await shifts.many(rows.map(({ shiftId }) => shiftId))).map(withTimes));
    const bookings = rows.map((row) => ({ ...row, shift: shiftOf.get(row.shiftId) }));
    const running = bookings.filter(({ status }) => status === 'checked_in');
    const figures = byId(await figuresOf(running, now));
    return bookings.map((booking) => figures.get(booking.id) ?? booking);
  };
}
