import assert from 'node:assert/strict';
import { after, test } from 'node:test';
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
