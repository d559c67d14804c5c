import assert from 'node:assert/strict';
import { test } from 'node:test';
import { coalesce } from './coalesce.js';

test('calls that come in during a run share one further run', async () => {
  let runs = 0;
  const work = coalesce(async () => (runs += 1));
  assert.deepEqual(await Promise.all([work('a'), work('a'), work('a')]), [1, 2, 2]);
  assert.equal(await work('a'), 3);
});
