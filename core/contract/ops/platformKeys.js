import * as z from 'zod';
import { byId, id, instant, pageOf, pageQuery, text } from '../fields.js';

const PlatformKey = z.object({
  id,
  name: z.string(),
  /** The key's last four characters. */
  ending: z.string(),
  createdAt: instant,
  revokedAt: instant.nullable(),
});

const admin = { auth: 'staff', roles: [], path: '/ops/platform-keys' };

export const routes = {
  opsListPlatformKeys: {
    ...admin,
    method: 'get',
    summary: "The platform's keys, newest first",
    query: pageQuery,
    response: pageOf(PlatformKey),
  },
  opsCreatePlatformKey: {
    ...admin,
    method: 'post',
    summary: 'Make a key for the platform. No later answer holds it',
    status: 201,
    body: z.object({ name: text(80) }),
    response: PlatformKey.extend({ key: z.string() }),
    // The reply is not stored for repeats, because it holds the key, of which only a hash may be kept.
    ownIdempotency: true,
  },
  opsRevokePlatformKey: {
    ...admin,
    method: 'post',
    path: '/ops/platform-keys/:id/revoke',
    summary: 'Stop a key from working, at once and for good',
    params: byId,
    response: PlatformKey,
  },
};
