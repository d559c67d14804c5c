import { createNotificationService } from './service.js';

export const needs = ['db', 'clock', 'events', 'hub', 'captains', 'settings'];

export function create(services) {
  const service = createNotificationService(services);
  return {
    service,
    routes: {
      listNotifications: ({ caller, query }) => service.inbox(caller.id, query),
      readNotifications: ({ caller, body }) => service.markRead(caller.id, body.ids),
    },
    due: [{ name: 'delete-old-notifications', run: service.deleteOld }],
  };
}
