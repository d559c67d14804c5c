import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sumEgp } from '@sekka/core/rules/money.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { createDiskStore } from '@sekka/server/adapters/diskStore.js';
import { cairo } from '@sekka/server/kernel/cairo.js';
import { captainClient } from '../../test/support/captainClient.js';
import { eventually } from '../../test/support/eventually.js';
import { allOf, balanceOf } from '../../test/support/money.js';
import { postOrder } from '../../test/support/orders.js';
import { filesOf, startTestServer, throwAway, throwawayDatabaseUrl } from '../../test/support/server.js';
import { HOME_POSITION } from '../backend/seeds/areas.js';
import { simulatedFleet } from '../simulators/fleet.js';
import { moved } from '../simulators/geometry.js';
import { seedHistory } from './seedHistory.js';

const databaseUrl = throwawayDatabaseUrl();
await seedHistory({ databaseUrl, adapters: { media: createDiskStore(filesOf(databaseUrl)) } });
const server = await startTestServer({ databaseUrl });
after(() => server.stop().then(() => throwAway(databaseUrl)));

const signIn = async ({ phone }) => captainClient(server, await server.api.devSignIn({ body: { phone } }));
const [veteran, fresh] = await Promise.all((await server.api.devLogins()).captains.slice(0, 2).map(signIn));

test('the history fills the reports and one wallet, adds up, and ends in the present', async () => {
  assert.ok(Math.abs(server.now() - Date.now()) < 1000);
  await server.advance(0);
  const to = cairo.dateOf(server.now());
  const { totals, days } = await server.ops.opsGetReport({ query: { from: shiftDate(to, -28), to } });
  assert.ok(days.slice(0, -1).every(({ delivered }) => delivered > 20));
  for (const figure of ['returned', 'cancelled', 'lost', 'onlineHours', 'acceptMinutes'])
    assert.ok(totals[figure] > 0, figure);
  for (const kind of ['bonus', 'guarantee', 'waiting', 'tips']) assert.ok(totals.payEgp[kind] > 0, kind);

  const { onTimePct, flagged } = await veteran.api.getRecord();
  assert.ok(onTimePct > 85);
  assert.ok((await server.ops.opsListOrders({ query: { flag: 'far_arrival', limit: 100 } })).items.length > flagged);

  const rows = await allOf(veteran.api.listTransactions);
  assert.equal(await balanceOf(veteran), sumEgp(rows.map(({ amountEgp }) => amountEgp)));
  assert.ok((await veteran.api.listTransfers()).items.length >= 3);
  assert.deepEqual((await fresh.api.listTransactions()).items, []);
  assert.deepEqual((await server.ops.opsListAlerts()).items, []);
});

test("the fleet delivers its own orders, leaves a person's to them, and goes home when switched off", async (t) => {
  let isOn = true;
  const far = moved(HOME_POSITION, 2, 0);
  await fresh.goOnline(far);
  t.after(await simulatedFleet({ server, platform: server.platform, isOn: () => isOn }));
  const working = () => server.db('captains').whereNot({ availability: 'offline' });
  await eventually(async () => assert.equal((await working()).length, 9));

  const order = await postOrder(server);
  await eventually(async () => assert.equal((await fresh.api.getState()).offer?.orderId, order.id), 30_000);
  await fresh.goOffline();

  const ownOrders = () => server.db('orders').whereLike('externalId', 'FL-%').whereNotNull('captainId');
  await eventually(async () => assert.ok((await ownOrders()).length >= 3), 30_000);
  isOn = false;
  await eventually(async () => {
    await server.advance(30);
    assert.deepEqual(await working(), []);
  }, 60_000);
  const own = await ownOrders();
  assert.deepEqual(new Set(own.flatMap(({ status, flags }) => [status, ...flags])), new Set(['delivered']));
});
