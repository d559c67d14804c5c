import * as z from 'zod';
import { byId } from '../fields.js';
import { OrderDetail } from './orders.js';
import { NewOrder, PlatformOrder } from './platformOrders.js';

/** In a change, a field that is left out keeps its value, and null empties it. */
const leftAloneIfAbsent = ([name, field]) => [
  name,
  (field instanceof z.ZodDefault ? field.unwrap() : field).optional(),
];

const change = {
  method: 'patch',
  summary: "Change an open order. Its `externalId` and its store's details may be sent, but only as they are",
  params: byId,
  // A misspelt name is refused, since the caller would believe that the order had changed.
  body: z.strictObject(Object.fromEntries(Object.entries(NewOrder.shape).map(leftAloneIfAbsent))),
};

export const routes = {
  platformChangeOrder: { ...change, path: '/platform/orders/:id', auth: 'platform', response: PlatformOrder },
  opsChangeOrder: { ...change, path: '/ops/orders/:id', auth: 'staff', roles: ['support'], response: OrderDetail },
};

export const errors = {
  field_is_fixed: {
    status: 400,
    en: "An order's number and its store cannot be changed. Cancel it and create another.",
    ar: 'رقم الطلب وبيانات المحل مبيتغيّروش. الغي الطلب واعمل واحد جديد.',
  },
  pay_cannot_fall: {
    status: 409,
    en: 'A captain has accepted this order, so its earning cannot fall below {{earningEgp}} EGP.',
    ar: 'فيه كابتن قبل الطلب ده، فمينفعش الأجرة تقل عن {{earningEgp}} جنيه.',
  },
  store_already_paid: {
    status: 409,
    en: 'The order has been picked up, so the cash to the store cannot change.',
    ar: 'الكابتن استلم الطلب خلاص، فمينفعش نغيّر المبلغ اللي اتدفع للمحل.',
  },
};
