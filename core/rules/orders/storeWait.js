import { percentOf, toEgp, toPiastres } from '../money.js';
import { MINUTE, msOf } from '../time.js';

/** Waiting at the store, and handing an order back. An `order` is as the API gives it, and `config` is the app's. */

/** When the wait starts to count: at arrival, or when the order was due if that is later. Null before arrival. */
export const storeWaitStart = ({ arrivedAt, readyAt }) =>
  arrivedAt ? new Date(Math.max(msOf(arrivedAt), msOf(readyAt ?? arrivedAt))) : null;

/** The whole minutes waited by `now`, or by the pickup if there has been one. A new ready time never lowers them. */
export function minutesWaited(order, now) {
  const start = storeWaitStart(order);
  if (!start) return 0;
  return Math.max(order.waitedBeforeChangeMin ?? 0, Math.floor((msOf(order.pickedUpAt ?? now) - start) / MINUTE));
}

/** The most minutes that had been waited when the ready time was changed, for a wait that ended at `until`, if it has. */
export function waitedBeforeChange({ revisions, arrivedAt }, until) {
  const waitedAt = ({ at, from: { readyAt } }) =>
    minutesWaited({ arrivedAt, readyAt }, Math.min(msOf(at), msOf(until ?? at)));
  return Math.max(0, ...revisions.filter(({ from }) => 'readyAt' in from).map(waitedAt));
}

/** What the wait has earned so far. It is paid only for an order that the captain goes on to pick up. */
export function waitPayEgp(order, config, now) {
  const paidMinutes = Math.min(minutesWaited(order, now) - config.storeWaitFreeMinutes, config.storeWaitPaidMinutes);
  return toEgp(Math.max(0, paidMinutes) * toPiastres(config.waitPayEgpPerMinute));
}

/**
 * What handing the order back at `now` would mean. `isPaid` is true when it pays as a cancellation at the store does,
 * and `payEgp` is what the captain would then keep.
 */
export function handBackTerms(order, config, now) {
  const waitedLong = minutesWaited(order, now) >= config.longWaitMinutes;
  const cameForNothing = order.goodsElsewhere && Boolean(order.arrivedAt);
  const isPaid = Boolean(cameForNothing || (waitedLong && !order.longWaitPaid));
  const gross = isPaid ? percentOf(toPiastres(order.earningEgp), config.storeCancelPayPct) : 0;
  return {
    waitedLong,
    isPaid,
    payEgp: toEgp(gross - percentOf(gross, order.commissionPct)),
    countsAsPassed: !(waitedLong || order.goodsElsewhere || order.revision > order.acceptedRevision),
  };
}
