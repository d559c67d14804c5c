import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { WebSocket } from 'ws';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const callAs = (captain, version) => captain.api.getMe({ headers: version && { 'x-app-version': version } });
const counts = async () => (await server.ops.opsListAppVersions()).versions.map(Object.values);

test('each captain counts once, under the version that their phone last named, for a week', async () => {
  const [updating, onSocket, silent, garbled] = await Promise.all([1, 2, 3, 4].map(() => server.newCaptain()));
  for (const version of ['1.1.0', '1.9.0', undefined]) await callAs(updating, version);
  await Promise.all([callAs(silent), callAs(garbled, '<b>latest</b>')]);
  const headers = { authorization: `Bearer ${onSocket.tokens.accessToken}` };
  await once(new WebSocket(`${server.url.replace('http', 'ws')}/ws?version=1.10.0`, { headers }), 'open');
  assert.deepEqual(await counts(), [
    ['1.10.0', 1],
    ['1.9.0', 1],
    [null, 2],
  ]);

  await server.advance(8 * 86_400);
  await callAs(updating);
  assert.deepEqual(await counts(), [['1.9.0', 1]]);
});
