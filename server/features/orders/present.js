import { inEgp } from '@sekka/core/rules/money.js';
import { commissionOn, keptOf } from '@sekka/core/rules/orderMoney.js';
import { isActive } from '@sekka/core/rules/orderSteps.js';
import { found } from '../../kernel/refusal.js';
import { standingOf } from './standing.js';

/** The fields of an order that no captain has yet. */
export const UNTAKEN = {
  status: 'offered',
  captainId: null,
  shiftBookingId: null,
  pickupPhotoKey: null,
  dropPhotoKey: null,
  returnPhotoKey: null,
  waitStartedAt: null,
  callsCount: 0,
  cashConfirmedPiastres: null,
  earnedPiastres: null,
  cancelledAt: null,
  cancelReason: null,
  underReview: false,
  acceptedAt: null,
  closedAt: null,
};

/** For the platform and operations. */
export const inFull = (order) =>
  inEgp({
    ...order,
    commissionPiastres: commissionOn(order, order.earningPiastres),
    netEarningPiastres: keptOf(order, order.earningPiastres),
    paidPiastres: order.earnedPiastres === null ? null : keptOf(order, order.earnedPiastres),
  });

/** A captain has the customer's phone only while the order is in hand. */
export const forCaptain = (order) => ({
  ...inFull(order),
  customerPhone: isActive(order) ? order.customerPhone : null,
});

/** Shows nothing of what another captain may since have done with the order. */
export const asOffered = (order, commissionPct) => forCaptain({ ...order, ...UNTAKEN, commissionPct });

/** For a captain who has or once had the order, with their own `entries` of its timeline. */
export function asSeenBy(captainId, order, entries) {
  if (order.captainId === captainId) return forCaptain(order);
  const { acceptance, interruption, earnedPiastres, underReview } = standingOf(entries);
  const releasedAt = found(interruption).occurredAt;
  return forCaptain({
    ...order,
    ...UNTAKEN,
    captainId,
    earnedPiastres,
    underReview,
    status: 'cancelled',
    released: true,
    commissionPct: acceptance.commissionPct,
    acceptedAt: acceptance.occurredAt,
    cancelledAt: releasedAt,
    closedAt: releasedAt,
  });
}

/** To the captain who lost an order, its release reads as a cancellation. */
export const statusTimes = (entries) =>
  entries
    .filter(({ kind }) => kind === 'status')
    .map(({ status, occurredAt }) => ({ status: status === 'offered' ? 'cancelled' : status, at: occurredAt }));
