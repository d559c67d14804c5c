import { instructionOf, isActive, isCompletion } from './orderSteps.js';
import { holds, paidFor, reportedEndOf } from './trips.js';

/**
 * Where an order's goods and cash are, and what follows from that. A step, a cancellation, a release or a settlement
 * only records its own fact in `{ order, trips }`. `followGoods` then draws every conclusion, so the result does not
 * depend on which fact reached the server first.
 */

const endOf = (trip) => trip.settledAs ?? reportedEndOf(trip);
const hasGoods = (trip) => Boolean(trip.pickedUpAt) && !endOf(trip);
export const hasHandedOver = (trip) => endOf(trip) === 'delivered';

/**
 * The trip of the captain who has delivered the goods, or is carrying them to the customer. The holder's is preferred.
 */
function carrierOf({ order, trips }) {
  const inTurn = trips.toSorted((a, b) => holds(order, b) - holds(order, a));
  const isWanted = !order.closedAt && !order.cancelledAt;
  return inTurn.find(hasHandedOver) ?? (isWanted ? inTurn.find(hasGoods) : undefined);
}

/** An order with no captain goes back to the one who has its goods, and an order closes when its holder has finished. */
function orderAfter({ order, trips }, isBusy) {
  if (order.closedAt) return order;
  const trip = trips.find((each) => holds(order, each)) ?? carrierOf({ order, trips });
  if (!trip) return order;
  const { captainId } = trip;
  if (isCompletion(endOf(trip))) return { ...order, captainId, status: endOf(trip), closedAt: trip.stepAt };
  return holds(order, trip) || isBusy(captainId) ? order : { ...order, captainId, status: trip.steps.at(-1) };
}

/**
 * Whether a trip is paid for the ending that its captain reported, with no review. A delivery is only if it closed the
 * order, so that the customer's cash enters one ledger. A return is, unless a former captain was refunded another
 * amount or had handed the order back. Operations settles every other case.
 */
function isPaidAsReported(order, trip) {
  const end = reportedEndOf(trip);
  if (!end || trip.settledAs || trip.paidAs === end) return false;
  if (holds(order, trip)) return end === 'returned' || order.status === 'delivered';
  return end === 'returned' && !trip.handBackReason && trip.cashConfirmedPiastres === trip.cashExpectedPiastres;
}

/** `isBusy(captainId)` says whether a captain holds another open order, and so cannot be given this one back yet. */
export function followGoods(facts, { now, settings, isBusy }) {
  const order = orderAfter(facts, isBusy);
  const carrier = carrierOf({ ...facts, order });

  function tripAfter(trip) {
    const isOwnOpenOrder = holds(order, trip) && !order.closedAt;
    const isStray = hasGoods(trip) && !isOwnOpenOrder;
    const placed = {
      ...trip,
      strayGoodsAt: isStray ? (trip.strayGoodsAt ?? now) : null,
      returnDue: isStray && trip !== carrier,
    };
    if (isOwnOpenOrder) return { ...placed, underReview: false, earnedPiastres: trip.earnedPiastres || null };
    if (!isPaidAsReported(order, trip)) return placed;
    return { ...paidFor(reportedEndOf(trip), order, placed, settings), underReview: false };
  }

  const goodsElsewhere = !order.closedAt && Boolean(carrier) && !holds(order, carrier);
  return { order: { ...order, goodsElsewhere }, trips: facts.trips.map(tripAfter) };
}

/** A captain who lost the order had picked it up, it could not simply go back to them, and they are not yet paid. */
export const isContested = ({ order, trips }) =>
  (order.goodsElsewhere || trips.length > 1) &&
  trips.some((trip) => !holds(order, trip) && Boolean(trip.pickedUpAt) && trip.underReview);

/**
 * The news for a captain whose order, as they see it, went from `before` to `after`. It is null where their instruction
 * is the same or simply follows from their own step.
 */
export function newsOf(before, after) {
  const [was, is] = [instructionOf(before), instructionOf(after)];
  if (is === was || is === 'none') return null;
  if (is === 'hold') return 'other_captain';
  if (is === 'take_back') return after.steps.includes('returning') ? null : 'sent_back';
  if (isActive(after)) return was === 'pick_up' ? null : 'yours_again';
  return after.released ? 'released' : 'cancelled';
}
