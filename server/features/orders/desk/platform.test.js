import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  acceptedOrder,
  cancelOrder,
  currentOffer,
  orderBody,
  postOrder,
  stepTo,
  workingCaptain,
} from '../../../../test/support/orders.js';
import { square, startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const read = (params) => server.platform.platformGetOrder({ params });
const alertsOf = async ({ id }) =>
  (await server.ops.opsListAlerts()).items.filter(({ orderId }) => orderId === id).map(({ kind }) => kind);

test("an order may have a whole number as its id, and a visitor's phone", async () => {
  const order = await postOrder(server, { externalId: 70_001, customerPhone: '0044 7700 900123' });
  assert.deepEqual([order.externalId, order.customerPhone], ['70001', '+447700900123']);
  assert.equal((await postOrder(server, { externalId: '70001', customerPhone: '+447700900123' })).id, order.id);
  await assert.rejects(postOrder(server, { customerPhone: '+20101234567' }), { code: 'invalid_phone' });
  await cancelOrder(server, order);
});

test('one externalId gives one order, also when sent at once, and refuses another body', async () => {
  const body = orderBody();
  const created = [];
  server.services.events.on('order.status_changed', ({ order, from, sequence }) => {
    if (order.externalId === body.externalId) created.push({ from, sequence });
  });
  const [first, ...repeats] = await Promise.all(Array.from({ length: 8 }, () => postOrder(server, body)));
  for (const repeat of repeats) assert.deepEqual(repeat, first);
  assert.deepEqual(first, { ...first, ...body, status: 'offered', captainId: null });
  assert.deepEqual(created, [{ from: null, sequence: 1 }]);

  assert.equal((await postOrder(server, { ...body, customerPhone: '٠١١١ ٢٣٤ ٥٦٧٨', dropNote: ' ' })).id, first.id);
  await assert.rejects(postOrder(server, { ...body, earningEgp: 41 }), { status: 409, code: 'external_id_taken' });
});

test('the store picks the smallest open area that holds it, or one within 500 m', async () => {
  const { id, centre } = await server.newArea();
  const inner = await server.newArea({ polygon: square(centre, 0.01) });
  const northBy = (degrees) => postOrder(server, { at: { ...centre, lat: centre.lat + degrees } });
  assert.equal((await northBy(0)).areaId, inner.id);
  assert.equal((await northBy(0.054)).areaId, id);
  await assert.rejects(northBy(0.056), { status: 422, code: 'outside_service_area' });
});

test('an order past a limit, or with a bad field, is refused by name', async () => {
  const item = { name: 'عيش', qty: 1 };
  const bad = {
    earningEgp: 40.005,
    cashToStoreEgp: -1,
    cashToCollectEgp: 1_000_000.01,
    customerPhone: '12',
    dropLat: 91,
    storeName: ' ',
    items: Array(201).fill(item),
  };
  for (const [field, value] of Object.entries(bad)) {
    await assert.rejects(
      postOrder(server, { [field]: value }),
      (error) => error.status === 400 && field in error.fields,
    );
  }
  const largest = await postOrder(server, { items: Array(200).fill(item), earningEgp: 1_000_000 });
  assert.deepEqual([largest.items.length, largest.netEarningEgp], [200, 900_000]);
  await assert.rejects(server.api.platformCreateOrder({ body: orderBody() }), { status: 401 });
});

test("the platform sees the captain's position only while the order is active", async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  const { lat, lng } = (await read(order)).captainPosition;
  assert.deepEqual({ lat, lng }, captain.area.centre);
  await stepTo(captain, order, 'delivered');
  const { captainPosition, sequence } = await read(order);
  assert.deepEqual([captainPosition, sequence], [null, 6]);
});

test('an order that nobody takes alerts operations at 5 minutes and is cancelled at 20', async () => {
  const order = await postOrder(server);
  await server.advance(4 * 60);
  assert.deepEqual(await alertsOf(order), []);
  await server.advance(60);
  assert.deepEqual(await alertsOf(order), ['order_unassigned']);
  await server.advance(14 * 60);
  assert.deepEqual([(await read(order)).status, await alertsOf(order)], ['offered', ['order_unassigned']]);
  await server.advance(60);
  const { status, cancelReason } = await read(order);
  assert.deepEqual([status, cancelReason, await alertsOf(order)], ['cancelled', 'no_captain_found', []]);
});

test('a silent captain keeps the order, and operations is alerted for each silence', async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  for (const minutes of [10, 45]) {
    await server.advance(minutes * 60);
    assert.deepEqual(await alertsOf(order), ['order_silent']);
    assert.equal(await currentOffer(server, await workingCaptain(server, { area: captain.area })), null);
    assert.equal((await captain.api.getState()).order.id, order.id);

    await captain.connect();
    await captain.moveTo(captain.area.centre);
    await server.advance(1);
    assert.deepEqual(await alertsOf(order), []);
  }
});
