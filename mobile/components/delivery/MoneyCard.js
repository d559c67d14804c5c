import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { moneyOf } from '../../services/delivery/cash.js';
import { Card, TotalRow, ValueRow } from '../ui/index.js';

/** How a finished order moves the wallet, row by row. */
export function MoneyCard({ order, isPosted }) {
  const { t } = useTranslation('delivery');
  const { money } = useFormat();
  const { rows, totalEgp } = moneyOf(order);
  if (!rows.length) return null;

  function wordsFor({ reason, egp }) {
    if (reason === 'shortfall') return { label: t('money.shortfall'), hint: t('money.shortfallHint') };
    if (reason === 'order_cash') {
      const cash = { received: money(order.cashConfirmedEgp), paid: money(order.cashToStoreEgp) };
      return { label: t(egp < 0 ? 'money.cashKept' : 'money.cashSpent'), hint: t('money.cashHint', cash) };
    }
    if (reason === 'cancelled') return { label: t('money.cancelPay') };
    const pay = { earning: money(order.earningEgp), commission: money(order.commissionEgp) };
    return { label: t('money.pay'), hint: order.commissionEgp > 0 && t('offer:afterCommission', pay) };
  }

  return (
    <Card>
      {rows.map((row) => (
        <ValueRow key={row.reason} signed egp={row.egp} {...wordsFor(row)} />
      ))}
      <TotalRow signed variant="heading" label={t(isPosted ? 'money.total' : 'money.totalToCome')} egp={totalEgp} />
    </Card>
  );
}
