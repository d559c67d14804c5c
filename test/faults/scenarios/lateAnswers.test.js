import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@sekka/core/rules/time.js';
import pLimit from 'p-limit';
import { createMovableClock } from '../../../dev/backend/standIns/clock.js';
import { eventually } from '../../support/eventually.js';
import { createFleet } from '../../support/fleet/createFleet.js';
import { pointIn, seedFleet } from '../../support/fleet/seedFleet.js';
import { postOrder } from '../../support/orders.js';
import { samplePhoto } from '../../support/photos.js';
import { startTestServer, throwAway, throwawayDatabaseUrl } from '../../support/server.js';
import { isQuick } from '../mode.js';

const PATIENCE_MS = 90_000;

/** One area whose phones accept every offer, each once `beforeAnswer()` lets it. */
async function startTown(t, { captains, ...behaviour }) {
  const databaseUrl = throwawayDatabaseUrl();
  let server = await startTestServer({ databaseUrl });
  const { areas, members } = await seedFleet(server, { captains, areas: 1 });
  const fleet = await createFleet({ urls: [server.url], members, photo: await samplePhoto(), ...behaviour });
  await fleet.connect();
  const stopPositions = fleet.sharePositions(1000);
  t.after(async () => {
    stopPositions();
    fleet.close();
    await server.stop();
    await throwAway(databaseUrl);
  });
  const count = async (table, where) => (await server.db(table).where(where).count().first()).count;
  const until = (expected, ...counted) =>
    eventually(async () => assert.equal(await count(...counted), expected), PATIENCE_MS);
  await until(0, 'positions', { lat: null });

  return {
    count,
    until,
    configure: (body) => server.ops.opsUpdateSettings({ body }),
    post: (orders) => Promise.all(Array.from({ length: orders }, () => postOrder(server, { at: pointIn(areas[0]) }))),

    async stopFor(minutes) {
      await server.db('devClock').delete();
      const startAt = new Date(+server.now() + minutes * MINUTE);
      await server.stop();
      const clock = createMovableClock();
      clock.runAhead(startAt - Date.now());
      server = await startTestServer({ databaseUrl, port: server.port, startAt, adapters: { clock } });
    },

    async assertAllWell(orders) {
      await until(orders, 'orders', { status: 'delivered' });
      assert.deepEqual([await count('captains', { availability: 'online' }), await count('alerts', {})], [captains, 0]);
    },
  };
}

test('answers wait in front of the server for longer than an offer lasts', async (t) => {
  const captains = isQuick ? 24 : 40;
  // One answer gets through at a time, as behind a proxy's cap on connections, and a full round takes 7.5 seconds.
  const proxy = pLimit(1);
  const town = await startTown(t, { captains, beforeAnswer: () => proxy(() => sleep(7500 / captains)) });
  await town.configure({ offerSeconds: 5, missedOffersLimit: 1 });

  await town.post(captains);
  await town.assertAllWell(captains);
  assert.ok((await town.count('offers', { answeredLate: true })) >= 5);
});

test(
  'a queue that new offers would make ever longer empties, and every order is delivered',
  { skip: isQuick },
  async (t) => {
    // Eight answers get through while an offer lasts, and each expiry would otherwise add sixteen.
    const proxy = pLimit(1);
    const town = await startTown(t, { captains: 24, beforeAnswer: () => proxy(() => sleep(600)) });
    t.after(proxy.clearQueue);
    await town.configure({ offerSeconds: 5, reofferMinutes: 0, missedOffersLimit: 100 });

    await town.post(24);
    await town.assertAllWell(24);
  },
);

test('the servers are down for 11 minutes, with orders in hand, on offer and waiting', async (t) => {
  const captains = isQuick ? 12 : 70;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  let answers = 0;
  const town = await startTown(t, {
    captains,
    beforeAnswer: () => answers++ >= captains / 2 && resumed,
    pause: () => resumed,
  });
  await town.configure({ missedOffersLimit: 1, searchCancelMinutes: 10 });
  await town.post(captains * 1.5);
  await town.until(captains / 2, 'offers', { response: 'accepted' });
  await town.until(captains / 2, 'offers', { response: 'pending' });

  await town.stopFor(11);
  await town.until(captains / 2, 'offers', { response: 'expired', missed: false });
  resume();
  await town.assertAllWell(captains * 1.5);
});
