import * as z from 'zod';
import { id, instant, pageOf, pageQuery } from './fields.js';

export const PROMOTION_ARTS = ['coins', 'gift', 'clock', 'helmet', 'fuel'];
/** The topics of the app that a promotion's button may open. */
export const PROMOTION_LINKS = ['shifts', 'wallet', 'invite'];

export const Promotion = z.object({
  id,
  titleAr: z.string(),
  titleEn: z.string(),
  textAr: z.string(),
  textEn: z.string(),
  art: z.enum(PROMOTION_ARTS),
  linkTo: z.enum(PROMOTION_LINKS).nullable(),
  startsAt: instant,
  endsAt: instant,
});

export const routes = {
  listPromotions: {
    method: 'get',
    path: '/promotions',
    auth: 'captain',
    summary: "The platform's promotions that are running in the captain's area, ending soonest first",
    query: pageQuery,
    response: pageOf(Promotion),
  },
};

export const framesToApp = { promotions_changed: z.object({}) };
