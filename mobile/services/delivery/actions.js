import { applyStep, cashDiffers, isBeforePickup, isBoundForCustomer } from '@sekka/core/rules/orders/orderSteps.js';

/** What a captain does during an order, as entries of the outbox, and the order as those entries leave it. */

const LANE_PREFIX = 'order:';

export const laneOf = (order) => LANE_PREFIX + order.id;
export const isOrderEntry = (entry) => entry.lane.startsWith(LANE_PREFIX);
export const isAcknowledgement = (entry) => entry.route === 'acknowledgeOrder';

export const orderEntry = (order, route, body, meta) => ({
  lane: laneOf(order),
  route,
  request: { params: { id: order.id }, body },
  meta,
});

/** `seen` is the order as the captain last saw it. Its cash is kept, since a later change costs the captain nothing. */
export function stepEntry(seen, { photoUri, ...step }) {
  const { revision, cashToStoreEgp, cashToCollectEgp, waitPayEgp } = seen;
  return {
    ...orderEntry(seen, 'takeStep', { ...step, revision }, { seen: { cashToStoreEgp, cashToCollectEgp, waitPayEgp } }),
    photo: photoUri && { uri: photoUri, field: 'fileKey' },
  };
}

/**
 * The entry holds the call's number, so that a call which the server has counted but not confirmed is not counted
 * twice.
 */
export const callEntry = (order, occurredAt) =>
  orderEntry(order, 'recordCall', { occurredAt }, { callsCount: order.callsCount + 1 });

export const offlineAfterEntry = (order, offlineAfterOrder) => ({
  lane: laneOf(order),
  route: 'updateMe',
  request: { body: { offlineAfterOrder } },
});

function afterStep(before, step, { seen }) {
  const order = applyStep(before, step);
  if (seen && step.status === 'picked_up') {
    const { waitPayEgp } = order === before ? order : seen;
    return { ...order, waitPayEgp, cashToStoreEgp: seen.cashToStoreEgp };
  }
  const collectedAsSeen = seen && step.status === 'delivered' && cashDiffers(order, step);
  return collectedAsSeen ? { ...order, cashToCollectEgp: seen.cashToCollectEgp } : order;
}

function afterHandBack(order, { reason: handBackReason, occurredAt: closedAt }, { paidEgp }) {
  if (!isBeforePickup(order)) return order;
  return { ...order, status: 'cancelled', released: true, customerPhone: null, handBackReason, closedAt, paidEgp };
}

/** By route. Each takes the order, the request's body and the entry's `meta`, and is safe to apply twice. */
const EFFECTS = {
  takeStep: afterStep,
  handBack: afterHandBack,
  recordCall: (order, _, { callsCount }) => ({ ...order, callsCount: Math.max(order.callsCount, callsCount) }),
  sayNotReady: (order, { occurredAt }) => ({ ...order, notReadyAt: order.notReadyAt ?? occurredAt }),
  acknowledgeOrder: (order, { news, revision }) => ({
    ...order,
    news: news === order.news ? null : order.news,
    changedFrom: revision >= order.revision ? null : order.changedFrom,
  }),
};

const applyEntry = (order, { lane, route, request, meta }) =>
  (lane === laneOf(order) && EFFECTS[route]?.(order, request.body, meta)) || order;

/** Entries of other orders are passed over. */
export function orderAfter(order, entries) {
  const after = entries.reduce(applyEntry, order);
  // A step on a closed order drops the customer's number, which a later pickup makes necessary again.
  return isBoundForCustomer(after) ? { ...after, customerPhone: order.customerPhone } : after;
}

/** Undefined if the captain has not chosen during this order. */
export const chosenOfflineAfter = (entries) =>
  entries.findLast(({ route }) => route === 'updateMe')?.request.body.offlineAfterOrder;
