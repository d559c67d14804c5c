import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { Column, Hint, Icon, Inset, Row, Text, ValueRow } from '../ui/index.js';

/** What a ticket is about: an order, a wallet row, or cash that differed. */
export function Subject({ about: { order, transaction, cash } }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  if (!order && !transaction) return null;
  return (
    <Inset>
      {order && (
        <Row>
          <Icon name="receipt" size={20} color="quiet" />
          <Column grow gap="xxs">
            <Text variant="label">{order.storeName}</Text>
            <Hint variant="caption">{t('ticket.order', { number: format.ltr(order.externalId) })}</Hint>
          </Column>
        </Row>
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
