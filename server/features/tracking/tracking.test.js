import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { firstNameOf } from '@sekka/core/format/firstName.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { acceptedOrder, cancelOrder, postOrder, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { WORDS } from './words.js';

const server = await startTestServer();
after(server.stop);

const read = ({ id }) => server.platform.platformGetOrder({ params: { id } });
const textAt = async (url) => (await fetch(url, { headers: { 'accept-language': 'en' } })).text();
const statusAt = async (url) => (await fetch(url, { method: 'HEAD' })).status;

test('a first name is whole, and holds no family name', () => {
  const names = {
    'أحمد سمير علي': 'أحمد',
    'عبد الرحمن علي': 'عبد الرحمن',
    'نور الدين حسن': 'نور الدين',
    'Abdo Ali': 'Abdo',
    'Abd El Aziz Omar': 'Abd El Aziz',
  };
  for (const [name, first] of Object.entries(names)) assert.equal(firstNameOf(name), first);
});

test("the platform gets the captain and an arrival that follows the vehicle's speed, only while the order is active", async () => {
  const captain = await workingCaptain(server, { name: 'Karim Mansour', vehicleType: 'bicycle' });
  const order = await acceptedOrder(server, captain, { distanceKm: 3 });
  const minutesLeft = async () => Math.round((Date.parse((await read(order)).etaAt) - server.now()) / MINUTE);
  assert.deepEqual((await read(order)).captain, { firstName: 'Karim', phone: captain.phone, vehicleType: 'bicycle' });
  const atUsualSpeed = await minutesLeft();
  await server.ops.opsUpdateSettings({ body: { bicycleKmh: 6 } });
  assert.equal((await minutesLeft()) - atUsualSpeed, 15);

  const picked = await stepTo(captain, order, 'picked_up');
  await captain.moveTo({ lat: order.dropLat - 0.001, lng: order.dropLng });
  assert.ok((await minutesLeft()) <= 2);
  await cancelOrder(server, order);
  assert.equal((await read(order)).etaAt, null);
  await stepTo(captain, { ...picked, status: 'returning' }, 'returned');
  assert.equal((await read(order)).captain, null);
});

test('the page shows the position only between pickup and the door, and never the customer', async () => {
  const captain = await workingCaptain(server, { name: 'Karim Mansour' });
  const customer = { customerName: 'Nevine', dropAddress: 'Banafseg 9', dropNote: 'Bluegate', deliveryCode: 'ZX81Q' };
  let order = await acceptedOrder(server, captain, { ...customer, storeName: '<b>Koshary</b>' });
  const { trackingUrl } = await read(order);
  const onTheWay = { lat: order.storeLat + 0.00390625, lng: order.storeLng };
  await captain.moveTo(onTheWay);

  for (const status of ['at_store', 'picked_up', 'at_customer', 'delivered']) {
    order = await stepTo(captain, order, status);
    const page = await textAt(trackingUrl);
    assert.ok(page.includes(WORDS.ar.statuses[status].title), status);
    assert.equal(page.includes(onTheWay.lat), status === 'picked_up', status);
    assert.equal(page.includes(WORDS.ar.cashLabel), status !== 'delivered', status);
    for (const secret of [
      ...Object.values(customer),
      '1112345678',
      order.dropLat,
      'Mansour',
      captain.phone.slice(3),
      '<b>Koshary',
    ]) {
      assert.ok(!page.includes(secret), `${status}: ${secret}`);
    }
    assert.ok(gzipSync(page).length < 5000);
    const captainSees = [
      order,
      await captain.api.getState(),
      await captain.api.getOrder({ params: order }),
      await captain.api.listOrders(),
    ];
    assert.doesNotMatch(JSON.stringify(captainSees), /track/i);
  }
  assert.match(await textAt(`${trackingUrl}?lang=en`), /<html lang="en" dir="ltr">[^]*Delivered/);
});

test('a link cannot be made from an id or from another link, and ends a day after its order', async () => {
  const [order, other] = [await postOrder(server), await postOrder(server)];
  const { trackingUrl } = order;
  const spliced = trackingUrl.slice(0, -22) + other.trackingUrl.slice(-22);
  for (const url of [spliced, trackingUrl.slice(0, -1), `${server.url}/track/${order.id}`])
    assert.equal(await statusAt(url), 404);

  assert.equal((await cancelOrder(server, order, 'A private remark')).trackingUrl, trackingUrl);
  await server.advance(24 * 60 * 60 - 60);
  assert.equal(await statusAt(trackingUrl), 200);
  assert.doesNotMatch(await textAt(trackingUrl), /private remark/);
  await server.advance(60);
  assert.equal(await statusAt(trackingUrl), 404);
  assert.ok(!(await textAt(trackingUrl)).includes(order.storeName));
});

test("the platform fetches an order's photos, and gets 404 for one that was not taken", async () => {
  const captain = await workingCaptain(server);
  const order = await stepTo(captain, await acceptedOrder(server, captain), 'delivered');
  const bytesOf = async (reply) => Buffer.from(await (await reply).arrayBuffer());
  const photo = (kind) => server.platform.platformGetOrderPhoto({ params: { id: order.id, kind } });
  for (const kind of ['pickup', 'drop']) {
    const own = captain.api.getPhoto({ params: { fileKey: order[`${kind}PhotoKey`] } });
    assert.deepEqual(await bytesOf(photo(kind)), await bytesOf(own));
  }
  for (const kind of ['return', 'selfie']) await assert.rejects(photo(kind), { status: 404 });
});
