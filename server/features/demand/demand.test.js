import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { shiftDemand } from '@sekka/core/rules/demand.js';
import { postOrder } from '../../../test/support/orders.js';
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
