import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const update = (body) => server.ops.opsUpdateSettings({ body });

test("a change reaches open apps, which are told nothing of operations' own settings", async () => {
  const socket = await (await server.newCaptain()).connect();
  await update({ alertEmails: ['night@sekka.test'] });
  await update({ maintenance: true, maintenanceUntil: '2040-01-01T03:00:00+02:00' });

  for (const config of [await socket.next('config'), await (await fetch(`${server.url}/config`)).json()]) {
    assert.deepEqual([config.maintenance, config.maintenanceUntil], [true, '2040-01-01T01:00:00.000Z']);
    assert.equal(config.alertEmails, undefined);
  }
});

test('a change leaves the other settings alone, and one bad value refuses all of it', async () => {
  const before = await server.ops.opsGetSettings();
  for (const bad of [{ commissionPct: 101 }, { minVersion: 'two' }, { iosStoreUrl: 'javascript:x' }, { fee: 1 }]) {
    await assert.rejects(update({ minCalls: 5, ...bad }), { status: 400 });
  }
  assert.deepEqual(await update({ latestVersion: '١.٢.٠' }), { ...before, latestVersion: '1.2.0' });
});
