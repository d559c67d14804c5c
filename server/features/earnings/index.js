import { createEarningsService } from './service.js';

export function earnings(services) {
  const service = createEarningsService(services);
  return {
    routes: {
      getEarnings: ({ caller, query }) => service.week(caller.id, query.weeksAgo),
      listTransactions: ({ caller, query }) => service.statement(caller.id, query),
    },
  };
}
