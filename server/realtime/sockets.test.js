import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { WebSocket } from 'ws';
import { eventually } from '../../test/support/eventually.js';
import { startTestServer } from '../../test/support/server.js';
import { openSocket } from '../../test/support/socketClient.js';

const server = await startTestServer();
const second = await startTestServer({ databaseUrl: server.databaseUrl });
after(() => second.stop().then(server.stop));
const address = `${server.url.replace('http', 'ws')}/ws`;

test('the token is taken from the header or the subprotocol pair, never from the URL', async () => {
  const { accessToken } = (await server.newCaptain()).tokens;
  const browser = new WebSocket(address, ['bearer', accessToken]);
  await once(browser, 'open');
  assert.equal(browser.protocol, 'bearer');
  await assert.rejects(once(new WebSocket(`${address}?token=${accessToken}`), 'open'), /401/);
  await assert.rejects(openSocket(server.url, 'forged'), /401/);
});

test('a bad frame gets an error frame, and the socket carries on', async () => {
  const socket = await (await server.newCaptain()).connect();
  for (const text of ['{', 'null', '{"type":"constructor"}', '{"type":["ping"]}', Buffer.from([255, 0])]) {
    socket.raw.send(text);
    assert.equal((await socket.next('error')).code, 'invalid_frame');
  }
  socket.send('location', { lat: 91, lng: 31 });
  assert.match((await socket.next('error')).message, /lat/);
  socket.raw.send('{"type":"ping"}');
  await socket.next('pong');
});

test('an oversized frame or a flood closes that socket alone', async () => {
  const [large, flooding] = [await (await server.newCaptain()).connect(), await (await server.newCaptain()).connect()];
  large.send('ping', 'x'.repeat(17_000));
  assert.equal((await large.closed).code, 1009);

  for (let sent = 0; sent < 1000; sent++) flooding.send('ping', {});
  assert.deepEqual(await flooding.closed, { code: 1008, reason: 'rate_limited' });
  assert.ok(flooding.frames.slice(0, 100).every(({ type }) => type === 'pong'));
});

test('a client that has stopped reading is dropped, not buffered for', async () => {
  const captain = await server.newCaptain();
  const socket = await captain.connect();
  const { local } = server.services.hub;
  socket.raw.pause();
  await eventually(() => {
    local.toCaptain(captain.id, 'error', { code: 'internal', message: ' '.repeat(2 ** 20) });
    assert.equal(local.hasCaptain(captain.id), false);
  });
  socket.raw.terminate();
});

function notify(services, captain, body) {
  const words = { title: 'عنوان', body };
  return services.notifications.send({ captainId: captain.id, kind: 'system', text: { ar: words, en: words } });
}

test('a frame reaches another process whole, past the size of a NOTIFY, and only if its work commits', async () => {
  const captain = await server.newCaptain();
  const socket = await captain.connect();
  const undone = () => notify(second.services, captain, 'rolled back').then(() => Promise.reject(new Error('undo')));
  await assert.rejects(second.db.transaction(undone), /undo/);
  const long = 'رسالة طويلة '.repeat(1500);
  await notify(second.services, captain, long);
  assert.equal((await socket.next('notification')).body, long);
});

test('when the listening connection is cut, a process catches up and tells its phones to', async () => {
  const [captain, replaced] = [await server.newCaptain(), await server.newCaptain()];
  const [socket, oldPhone] = [await captain.connect(), await replaced.connect()];
  await server.db.raw(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'sekka-listener'`,
  );
  await Promise.all([second.ops.opsUpdateSettings({ body: { waitMinutes: 7 } }), second.signIn(replaced.phone)]);

  await socket.next('resync');
  assert.equal((await oldPhone.closed).reason, 'signed_in_elsewhere');
  await eventually(async () => assert.equal((await server.api.getConfig()).waitMinutes, 7));
  await notify(second.services, captain, 'after the cut');
  await socket.next('notification');
});
