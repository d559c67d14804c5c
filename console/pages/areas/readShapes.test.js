import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Shape } from '@sekka/core/contract/ops/areas.js';
import { mergeShapes, readShapes } from './readShapes.js';

// prettier-ignore
const ringAt = (lng, lat = 30) => [[lng, lat], [lng + 1, lat], [lng + 1, lat + 1], [lng, lat + 1], [lng, lat]];
const polygon = (ring) => ({ type: 'Polygon', coordinates: [ring] });
const feature = (geometry, properties) => ({ type: 'Feature', properties, geometry });
const collection = (...features) => ({ type: 'FeatureCollection', features });
const read = (json) => readShapes(new Blob([JSON.stringify(json)]));

const SQUARE = polygon(ringAt(30));

test('one outline reads the same however it was saved', async () => {
  const saved = [
    SQUARE,
    feature(SQUARE, null),
    [feature(SQUARE)],
    collection(feature({ type: 'MultiPolygon', coordinates: [SQUARE.coordinates] })),
    { type: 'GeometryCollection', geometries: [{ type: 'Point', coordinates: [30, 30] }, SQUARE] },
    polygon(ringAt(30).slice(0, -1)),
    polygon(ringAt(30.00000001).map((point) => [...point, 75])),
  ].map((json) => JSON.stringify(json));
  for (const text of [...saved, `\ufeff${saved[0]}\r\n`]) {
    const { shapes } = await readShapes(new Blob([text]));
    assert.deepEqual(shapes, [{ id: '1', name: '#1', nameAr: '', nameEn: '', geometry: SQUARE }], text);
  }
});

test('names come from the properties that tell shapes apart, and what is no outline is counted', async () => {
  const district = (lng, en, ar) =>
    feature(polygon(ringAt(lng)), {
      ADM1_EN: 'Cairo',
      ADM1_AR: 'القاهرة',
      ADM2_PCODE: `EG${lng}`,
      ADM2_EN: en,
      ADM2_AR: ar,
    });
  const others = [feature(null), feature({ type: 'Point', coordinates: [30, 30] })];
  const { shapes, skipped } = await read(
    collection(district(30, 'Maadi', 'المعادي'), district(31, 'Tura', 'طرة'), ...others),
  );
  assert.deepEqual([shapes.map(({ name }) => name), skipped], [['Maadi · المعادي', 'Tura · طرة'], 2]);
});

test('a file that cannot be used says why, and names the shape at fault', async () => {
  const named = (geometry) => read(feature(geometry, { name: 'Tura' }));
  await assert.rejects(readShapes(new Blob(['<kml>'])), { code: 'notGeoJson' });
  await assert.rejects(readShapes(new Blob([Buffer.from('{"name":"é"}', 'latin1')])), { code: 'notUtf8' });
  await assert.rejects(readShapes({ size: 2 ** 30 }), { code: 'tooLarge' });
  for (const empty of [null, collection(), { type: 'Topology' }])
    await assert.rejects(read(empty), { code: 'noOutlines' });
  await assert.rejects(named(polygon(ringAt(331000, 3325000))), { code: 'outsideEgypt' });
  for (const ring of [null, ringAt(30).slice(0, 2), ['a', 'b', 'c']]) {
    await assert.rejects(named(polygon(ring)), { code: 'broken', values: { shape: 'Tura' } });
  }
});

test('neighbours merge into one outline, and shapes that are apart into its parts', async () => {
  const [west, middle, far] = (await read([30, 31, 34].map((lng) => polygon(ringAt(lng))))).shapes;
  // prettier-ignore
  assert.deepEqual(mergeShapes([west, middle]), polygon([[30, 30], [32, 30], [32, 31], [30, 31], [30, 30]]));
  assert.deepEqual(Shape.parse(mergeShapes([west, far])).coordinates, [[ringAt(30)], [ringAt(34)]]);
});
