import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PLATFORM_KEY } from '../../../../dev/backend/logins.js';
import { cancelOrder, orderBody, postOrder } from '../../../../test/support/orders.js';
import { startTestServer } from '../../../../test/support/server.js';
import { formats } from '../../../kernel/formats.js';

const server = await startTestServer();
after(server.stop);

const at = { lat: 30.0566, lng: 31.3404 };

async function refusalOf(fields) {
  const response = await fetch(`${server.url}/platform/orders`, {
    method: 'POST',
    headers: { authorization: `Bearer ${PLATFORM_KEY}`, 'accept-language': 'en' },
    body: JSON.stringify(orderBody({ at, ...fields })),
  });
  return { status: response.status, ...(await response.json()).error };
}

test('a refusal names the field and the real cause', async () => {
  const cases = [
    [{ dropLat: 0, dropLng: 0, distanceKm: 2000 }, 'drop_at_zero', /^dropLat, dropLng: .*0,0/],
    [{ dropLat: 31.3454, dropLng: 30.0686 }, 'drop_swapped', /^dropLat, dropLng: .*swapped/],
    [{ dropLat: 25.69, dropLng: 32.64 }, 'drop_too_far', /^dropLat, dropLng: .* 502(\.\d)? km .* 2\.4 km/],
    [{ storeLat: at.lng, storeLng: at.lat }, 'outside_service_area', /^storeLat, storeLng: .*swapped/],
    [{ storeLat: 0, storeLng: 170 }, 'outside_service_area', /^storeLat, storeLng: .*open area\.$/],
    [{ customerPhone: '23456789' }, 'invalid_phone', /^customerPhone: .*area code/],
    [{ earningEgp: 40.005 }, 'invalid_amount', /^earningEgp: .*two decimals/],
    [{ deliveryCode: '!' }, 'invalid_delivery_code', /^deliveryCode: /],
    [{ readyAt: '2027-03-01 12:30' }, 'invalid_request', /readyAt: .*zone/],
    [{ readyAt: '2028-03-01T12:30:00Z' }, 'ready_too_far_ahead', /^readyAt: /],
    [{ readyAt: '2027-03-01T12:30:00Z', deliverBy: '2027-03-01T12:00:00Z' }, 'promised_before_ready', /^deliverBy: /],
  ];
  for (const [fields, code, message] of cases) {
    const refusal = await refusalOf(fields);
    assert.deepEqual([refusal.code, Math.floor(refusal.status / 100)], [code, 4]);
    assert.match(refusal.message, message);
  }
});

test('a drop-off within 5 km, or within three times the distance, is believed', async () => {
  for (const [kmNorth, distanceKm] of [
    [4.9, 0],
    [11.9, 4],
  ]) {
    const drop = { dropLat: at.lat + kmNorth / 111.2, dropLng: at.lng };
    assert.equal((await postOrder(server, { at, ...drop, distanceKm })).status, 'offered');
  }
});

test("a store's phone never refuses an order, and is kept only if it can be dialled", async () => {
  const cases = [
    ['02 2345 6789 ext 12', '+20223456789'],
    [19991, '19991'],
    [['01012345678', '19991'], '+201012345678'],
    ...['23456789', 'N/A', 'x'.repeat(900), false, {}, null, undefined].map((unreadable) => [unreadable, null]),
  ];
  for (const [storePhone, kept] of cases) assert.equal((await postOrder(server, { storePhone })).storePhone, kept);
});

test('small quantities are kept and shown as sent', async () => {
  const { items } = await postOrder(server, { items: [0.125, 0.002, 1200].map((qty) => ({ name: 'زعفران', qty })) });
  assert.deepEqual(
    items.map(({ qty }) => formats.ar.quantity(qty)),
    ['0.125', '0.002', '1,200'],
  );
});

test('staff who enter an order again are told that nothing was created', async () => {
  const body = orderBody();
  const enter = () => server.ops.opsCreateOrder({ body });
  const isRefusedWith = (words) => (error) => error.status === 409 && words.test(error.fields.externalId);
  const order = await enter();
  await assert.rejects(enter(), isRefusedWith(/no new one|فمعملناش/));
  await cancelOrder(server, order);
  await assert.rejects(enter(), isRefusedWith(/was cancelled|اتلغى/));
});
