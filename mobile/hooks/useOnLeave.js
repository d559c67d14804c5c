import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `listener` when another screen comes in front of the caller's. */
export function useOnLeave(listener) {
  const navigation = useContext(NavigationContext);
  const onLeave = useEffectEvent(listener);
  useEffect(() => navigation?.addListener('blur', () => onLeave()), [navigation]);
}
