import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { IBAN, balanceOf, captainWith, recordResult } from '../../../test/support/money.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer({ startAt: '2027-03-02T08:00:00Z' });
after(server.stop);
const finance = await server.newStaff('finance');

const download = async ({ id }) =>
  Buffer.from(await (await finance.opsGetPayoutFile({ params: { id } })).arrayBuffer());
const rowsOf = (file) => parse(file, { bom: true, columns: true });
const csvOf = (rows, options) => stringify(rows, { header: true, ...options });
const preview = (file) => finance.opsPreviewPayoutResults({ file });

/** A batch with a transfer of 1,250.50 for each of these captains' fields. */
async function exported(payees) {
  const captains = [];
  for (const fields of payees) {
    captains.push(await captainWith(server, 1255.5, fields));
    await captains.at(-1).api.requestTransfer();
  }
  const batch = await finance.opsCreatePayoutBatch();
  return { batch, captains, rows: rowsOf(await download(batch)) };
}

test('the file keeps Arabic, phones and IBANs whole, and no cell is a formula', async () => {
  const { batch, rows } = await exported([
    { name: 'محمود "أبو علي", السيد', method: { kind: 'bank', iban: IBAN, bankName: '@SUM(A1);=1+1' } },
    { name: '=HYPERLINK("x")', method: { kind: 'instapay', handle: 'mona@instapay' } },
    { name: 'Omar\n-2+3' },
  ]);
  assert.deepEqual([...(await download(batch)).subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.deepEqual(
    rows.map((row) => [row.captain, row.account, row.bank, row.amount_egp]),
    [
      ['محمود "أبو علي", السيد', IBAN, "'@SUM(A1) =1+1", '1250.50'],
      ['\'=HYPERLINK("x")', 'mona@instapay', '', '1250.50'],
      ['Omar -2+3', '010 1234 5678', '', '1250.50'],
    ],
  );
  assert.match(rows[0].phone, /^015 \d{4} \d{4}$/);
  assert.deepEqual([batch.transfersCount, batch.totalEgp], [3, 3751.5]);
});

test('a transfer is exported in one batch only, and leaves its file once it has a result', async () => {
  const { batch, rows } = await exported([{}, {}]);
  const later = await (await captainWith(server, 50)).api.requestTransfer();
  const tries = await Promise.allSettled([1, 2, 3].map(() => finance.opsCreatePayoutBatch()));
  assert.equal(tries.filter(({ reason }) => reason?.code === 'nothing_to_export').length, 2);
  const next = rowsOf(await download(tries.find(({ value }) => value).value));
  assert.equal(next.map((row) => row.transfer_id).join(), later.id);

  assert.deepEqual(rowsOf(await download(batch)), rows);
  await recordResult(server, { id: rows[0].transfer_id }, { status: 'paid' });
  assert.deepEqual(rowsOf(await download(batch)), [rows[1]]);
  assert.equal((await finance.opsListPayoutBatches()).items[1].pendingCount, 1);
  await recordResult(server, { id: rows[1].transfer_id }, { status: 'failed' });
  await assert.rejects(download(batch), { code: 'batch_settled' });
  await assert.rejects((await server.newStaff('support')).opsGetPayoutFile({ params: batch }), { status: 403 });
});

test('a preview changes nothing, and importing twice, even at once, records once', async () => {
  const { rows, captains } = await exported([{}, {}, {}]);
  const file = csvOf([{ ...rows[0], status: 'paid', reference: 'FT1' }, { ...rows[1], status: 'failed' }, rows[2]]);
  const one = { count: 1, totalEgp: 1250.5 };
  const report = { paid: one, failed: one, unchangedCount: 0, blankCount: 1, problemsCount: 0, problems: [] };
  assert.deepEqual(await preview(file), report);
  assert.deepEqual(await Promise.all(captains.map(balanceOf)), [0, 0, 0]);

  const imports = await Promise.all([1, 2].map(() => finance.opsImportPayoutResults({ file })));
  assert.deepEqual(imports.map(({ unchangedCount }) => unchangedCount).sort(), [0, 2]);
  assert.deepEqual(await Promise.all(captains.map(balanceOf)), [0, 1255.5, 0]);
  const statusOf = async ({ api }) => (await api.listTransfers()).items[0].status;
  assert.deepEqual(await Promise.all(captains.map(statusOf)), ['paid', 'failed', 'processing']);
});

test('a file gives the same result however a spreadsheet or a person saved it', async () => {
  const { rows } = await exported([{}, {}]);
  const filled = (paid, failed, more) => rows.map((row, at) => ({ ...row, status: at ? failed : paid, ...more }));
  const plain = csvOf(filled('paid', 'failed'));
  const [header, first, second] = plain.split('\n');
  const saved = {
    'CSV UTF-8': csvOf(filled('paid', 'failed', { amount_egp: 1250.5, due_on: '3/3/2027' }), {
      bom: true,
      record_delimiter: 'windows',
    }),
    semicolons: `sep=;\n${csvOf(filled('paid', 'failed', { amount_egp: '1.250,50' }), { delimiter: ';' })}`,
    'every cell quoted': csvOf(filled('paid', 'failed'), { delimiter: ';', quoted: true, quoted_empty: true }),
    'Unicode text': Buffer.from(csvOf(filled('paid', 'failed'), { delimiter: '\t', bom: true }), 'utf16le'),
    'a code page that lost the names': Buffer.from(plain.replace(/[\u0600-\u06ff]/g, 'ã'), 'latin1'),
    'typed loosely': csvOf(filled(' PAID. ', 'Rejected', { amount_egp: 'EGP 1,250.50' })).toUpperCase(),
    'typed in Arabic': csvOf(filled('تم الدفع', 'مرفوض', { amount_egp: '١٢٥٠٫٥' })),
    'a title, gaps and a total': ['March payouts', '', header, first, ',,,', header, second, 'Total,,,,,,2501'].join(
      '\r',
    ),
    'two renamed columns': `Status,Transfer ID\npaid,${rows[0].transfer_id}\nfailed,${rows[1].transfer_id}`,
  };
  const expected = await preview(plain);
  assert.deepEqual([expected.paid.count, expected.failed.count], [1, 1]);
  for (const [how, file] of Object.entries(saved)) assert.deepEqual(await preview(file), expected, how);
});

test('each bad row is named and left out, and the good one is recorded', async () => {
  const { rows, captains } = await exported(Array(8).fill({}));
  await recordResult(server, { id: rows[0].transfer_id }, { status: 'paid' });
  const cases = [
    ['transfer_settled', { ...rows[0], status: 'failed' }],
    ['row_unknown_transfer', { ...rows[1], status: 'failed', transfer_id: randomUUID() }],
    ['row_unknown_transfer', { ...rows[1], status: 'failed', transfer_id: '' }],
    ['row_unknown_status', { ...rows[1], status: 'not paid' }],
    ['row_amount_differs', { ...rows[2], status: 'failed', amount_egp: '125.05' }],
    ['row_reference_rounded', { ...rows[3], status: 'paid', reference: '1.23457E+15' }],
    ['row_garbled', { ...rows[4], status: 'failed', reason: '???? ?????' }],
    ['row_too_long', { ...rows[5], status: 'failed', reason: 'x'.repeat(201) }],
    ['row_contradicted', { ...rows[6], status: 'paid' }],
    ['row_contradicted', { ...rows[6], status: 'failed' }],
  ];
  const good = { ...rows[7], status: 'failed' };
  const report = await finance.opsImportPayoutResults({ file: csvOf([...cases.map(([, row]) => row), good, good]) });

  assert.deepEqual(
    report.problems.map(({ row, code }) => [row, code]),
    cases.map(([code], index) => [index + 2, code]),
  );
  assert.equal(report.problems[4].message, 'The amount "125.05" is not this transfer\'s 1250.50 EGP.');
  assert.deepEqual([report.paid.count, report.failed.count], [0, 1]);
  assert.deepEqual(await Promise.all(captains.map(balanceOf)), [0, 0, 0, 0, 0, 0, 0, 1255.5]);
});

test('a file that cannot be read is refused with its cause', async () => {
  const refused = [
    ['results_no_header', Buffer.from('PK\x03\x04\x14\x00,"\x06\x00[Content_Types].xml')],
    ['results_no_header', 'captain,amount\nOmar,12'],
    ['results_column_twice', 'transfer_id,status,Status\n'],
    ['results_open_quote', 'transfer_id,status\na,paid\nb,"paid\nc,paid'],
    ['results_too_many_rows', `transfer_id,status\n${'a,paid\n'.repeat(LIMITS.payoutFileRows)}`],
    ['too_large', Buffer.alloc(LIMITS.payoutFileBytes + 1)],
  ];
  for (const [code, file] of refused) await assert.rejects(preview(file), { code });
});
