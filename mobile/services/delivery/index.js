import { applyCall, canStep, isActive } from '@sekka/core/rules/orderSteps.js';
import { replaceEqualDeep } from '@tanstack/query-core';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { callEntry, chosenOfflineAfter, laneOf, offlineAfterEntry, orderAfter, stepEntry } from './actions.js';
import { createHeldOrder } from './heldOrder.js';

export const photoPurpose = (order, status) => `${laneOf(order)}:${status}`;

function phaseOf(order, held) {
  if (!isActive(held.order)) return 'closed';
  if (!isActive(order)) return 'uploading';
  return held.isOver ? 'ending' : 'active';
}

/** The order in the captain's hands. Each action resolves once it is saved, and rejects if it could not be. */
export function createDelivery(services) {
  const { availability, clock, live, outbox, photos } = services;
  const held = createHeldOrder(services);
  const store = createStore(() => ({
    /** The server's order with the steps taken on this phone applied to it. */
    order: null,
    /** 'active'; 'uploading' when it is finished here alone; 'ending' until we hear how it ended elsewhere; 'closed'. */
    phase: null,
    /** This order's entries, oldest first, with the confirmed ones. */
    entries: [],
    ticked: [],
    offlineAfterOrder: false,
  }));
  let turn = Promise.resolve();

  function present() {
    const known = held.store.getState();
    if (!known.order) return store.getInitialState();
    const isWaiting = ({ id, lane }) => lane === laneOf(known.order) && !known.confirmed.some((sent) => sent.id === id);
    const entries = [
      ...known.confirmed.map((entry) => ({ ...entry, state: 'confirmed' })),
      ...outbox.store.getState().entries.filter(isWaiting),
    ];
    const order = orderAfter(known.order, entries);
    const offlineAfterOrder = chosenOfflineAfter(entries) ?? Boolean(live.store.getState().captain?.offlineAfterOrder);
    return { order, entries, offlineAfterOrder, phase: phaseOf(order, known), ticked: known.ticked };
  }

  const publish = () => store.setState(replaceEqualDeep(store.getState(), present()), true);

  /** One at a time, each on the order as the last one left it, so that two quick taps cannot save one step twice. */
  function act(entryFor) {
    const tappedAt = new Date(clock.now()).toISOString();
    const result = turn.then(() => {
      const { order } = store.getState();
      const entry = order && entryFor(order, tappedAt);
      return entry && outbox.add(entry);
    });
    turn = result.catch(ignore);
    return result;
  }

  function tidyUpAfter(order) {
    const purposes = Object.keys(photos.store.getState().drafts);
    purposes.filter((purpose) => purpose.startsWith(laneOf(order))).forEach(photos.discard);
    // The order may have ended before the server heard the captain's wish.
    const isWorking = live.store.getState().captain?.availability !== 'offline';
    if (store.getState().offlineAfterOrder && isWorking) availability.goOffline();
  }

  [held, live, outbox].forEach((source) => source.store.subscribe(publish));
  store.subscribe(({ order, phase, offlineAfterOrder }) =>
    availability.setFinishedOrder(order && phase !== 'active' ? { id: order.id, isLast: offlineAfterOrder } : null),
  );
  held.store.subscribe(({ order, isOver }, before) => isOver && before.order && !before.isOver && tidyUpAfter(order));

  return {
    store,
    /** Gives the order, when it is cancelled or released, or turned into a return by a cancellation. */
    onCancelled: held.onCancelled,
    open: held.open,
    close: held.close,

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

    toggleItem: (index) =>
      held.store.setState(({ ticked }) => ({
        ticked: ticked.includes(index) ? ticked.filter((other) => other !== index) : [...ticked, index],
      })),

    /** The captain has seen how the order ended. */
    dismiss() {
      const { phase, entries } = store.getState();
      const isSettled = phase === 'closed' && entries.every(({ state }) => state === 'confirmed');
      if (isSettled) held.store.setState(held.store.getInitialState());
    },
  };
}
