import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { tileSourceOf } from '@sekka/core/rules/places/mapTiles.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const set = (body) => server.ops.opsUpdateSettings({ body });
async function tileHosts() {
  const policy = (await fetch(`${server.url}/console/`)).headers.get('content-security-policy');
  return /img-src[^;]*/.exec(policy)[0].match(/https?:\S*/g) ?? [];
}

test("the console may load tiles from nowhere by default, then from Mapbox, or from the company's own host instead", async () => {
  assert.deepEqual(await tileHosts(), []);
  assert.equal(
    tileSourceOf(await set({ mapboxToken: 'pk.test' }), 'dark').url,
    'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/512/{z}/{x}/{y}{r}?access_token=pk.test',
  );
  assert.deepEqual(await tileHosts(), ['https://api.mapbox.com']);
  await set({ mapTilesUrl: 'https://tiles.sekka.test:8443/{z}/{x}/{y}.png?key=1' });
  assert.deepEqual(await tileHosts(), ['https://tiles.sekka.test:8443']);
});

test('a secret token, and an address that cannot give tiles, are refused', async () => {
  await assert.rejects(set({ mapboxToken: 'sk.test' }), { code: 'invalid_mapbox_token' });
  for (const address of [
    'sekka.test/map.png',
    '{s}.sekka.test/{z}/{x}/{y}',
    'sekka.test/{style}/{z}/{x}/{y}',
    'a;b/{z}/{x}/{y}',
  ]) {
    await assert.rejects(set({ mapTilesUrl: `https://${address}` }), { code: 'invalid_tiles_url' }, address);
  }
});
