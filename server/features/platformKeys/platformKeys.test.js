import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient } from '../../../test/support/apiClient.js';
import { orderBody } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

test('a key is shown once, is stored nowhere, and stops working when it is revoked', async () => {
  const { key, ...made } = await server.ops.opsCreatePlatformKey({ body: { name: 'Live' }, idempotencyKey: 'one' });
  const postOrder = () => apiClient(server.url, { token: () => key }).platformCreateOrder({ body: orderBody() });
  await postOrder();
  assert.deepEqual((await server.ops.opsListPlatformKeys()).items[0], { ...made, ending: key.slice(-4) });
  for (const table of ['platformKeys', 'auditEntries'])
    assert.ok(!JSON.stringify(await server.db(table)).includes(key));

  const revoke = () => server.ops.opsRevokePlatformKey({ params: { id: made.id } });
  const revoked = await revoke();
  await assert.rejects(postOrder(), { status: 401 });
  assert.deepEqual(await revoke(), revoked);
  await server.platform.platformCreateOrder({ body: orderBody() });
});
