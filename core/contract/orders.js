import * as z from 'zod';
import { ORDER_STATUSES } from './enums.js';
import { byId, dateInput, egp, egpInput, id, instant, instantInput, note, pageOf, pageQuery } from './fields.js';
import { fileKey } from './media.js';

export const HAND_BACK_REASONS = [
  'not_ready',
  'store_closed',
  'too_big',
  'not_enough_cash',
  'vehicle_issue',
  'order_changed',
  'other',
];

/** What has happened to an order without its captain's doing. `instructionOf` says what they should do about it. */
export const ORDER_NEWS = ['cancelled', 'released', 'sent_back', 'yours_again', 'other_captain', 'settled'];

/** How far a captain really got with an order: no pay, the store's share, or all of it. */
export const SETTLEMENT_STAGES = ['accepted', 'at_store', 'delivered', 'returned'];

const status = z.enum(ORDER_STATUSES);
const orNull = (field) => field.nullable().default(null);
const orFalse = z.boolean().default(false);

/** What the platform says of an order. */
const OrderDetails = z.object({
  storeName: z.string(),
  storeAddress: z.string().nullable(),
  storePhone: z.string().nullable(),
  storeLat: z.number(),
  storeLng: z.number(),
  dropLat: z.number(),
  dropLng: z.number(),
  dropAddress: z.string(),
  dropNote: z.string().nullable(),
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  distanceKm: z.number(),
  earningEgp: egp,
  cashToStoreEgp: egp,
  cashToCollectEgp: egp,
  items: z.array(z.object({ name: z.string(), qty: z.number() })),
  weightKg: z.number(),
  readyAt: instant.nullable(),
  deliverBy: instant.nullable(),
});

/** The fields that the captain, the platform and staff all get. */
export const SharedOrder = OrderDetails.extend({
  id,
  /** The platform's own number, which the store knows the order by. */
  externalId: z.string(),
  customerName: orNull(z.string()),
  readyAt: orNull(instant),
  deliverBy: orNull(instant),
  /** 1 when the order is created, and one more with each change to its details. */
  revision: z.int().default(1),
  commissionEgp: egp,
  /** What the captain keeps: the earning less the commission. */
  netEarningEgp: egp,
  /** What the captain was paid once the order closed, after commission. A cancellation pays a share or nothing. */
  paidEgp: orNull(egp),
  /** The pay for waiting at the store. It is fixed at pickup, and reaches the wallet beside `paidEgp`. */
  waitPayEgp: egp.default(0),
  /** What the captain collected on delivery, or was refunded on return. */
  cashConfirmedEgp: egp.nullable(),
  status,
  captainId: id.nullable(),
  shiftBookingId: id.nullable(),
  pickupPhotoKey: z.string().nullable(),
  dropPhotoKey: z.string().nullable(),
  returnPhotoKey: z.string().nullable(),
  /** When the captain reached the store. */
  arrivedAt: orNull(instant),
  /** When the captain said that the store did not have the order ready. */
  notReadyAt: orNull(instant),
  pickedUpAt: orNull(instant),
  /** When the wait for a customer who does not answer began. */
  waitStartedAt: instant.nullable(),
  /** Calls made since arriving at the customer. */
  callsCount: z.int(),
  codeResult: orNull(z.enum(['matched', 'wrong', 'skipped'])),
  /** Also set on an order that was cancelled after pickup, and then returned or delivered. */
  cancelledAt: instant.nullable(),
  cancelReason: z.string().nullable(),
  /** The order reads as cancelled, but the captain had picked it up and still has to take it back. */
  returnDue: orFalse,
  /** Steps came after a cancellation or a release, and what they are worth is not yet settled. */
  underReview: orFalse,
  createdAt: instant,
  acceptedAt: instant.nullable(),
  closedAt: instant.nullable(),
});

