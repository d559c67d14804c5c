import { cashStanding } from '@sekka/core/rules/payouts.js';
import { useApiQuery } from '../useApiQuery.js';
import { useConfig } from '../useAppData.js';
import { usePagedQuery } from '../usePagedQuery.js';
import { useToday } from '../useToday.js';

export const useWallet = () => useApiQuery('getWallet');

export const useTransactions = (type) => usePagedQuery('listTransactions', { query: { type } });

/** Null until the wallet has been read. */
export function useCashStanding() {
  const { data } = useWallet();
  const { cashLimitEgp } = useConfig();
  return data ? { ...cashStanding({ ...data, cashLimitEgp }), cashLimitEgp } : null;
}

/** Undefined where all that is saved is another day's figure. */
export function useTodayEarnings() {
  const { data } = useWallet();
  const today = useToday();
  return data?.today === today ? data.todayEarningsEgp : undefined;
}
