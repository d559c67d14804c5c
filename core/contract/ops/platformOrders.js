import * as z from 'zod';
import { LIMITS } from '../../rules/limits.js';
import {
  anyPhone,
  byId,
  egpInput,
  id,
  instant,
  latitude,
  longitude,
  note,
  optionalText,
  phone,
  text,
} from '../fields.js';
import { Order } from '../orders.js';

/** Left out, null and blank all mean that there is none. */
const orNone = (field) =>
  z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), field.nullable()).default(null);

export const NewOrder = z.object({
  externalId: z.preprocess((value) => (Number.isSafeInteger(value) ? String(value) : value), text(100)),
  storeName: text(200),
  storeAddress: orNone(optionalText(500)),
  storePhone: orNone(phone),
  storeLat: latitude,
  storeLng: longitude,
  dropLat: latitude,
  dropLng: longitude,
  dropAddress: text(500),
  dropNote: orNone(note),
  customerPhone: anyPhone,
  distanceKm: z.number().min(0).max(2000),
  earningEgp: egpInput,
  cashToStoreEgp: egpInput,
  cashToCollectEgp: egpInput,
  items: z.array(z.object({ name: text(200), qty: z.number().positive().max(100_000) })).max(LIMITS.orderItems),
  weightKg: z.number().min(0).max(1000),
});

export const Position = z.object({ lat: z.number(), lng: z.number(), seenAt: instant });

export const PlatformOrder = Order.omit({ released: true }).extend({
  areaId: id,
  /** 1 when the order is created, and one more with each status. */
  sequence: z.int(),
});

export const withReason = z.object({ reason: orNone(note) });

export const routes = {
  platformCreateOrder: {
    method: 'post',
    path: '/platform/orders',
    auth: 'platform',
    summary: 'Post an order. The same `externalId` and body give the same order; another body is refused',
    status: 201,
    body: NewOrder,
    response: PlatformOrder,
  },
  platformGetOrder: {
    method: 'get',
    path: '/platform/orders/:id',
    auth: 'platform',
    summary: "An order, with its captain's position while it is active",
    params: byId,
    response: PlatformOrder.extend({ captainPosition: Position.nullable() }),
  },
  platformCancelOrder: {
    method: 'post',
    path: '/platform/orders/:id/cancel',
    auth: 'platform',
    summary: 'Cancel an order. After pickup it goes back to the store',
    params: byId,
    body: withReason,
    response: PlatformOrder,
  },
};

export const errors = {
  external_id_taken: {
    status: 409,
    en: 'An order with that number already exists, with other details.',
    ar: 'فيه طلب بنفس الرقم ده وبيانات مختلفة.',
  },
};
