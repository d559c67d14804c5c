import { createLedger } from './ledger.js';
import { createWalletService } from './service.js';

export const needs = ['db', 'clock', 'bus', 'events', 'hub', 'captains', 'settings'];

export function create(services) {
  const { captains } = services;
  const ledger = createLedger(services);
  const service = createWalletService(services, ledger);
  return {
    service: { ...ledger, ...service },
    routes: {
      getWallet: ({ caller }) => service.summary(caller.id),
      listTransactions: ({ caller, query }) => ledger.list(caller.id, query),
      opsGetWallet: async ({ params }) => service.summary((await captains.get(params.id)).id),
      opsListTransactions: async ({ params, query }) => ledger.list((await captains.get(params.id)).id, query),
    },
  };
}
