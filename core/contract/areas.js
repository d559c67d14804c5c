import * as z from 'zod';
import { byId, id, pageOf, pageQuery } from './fields.js';

export const Governorate = z.object({ id: z.int(), nameAr: z.string(), nameEn: z.string() });

export const Area = z.object({
  id,
  governorateId: z.int(),
  nameAr: z.string(),
  nameEn: z.string(),
  open: z.boolean(),
  polygon: z.object({ type: z.enum(['Polygon', 'MultiPolygon']), coordinates: z.array(z.unknown()) }).optional(),
});

const polygons = z.stringbool().default(true);

export const routes = {
  listGovernorates: {
    method: 'get',
    path: '/governorates',
    auth: 'open',
    summary: "Egypt's 27 governorates",
    query: pageQuery,
    response: pageOf(Governorate),
  },
  listAreas: {
    method: 'get',
    path: '/areas',
    auth: 'open',
    summary: 'Open and closed areas. `polygons=false` leaves out their shapes',
    query: pageQuery.extend({ polygons }),
    response: pageOf(Area),
  },
  getArea: {
    method: 'get',
    path: '/areas/:id',
    auth: 'open',
    summary: 'One area. `thin=true` gives an outline that is light enough to keep on a phone',
    params: byId,
    query: z.object({ polygons, thin: z.stringbool().default(false) }),
    response: Area,
  },
};

export const errors = {
  area_closed: { status: 409, en: 'That area is not open yet.', ar: 'المنطقة دي لسه مفتحتش.' },
  outside_service_area: {
    status: 422,
    en: 'The store is outside every open area.',
    ar: 'المحل برّه كل المناطق المفتوحة.',
  },
};
