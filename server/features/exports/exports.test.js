import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sumEgp } from '@sekka/core/rules/money.js';
import { parse } from 'csv-parse/sync';
import { captainWith, correct, deposit } from '../../../test/support/money.js';
import { cancelOrder, deliveredOrder, postOrder, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

async function rowsOf(route, query) {
  const bytes = Buffer.from(await (await server.ops[route]({ query })).arrayBuffer());
  assert.equal(bytes.toString('hex', 0, 3), 'efbbbf');
  return parse(bytes, { bom: true, columns: true });
}

test('the ledger comes whole over many pages, with its Arabic and its minus signs, and no formula', async () => {
  const captain = await workingCaptain(server, { name: 'أسامة يحيى' });
  await deliveredOrder(server, captain, { storeName: '=HYPERLINK("x")' });
  await correct(server, captain, -1.5, { note: 'a;=1+1\n@b' });
  const row = (_, at) => ({ captainId: captain.id, type: 'bonus', amountPiastres: 1, sourceKey: `many:${at}` });
  await server.services.wallet.post(Array.from({ length: 2500 }, row));

  const rows = await rowsOf('opsExportLedger', { ...MARCH, captainId: captain.id });
  assert.equal(new Set(rows.map((each) => each.row_id)).size, 2504);
  assert.equal(sumEgp(rows.map((each) => Number(each.amount_egp))), 9.5);
  assert.deepEqual([rows[0].captain, rows[0].store, rows[3].note], ['أسامة يحيى', `'=HYPERLINK("x")`, 'a =1+1 @b']);
  assert.match(rows[0].cairo_time, /^2027-03-01 10:0\d:\d\d$/);
  assert.deepEqual(await rowsOf('opsExportLedger', { from: '2027-02-01', to: '2027-02-28' }), []);

  const { items } = await server.ops.opsListAudit({ query: { action: 'opsExportLedger' } });
  assert.deepEqual(
    items.map(({ details }) => details.from),
    ['2027-02-01', '2027-03-01'],
  );
});

test("orders follow the list's filters, and hold nothing about the customer", async () => {
  const order = await cancelOrder(server, await postOrder(server), 'customer_changed_mind');
  const [row, ...others] = await rowsOf('opsExportOrders', { ...MARCH, outcome: 'cancelled' });
  assert.deepEqual([row.number, row.area, others], [order.externalId, server.homeArea.nameEn, []]);
  assert.doesNotMatch(Object.values(row).join(), /customer_changed_mind|1112345678|مكرم/);
});

test('a debt is as old as the last time that the wallet went below zero, whatever was deposited by mistake', async () => {
  const captain = await captainWith(server, -100);
  await server.advance(24 * 3600);
  await deposit(server, captain, 100);
  await correct(server, captain, -30);
  await server.advance(3 * 24 * 3600);
  await correct(server, captain, -12.5);
  await server.ops.opsReverseDeposit({ params: await deposit(server, captain, 4250) });

  const own = async (route) => (await rowsOf(route)).find((row) => row.captain_id === captain.id);
  const debt = await own('opsExportDebtors');
  assert.deepEqual([debt.owes_egp, debt.days_owing, debt.owing_since.slice(0, 10)], ['42.5', '3', '2027-03-02']);
  assert.equal((await own('opsExportBalances')).balance_egp, '-42.5');
});
