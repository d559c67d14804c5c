import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createServices } from '@sekka/mobile/services/createServices.js';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import { createFakePhone } from '../doubles/fakePhone.js';
import { eventually } from '../support/eventually.js';
import { acceptedOrder } from '../support/orders.js';
import { samplePhoto } from '../support/photos.js';
import { startTestServer } from '../support/server.js';

/**
 * All that the services of release 1.0.0 stored on a phone with no signal: a whole delivery with a call, a wish to stop
 * after it, a report with a photo, a message and an emergency. Never edit it.
 */
const STORED = await readFile(new URL('phone-1.0.0.json', import.meta.url), 'utf8');

const widthOf = async (bytes) => (await sharp(bytes).metadata()).width;

test('what 1.0.0 left on a phone opens whole, and reaches the server', async (t) => {
  const server = await startTestServer();
  const captain = await server.newCaptain();
  const order = await acceptedOrder(server, captain);

  // Only the ids and the token are this server's own.
  const { captainId, orderId } = JSON.parse(STORED);
  const stored = JSON.parse(
    STORED.replaceAll(captainId, captain.id)
      .replaceAll(orderId, order.id)
      .replace('access-1', captain.tokens.accessToken),
  );
  const phone = createFakePhone({ apiUrl: server.url, appVersion: '1.1.0' });
  for (const part of ['secrets', 'files', 'storage']) phone[part] = new Map(Object.entries(stored[part]));
  const photos = { pickup: await samplePhoto(), problem: await samplePhoto(), drop: await samplePhoto() };
  phone.adapters.files.formPart = async (name) => new File([photos[phone.files.get(name)]], name);
  const openSocket = (url, token) => new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
  const app = createServices({ ...phone.adapters, http: 'http', openSocket });
  t.after(() => app.stop().then(server.stop));

  await app.start();
  const queue = () => app.outbox.store.getState();
  assert.deepEqual([queue().entries.length, queue().hasUnreadable], [9, false]);
  assert.equal(app.delivery.store.getState().order.status, 'delivered');
  assert.deepEqual([app.i18n.language, app.preferences.store.getState().theme], ['ar', 'dark']);

  await eventually(() => assert.deepEqual([queue().entries, phone.files.size], [[], 0]));
  const { status, callsCount, pickupPhotoKey, dropPhotoKey } = await captain.api.getOrder({ params: order });
  const { items: thread } = await captain.api.listChatMessages();
  const ticketOf = (category) => thread.find(({ ticket }) => ticket?.category === category).ticket;
  assert.deepEqual([status, callsCount, (await captain.api.getMe()).availability], ['delivered', 1, 'offline']);
  assert.equal((await captain.api.getWallet()).balanceEgp, 40 - 4 - 50);
  assert.equal(ticketOf('emergency').orderId, order.id);
  assert.ok(thread.some(({ body }) => body === 'The customer came down'));

  const keys = { pickup: pickupPhotoKey, problem: ticketOf('address_wrong').photoKey, drop: dropPhotoKey };
  for (const [kind, fileKey] of Object.entries(keys)) {
    const served = await captain.api.getPhoto({ params: { fileKey } });
    assert.equal(await widthOf(await served.arrayBuffer()), await widthOf(photos[kind]), kind);
  }
});
