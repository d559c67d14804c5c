import { instructionOf, isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { chosenOfflineAfter, isAcknowledgement, laneOf, orderAfter } from './actions.js';

export const NOTHING_SHOWN = {
  /** The server's order with the steps taken on this phone applied to it. */
  order: null,
  /** 'active'; 'uploading' when it is finished here alone; 'ending' until we hear how it ended elsewhere; 'closed'. */
  phase: null,
  /** The server still has the captain on this order, whatever the phone has queued. */
  isOpenOnServer: false,
  /** What the captain has done for this order, oldest first, whether it is confirmed or not. */
  entries: [],
  ticked: [],
  /** The last revision of the order that the captain has seen. */
  seenRevision: null,
  offlineAfterOrder: false,
  /** The orders, this one included, whose news the captain has yet to acknowledge. Oldest first. */
  notices: [],
};

function phaseOf(order, trip) {
  const wasOpen = isActive(trip.order);
  if (isActive(order)) return wasOpen && trip.isOver ? 'ending' : 'active';
  return wasOpen || order.steps.length > trip.order.steps.length ? 'uploading' : 'closed';
}

/** Queued steps can overtake news: a release no longer matters to a captain who has picked the order up. */
function hasNews(order) {
  const isUnaffected = ['pick_up', 'deliver', 'none'].includes(instructionOf(order));
  return isUnaffected ? ['yours_again', 'settled'].includes(order.news) : order.news !== null;
}

function presentTrip({ trip, queued, offlineAfterOrder }) {
  const isWaiting = ({ id, lane }) => lane === laneOf(trip.order) && !trip.confirmed.some((sent) => sent.id === id);
  const entries = [...trip.confirmed.map((entry) => ({ ...entry, state: 'confirmed' })), ...queued.filter(isWaiting)];
  const acknowledged = entries.filter(isAcknowledgement).map(({ request }) => request.body.revision ?? 0);
  const order = orderAfter(trip.order, entries);
  return {
    order,
    phase: phaseOf(order, trip),
    isOpenOnServer: !trip.isOver,
    entries: entries.filter((entry) => !isAcknowledgement(entry)),
    ticked: trip.ticked,
    seenRevision: Math.max(trip.seenRevision, ...acknowledged),
    offlineAfterOrder: chosenOfflineAfter(entries) ?? offlineAfterOrder,
  };
}

/** What the screens show, from the facts of `reducer.js`. */
export function present(facts) {
  const shown = facts.trip.order ? presentTrip(facts) : NOTHING_SHOWN;
  const others = facts.news.filter(({ id }) => id !== shown.order?.id).map((order) => orderAfter(order, facts.queued));
  return { ...shown, notices: [...others, shown.order].filter((order) => order && hasNews(order)) };
}
