import { isBoundForCustomer, stageOf } from '@sekka/core/rules/orders/orderSteps.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useTripMinutes } from '../../hooks/delivery/useOrderTimes.js';
import { Card, IconButton, TotalRow, ValueRow } from '../ui/index.js';
import { OrderRoute } from './OrderRoute.js';

function TripLength({ order }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const minutes = useTripMinutes(order);
  const value = t('times.about', { duration: format.duration(minutes) });
  return minutes > 0 && <ValueRow icon="time-outline" label={t('times.trip')} value={value} />;
}

/** Both ends of the trip with their times, how long it should take, and what it pays. */
export function RouteCard({ order, onCallStore }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const callStore = isBoundForCustomer(order) && onCallStore && (
    <IconButton icon="call" label={t('contact.callStore')} onPress={onCallStore} />
  );
  return (
    <Card>
      <OrderRoute order={order} storeAction={callStore} />
      <ValueRow icon="receipt-outline" label={t('numberLabel')} value={format.ltr(order.externalId)} />
      {stageOf(order) !== 'returning' && <TripLength order={order} />}
      <TotalRow variant="heading" label={t('offer:youKeep')} egp={order.netEarningEgp} />
      {order.waitPayEgp > 0 && (
        <ValueRow
          signed
          label={t('money.waiting')}
          hint={order.waitUnconfirmed && t('money.waitingUnconfirmed')}
          egp={order.waitPayEgp}
        />
      )}
    </Card>
  );
}
