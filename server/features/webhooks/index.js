import { queueOrderCalls } from './payloads.js';
import { createSender } from './send.js';

const AT_ONCE = 200;

export const needs = ['clock', 'events', 'jobs', 'options', 'vitals', 'orders', 'tracking'];

/** Tells the delivery platform what happens to each order, in Standard Webhooks calls. */
export function create(services) {
  const {
    options: { webhook },
    vitals,
  } = services;
  if (!webhook) return {};
  const send = vitals.watch('webhooks', createSender(webhook));
  queueOrderCalls(services);

  return { service: { send }, queues: { webhook: { run: send, concurrency: AT_ONCE } } };
}
