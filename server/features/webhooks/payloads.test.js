import assert from 'node:assert/strict';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { acceptedOrder, cancelOrder, takeStep, workingCaptain } from '../../../test/support/orders.js';
import { listen } from '../../../test/support/ports.js';
import { startTestServer } from '../../../test/support/server.js';

test('the platform hears of a change, a store that is not ready, and a return after a cancellation', async (t) => {
  const calls = {};
  const receiver = http.createServer(async (request, response) => {
    const { type, data } = await json(request);
    calls[type] = data;
    response.end();
  });
  const webhook = { url: `http://127.0.0.1:${await listen(receiver)}/`, secret: `whsec_${btoa('s'.repeat(32))}` };
  const server = await startTestServer({ webhook });
  t.after(() => server.stop().then(() => receiver.close()));

  const captain = await workingCaptain(server);
  const order = await takeStep(captain, await acceptedOrder(server, captain), 'at_store');
  const params = { id: order.id };
  await captain.api.sayNotReady({ params, body: {} });
  const { trackingUrl } = await server.ops.opsChangeOrder({
    params,
    body: { dropAddress: 'Yasmeen 4', earningEgp: 50 },
  });
  await cancelOrder(server, order);
  for (const late of ['picked_up', 'returned']) await takeStep(captain, order, late);

  const sequences = { not_ready: 3, changed: 3, cancelled: 4, return_due: 4, returned_after_cancel: 4 };
  await eventually(() => {
    for (const [name, sequence] of Object.entries(sequences))
      assert.equal(calls[`order.${name}`]?.sequence, sequence, name);
  });
  const { changed, order: told } = calls['order.changed'];
  assert.deepEqual([changed, told.revision, told.trackingUrl], [['dropAddress', 'earningEgp'], 2, trackingUrl]);
  assert.doesNotMatch(JSON.stringify(calls), /Yasmeen/);
});
