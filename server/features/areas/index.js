import { createAreaService } from './service.js';

export const needs = ['db', 'bus', 'events', 'settings'];
export const emits = ['area.closed'];

export function create(services) {
  const service = createAreaService(services);
  return {
    service,
    routes: {
      listGovernorates: ({ query }) => service.governorates(query),
      listAreas: ({ query }) => service.list(query),
      getArea: ({ params, query }) => (query.polygons ? service.getWithShape : service.get)(params.id),
      opsCreateArea: ({ body }) => service.create(body),
      opsUpdateArea: ({ params, body }) => service.update(params.id, body),
    },
  };
}
