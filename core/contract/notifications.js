import * as z from 'zod';
import { LIMITS } from '../rules/limits.js';
import { NOTIFICATION_KINDS } from './enums.js';
import { id, instant, pageOf, pageQuery } from './fields.js';

export const Notification = z.object({
  id,
  seq: z.int(),
  captainId: id,
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  /** What a tap opens: a topic such as `wallet`, `trip` or `chat`, and the record's id where there is one. */
  link: z.object({ to: z.string(), id: z.string().optional() }).nullable(),
  read: z.boolean(),
  createdAt: instant,
});

/** Counted up to 100, which a badge shows as 99+. */
export const Unread = z.object({ unreadCount: z.int() });

/** A list with read state. `after` leaves out everything up to that `seq`, so that a reconnect reads only what is new. */
export const feedQuery = pageQuery.extend({ after: z.coerce.number().int().min(0).default(0) });
export const feedOf = (item) => pageOf(item).extend(Unread.shape);

export const routes = {
  listNotifications: {
    method: 'get',
    path: '/notifications',
    auth: 'captain',
    summary: "The inbox, newest first, in the captain's language",
    query: feedQuery,
    response: feedOf(Notification),
  },
  readNotifications: {
    method: 'post',
    path: '/notifications/read',
    auth: 'captain',
    summary: 'Mark the given notifications as read, or all of them',
    body: z.object({ ids: z.array(id).max(LIMITS.pageRows).optional() }),
    response: Unread,
  },
};

export const framesToApp = { notification: Notification };
