import { isActive } from '@sekka/core/rules/orderSteps.js';
import { chosenOfflineAfter, laneOf, orderAfter } from './actions.js';

export const NOTHING_SHOWN = {
  /** The server's order with the steps taken on this phone applied to it. */
  order: null,
  /** 'active'; 'uploading' when it is finished here alone; 'ending' until we hear how it ended elsewhere; 'closed'. */
  phase: null,
  /** The server still has the captain on this order, whatever the phone has queued. */
  isOpenOnServer: false,
  /** This order's entries, oldest first, with the confirmed ones. */
  entries: [],
  ticked: [],
  offlineAfterOrder: false,
  /** `{ kind, order }` for each order, this one or an earlier one, whose news the captain has yet to acknowledge. */
  notices: [],
};

function phaseOf(order, trip) {
  if (!isActive(trip.order)) return 'closed';
  if (!isActive(order)) return 'uploading';
  return trip.isOver ? 'ending' : 'active';
}

/** What someone else did to the order that concerns the goods or the cash, or null. */
function newsOf(order) {
  if (order.status === 'returning') return order.cancelledAt ? 'cancelledEnRoute' : null;
  if (order.status !== 'cancelled') return null;
  return order.released ? 'released' : 'cancelled';
}

export function presentTrip({ queued }, trip) {
  const isWaiting = ({ id, lane }) => lane === laneOf(trip.order) && !trip.confirmed.some((sent) => sent.id === id);
  const entries = [...trip.confirmed.map((entry) => ({ ...entry, state: 'confirmed' })), ...queued.filter(isWaiting)];
  const order = orderAfter(trip.order, entries);
  const news = newsOf(order);
  return { order, entries, phase: phaseOf(order, trip), news: news === trip.seenNews ? null : news };
}

/** What the screens show, from the facts of `reducer.js`. */
export function present(facts) {
  const trip = facts.trips.at(-1);
  if (!trip) return NOTHING_SHOWN;
  const shown = facts.trips.map((each) => presentTrip(facts, each));
  const { order, phase, entries } = shown.at(-1);
  return {
    order,
    phase,
    entries,
    isOpenOnServer: !trip.isOver,
    ticked: trip.ticked,
    offlineAfterOrder: chosenOfflineAfter(entries) ?? facts.offlineAfterOrder,
    notices: shown.filter(({ news }) => news).map(({ news, order }) => ({ kind: news, order })),
  };
}
