import { thinOutline } from '@sekka/core/rules/places/areaShape.js';
import { createAreaService } from './service.js';

export const needs = ['db', 'bus', 'events', 'settings'];
export const emits = ['area.closed', 'area.moved'];

export function create(services) {
  const service = createAreaService(services);
  return {
    service,
    routes: {
      listGovernorates: ({ query }) => service.governorates(query),
      listAreas: ({ query }) => service.list(query),
      async getArea({ params, query }) {
        if (!query.polygons) return service.get(params.id);
        const area = await service.getWithShape(params.id);
        return query.thin ? { ...area, polygon: thinOutline(area.polygon) } : area;
      },
      opsCreateArea: ({ body }) => service.create(body),
      opsUpdateArea: ({ params, body }) => service.update(params.id, body),
      async opsRemoveArea({ params, note }) {
        note({ subjectName: (await service.remove(params.id)).nameAr });
      },
    },
  };
}
