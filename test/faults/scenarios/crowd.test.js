import assert from 'node:assert/strict';
import { test } from 'node:test';
import { median } from '../../../bench/measure/statistics.js';
import { dropListeners, startCrowd } from '../../support/fleet/crowd.js';
import { seedFleet } from '../../support/fleet/seedFleet.js';
import { startTestServer } from '../../support/server.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { isQuick } from '../mode.js';

const PHONES = isQuick ? 100 : 1000;

test(`when the listener drops, ${PHONES} phones catch up in one call each, and not all at once`, async (t) => {
  const server = await startTestServer();
  const stops = [server.stop];
  t.after(async () => {
    while (stops.length) await stops.pop()();
  });
  const { members } = await seedFleet(server, { captains: PHONES, areas: 4 });
  const serving = await startServerProcess({ databaseUrl: server.databaseUrl });
  stops.push(serving.kill);
  const crowd = await startCrowd(serving.url, members);
  stops.push(crowd.stop);

  // No frame tells of this change, as if it had been lost with the listener.
  await server.db('captains').update({ name: 'Changed Meanwhile' });
  const calls = await crowd.catchUpAfter(() => dropListeners(server.db));

  const starts = calls.map(({ sentAt }) => sentAt);
  const spreadMs = Math.max(...starts) - Math.min(...starts);
  t.diagnostic(`median answer ${Math.round(median(calls.map(({ ms }) => ms)))} ms, over ${Math.round(spreadMs)} ms`);
  assert.equal(calls.length, PHONES);
  assert.ok(spreadMs > 5 * PHONES, 'They come at 100 a second');
  const names = crowd.apps.map(({ services }) => services.live.store.getState().captain.name);
  assert.deepEqual([...new Set(names)], ['Changed Meanwhile']);
});
