import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { captainWith } from '../../../test/support/money.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

test('a new captain has nothing to catch up on', async () => {
  const { notifications, chat, balanceEgp } = await (await server.newCaptain()).api.catchUp();
  const empty = { newestSeq: 0, unreadCount: 0 };
  assert.deepEqual([notifications, chat, balanceEgp], [empty, empty, 0]);
});

test('one call agrees with the state, the settings, the wallet, the inbox and the chat', async () => {
  const { api, id } = await (await captainWith(server, 120)).goOnline();
  const words = { title: 'News', body: 'Something happened' };
  await server.services.notifications.send({ captainId: id, kind: 'system', text: { ar: words, en: words } });
  await api.sendChatMessage({ body: { clientId: 'one', body: 'Hello' } });
  await server.ops.opsSendChatMessage({ params: { id }, body: { body: 'How can we help?' } });

  const summaryOf = ({ items, unreadCount }) => ({ newestSeq: items[0].seq, unreadCount });
  const caught = await api.catchUp();
  assert.deepEqual(caught.state.captain, await api.getMe());
  assert.equal(caught.config.offerSeconds, (await api.getConfig()).offerSeconds);
  assert.equal(caught.balanceEgp, 120);
  assert.deepEqual(caught.notifications, summaryOf(await api.listNotifications()));
  assert.deepEqual(caught.chat, { ...summaryOf(await api.listChatMessages()), unreadCount: 1 });
});
