import { createMailing } from './mailing.js';
import { createAlertService } from './service.js';

export const needs = [
  'db',
  'clock',
  'events',
  'hub',
  'jobs',
  'options',
  'mail',
  'areas',
  'captains',
  'settings',
  'staff',
];

export function create(services) {
  const mailing = createMailing(services);
  const service = createAlertService(services, mailing);
  return {
    service,
    routes: {
      opsListAlerts: ({ caller, query }) => service.listFor(caller, query),
      opsGetAlert: ({ caller, params }) => service.getFor(caller, params.id),
      opsResolveAlert: ({ caller, params }) => service.resolveAs(caller, params.id),
    },
    queues: mailing.queues,
    due: [{ name: 'mail-alerts', everySeconds: 5, run: mailing.sendDigests }],
  };
}
