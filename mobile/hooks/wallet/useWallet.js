import { debtAgainstLimit } from '@sekka/core/rules/wallet/payouts.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useApiQuery } from '../useApiQuery.js';
import { useConfig } from '../useAppData.js';
import { usePagedQuery } from '../usePagedQuery.js';
import { useToday } from '../useToday.js';

export const useWallet = () => useApiQuery('getWallet');

export const useTransactions = (type) => usePagedQuery('listTransactions', { query: { type } });

/** What the captain owes, how near the cash limit that is, and a `text` that says so. Null where no debt is known. */
export function useDebt() {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const { data } = useWallet();
  const { cashLimitEgp } = useConfig();
  if (!(data?.balanceEgp < 0)) return null;
  const debt = debtAgainstLimit({ ...data, cashLimitEgp });
  const text = t(debt.level === 'reached' ? 'limit.noRoom' : 'limit.room', { limit: format.money(cashLimitEgp) });
  return { ...debt, text };
}

/** Today's earnings in pounds. It is undefined while the only saved figure is from an earlier day. */
export function useTodayEarnings() {
  const { data } = useWallet();
  const today = useToday();
  return data?.today === today ? data.todayEarningsEgp : undefined;
}
