import { Box, Stack, Text, Timeline } from '@mantine/core';
import { MINUTE } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoCall, IoCash, IoCheckmark, IoTime } from 'react-icons/io5';
import { PrivatePhoto, UserText, When } from '../../components/index.js';
import { useFormat } from '../../hooks/index.js';

const ICONS = { status: IoCheckmark, call: IoCall, late_step: IoTime, settled: IoCash };

function titleOf({ kind, status, captainId }, t) {
  if (kind === 'call') return t('timeline.call');
  const step = t(`timeline.steps.${status === 'offered' && captainId ? 'released' : status}`);
  return kind === 'status' ? step : t(`timeline.${kind}`, { step });
}

function Details({ entry, title }) {
  const { t } = useTranslation('orders');
  const { money, km, time } = useFormat();
  const { actor, captainName, occurredAt, recordedAt, cashEgp, metersAway, note, photoKey } = entry;
  const cameLate = Date.parse(recordedAt) - Date.parse(occurredAt) > 2 * MINUTE;
  return (
    <Stack gap={4} align="flex-start">
      <Text size="xs" c="dimmed">
        <When at={occurredAt} /> ·{' '}
        <UserText>{(actor === 'captain' && captainName) || t(`timeline.by.${actor}`)}</UserText>
        {cameLate && ` · ${t('timeline.reachedUs', { time: time(recordedAt) })}`}
      </Text>
      {cashEgp !== null && <span>{t('timeline.cash', { amount: money(cashEgp) })}</span>}
      {metersAway !== null && (
        <Text size="sm" c="warning">
          {t('timeline.away', { distance: km(metersAway / 1000) })}
        </Text>
      )}
      {note && <UserText>{note}</UserText>}
      {photoKey && (
        <Box w={200}>
          <PrivatePhoto fileKey={photoKey} label={title} height={130} />
        </Box>
      )}
    </Stack>
  );
}

export function OrderTimeline({ entries }) {
  const { t } = useTranslation('orders');
  return (
    <Timeline active={entries.length} bulletSize={24} lineWidth={2} styles={{ itemTitle: { fontWeight: 700 } }}>
      {entries.map((entry) => {
        const Icon = ICONS[entry.kind];
        const title = titleOf(entry, t);
        return (
          <Timeline.Item key={entry.id} title={title} bullet={<Icon size={14} />}>
            <Details entry={entry} title={title} />
          </Timeline.Item>
        );
      })}
    </Timeline>
  );
}
