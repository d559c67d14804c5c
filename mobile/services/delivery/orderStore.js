import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import { backoffMs, createAlarm } from '../../utils/retry.js';
import { stampOf } from '../network/stamps.js';
import { NOTHING_SHOWN, present } from './present.js';
import { NO_FACTS, reduce } from './reducer.js';

/** The routes that answer with one of the captain's orders. */
export const ORDER_ROUTES = ['getOrder', 'takeStep', 'recordCall'];

function orderIn(name, reply) {
  if (name === 'answerOffer') return reply.response === 'accepted' ? reply.order : null;
  return ORDER_ROUTES.includes(name) ? reply : null;
}

/** Feeds the reducer from the server and the outbox, saves its trips, and publishes what the screens show. */
export function createOrderStore({ api, connectivity, live, outbox, storage }) {
  const store = createStore(() => NOTHING_SHOWN);
  const nextRead = createAlarm();
  let facts = NO_FACTS;
  let saved = null;

  function dispatch(event) {
    if (!saved) return;
    const before = facts;
    facts = replaceEqualDeep(before, reduce(before, event));
    if (facts.trips !== before.trips) saved.write({ trips: facts.trips });
    store.setState(replaceEqualDeep(store.getState(), present(facts)), true);
  }

  async function readAgain({ id }, failures) {
    try {
      await api.getOrder({ params: { id } });
    } catch (error) {
      if (!error.retryable) dispatch({ type: 'orderRefused', orderId: id });
      else if (saved) nextRead.set(backoffMs(failures), () => readStaleOrders(failures + 1));
    }
  }

  function readStaleOrders(failures = 0) {
    for (const { order, isStale } of facts.trips) if (isStale) readAgain(order, failures);
  }

  const readCaptain = ({ captain }) => dispatch({ type: 'captainRead', captain });
  const readQueue = ({ entries }) => dispatch({ type: 'queueChanged', entries });

  live.store.subscribe(readCaptain);
  live.onState(({ state, stamp }) => {
    dispatch({ type: 'stateRead', order: state.order, stamp });
    readStaleOrders();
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
  connectivity.onOnline(() => readStaleOrders());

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
