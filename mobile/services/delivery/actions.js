import { applyStep } from '@sekka/core/rules/orderSteps.js';

/** What a captain does during an order, as entries of the outbox, and the order as those entries leave it. */

const LANE_PREFIX = 'order:';

export const laneOf = (order) => LANE_PREFIX + order.id;
export const isOrderEntry = (entry) => entry.lane.startsWith(LANE_PREFIX);

export const stepEntry = (order, { photoUri, ...body }) => ({
  lane: laneOf(order),
  route: 'takeStep',
  request: { params: { id: order.id }, body },
  photo: photoUri && { uri: photoUri, field: 'fileKey' },
});

/** It carries its number, so that a call which the server has counted but not yet confirmed is not counted twice. */
export const callEntry = (order, occurredAt) => ({
  lane: laneOf(order),
  route: 'recordCall',
  request: { params: { id: order.id }, body: { occurredAt } },
  meta: { callsCount: order.callsCount + 1 },
});

export const offlineAfterEntry = (order, offlineAfterOrder) => ({
  lane: laneOf(order),
  route: 'updateMe',
  request: { body: { offlineAfterOrder } },
});

function applyEntry(order, { route, request, meta }) {
  if (route === 'takeStep') return applyStep(order, request.body);
  return route === 'recordCall' ? { ...order, callsCount: Math.max(order.callsCount, meta.callsCount) } : order;
}

export const orderAfter = (order, entries) => entries.reduce(applyEntry, order);

/** Undefined if the captain has not chosen during this order. */
export const chosenOfflineAfter = (entries) =>
  entries.findLast(({ route }) => route === 'updateMe')?.request.body.offlineAfterOrder;
