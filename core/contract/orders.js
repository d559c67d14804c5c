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
  /** What the captain was paid once the order closed, after commission. A cancellation pays a share or nothing. */
  paidEgp: egp.nullable().default(null),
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
  /** Calls made since arriving at the customer. */
  callsCount: z.int(),
  /** Also set on an order that is being returned because it was cancelled after pickup. */
  cancelledAt: instant.nullable(),
  cancelReason: z.string().nullable(),
  /** Operations took the order from this captain, to whom it now reads as cancelled. */
  released: z.boolean().default(false),
  /** Steps came after a cancellation or a release. They are kept, and support settles what they are worth. */
  underReview: z.boolean().default(false),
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
    summary: "One of the captain's orders, with the time of each status",
    params: byId,
    response: Order.extend({ timeline: z.array(z.object({ status: Order.shape.status, at: instant })).default([]) }),
  },
  takeStep: {
    method: 'post',
    path: '/orders/:id/steps',
    auth: 'captain',
    summary:
      'Move an order to its next status. A repeat changes nothing; a step after a cancellation is kept for review',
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

export const errors = {
  step_out_of_order: {
    status: 409,
    en: 'That is not the next step of this order.',
    ar: 'دي مش الخطوة اللي عليها الدور في الطلب ده.',
  },
  order_closed: { status: 409, en: 'This order is already finished.', ar: 'الطلب ده خلص خلاص.' },
  photo_required: { status: 400, en: 'Take a photo to finish this step.', ar: 'صوّر الطلب عشان تكمّل الخطوة دي.' },
  cash_note_required: {
    status: 400,
    en: 'The amount is not the one expected. Add a note that says why.',
    ar: 'المبلغ مختلف عن المطلوب. اكتب السبب.',
  },
  wait_not_over: {
    status: 409,
    en: 'You can return the order once the wait is over.',
    ar: 'هتقدر ترجّع الطلب لما وقت الانتظار يخلص.',
  },
  calls_required: {
    status: 409,
    en: 'Call the customer again before you return the order.',
    ar: 'اتصل بالعميل تاني قبل ما ترجّع الطلب.',
  },
};
