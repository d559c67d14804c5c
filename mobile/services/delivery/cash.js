import { egpInput, note } from '@sekka/core/contract/fields.js';
import { inPiastres, parseAmount, sumEgp, sumOf, toEgp, toPiastres } from '@sekka/core/rules/money.js';
import { closingRows } from '@sekka/core/rules/orderMoney.js';
import { cashDiffers, expectedCashEgp } from '@sekka/core/rules/orderSteps.js';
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

/** What a finished order does to the wallet. Until the server has closed it, the pay is that of the offer. */
export function moneyOf(order) {
  const keptEgp = order.paidEgp ?? (order.status === 'cancelled' ? 0 : order.netEarningEgp);
  const expectedEgp = expectedCashEgp(order, order.status);
  const cash = expectedEgp !== null && inPiastres({ expectedEgp, confirmedEgp: order.cashConfirmedEgp });
  const rows = closingRows({ ...inPiastres(order), earnedPiastres: toPiastres(keptEgp), commissionPct: 0 }, cash);
  return {
    keptEgp,
    rows: rows.map(({ reason, amountPiastres }) => ({ reason, egp: toEgp(amountPiastres) })),
    totalEgp: toEgp(sumOf(rows, 'amountPiastres')),
  };
}
