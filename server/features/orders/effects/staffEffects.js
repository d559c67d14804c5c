import { isContested } from '@sekka/core/rules/orders/custody.js';

const STUCK_ALERTS = ['order_unassigned', 'order_silent'];

/** The alerts that are open for exactly as long as something is true of an order and its trips. */
const CONDITION_ALERTS = {
  two_captains: isContested,
  wait_unconfirmed: ({ trips }) => trips.some((trip) => trip.waitUnconfirmed),
};

/** What the platform should hear of one captain's trip, where the order's status does not say it. */
function noteOn({ wasSeen, seen, news }) {
  if (news === 'settled') return 'settled';
  if (seen.notReadyAt && !wasSeen.notReadyAt) return 'not_ready';
  if (seen.returnDue && !wasSeen.returnDue) return 'return_due';
  return wasSeen?.returnDue && seen.steps.includes('returned') ? 'returned_after_cancel' : null;
}

/** What operations and the platform are told of a change to an order, besides its status. */
export function createStaffEffects({ clock, events, hub, alerts }) {
  const clearStuckAlerts = (order) => alerts.resolve(STUCK_ALERTS, { orderId: order.id });

  const raise = (kind, { id: orderId, areaId }, captainId) =>
    alerts.raise({ kind, key: `${kind}:${orderId}:${clock.now().getTime()}`, orderId, areaId, captainId });

  async function followAlerts(before, after, { event, alert }) {
    const { order } = after;
    if (before.order.stuckAt && !order.stuckAt) await clearStuckAlerts(order);
    if (alert) await raise(alert, order, event.captainId);
    if (order.longWaitPaid && order.closedAt) await alerts.resolve(['store_not_ready'], { orderId: order.id });

    for (const [kind, holdsFor] of Object.entries(CONDITION_ALERTS)) {
      if (holdsFor(after) === holdsFor(before)) continue;
      await (holdsFor(after) ? raise(kind, order, event?.captainId) : alerts.resolve([kind], { orderId: order.id }));
    }
    for (const { wasSeen, seen } of after.outcomes) {
      if (!wasSeen?.strayGoodsAt || seen.strayGoodsAt) continue;
      await alerts.resolve(['order_not_returned'], { orderId: order.id, captainId: seen.captainId });
    }
  }

  async function follow(before, after, move) {
    const { order } = after;
    await followAlerts(before, after, move);
    if (order.status === 'offered' && order.goodsElsewhere) await events.emit('order.search_stopped', { order });
    const hasNewStatus = order.statusCount > before.order.statusCount;
    for (const outcome of after.outcomes) {
      const what = noteOn(outcome);
      if (what && !(what === 'settled' && hasNewStatus)) await events.emit('order.noted', { order, what });
    }
  }

  return { follow, clearStuckAlerts, tell: (order) => hub.toStaff(['support'], 'order_changed', order) };
}
