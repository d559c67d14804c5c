import { isBeforePickup, isBoundForCustomer } from '@sekka/core/rules/orders/orderSteps.js';
import { holds, paidFor } from '@sekka/core/rules/orders/trips.js';
import { Refusal } from '../../../kernel/refusal.js';

/** What the platform, operations and the server's own deadlines do to an order. Each gives the order's row. */
export function createInterventions({ settings }, lifecycle) {
  const withHolder = ({ order, trips }, change) => trips.map((trip) => (holds(order, trip) ? change(trip) : trip));

  function cancel(facts, event, now) {
    const { order } = facts;
    if (order.cancelledAt) return null;
    if (order.closedAt) throw new Refusal('order_closed');
    const cancelled = { ...order, cancelledAt: now, cancelReason: event.note };
    if (order.status === 'returning') return { order: cancelled };
    if (isBoundForCustomer(order)) return sendBack({ order: cancelled }, event);
    return {
      order: { ...cancelled, status: 'cancelled', closedAt: now },
      trips: withHolder(facts, (trip) => paidFor(order.status, order, trip, settings.current())),
      event: { ...event, status: 'cancelled' },
    };
  }

  function sendBack({ order }, event) {
    if (order.status === 'returning') return null;
    if (order.closedAt) throw new Refusal('order_closed');
    if (!isBoundForCustomer(order)) throw new Refusal('order_not_picked_up');
    return { order: { ...order, status: 'returning' }, event: { ...event, status: 'returning' } };
  }

  function release(facts, event, now) {
    const { order } = facts;
    if (!isBeforePickup(order)) throw new Refusal('order_not_releasable');
    // A captain who was sent for goods that another had already taken is paid as for a cancellation.
    const stage = order.goodsElsewhere ? order.status : 'accepted';
    return {
      order: { ...order, status: 'offered', captainId: null },
      trips: withHolder(facts, (trip) => ({ ...paidFor(stage, order, trip, settings.current()), releasedAt: now })),
      event: { ...event, kind: 'released', status: 'offered' },
    };
  }

  const byId =
    (move) =>
    async (id, actor, note = null) => {
      const act = (facts, now) => move(facts, { actor, note, captainId: facts.order.captainId }, now);
      return (await lifecycle.change(id, act)).order;
    };

  return { cancel: byId(cancel), sendBack: byId(sendBack), release: byId(release) };
}
