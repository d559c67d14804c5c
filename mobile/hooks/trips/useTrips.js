import { useApiQuery } from '../useApiQuery.js';
import { usePagedQuery } from '../usePagedQuery.js';

/** A trip is listed and counted on the day that it ended, which is when it was paid. */
export const countedAt = ({ closedAt, acceptedAt }) => closedAt ?? acceptedAt;

/** `from` and `to` are Cairo dates, and both are included. */
export const useTrips = ({ from, to }) => usePagedQuery('listOrders', { query: { from, to } });

export const useWeekEarnings = (weeksAgo) => useApiQuery('getEarnings', { query: { weeksAgo } });

export const useTrip = (id) => useApiQuery('getOrder', { params: { id } });

/** What one order put in the wallet. */
export const useTripRows = (orderId) => useApiQuery('listTransactions', { query: { orderId } });
