import { useEffect, useEffectEvent } from 'react';
import { socket } from '../services/socket.js';

/** Calls `listener(data)` for each frame of a type, or of several, while the caller is mounted. */
export function useFrame(types, listener) {
  const onFrame = useEffectEvent(listener);
  const names = String(types);
  useEffect(() => socket.on(names.split(','), (data) => onFrame(data)), [names]);
}
