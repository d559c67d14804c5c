import { inEgp } from '@sekka/core/rules/money.js';
import { commissionOn, keptOf } from '@sekka/core/rules/orders/orderMoney.js';
import { doorAsAt, orderAtRevision, revisionsAfter } from '@sekka/core/rules/orders/orderRevisions.js';
import { instructionOf, isActive, stageOf } from '@sekka/core/rules/orders/orderSteps.js';
import { waitedBeforeChange } from '@sekka/core/rules/orders/storeWait.js';
import { NO_TRIP, asSeenOn, holds, reportedEndOf } from '@sekka/core/rules/orders/trips.js';
import { CODE_TRIES } from './moves/evidence.js';
import { likelyCash, stagesFor } from './moves/settlement.js';

const UNTAKEN = {
  ...NO_TRIP,
  status: 'offered',
  cancelledAt: null,
  cancelReason: null,
  closedAt: null,
  codeResult: null,
};

const paidOn = (trip) => (trip.earnedPiastres === null ? null : keptOf(trip, trip.earnedPiastres));

/** For the platform and operations. */
export const inFull = (order) =>
  inEgp({
    ...order,
    sequence: order.statusCount,
    commissionPiastres: commissionOn(order, order.earningPiastres),
    netEarningPiastres: keptOf(order, order.earningPiastres),
    paidPiastres: order.closedAt ? (paidOn(order) ?? 0) : null,
  });

/** The old values of the details that differ from those the captain last acknowledged, or null. */
function changedFrom(order) {
  const then = orderAtRevision(order, order.seenRevision);
  const changed = revisionsAfter(order, order.seenRevision)
    .flatMap(({ from }) => Object.keys(from))
    .filter((field) => field in order && JSON.stringify(then[field]) !== JSON.stringify(order[field]));
  if (!changed.length) return null;
  const old = Object.fromEntries(changed.map((field) => [field, then[field]]));
  return inEgp({ ...old, ...('earningPiastres' in old && { netEarningPiastres: keptOf(order, old.earningPiastres) }) });
}

/** `order` is as `asSeenOn` gives it. A captain has the customer's name and phone only while the order is in hand. */
export function forCaptain(order) {
  const isInHand = isActive(order);
  const isForCustomer = isInHand && !order.returnDue;
  const leftAt = !isForCustomer && order.releasedAt && Math.max(order.releasedAt, order.stepAt);
  return Object.assign(inFull(order), leftAt && doorAsAt(order, leftAt), {
    customerName: isInHand ? order.customerName : null,
    customerPhone: isForCustomer ? order.customerPhone : null,
    changedFrom: isForCustomer ? changedFrom(order) : null,
    sentBack: (stageOf(order) === 'returning' || order.status === 'returned') && !order.steps.includes('returning'),
    waitedBeforeChangeMin: waitedBeforeChange(order, order.pickedUpAt),
    deliveryCode: undefined,
    needsCode: Boolean(order.deliveryCode),
    codeTriesLeft: order.deliveryCode ? CODE_TRIES - order.codeTries : 0,
  });
}

/** Shows nothing of what another captain may since have done with the order. */
export const asOffered = (order, commissionPct) =>
  forCaptain({ ...order, ...UNTAKEN, commissionPct, acceptedRevision: order.revision });

/** One captain's trip for operations, with what they need to settle it. */
export const tripForStaff = (facts, trip) =>
  inEgp({
    ...trip,
    holdsOrder: holds(facts.order, trip),
    instruction: instructionOf(asSeenOn(facts.order, trip)),
    reportedEnd: reportedEndOf(trip),
    paidPiastres: paidOn(trip) ?? 0,
    stages: stagesFor(facts.order, trip),
    cashIfDeliveredPiastres: likelyCash(facts, trip, 'delivered'),
    cashIfReturnedPiastres: likelyCash(facts, trip, 'returned'),
  });

/** When each status was reached, from one captain's events. To a captain who lost the order, that reads as cancelled. */
export function statusTimes(events) {
  const times = events
    .filter(({ kind, status }) => status && kind !== 'settled')
    .map(({ status, occurredAt }) => ({ status: status === 'offered' ? 'cancelled' : status, at: occurredAt }));
  return times.filter(({ status }, at) => times.findIndex((time) => time.status === status) === at);
}
