import * as z from 'zod';
import { tidy } from '../rules/typing.js';
import { Break } from './breaks.js';
import { Captain } from './captain.js';
import { LANGUAGES, THEMES, VEHICLE_TYPES } from './enums.js';
import { egpInput, id, instant, latitude, longitude, optionalText } from './fields.js';
import { Offer } from './offers.js';
import { Order } from './orders.js';

export const State = z.object({
  captain: Captain,
  offer: Offer.nullable(),
  order: Order.nullable(),
  break: Break.nullable(),
  /** The orders, other than `order`, with news that the captain has not acknowledged. Oldest first. */
  news: z.array(Order).default([]),
  /** When this was read. Of two states that cross on the network, the later one holds. */
  at: instant,
});

export const fullName = optionalText(80)
  .overwrite((value) => tidy(value).replace(/\s+/g, ' '))
  .refine((name) => name.match(/[\p{Lu}\p{Ll}\p{Lo}]/gu)?.length >= 2, 'invalid_name');

export const routes = {
  getMe: { method: 'get', path: '/me', auth: 'captain', summary: 'The signed-in captain', response: Captain },
  updateMe: {
    method: 'patch',
    path: '/me',
    auth: 'captain',
    summary: 'Change the profile, the area or a preference',
    body: z
      .object({
        name: fullName,
        vehicleType: z.enum(VEHICLE_TYPES),
        governorateId: z.int().min(1).max(27),
        areaId: id,
        language: z.enum(LANGUAGES),
        theme: z.enum(THEMES),
        offlineAfterOrder: z.boolean(),
        maxFrontEgp: egpInput.nullable(),
      })
      .partial(),
    response: Captain,
  },
  getState: { method: 'get', path: '/me/state', auth: 'captain', summary: 'What a reconnect needs', response: State },
  setAvailability: {
    method: 'put',
    path: '/me/availability',
    auth: 'captain',
    summary: 'Go online or offline',
    body: z.object({ availability: z.enum(['online', 'offline']) }),
    response: Captain,
  },
};

export const framesToServer = {
  location: z.object({
    lat: latitude,
    lng: longitude,
    /** In metres. */
    accuracy: z.number().nullish(),
    mocked: z.boolean().nullish(),
    /** How long ago the fix was taken. The limit is about 30 years, which keeps the time storable. */
    ageMs: z.number().max(1e12).nullish(),
  }),
};
export const framesToApp = { status: State };

export const errors = {
  invalid_name: { status: 400, en: 'Enter your full name, as on your ID.', ar: 'اكتب اسمك بالكامل زي البطاقة.' },
  area_not_in_governorate: {
    status: 400,
    en: 'That area is in another governorate.',
    ar: 'المنطقة دي في محافظة تانية.',
  },
  not_approved: {
    status: 403,
    en: 'You can work once your application is approved.',
    ar: 'هتقدر تشتغل أول ما طلبك يتقبل.',
  },
  suspended: {
    status: 403,
    en: 'Your account is suspended. Support can tell you more.',
    ar: 'حسابك موقوف. كلّم الدعم عشان تعرف أكتر.',
  },
  training_required: { status: 403, en: 'Finish the training first.', ar: 'خلّص التدريب الأول.' },
  on_delivery: { status: 409, en: 'Finish your current delivery first.', ar: 'خلّص الطلب اللي معاك الأول.' },
  name_locked: {
    status: 409,
    en: 'Your name matches your ID. Ask support to correct it.',
    ar: 'اسمك مربوط ببطاقتك. كلّم الدعم عشان تصحّحه.',
  },
  vehicle_locked: {
    status: 409,
    en: 'Your vehicle matches your documents. Ask support to change it.',
    ar: 'مركبتك مربوطة بأوراقك. كلّم الدعم عشان تغيّرها.',
  },
};