/** An order as one captain sees it. It shows nothing of what another captain did with it. */
export const Order = SharedOrder.extend({
  commissionPct: z.number().default(0),
  /** The steps that this captain has sent, oldest first, late ones included. */
  steps: z.array(status).default([]),
  /** The order was taken from this captain or handed back, and now reads as cancelled to them. */
  released: orFalse,
  handBackReason: orNull(z.enum(HAND_BACK_REASONS)),
  /** The return was ordered by the platform or by operations. */
  sentBack: orFalse,
  /** An earlier captain turns out to have picked the order up. */
  goodsElsewhere: orFalse,
  /** The stage that operations settled this captain's pay at. */
  settledAs: orNull(z.enum(SETTLEMENT_STAGES)),
  /** Stays until the captain acknowledges it. */
  news: orNull(z.enum(ORDER_NEWS)),
  acceptedRevision: z.int().default(1),
  /** The old values of the details that have changed since the captain last acknowledged a revision. */
  changedFrom: orNull(OrderDetails.extend({ netEarningEgp: egp }).partial()),
  /** The minutes already waited at the store when `readyAt` was changed. The wait counts as no less than that. */
  waitedBeforeChangeMin: z.int().default(0),
  /** No position showed the captain at the store, so `waitPayEgp` is paid only if support agrees. */
  waitUnconfirmed: orFalse,
  /** An earlier captain was paid for handing this order back after a long wait. That is paid once for an order. */
  longWaitPaid: orFalse,
  /** The customer has a delivery code. The code itself never reaches the phone. */
  needsCode: orFalse,
  codeTriesLeft: z.int().default(0),
});

const typedCode = z.union([z.string(), z.int().transform(String)]);

const occurredAt = instantInput.nullish();

const captainsAction = (name, summary, fields) => ({
  method: 'post',
  path: `/orders/:id/${name}`,
  auth: 'captain',
  summary,
  params: byId,
  body: z.object(fields),
  response: Order,
});

/** The order itself shows that the action was taken, so no answer is stored and a repeat gets the order as it now is. */
const repeatableAction = (...definition) => ({ ...captainsAction(...definition), ownIdempotency: true });

export const routes = {
  listOrders: {
    method: 'get',
    path: '/orders',
    auth: 'captain',
    summary:
      "The captain's orders, released ones too, newest first. `from` and `to` are the Cairo dates on which they ended",
    query: pageQuery.extend({ from: dateInput.optional(), to: dateInput.optional() }),
    response: pageOf(Order),
  },
  getOrder: {
    method: 'get',
    path: '/orders/:id',
    auth: 'captain',
    summary: "One of the captain's orders, with the time of each status",
    params: byId,
    response: Order.extend({ timeline: z.array(z.object({ status, at: instant })).default([]) }),
  },
  takeStep: repeatableAction(
    'steps',
    'Move an order to its next status. A repeat changes nothing, and a step after a cancellation or release is kept',
    {
      status: status.exclude(['offered', 'accepted', 'cancelled']),
      fileKey: fileKey.nullish(),
      cashEgp: egpInput.nullish(),
      note: note.nullish(),
      occurredAt,
      /** The revision of the order that the captain saw. */
      revision: z.int().min(1).nullish(),
      /** The customer's delivery code, with `delivered`. A wrong one never refuses the step. */
      code: typedCode.nullish(),
    },
  ),
  recordCall: captainsAction('calls', 'Record one call to the customer', { occurredAt }),
  checkCode: captainsAction('code', "Try the customer's delivery code. `codeResult` says whether it matched", {
    code: typedCode.refine((code) => code.trim(), 'required'),
  }),
  sayNotReady: repeatableAction('not-ready', 'Say that the store does not have the order ready', { occurredAt }),
  handBack: repeatableAction('release', 'Hand the order back before pickup', {
    reason: z.enum(HAND_BACK_REASONS),
    note: note.nullish(),
    occurredAt,
  }),
  acknowledgeOrder: repeatableAction(
    'acknowledge',
    "Confirm having read an order's news, or its changes up to a revision",
    {
      news: z.string().max(50).nullish(),
      revision: z.int().min(1).nullish(),
    },
  ),
};

export const errors = {
  order_not_releasable: {
    status: 409,
    en: 'An order can be released or handed back only between accepting and pickup.',
    ar: 'الطلب ينفع يتسحب أو يتساب بس بعد ما يتقبل وقبل ما يتستلم.',
  },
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
