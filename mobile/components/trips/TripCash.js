import { sumEgp } from '@sekka/core/rules/money.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { endingOf } from '../../services/delivery/cash.js';
import { Column, TotalRow, ValueRow } from '../ui/index.js';

/** The notes that changed hands on a finished order, in a titled `Frame`. With no cash it draws nothing. */
export function TripCash({ order, Frame }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const status = endingOf(order);
  const { cashToStoreEgp: paid, cashConfirmedEgp: taken } = order;
  const expected = status === 'returned' ? paid : order.cashToCollectEgp;
  if (taken === null || !(paid || taken || expected)) return null;
  const left = sumEgp([taken, -paid]);
  return (
    <Frame title={t('cash.title')}>
      <Column gap="sm">
        <ValueRow label={t('cash.paid')} egp={paid} />
        <ValueRow
          label={t(status === 'returned' ? 'cash.refunded' : 'cash.collected')}
          hint={taken === expected ? null : t('cash.expected', { amount: format.money(expected) })}
          egp={taken}
        />
        <TotalRow variant="heading" label={t(left < 0 ? 'cash.outOfPocket' : 'cash.inPocket')} egp={Math.abs(left)} />
      </Column>
    </Frame>
  );
}
