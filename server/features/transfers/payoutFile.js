import { toEgp } from '@sekka/core/rules/money.js';
import { formatMobile } from '@sekka/core/rules/typing.js';
import { stringify } from 'csv-stringify/sync';
import { FOR_SPREADSHEETS } from '../../kernel/spreadsheet.js';

/**
 * The CSV that finance pays from, with three empty columns for the results. The byte order mark makes a spreadsheet
 * read Arabic, and the spaces in a phone number make it keep the leading 0.
 */
export function writePayoutFile(transfers, payees) {
  const rows = transfers.map((transfer) => ({
    transfer_id: transfer.id,
    captain: payees.get(transfer.captainId).name,
    phone: formatMobile(payees.get(transfer.captainId).phone),
    method: transfer.methodKind,
    account: formatMobile(transfer.account),
    bank: transfer.bankName,
    amount_egp: toEgp(transfer.amountPiastres).toFixed(2),
    due_on: transfer.arrivesOn,
    status: '',
    reference: '',
    reason: '',
  }));
  return stringify(rows, FOR_SPREADSHEETS);
}
