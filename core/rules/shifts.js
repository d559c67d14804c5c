import { DAY, HOUR, MINUTE } from './time.js';

/** Elapsed time with both ends included, so a clock change moves none of them. A blocker is an error code, or null. */
export const SHIFT_WINDOWS = { bookDays: 7, cancelHours: 12, checkInMinutes: 15 };

const ms = (instant) => new Date(instant).getTime();

export const lastBookableStart = (now) => new Date(ms(now) + SHIFT_WINDOWS.bookDays * DAY);
export const cancelDeadline = (shift) => new Date(ms(shift.start) - SHIFT_WINDOWS.cancelHours * HOUR);
export const checkInOpensAt = (shift) => new Date(ms(shift.start) - SHIFT_WINDOWS.checkInMinutes * MINUTE);

export const hasStarted = (shift, now) => ms(now) >= ms(shift.start);
export const hasEnded = (shift, now) => ms(now) >= ms(shift.end);
export const spotsLeft = (shift) => shift.capacity - shift.booked;

export function bookingBlocker(shift, now) {
  if (hasEnded(shift, now)) return 'shift_over';
  if (ms(shift.start) > lastBookableStart(now)) return 'shift_too_far';
  return spotsLeft(shift) > 0 ? null : 'shift_full';
}

export const cancelBlocker = (shift, now) => (ms(now) > cancelDeadline(shift) ? 'cancel_too_late' : null);

/** Operations can call a shift off until check-in opens, or until it ends if nobody has booked it. */
export function callOffBlocker(shift, now) {
  if (shift.booked && ms(now) >= checkInOpensAt(shift)) return 'shift_under_way';
  return hasEnded(shift, now) ? 'shift_over' : null;
}

export function checkInBlocker(shift, now) {
  if (ms(now) < checkInOpensAt(shift)) return 'check_in_too_early';
  return hasEnded(shift, now) ? 'shift_over' : null;
}

/** The booking that a trip accepted at this time belongs to. `checkedInTo` is a column of the captain's row. */
export const bookingIdAt = ({ checkedInTo }, at) =>
  checkedInTo.find((booking) => hasStarted(booking, at) && !hasEnded(booking, at))?.id ?? null;
