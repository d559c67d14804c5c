import { PlatformOrder } from '@sekka/core/contract/ops/platformOrders.js';
import { inEgp } from '@sekka/core/rules/money.js';
import { conform } from '../../kernel/conform.js';
import { randomToken } from '../../kernel/secrets.js';

// The platform has the customer's details already, and a waiting job should not hold a second copy.
const Told = PlatformOrder.pick({
  id: true,
  externalId: true,
  status: true,
  revision: true,
  trackingUrl: true,
  captainId: true,
  cashConfirmedEgp: true,
  codeResult: true,
  cancelReason: true,
});

const changedFieldsOf = (values) =>
  Object.keys(inEgp(values)).map((name) => (name === 'hasCode' ? 'deliveryCode' : name));

/** Queues a call for each thing that happens to an order. Only a new status raises `sequence`. */
export function queueOrderCalls({ clock, events, jobs, orders, tracking }) {
  function queue(order, { name, key, timestamp, ...data }) {
    const full = Object.assign(orders.present.inFull(order), { trackingUrl: tracking.urlOf(order) });
    const call = {
      type: `order.${name}`,
      timestamp,
      data: { sequence: full.sequence, ...data, order: conform(Told, full) },
    };
    return jobs.enqueue('webhook', { id: `${order.id}_${key}`, body: JSON.stringify(call) });
  }

  events.on('order.status_changed', ({ order, from, sequence }) =>
    queue(order, { name: order.status, key: sequence, timestamp: order.statusAt, previousStatus: from ?? null }),
  );
  events.on('order.revised', ({ order, change: { revision, at, to } }) =>
    queue(order, { name: 'changed', key: `r${revision}`, timestamp: at, changed: changedFieldsOf(to) }),
  );
  events.on('order.noted', ({ order, what }) =>
    queue(order, { name: what, key: randomToken(9), timestamp: clock.now() }),
  );
}
