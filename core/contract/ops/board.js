import * as z from 'zod';
import { Captain } from '../captain.js';
import { byId, id, instant, pageOf } from '../fields.js';
import { Alert } from './alerts.js';
import { OpsOrder } from './orders.js';

const count = z.int().default(0);

const Counts = z.object({
  online: count,
  /** Those who are online with a position that dispatch can use. */
  free: count,
  onBreak: count,
  onDelivery: count,
  /** Orders with no captain that are not ready yet. */
  scheduled: count,
  searching: count,
  active: count,
  /** Orders that are stuck or late. */
  stuck: count,
  /** Open emergencies and accidents. */
  emergencies: count,
});

export const AreaSummary = Counts.extend({ areaId: id });

export const BoardCaptain = Captain.pick({ id: true, name: true, vehicleType: true, availability: true }).extend({
  areaId: id,
  /** Null until the first position. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  seenAt: instant,
  /** The position is too old for dispatch. */
  silent: z.boolean(),
  /** The position comes from a mock-location app, so it earns no offers. */
  mocked: z.boolean(),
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
  createdAt: true,
  readyAt: true,
  deliverBy: true,
}).extend({
  areaId: id,
  captainName: z.string().nullable().default(null),
  emergency: z.boolean().default(false),
  lateness: z.enum(['late', 'soon']).nullable().default(null),
});

/** The lists are cut off after their worst few hundred rows. The counts cover everything. */
const Board = z.object({
  at: instant,
  counts: Counts,
  alerts: z.array(Alert),
  captains: z.array(BoardCaptain),
  orders: z.array(BoardOrder),
  scheduled: z.array(BoardOrder),
});

const forSupport = { auth: 'staff', roles: ['support'] };

export const routes = {
  opsGetBoardSummary: {
    ...forSupport,
    method: 'get',
    path: '/ops/board',
    summary: 'Counts for every area in which something is going on, those in trouble first',
    response: pageOf(AreaSummary),
  },
  opsGetWholeBoard: {
    ...forSupport,
    method: 'get',
    path: '/ops/board/all',
    summary: 'The captains, open orders and alerts of all areas, with emergencies and stuck or late orders first',
    response: Board,
  },
  opsGetBoard: {
    ...forSupport,
    method: 'get',
    path: '/ops/board/:id',
    summary: "An area's captains, open orders and alerts, with emergencies and stuck or late orders first",
    params: byId,
    response: Board.extend({ areaId: id }),
  },
};
