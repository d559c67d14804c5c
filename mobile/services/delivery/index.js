import { applyCall, canStep } from '@sekka/core/rules/orderSteps.js';
import pLimit from 'p-limit';
import { callEntry, laneOf, offlineAfterEntry, stepEntry } from './actions.js';
import { createOrderStore } from './orderStore.js';

export const photoPurpose = (order, status) => `${laneOf(order)}:${status}`;

/** The order in the captain's hands. Each action resolves once it is saved, and rejects if it could not be. */
export function createDelivery({ api, clock, connectivity, live, outbox, photos, storage }) {
  const { store, dispatch, open, close } = createOrderStore({ api, connectivity, live, outbox, storage });
  const inTurn = pLimit(1);

  /** One at a time, each on the order as the last one left it, so that two quick taps cannot save one step twice. */
  function act(entryFor) {
    const tappedAt = new Date(clock.now()).toISOString();
    return inTurn(() => {
      const { order } = store.getState();
      const entry = order && entryFor(order, tappedAt);
      return entry && outbox.add(entry);
    });
  }

  function discardUnusedPhotos(order) {
    const purposes = Object.keys(photos.store.getState().drafts);
    purposes.filter((purpose) => purpose.startsWith(laneOf(order))).forEach(photos.discard);
  }

  store.subscribe(({ order, phase }, before) => {
    if (phase === 'closed' && before.phase !== 'closed') discardUnusedPhotos(order);
  });

  return {
    /** `present.js` describes its fields. */
    store,
    open,
    close,

    /** `step` is `{ status, photoUri, cashEgp, note }`. One that does not come next does nothing. */
    takeStep: (step) =>
      act((order, occurredAt) => canStep(order, step.status) && stepEntry(order, { ...step, occurredAt })),

    recordCall: () => act((order, occurredAt) => applyCall(order) !== order && callEntry(order, occurredAt)),
    setOfflineAfterOrder: (isWanted) => act((order) => offlineAfterEntry(order, isWanted)),

    /** Gives up a refused entry and, since they rest on it, the steps after it. */
    takeBack(refused) {
      const lane = outbox.store.getState().entries.filter((entry) => entry.lane === refused.lane);
      const later = lane.slice(lane.findIndex(({ id }) => id === refused.id) + 1);
      const steps = refused.route === 'takeStep' ? later.filter(({ route }) => route === 'takeStep') : [];
      return outbox.discard(refused.id, ...steps.map(({ id }) => id));
    },

    toggleItem: (index) => dispatch({ type: 'itemToggled', orderId: store.getState().order.id, index }),

    /** Takes one of the store's `notices`. */
    acknowledge: ({ kind, order }) => dispatch({ type: 'newsSeen', orderId: order.id, kind }),

    /** Forgets a finished order, unless it has entries to send or news that was not acknowledged. */
    dismiss: () => dispatch({ type: 'dismissed' }),
  };
}
