import * as z from 'zod';
import { OFFER_RESPONSES } from './enums.js';
import { byId, id, instant } from './fields.js';
import { Order } from './orders.js';

export const Offer = z.object({
  id,
  orderId: id,
  captainId: id,
  sentAt: instant,
  expiresAt: instant,
  response: z.enum(OFFER_RESPONSES),
  order: Order,
});

const response = z.enum(['accepted', 'declined']);

export const routes = {
  answerOffer: {
    method: 'post',
    path: '/offers/:id/response',
    auth: 'captain',
    summary: 'Accept or decline an offer',
    params: byId,
    ownIdempotency: true,
    body: z.object({ response }),
    response: Offer,
  },
};

export const framesToServer = { offer_response: z.object({ offerId: id, response }) };
export const framesToApp = { offer: Offer, offer_expired: z.object({ id, missed: z.boolean() }) };

export const errors = {
  offer_expired: { status: 409, en: 'This offer is no longer available.', ar: 'الطلب ده مبقاش متاح.' },
  offer_answered: { status: 409, en: 'You have already answered this offer.', ar: 'انت رديت على الطلب ده قبل كده.' },
};
