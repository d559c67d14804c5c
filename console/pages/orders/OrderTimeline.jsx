import { Box, Stack, Text, Timeline } from '@mantine/core';
import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoCall, IoCash, IoCheckmark, IoHourglass, IoPencil, IoTime } from 'react-icons/io5';
import { PrivatePhoto, UserText, When } from '../../components/index.js';
import { useFormat, useStaff } from '../../hooks/index.js';
import { ChangedFields } from './ChangedFields.jsx';
import { useMeters } from './useMeters.js';

const ICONS = {
  call: IoCall,
  late_step: IoTime,
  settled: IoCash,
  wait_paid: IoCash,
  wait_refused: IoCash,
  not_ready: IoHourglass,
  changed: IoPencil,
};

function titleOf({ kind, status, actor, captainId }, t) {
  if (!status) return t(`timeline.${kind}`);
  const loss = actor === 'captain' ? 'handedBack' : 'released';
  const step = t(`timeline.steps.${status === 'offered' && captainId ? loss : status}`);
  return ['status', 'released'].includes(kind) ? step : t(`timeline.${kind}`, { step });
}

function Details({ event, title }) {
  const { t } = useTranslation('orders');
  const { money, reason, time } = useFormat();
  const meters = useMeters();
  const { can } = useStaff();
  const { actor, captainName, occurredAt, recordedAt, cashEgp, metersAway, note, photoKey, change } = event;
  const cameLate = Date.parse(recordedAt) - Date.parse(occurredAt) > 2 * MINUTE;
  return (
    <Stack gap={4} align="flex-start">
      <Text size="xs" c="dimmed">
        <When at={occurredAt} /> ·{' '}
        <UserText>{(actor === 'captain' && captainName) || t(`timeline.by.${actor}`)}</UserText>
        {cameLate && ` · ${t('timeline.reachedUs', { time: time(recordedAt) })}`}
      </Text>
      {change && <ChangedFields change={change} />}
      {cashEgp !== null && <span>{t('timeline.cash', { amount: money(cashEgp) })}</span>}
      {metersAway !== null && (
        <Text size="sm" c="warning">
          {t('timeline.away', { distance: meters(metersAway) })}
        </Text>
      )}
      {note && <UserText>{reason(note)}</UserText>}
      {photoKey && can('opsGetPhoto') && (
        <Box w={200}>
          <PrivatePhoto fileKey={photoKey} label={title} height={130} />
        </Box>
      )}
    </Stack>
  );
}

export function OrderTimeline({ events }) {
  const { t } = useTranslation('orders');
  return (
    <Timeline active={events.length} bulletSize={24} lineWidth={2} styles={{ itemTitle: { fontWeight: 700 } }}>
      {events.map((event) => {
        const Icon = ICONS[event.kind] ?? IoCheckmark;
        const title = titleOf(event, t);
        return (
          <Timeline.Item key={event.id} title={title} bullet={<Icon size={14} />}>
            <Details event={event} title={title} />
          </Timeline.Item>
        );
      })}
    </Timeline>
  );
}
