import { createGrid } from './grid.js';
import { createDemandService } from './service.js';
import { createShortages } from './shortages.js';

export const needs = ['db', 'clock', 'areas', 'captains', 'orders', 'presence', 'settings'];

export function create(services) {
  const service = createDemandService(services);
  const gridOf = createGrid(services);
  const shortagesSeenFrom = createShortages(services);
  return {
    routes: {
      getDemand: service.ofAreas,
      getAreaDemand: ({ params }) => service.ofArea(params.id),
      getShortages: ({ query }) => shortagesSeenFrom(query.areaId),
      opsGetDemandGrid: ({ query }) => gridOf(query),
    },
    due: [{ name: 'count-orders', run: service.count }],
  };
}
