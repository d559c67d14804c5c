import { createEarningsService } from './service.js';

export const needs = ['clock', 'captains', 'orders', 'presence', 'wallet'];

export function create(services) {
  const service = createEarningsService(services);
  return {
    routes: {
      getEarnings: ({ caller, query }) => service.week(caller.id, query.weeksAgo),
    },
  };
}
