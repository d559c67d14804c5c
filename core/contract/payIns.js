import * as z from 'zod';
import { egp, egpInput, id, instant, pageOf, pageQuery, text } from './fields.js';

export const PAY_IN_STATUSES = ['waiting', 'confirmed', 'rejected'];

export const PayIn = z.object({
  id,
  captainId: id,
  amountEgp: egp,
  status: z.enum(PAY_IN_STATUSES),
  /** Why finance turned it down. */
  reason: z.string().nullable(),
  createdAt: instant,
  decidedAt: instant.nullable(),
});

export const PayInInput = z.object({ amountEgp: egpInput.min(0.01), photoKey: text(200) });

export const routes = {
  sendPayIn: {
    method: 'post',
    path: '/pay-ins',
    auth: 'captain',
    summary: 'Say that cash was paid in, with a photo of the receipt. The wallet moves when finance confirms it',
    status: 201,
    body: PayInInput,
    response: PayIn,
  },
  listPayIns: {
    method: 'get',
    path: '/pay-ins',
    auth: 'captain',
    summary: "The captain's pay-ins, newest first",
    query: pageQuery,
    response: pageOf(PayIn),
  },
};

export const errors = {
  too_many_pay_ins: {
    status: 409,
    en: '{{limit}} of your receipts are still being checked. Send this one when they are done.',
    ar: 'لسه بنراجع {{limit}} إيصالات ليك. ابعت ده لما يخلصوا.',
  },
};

/** To the captain and to finance: a pay-in was sent or decided. */
export const framesToApp = { pay_in: z.object({}) };
