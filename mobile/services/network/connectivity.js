import { createEmitter } from '@sekka/core/client/emitter.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { backoffMs, createAlarm } from '../../utils/retry.js';

/** Whether the server can be reached. The system's word is only a hint: the server's answer, or its silence, decides. */
export function createConnectivity({ adapters, api, http }) {
  const store = createStore(() => ({ online: true }));
  const cameOnline = createEmitter();
  const nextProbe = createAlarm();
  let lastHeardAt = -Infinity;
  let failures = 0;
  let stopListening = null;

  const probe = () => api.getConfig().catch(ignore);

  function heardFromServer() {
    lastHeardAt = performance.now();
    failures = 0;
    nextProbe.clear();
    if (store.getState().online) return;
    store.setState({ online: true });
    cameOnline.emit();
  }

  http.onAnswered(heardFromServer);
  http.onUnanswered((sentAt) => {
    if (!stopListening) return;
    // One slow upload among answered calls does not mean that the line is down.
    if (lastHeardAt <= sentAt) store.setState({ online: false });
    nextProbe.set(backoffMs(failures), () => {
      failures += 1;
      probe();
    });
  });

  return {
    store,
    heardFromServer,
    /** The server answers again after it did not. */
    onOnline: cameOnline.on,

    start() {
      stopListening = adapters.network.onChange((isConnected) => {
        if (!isConnected) store.setState({ online: false });
        failures = 0;
        if (!store.getState().online) probe();
      });
    },

    stop() {
      stopListening?.();
      stopListening = null;
      nextProbe.clear();
    },
  };
}
