import assert from 'node:assert/strict';
import { createHmac, hkdfSync, pbkdf2 } from 'node:crypto';
import { test } from 'node:test';
import { createSecrets } from './secrets.js';

const secret = 'k'.repeat(40);
const secrets = createSecrets({ secret, clock: { now: () => new Date(1_000_000) } });

test('a token is checked while every thread of the pool is busy', async () => {
  const token = await secrets.signToken({ kind: 'captain', id: 'a', session: 1 }, 5000);
  let threadsFreed = 0;
  for (let thread = 0; thread < 4; thread++) pbkdf2('a', 'b', 50_000, 32, 'sha256', () => threadsFreed++);
  assert.equal((await secrets.readToken(token, 'captain')).id, 'a');
  assert.equal(threadsFreed, 0);
});

test('a token in the form that release 1.0.0 gave out holds for its own kind until it expires', async () => {
  function tokenEndingAt(exp) {
    const parts = [{ alg: 'HS256' }, { sub: 'a', aud: 'staff', sid: 1, exp }];
    const text = parts.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
    const key = Buffer.from(hkdfSync('sha256', secret, '', 'token', 32));
    return `${text}.${createHmac('sha256', key).update(text).digest('base64url')}`;
  }
  assert.equal((await secrets.readToken(tokenEndingAt(1001), 'staff')).id, 'a');
  await assert.rejects(secrets.readToken(tokenEndingAt(1001), 'captain'), { code: 'unauthorized' });
  await assert.rejects(secrets.readToken(tokenEndingAt(1000), 'staff'), { code: 'token_expired' });
});
