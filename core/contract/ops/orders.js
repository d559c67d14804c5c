import * as z from 'zod';
import { Captain } from '../captain.js';
import { ORDER_STATUSES } from '../enums.js';
import { byId, egp, egpInput, id, instant, optionalText, pageOf, pageQuery } from '../fields.js';
import { Offer } from '../offers.js';
import { Order, SETTLEMENT_STAGES } from '../orders.js';
import { NewOrder, orderFilters, OrderProgress, PlatformOrder, Position, withReason } from './platformOrders.js';

/** Each flag has an entry in the order's `flagDetails`, with the fields named here. Older orders have none. */
export const ORDER_FLAGS = [
  'far_arrival', // step, meters
  'mocked_location', // at
  'too_fast', // km, seconds, vehicleType
  'cash_difference', // expectedEgp, confirmedEgp
  'late_step', // step
  'two_captains',
  'old_revision', // step, seen, current
  'wrong_code', // tries
  'no_code',
  'wait_unconfirmed', // minutes
];

/** How an order ended. A `lost` one found no captain, and is not counted among the `cancelled`. */
export const ORDER_OUTCOMES = ['delivered', 'returned', 'cancelled', 'lost'];

const status = z.enum(ORDER_STATUSES);
const captainName = z.string().nullable();

export const OpsOrder = PlatformOrder.extend({
  /** This and `customerPhone` are null for finance. */
  trackingUrl: z.string().nullable(),
  customerErasedAt: instant.nullable(),
  captainName,
  statusAt: instant,
  /** Since when nobody has taken the order in time, or its captain has been silent for too long. */
  stuckAt: instant.nullable(),
  flags: z.array(z.enum(ORDER_FLAGS)),
  flagDetails: z.record(z.string(), z.record(z.string(), z.union([z.string(), z.number()]))),
  /** A captain who lost the order has its goods, or has handed them over. It is offered to nobody meanwhile. */
  goodsElsewhere: z.boolean(),
});

const changedValues = z.record(z.string(), z.unknown());

export const TimelineEntry = z.object({
  id: z.int(),
  /**
   * A release or a hand-back is the status `offered` with the captain who lost the order. Its kind is `released` where
   * the order went straight back to an earlier captain.
   */
  kind: z.enum([
    'status',
    'call',
    'late_step',
    'settled',
    'released',
    'not_ready',
    'wait_paid',
    'wait_refused',
    'changed',
  ]),
  /** With `changed`: the old and the new values. `hasCode` stands in for the delivery code. */
  change: z.object({ from: changedValues, to: changedValues }).nullable(),
  sequence: z.int().nullable(),
  status: status.nullable(),
  actor: z.enum(['platform', 'staff', 'captain', 'system']),
  captainId: id.nullable(),
  captainName,
  photoKey: z.string().nullable(),
  cashEgp: egp.nullable(),
  note: z.string().nullable(),
  /** Set on an arrival that was far from its pin. */
  metersAway: z.int().nullable(),
  occurredAt: instant,
  recordedAt: instant,
});

export const CashDifference = z.object({
  /** The order's id. */
  id,
  externalId: z.string(),
  storeName: z.string(),
  captainId: id,
  captainName,
  expectedEgp: egp,
  confirmedEgp: egp,
  /** What was held against the captain: 0 where they took more than expected. */
  shortfallEgp: egp,
  note: z.string().nullable(),
  status: z.enum(['open', 'released', 'upheld']),
  createdAt: instant,
  decidedAt: instant.nullable(),
});

const stage = z.enum(SETTLEMENT_STAGES);

/** One captain's part in an order. */
export const Trip = Order.pick({
  acceptedAt: true,
  steps: true,
  handBackReason: true,
  underReview: true,
  settledAs: true,
  paidEgp: true,
  cashConfirmedEgp: true,
  waitPayEgp: true,
  waitUnconfirmed: true,
}).extend({
  captainId: id,
  captainName,
  holdsOrder: z.boolean(),
  /** What the captain's app tells them to do. */
  instruction: z.enum(['pick_up', 'hold', 'deliver', 'take_back', 'await_review', 'leave', 'none']),
  /** Whether the captain's own steps say delivered or returned. */
  reportedEnd: stage.nullable(),
  /** The stages at which the trip can be settled now, and the cash that is assumed for the last two. */
  stages: z.array(stage),
  cashIfDeliveredEgp: egp,
  cashIfReturnedEgp: egp,
});

export const OrderDetail = OpsOrder.extend({
  ...OrderProgress.shape,
  hasCode: z.boolean(),
  captain: Captain.pick({ id: true, name: true, vehicleType: true })
    .extend({ phone: z.string().nullable() })
    .nullable(),
  cashDifference: CashDifference.nullable(),
  timeline: z.array(TimelineEntry),
  trips: z.array(Trip),
  offers: z.array(Offer.omit({ order: true }).extend({ captainName, missed: z.boolean() })),
  trail: z.array(Position.extend({ captainId: id, mocked: z.boolean() })),
});

