import * as z from 'zod';
import { Captain } from '../captain.js';
import { byId, id, instant, pageOf } from '../fields.js';
import { Alert } from './alerts.js';
import { OpsOrder } from './orders.js';

const count = z.int().default(0);

export const AreaSummary = z.object({
  areaId: id,
  online: count,
  onBreak: count,
  onDelivery: count,
  searching: count,
  active: count,
  stuck: count,
  /** Open emergencies and accidents. */
  emergencies: count,
});

export const BoardCaptain = Captain.pick({ id: true, name: true, vehicleType: true, availability: true }).extend({
  /** Null until the first position. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  seenAt: instant,
  /** The position is too old for dispatch. */
  silent: z.boolean(),
  checkedIn: z.boolean(),
  emergency: z.boolean(),
});

export const BoardOrder = OpsOrder.pick({
  id: true,
  externalId: true,
  status: true,
  statusAt: true,
  stuckAt: true,
  flags: true,
  storeName: true,
  storeLat: true,
  storeLng: true,
  dropAddress: true,
  dropLat: true,
  dropLng: true,
  captainId: true,
  captainName: true,
  createdAt: true,
}).extend({ emergency: z.boolean() });

export const routes = {
  opsGetBoardSummary: {
    method: 'get',
    path: '/ops/board',
    auth: 'staff',
    roles: ['support'],
    summary: 'Counts for every area in which something is going on, those in trouble first',
    response: pageOf(AreaSummary),
  },
  opsGetBoard: {
    method: 'get',
    path: '/ops/board/:id',
    auth: 'staff',
    roles: ['support'],
    summary: "An area's captains, open orders and alerts, with emergencies and stuck orders first",
    params: byId,
    response: z.object({
      areaId: id,
      at: instant,
      alerts: z.array(Alert),
      captains: z.array(BoardCaptain),
      orders: z.array(BoardOrder),
    }),
  },
};
