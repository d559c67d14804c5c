import * as z from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { crossesItself } from '../../rules/places/outlines.js';
import { Area } from '../areas.js';
import { byId, done, latitude, longitude, text } from '../fields.js';

const ring = z
  .array(z.tuple([longitude, latitude], z.number()))
  .refine(
    (points) => points.length >= 4 && points[0][0] === points.at(-1)[0] && points[0][1] === points.at(-1)[1],
    'open_ring',
  );
const rings = z.array(ring).min(1);

export const Shape = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: rings }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings).min(1) }),
  ])
  .refine((shape) => !crossesItself(shape), 'shape_crosses_itself');

const AreaInput = z.object({
  governorateId: z.int().min(1).max(27),
  nameAr: text(80),
  nameEn: text(80),
  open: z.boolean(),
  polygon: Shape,
});

const adminWrite = { auth: 'staff', roles: [], bodyBytes: LIMITS.areaBytes, response: Area };

export const routes = {
  opsCreateArea: {
    ...adminWrite,
    method: 'post',
    path: '/ops/areas',
    summary: 'Add an area',
    status: 201,
    body: AreaInput,
  },
  opsUpdateArea: {
    ...adminWrite,
    method: 'patch',
    path: '/ops/areas/:id',
    summary: 'Open, close, rename or reshape an area, or move it to another governorate',
    params: byId,
    body: AreaInput.partial(),
  },
  opsRemoveArea: {
    auth: 'staff',
    roles: [],
    method: 'delete',
    path: '/ops/areas/:id',
    summary: 'Remove an area that has no captains, orders or shifts',
    params: byId,
    response: done,
  },
};

export const errors = {
  area_in_use: {
    status: 409,
    en: 'This area has captains, orders or shifts, so it cannot be removed. You can close it, or change its name, governorate and outline.',
    ar: 'المنطقة دي فيها كباتن أو طلبات أو شيفتات، فمينفعش تتمسح. تقدر تقفلها، أو تغيّر اسمها ومحافظتها وحدودها.',
  },
  shape_crosses_itself: {
    status: 400,
    en: 'The outline crosses itself. Move its corners so that no two sides cross.',
    ar: 'الحدود بتقطع نفسها. حرّك النقط لحد ما ميبقاش فيه ضلعين بيقطعوا بعض.',
  },
  open_ring: {
    status: 400,
    en: 'Each ring of a shape needs at least four points, the last the same as the first.',
    ar: 'كل حلقة في الشكل لازم يبقى فيها أربع نقط على الأقل، وآخر نقطة هي الأولى.',
  },
};
