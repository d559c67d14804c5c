import * as z from 'zod';
import { ORDER_STATUSES } from './enums.js';
import { byId, egp, egpInput, id, instant, instantInput, note, pageOf, pageQuery } from './fields.js';
import { fileKey } from './media.js';

export const Order = z.object({
  id,
  /** The platform's own number, which the store knows the order by. */
  externalId: z.string(),
  storeName: z.string(),
  storeAddress: z.string().nullable(),
  storePhone: z.string().nullable(),
  storeLat: z.number(),
  storeLng: z.number(),
  dropLat: z.number(),
  dropLng: z.number(),
  dropAddress: z.string(),
  dropNote: z.string().nullable(),
  customerPhone: z.string().nullable(),
  distanceKm: z.number(),
  earningEgp: egp,
  commissionEgp: egp,
  /** What the captain keeps: the earning less the commission. */
  netEarningEgp: egp,
  cashToStoreEgp: egp,
  cashToCollectEgp: egp,
  /** What the captain collected on delivery, or was refunded on return. */
  cashConfirmedEgp: egp.nullable(),
  items: z.array(z.object({ name: z.string(), qty: z.number() })),
  weightKg: z.number(),
  status: z.enum(ORDER_STATUSES),
  captainId: id.nullable(),
  shiftBookingId: id.nullable(),
  pickupPhotoKey: z.string().nullable(),
  dropPhotoKey: z.string().nullable(),
  returnPhotoKey: z.string().nullable(),
  waitStartedAt: instant.nullable(),
  callsCount: z.int(),
  /** Also set on an order that is being returned because it was cancelled after pickup. */
  cancelledAt: instant.nullable(),
  cancelReason: z.string().nullable(),
  createdAt: instant,
  acceptedAt: instant.nullable(),
  closedAt: instant.nullable(),
});

export const routes = {
  listOrders: {
    method: 'get',
    path: '/orders',
    auth: 'captain',
    summary: "The captain's orders, newest first",
    query: pageQuery,
    response: pageOf(Order),
  },
  getOrder: {
    method: 'get',
    path: '/orders/:id',
    auth: 'captain',
    summary: "One of the captain's orders",
    params: byId,
    response: Order,
  },
  takeStep: {
    method: 'post',
    path: '/orders/:id/steps',
    auth: 'captain',
    summary: 'Move an order to its next status',
    params: byId,
    body: z.object({
      status: z.enum(ORDER_STATUSES).exclude(['offered', 'accepted', 'cancelled']),
      fileKey: fileKey.nullish(),
      cashEgp: egpInput.nullish(),
      note: note.nullish(),
      occurredAt: instantInput.nullish(),
    }),
    response: Order,
  },
  recordCall: {
    method: 'post',
    path: '/orders/:id/calls',
    auth: 'captain',
    summary: 'Record one call to the customer',
    params: byId,
    body: z.object({ occurredAt: instantInput.nullish() }),
    response: Order,
  },
};
