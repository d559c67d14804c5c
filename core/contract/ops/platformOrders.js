import * as z from 'zod';
import { parseDeliveryCode } from '../../rules/orders/deliveryCode.js';
import { LIMITS } from '../../rules/limits.js';
import { ORDER_STATUSES, VEHICLE_TYPES } from '../enums.js';
import {
  byId,
  dateInput,
  egpInput,
  id,
  instant,
  instantInput,
  latitude,
  longitude,
  note,
  optionalText,
  pageOf,
  pageQuery,
  phoneText,
  text,
  typed,
} from '../fields.js';
import { SharedOrder } from '../orders.js';

/** Left out, null and blank all mean that there is none. */
const orNone = (field) =>
  z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), field.nullable()).default(null);

const orWholeNumber = (field) => z.preprocess((value) => (Number.isSafeInteger(value) ? String(value) : value), field);

const asShortText = (value) => (typeof value === 'string' ? value : JSON.stringify(value ?? null)).slice(0, 200);

export const NewOrder = z.object({
  externalId: orWholeNumber(text(100)),
  storeName: text(200),
  storeAddress: orNone(optionalText(500)),
  /** Its first number that can be dialled is kept. Whatever it holds, the order is taken. */
  storePhone: z.preprocess(asShortText, orNone(phoneText)),
  storeLat: latitude,
  storeLng: longitude,
  dropLat: latitude,
  dropLng: longitude,
  dropAddress: text(500),
  dropNote: orNone(note),
  customerPhone: orWholeNumber(phoneText),
  distanceKm: z.number().min(0).max(2000),
  earningEgp: egpInput,
  cashToStoreEgp: egpInput,
  cashToCollectEgp: egpInput,
  items: z.array(z.object({ name: text(200), qty: z.number().positive().max(100_000) })).max(LIMITS.orderItems),
  weightKg: z.number().min(0).max(1000),
  customerName: orNone(optionalText(100)),
  /** When the store will have the order ready. */
  readyAt: orNone(instantInput),
  /** When the customer was promised it. */
  deliverBy: orNone(instantInput),
  /** What the customer tells the captain at the door. No reply holds it. */
  deliveryCode: orNone(orWholeNumber(typed(parseDeliveryCode, 'invalid_delivery_code'))),
});

export const Position = z.object({ lat: z.number(), lng: z.number(), seenAt: instant });

export const PlatformOrder = SharedOrder.extend({
  areaId: id,
  /** 1 when the order is created, and one more with each status. */
  sequence: z.int(),
  /** The customer's page for this order. Whoever has the link can open it, until a day after the order closes. */
  trackingUrl: z.string(),
});

/** Each of these is null unless a captain has the order in hand. */
export const OrderProgress = z.object({
  captain: z
    .object({ firstName: z.string().nullable(), phone: z.string().nullable(), vehicleType: z.enum(VEHICLE_TYPES) })
    .nullable(),
  captainPosition: Position.nullable(),
  /** When the captain should reach the customer. It is also null on the way back to the store. */
  etaAt: instant.nullable(),
});

const dateOrTime = z.union([dateInput, instantInput], 'invalid_date');

