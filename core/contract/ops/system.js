import * as z from 'zod';
import { id, instant, pageOf, pageQuery, phoneText } from '../fields.js';

export const SYSTEM_PARTS = ['sms', 'mail', 'webhooks', 'files', 'jobs'];

const SystemPart = z.object({
  name: z.enum(SYSTEM_PARTS),
  /** `off` is a part that has not been set up, and `unused` one that has never been tried. */
  state: z.enum(['working', 'failing', 'unused', 'off']),
  succeededAt: instant.nullable(),
  failedAt: instant.nullable(),
  lastError: z.string().nullable(),
});

const FailedWebhook = z.object({
  id,
  type: z.string(),
  orderId: id.nullable(),
  externalId: z.string().nullable(),
  createdAt: instant,
  failures: z.int(),
  lastError: z.string().nullable(),
  /** Null once the server has given up, after two weeks. */
  nextTryAt: instant.nullable(),
});

const admin = { auth: 'staff', roles: [] };

export const routes = {
  opsGetSystem: {
    ...admin,
    method: 'get',
    path: '/ops/system',
    summary: 'The last success and failure of SMS, mail, webhooks, files and jobs',
    response: z.object({ parts: z.array(SystemPart), waitingJobs: z.int() }),
  },
  opsTestSystemPart: {
    ...admin,
    method: 'post',
    path: '/ops/system/tests',
    summary:
      'Try one part for real. An SMS goes to `phone`, a mail to the caller, and a webhook has the type system.test',
    slow: true,
    body: z
      .object({ part: SystemPart.shape.name, phone: phoneText.optional() })
      .refine((body) => body.part !== 'sms' || body.phone, { path: ['phone'], message: 'required' }),
    response: z.object({ passed: z.boolean(), error: z.string().nullable() }),
  },
  opsListFailedWebhooks: {
    ...admin,
    method: 'get',
    path: '/ops/system/webhooks',
    summary: 'The webhooks that have failed and are not delivered yet, oldest first',
    query: pageQuery,
    response: pageOf(FailedWebhook),
  },
  opsRetryWebhooks: {
    ...admin,
    method: 'post',
    path: '/ops/system/webhooks/retry',
    summary: 'Send a failed webhook again now, or all of them when no `id` is given',
    body: z.object({ id: id.optional() }),
    response: z.object({ retriedCount: z.int() }),
  },
};
