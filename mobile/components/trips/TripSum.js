import { sumEgp } from '@sekka/core/rules/money.js';
import { useTranslation } from 'react-i18next';
import { useTripRows } from '../../hooks/trips/useTrips.js';
import { Column, Hint, QueryView, TotalRow, ValueRow } from '../ui/index.js';
import { kindOf } from '../wallet/rowKinds.js';

/** The ledger rows of one order, and what they come to. */
export function TripSum({ orderId }) {
  const { t } = useTranslation('trips');
  return (
    <QueryView compact query={useTripRows(orderId)} empty={<Hint>{t('receipt.noRows')}</Hint>}>
      {({ items }) => (
        <Column gap="sm">
          {[...items].reverse().map((row) => (
            <ValueRow signed key={row.id} label={t(`wallet:rows.${kindOf(row)}.title`)} egp={row.amountEgp} />
          ))}
          <TotalRow
            signed
            variant="heading"
            label={t('receipt.walletTotal')}
            egp={sumEgp(items.map((row) => row.amountEgp))}
          />
        </Column>
      )}
    </QueryView>
  );
}
