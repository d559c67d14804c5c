import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { moneyOf } from '../../services/delivery/cash.js';
import { Card, TotalRow, ValueRow } from '../ui/index.js';

/** What an order's rows come to, in words that say which way the balance went. */
export function BalanceMove({ egp, isPosted = true }) {
  const { t } = useTranslation('delivery');
  const way = ['down', 'same', 'up'][Math.sign(egp) + 1];
  return <TotalRow signed variant="heading" label={t(isPosted ? `money.${way}` : `money.${way}ToCome`)} egp={egp} />;
}

/** Waiting pay that is not in the wallet, because no position showed the captain at the store. */
export function UnconfirmedWait({ order }) {
  const { t } = useTranslation('delivery');
  return (
    <ValueRow label={t('money.waiting')} hint={t('money.waitingUnconfirmed')} egp={order.waitPayEgp || undefined} />
  );
}

/** How a finished order moves the wallet, row by row. */
export function MoneyCard({ order, isPosted }) {
  const { t } = useTranslation('delivery');
  const { money } = useFormat();
  const { rows, totalEgp } = moneyOf(order, isPosted);
  if (!rows.length) return null;

  function wordsFor({ reason, egp }) {
    if (reason === 'shortfall') return { label: t('money.shortfall'), hint: t('money.shortfallHint') };
    if (reason === 'order_cash') {
      const cash = { received: money(order.cashConfirmedEgp), paid: money(order.cashToStoreEgp) };
      return { label: t(egp < 0 ? 'money.cashKept' : 'money.cashSpent'), hint: t('money.cashHint', cash) };
    }
    if (reason === 'waiting') return { label: t('money.waiting') };
    if (reason === 'cancelled') return { label: t('money.cancelPay') };
    const pay = { earning: money(order.earningEgp), commission: money(order.commissionEgp) };
    return { label: t('money.pay'), hint: order.commissionEgp > 0 && t('offer:afterCommission', pay) };
  }

  return (
    <Card>
      {rows.map((row) => (
        <ValueRow key={row.reason} signed egp={row.egp} {...wordsFor(row)} />
      ))}
      <BalanceMove egp={totalEgp} isPosted={isPosted} />
      {order.waitUnconfirmed && <UnconfirmedWait order={order} />}
    </Card>
  );
}
