import * as z from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { compact, tidy } from '../../rules/typing.js';
import { byId, egp, egpInput, note, optionalText, pageOf, pageQuery, text } from '../fields.js';
import { PAY_IN_STATUSES, PayIn } from '../payIns.js';
import { WalletTxn } from '../wallet.js';

const amountEgp = egpInput.min(0.01);
const receipt = optionalText(100).overwrite(tidy).refine(compact, 'required');

const QueuedPayIn = PayIn.extend({
  captainName: z.string().nullable(),
  /** What the captain was asked to write on the payment. */
  reference: z.string(),
  balanceEgp: egp,
  /** This captain sent or was credited the same amount around the same time. */
  mayBeRepeat: z.boolean(),
});

const finance = { auth: 'staff', roles: ['finance'] };
const financeWrite = { ...finance, method: 'post', params: byId };

export const routes = {
  opsRecordDeposit: {
    ...financeWrite,
    path: '/ops/captains/:id/deposits',
    summary: 'Record cash that a captain has handed in. A receipt counts once',
    status: 201,
    body: z.object({ amountEgp, receipt }),
    response: WalletTxn,
  },
  opsReverseDeposit: {
    ...financeWrite,
    path: '/ops/deposits/:id/reverse',
    summary: 'Take a deposit back out, once. A transfer of it that is not yet in a batch is called off',
    body: z.object({ note: note.nullish() }),
    response: WalletTxn,
  },
  opsListPayIns: {
    ...finance,
    method: 'get',
    path: '/ops/pay-ins',
    summary: 'Receipts that captains have sent: the waiting ones oldest first, the others newest first',
    query: pageQuery.extend({ status: z.enum(PAY_IN_STATUSES).default('waiting') }),
    response: pageOf(QueuedPayIn),
  },
  opsGetPayInPhoto: {
    ...finance,
    method: 'get',
    path: '/ops/pay-ins/:id/photo',
    summary: 'The photo of the receipt',
    params: byId,
    produces: 'image/jpeg',
  },
  opsConfirmPayIn: {
    ...financeWrite,
    path: '/ops/pay-ins/:id/confirm',
    summary: 'Record a pay-in as a deposit. Give `amountEgp` if another amount arrived',
    body: z.object({ amountEgp: amountEgp.optional(), receipt: receipt.optional() }),
    response: PayIn,
  },
  opsRejectPayIn: {
    ...financeWrite,
    path: '/ops/pay-ins/:id/reject',
    summary: 'Turn a pay-in down, with a reason that the captain reads',
    body: z.object({ reason: text(LIMITS.noteLength) }),
    response: PayIn,
  },
};

export const errors = {
  receipt_used: {
    status: 409,
    en: 'A deposit with that receipt number is already recorded.',
    ar: 'فيه توريد متسجّل قبل كده بنفس رقم الإيصال.',
  },
  receipt_unclear: {
    status: 409,
    en: 'Receipt {{receipt}} is already recorded, and this differs from it only by a dash or a space. If it is another receipt, add its book or branch to the number.',
    ar: 'الإيصال {{receipt}} متسجّل قبل كده، والفرق بينه وبين ده شرطة أو مسافة بس. لو ده إيصال تاني، ضيف لرقمه اسم الدفتر أو الفرع.',
  },
  pay_in_decided: {
    status: 409,
    en: 'Someone has already decided on this receipt.',
    ar: 'فيه حد خد قرار في الإيصال ده قبل كده.',
  },
  pay_in_waiting: {
    status: 409,
    en: 'A receipt from this captain is waiting for finance.',
    ar: 'فيه إيصال من الكابتن ده مستني مراجعة الحسابات.',
  },
};
