import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { shiftDemand, suggestedSpots } from '@sekka/core/rules/dispatch/demand.js';
import { postOrder, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { cairo } from '../../kernel/cairo.js';

const server = await startTestServer({ startAt: '2027-03-01T06:00:00Z' });
after(server.stop);

const post = (area, count) => Promise.all(Array.from({ length: count }, () => postOrder(server, { at: area.centre })));

test('how busy areas and hours are comes from real orders, and is not told from too little history', async () => {
  const [busy, calm, tiny] = [await server.newArea(), await server.newArea(), await server.newArea()];
  const { api } = await server.newCaptain();
  const weekdaysOf = async ({ id }) => (await api.getAreaDemand({ params: { id } })).weekdays;

  await server.setClock(cairo.instantAt('2027-03-01', 9));
  await post(busy, 10);
  await server.setClock(cairo.instantAt('2027-03-01', 20));
  await Promise.all([post(busy, 70), post(calm, 50), post(tiny, 5)]);
  await server.setClock(cairo.instantAt('2027-03-03'));
  assert.deepEqual(await api.getDemand(), { areas: {} });
  assert.deepEqual(await weekdaysOf(busy), Array(7).fill(null));

  await server.setClock(cairo.instantAt('2027-03-08', 20));
  await post(busy, 20);
  await server.setClock(cairo.instantAt('2027-03-11'));
  assert.deepEqual((await api.getDemand()).areas, {
    [busy.id]: { ordersPerDay: 10, level: 'busy' },
    [calm.id]: { ordersPerDay: 5, level: 'quiet' },
  });
  const weekdays = await weekdaysOf(busy);
  assert.deepEqual([weekdays[1][9], weekdays[1][20], weekdays[1][3], weekdays[2]], [5, 45, 0, null]);

  const at = (date, hour) => cairo.instantAt(date, hour).toISOString();
  const levelOf = (date, hour) => shiftDemand(weekdays, { start: at(date, hour), end: at(date, hour + 1) }, cairo);
  assert.equal(levelOf('2027-03-15', 20), 'busy');
  assert.equal(levelOf('2027-03-15', 9), 'quiet');
  assert.equal(levelOf('2027-03-16', 20), null);
});

test('the grid gives the mean orders and captains of each weekday and hour, and suggests spots from them', async () => {
  const area = await server.newArea();
  for (const [date, orders] of [
    ['2027-03-15', 4],
    ['2027-03-22', 10],
  ]) {
    await server.setClock(cairo.instantAt(date, 20));
    await post(area, orders);
    await server.advance(25 * 60);
    // Each stays online for the ten minutes that it takes to be set offline for silence.
    await Promise.all([1, 2, 3].map(() => workingCaptain(server, { area })));
  }
  await server.setClock(cairo.instantAt('2027-06-01'));
  const gridOf = (from, to) => server.ops.opsGetDemandGrid({ query: { areaId: area.id, from, to } });

  const grid = await gridOf('2027-01-01', '2027-03-22');
  assert.deepEqual(grid.weekdays[1].slice(19, 21), [
    { orders: 0, captains: 0 },
    { orders: 7, captains: 0.5 },
  ]);
  const oneDay = await gridOf('2027-03-22', '2027-03-22');
  assert.deepEqual([oneDay.weekdays[1][20].orders, oneDay.weekdays[2][20]], [10, null]);

  const shiftOn = (date) => ({
    start: cairo.instantAt(date, 18, 30).toISOString(),
    end: cairo.instantAt(date, 20, 15).toISOString(),
  });
  assert.equal(suggestedSpots(grid, shiftOn('2027-06-07'), cairo), 4);
  assert.equal(suggestedSpots(oneDay, shiftOn('2027-06-08'), cairo), null);
});

test('an area is short of captains while more orders wait in it than captains are free', async () => {
  const { api, area: own } = await workingCaptain(server);
  const other = await server.newArea();
  async function shortages(areaId) {
    await server.advance(6);
    return api.getShortages({ query: { areaId } });
  }
  await post(other, 2);
  await postOrder(server, { at: other.centre, readyAt: new Date(+server.now() + 3600_000).toISOString() });
  await workingCaptain(server, { area: other });
  const { areas, isOwnAreaQuiet } = await shortages(own.id);
  assert.deepEqual(
    [areas.map(({ areaId, waitingOrders }) => [areaId, waitingOrders]), isOwnAreaQuiet],
    [[[other.id, 2]], true],
  );

  await workingCaptain(server, { area: other });
  assert.deepEqual(await shortages(other.id), { areas: [], isOwnAreaQuiet: false });
});
