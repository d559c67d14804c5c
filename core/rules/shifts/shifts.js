import { DAY, HOUR, MINUTE, msOf } from '../time.js';

/**
 * These windows are elapsed time with both ends included, so summer time moves none of them. Each `...Blocker` function
 * below gives an error code, or null if the action is allowed.
 */
export const SHIFT_WINDOWS = { bookDays: 7, cancelHours: 12, checkInMinutes: 15 };

export const lastBookableStart = (now) => new Date(msOf(now) + SHIFT_WINDOWS.bookDays * DAY);
export const cancelDeadline = (shift) => new Date(msOf(shift.start) - SHIFT_WINDOWS.cancelHours * HOUR);
export const checkInOpensAt = (shift) => new Date(msOf(shift.start) - SHIFT_WINDOWS.checkInMinutes * MINUTE);

export const hasStarted = (shift, now) => msOf(now) >= msOf(shift.start);
export const hasEnded = (shift, now) => msOf(now) >= msOf(shift.end);
export const spotsLeft = (shift) => shift.capacity - shift.booked;

export function bookingBlocker(shift, now) {
  if (hasEnded(shift, now)) return 'shift_over';
  if (msOf(shift.start) > lastBookableStart(now)) return 'shift_too_far';
  return spotsLeft(shift) > 0 ? null : 'shift_full';
}

export const cancelBlocker = (shift, now) => (msOf(now) > cancelDeadline(shift) ? 'cancel_too_late' : null);

/** Operations can call a shift off until check-in opens, or until it ends if nobody has booked it. */
export function callOffBlocker(shift, now) {
  if (shift.booked && msOf(now) >= checkInOpensAt(shift)) return 'shift_under_way';
  return hasEnded(shift, now) ? 'shift_over' : null;
}

export function checkInBlocker(shift, now) {
  if (msOf(now) < checkInOpensAt(shift)) return 'check_in_too_early';
  return hasEnded(shift, now) ? 'shift_over' : null;
}

/** The booking that a trip accepted at this time belongs to. `checkedInTo` is a column of the captain's row. */
export const bookingIdAt = ({ checkedInTo }, at) =>
  checkedInTo.find((booking) => hasStarted(booking, at) && !hasEnded(booking, at))?.id ?? null;
