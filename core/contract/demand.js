import * as z from 'zod';
import { DEMAND_LEVELS } from '../rules/dispatch/demand.js';
import { byId, id, latitude, longitude } from './fields.js';

export const routes = {
  getDemand: {
    method: 'get',
    path: '/demand',
    auth: 'captain',
    summary: 'How busy each area has been in the last four weeks. One with too little history is left out',
    response: z.object({ areas: z.record(id, z.object({ ordersPerDay: z.int(), level: z.enum(DEMAND_LEVELS) })) }),
  },
  getShortages: {
    method: 'get',
    path: '/demand/now',
    auth: 'captain',
    summary: 'The open areas that have more orders waiting than captains free, and whether `areaId` has none waiting',
    query: z.object({ areaId: id.optional() }),
    response: z.object({
      /** Most orders first. The point is the middle of their stores, to about a kilometre. */
      areas: z.array(z.object({ areaId: id, waitingOrders: z.int(), lat: latitude, lng: longitude })),
      isOwnAreaQuiet: z.boolean(),
    }),
  },
  getAreaDemand: {
    method: 'get',
    path: '/areas/:id/demand',
    auth: 'captain',
    summary: "An area's usual orders in each Cairo hour of each weekday from Sunday; null with too little history",
    params: byId,
    response: z.object({ weekdays: z.array(z.array(z.number()).nullable()) }),
  },
};
