import * as z from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { byId, egp, egpInput, id, instant, text } from '../fields.js';
import { WalletTxn } from '../wallet.js';

export const CORRECTION_TYPES = ['earning', 'bonus', 'cash_adjust'];

const someEgp = egpInput.min(0.01);
const signedEgp = z
  .number()
  .min(-LIMITS.amountEgp)
  .max(LIMITS.amountEgp)
  .refine((amount) => someEgp.safeParse(Math.abs(amount)).success, 'invalid_amount');

export const routes = {
  opsPostCorrection: {
    method: 'post',
    path: '/ops/captains/:id/adjustments',
    auth: 'staff',
    roles: ['finance'],
    summary: 'Add to a wallet or take from it, with a note that the captain reads',
    status: 201,
    params: byId,
    body: z.object({
      type: z.enum(CORRECTION_TYPES),
      amountEgp: signedEgp,
      note: text(LIMITS.noteLength),
      orderId: id.nullish(),
      bookingId: id.nullish(),
    }),
    response: WalletTxn,
  },
  platformTip: {
    method: 'post',
    path: '/platform/orders/:id/tip',
    auth: 'platform',
    summary: "Pass the customer's tip to the captain who delivered. An order takes one, and a repeat changes nothing",
    params: byId,
    body: z.object({ amountEgp: someEgp }),
    response: z.object({ orderId: id, amountEgp: egp, createdAt: instant }),
  },
};

export const errors = {
  tip_before_delivery: {
    status: 409,
    en: 'Only a delivered order takes a tip.',
    ar: 'الإكرامية بتتضاف بس على طلب اتسلّم.',
  },
  already_tipped: {
    status: 409,
    en: 'This order already has a tip of {{amountEgp}}\u00a0EGP.',
    ar: 'الطلب ده عليه إكرامية {{amountEgp}}\u00a0ج.م قبل كده.',
  },
  tip_has_no_captain: {
    status: 409,
    en: 'The captain who delivered this order has deleted their account.',
    ar: 'الكابتن اللي سلّم الطلب ده مسح حسابه.',
  },
};
