import { SegmentedControl, Stack, Text, UnstyledButton } from '@mantine/core';
import { TICKET_QUEUES } from '@sekka/core/contract/ops/support.js';
import { URGENT_CATEGORIES } from '@sekka/core/contract/support.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';
import { EmptyState, LoadMore, Panel, QueryView, StatusBadge, UserText, When } from '../../components/index.js';
import { useFormat, useNow, usePagedQuery, useUrlParam } from '../../hooks/index.js';
import classes from './support.module.css';

function TicketRow({ ticket: { captainName, category, preview, waitingSince, updatedAt }, now, ...props }) {
  const { t } = useTranslation('support');
  const format = useFormat();
  const waited = () => format.duration(Math.max(1, (now - Date.parse(waitingSince)) / MINUTE));
  return (
    <UnstyledButton className={classes.row} {...props}>
      <Text span size="sm" fw={800}>
        <UserText>{captainName ?? t('unnamed')}</UserText>
      </Text>
      <StatusBadge tone={URGENT_CATEGORIES.includes(category) ? 'danger' : 'info'}>
        {t(`category.${category}`)}
      </StatusBadge>
      {preview && (
        <Text span size="sm" lineClamp={2}>
          <UserText>{preview}</UserText>
        </Text>
      )}
      <Text span size="xs" fw={600} c={waitingSince ? 'accent' : 'dimmed'}>
        {waitingSince ? t('waited', { time: waited() }) : <When at={updatedAt} />}
      </Text>
    </UnstyledButton>
  );
}

/** One of the three queues, or all the tickets of one captain. */
export function TicketQueue({ captainId, chosenId, onChoose }) {
  const { t } = useTranslation('support');
  const [status, setStatus] = useUrlParam('status', 'waiting');
  const now = useNow();
  const tickets = usePagedQuery(
    'opsListTickets',
    { query: captainId ? { captainId } : { status } },
    { refreshOn: ['ticket'] },
  );
  const queues = TICKET_QUEUES.map((value) => ({ value, label: t(`queue.${value}`) }));

  const rowOf = (ticket) => (
    <TicketRow
      key={ticket.id}
      ticket={ticket}
      now={now}
      aria-current={ticket.id === chosenId}
      onClick={() => onChoose(ticket.id)}
    />
  );
  const empty = (
    <EmptyState icon={IoCheckmarkDone} tone="success" title={t(`empty.${captainId ? 'captain' : status}`)} />
  );

  return (
    <Panel aria-label={t('tickets')} className={classes.queue} p="sm" gap="xs">
      {!captainId && (
        <SegmentedControl
          fullWidth
          size="xs"
          classNames={{ root: classes.tabs, label: classes.segment }}
          data={queues}
          value={status}
          onChange={setStatus}
        />
      )}
      <Stack gap={4} className={classes.scrolls}>
        <QueryView query={tickets}>{() => (tickets.items.length ? tickets.items.map(rowOf) : empty)}</QueryView>
        <LoadMore query={tickets} />
      </Stack>
    </Panel>
  );
}
