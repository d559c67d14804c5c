import { useEffect, useEffectEvent } from 'react';

/** Listens to a Leaflet map or layer, if there is one, while the caller is mounted. */
export function useLeafletEvent(target, types, listener) {
  const onEvent = useEffectEvent((event) => listener?.(event));
  useEffect(() => {
    const handle = (event) => onEvent(event);
    target?.on(types, handle);
    return () => void target?.off(types, handle);
  }, [target, types]);
}
