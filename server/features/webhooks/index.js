import { PlatformOrder } from '@sekka/core/contract/ops/platformOrders.js';
import { createSender } from './send.js';

const AT_ONCE = 200;

// The platform has the customer's details already, and a waiting job should not hold a second copy.
const Told = PlatformOrder.pick({
  id: true,
  externalId: true,
  status: true,
  captainId: true,
  cashConfirmedEgp: true,
  cancelReason: true,
});

export const needs = ['events', 'jobs', 'options', 'vitals', 'orders'];

/** Tells the delivery platform of each order status, as a Standard Webhooks call. */
export function create({ events, jobs, options: { webhook }, vitals, orders }) {
  if (!webhook) return {};
  const send = vitals.watch('webhooks', createSender(webhook));

  events.on('order.status_changed', ({ order, from, sequence }) => {
    const data = { sequence, previousStatus: from ?? null, order: Told.parse(orders.present.inFull(order)) };
    const body = JSON.stringify({ type: `order.${order.status}`, timestamp: order.statusAt, data });
    return jobs.enqueue('webhook', { id: `${order.id}_${sequence}`, body });
  });

  return { service: { send }, queues: { webhook: { run: send, concurrency: AT_ONCE } } };
}
