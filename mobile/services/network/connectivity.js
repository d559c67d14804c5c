import { createEmitter } from '@sekka/core/client/emitter.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { backoffMs, createAlarm } from '../../utils/retry.js';
import { startStopwatch } from '../../utils/stopwatch.js';

/** Losing the connection again within this time counts as a relapse, which delays the next announcement. */
const STEADY_MS = MINUTE;

/** Whether the server can be reached. The system's word is only a hint: the server's answer, or its silence, decides. */
export function createConnectivity({ adapters, api, http, lifecycle }) {
  const store = createStore(() => ({ online: true }));
  const cameOnline = createEmitter();
  const nextProbe = createAlarm();
  const announcement = createAlarm();
  let lastHeardAt = -Infinity;
  let failures = 0;
  let relapses = 0;
  let sinceAnnounced = null;
  let stopListening = null;

  const probe = () => api.getConfig().catch(ignore);

  function announce() {
    sinceAnnounced = startStopwatch();
    cameOnline.emit();
  }

  function heardFromServer() {
    lastHeardAt = performance.now();
    failures = 0;
    nextProbe.clear();
    if (store.getState().online) return;
    store.setState({ online: true });
    // Listeners retry as soon as they are told. The delay stops one request that always fails from looping without a
    // pause.
    if (relapses > 0) announcement.set(backoffMs(relapses - 1), announce);
    else announce();
  }

  function lose() {
    if (!store.getState().online) return;
    relapses = sinceAnnounced?.() < STEADY_MS ? relapses + 1 : 0;
    announcement.clear();
    store.setState({ online: false });
  }

  http.onAnswered(heardFromServer);
  http.onUnanswered((sentAt) => {
    if (!stopListening) return;
    // One slow upload among answered calls does not mean that the line is down.
    if (lastHeardAt <= sentAt) lose();
    nextProbe.set(backoffMs(failures), () => {
      failures += 1;
      probe();
    });
  });
  lifecycle.onWake(announcement.ringIfDue);

  return {
    store,
    heardFromServer,
    /** The server answers again after it did not. Each relapse in a row makes this come later. */
    onOnline: cameOnline.on,

    start() {
      stopListening = adapters.network.onChange((isConnected) => {
        if (!isConnected) lose();
        // This is another network, so what went wrong on the last one no longer counts.
        failures = relapses = 0;
        if (!store.getState().online) probe();
      });
    },

    stop() {
      stopListening?.();
      stopListening = null;
      nextProbe.clear();
      announcement.clear();
    },
  };
}
