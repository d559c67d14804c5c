import { SECOND } from '@sekka/core/rules/time.js';
import { startStopwatch } from './stopwatch.js';

/** The wait after so many failures in a row. It is jittered, so that phones which lost a server do not return as one. */
export const backoffMs = (failures, longestMs = 30 * SECOND) =>
  Math.min(longestMs, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);

/** One deadline at a time. Android pauses timers off screen, so whatever still runs there calls `ringIfDue`. */
export function createAlarm() {
  let pending = null;

  function clear() {
    clearTimeout(pending?.timer);
    pending = null;
  }

  function ring() {
    const { action } = pending;
    clear();
    action();
  }

  return {
    clear,
    set(ms, action) {
      clear();
      pending = { ms, action, elapsedMs: startStopwatch(), timer: setTimeout(ring, ms) };
    },
    ringIfDue() {
      if (pending && pending.elapsedMs() >= pending.ms) ring();
    },
  };
}
