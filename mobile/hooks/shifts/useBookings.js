import { LIVE_BOOKINGS } from '../../services/work/shiftReminders.js';
import { useApiQuery } from '../useApiQuery.js';
import { usePagedQuery } from '../usePagedQuery.js';

/** Booked and checked-in, soonest first. */
export const useLiveBookings = () => useApiQuery('listBookings', LIVE_BOOKINGS);

export const usePastBookings = () => usePagedQuery('listBookings', { query: { live: false } });

export const useBooking = (id) => useApiQuery('getBooking', { params: { id } });
