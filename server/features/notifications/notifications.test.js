import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const notice = ({ id }, number) => ({
  captainId: id,
  kind: 'system',
  text: { ar: { title: `خبر ${number}`, body: '' }, en: { title: `News ${number}`, body: '' } },
});
const send = (captain, count) =>
  server.services.notifications.send(Array.from({ length: count }, (_, at) => notice(captain, at + 1)));
const titles = ({ items }) => items.map(({ title }) => title);

test("a notification is stored, then told, and the inbox follows the captain's language", async () => {
  const captain = await server.newCaptain();
  const phone = await captain.connect();
  await send(captain, 1);
  const told = await phone.next('notification');
  assert.equal(told.title, 'خبر 1');
  assert.deepEqual((await captain.api.listNotifications()).items, [told]);
  await captain.api.updateMe({ body: { language: 'en' } });
  assert.deepEqual(titles(await captain.api.listNotifications()), ['News 1']);
});

test('the inbox pages, catches up, counts as far as a badge shows, and is read only by its owner', async () => {
  const [captain, other] = [await server.newCaptain(), await server.newCaptain()];
  await send(captain, 101);
  const list = (query) => captain.api.listNotifications({ query: { limit: 2, ...query } });
  const first = await list();
  assert.deepEqual([titles(first), first.unreadCount], [['خبر 101', 'خبر 100'], 100]);
  assert.deepEqual(titles(await list({ cursor: first.nextCursor })), ['خبر 99', 'خبر 98']);
  assert.deepEqual(titles(await list({ after: first.items[1].seq })), ['خبر 101']);

  const body = { ids: first.items.map(({ id }) => id) };
  await other.api.readNotifications({ body });
  assert.deepEqual(await list(), first);
  assert.deepEqual(await captain.api.readNotifications({ body }), { unreadCount: 99 });
  assert.deepEqual(await captain.api.readNotifications(), { unreadCount: 0 });
});

test('a notification is kept for 180 days', async () => {
  const captain = await server.newCaptain();
  const kept = async () => (await server.db('notifications').where({ captainId: captain.id })).length;
  await send(captain, 2);
  await server.advance(179 * 86_400);
  await send(captain, 1);
  assert.equal(await kept(), 3);
  await server.advance(2 * 86_400);
  assert.equal(await kept(), 1);
});
