import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  acceptedOrder,
  answerOffer,
  offerOf,
  postOrder,
  takeStep,
  workingCaptain,
} from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const release = ({ id }) => server.ops.opsReleaseOrder({ params: { id }, body: {} });

const moveCustomer = ({ id, dropLat }) =>
  server.platform.platformChangeOrder({
    params: { id },
    body: { dropLat: dropLat + 0.01, dropAddress: '7 New Street', dropNote: 'The key is under the mat' },
  });

const doorOf = ({ dropLat, dropLng, dropAddress, dropNote }) => ({ dropLat, dropLng, dropAddress, dropNote });

test('a change reaches the released captain who is carrying the goods', async () => {
  const carrier = await workingCaptain(server, { language: 'en' });
  const order = await acceptedOrder(server, carrier);
  const second = await workingCaptain(server, { area: carrier.area });
  await release(order);
  await answerOffer(second, await offerOf(second, order), 'accepted');
  for (const status of ['at_store', 'picked_up']) await takeStep(carrier, order, status);

  const moved = await moveCustomer(order);
  assert.equal((await carrier.api.listNotifications()).items[0].title, 'The order has changed');
  const pushed = await carrier.socket.next('status', (state) => state.order?.revision === 2);
  assert.deepEqual(doorOf(pushed.order), doorOf(moved));

  await takeStep(carrier, order, 'at_customer');
  assert.deepEqual(doorOf(await takeStep(carrier, order, 'delivered')), doorOf(moved));
});

test('a captain who lost an order is not shown where its customer has moved to since', async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  await release(order);
  await moveCustomer(order);

  const copies = [
    await captain.api.getOrder({ params: order }),
    (await captain.api.listOrders()).items[0],
    (await captain.api.getState()).news[0],
  ];
  for (const copy of copies) assert.deepEqual(doorOf(copy), doorOf(order));
});

test('nor is a captain who declines the same offer again', async () => {
  const captain = await workingCaptain(server);
  const order = await postOrder(server, { at: captain.area.centre });
  const offer = await offerOf(captain, order);
  await answerOffer(captain, offer, 'declined');
  await moveCustomer(order);
  assert.deepEqual(doorOf((await answerOffer(captain, offer, 'declined')).order), doorOf(order));
});
