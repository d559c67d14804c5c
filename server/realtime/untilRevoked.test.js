import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pg from 'pg';
import { apiClient } from '../../test/support/apiClient.js';
import { eventually } from '../../test/support/eventually.js';
import { postOrder } from '../../test/support/orders.js';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
const other = await startTestServer({ databaseUrl: server.databaseUrl });
after(() => other.stop().then(server.stop));

/** Gives `call(api)` as the server that will revoke, and the other one, answer it. Both have seen the token before. */
async function usedOnBoth(token, call) {
  const [here, there] = [server, other].map(
    ({ url }) =>
      () =>
        call(apiClient(url, { token: () => token })),
  );
  await Promise.all([here(), there()]);
  return { here, there };
}

async function signedIn(call = (api) => api.getMe()) {
  const captain = await server.newCaptain();
  return { captain, ...(await usedOnBoth(captain.tokens.accessToken, call)) };
}

async function assertRefused({ here, there }, refusal) {
  await assert.rejects(here(), refusal);
  await eventually(() => assert.rejects(there(), refusal));
}

test('a sign-out, a newer sign-in, a suspension and a revoked key bite on every process', async () => {
  const [left, replaced] = [await signedIn(), await signedIn()];
  await left.captain.api.signOut();
  await assertRefused(left, { status: 401 });
  await server.signIn((await replaced.here()).phone);
  await assertRefused(replaced, { code: 'signed_in_elsewhere' });

  const suspended = await signedIn((api) => api.setAvailability({ body: { availability: 'online' } }));
  await server.ops.opsSuspendCaptain({ params: { id: suspended.captain.id }, body: { reason: 'A reason' } });
  await assertRefused(suspended, { code: 'suspended' });

  const { id, key } = await server.ops.opsCreatePlatformKey({ body: { name: 'Old key' } });
  const params = await postOrder(server);
  const reading = await usedOnBoth(key, (api) => api.platformGetOrder({ params }));
  await server.ops.opsRevokePlatformKey({ params: { id } });
  await assertRefused(reading, { status: 401 });
});

test('a process that missed a sign-out while it was not listening still refuses the token', async () => {
  const { captain, there } = await signedIn();
  await server.db.raw(
    `select pg_terminate_backend(pid, 1000) from pg_stat_activity
     where datname = current_database() and application_name = 'sekka-listener'`,
  );
  await captain.api.signOut();
  await assert.rejects(there(), { status: 401 });
  await eventually(() => assert.ok(other.services.bus.isListening()));
  await assert.rejects(there(), { status: 401 });
});

test('a process that revoked a key but never heard its own commit succeed refuses the key too', async (t) => {
  await eventually(() => assert.ok(server.services.bus.isListening()));
  const { id, key } = await server.ops.opsCreatePlatformKey({ body: { name: 'Leaked key' } });
  const params = await postOrder(server);
  const { here } = await usedOnBoth(key, (api) => api.platformGetOrder({ params }));

  const { query } = pg.Client.prototype;
  let revoker;
  t.mock.method(pg.Client.prototype, 'query', function loseAnswerToCommit(sql, ...rest) {
    if (sql.text?.startsWith('update "platform_keys"')) revoker = this;
    const answer = query.call(this, sql, ...rest);
    if (sql !== 'commit' || this !== revoker) return answer;
    return answer.then(() => Promise.reject(new Error('Connection terminated unexpectedly')));
  });
  t.mock.method(server.services.logger, 'error', () => {});

  await assert.rejects(server.ops.opsRevokePlatformKey({ params: { id } }), { status: 503 });
  await eventually(() => assert.rejects(here(), { status: 401 }));
});
