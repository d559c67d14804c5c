import { SimpleGrid, Stack, Text } from '@mantine/core';
import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { dropOf } from '@sekka/core/rules/orders/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { Fact, Facts, Panel, PrivatePhoto } from '../../components/index.js';
import { useFormat, useStaff } from '../../hooks/index.js';
import { OrderTrail } from './OrderTrail.jsx';
import { useMeters } from './useMeters.js';

const PHOTOS = ['pickup', 'drop', 'return'];

/** Whether the captain has got far enough with an order for there to be a handover to prove. */
export const hasEvidence = ({ status }) =>
  ['at_customer', 'no_answer_wait', 'returning', 'delivered', 'returned'].includes(status);

/** How near the captain came to the customer's pin, in metres. Null once nothing that is kept can tell. */
function nearestMeters(order) {
  const believed = order.trail.filter(({ captainId, mocked }) => captainId === order.captainId && !mocked);
  if (!believed.length) return order.timeline.findLast(({ status }) => status === 'at_customer')?.metersAway ?? null;
  return 1000 * Math.min(...believed.map((point) => kmBetween(point, dropOf(order))));
}

/** All that answers "it never arrived", in one place. */
export function OrderEvidence({ order }) {
  const { t } = useTranslation('orders');
  const { time, number } = useFormat();
  const meters = useMeters();
  const photos = useStaff().can('opsGetPhoto') ? PHOTOS.filter((kind) => order[`${kind}PhotoKey`]) : [];
  const calls = order.timeline.filter(({ kind }) => kind === 'call').map(({ occurredAt }) => time(occurredAt));
  const nearest = nearestMeters(order);
  const code = order.codeResult ?? (order.hasCode ? 'notYet' : 'none');

  return (
    <Panel title={t('evidence.title')}>
      <SimpleGrid cols={2}>
        {photos.map((kind) => (
          <Stack key={kind} gap={4}>
            <PrivatePhoto fileKey={order[`${kind}PhotoKey`]} label={t(`evidence.photos.${kind}`)} height={150} />
            <Text size="xs" c="dimmed" ta="center">
              {t(`evidence.photos.${kind}`)}
            </Text>
          </Stack>
        ))}
      </SimpleGrid>
      <Facts>
        <Fact label={t('fields.deliveryCode')}>{t(`evidence.codes.${code}`)}</Fact>
        <Fact label={t('evidence.nearest')}>{nearest === null ? t('evidence.unknown') : meters(nearest)}</Fact>
        <Fact label={t('evidence.calls')}>
          {calls.length ? `${number(calls.length)} (${calls.join(' · ')})` : t('evidence.noCalls')}
        </Fact>
      </Facts>
      <OrderTrail order={order} />
    </Panel>
  );
}
