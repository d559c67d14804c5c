import { dialable } from '../../kernel/phoneNumbers.js';
import { createChecks } from './checks.js';
import { createStatus } from './status.js';

export const needs = [
  'db',
  'clock',
  'jobs',
  'options',
  'vitals',
  'sms',
  'mail',
  'fileStore',
  'alerts',
  'staff',
  'webhooks',
];

function presentWebhook({ data, runAt, ...job }) {
  const event = JSON.parse(data.body);
  const { id: orderId = null, externalId = null } = event.data.order ?? {};
  return { ...job, type: event.type, orderId, externalId, nextTryAt: runAt };
}

/** What admins see of the services that the server depends on. */
export function create(services) {
  const { jobs } = services;
  const status = createStatus(services);
  const checks = createChecks(services);

  return {
    start: checks.requireFiles,
    queues: checks.queues,
    routes: {
      opsGetSystem: async () => ({ parts: await status.read(), waitingJobs: await jobs.countWaiting() }),
      async opsTestSystemPart({ caller, body, note }) {
        const result = await checks.run({ ...body, phone: body.phone && dialable(body.phone, 'phone') }, caller);
        note({ passed: result.passed });
        return result;
      },
      async opsListFailedWebhooks({ query }) {
        const { items, nextCursor } = await jobs.listFailed('webhook', query);
        return { items: items.map(presentWebhook), nextCursor };
      },
      async opsRetryWebhooks({ body, note }) {
        const retriedCount = await jobs.retry('webhook', body);
        note({ retriedCount });
        return { retriedCount };
      },
    },
    due: [
      { name: 'probe-files', everySeconds: 30, run: async () => void (await checks.run({ part: 'files' })) },
      { name: 'save-vitals', everySeconds: 10, run: status.save },
    ],
  };
}
