import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { Shape } from '@sekka/core/contract/ops/areas.js';
import { zipSync } from 'fflate';
import { JSDOM } from 'jsdom';
import { mergeShapes, readShapes } from './readShapes.js';
import { withNames } from './shapeNames.js';

globalThis.DOMParser = new JSDOM().window.DOMParser;
after(() => delete globalThis.DOMParser);

// prettier-ignore
const ringAt = (lng, lat = 30) => [[lng, lat], [lng + 1, lat], [lng + 1, lat + 1], [lng, lat + 1], [lng, lat]];
const polygon = (ring) => ({ type: 'Polygon', coordinates: [ring] });
const feature = (geometry, properties) => ({ type: 'Feature', properties, geometry });
const collection = (...features) => ({ type: 'FeatureCollection', features });
const read = (json) => readShapes(new Blob([JSON.stringify(json)]));

const namesIn = ({ shapes, nameKeys }, keys = nameKeys) => shapes.map((shape) => withNames(shape, keys).name);

const SQUARE = polygon(ringAt(30));
const KML = `<?xml version="1.0" encoding="UTF-8"?>
  <kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Zones</name><Folder><name>Layer</name>
    <Placemark><name><![CDATA[طرة]]></name><description>منطقة تجريبية</description><styleUrl>#poly-000000</styleUrl>
      <Polygon><outerBoundaryIs><LinearRing><coordinates>
        ${ringAt(30)
          .map((point) => `${point},0`)
          .join('\n')}
      </coordinates></LinearRing></outerBoundaryIs></Polygon>
    </Placemark>
    <Placemark><name>Office</name><Point><coordinates>30,30,0</coordinates></Point></Placemark>
  </Folder></Document></kml>`;

test('one outline reads the same however it was saved', async () => {
  const saved = [
    SQUARE,
    feature(SQUARE, null),
    [feature(SQUARE)],
    collection(feature({ type: 'MultiPolygon', coordinates: [SQUARE.coordinates] })),
    { type: 'GeometryCollection', geometries: [{ type: 'Point', coordinates: [30, 30] }, SQUARE] },
    polygon(ringAt(30).map((point) => point.map(String))),
    polygon(ringAt(30).slice(0, -1)),
    polygon(ringAt(30.00000001).map((point) => [...point, 75])),
  ].map((json) => JSON.stringify(json));
  for (const text of [...saved, `\ufeff${saved[0]}\r\n`]) {
    const { shapes } = await readShapes(new Blob([text]));
    assert.deepEqual(
      shapes.map(({ geometry }) => geometry),
      [SQUARE],
      text,
    );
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
  const file = await read(collection(district(30, 'Maadi', 'المعادي'), district(31, 'Tura', 'طرة'), ...others));
  assert.deepEqual([namesIn(file), file.skipped], [['Maadi · المعادي', 'Tura · طرة'], 2]);
  assert.deepEqual(namesIn(file, { nameEn: 'ADM2_PCODE', nameAr: '' }), ['EG30', 'EG31']);
});

test('the first guess at the names passes over ids, codes and other languages', async () => {
  for (const [properties, name] of [
    [{ District: 'Test Ward' }, 'Test Ward'],
    [{ name: 'حي تجريبي', 'name:de': 'Testviertel', 'name:en': 'Test Ward' }, 'Test Ward · حي تجريبي'],
    [{ shapeID: '37247803BB4749', shapeGroup: 'EGY', shapeType: 'ADM2', shapeName: '15 Mayu' }, '15 Mayu'],
    [{ uid: 7, sector: ' Test\u00a0Ward ' }, 'Test Ward'],
    [{ NAME_1: 'Cairo', NAME_2: 'Test Ward\0' }, 'Test Ward'],
    [{ code: 'AB' }, '#1'],
  ]) {
    assert.deepEqual(namesIn(await read(feature(SQUARE, properties))), [name]);
  }
});

test('KML, KMZ and TopoJSON give the same outline and name', async () => {
  const geometries = [
    { type: 'Polygon', arcs: [[0]], properties: { name: 'طرة' } },
    { type: 'Point', coordinates: [0, 0] },
  ];
  const topology = {
    type: 'Topology',
    transform: { scale: [0.5, 0.5], translate: [30, 30] },
    // prettier-ignore
    arcs: [[[0, 0], [2, 0], [0, 2], [-2, 0], [0, -2]]],
    objects: { districts: { type: 'GeometryCollection', geometries } },
  };
  for (const saved of [
    KML,
    `\ufeff\r\n${KML.replaceAll(',', ', ')}`,
    KML.replace(/(<\/?)\b/g, '$1kml:').replace('xmlns', 'xmlns:kml'),
    zipSync({ 'doc.kml': Buffer.from(KML) }),
    JSON.stringify(topology),
  ]) {
    const file = await readShapes(new Blob([saved]));
    assert.deepEqual([namesIn(file), file.shapes[0].geometry, file.skipped], [['طرة'], SQUARE, 1]);
  }
});

test('an empty shape is skipped and one that crosses itself is named, without costing the good ones', async () => {
  const [a, b, c, d] = ringAt(30);
  const bowTie = feature(polygon([a, c, b, d, a]), { name: 'Crossed' });
  await assert.rejects(read(bowTie), { code: 'crossesItself', values: { shape: 'Crossed' } });

  const empty = feature({ type: 'Polygon', coordinates: [] }, { name: 'Empty' });
  const touching = feature(polygon([a, b, c, [30.5, 30], d, a]), { name: 'Touching' });
  const file = await read(collection(feature(SQUARE, { name: 'Good' }), empty, bowTie, touching));
  assert.deepEqual([namesIn(file), file.skipped, file.refused[0].values.shape], [['Good', 'Touching'], 1, 'Crossed']);
});

test('a file that cannot be used says why, and names the shape at fault', async () => {
  const named = (geometry) => read(feature(geometry, { name: 'Tura' }));
  for (const damaged of ['', KML.slice(0, -20), '{"type":"Topology"}', 'PK', zipSync({ 'a.shp': Buffer.from('a') })]) {
    await assert.rejects(readShapes(new Blob([damaged])), { code: 'unreadable' });
  }
  await assert.rejects(readShapes(new Blob([Buffer.from('{"name":"é"}', 'latin1')])), { code: 'notUtf8' });
  await assert.rejects(readShapes({ size: 2 ** 30 }), { code: 'tooLarge' });
  for (const empty of [null, collection(), { type: 'Topology', objects: {} }])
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
