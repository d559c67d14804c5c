import { earnedAt } from './orderMoney.js';
import { orderAtRevision } from './orderRevisions.js';
import { isCompletion } from './orderSteps.js';

/**
 * A trip is one captain's part in an order. Most orders have one; an order that was released or handed back has one
 * for each captain who accepted it. The order's `captainId` names its holder. Amounts are in piastres here.
 */
export const NO_TRIP = {
  captainId: null,
  acceptedAt: null,
  shiftBookingId: null,
  acceptedRevision: 1,
  /** The last revision that the captain acknowledged. */
  seenRevision: 1,

  // What the captain has reported, on time or late.
  steps: [],
  stepAt: null,
  arrivedAt: null,
  notReadyAt: null,
  pickedUpAt: null,
  waitStartedAt: null,
  callsCount: 0,
  pickupPhotoKey: null,
  dropPhotoKey: null,
  returnPhotoKey: null,
  paidToStorePiastres: null,
  cashExpectedPiastres: null,
  cashConfirmedPiastres: null,

  seenAtStore: false,
  waitPayPiastres: 0,
  waitUnconfirmed: false,

  // What is in the captain's ledger: the stage that was paid for, its gross pay, its cash, and in how many postings.
  paidAs: null,
  earnedPiastres: null,
  cashAdjustPiastres: 0,
  payments: 0,
  settledAs: null,
  underReview: false,

  /** Since when the captain is known to have the goods of an order that is closed or not theirs. */
  strayGoodsAt: null,
  returnDue: false,
  news: null,
};

const TRIP_FIELDS = [...Object.keys(NO_TRIP), 'commissionPct'];

/** The trip's fields of an order's row, or of a former trip. */
export const tripIn = (row) => Object.fromEntries(TRIP_FIELDS.map((field) => [field, row[field]]));

export const holds = (order, trip) => order.captainId === trip.captainId;

/** The captain still has something to do, and so gets no offers. */
export const isInHand = (order, trip) => Boolean(trip.strayGoodsAt) || (holds(order, trip) && !order.closedAt);

/** How the captain says that the trip ended, if they do. */
export const reportedEndOf = (trip) => trip.steps.findLast(isCompletion) ?? null;

/** The order's money as it applies to one captain, whatever has been changed since they accepted or paid. */
export const termsOf = (order, trip) => ({
  commissionPct: trip.commissionPct,
  earningPiastres: Math.max(order.earningPiastres, orderAtRevision(order, trip.acceptedRevision).earningPiastres),
  cashToStorePiastres: trip.paidToStorePiastres ?? order.cashToStorePiastres,
});

/** The trip once it is paid for a stage. A delivery or a return needs its `cashConfirmedPiastres`. */
export function paidFor(stage, order, trip, settings) {
  const terms = termsOf(order, trip);
  return {
    ...trip,
    paidAs: stage,
    earnedPiastres: earnedAt(stage, terms, settings),
    cashAdjustPiastres: isCompletion(stage) ? terms.cashToStorePiastres - trip.cashConfirmedPiastres : 0,
  };
}

/** The order as one captain has it. To a captain who lost it, it reads as cancelled until they are paid in full. */
export function asSeenOn(order, trip) {
  const seen = { ...order, ...trip, ...termsOf(order, trip) };
  if (holds(order, trip)) return Object.assign(seen, { handBackReason: null });
  const former = { ...seen, goodsElsewhere: false, cancelReason: null, cancelledAt: null };
  if (trip.strayGoodsAt && !trip.returnDue) return { ...former, status: trip.steps.at(-1), closedAt: null };
  const ended = { ...former, codeResult: null, closedAt: trip.releasedAt };
  if (isCompletion(trip.paidAs)) return { ...ended, status: trip.paidAs };
  return { ...ended, status: 'cancelled', released: true, cancelledAt: trip.releasedAt };
}
