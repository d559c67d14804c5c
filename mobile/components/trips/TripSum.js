import { sumEgp } from '@sekka/core/rules/money.js';
import { useTranslation } from 'react-i18next';
import { useTripRows } from '../../hooks/trips/useTrips.js';
import { BalanceMove } from '../delivery/MoneyCard.js';
import { Column, Hint, QueryView, ValueRow } from '../ui/index.js';
import { kindOf } from '../wallet/rowKinds.js';

/** The ledger rows of one order, and what they come to. */
export function TripSum({ orderId }) {
  const { t } = useTranslation('trips');
  return (
    <QueryView compact query={useTripRows(orderId)} empty={<Hint>{t('receipt.noRows')}</Hint>}>
      {({ items }) => (
        <Column gap="sm">
          {[...items].reverse().map((row) => (
            <ValueRow
              signed
              key={row.id}
              label={t(`wallet:rows.${kindOf(row)}.title`)}
              hint={row.note}
              egp={row.amountEgp}
            />
          ))}
          <BalanceMove egp={sumEgp(items.map((row) => row.amountEgp))} />
        </Column>
      )}
    </QueryView>
  );
}
