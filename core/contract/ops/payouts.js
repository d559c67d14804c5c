import * as z from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { STAFF_ROLES } from '../enums.js';
import { byId, egp, id, instant, optionalText, pageOf, pageQuery } from '../fields.js';
import { TRANSFER_RESULTS, TRANSFER_STATUSES, Transfer } from '../transfers.js';

const Tally = z.object({ count: z.int(), totalEgp: egp });

const PayoutBatch = z.object({
  id,
  number: z.int(),
  transfersCount: z.int(),
  totalEgp: egp,
  /** How many of its transfers have no result yet. */
  pendingCount: z.int(),
  exportedBy: z.string(),
  createdAt: instant,
});

const ListedTransfer = Transfer.extend({
  captainName: z.string().nullable(),
  batchNumber: z.int().nullable(),
  /** The transfer before it to the same account failed. */
  failedLastTime: z.boolean(),
});

export const TransferResult = z.object({
  status: z.enum(TRANSFER_RESULTS),
  reference: optionalText(200).nullish(),
  /** Why it failed. The captain reads this. */
  reason: optionalText(200).nullish(),
});

const ImportReport = z.object({
  paid: Tally,
  failed: Tally,
  /** Rows whose result was recorded before, and rows with no result. */
  unchangedCount: z.int(),
  blankCount: z.int(),
  problemsCount: z.int(),
  /** The first hundred. `row` is the spreadsheet's row number. */
  problems: z.array(z.object({ row: z.int(), code: z.string(), message: z.string() })),
});

const finance = { auth: 'staff', roles: ['finance'] };
const resultsUpload = { ...finance, method: 'post', uploadBytes: LIMITS.payoutFileBytes, response: ImportReport };

export const routes = {
  opsGetPayouts: {
    ...finance,
    method: 'get',
    path: '/ops/payouts',
    summary: 'What is waiting to be exported, and what is waiting for its result',
    response: z.object({ requested: Tally, processing: Tally, nextPayoutAt: instant }),
  },
  opsListTransfers: {
    method: 'get',
    path: '/ops/transfers',
    auth: 'staff',
    roles: STAFF_ROLES,
    summary: 'Transfers, newest first',
    query: pageQuery.extend({ status: z.enum(TRANSFER_STATUSES).optional(), captainId: id.optional() }),
    response: pageOf(ListedTransfer),
  },
  opsRecordTransferResult: {
    ...finance,
    method: 'post',
    path: '/ops/transfers/:id/result',
    summary: 'Record a pending transfer as paid, or as failed, which returns it and its fee to the wallet',
    params: byId,
    body: TransferResult,
    response: Transfer,
  },
  opsCreatePayoutBatch: {
    ...finance,
    method: 'post',
    path: '/ops/payout-batches',
    summary: 'Put the requested transfers, oldest first, in a new batch. A transfer is only ever in one',
    status: 201,
    response: PayoutBatch,
  },
  opsListPayoutBatches: {
    ...finance,
    method: 'get',
    path: '/ops/payout-batches',
    summary: 'Batches, newest first',
    query: pageQuery,
    response: pageOf(PayoutBatch),
  },
  opsGetPayoutFile: {
    ...finance,
    method: 'get',
    path: '/ops/payout-batches/:id/file',
    summary: "The batch's transfers that have no result yet, as CSV",
    params: byId,
    produces: 'text/csv',
  },
  opsPreviewPayoutResults: {
    ...resultsUpload,
    path: '/ops/payout-results/preview',
    summary: 'What importing the CSV in the multipart field `file` would do',
  },
  opsImportPayoutResults: {
    ...resultsUpload,
    path: '/ops/payout-results',
    summary: 'Record the results of the CSV in the multipart field `file`. Rows with a problem are left out',
  },
};

/** To finance: transfers were opened, exported or settled. */
export const framesToApp = { transfers: z.object({}) };

export const errors = {
  transfer_settled: {
    status: 409,
    en: 'This transfer already has the opposite result, and a result is final.',
    ar: 'التحويل ده متسجّل له نتيجة عكس دي، والنتيجة مبتتغيّرش.',
  },
  nothing_to_export: { status: 409, en: 'No transfer is waiting to be exported.', ar: 'مفيش تحويلات مستنية التصدير.' },
  batch_settled: {
    status: 409,
    en: 'Every transfer of this batch has its result, so nothing is left to pay.',
    ar: 'كل تحويلات الدفعة دي ليها نتيجة، ومفيش حاجة باقية تتدفع.',
  },
  results_no_header: {
    status: 400,
    en: 'No row of this file names the columns transfer_id and status. Keep the exported header, and save as CSV UTF-8 rather than as a workbook.',
    ar: 'مفيش صف في الملف فيه العمودين transfer_id و status. سيب صف العناوين زي ما هو، واحفظ الملف CSV UTF-8 مش ملف إكسل.',
  },
  results_column_twice: {
    status: 400,
    en: 'Two columns are named {{value}}. Remove or rename one.',
    ar: 'فيه عمودين اسمهم {{value}}. امسح واحد أو غيّر اسمه.',
  },
  results_open_quote: {
    status: 400,
    en: 'A quotation mark in row {{row}} is never closed.',
    ar: 'فيه علامة تنصيص في الصف {{row}} متقفلتش.',
  },
  results_too_many_rows: {
    status: 413,
    en: 'The file has more than {{limit}} rows. Import one batch at a time.',
    ar: 'الملف فيه أكتر من {{limit}} صف. استورد كل دفعة لوحدها.',
  },
  row_unknown_transfer: { status: 400, en: 'No transfer has the id "{{value}}".', ar: 'مفيش تحويل رقمه "{{value}}".' },
  row_unknown_status: {
    status: 400,
    en: 'The status "{{value}}" is not clear. Write paid or failed.',
    ar: 'الحالة "{{value}}" مش واضحة. اكتب paid أو failed.',
  },
  row_amount_differs: {
    status: 400,
    en: 'The amount "{{value}}" is not this transfer\'s {{amountEgp}} EGP.',
    ar: 'المبلغ "{{value}}" غير مبلغ التحويل، وهو {{amountEgp}} ج.م.',
  },
  row_contradicted: {
    status: 400,
    en: 'Row {{otherRow}} gives the same transfer the opposite result.',
    ar: 'الصف {{otherRow}} فيه نفس التحويل بنتيجة عكس دي.',
  },
  row_reference_rounded: {
    status: 400,
    en: 'The spreadsheet rounded the reference to {{value}}. Format that column as text and enter it again.',
    ar: 'برنامج الجداول قرّب رقم المرجع لـ {{value}}. خلّي تنسيق العمود نص واكتبه تاني.',
  },
  row_garbled: {
    status: 400,
    en: 'The letters of "{{value}}" were lost in saving. Save the file as CSV UTF-8.',
    ar: 'حروف "{{value}}" ضاعت وقت الحفظ. احفظ الملف CSV UTF-8.',
  },
  row_too_long: {
    status: 400,
    en: 'A reference or a reason holds 200 characters at most.',
    ar: 'المرجع أو السبب آخره 200 حرف.',
  },
};
