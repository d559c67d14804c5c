import * as z from 'zod';
import { DEMAND_LEVELS } from '../rules/demand.js';
import { byId, id } from './fields.js';

export const routes = {
  getDemand: {
    method: 'get',
    path: '/demand',
    auth: 'captain',
    summary: 'How busy each area has been in the last four weeks. One with too little history is left out',
    response: z.object({ areas: z.record(id, z.object({ ordersPerDay: z.int(), level: z.enum(DEMAND_LEVELS) })) }),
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
