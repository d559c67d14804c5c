import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { cairo } from '@sekka/server/kernel/cairo.js';
import { postOrder, workingCaptain } from '../../test/support/orders.js';
import { startTestServer } from '../../test/support/server.js';
import { checkedIn } from '../../test/support/shifts.js';

const server = await startTestServer();
after(server.stop);

test('a move of the clock sets a waiting captain offline, unless it keeps positions', async () => {
  const { id } = await workingCaptain(server);
  const availabilityAfter = async (body) => {
    await server.api.devMoveClock({ body: { advanceSeconds: 3600, ...body } });
    return (await server.services.captains.get(id)).availability;
  };
  assert.equal(await availabilityAfter({ keepPositions: true }), 'online');
  assert.equal(await availabilityAfter(), 'offline');
});

const jump = (advanceSeconds) => server.api.devMoveClock({ body: { advanceSeconds } });

test('a captain who stays silent after a break is paid across a jump as if the time had passed', async () => {
  const captain = await workingCaptain(server);
  await checkedIn(server, captain, { hours: 4 });
  await captain.api.startBreak({ body: { minutes: 15 } });
  await jump(5 * 3600);
  assert.equal((await captain.api.getMe()).availability, 'offline');
  assert.equal((await captain.api.getWallet()).balanceEgp, 0);
});

test('what falls due during a jump is counted on its own date', async () => {
  const { areaId } = await postOrder(server);
  const date = cairo.dateOf(server.now());
  await jump(2 * 86_400);
  const { items } = await server.ops.opsListReportDays({ query: { from: date, to: date, areaId } });
  assert.deepEqual([items[0].posted, items[0].lost], [1, 1]);
});
