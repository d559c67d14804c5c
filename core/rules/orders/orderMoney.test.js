import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { closingRows, earnedAt, keptOf, payRows, releaseRows } from './orderMoney.js';

const piastres = fc.oneof(fc.nat(3), fc.nat(100_000_000));
const percent = fc.nat(10_000).map((hundredths) => hundredths / 100);
const cashes = fc.record({ expectedPiastres: piastres, confirmedPiastres: piastres });
const orders = fc
  .record({ earningPiastres: piastres, cashToStorePiastres: piastres, commissionPct: percent })
  .map((order) => ({ ...order, status: 'delivered', earnedPiastres: order.earningPiastres }));

function total(rows) {
  for (const { amountPiastres } of rows) assert.ok(Number.isSafeInteger(amountPiastres) && amountPiastres !== 0);
  return rows.reduce((sum, row) => sum + row.amountPiastres, 0);
}

test('once any shortfall is released, wallet and pocket together gain exactly what the offer promised', () => {
  const balances = (order, cash) => {
    const pocket = cash.confirmedPiastres - order.cashToStorePiastres;
    const wallet = total([...closingRows(order, cash), ...releaseRows(cash)]);
    assert.equal(wallet + pocket, keptOf(order, order.earningPiastres));
  };
  fc.assert(fc.property(orders, cashes, balances), { seed: 1, numRuns: 2000 });
});

test('no confirmed amount leaves the wallet better off than the expected one', () => {
  const gainsNothing = (order, cash) =>
    total(closingRows(order, cash)) <= total(closingRows(order, { ...cash, confirmedPiastres: cash.expectedPiastres }));
  fc.assert(fc.property(orders, cashes, gainsNothing), { seed: 2, numRuns: 2000 });
});

test('a cancellation that is later settled as delivered adds up to a plain delivery', () => {
  const addsUp = (order, cashPiastres, storeCancelPayPct, stage) => {
    const paidPiastres = earnedAt(stage, order, { storeCancelPayPct });
    const cancelled = closingRows({ ...order, status: 'cancelled', earnedPiastres: paidPiastres });
    const cashAdjustPiastres = order.cashToStorePiastres - cashPiastres;
    const settled = payRows({ earnedPiastres: paidPiastres }, { ...order, cashAdjustPiastres }, 'settled');
    const plain = closingRows(order, { expectedPiastres: cashPiastres, confirmedPiastres: cashPiastres });
    assert.equal(total([...cancelled, ...settled]), total(plain));
  };
  const stages = fc.constantFrom('accepted', 'at_store');
  fc.assert(fc.property(orders, piastres, percent, stages, addsUp), { seed: 3, numRuns: 2000 });
});
