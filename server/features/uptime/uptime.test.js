import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@sekka/core/rules/time.js';
import { captainClient } from '../../../test/support/captainClient.js';
import { acceptedOrder, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer, throwAway, throwawayDatabaseUrl } from '../../../test/support/server.js';
import { bookedShift, checkedIn, readBooking, spendMinutes } from '../../../test/support/shifts.js';

test('half an hour with no server sets nobody offline, raises no alert and costs no attendance', async (t) => {
  const databaseUrl = throwawayDatabaseUrl();
  let server = await startTestServer({ databaseUrl });
  t.after(() => server.stop().then(() => throwAway(databaseUrl)));

  let crew = await Promise.all([1, 2, 3, 4].map(() => workingCaptain(server)));
  const terms = { hours: 0.75, minAttendancePct: 80 };
  await acceptedOrder(server, crew[1]);
  const interrupted = await checkedIn(server, crew[2], terms);
  await crew[2].goOffline();
  const delayed = await bookedShift(server, crew[3], { ...terms, inHours: 0 });

  await server.db('devClock').delete();
  const startAt = new Date(+server.now() + 30 * MINUTE);
  await server.stop();
  server = await startTestServer({ databaseUrl, startAt });
  crew = crew.map((captain) =>
    Object.assign(captainClient(server, { ...captain.tokens, captain: { id: captain.id } }), { area: captain.area }),
  );
  const [idle, , returning, late] = crew;
  const situation = async () => [(await idle.api.getMe()).availability, await server.db('alerts').pluck('kind')];

  for (const captain of [returning, late]) await captain.goOnline(captain.area.centre);
  await late.api.checkIn({ params: delayed });
  await spendMinutes(server, 9, [returning], [late]);
  assert.deepEqual(await situation(), ['online', []]);
  await spendMinutes(server, 7, [returning], [late]);
  assert.deepEqual(await situation(), ['offline', ['order_silent']]);

  for (const { status, topUpEgp, attendancePct } of [
    await readBooking(returning, interrupted),
    await readBooking(late, delayed),
  ]) {
    assert.deepEqual([status, topUpEgp, attendancePct > 95], ['completed', 300, true]);
  }
});
