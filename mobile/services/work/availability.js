import { isUnknown } from '@sekka/core/client/tolerant.js';
import { isOlder } from '@sekka/core/rules/gate.js';
import { createStore } from 'zustand/vanilla';
import { backoffMs, createAlarm } from '../../utils/retry.js';

function availabilityOf({ captain, break: currentBreak }, { phase, isOpenOnServer, offlineAfterOrder }, isLeaving) {
  if (phase === 'active') return 'on_delivery';
  // The order is finished on this phone, and the server has yet to hear of it.
  if (isOpenOnServer && offlineAfterOrder) return 'offline';
  const mayWork = captain?.status === 'approved' || isUnknown(captain?.status);
  if (isLeaving || !mayWork || captain.availability === 'offline') return 'offline';
  if (captain.availability === 'on_delivery' && captain.offlineAfterOrder) return 'offline';
  return currentBreak ? 'on_break' : 'online';
}

/**
 * Going online needs the server's yes. Going offline does not: it holds on the phone at once, and is saved and sent
 * until the server has heard it.
 */
export function createAvailability({ adapters, api, config, connectivity, delivery, live, storage }) {
  const store = createStore(() => ({ availability: 'offline', isLeaving: false }));
  const retry = createAlarm();
  let failures = 0;
  let sending = null;
  let saved = null;

  function update({ isLeaving } = store.getState()) {
    const availability = availabilityOf(live.store.getState(), delivery.store.getState(), isLeaving);
    store.setState({ isLeaving, availability: saved ? availability : 'offline' });
  }

  function setLeaving(isLeaving) {
    update({ isLeaving });
    return isLeaving ? saved?.write(true) : saved?.remove();
  }

  async function tellServer() {
    try {
      await api.setAvailability({ body: { availability: 'offline' } });
    } catch (error) {
      if (error.code !== 'on_delivery') throw error;
      // The captain goes offline after the order instead. If it closed between the two calls, the first is made again.
      const captain = await api.updateMe({ body: { offlineAfterOrder: true } });
      if (captain.availability === 'online') await tellServer();
    }
  }

  async function sendLeaving() {
    const error = await tellServer().catch((failure) => failure);
    if (!saved) return;
    if (error?.retryable) return retry.set(backoffMs(failures++), flush);
    failures = 0;
    await setLeaving(false);
  }

  function flush() {
    if (store.getState().isLeaving) sending ??= sendLeaving().finally(() => (sending = null));
    return sending;
  }

  async function goOffline() {
    await setLeaving(true);
    await flush();
  }

  /** The server treats every version alike, so an app that must be updated takes itself offline. */
  function leaveIfOutdated() {
    const minVersion = config.store.getState().config?.minVersion;
    const { availability, isLeaving } = store.getState();
    const staysInDispatch =
      availability !== 'offline' && !isLeaving && !live.store.getState().captain?.offlineAfterOrder;
    if (staysInDispatch && !sending && minVersion && isOlder(adapters.settings.appVersion, minVersion)) goOffline();
  }

  /** Goes offline after the order that the captain marked as their last, even if the server never heard that choice. */
  function leaveAfterLastOrder({ isOpenOnServer, offlineAfterOrder }, before) {
    const isWorking = live.store.getState().captain?.availability !== 'offline';
    if (before.isOpenOnServer && !isOpenOnServer && offlineAfterOrder && isWorking) goOffline();
  }

  delivery.store.subscribe(leaveAfterLastOrder);
  delivery.store.subscribe(() => update());
  live.store.subscribe(() => update());
  store.subscribe(leaveIfOutdated);
  config.store.subscribe(leaveIfOutdated);
  connectivity.onOnline(flush);

  return {
    store,
    goOffline,

    /** Rejects with the ApiError if the server says no or cannot be reached. */
    async goOnline() {
      // An earlier wish to leave must not overtake this one.
      await flush();
      await setLeaving(false);
      try {
        await api.setAvailability({ body: { availability: 'online' } });
      } catch (error) {
        // The captain is told that it failed, so it must not turn out to have worked.
        if (error.retryable && saved) goOffline();
        throw error;
      }
    },

    async open(captainId) {
      const record = storage.cache(`leaving:${captainId}`, 1);
      store.setState({ isLeaving: Boolean(await record.read()) });
      saved = record;
    },

    run() {
      update();
      flush();
    },

    async close({ signedOut }) {
      const record = saved;
      saved = null;
      retry.clear();
      update(store.getInitialState());
      if (signedOut) await record?.remove();
    },
  };
}
