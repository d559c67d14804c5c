import { PlatformOrder } from '@sekka/core/contract/ops/platformOrders.js';
import { Webhook } from 'standardwebhooks';

const TIMEOUT_MS = 10_000;

// The platform has the customer's details already, and a waiting job should not hold a second copy.
const Told = PlatformOrder.pick({
  id: true,
  externalId: true,
  status: true,
  captainId: true,
  cashConfirmedEgp: true,
  cancelReason: true,
});

export const needs = ['events', 'jobs', 'options', 'orders'];

/** Tells the delivery platform of each order status, as a Standard Webhooks call. */
export function create({ events, jobs, options: { webhook }, orders }) {
  if (!webhook) return {};
  const signer = new Webhook(webhook.secret);

  events.on('order.status_changed', ({ order, from, sequence }) => {
    const data = { sequence, previousStatus: from ?? null, order: Told.parse(orders.present.inFull(order)) };
    const body = JSON.stringify({ type: `order.${order.status}`, timestamp: order.statusAt, data });
    return jobs.enqueue('webhook', { id: `${order.id}_${sequence}`, body });
  });

  async function deliver({ id, body }) {
    // The receiver checks this against its own clock, so it is the real time even where ours has been moved.
    const sentAt = new Date();
    const response = await fetch(webhook.url, {
      method: 'POST',
      body,
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': Math.floor(sentAt / 1000),
        'webhook-signature': signer.sign(id, sentAt, body),
      },
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The webhook receiver answered ${response.status}`);
  }

  return { queues: { webhook: deliver } };
}
