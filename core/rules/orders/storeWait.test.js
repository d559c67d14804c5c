import assert from 'node:assert/strict';
import { test } from 'node:test';
import { handBackTerms, waitPayEgp } from './storeWait.js';
import { MINUTE } from '../time.js';

const CONFIG = {
  waitPayEgpPerMinute: 0.35,
  storeWaitFreeMinutes: 10,
  storeWaitPaidMinutes: 30,
  longWaitMinutes: 15,
  storeCancelPayPct: 50,
};
const minute = (count) => new Date(Date.UTC(2027, 0) + count * MINUTE).toISOString();
const AT_STORE = { arrivedAt: minute(0), earningEgp: 40.05, commissionPct: 10, revision: 1, acceptedRevision: 1 };

test('each whole minute past the free ones is paid, up to the limit', () => {
  const pay = [9, 10.9, 11, 13, 40, 90].map((waited) => waitPayEgp(AT_STORE, CONFIG, minute(waited)));
  assert.deepEqual(pay, [0, 0, 0.35, 1.05, 10.5, 10.5]);
});

test('the wait runs from the later of arrival and the ready time, and stops at pickup', () => {
  const payOf = (fields) => waitPayEgp({ ...AT_STORE, ...fields }, CONFIG, minute(30));
  assert.equal(payOf({ readyAt: minute(18) }), 0.7);
  assert.equal(payOf({ readyAt: minute(-20), pickedUpAt: minute(12) }), 0.7);
  assert.equal(payOf({ arrivedAt: null }), 0);
});

test('handing back counts as a passed offer unless the wait was long, the order changed or its goods are gone', () => {
  function termsOf(waited, fields) {
    const { payEgp, countsAsPassed } = handBackTerms({ ...AT_STORE, ...fields }, CONFIG, minute(waited));
    return [payEgp, countsAsPassed];
  }
  assert.deepEqual(termsOf(14.9), [0, true]);
  assert.deepEqual(termsOf(15), [18.03, false]);
  assert.deepEqual(termsOf(15, { longWaitPaid: true }), [0, false]);
  assert.deepEqual(termsOf(1, { revision: 2 }), [0, false]);
  assert.deepEqual(termsOf(1, { goodsElsewhere: true }), [18.03, false]);
});
