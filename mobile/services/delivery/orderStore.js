import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import { backoffMs, createAlarm } from '../../utils/retry.js';
import { stampOf } from '../network/stamps.js';
import { NOTHING_SHOWN, present } from './present.js';
import { NO_FACTS, reduce, savedPart } from './reducer.js';

/** The routes that answer with one of the captain's orders. */
export const ORDER_ROUTES = [
  'acknowledgeOrder',
  'checkCode',
  'getOrder',
  'handBack',
  'recordCall',
  'sayNotReady',
  'takeStep',
];

function orderIn(name, reply) {
  if (name === 'answerOffer') return reply.response === 'accepted' ? reply.order : null;
  return ORDER_ROUTES.includes(name) ? reply : null;
}

/** Feeds the reducer from the server and the outbox, saves its facts, and publishes what the screens show. */
export function createOrderStore({ api, connectivity, live, outbox, storage }) {
  const store = createStore(() => NOTHING_SHOWN);
  const nextRead = createAlarm();
  let facts = NO_FACTS;
  let saved = null;

  function dispatch(event) {
    if (!saved) return;
    const before = facts;
    facts = replaceEqualDeep(before, reduce(before, event));
    if (facts.trip !== before.trip || facts.news !== before.news) saved.write(savedPart(facts));
    store.setState(replaceEqualDeep(store.getState(), present(facts)), true);
  }

  async function readIfStale(failures = 0) {
    const { order, isStale } = facts.trip;
    try {
      if (isStale) await api.getOrder({ params: { id: order.id } });
    } catch (error) {
      if (!error.retryable) dispatch({ type: 'orderRefused', orderId: order.id });
      else if (saved) nextRead.set(backoffMs(failures), () => readIfStale(failures + 1));
    }
  }

  const readCaptain = ({ captain }) => dispatch({ type: 'captainRead', captain });
  const readQueue = ({ entries }) => dispatch({ type: 'queueChanged', entries });

  live.store.subscribe(readCaptain);
  live.onState(({ state, stamp }) => {
    dispatch({ type: 'stateRead', state, stamp });
    readIfStale();
  });
  api.onReply(({ name, data, serverTime, sentAt, isReplay }) => {
    const order = !isReplay && orderIn(name, data);
    if (!order) return;
    const wasOpen = store.getState().isOpenOnServer;
    dispatch({ type: 'orderRead', order, stamp: stampOf(serverTime, sentAt) });
    if (wasOpen !== store.getState().isOpenOnServer) live.refreshUnlessConnected();
  });
  outbox.store.subscribe(readQueue);
  outbox.onConfirmed(({ entry }) => dispatch({ type: 'entryConfirmed', entry }));
  connectivity.onOnline(() => readIfStale());

  return {
    store,
    dispatch,

    async open(captainId) {
      const record = storage.cache(`delivery:${captainId}`, 1);
      const value = await record.read();
      saved = record;
      readCaptain(live.store.getState());
      readQueue(outbox.store.getState());
      dispatch({ type: 'restored', saved: value });
    },

    async close({ signedOut }) {
      const record = saved;
      saved = null;
      facts = NO_FACTS;
      nextRead.clear();
      store.setState(NOTHING_SHOWN, true);
      if (signedOut) await record?.remove();
    },
  };
}
