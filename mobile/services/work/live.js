import { SignedIn } from '@sekka/core/contract/auth.js';
import { State } from '@sekka/core/contract/me.js';
import { Offer } from '@sekka/core/contract/offers.js';
import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import { backoffMs, createAlarm } from '../../utils/retry.js';
import { isNewer, newsIn, offerAfter } from './liveMerge.js';

/**
 * The captain, the offer, the active order and the break. Frames keep them current, and so does every reply that is one
 * of these records, whoever asked for it. All but the offer are saved, for a cold start with no signal.
 */
export function createLive({ api, clock, connectivity, realtime, storage }) {
  const store = createStore(() => ({
    captain: null,
    offer: null,
    /** The active order, without the steps that still wait on this phone. */
    order: null,
    break: null,
    /** Server time of the last whole state, in milliseconds. */
    updatedAt: null,
    /** Why the state could not be read, until it is. */
    error: null,
  }));
  const endedOffers = new Set();
  const retry = createAlarm();
  let failures = 0;
  let stamps = {};
  let saved = null;

  /** A part that has not changed keeps its identity, so that nothing which shows it is redrawn. */
  function hold(changes) {
    const held = store.getState();
    const next = replaceEqualDeep(held, { ...held, ...changes });
    if (next === held) return;
    saved?.write({ ...next, offer: null, error: null });
    store.setState(next, true);
  }

  function newerParts(parts, at, askedAt = -Infinity) {
    const stamp = { at, askedAt, heardAt: performance.now() };
    const newer = Object.entries(parts).filter(([name]) => isNewer(stamp, stamps[name]));
    for (const [name] of newer) stamps[name] = stamp;
    return Object.fromEntries(newer);
  }

  function takeState(state, askedAt) {
    const at = Date.parse(state.at);
    const offered = state.offer && !endedOffers.has(state.offer.id) ? state.offer : null;
    const offer = offerAfter({ ...state, offer: offered }, store.getState().offer);
    const parts = { captain: state.captain, order: state.order, break: state.break, offer, updatedAt: at };
    clock.sync(at);
    hold({ ...newerParts(parts, at, askedAt), error: null });
  }

  function takeOffer(offer) {
    clock.sync(Date.parse(offer.sentAt));
    if (!endedOffers.has(offer.id) && store.getState().order?.id !== offer.orderId) hold({ offer });
  }

  function withoutOffer(id) {
    endedOffers.add(id);
    return store.getState().offer?.id === id ? { offer: null } : {};
  }

  function takeReply({ route, data, serverTime, sentAt, isReplay }) {
    if (route.response === State) return takeState(data, sentAt);
    if (route.response === SignedIn) return store.setState({ captain: data.captain });
    // A repeated write gets its first answer again, which may be long out of date.
    if (isReplay) return refresh();

    const news = newsIn(route.response, data, store.getState());
    const answered = route.response === Offer && withoutOffer(data.id);
    hold({ ...newerParts(news, serverTime, sentAt), ...answered });

    // These change the captain's availability too, which the socket would have told us.
    const changesAvailability = answered || 'break' in news || news.order === null;
    if (changesAvailability && !realtime.store.getState().connected) refresh();
  }

  async function refresh() {
    if (!saved) return;
    retry.clear();
    try {
      await api.getState();
      failures = 0;
    } catch (error) {
      if (!saved) return;
      store.setState({ error });
      if (!error.offline || connectivity.store.getState().online) retry.set(backoffMs(failures++), refresh);
    }
  }

  api.onReply(takeReply);
  realtime.on('status', (state) => takeState(state));
  realtime.on('offer', takeOffer);
  realtime.on('offer_expired', ({ id }) => hold(withoutOffer(id)));
  realtime.onCatchUp(refresh);
  connectivity.onOnline(() => store.getState().error && refresh());

  return {
    store,
    /** Reads the state again. It never rejects: a failure is in the store, and is retried. */
    refresh,
    /** For an offer whose countdown has ended, or that the server says is gone. No late state brings it back. */
    dropOffer: (id) => hold(withoutOffer(id)),

    async open(captainId) {
      saved = storage.cache(`live:${captainId}`, 1);
      const { captain } = store.getState();
      store.setState({ ...(await saved.read()), ...(captain?.id === captainId && { captain }) });
    },
    run: refresh,

    async close({ signedOut }) {
      const closing = saved;
      saved = null;
      stamps = {};
      retry.clear();
      endedOffers.clear();
      if (!signedOut) return;
      store.setState(store.getInitialState());
      await closing?.remove();
    },
  };
}
