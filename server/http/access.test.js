import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@sekka/core/contract/index.js';
import { RATE } from '@sekka/core/rules/limits.js';
import { createAccess } from './access.js';

test('an address that is past its limit still learns that the process is up', async () => {
  const access = createAccess({});
  const call = (route) => access.forRoute(route, { ip: '127.0.0.1' });
  await Promise.all(Array.from({ length: RATE.address }, () => call(routes.getConfig)));
  await assert.rejects(call(routes.getConfig), { code: 'rate_limited' });
  await assert.doesNotReject(call(routes.getHealth));
});
