import { createBreakService } from './service.js';

export const needs = ['db', 'clock', 'events', 'eachApart', 'captains', 'notifications', 'presence', 'settings'];

export function create(services) {
  const service = createBreakService(services);
  return {
    service,
    routes: {
      startBreak: ({ caller, body }) => service.start(caller.id, body.minutes),
      endBreak: ({ caller }) => service.end(caller.id),
    },
    due: [{ name: 'end-breaks', everySeconds: 2, run: service.endRunOut }],
  };
}
