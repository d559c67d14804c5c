import * as z from 'zod';
import { parseIban, parseInstapay } from '../rules/wallet/payoutAccounts.js';
import { byId, dateInput, egp, id, instant, mobile, optionalText, pageOf, pageQuery, typed } from './fields.js';

export const PAYOUT_KINDS = ['instapay', 'mobile_wallet', 'bank'];
export const PENDING_TRANSFER_STATUSES = ['requested', 'processing'];
export const TRANSFER_RESULTS = ['paid', 'failed'];
export const TRANSFER_STATUSES = [...PENDING_TRANSFER_STATUSES, ...TRANSFER_RESULTS];

const PayoutMethod = z.object({
  captainId: id,
  kind: z.enum(PAYOUT_KINDS),
  handle: z.string().nullable(),
  bankName: z.string().nullable(),
  iban: z.string().nullable(),
});

export const PayoutMethodInput = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('instapay'), handle: typed(parseInstapay, 'invalid_instapay') }),
  z.object({ kind: z.literal('mobile_wallet'), handle: mobile }),
  z.object({ kind: z.literal('bank'), bankName: optionalText(80).nullish(), iban: typed(parseIban, 'invalid_iban') }),
]);

/** A payout method as it is shown. `masked` is null once its captain has been erased. */
const Destination = z.object({
  kind: z.enum(PAYOUT_KINDS),
  bankName: z.string().nullable(),
  masked: z.string().nullable(),
});

export const Transfer = z.object({
  id,
  captainId: id,
  /** What the captain receives. The fee is taken on top of it. */
  amountEgp: egp,
  feeEgp: egp,
  kind: z.enum(['weekly', 'next_day']),
  status: z.enum(TRANSFER_STATUSES),
  destination: Destination,
  arrivesOn: dateInput,
  reference: z.string().nullable(),
  failureReason: z.string().nullable(),
  /** It failed because we stopped it, when a deposit in it was reversed. */
  calledOff: z.boolean(),
  requestedAt: instant,
  settledAt: instant.nullable(),
});

const TransferQuote = z.object({
  balanceEgp: egp,
  feeEgp: egp,
  amountEgp: egp,
  arrivesOn: dateInput,
  /** When the free weekly transfer would arrive. */
  weeklyOn: z.iso.date(),
  destination: Destination.nullable(),
  pending: z.array(Transfer),
  /** The last transfer, if it failed and the captain has named no other account since. */
  lastFailure: Transfer.nullable(),
  /** The error that a request would get just now. */
  refusal: z.enum(['transfer_pending', 'balance_below_fee', 'payout_method_required']).nullable(),
});

export const routes = {
  getPayoutMethod: {
    method: 'get',
    path: '/payout-method',
    auth: 'captain',
    summary: 'Where transfers go, or null',
    response: PayoutMethod.nullable(),
  },
  setPayoutMethod: {
    method: 'put',
    path: '/payout-method',
    auth: 'captain',
    summary: 'Choose where new transfers go',
    body: PayoutMethodInput,
    response: PayoutMethod,
  },
  getTransferQuote: {
    method: 'get',
    path: '/transfer-quote',
    auth: 'captain',
    summary: 'What a next-day transfer would bring, and when',
    response: TransferQuote,
  },
  requestTransfer: {
    method: 'post',
    path: '/transfers',
    auth: 'captain',
    summary: 'Ask for a next-day transfer of the whole balance; with `quoted`, only if those figures still hold',
    status: 201,
    body: z.object({ quoted: TransferQuote.pick({ amountEgp: true, feeEgp: true, arrivesOn: true }).optional() }),
    response: Transfer,
  },
  listTransfers: {
    method: 'get',
    path: '/transfers',
    auth: 'captain',
    summary: "The captain's transfers, newest first",
    query: pageQuery,
    response: pageOf(Transfer),
  },
  getTransfer: {
    method: 'get',
    path: '/transfers/:id',
    auth: 'captain',
    summary: "One of the captain's transfers",
    params: byId,
    response: Transfer,
  },
};

export const errors = {
  invalid_instapay: {
    status: 400,
    en: 'Enter an address such as name@instapay, or a mobile number.',
    ar: 'اكتب عنوان زي name@instapay، أو رقم موبايل.',
  },
  invalid_iban: {
    status: 400,
    en: 'That IBAN is not right. It is EG and 27 digits: check each one.',
    ar: 'رقم الآيبان ده مش صح. هو EG وبعدها 27 رقم: راجعهم رقم رقم.',
  },
  payout_method_required: {
    status: 409,
    en: 'Add a payout method first, so that we know where to send the money.',
    ar: 'ضيف طريقة قبض الأول، عشان نعرف نبعت الفلوس فين.',
  },
  balance_below_fee: {
    status: 409,
    en: 'Your balance must be more than the fee of {{feeEgp}}\u00a0EGP.',
    ar: 'لازم رصيدك يبقى أكتر من الرسوم، وهي {{feeEgp}}\u00a0ج.م.',
  },
  transfer_pending: {
    status: 409,
    en: 'A transfer is still on its way. Wait until it has arrived.',
    ar: 'فيه تحويل لسه في الطريق. استنى لحد ما يوصل.',
  },
  quote_changed: {
    status: 409,
    en: 'The amount, the fee or the date has just changed. Check them and confirm again.',
    ar: 'المبلغ أو الرسوم أو الميعاد لسه متغيّرين. راجعهم وأكّد تاني.',
  },
};
