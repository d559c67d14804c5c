import { LIMITS } from '@sekka/core/rules/limits.js';
import { useApiQuery } from '../useApiQuery.js';
import { usePagedQuery } from '../usePagedQuery.js';

/** Booked and checked-in, soonest first. */
export const useLiveBookings = () => useApiQuery('listBookings', { query: { live: true, limit: LIMITS.pageRows } });

export const usePastBookings = () => usePagedQuery('listBookings', { query: { live: false } });

export const useBooking = (id) => useApiQuery('getBooking', { params: { id } });
