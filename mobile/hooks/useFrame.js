import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext.js';

/** Calls `listener(data)` for each frame of one type, while the caller is mounted. */
export function useFrame(type, listener) {
  const { realtime } = useServices();
  const onFrame = useEffectEvent(listener);
  useEffect(() => realtime.on(type, (data) => onFrame(data)), [realtime, type]);
}
