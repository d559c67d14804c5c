import { Anchor, Button, Stack } from '@mantine/core';
import { URGENT_CATEGORIES } from '@sekka/core/contract/support.js';
import { DAY, MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoCheckmark } from 'react-icons/io5';
import { Link } from 'react-router';
import {
  CaptainLink,
  confirm,
  Fact,
  Facts,
  Money,
  Panel,
  PrivatePhoto,
  StatusBadge,
  UserText,
  When,
} from '../../components/index.js';
import { useApiMutation, useFormat, useNow, useStaff } from '../../hooks/index.js';
import { LastPosition } from '../alerts/LastPosition.jsx';
import { CorrectionButton } from '../money/CorrectionButton.jsx';
import { OrderSummary } from '../orders/OrderSummary.jsx';

function ShiftLink({ shift: { id, areaId, start, end } }) {
  const { calendar, day, timeRange } = useFormat();
  const daysAhead = (Date.parse(calendar.dateOf(start)) - Date.parse(calendar.dateOf(useNow()))) / DAY;
  return (
    <Anchor component={Link} inherit to={`/shifts?area=${areaId}&week=${Math.floor(daysAhead / 7)}&shift=${id}`}>
      {day(start)} · {timeRange(start, end)}
    </Anchor>
  );
}

function TicketFacts({ ticket: { about, occurredAt, createdAt } }) {
  const { t } = useTranslation('support');
  const { cash, shift, transaction } = about;
  const wasDelayed = Date.parse(createdAt) - Date.parse(occurredAt) > MINUTE;
  return (
    <Facts>
      <Fact label={t('facts.madeAt')}>{wasDelayed && <When at={occurredAt} />}</Fact>
      <Fact label={t('facts.openedAt')}>
        <When at={createdAt} />
      </Fact>
      <Fact label={t('facts.shift')}>{shift && <ShiftLink shift={shift} />}</Fact>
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

function ResolveButton({ id, isUrgent }) {
  const { t } = useTranslation('support');
  const resolve = useApiMutation('opsResolveTicket', { done: t('resolve.done') });

  async function ask() {
    const question = { title: t('alerts:safe.title'), text: t('resolve.endsAlarm') };
    if (!isUrgent || (await confirm(question))) resolve.mutate({ params: { id } });
  }

  return (
    <Button color="neutral" leftSection={<IoCheckmark size={18} />} loading={resolve.isPending} onClick={ask}>
      {t('resolve.action')}
    </Button>
  );
}

export function TicketDetails({ ticket }) {
  const { t } = useTranslation('support');
  const { can } = useStaff();
  const { id, number, category, captainId, captainName, note, photoKey, orderId, bookingId, position, positionAt } =
    ticket;
  const isOpen = ticket.ticketStatus === 'open';
  const isUrgent = URGENT_CATEGORIES.includes(category);
  const place = position ? (
    <LastPosition position={position} at={positionAt} />
  ) : (
    <StatusBadge tone="warning">{t('facts.noPlace')}</StatusBadge>
  );

  return (
    <Stack>
      <Panel title={t('ticket', { number })} hint={t(`category.${category}`)} p="md" gap="xs">
        {!can('opsListChatMessages') && (
          <>
            <CaptainLink id={captainId} name={captainName} />
            <UserText>{note}</UserText>
          </>
        )}
        <TicketFacts ticket={ticket} />
        {isUrgent && isOpen && place}
        {photoKey && can('opsGetPhoto') && <PrivatePhoto fileKey={photoKey} label={t('ticketPhoto')} height={140} />}
        {category !== 'emergency' && (
          <CorrectionButton captainId={captainId} orderId={orderId ?? undefined} bookingId={bookingId ?? undefined} />
        )}
        {!isOpen && <StatusBadge tone="success">{t('resolve.done')}</StatusBadge>}
        {isOpen && can('opsResolveTicket') && <ResolveButton id={id} isUrgent={isUrgent} />}
      </Panel>
      {orderId && can('opsGetOrder') && (
        <Panel aria-label={t('order')} p="md">
          <OrderSummary orderId={orderId} />
        </Panel>
      )}
    </Stack>
  );
}
