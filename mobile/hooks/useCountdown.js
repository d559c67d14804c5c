import { SECOND } from '@sekka/core/rules/time.js';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext.js';

/**
 * A value worked out from the server's time, such as `useServerTime((now) => now >= opensAt)`. It is checked each
 * second, and redraws only its caller, and only when it changes. `read` gives a string, a boolean or a rounded number.
 */
export function useServerTime(read, onTheSecondOf = 0) {
  const { clock, lifecycle } = useServices();
  const subscribe = useCallback(
    (check) => {
      let timer;
      function tick() {
        clearTimeout(timer);
        const intoSecond = (((clock.now() - onTheSecondOf) % SECOND) + SECOND) % SECOND;
        timer = setTimeout(tick, SECOND - intoSecond);
        check();
      }
      const removers = [clock.onJump(tick), lifecycle.onResume(tick), () => clearTimeout(timer)];
      tick();
      return () => removers.forEach((remove) => remove());
    },
    [clock, lifecycle, onTheSecondOf],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

/** Whole seconds until an instant on the server's clock: 0 once it has come, or if there is none. Call it in a leaf. */
export function useCountdown(until) {
  const end = until ? new Date(until).getTime() : 0;
  return useServerTime((now) => Math.max(0, Math.ceil((end - now) / SECOND)), end);
}
