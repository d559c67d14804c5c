import { Alert, Grid, Group, Stack, Text } from '@mantine/core';
import { dropOf, storeOf } from '@sekka/core/rules/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { IoNavigate, IoTime } from 'react-icons/io5';
import { useParams } from 'react-router';
import {
  Ago,
  CaptainLink,
  Fact,
  Facts,
  PageHeader,
  Panel,
  Phone,
  QueryView,
  UserText,
} from '../../components/index.js';
import { Line, Outline, Pin } from '../../components/map/Layers.jsx';
import { OutlineMap } from '../../components/map/OutlineMap.jsx';
import { useAreas, useAreaShape, useFormat } from '../../hooks/index.js';
import { CashDecision } from '../cash/CashDecision.jsx';
import { OrderActions } from './OrderActions.jsx';
import { OrderBadges } from './OrderBadges.jsx';
import { CASH_FIELDS, OrderMoney, OrderRoute } from './OrderSummary.jsx';
import { OrderTimeline } from './OrderTimeline.jsx';
import { RoutePins } from './RoutePins.jsx';
import { useOrder } from './useOrder.js';

function TrailMap({ order }) {
  const { t } = useTranslation('orders');
  const shape = useAreaShape(order.areaId);
  const { trail, captainPosition, captainName } = order;
  const [store, drop] = [storeOf(order), dropOf(order)];
  return (
    <OutlineMap label={t('trail')} points={[store, drop, ...trail, captainPosition].filter(Boolean)} height={300}>
      <Outline shape={shape} />
      <Line through={trail} />
      <RoutePins store={store} drop={drop} />
      {captainPosition && <Pin at={captainPosition} icon={IoNavigate} color="info" name={captainName} pulse />}
    </OutlineMap>
  );
}

function CaptainPanel({ order: { captain, captainPosition } }) {
  const { t } = useTranslation('orders');
  return (
    <Panel title={t('captain')} gap={4}>
      <Facts>
        <Fact label={t('name')}>
          <CaptainLink id={captain.id} name={captain.name} />
        </Fact>
        <Fact label={t('phone')}>{captain.phone && <Phone number={captain.phone} />}</Fact>
        <Fact label={t('lastSeen')}>{captainPosition && <Ago at={captainPosition.seenAt} />}</Fact>
      </Facts>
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
  const { km, kg, number, ltr } = useFormat();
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
      {order.underReview && <Alert color="warning" icon={<IoTime size={20} />} title={t('underReview')} />}
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, md: 7 }}>
          <Stack gap="lg">
            <Panel>
              <TrailMap order={order} />
              <OrderRoute order={order} />
            </Panel>
            <Panel title={t('timeline.title')}>
              <OrderTimeline entries={order.timeline} />
            </Panel>
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 5 }}>
          <Stack gap="lg">
            {order.captain && <CaptainPanel order={order} />}
            <Panel title={t('money')} gap={4}>
              <OrderMoney order={order} fields={['earningEgp', 'commissionEgp', 'paidEgp', ...CASH_FIELDS]} />
              {order.cashDifference && <CashDecision difference={order.cashDifference} />}
            </Panel>
            <Panel title={t('items')} hint={kg(order.weightKg)} gap={4}>
              <Facts>
                {order.items.map(({ name, qty }, index) => (
                  <Fact key={index} label={<UserText>{name}</UserText>}>
                    {ltr(`× ${number(qty)}`)}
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
