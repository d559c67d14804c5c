import { inEgp } from '@sekka/core/rules/money.js';
import { MINUTE } from '@sekka/core/rules/time.js';

/** A stored shift with the times under the names that the API and the shared rules use. */
export const withTimes = (row) => ({ ...row, start: row.startsAt, end: row.endsAt });

export const presentShift = (row) => inEgp(withTimes(row));
export const presentBooking = (booking) => ({
  ...inEgp(booking),
  minutesAway: Math.round(booking.absentMs / MINUTE),
  shift: inEgp(booking.shift),
});
