import { toEgp } from '@sekka/core/rules/money.js';
import { catchUpQueries } from './queries.js';

export const needs = ['db', 'me', 'notifications', 'settings', 'support', 'wallet'];

export function create(services) {
  const { me, settings } = services;
  const queries = catchUpQueries(services);

  async function catchUp({ caller }) {
    const { balancePiastres, ...feeds } = await queries.summary(caller.id);
    const state = await me.read(caller.id);
    return { ...feeds, state, balanceEgp: toEgp(balancePiastres ?? 0), config: settings.appConfig() };
  }

  return { routes: { catchUp } };
}
