import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { postOrder } from '../../../test/support/orders.js';
import { square, startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const { locate } = server.services.areas;
const change = ({ id }, body) => server.ops.opsUpdateArea({ params: { id }, body });

test('a store belongs to the smallest open area that holds it, as areas open, close and change shape', async () => {
  const { centre, ...wide } = await server.newArea();
  const narrow = await server.newArea({ polygon: square(centre, 0.01) });
  assert.equal(await locate(centre), narrow.id);

  await change(narrow, { open: false });
  assert.equal(await locate(centre), wide.id);
  await change(wide, { polygon: square({ ...centre, lng: centre.lng + 0.05 }, 0.01) });
  await assert.rejects(locate(centre), { code: 'outside_service_area' });
});

test('a store just outside an area is served, up to the margin', async () => {
  const { id, centre } = await server.newArea();
  const northBy = (meters) => ({ ...centre, lat: centre.lat + 0.05 + meters / 111_200 });
  assert.equal(await locate(northBy(450)), id);
  await assert.rejects(locate(northBy(550)), { code: 'outside_service_area' });
});

test('a renamed area keeps its shape, which a caller may leave out', async () => {
  const { id, polygon } = await server.newArea();
  await change({ id }, { nameEn: 'Siwa' });
  const { polygon: kept, ...withoutShape } = await server.api.getArea({ params: { id } });
  assert.deepEqual([withoutShape.nameEn, kept], ['Siwa', polygon]);
  assert.deepEqual(await server.api.getArea({ params: { id }, query: { polygons: false } }), withoutShape);

  const openRing = { ...polygon, coordinates: [polygon.coordinates[0].slice(1)] };
  await assert.rejects(change({ id }, { polygon: openRing }), { status: 400, code: 'open_ring' });
});

test('an outline that crosses itself is refused, and one that only touches itself is not', async () => {
  const { id, polygon } = await server.newArea();
  const [a, b, c, d] = polygon.coordinates[0];
  const reshape = (...corners) => change({ id }, { polygon: { ...polygon, coordinates: [[...corners, a]] } });
  await assert.rejects(reshape(a, c, b, d), { status: 400, code: 'shape_crosses_itself' });
  await reshape(a, b, c, [(a[0] + b[0]) / 2, a[1]], d);
});

test('an area moves to another governorate with its captains', async () => {
  const area = await server.newArea();
  const captain = await server.newCaptain({ areaId: area.id });
  assert.equal((await change(area, { governorateId: 2 })).governorateId, 2);
  assert.equal((await captain.api.getMe()).governorateId, 2);
});

test('an area can be removed until it has a captain or an order', async () => {
  const [unused, withCaptain, withOrder] = [await server.newArea(), await server.newArea(), await server.newArea()];
  await server.newCaptain({ areaId: withCaptain.id });
  await postOrder(server, { at: withOrder.centre });
  const remove = ({ id }) => server.ops.opsRemoveArea({ params: { id } });
  for (const area of [withCaptain, withOrder]) await assert.rejects(remove(area), { status: 409, code: 'area_in_use' });

  await remove(unused);
  await assert.rejects(locate(unused.centre), { code: 'outside_service_area' });
  await assert.rejects(remove(unused), { status: 404 });
});
