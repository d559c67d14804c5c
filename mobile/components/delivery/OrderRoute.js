import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext.js';
import { useOrderTimes } from '../../hooks/delivery/useOrderTimes.js';
import { NEARBY_KM } from '../../hooks/delivery/usePosition.js';
import { RouteRail } from '../ui/index.js';

/** From the store to the door. `kmToStore` is left out where the captain's position is not known. */
export function OrderRoute({ order, kmToStore = null, storeAction, dense }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const { ready, promised } = useOrderTimes(order);
  // A dense caption that shares its line with a time keeps only its distance.
  const captionOf = (name, distance, time) =>
    dense && time && distance ? distance : [name, distance].filter(Boolean).join(' · ');
  const away =
    kmToStore !== null && t(kmToStore < NEARBY_KM ? 'map.nearby' : 'route.away', { distance: format.km(kmToStore) });
  const trip = t('route.trip', { distance: format.km(order.distanceKm) });
  return (
    <RouteRail
      dense={dense}
      from={{
        caption: captionOf(t('route.pickup'), away, ready),
        time: ready,
        title: order.storeName,
        text: order.storeAddress,
        trailing: storeAction,
      }}
      to={{
        caption: captionOf(t('route.dropOff'), trip, promised),
        time: promised,
        title: order.dropAddress || t('route.erased'),
        text: order.customerPhone && format.phone(order.customerPhone),
      }}
    />
  );
}
