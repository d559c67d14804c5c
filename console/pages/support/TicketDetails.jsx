import { Button, Stack } from '@mantine/core';
import { URGENT_CATEGORIES } from '@sekka/core/contract/support.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoCheckmark } from 'react-icons/io5';
import { Fact, Facts, Money, Panel, PrivatePhoto, StatusBadge, When } from '../../components/index.js';
import { useApiMutation, useFormat } from '../../hooks/index.js';
import { OrderSummary } from '../orders/OrderSummary.jsx';

function TicketFacts({ ticket: { about, category, position, occurredAt, createdAt, ticketStatus } }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  const { cash, transaction } = about;
  const wasDelayed = Date.parse(createdAt) - Date.parse(occurredAt) > MINUTE;
  const needsPlace = URGENT_CATEGORIES.includes(category) && ticketStatus === 'open';
  return (
    <Facts>
      <Fact label={t('facts.madeAt')}>{wasDelayed && <When at={occurredAt} />}</Fact>
      <Fact label={t('facts.openedAt')}>
        <When at={createdAt} />
      </Fact>
      <Fact label={t('facts.place')}>
        {needsPlace &&
          (position ? format.ltr(`${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`) : t('facts.noPlace'))}
      </Fact>
      <Fact label={t('facts.expected')}>{cash && <Money egp={cash.expectedEgp} />}</Fact>
      <Fact label={t('facts.confirmed')}>{cash && <Money egp={cash.confirmedEgp} />}</Fact>
      {transaction && (
        <Fact label={t(`captains:ledger.types.${transaction.type}`)}>
          <Money signed egp={transaction.amountEgp} />
        </Fact>
      )}
      <Fact label={t('facts.postedAt')}>{transaction && <When at={transaction.createdAt} />}</Fact>
    </Facts>
  );
}

export function TicketDetails({ ticket }) {
  const { t } = useTranslation('support');
  const resolve = useApiMutation('opsResolveTicket', { done: t('resolve.done') });
  const { id, number, category, photoKey, orderId, ticketStatus } = ticket;
  return (
    <Stack>
      <Panel title={t('ticket', { number })} hint={t(`category.${category}`)} p="md" gap="xs">
        <TicketFacts ticket={ticket} />
        {photoKey && <PrivatePhoto fileKey={photoKey} label={t('ticketPhoto')} height={140} />}
        {ticketStatus === 'resolved' ? (
          <StatusBadge tone="success">{t('resolve.done')}</StatusBadge>
        ) : (
          <Button
            color="neutral"
            leftSection={<IoCheckmark size={18} />}
            loading={resolve.isPending}
            onClick={() => resolve.mutate({ params: { id } })}
          >
            {t('resolve.action')}
          </Button>
        )}
      </Panel>
      {orderId && (
        <Panel aria-label={t('order')} p="md">
          <OrderSummary orderId={orderId} />
        </Panel>
      )}
    </Stack>
  );
}
