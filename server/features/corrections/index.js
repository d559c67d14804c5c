import { createCorrections } from './service.js';

export const needs = ['captains', 'notifications', 'orders', 'shifts', 'wallet'];

/** Money that comes after the work is settled: finance's corrections and customers' tips. */
export function create(services) {
  const service = createCorrections(services);
  return {
    routes: {
      opsPostCorrection: ({ params, body }) => service.correct(params.id, body),
      platformTip: ({ params, body }) => service.tip(params.id, body.amountEgp),
    },
  };
}
