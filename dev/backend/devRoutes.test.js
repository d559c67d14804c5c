import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { workingCaptain } from '../../test/support/orders.js';
import { startTestServer } from '../../test/support/server.js';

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
