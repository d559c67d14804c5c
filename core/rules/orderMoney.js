import { percentOf } from './money.js';
import { isCompletion } from './orderSteps.js';

/**
 * What an order puts in the ledger, as `{ type, reason, amountPiastres }` rows. An `order` is in piastres here, with
 * the `commissionPct` of its offer. The reasons are:
 * - earning and commission: delivered, returned, cancelled, settled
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

/**
 * The rows of an order that has just closed with `earnedPiastres`. `cash` is `{ expectedPiastres, confirmedPiastres }`
 * for a delivery or a return. A shortfall is held against the captain, so confirming less erases no debt.
 */
export function closingRows(order, cash) {
  const pay = [
    row('earning', order.status, order.earnedPiastres),
    row('commission', order.status, -commissionOn(order, order.earnedPiastres)),
  ];
  if (!cash) return withoutZeros(pay);
  return withoutZeros([
    ...pay,
    row('cash_adjust', 'order_cash', order.cashToStorePiastres - cash.confirmedPiastres),
    row('cash_adjust', 'shortfall', -shortfallOf(cash)),
  ]);
}

export const shortfallOf = ({ expectedPiastres, confirmedPiastres }) =>
  Math.max(0, expectedPiastres - confirmedPiastres);

export const releaseRows = (cash) => withoutZeros([row('cash_adjust', 'shortfall_released', shortfallOf(cash))]);

/**
 * The rows that bring a captain's pay from `paidPiastres` up to what operations found was earned. `cashPiastres` is
 * what a captain who paid the store got back for the goods, and null for one who never paid.
 */
export function settlementRows(order, { paidPiastres, earnedPiastres, cashPiastres }) {
  return withoutZeros([
    row('earning', 'settled', earnedPiastres - paidPiastres),
    row('commission', 'settled', commissionOn(order, paidPiastres) - commissionOn(order, earnedPiastres)),
    row('cash_adjust', 'order_cash', cashPiastres === null ? 0 : order.cashToStorePiastres - cashPiastres),
  ]);
}
