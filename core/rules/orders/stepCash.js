import { hasHandedOver } from './custody.js';
import { toPiastres } from '../money.js';
import { orderAtRevision, revisionsAfter } from './orderRevisions.js';
import { termsOf } from './trips.js';

/** The cash of a step on an order that may have changed since the captain last saw it. Amounts are in piastres. */

/** A step that was tapped with no signal cannot have seen the changes that were made after the tap. */
const revisionAtTap = (order, { occurredAt }) =>
  order.revision - order.revisions.filter(({ at }) => occurredAt && new Date(at) > occurredAt).length;

/**
 * The revision that a step names, but no earlier than the one that the captain accepted and no later than the present
 * one.
 */
export const revisionSeen = (order, trip, step) =>
  Math.min(Math.max(step.revision ?? revisionAtTap(order, step), trip.acceptedRevision), order.revision);

export const orderSeen = (order, trip, step) => orderAtRevision(order, revisionSeen(order, trip, step));

/** Every amount that the captain may rightly have collected, starting with the one shown to them. */
function rightAmounts({ order, trips }, trip, step) {
  const changes = step.revision ? [] : revisionsAfter(order, trip.acceptedRevision);
  return [
    orderSeen(order, trip, step).cashToCollectPiastres,
    order.cashToCollectPiastres,
    ...changes.flatMap(({ from }) => from.cashToCollectPiastres ?? []),
    // The customer has already paid the captain who came first.
    ...(trips.some((other) => other.captainId !== trip.captainId && hasHandedOver(other)) ? [0] : []),
  ];
}

/** What a delivery or a return confirms, and what was expected of it. A shortfall counts from the lowest right amount. */
export function cashOfStep(facts, trip, step) {
  const amounts =
    step.status === 'delivered' ? rightAmounts(facts, trip, step) : [termsOf(facts.order, trip).cashToStorePiastres];
  const confirmedPiastres = step.cashEgp == null ? amounts[0] : toPiastres(step.cashEgp);
  const expectedPiastres = amounts.includes(confirmedPiastres) ? confirmedPiastres : Math.min(...amounts);
  return { expectedPiastres, confirmedPiastres };
}
