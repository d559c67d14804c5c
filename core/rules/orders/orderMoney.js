import { percentOf } from '../money.js';
import { isCompletion } from './orderSteps.js';

/**
 * What an order puts in the ledger, as `{ type, reason, amountPiastres }` rows. An `order` is in piastres here, with
 * the `commissionPct` of its offer. The reasons are:
 * - earning and commission: delivered, returned, cancelled, handed_back, settled
 * - bonus: waiting
 * - cash_adjust: order_cash, shortfall, shortfall_released
 */

const row = (type, reason, amountPiastres) => ({ type, reason, amountPiastres });
const withoutZeros = (rows) => rows.filter(({ amountPiastres }) => amountPiastres !== 0);

export const commissionOn = (order, earnedPiastres) => percentOf(earnedPiastres, order.commissionPct);

/** What the captain keeps of an earning. */
export const keptOf = (order, earnedPiastres) => earnedPiastres - commissionOn(order, earnedPiastres);

/** The gross pay for an order that ended at `stage`: all of it once delivered or returned, a share at the store. */
export function earnedAt(stage, order, { storeCancelPayPct }) {
  if (isCompletion(stage)) return order.earningPiastres;
  return stage === 'at_store' ? percentOf(order.earningPiastres, storeCancelPayPct) : 0;
}

/** Waiting pay reaches the ledger with the trip's full pay. */
export const waitingPaidOn = (trip) =>
  (isCompletion(trip.paidAs) && !trip.waitUnconfirmed && trip.waitPayPiastres) || 0;

/** The rows that take a captain's ledger from what a trip had been paid to what it is paid now, up or down. */
export function payRows(before, after, reason) {
  const [was, is] = [before.earnedPiastres ?? 0, after.earnedPiastres ?? 0];
  return withoutZeros([
    row('earning', reason, is - was),
    row('commission', reason, commissionOn(after, was) - commissionOn(after, is)),
    row('bonus', 'waiting', waitingPaidOn(after) - waitingPaidOn(before)),
    row('cash_adjust', 'order_cash', after.cashAdjustPiastres - (before.cashAdjustPiastres ?? 0)),
  ]);
}

export const shortfallOf = ({ expectedPiastres, confirmedPiastres }) =>
  Math.max(0, expectedPiastres - confirmedPiastres);

/** A shortfall is held against the captain, so confirming less erases no debt. */
export const shortfallRows = (cash) => withoutZeros([row('cash_adjust', 'shortfall', -shortfallOf(cash))]);

export const releaseRows = (cash) => withoutZeros([row('cash_adjust', 'shortfall_released', shortfallOf(cash))]);

/**
 * All the rows of an order that closes with `earnedPiastres`, for the phone to show before the server has posted them.
 * `cash` is `{ expectedPiastres, confirmedPiastres }` for a delivery or a return.
 */
export function closingRows(order, cash) {
  const cashAdjustPiastres = cash ? order.cashToStorePiastres - cash.confirmedPiastres : 0;
  const pay = payRows({}, { ...order, paidAs: order.status, cashAdjustPiastres }, order.status);
  return cash ? [...pay, ...shortfallRows(cash)] : pay;
}
