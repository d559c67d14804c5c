import { attendanceOf, shiftPay } from '@sekka/core/rules/shifts.js';
import { clamp } from 'date-fns/clamp';
import { withTimes } from './present.js';
import { bookingQueries, shiftQueries } from './queries.js';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** A function that gives bookings with their `shift`, and the checked-in ones with their figures as of `now`. */
export function createProgress({ db, orders, presence }) {
  const shifts = shiftQueries(db);
  const queries = bookingQueries(db);

  async function figuresOf(running, now) {
    if (!running.length) return [];
    const trips = byId(await queries.tripsOf(orders.view(), [...byId(running).keys()]));
    const windows = running.map(({ captainId, checkedInAt, shift }) => ({
      captainId,
      from: clamp(checkedInAt, shift),
      to: clamp(now, shift),
    }));
    const presentMs = await presence.onlineMs(windows);

    return running.map((booking, at) => {
      const { shift } = booking;
      const soFar = { ...booking, ...trips.get(booking.id), attendancePct: attendanceOf(shift, presentMs[at]) };
      // The guarantee stands for as long as staying to the end would still earn it.
      const withinReach = attendanceOf(shift, presentMs[at] + (shift.end - windows[at].to));
      return { ...soFar, ...shiftPay(shift, { ...soFar, attendancePct: withinReach }) };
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
