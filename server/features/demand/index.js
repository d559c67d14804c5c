import { createDemandService } from './service.js';

export const needs = ['db', 'clock', 'orders'];

export function create(services) {
  const service = createDemandService(services);
  return {
    routes: { getDemand: service.ofAreas, getAreaDemand: ({ params }) => service.ofArea(params.id) },
    due: [{ name: 'count-orders', run: service.count }],
  };
}
