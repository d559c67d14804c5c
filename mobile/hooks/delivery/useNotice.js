import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useDelivery } from './useDelivery.js';

function useIsDeliveryInFront() {
  const navigation = useNavigation();
  const subscribe = useCallback((onChange) => navigation.addListener('state', onChange), [navigation]);
  return useSyncExternalStore(subscribe, () => navigation.getCurrentRoute()?.name === 'Delivery');
}

/** The oldest order whose news is unacknowledged, and whether the screen in front is already telling that news. */
export function useNotice() {
  const { order, phase, notices } = useDelivery();
  const isInFront = useIsDeliveryInFront();
  const [notice = null] = notices;
  return { notice, isOnScreen: isInFront && phase !== 'active' && notice?.id === order?.id };
}
