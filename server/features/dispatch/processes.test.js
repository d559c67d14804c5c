import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { captainClient } from '../../../test/support/captainClient.js';
import { eventually } from '../../../test/support/eventually.js';
import { answerOffer, cancelOrder, offerOf, postOrder, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { startServerProcess } from '../../../test/support/serverProcess.js';

const server = await startTestServer();
after(server.stop);
await server.ops.opsUpdateSettings({ body: { offerSeconds: 200, positionMaxAgeSeconds: 600 } });

async function startSecondServer(t, { databaseUrl }) {
  const second = await startServerProcess({ databaseUrl });
  t.after(second.kill);
  return second;
}

/** Declines every seventh offer and delivers every fifth; the platform cancels the rest once they are accepted. */
async function work(captain, { accepted, faults }) {
  let busy = false;
  let offers = 0;

  async function take(offer) {
    assert.equal(busy, false, 'An offer came while the captain had an offer or an order');
    offers += 1;
    if (offers % 7 === 0) return answerOffer(captain, offer, 'declined');
    busy = true;
    const { order } = await answerOffer(captain, offer, 'accepted');
    const atTheDoor = offers % 5 === 0 && (await stepTo(captain, order, 'at_customer'));
    busy = false;
    const closed = await (atTheDoor ? stepTo(captain, atTheDoor, 'delivered') : cancelOrder(server, order));
    assert.equal(closed.captainId, captain.id);
    accepted.push(order.id);
  }

  (await captain.connect()).raw.on('message', (bytes) => {
    const { type, data } = JSON.parse(bytes);
    if (type === 'offer') take(data).catch((error) => faults.push(error));
  });
}

test('200 orders racing for 20 captains over two processes each get one captain, one at a time', async (t) => {
  const processes = [server, await startSecondServer(t, server)];
  const area = await server.newArea();
  const spot = (n) => ({ lat: area.centre.lat + (n % 7) * 0.004, lng: area.centre.lng + (n % 11) * 0.003 });
  const log = { accepted: [], faults: [] };
  for (let n = 0; n < 20; n++) {
    const { id, tokens, socket } = await workingCaptain(server, { area, at: spot(n) });
    socket.close();
    await work(captainClient(processes[n % 2], { captain: { id }, ...tokens }), log);
  }

  const posted = await Promise.all(Array.from({ length: 200 }, (_, n) => postOrder(processes[n % 2], { at: spot(n) })));
  await eventually(() => assert.ok(log.faults.length || log.accepted.length >= 200), 180_000);
  assert.deepEqual(log.faults, []);
  const ids = posted.map(({ id }) => id).sort();
  assert.deepEqual(log.accepted.sort(), ids);
  assert.deepEqual((await server.db('offers').where({ response: 'accepted' }).pluck('order_id')).sort(), ids);
});

test('an offer whose process is killed still runs out, and the order moves on', async (t) => {
  const doomed = await startSecondServer(t, server);
  const near = await workingCaptain(server);
  const { area } = near;
  const far = await workingCaptain(server, { area, at: { ...area.centre, lat: area.centre.lat + 0.01 } });
  const order = await postOrder(doomed, { at: area.centre });
  await offerOf(near, order);
  await doomed.kill();

  await server.advance(200);
  assert.equal((await answerOffer(far, await offerOf(far, order), 'accepted')).order.captainId, far.id);
});
