import { Alert, Anchor, Grid, Group, Stack, Text } from '@mantine/core';
import { DAY } from '@sekka/core/rules/time.js';
import { useTranslation } from 'react-i18next';
import { IoTime } from 'react-icons/io5';
import { useParams } from 'react-router';
import { CaptainLink, Fact, Facts, PageHeader, Panel, QueryView, UserText, When } from '../../components/index.js';
import { useAreas, useFormat } from '../../hooks/index.js';
import { serverNow } from '../../services/api.js';
import { CashDecision } from '../cash/CashDecision.jsx';
import { OrderActions } from './OrderActions.jsx';
import { OrderBadges } from './OrderBadges.jsx';
import { hasEvidence, OrderEvidence } from './OrderEvidence.jsx';
import { CASH_FIELDS, OrderMoney, OrderRoute } from './OrderSummary.jsx';
import { OrderTimeline } from './OrderTimeline.jsx';
import { OrderTrail } from './OrderTrail.jsx';
import { OrderTrips } from './OrderTrips.jsx';
import { TooHeavyWarning } from './TooHeavyWarning.jsx';
import { useOrder } from './useOrder.js';

function RoutePanel({ order }) {
  const { t } = useTranslation('orders');
  const { reason } = useFormat();
  const { cancelReason, closedAt, trackingUrl } = order;
  const isTracked = trackingUrl && !(closedAt && serverNow() - Date.parse(closedAt) >= DAY);
  return (
    <Panel>
      <OrderRoute order={order} />
      <Facts>
        {['readyAt', 'deliverBy', 'etaAt'].map((name) => (
          <Fact key={name} label={t(`fields.${name}`)}>
            {order[name] && <When at={order[name]} />}
          </Fact>
        ))}
        <Fact label={t('whyCancelled')}>{cancelReason && <UserText>{reason(cancelReason)}</UserText>}</Fact>
        <Fact label={t('tracking.label')}>
          {isTracked && (
            <Anchor inherit href={trackingUrl} target="_blank">
              {t('tracking.open')}
            </Anchor>
          )}
        </Fact>
      </Facts>
      {!hasEvidence(order) && <OrderTrail order={order} />}
    </Panel>
  );
}

function OffersPanel({ offers }) {
  const { t } = useTranslation('orders');
  const { time } = useFormat();
  return (
    <Panel title={t('offers.title')} hint={!offers.length && t('offers.none')} gap={4}>
      <Facts>
        {offers.map(({ id, captainId, captainName, response, missed, sentAt }) => (
          <Fact key={id} label={<CaptainLink id={captainId} name={captainName} />}>
            {t(`offers.${missed ? 'missed' : response}`)} · {time(sentAt)}
          </Fact>
        ))}
      </Facts>
    </Panel>
  );
}

function Order({ order }) {
  const { t } = useTranslation('orders');
  const { km, kg, quantity, ltr } = useFormat();
  const subtitle = (
    <Group gap={6} mt={4}>
      <OrderBadges order={order} />
      <Text size="sm">{[useAreas().areaName(order.areaId), km(order.distanceKm)].join(' · ')}</Text>
    </Group>
  );

  return (
    <>
      <PageHeader title={<UserText>{order.externalId}</UserText>} subtitle={subtitle} back="/orders">
        <OrderActions order={order} />
      </PageHeader>
      {order.trips.some(({ underReview }) => underReview) && (
        <Alert color="warning" icon={<IoTime size={20} />} title={t('underReview')} />
      )}
      {order.status === 'offered' && <TooHeavyWarning order={order} />}
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, md: 7 }}>
          <Stack gap="lg">
            <RoutePanel order={order} />
            {hasEvidence(order) && <OrderEvidence order={order} />}
            <Panel title={t('timeline.title')}>
              <OrderTimeline events={order.timeline} />
            </Panel>
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 5 }}>
          <Stack gap="lg">
            <OrderTrips order={order} />
            <Panel title={t('money')} gap={4}>
              <OrderMoney order={order} fields={['earningEgp', 'commissionEgp', ...CASH_FIELDS]} />
              {order.cashDifference && <CashDecision difference={order.cashDifference} />}
            </Panel>
            <Panel title={t('items')} hint={kg(order.weightKg)} gap={4}>
              <Facts>
                {order.items.map(({ name, qty }, index) => (
                  <Fact key={index} label={<UserText>{name}</UserText>}>
                    {ltr(`× ${quantity(qty)}`)}
                  </Fact>
                ))}
              </Facts>
            </Panel>
            <OffersPanel offers={order.offers} />
          </Stack>
        </Grid.Col>
      </Grid>
    </>
  );
}

export const OrderView = () => (
  <QueryView query={useOrder(useParams().id)}>{(order) => <Order order={order} />}</QueryView>
);
