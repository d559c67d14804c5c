import { inEgp } from '@sekka/core/rules/money.js';

/** A stored shift with the times under the names that the API and the shared rules use. */
export const withTimes = (row) => ({ ...row, start: row.startsAt, end: row.endsAt });

export const presentShift = (row) => inEgp(withTimes(row));
export const presentBooking = (booking) => ({ ...inEgp(booking), shift: inEgp(booking.shift) });