const filters = z.object({
  ...orderFilters,
  q: optionalText(100),
  areaId: id,
  captainId: id,
  outcome: z.enum(ORDER_OUTCOMES),
  flag: z.enum(['any', ...ORDER_FLAGS]),
  /** Which of an order's times `from` and `to` apply to. It is `posted` unless given. */
  dated: z.enum(['posted', 'closed']),
});

const support = { auth: 'staff', roles: ['support'] };
const cashiers = { auth: 'staff', roles: ['support', 'finance'] };

const orderAction = (name, summary, body = withReason) => ({
  ...support,
  method: 'post',
  path: `/ops/orders/:id/${name}`,
  summary,
  params: byId,
  body,
  response: OrderDetail,
});

const cashDecision = (name, summary) => ({
  ...cashiers,
  method: 'post',
  path: `/ops/cash-differences/:id/${name}`,
  summary,
  params: byId,
  response: CashDifference,
});

export const routes = {
  opsListOrders: {
    ...cashiers,
    method: 'get',
    path: '/ops/orders',
    summary: "Orders, newest first. `q` is an order's number or id, a store's name, or a customer's name or phone",
    query: pageQuery.extend(filters.partial().shape),
    response: pageOf(OpsOrder),
  },
  opsGetOrder: {
    ...cashiers,
    method: 'get',
    path: '/ops/orders/:id',
    summary: 'An order with its timeline, offers, photos and trail',
    params: byId,
    response: OrderDetail,
  },
  opsCreateOrder: {
    ...support,
    method: 'post',
    path: '/ops/orders',
    summary: 'Create an order by hand. It is given a number if it has none',
    status: 201,
    body: NewOrder.extend({ externalId: optionalText(100).nullish() }),
    response: OrderDetail,
  },
  opsCancelOrder: orderAction('cancel', 'Cancel an order, as the platform would'),
  opsReleaseOrder: orderAction('release', 'Take an order from its captain before pickup, and look for another'),
  opsReturnOrder: orderAction('return', 'Send a picked-up order back to the store, with no wait'),
  opsSettleOrder: orderAction(
    'settle',
    'Pay a captain for the stage they really reached on a cancelled or released order, or close one that they cannot',
    withReason.extend({
      captainId: id,
      stage,
      /** What the captain collected or was refunded, where that is not the expected amount. */
      cashEgp: egpInput.nullish(),
    }),
  ),
  opsDecideWait: orderAction(
    'wait',
    'Pay or refuse a wait at the store that no position bears out',
    z.object({ captainId: id, pay: z.boolean() }),
  ),

  opsListCashDifferences: {
    ...cashiers,
    method: 'get',
    path: '/ops/cash-differences',
    summary: 'Orders that closed on another amount than expected, newest first',
    query: pageQuery.extend(CashDifference.pick({ status: true, captainId: true }).partial().shape),
    response: pageOf(CashDifference),
  },
  opsReleaseCashDifference: cashDecision('release', "Accept the captain's amount, and give back what was held"),
  opsUpholdCashDifference: cashDecision('uphold', 'Leave the shortfall with the captain. It can still be released'),
};

export const framesToApp = { order_changed: z.object({ id, areaId: id, status }) };

export const errors = {
  order_not_picked_up: {
    status: 409,
    en: 'This order has not been picked up. Cancel or release it instead.',
    ar: 'الطلب ده لسه متستلمش من المحل. الغيه أو اسحبه من الكابتن.',
  },
  order_still_open: {
    status: 409,
    en: 'The captain still has this order, so it can be settled only as delivered or returned.',
    ar: 'الطلب لسه مع الكابتن، فينفع يتسوّى بس على إنه اتسلّم أو رجع.',
  },
  nothing_to_settle: {
    status: 409,
    en: 'That captain has nothing left to settle on this order.',
    ar: 'الكابتن ده ملوش حاجة تتسوّى في الطلب ده.',
  },
  cash_already_counted: {
    status: 409,
    en: "The customer's cash is already in another captain's wallet. Settle this one with 0 collected.",
    ar: 'كاش العميل متسجّل خلاص على كابتن تاني. سوّي حساب ده بصفر.',
  },
  order_unsettled: {
    status: 409,
    en: 'This captain has an order that is still to be settled.',
    ar: 'الكابتن ده ليه طلب لسه حسابه متسوّاش.',
  },
  shortfall_released: { status: 409, en: 'That amount has already been released.', ar: 'المبلغ ده اتفك خلاص.' },
};
