import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { RouteRail } from '../ui/index.js';

/** From the store to the door. `kmToStore` is left out where the captain's position is not known. */
export function OrderRoute({ order, kmToStore = null, storeAction }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  return (
    <RouteRail
      from={{
        caption: kmToStore === null ? t('route.pickup') : t('route.pickupAway', { distance: format.km(kmToStore) }),
        title: order.storeName,
        text: order.storeAddress,
        trailing: storeAction,
      }}
      to={{
        caption: t('route.dropOff', { distance: format.km(order.distanceKm) }),
        title: order.dropAddress,
        text: order.customerPhone && format.phone(order.customerPhone),
      }}
    />
  );
}
