import { useInterval } from '@mantine/hooks';
import { SECOND } from '@sekka/core/rules/time.js';
import { createContext, useContext, useReducer } from 'react';
import { serverNow } from '../services/api.js';

export const FormatContext = createContext(null);

/** The formats of core/format in the console's language, and Cairo's `calendar`. */
export const useFormat = () => useContext(FormatContext);

/** The server's time in milliseconds. The caller renders again as it passes. */
export function useNow(everySeconds = 15) {
  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  useInterval(tick, everySeconds * SECOND, { autoInvoke: true });
  return serverNow();
}
