import { createEmitter } from '@sekka/core/client/emitter.js';
import { isActive } from '@sekka/core/rules/orderSteps.js';
import { createStore } from 'zustand/vanilla';
import { backoffMs, createAlarm } from '../../utils/retry.js';
import { laneOf } from './actions.js';

const isSameTrip = (a, b) => a.id === b?.id && a.acceptedAt === b.acceptedAt;

/** The server's last word on the captain's order. It outlasts the order's end, until the captain has seen how it ended. */
export function createHeldOrder({ api, connectivity, live, outbox, storage }) {
  const store = createStore(() => ({
    order: null,
    /** The server no longer has it as the active order. */
    isOver: false,
    /** Entries that the server has taken. The answer to a repeat is an old one, so `order` may not show them yet. */
    confirmed: [],
    /** The indexes of the items that were ticked off at the store. */
    ticked: [],
  }));
  const cancelled = createEmitter();
  const nextAsk = createAlarm();
  let saved = null;

  function takeOrder(order) {
    const wasCancelled = store.getState().order.cancelledAt;
    store.setState({ order, isOver: !isActive(order) });
    if (!wasCancelled && (order.cancelledAt || order.status === 'cancelled')) cancelled.emit(order);
  }

  function takeOutcome(order) {
    if (order.id === store.getState().order?.id && !isActive(order)) takeOrder(order);
  }

  async function askOutcome(failures = 0) {
    const { order, isOver } = store.getState();
    if (!isOver || !isActive(order)) return;
    try {
      takeOutcome(await api.getOrder({ params: { id: order.id } }));
    } catch (error) {
      if (!error.retryable) takeOutcome({ ...order, status: 'cancelled', released: true, customerPhone: null });
      else if (saved) nextAsk.set(backoffMs(failures), () => askOutcome(failures + 1));
    }
  }

  function followLive() {
    const { order, updatedAt } = live.store.getState();
    const { order: held, isOver } = store.getState();
    if (order && !isSameTrip(order, held)) return store.setState({ ...store.getInitialState(), order });
    if (!held || !isActive(held) || order === held) return;
    if (order) return takeOrder(order);
    if (isOver || updatedAt === null) return;
    store.setState({ isOver: true });
    askOutcome();
  }

  store.subscribe((state) => saved?.write(state));
  live.store.subscribe(() => saved && followLive());
  connectivity.onOnline(() => askOutcome());
  outbox.onConfirmed(({ entry, reply }) => {
    const { order, confirmed } = store.getState();
    if (!order || entry.lane !== laneOf(order)) return;
    store.setState({ confirmed: [...confirmed.filter(({ id }) => id !== entry.id), entry] });
    takeOutcome(reply);
  });

  return {
    store,
    onCancelled: cancelled.on,

    async open(captainId) {
      const record = storage.cache(`delivery:${captainId}`, 1);
      store.setState({ ...(await record.read()) });
      saved = record;
      followLive();
    },

    async close({ signedOut }) {
      const record = saved;
      saved = null;
      nextAsk.clear();
      store.setState(store.getInitialState());
      if (signedOut) await record?.remove();
    },
  };
}
