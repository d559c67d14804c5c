import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useOrderTimes } from '../../hooks/delivery/useOrderTimes.js';
import { RouteRail } from '../ui/index.js';

/** From the store to the door. `kmToStore` is left out where the captain's position is not known. */
export function OrderRoute({ order, kmToStore = null, storeAction, dense }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const { ready, promised } = useOrderTimes(order);
  return (
    <RouteRail
      dense={dense}
      from={{
        caption: kmToStore === null ? t('route.pickup') : t('route.pickupAway', { distance: format.km(kmToStore) }),
        time: ready,
        title: order.storeName,
        text: order.storeAddress,
        trailing: storeAction,
      }}
      to={{
        caption: t('route.dropOff', { distance: format.km(order.distanceKm) }),
        time: promised,
        title: order.dropAddress || t('route.erased'),
        text: order.customerPhone && format.phone(order.customerPhone),
      }}
    />
  );
}
