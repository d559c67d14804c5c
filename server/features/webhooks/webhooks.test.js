import assert from 'node:assert/strict';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { eventually } from '../../../test/support/eventually.js';
import { deliveredOrder, workingCaptain } from '../../../test/support/orders.js';
import { listen } from '../../../test/support/ports.js';
import { startTestServer } from '../../../test/support/server.js';

const secret = `whsec_${Buffer.alloc(32, 7).toString('base64')}`;

test('a receiver that hangs and then fails delays no delivery, and later gets every status, signed', async (t) => {
  const received = new Map();
  const hanging = [];
  let isDown = true;
  const receiver = http.createServer(async (request, response) => {
    if (isDown) return hanging.push(response);
    received.set(request.headers['webhook-id'], new Webhook(secret).verify(await text(request), request.headers));
    response.end();
  });
  const url = `http://127.0.0.1:${await listen(receiver)}/orders`;
  const server = await startTestServer({ webhook: { url, secret } });
  t.after(() => server.stop().then(() => receiver.close()));

  const order = await deliveredOrder(server, await workingCaptain(server));
  await eventually(() => assert.ok(hanging.length));
  assert.equal(received.size, 0);
  isDown = false;
  for (const response of hanging) response.writeHead(503).end();

  await eventually(() => assert.equal(received.size, 6), 60_000);
  const calls = [...received.values()].sort((a, b) => a.data.sequence - b.data.sequence);
  assert.deepEqual(
    calls.map(({ type, data }) => [data.sequence, type, data.order.id]),
    ['offered', 'accepted', 'at_store', 'picked_up', 'at_customer', 'delivered'].map((status, at) => [
      at + 1,
      `order.${status}`,
      order.id,
    ]),
  );
  assert.equal(calls[5].data.order.cashConfirmedEgp, 250);
  assert.doesNotMatch(JSON.stringify(calls), /1112345678/);
});
