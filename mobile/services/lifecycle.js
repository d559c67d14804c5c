import { createEmitter } from '@sekka/core/client/emitter.js';
import pLimit from 'p-limit';

/**
 * Calls the hooks that a service may have, in this order:
 * - load()              at launch: read what is saved. No network; the splash waits for it
 * - start()             once everything has loaded
 * - open(captainId)     at sign-in, or a launch while signed in: read that captain's saved data. No network
 * - run()               once every service is open: begin sending
 * - close({ signedOut }) stop the captain's work. If they signed out, forget what should not outlive that
 * - stop()              the app is going away
 */
export function createLifecycle(services) {
  const resumed = createEmitter();
  const hidden = createEmitter();
  const woke = createEmitter();
  let stopListening = null;
  const inTurn = pLimit(1);

  // One service that fails must not keep a captain out of the app, or the GPS running.
  const callAll = (hook, value) =>
    Promise.all(
      Object.entries(services).map(async ([name, service]) => {
        try {
          await service?.[hook]?.(value);
        } catch (error) {
          console.error(`The ${name} service failed to ${hook}`, error);
        }
      }),
    );

  return {
    onResume: resumed.on,
    onHide: hidden.on,
    /** Off screen Android pauses timers, but each position wakes the app for a moment. Ring due alarms from this. */
    onWake: woke.on,
    wake: woke.emit,

    async startAll() {
      await callAll('load');
      stopListening = services.adapters.appState.onChange((isActive) => (isActive ? resumed : hidden).emit());
      callAll('start');
    },

    openAll: (captainId) =>
      inTurn(async () => {
        await callAll('open', captainId);
        callAll('run');
      }),

    closeAll: (why) => inTurn(() => callAll('close', why)),

    async stopAll() {
      stopListening?.();
      await callAll('stop');
    },
  };
}
