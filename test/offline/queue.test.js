import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliverOnBadLine } from './badLine.js';
import { queueAlone, wholeApp } from './drivers.js';
import { FAULTS } from './unreliablePhone.js';

test('on a bad line the queue loses, doubles and reorders nothing', async () => {
  const met = await deliverOnBadLine(queueAlone, { deliveries: 30, seed: 1 });
  assert.deepEqual(Object.keys(met).sort(), Object.keys(FAULTS).sort());
});

test('on a bad line the whole app keeps its place in each order, and ends by showing it paid', () =>
  deliverOnBadLine(wholeApp, { deliveries: 12, seed: 2 }));
