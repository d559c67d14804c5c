import { checkInBlocker, hasEnded, hasStarted } from '@sekka/core/rules/shifts/shifts.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { LIVE_BOOKINGS } from '../../services/work/shiftReminders.js';
import { useApiQuery } from '../useApiQuery.js';
import { useServerTime } from '../useCountdown.js';
import { usePagedQuery } from '../usePagedQuery.js';

const isCheckedIn = ({ status }) => status === 'checked_in';

/** Frames announce every change to a booking, except that its minutes away grow while the captain is absent. */
const KEPT_UP_TO_DATE = {
  refetchInterval: ({ state: { data } }) => (data?.items ?? [data]).some((booking) => booking?.absence) && MINUTE,
};

/** Booked and checked-in, soonest first. */
export const useLiveBookings = (options) =>
  useApiQuery('listBookings', LIVE_BOOKINGS, { ...KEPT_UP_TO_DATE, ...options });

export const usePastBookings = () => usePagedQuery('listBookings', { query: { live: false } });

export const useBooking = (id) => useApiQuery('getBooking', { params: { id } }, KEPT_UP_TO_DATE);

/** The first live booking that `matches(booking, now)`. It reads the list again only after a frame has outdated it. */
function useLiveBooking(matches) {
  const bookings = useLiveBookings({ staleTime: Infinity, refetchInterval: false }).data?.items ?? [];
  return bookings[useServerTime((now) => bookings.findIndex((booking) => matches(booking, now)))];
}

export const useIsOnShift = () => Boolean(useLiveBooking(isCheckedIn));

/** The booking that can be checked in to now. */
export const useDueBooking = () =>
  useLiveBooking(({ status, shift }, now) => status === 'booked' && !checkInBlocker(shift, now));

/** The checked-in booking that an offer made now counts toward. */
export const useRunningBooking = () =>
  useLiveBooking(
    (booking, now) => isCheckedIn(booking) && hasStarted(booking.shift, now) && !hasEnded(booking.shift, now),
  );
