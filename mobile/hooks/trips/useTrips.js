import { useApiQuery } from '../useApiQuery.js';
import { usePagedQuery } from '../usePagedQuery.js';

export const useTrips = () => usePagedQuery('listOrders');

export const useWeekEarnings = (weeksAgo) => useApiQuery('getEarnings', { query: { weeksAgo } });

export const useTrip = (id) => useApiQuery('getOrder', { params: { id } });

/** What one order put in the wallet. */
export const useTripRows = (orderId) => useApiQuery('listTransactions', { query: { orderId } });
