import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deposit } from '../../../test/support/money.js';
import { acceptedOrder, cancelOrder, deliveredOrder, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer({ startAt: '2027-10-28T20:00:00Z' });
after(server.stop);

test('a week is split by Cairo date, also on the night that has 23:00 twice', async () => {
  await server.setClock('2027-10-28T20:30:00Z');
  const captain = await workingCaptain(server);
  await cancelOrder(server, await stepTo(captain, await acceptedOrder(server, captain), 'at_store'));
  const order = await acceptedOrder(server, captain, { earningEgp: 100 });
  await server.advance(3 * 3600);
  await stepTo(captain, order, 'delivered');
  await captain.goOffline();
  await deposit(server, captain, 500);

  const week = await captain.api.getEarnings();
  const brief = (day) => [day.date, day.earningsEgp, day.trips, Math.round(day.onlineMinutes / 30) / 2];
  assert.deepEqual(week.days.slice(3).map(brief), [
    ['2027-10-27', 0, 0, 0],
    ['2027-10-28', 18, 0, 1.5],
    ['2027-10-29', 90, 1, 1.5],
    ['2027-10-30', 0, 0, 0],
  ]);
  assert.deepEqual([week.earningsEgp, week.trips, Math.round(week.perHourEgp), week.hasEarlier], [108, 1, 36, false]);
  assert.deepEqual(week.parts, [
    { type: 'earning', amountEgp: 120 },
    { type: 'commission', amountEgp: -12 },
  ]);

  await server.setClock('2027-10-30T22:00:00Z');
  const fresh = await captain.api.getEarnings();
  assert.deepEqual([fresh.earningsEgp, fresh.perHourEgp, fresh.hasEarlier], [0, null, true]);
  assert.deepEqual(await captain.api.getEarnings({ query: { weeksAgo: 1 } }), week);
});

test("an order's rows name its store, and are listed for its captain alone", async () => {
  const [captain, other] = [await workingCaptain(server), await server.newCaptain()];
  const query = { orderId: (await deliveredOrder(server, captain, { storeName: 'Corner Bakery' })).id };
  await deliveredOrder(server, captain);
  const { items } = await captain.api.listTransactions({ query });
  assert.deepEqual(
    items.map(({ amountEgp, storeName }) => `${amountEgp} ${storeName}`),
    ['-50 Corner Bakery', '-4 Corner Bakery', '40 Corner Bakery'],
  );
  assert.deepEqual((await other.api.listTransactions({ query })).items, []);
});

test('an order that stayed open for weeks counts as a trip in the week that lists and pays it', async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  await server.advance(20 * 24 * 3600);
  await stepTo(captain, order, 'delivered');
  const { earningsEgp, trips } = await captain.api.getEarnings();
  assert.deepEqual([earningsEgp, trips], [36, 1]);
});
