import { createAlertService } from './service.js';

export const needs = ['db', 'clock', 'events', 'hub', 'jobs', 'options', 'mail', 'captains', 'settings', 'staff'];

export function create(services) {
  const service = createAlertService(services);
  return {
    service,
    routes: {
      opsListAlerts: ({ caller, query }) => service.listFor(caller, query),
      opsGetAlert: ({ caller, params }) => service.getFor(caller, params.id),
      opsResolveAlert: ({ caller, params }) => service.resolveAs(caller, params.id),
    },
    queues: { mail: (message) => services.mail.send(message) },
  };
}
