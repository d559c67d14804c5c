import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@sekka/core/contract/index.js';
import { RATE } from '@sekka/core/rules/limits.js';
import { createAccess } from './access.js';
import { networkOf } from './network.js';

test('a flood closes one route to one address, and none to a signed-in captain', async () => {
  const access = createAccess({ captain: async (token) => (token === 'real' ? { id: 1 } : assert.fail()) });
  const call = (route, token, ip = '127.0.0.1') =>
    access.forRoute(route, { ip, headers: { authorization: token && `Bearer ${token}` } });
  const flood = (route) => Promise.all(Array.from({ length: RATE.address }, () => call(route)));
  await Promise.all([routes.getConfig, routes.refreshTokens].map(flood));

  await assert.rejects(call(routes.getConfig), { code: 'rate_limited' });
  await assert.rejects(call(routes.getConfig, 'made-up'), { code: 'rate_limited' });
  await call(routes.getConfig, 'real');
  await call(routes.getConfig, undefined, '127.0.0.2');
  for (const name of ['refreshTokens', 'requestCode', 'getHealth', 'getReadiness']) await call(routes[name]);
});

test("one IPv6 subscriber's addresses count as one", () => {
  assert.equal(networkOf('2001:db8::1'), networkOf('2001:db8:0:0:ffff::2'));
  assert.notEqual(networkOf('2001:db8::1'), networkOf('2001:db8:0:1::1'));
  assert.equal(networkOf('::ffff:192.0.2.7'), '192.0.2.7');
});
