import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../support/eventually.js';
import { audit } from '../audit.js';
import { KILLS, OUTAGES, layTraps } from '../faults.js';
import { checkLimits } from '../limits.js';
import { mode } from '../mode.js';
import { HEAP_CAP_MB } from '../servers.js';
import { soak } from '../soak.js';
import { PATIENCE_MS, startTraffic } from '../traffic.js';
import { withWorld } from '../world.js';

const SOAK_MINUTES = 20;

const SIZES = {
  quick: { captains: 80, areas: 2, ordersPerSecond: 2 },
  soak: { captains: 500, areas: 5, ordersPerSecond: 1 },
  full: { captains: 1500, areas: 10, ordersPerSecond: 6 },
};
const size = SIZES[mode];

async function playFaults(t, world, traffic) {
  for (const [name, cause] of Object.entries({ ...KILLS, ...OUTAGES })) {
    await t.test(`deliveries go on after ${name}`, () => cause(world, traffic).then(traffic.keepsDelivering));
  }
  await t.test('the Sunday run that was cut short pays each captain once', () =>
    eventually(async () => {
      const paid = (await world.db('transfers')).map(({ captainId }) => captainId);
      assert.deepEqual(paid.sort(), world.members.map(({ id }) => id).sort());
    }, PATIENCE_MS),
  );
  await t.test(`each limit is refused with ${HEAP_CAP_MB} MB of heap`, (t) => checkLimits(t, world));
}

test(`${size.captains} captains on two server processes`, (t) =>
  withWorld(size, async (world) => {
    await layTraps(world.db);
    const traffic = await startTraffic(world, size.ordersPerSecond);
    t.after(traffic.stop);
    if (mode === 'soak') await t.test('memory stays flat', (t) => soak(t, world, traffic, SOAK_MINUTES));
    else await playFaults(t, world, traffic);

    await t.test('no order is stuck', traffic.finish);
    await audit(t, world, traffic.record);
    const { posts, steps, retries } = traffic.record;
    t.diagnostic(`${posts.length} orders, ${steps.length} acknowledged steps, ${retries.length} retried requests`);
  }));
