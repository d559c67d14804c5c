import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useTransfer } from '../../hooks/transfers/useTransfers.js';
import { useTrip } from '../../hooks/trips/useTrips.js';
import { TransferFacts, TransferPill } from '../transfers/TransferFacts.js';
import { TripCash } from '../trips/TripCash.js';
import { TripSum } from '../trips/TripSum.js';
import { Button, Inset, Money, QueryView, Sheet, Text, ValueRow } from '../ui/index.js';
import { QuestionLink } from './QuestionLink.js';
import { kindOf, lookOf, sourceOf } from './rowKinds.js';

/** One ledger row: why it is there, and the figures behind it. */
export function TransactionSheet({ row, today, onOpenSource, onQuestion, onClose }) {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const source = sourceOf(row);
  const footer = (
    <>
      {source && <Button variant="second" label={t(`open.${source.to}`)} onPress={() => onOpenSource(source)} />}
      <QuestionLink onPress={onQuestion} />
    </>
  );

  return (
    <Sheet
      {...lookOf(row)}
      title={t(`rows.${kindOf(row)}.title`)}
      hint={format.dateTime(row.createdAt, today)}
      footer={footer}
      onClose={onClose}
    >
      <Money signed variant="display" egp={row.amountEgp} />
      <Text>{t(`rows.${kindOf(row)}.why`)}</Text>
      {Boolean(row.note) && (
        <Inset title={t('note')}>
          <Text>{row.note}</Text>
        </Inset>
      )}
      {Boolean(row.receipt) && (
        <Inset>
          <ValueRow ltr label={t('receipt')} value={row.receipt} />
        </Inset>
      )}
      {Boolean(row.transferId) && <RowTransfer id={row.transferId} today={today} />}
      {Boolean(row.orderId) && row.type === 'cash_adjust' && <RowCash orderId={row.orderId} />}
      {Boolean(row.orderId) && (
        <Inset title={row.storeName}>
          <TripSum orderId={row.orderId} />
        </Inset>
      )}
    </Sheet>
  );
}

function RowTransfer({ id, today }) {
  return (
    <QueryView compact query={useTransfer(id)}>
      {(transfer) => (
        <Inset>
          <TransferPill status={transfer.status} />
          <TransferFacts transfer={transfer} today={today} />
        </Inset>
      )}
    </QueryView>
  );
}

function RowCash({ orderId }) {
  const { data: order } = useTrip(orderId);
  return order ? <TripCash order={order} Frame={Inset} /> : null;
}
