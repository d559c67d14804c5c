import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Column, Hint, Icon, Inset, Row, Text, ValueRow } from '../ui/index.js';

const NamedRecord = ({ icon, title, detail }) => (
  <Row>
    <Icon name={icon} size={20} color="quiet" />
    <Column grow gap="xxs">
      <Text variant="label">{title}</Text>
      <Hint variant="caption">{detail}</Hint>
    </Column>
  </Row>
);

/** What a ticket is about: an order, a shift, a wallet row, or cash that differed. */
export function Subject({ about: { order, shift, transaction, cash } }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  if (!order && !shift && !transaction) return null;
  return (
    <Inset>
      {order && (
        <NamedRecord
          icon="receipt"
          title={order.storeName}
          detail={t('ticket.order', { number: format.ltr(order.externalId) })}
        />
      )}
      {shift && (
        <NamedRecord
          icon="calendar"
          title={t('ticket.shift', { day: format.day(shift.start) })}
          detail={format.timeRange(shift.start, shift.end)}
        />
      )}
      {transaction && (
        <ValueRow
          signed
          label={t(`wallet:types.${transaction.type}`)}
          hint={format.dateTime(transaction.createdAt)}
          egp={transaction.amountEgp}
        />
      )}
      {cash && <ValueRow label={t('ticket.expected')} egp={cash.expectedEgp} />}
      {cash && <ValueRow label={t('ticket.confirmed')} egp={cash.confirmedEgp} />}
    </Inset>
  );
}
