import { createEmitter } from '@sekka/core/client/emitter.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import { backoffMs, createAlarm } from '../../utils/retry.js';
import { isNewer, stampOf } from '../network/stamps.js';

/** An offer is stamped before it is committed, so a state read just after that stamp can still miss it. */
const COMMIT_MARGIN_MS = 5 * SECOND;

/** The offer to show once `state` has arrived. */
function offerAfter(state, shown) {
  if (!shown) return state.offer;
  const age = Date.parse(state.at) - Date.parse(shown.sentAt);
  const mayHaveMissedIt = !state.offer && state.captain.availability === 'online' && age < COMMIT_MARGIN_MS;
  return age < 0 || mayHaveMissedIt ? shown : state.offer;
}

/** The routes that answer with the captain, and those that answer with the break. */
export const CAPTAIN_ROUTES = [
  'acceptTerms',
  'getMe',
  'requestDeletion',
  'setAvailability',
  'submitDocuments',
  'updateMe',
  'withdrawDeletion',
];
export const BREAK_ROUTES = ['endBreak', 'startBreak'];

function partsIn(name, reply) {
  if (CAPTAIN_ROUTES.includes(name)) return { captain: reply };
  return BREAK_ROUTES.includes(name) ? { break: reply.endedAt ? null : reply } : {};
}

/**
 * The captain, the offer and the break. Frames keep them current, and so does every reply that is one of these records,
 * whoever asked for it. The captain and the break are saved, for a cold start with no signal.
 */
export function createLive({ api, clock, connectivity, lifecycle, realtime, storage }) {
  const store = createStore(() => ({
    captain: null,
    offer: null,
    break: null,
    /** Server time of the last whole state, in milliseconds. */
    updatedAt: null,
    /** Why the state could not be read, until it is. */
    error: null,
  }));
  const stateRead = createEmitter();
  const endedOffers = new Set();
  const retry = createAlarm();
  let failures = 0;
  let stamps = {};
  let saved = null;

  /** A part that has not changed keeps its identity, so that nothing which shows it is redrawn. */
  function update(changes) {
    const before = store.getState();
    const next = replaceEqualDeep(before, { ...before, ...changes });
    if (next === before) return;
    saved?.write({ captain: next.captain, break: next.break, updatedAt: next.updatedAt });
    store.setState(next, true);
  }

  function newerParts(parts, stamp) {
    const newer = Object.entries(parts).filter(([name]) => isNewer(stamp, stamps[name]));
    for (const [name] of newer) stamps[name] = stamp;
    return Object.fromEntries(newer);
  }

  function takeState(state, askedAt) {
    const stamp = stampOf(Date.parse(state.at), askedAt);
    const offered = state.offer && !endedOffers.has(state.offer.id) ? state.offer : null;
    const offer = offerAfter({ ...state, offer: offered }, store.getState().offer);
    const parts = { captain: state.captain, break: state.break, offer, updatedAt: stamp.at };
    clock.sync(stamp.at);
    update({ ...newerParts(parts, stamp), error: null });
    stateRead.emit({ state, stamp });
  }

  function takeOffer(offer) {
    clock.sync(Date.parse(offer.sentAt));
    if (!endedOffers.has(offer.id)) update({ offer });
  }

  function dropOffer(id) {
    endedOffers.add(id);
    if (store.getState().offer?.id === id) update({ offer: null });
  }

  function takeReply({ name, data, serverTime, sentAt, isReplay }) {
    if (name === 'getState') return takeState(data, sentAt);
    if (name === 'catchUp') return takeState(data.state, sentAt);
    if (name === 'verifyCode') return store.setState({ captain: data.captain });
    // A repeated write gets its first answer again, which may be long out of date.
    if (isReplay) return refresh();
    const parts = partsIn(name, data);
    update(newerParts(parts, stampOf(serverTime, sentAt)));
    if ('break' in parts) refreshUnlessConnected();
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

  function refreshUnlessConnected() {
    if (!realtime.store.getState().connected) refresh();
  }

  api.onReply(takeReply);
  lifecycle.onWake(retry.ringIfDue);
  realtime.on('status', (state) => takeState(state));
  realtime.on('offer', takeOffer);
  connectivity.onOnline(() => store.getState().error && refresh());

  return {
    store,
    /** `({ state, stamp })` for each whole state that arrives. The delivery takes its order from there. */
    onState: stateRead.on,
    /** Reads the state again. It never rejects: a failure is in the store, and is retried. */
    refresh,
    /**
     * Call this after a write that changed the captain's availability. Without a socket, no frame would bring the new
     * state.
     */
    refreshUnlessConnected,
    /** For an offer that was answered or has ended. No late state brings it back. */
    dropOffer,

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
      store.setState(store.getInitialState(), true);
      await closing?.remove();
    },
  };
}
