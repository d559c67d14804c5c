import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { egpInput } from '../contract/fields.js';
import { parseAmount, percentOf, toEgp, toPiastres } from './money.js';

const amount = fc.integer({ min: 0, max: 100_000_000 });

test('any amount crosses JSON and the contract without losing a piastre', () => {
  const crosses = (piastres) => toPiastres(egpInput.parse(JSON.parse(JSON.stringify(toEgp(piastres))))) === piastres;
  fc.assert(fc.property(amount, crosses), { seed: 1, numRuns: 2000 });
  for (const egp of [0.001, 10.005, -1, 1_000_000.01]) assert.equal(egpInput.safeParse(egp).success, false);
});

test('a percentage is within half a piastre of the exact share, and a half goes up', () => {
  const isNearest = (piastres, hundredths) => {
    const off = BigInt(percentOf(piastres, hundredths / 100)) * 10000n - BigInt(piastres) * BigInt(hundredths);
    return off > -5000n && off <= 5000n;
  };
  fc.assert(fc.property(amount, fc.integer({ min: 0, max: 10000 }), isNearest), { seed: 2, numRuns: 2000 });
  assert.equal(percentOf(4005, 10), 401);
  assert.equal(percentOf(4004, 10), 400);
});

test('an amount is read as people type it', () => {
  for (const typed of [
    '1250.5',
    '1,250.50',
    '1.250,50',
    '1 250,5',
    '١٢٥٠٫٥',
    '١٬٢٥٠٫٥٠ ج.م',
    'EGP 1250.50',
    '۱۲۵۰,۵',
  ]) {
    assert.deepEqual(parseAmount(typed), { piastres: 125_050 }, typed);
  }
  assert.deepEqual(parseAmount('1,250 جنيه'), { piastres: 125_000 });
  assert.deepEqual(parseAmount('.5'), { piastres: 50 });
});

test('an amount that could mean two things, or nothing, names the cause', () => {
  assert.deepEqual(parseAmount('1.250'), { error: 'ambiguous_amount' });
  for (const typed of ['', '.', '-5', '1e3', '12.3456', '1,25,0', 'ten']) {
    assert.deepEqual(parseAmount(typed), { error: 'invalid_amount' }, typed);
  }
});
