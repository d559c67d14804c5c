import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ACTIVE_ORDER_STATUSES, ORDER_STATUSES } from '../../contract/enums.js';
import { applyCall, applyStep, destinationOf, isActive, nextSteps, stepBlocker } from './orderSteps.js';
import { MINUTE } from '../time.js';

const CONFIG = { waitMinutes: 10, minCalls: 2 };
const ACCEPTED = {
  status: 'accepted',
  customerPhone: '+201012345678',
  cashToStoreEgp: 200,
  cashToCollectEgp: 250,
  callsCount: 0,
};

const taps = fc.array(
  fc.record({
    // A number picks one of the steps that follow, so that most runs get to the end.
    choice: fc.oneof(fc.nat(1), fc.constant('call'), fc.constantFrom(...ORDER_STATUSES)),
    fileKey: fc.option(fc.constant('photo.jpg')),
    cashEgp: fc.constantFrom(undefined, 0, 200, 250),
    note: fc.constantFrom(undefined, ' ', 'why'),
    minutesLater: fc.nat(6),
  }),
  { minLength: 20, maxLength: 60 },
);

function play(sequence) {
  const run = { copies: [ACCEPTED], taken: [] };
  let now = Date.UTC(2027, 0);
  for (const { choice, minutesLater, ...fields } of sequence) {
    now += minutesLater * MINUTE;
    const order = run.copies.at(-1);
    const step = { ...fields, status: nextSteps(order)[choice] ?? choice, occurredAt: now };
    if (choice === 'call') run.copies.push(applyCall(order));
    else if (!stepBlocker(order, step, CONFIG, now)) {
      run.copies.push(applyStep(order, step));
      run.taken.push(step);
    }
  }
  return { ...run, order: run.copies.at(-1) };
}

test('no run of taps closes an order without its photos, its cash, or the wait and calls of a return', () => {
  const endings = new Set();
  const holds = (sequence) => {
    const { order, taken } = play(sequence);
    assert.equal(new Set(taken.map(({ status }) => status)).size, taken.length);
    if (isActive(order)) return;
    endings.add(order.status);
    const returned = order.status === 'returned';
    assert.ok(order.pickupPhotoKey && (returned ? order.returnPhotoKey : order.dropPhotoKey));
    assert.ok(order.cashConfirmedEgp === (returned ? 200 : 250) || taken.at(-1).note === 'why');
    assert.equal(order.customerPhone, null);
    if (returned) assert.ok(order.callsCount >= 2 && taken.at(-2).occurredAt - order.waitStartedAt >= 10 * MINUTE);
  };
  fc.assert(fc.property(taps, holds), { seed: 1, numRuns: 1000 });
  assert.deepEqual([...endings].sort(), ['delivered', 'returned']);
});

test('replaying the steps over any copy from along the way ends at the same order', () => {
  const converges = (sequence) => {
    const { order, taken, copies } = play(sequence);
    for (const copy of copies)
      assert.deepEqual({ ...taken.reduce(applyStep, copy), callsCount: order.callsCount }, order);
  };
  fc.assert(fc.property(taps, converges), { seed: 2, numRuns: 300 });
});

test('Navigate leads to the store, the customer, and the store again', () => {
  const places = ACTIVE_ORDER_STATUSES.map((status) => destinationOf({ status }).place);
  assert.deepEqual(places, ['store', 'store', 'customer', 'customer', 'customer', 'store']);
});
