import { createDemandService } from './service.js';

export function demand(services) {
  const service = createDemandService(services);
  return {
    routes: { getDemand: service.ofAreas, getAreaDemand: ({ params }) => service.ofArea(params.id) },
    due: [{ name: 'count-orders', run: service.count }],
  };
}
