import * as z from 'zod';
import { byId, id, instant, pageOf } from '../fields.js';
import { BoardCaptain } from './board.js';

/** Why a captain cannot be offered an order. */
const NOT_A_CANDIDATE = [
  ...['on_delivery', 'on_break', 'silent', 'mocked', 'has_this_offer', 'has_offer'],
  ...['passed', 'cannot_carry', 'too_far', 'cannot_front', 'cash_limit'],
];

const Candidate = BoardCaptain.pick({ id: true, name: true, vehicleType: true, areaId: true, checkedIn: true }).extend({
  /** The distance to the store. It is null until the captain's first position. */
  km: z.number().nullable(),
  reason: z.enum(NOT_A_CANDIDATE).nullable(),
});

const forSupport = { auth: 'staff', roles: ['support'] };

export const routes = {
  opsListCandidates: {
    ...forSupport,
    method: 'get',
    path: '/ops/orders/:id/candidates',
    summary:
      'The captains near a waiting order, by distance: those who can be offered it, then the others with a reason',
    params: byId,
    response: pageOf(Candidate),
  },
  opsOfferOrder: {
    ...forSupport,
    method: 'post',
    path: '/ops/orders/:id/offer',
    summary: 'Offer a waiting order to a captain, in place of any offer that is out',
    params: byId,
    body: z.object({ captainId: id }),
    response: z.object({ id, orderId: id, captainId: id, sentAt: instant, expiresAt: instant }),
  },
};

export const errors = {
  order_not_waiting: {
    status: 409,
    en: 'This order is no longer looking for a captain.',
    ar: 'الطلب ده مبقاش بيدوّر على كابتن.',
  },
  not_a_candidate: {
    status: 409,
    en: 'This captain cannot be offered the order now. Choose another from the list.',
    ar: 'الطلب مينفعش يتعرض على الكابتن ده دلوقتي. اختار كابتن تاني من القايمة.',
  },
  no_offers_in_maintenance: {
    status: 409,
    en: 'The app is closed for maintenance, so no captain would see the offer.',
    ar: 'التطبيق مقفول للصيانة، فمفيش كابتن هيشوف الطلب.',
  },
};
