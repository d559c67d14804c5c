import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { acceptedOrder, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

// Cairo's clocks go from midnight to 01:00 half an hour after this.
const server = await startTestServer({ startAt: '2027-04-29T21:30:00Z' });
after(server.stop);
const { byDay, byHour, byCaptain } = server.services.presence.onlineTime;

test('time online is summed by area, Cairo date and hour, across a clock change and a change of area', async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  for (const minutes of [20, 25, 25]) await server.advance(minutes * 60);
  await stepTo(captain, order, 'delivered');
  const [first, next] = [captain.area, await server.newArea()];
  await captain.api.updateMe({ body: { areaId: next.id } });
  await server.advance(5 * 60);
  await captain.goOffline();
  await server.advance(3600);

  const fives = (seconds) => 5 * Math.round(seconds / 300);
  const read = async (view) =>
    (await view().orderBy(['cairoDate', { column: 'seconds', order: 'desc' }])).map((row) => [
      row.cairoDate,
      row.areaId,
      fives(row.seconds),
    ]);
  for (const view of [byDay, byHour, byCaptain]) {
    assert.deepEqual(await read(view), [
      ['2027-04-29', first.id, 30],
      ['2027-04-30', first.id, 40],
      ['2027-04-30', next.id, 5],
    ]);
  }
  assert.deepEqual(await byHour().orderBy('cairoDate').pluck('hour'), [23, 1, 1]);
});
