import * as z from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { byId, done, id, instantInput, pageOf, pageQuery, text } from '../fields.js';
import { Promotion } from '../promotions.js';

/** What fits on a card of the carousel on the smallest phone. */
const TITLE_LENGTH = 45;

const OpsPromotion = Promotion.extend({ areaIds: z.array(id) });

export const PromotionInput = z
  .object({
    titleAr: text(TITLE_LENGTH),
    titleEn: text(TITLE_LENGTH),
    textAr: text(LIMITS.noteLength),
    textEn: text(LIMITS.noteLength),
    art: Promotion.shape.art,
    linkTo: Promotion.shape.linkTo.default(null),
    startsAt: instantInput,
    endsAt: instantInput,
    /** None means every area. */
    areaIds: z.array(id).max(LIMITS.pageRows).default([]),
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, { message: 'promotion_ends_first', path: ['endsAt'] });

const all = { auth: 'staff', roles: ['support'], path: '/ops/promotions' };
const one = { ...all, path: '/ops/promotions/:id', params: byId };

export const routes = {
  opsListPromotions: {
    ...all,
    method: 'get',
    summary: 'Every promotion of the carousel, the last to end first',
    query: pageQuery,
    response: pageOf(OpsPromotion),
  },
  opsCreatePromotion: {
    ...all,
    method: 'post',
    summary: 'Publish a promotion between two times',
    status: 201,
    body: PromotionInput,
    response: OpsPromotion,
  },
  opsUpdatePromotion: {
    ...one,
    method: 'put',
    summary: 'Change a promotion',
    body: PromotionInput,
    response: OpsPromotion,
  },
  opsDeletePromotion: { ...one, method: 'delete', summary: 'Take a promotion down', response: done },
};

export const errors = {
  promotion_already_ended: {
    status: 400,
    en: 'That end has already passed, so no captain would see this promotion.',
    ar: 'ميعاد النهاية ده فات، فمفيش كابتن هيشوف العرض.',
  },
  promotion_ends_first: { status: 400, en: 'The end must come after the start.', ar: 'النهاية لازم تبقى بعد البداية.' },
};
