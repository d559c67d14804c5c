import * as z from 'zod';
import { LIMITS } from '../rules/limits.js';
import { NOTIFICATION_KINDS } from './enums.js';
import { id, instant, pageOf, pageQuery } from './fields.js';

export const Notification = z.object({
  id,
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
const unreadCount = z.int();

export const routes = {
  listNotifications: {
    method: 'get',
    path: '/notifications',
    auth: 'captain',
    summary: "The inbox, newest first, in the captain's language",
    query: pageQuery,
    response: pageOf(Notification).extend({ unreadCount }),
  },
  readNotifications: {
    method: 'post',
    path: '/notifications/read',
    auth: 'captain',
    summary: 'Mark the given notifications as read, or all of them',
    body: z.object({ ids: z.array(id).max(LIMITS.pageRows).optional() }),
    response: z.object({ unreadCount }),
  },
};

export const framesToApp = { notification: Notification };