/** `from` and `to` are Cairo dates or exact times, and both ends are included. */
export const orderFilters = { status: z.enum(ORDER_STATUSES), from: dateOrTime, to: dateOrTime };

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
  platformListOrders: {
    method: 'get',
    path: '/platform/orders',
    auth: 'platform',
    summary: 'Orders, newest first. `from` and `to` bound when they were posted: Cairo dates or times, both included',
    query: pageQuery.extend(z.object({ externalId: text(100), ...orderFilters }).partial().shape),
    response: pageOf(PlatformOrder),
  },
  platformGetOrder: {
    method: 'get',
    path: '/platform/orders/:id',
    auth: 'platform',
    summary: 'An order and, while it is active, its captain, their position and the estimated arrival',
    params: byId,
    response: PlatformOrder.extend(OrderProgress.shape),
  },
  platformGetOrderPhoto: {
    method: 'get',
    path: '/platform/orders/:id/photos/:kind',
    auth: 'platform',
    summary: "The captain's photo of the pickup, the drop-off or the return, for as long as photos are kept",
    params: byId.extend({ kind: z.enum(['pickup', 'drop', 'return']) }),
    produces: 'image/jpeg',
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
  phone_without_area_code: {
    status: 400,
    sentAs: 'invalid_phone',
    en: 'A landline needs its area code, such as 02 for Cairo and Giza.',
    ar: 'الرقم الأرضي محتاج كود المحافظة، زي 02 للقاهرة والجيزة.',
  },
  invalid_foreign_phone: {
    status: 400,
    sentAs: 'invalid_phone',
    en: 'No country has that code with a number of that length.',
    ar: 'كود الدولة غلط، أو عدد الأرقام مش مظبوط للدولة دي.',
  },
  unreadable_phone: {
    status: 400,
    sentAs: 'invalid_phone',
    en: 'That cannot be dialled. Give a mobile, a landline with its area code, or a foreign number that starts with +.',
    ar: 'الرقم ده مينفعش نتصل بيه. اكتب موبايل، أو أرضي بكود المحافظة، أو رقم دولي بيبدأ بـ +.',
  },
  store_swapped: {
    status: 422,
    sentAs: 'outside_service_area',
    en: 'The store is outside every open area. Its latitude and longitude look swapped.',
    ar: 'المحل برّه كل المناطق المفتوحة. شكل خط العرض وخط الطول معكوسين.',
  },
  drop_at_zero: {
    status: 400,
    en: 'The drop-off is at 0,0, far from the store. That usually means that its position was never set.',
    ar: 'مكان التسليم 0,0 وده بعيد عن المحل. غالباً المكان متحدّدش.',
  },
  drop_swapped: {
    status: 400,
    en: 'The drop-off is {{straightKm}} km from the store. Its latitude and longitude look swapped.',
    ar: 'مكان التسليم على بعد {{straightKm}} كم من المحل. شكل خط العرض وخط الطول معكوسين.',
  },
  drop_too_far: {
    status: 400,
    en: 'The drop-off is {{straightKm}} km from the store in a straight line, too far for a distance of {{distanceKm}} km. Correct one of the two.',
    ar: 'مكان التسليم على بعد {{straightKm}} كم من المحل في خط مستقيم، والمسافة المكتوبة {{distanceKm}} كم. صحّح المكان أو المسافة.',
  },
  order_exists: {
    status: 409,
    sentAs: 'external_id_taken',
    en: 'An order with this number already exists, so no new one was created.',
    ar: 'فيه طلب بالرقم ده بالفعل، فمعملناش طلب جديد.',
  },
  order_was_cancelled: {
    status: 409,
    sentAs: 'external_id_taken',
    en: 'The order with this number was cancelled. To send it again, give it another number or leave this empty.',
    ar: 'الطلب اللي بالرقم ده اتلغى. عشان تبعته تاني، اكتب رقم جديد أو سيب الخانة فاضية.',
  },
  invalid_delivery_code: {
    status: 400,
    en: 'A delivery code is 2 to 12 digits or Latin letters.',
    ar: 'كود التسليم من 2 لـ 12 رقم أو حرف إنجليزي.',
  },
  ready_too_far_ahead: {
    status: 400,
    en: 'An order can be ready at most 7 days from now.',
    ar: 'ميعاد تجهيز الطلب لازم يكون خلال 7 أيام.',
  },
  promised_before_ready: {
    status: 400,
    en: 'The order is promised to the customer before the store has it ready.',
    ar: 'ميعاد التسليم للعميل قبل ميعاد تجهيز الطلب.',
  },
  external_id_taken: {
    status: 409,
    en: 'An order with that number already exists, with other details.',
    ar: 'فيه طلب بنفس الرقم ده وبيانات مختلفة.',
  },
};
