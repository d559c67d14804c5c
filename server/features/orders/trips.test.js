import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { shiftDate } from '@sekka/core/rules/time.js';
import { acceptedOrder, cancelOrder, deliveredOrder, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { cairo } from '../../kernel/cairo.js';

const server = await startTestServer();
after(server.stop);

test('news of a cancellation outlives the next order, and says to get the money back', async () => {
  const captain = await workingCaptain(server, { language: 'en' });
  const cancelled = await stepTo(captain, await acceptedOrder(server, captain), 'at_store');
  await cancelOrder(server, cancelled);
  assert.match((await captain.socket.next('notification')).body, /get your money back from the store: .*200/);

  await deliveredOrder(server, captain);
  const newsOf = async () => (await captain.api.getState()).news.map(({ id, news }) => [id, news]);
  await captain.api.acknowledgeOrder({ params: cancelled, body: { news: 'released' } });
  assert.deepEqual(await newsOf(), [[cancelled.id, 'cancelled']]);
  await captain.api.acknowledgeOrder({ params: cancelled, body: { news: 'cancelled' } });
  assert.deepEqual(await newsOf(), []);
});

test("operations' return reaches the phone as news on the order in hand", async () => {
  const captain = await workingCaptain(server);
  const params = await stepTo(captain, await acceptedOrder(server, captain), 'picked_up');
  await server.ops.opsReturnOrder({ params });
  const { order } = await captain.socket.next('status', (state) => state.order?.news);
  assert.deepEqual([order.news, order.sentBack, order.status], ['sent_back', true, 'returning']);
});

test('trips are listed under the day on which they are counted, released ones too', async () => {
  const captain = await workingCaptain(server);
  const today = cairo.dateOf(server.now());
  const tomorrow = shiftDate(today, 1);
  const delivered = await deliveredOrder(server, captain);
  const released = await acceptedOrder(server, captain);
  await server.ops.opsReleaseOrder({ params: released });
  const overnight = await acceptedOrder(server, captain);
  await server.advance((cairo.rangeOf(tomorrow)[0] - server.now()) / 1000 + 60);
  await stepTo(captain, overnight, 'delivered');

  const list = (query) => captain.api.listOrders({ query });
  const idsOf = ({ items }) => items.map(({ id }) => id);
  assert.deepEqual(idsOf(await list({ from: tomorrow, to: tomorrow })), [overnight.id]);
  const page = await list({ from: today, to: today, limit: 1 });
  assert.deepEqual([idsOf(page), page.items[0].released], [[released.id], true]);
  assert.deepEqual(idsOf(await list({ to: today, cursor: page.nextCursor })), [delivered.id]);
  await assert.rejects(list({ from: 'Friday' }), { status: 400 });

  for (const fileKey of [delivered.pickupPhotoKey, delivered.dropPhotoKey]) {
    assert.equal((await captain.api.getPhoto({ params: { fileKey } })).status, 200);
  }
});
