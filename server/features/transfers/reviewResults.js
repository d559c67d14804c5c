import { TransferResult } from '@sekka/core/contract/ops/payouts.js';
import { TRANSFER_RESULTS } from '@sekka/core/contract/transfers.js';
import { parseAmount, toEgp } from '@sekka/core/rules/money.js';
import { searchKey } from '@sekka/core/rules/typing.js';

const STATUS_WORDS = {
  paid: ['paid', 'success', 'successful', 'succeeded', 'completed', 'done', 'مدفوع', 'اتدفع', 'تم', 'تم الدفع', 'ناجح'],
  failed: ['failed', 'fail', 'failure', 'rejected', 'declined', 'returned', 'فشل', 'فاشل', 'مرفوض', 'اترفض', 'مرتجع'],
  blank: ['', 'pending', 'requested', 'processing', 'معلق', 'قيد التنفيذ'],
};
const STATUS_OF = new Map(
  Object.entries(STATUS_WORDS).flatMap(([status, words]) => words.map((word) => [searchKey(word), status])),
);
const statusIn = (cell) => STATUS_OF.get(searchKey(cell.slice(0, 40)).replace(/[.!]/g, '').trim());

const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
// What is left of Arabic that was saved in a code page other than Unicode.
const LOST_LETTERS = /\ufffd|\?{3}/;

const problem = (code, value = '', details) => ({
  outcome: 'problem',
  code,
  details: { value: value.slice(0, 60), ...details },
});

function judge(cells, transfer) {
  const status = statusIn(cells.status);
  // A total or a note under the table has no status and names no transfer.
  if (status === 'blank') return { outcome: transfer ? 'blank' : 'other' };

  const garbled = [cells.status, cells.reference, cells.reason].find((cell) => LOST_LETTERS.test(cell));
  if (garbled) return problem('row_garbled', garbled);
  if (!transfer) return problem('row_unknown_transfer', cells.id);
  if (!status) return problem('row_unknown_status', cells.status);
  if (cells.amount && parseAmount(cells.amount).piastres !== transfer.amountPiastres) {
    return problem('row_amount_differs', cells.amount, { amountEgp: toEgp(transfer.amountPiastres).toFixed(2) });
  }
  if (transfer.status === status) return { outcome: 'unchanged' };
  if (TRANSFER_RESULTS.includes(transfer.status)) return problem('transfer_settled');
  if (ROUNDED_NUMBER.test(cells.reference)) return problem('row_reference_rounded', cells.reference);

  const { data: result } = TransferResult.safeParse({ ...cells, status });
  return result ? { outcome: status, result: { ...transfer, ...result } } : problem('row_too_long');
}

/**
 * Gives each row of a results file its `outcome`: 'paid' or 'failed' with the `result` to record, 'problem' with an
 * error's `code` and `details`, 'unchanged', 'blank' or 'other'. `transfers` holds the known ones by id.
 */
export function reviewResults(rows, transfers) {
  const claimOf = ({ id, status }) => `${id} ${statusIn(status)}`;
  const firstRowOf = new Map(rows.toReversed().map((cells) => [claimOf(cells), cells.row]));

  return rows.map((cells) => {
    const { row, id } = cells;
    const verdict = judge(cells, transfers.get(id));
    if (!verdict.result) return { row, ...verdict };
    const otherRow = firstRowOf.get(claimOf({ id, status: verdict.outcome === 'paid' ? 'failed' : 'paid' }));
    if (otherRow) return { row, ...problem('row_contradicted', '', { otherRow }) };
    return firstRowOf.get(claimOf(cells)) === row ? { row, ...verdict } : { row, outcome: 'unchanged' };
  });
}
