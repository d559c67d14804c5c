import { backoffMs, createAlarm } from '../../utils/retry.js';

/**
 * Makes one call whenever frames may have been missed. The state, the settings, the inbox, the chat and the cached
 * queries each take their part of its reply through `api.onReply`, and read more only if they did miss something.
 */
export function createCatchUp({ api, lifecycle, realtime }) {
  const retry = createAlarm();
  let failures = 0;
  let isReading = false;
  let isWanted = false;

  async function read() {
    isWanted = true;
    if (isReading) return;
    retry.clear();
    [isReading, isWanted] = [true, false];
    try {
      await api.catchUp();
      failures = 0;
    } catch {
      // While the socket is down there is no retry, because reconnecting starts a catch-up anyway.
      if (realtime.store.getState().connected) retry.set(backoffMs(failures++), read);
    }
    isReading = false;
    if (isWanted) read();
  }

  realtime.onCatchUp(read);
  lifecycle.onWake(retry.ringIfDue);

  return { close: retry.clear };
}
