import assert from 'node:assert/strict';
import { eventually } from '../support/eventually.js';
import { atRate } from '../support/fleet/atRate.js';
import { createFleet } from '../support/fleet/createFleet.js';
import { pointIn } from '../support/fleet/seedFleet.js';
import { orderBody } from '../support/orders.js';
import { samplePhoto } from '../support/photos.js';

export const PATIENCE_MS = 120_000;

/** A platform that posts orders and a fleet that delivers them, with a record of all that the servers acknowledged. */
export async function startTraffic({ areas, members, servers }, ordersPerSecond) {
  const urls = servers.map(({ url }) => url);
  const fleet = await createFleet({ urls, members, photo: await samplePhoto(), stepMs: 200 });
  const record = { posts: [], steps: [], refusals: [], retries: [] };
  fleet.events.on('acknowledged', ({ id, status }, phone) => record.steps.push({ id, status, captainId: phone.id }));
  const delivered = new Set();
  fleet.events.on('acknowledged', ({ id, status }) => status === 'delivered' && delivered.add(id));
  fleet.events.on('refused', ({ code }) => record.refusals.push(code));
  fleet.events.on('retried', ({ code }) => record.retries.push(code));
  await fleet.connect();

  function postOrder(turn) {
    const body = orderBody({ at: pointIn(areas[turn % areas.length]) });
    const post = () => servers[turn++ % servers.length].api.platformCreateOrder({ body });
    record.posts.push(eventually(post, PATIENCE_MS).then(({ id }) => id));
  }
  const stopPositions = fleet.sharePositions(3000);
  const stopOrders = atRate(ordersPerSecond, postOrder);
  const untilDelivered = async (posts) => {
    const ids = await Promise.all(posts);
    await eventually(
      () =>
        assert.deepEqual(
          ids.filter((id) => !delivered.has(id)),
          [],
          'Stuck orders',
        ),
      PATIENCE_MS,
    );
  };

  return {
    fleet,
    record,

    /** Resolves once the next few orders to be posted have been delivered. */
    async keepsDelivering() {
      const from = record.posts.length;
      await eventually(() => assert.ok(record.posts.length >= from + 4));
      await untilDelivered(record.posts.slice(from, from + 4));
    },

    async finish() {
      stopOrders();
      await untilDelivered(record.posts);
      await fleet.finishTrips();
    },

    stop() {
      stopOrders();
      stopPositions();
      fleet.close();
    },
  };
}
