import { egpInput, note } from '@sekka/core/contract/fields.js';
import { inPiastres, parseAmount, sumEgp, toEgp, toPiastres } from '@sekka/core/rules/money.js';
import { closingRows } from '@sekka/core/rules/orders/orderMoney.js';
import { cashDiffers, expectedCashEgp, isActive, isCompletion } from '@sekka/core/rules/orders/orderSteps.js';
import * as z from 'zod';

const BANKNOTES = [50, 100, 200];

/** The sums in large notes that a customer is likely to hand over, smallest first. */
export const likelyPayments = (dueEgp) =>
  [...new Set(BANKNOTES.map((banknote) => Math.ceil(dueEgp / banknote) * banknote))].filter((egp) => egp > dueEgp);

/** Negative when the customer has handed over too little. */
export const changeDue = (dueEgp, handedEgp) => sumEgp([handedEgp, -dueEgp]);

/** Pounds as the captain typed them. */
export const typedEgp = z
  .string()
  .transform((text, context) => {
    const { piastres, error } = parseAmount(text);
    if (error) context.addIssue({ code: 'custom', message: error });
    return error ? z.NEVER : toEgp(piastres);
  })
  .pipe(egpInput);

/** The form that confirms the cash of a closing step. */
export const cashForm = (order, status) =>
  z.object({ cashEgp: typedEgp, note }).refine((form) => form.note || !cashDiffers(order, { ...form, status }), {
    message: 'cash_note_required',
    path: ['note'],
  });

/** How the order really ended for this captain. One that reads as cancelled may have been delivered or returned. */
export function endingOf({ status, steps, settledAs }) {
  const stage = settledAs ?? steps.find(isCompletion);
  return status === 'cancelled' && isCompletion(stage) ? stage : status;
}

/** Support has judged the cash of an order that it settled, so nothing of it is missing. */
function cashOf(order, status) {
  const expectedEgp = expectedCashEgp(order, status);
  const confirmedEgp = order.cashConfirmedEgp ?? expectedEgp;
  return inPiastres({ confirmedEgp, expectedEgp: order.settledAs ? confirmedEgp : expectedEgp });
}

/** What a finished order does to the wallet. Until the pay `isPosted`, it is that of the offer. */
export function moneyOf(order, isPosted) {
  const ending = endingOf(order);
  const isPaidInFull = isCompletion(ending) && !order.underReview;
  const status = isPaidInFull ? ending : 'cancelled';
  const payEgp = isPaidInFull ? (isPosted && order.paidEgp) || order.netEarningEgp : (order.paidEgp ?? 0);
  const waitEgp = isPaidInFull && !order.waitUnconfirmed ? order.waitPayEgp : 0;

  const terms = { ...inPiastres(order), status, earnedPiastres: toPiastres(payEgp), commissionPct: 0 };
  const cashRows = closingRows(terms, isPaidInFull && cashOf(order, status))
    .filter(({ type }) => type === 'cash_adjust')
    .map(({ reason, amountPiastres }) => ({ reason, egp: toEgp(amountPiastres) }));
  const rows = [{ reason: status, egp: payEgp }, { reason: 'waiting', egp: waitEgp }, ...cashRows];
  return {
    keptEgp: sumEgp([payEgp, waitEgp]),
    rows: rows.filter(({ egp }) => egp !== 0),
    totalEgp: sumEgp(rows.map(({ egp }) => egp)),
  };
}

/** What the captain keeps of an order with its waiting pay, or will keep once it is finished. */
export const keptEgpOf = (order) => (isActive(order) ? order.netEarningEgp : moneyOf(order, true).keptEgp);
