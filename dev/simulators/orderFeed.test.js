import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@sekka/core/contract/index.js';
import { DEFAULT_SETTINGS } from '@sekka/core/contract/ops/settings.js';
import { startTestServer } from '../../test/support/server.js';
import { SEED_AREAS } from '../backend/seeds/areas.js';
import { isInside, outsideOf } from './geometry.js';
import { orderFeed } from './orderFeed.js';
import { sampleOrder } from './sampleOrder.js';

const server = await startTestServer();
const stopFeed = orderFeed({ server, platform: server.platform, isOn: () => true });
after(() => stopFeed().then(server.stop));

test('a captain who goes online is offered an order without asking', async () => {
  const captain = await (await server.newCaptain()).goOnline();
  const { order } = await captain.socket.next('offer');
  assert.match(order.dropAddress, /شارع .+، مدينة نصر$/);
});

test('every sample order is valid, in the area and fit for a bicycle, wherever the captain is', () => {
  for (const area of SEED_AREAS) {
    const corners = area.polygon.coordinates[0].map(([lng, lat]) => ({ lat, lng }));
    for (const position of [null, outsideOf(area.polygon), ...corners]) {
      const order = routes.platformCreateOrder.body.parse(sampleOrder({ area, position }));
      assert.ok(isInside({ lat: order.storeLat, lng: order.storeLng }, area.polygon));
      assert.ok(order.weightKg <= DEFAULT_SETTINGS.bicycleMaxKg && order.distanceKm <= DEFAULT_SETTINGS.bicycleMaxKm);
    }
  }
});
