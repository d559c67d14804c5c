import assert from 'node:assert/strict';
import http from 'node:http';
import { after, test } from 'node:test';
import pg from 'pg';
import { eventually } from '../../../test/support/eventually.js';
import { acceptedOrder, cancelOrder, postOrder, workingCaptain } from '../../../test/support/orders.js';
import { listen } from '../../../test/support/ports.js';
import { startTestServer } from '../../../test/support/server.js';
import { countStatements } from '../../../test/support/statements.js';

const MOST_STATEMENTS = 45;
const STEPS = { at_store: false, picked_up: true, at_customer: false, delivered: true };

let webhooks = 0;
const receiver = http.createServer((request, response) =>
  request.resume().on('end', () => response.end(void webhooks++)),
);
const url = `http://127.0.0.1:${await listen(receiver)}`;
const server = await startTestServer({ webhook: { url, secret: `whsec_${Buffer.alloc(32).toString('base64')}` } });
after(() => server.stop().then(() => receiver.close()));
const { query } = pg.Client.prototype;
const counts = countStatements();
after(() => (pg.Client.prototype.query = query));

/** Delivers as the app does: every write has its key. `afterEach` gets each reply. */
async function takeSteps(captain, order, afterEach) {
  for (const [status, hasPhoto] of Object.entries(STEPS)) {
    const body = { status, fileKey: hasPhoto ? await captain.uploadPhoto() : undefined };
    await afterEach(await captain.api.takeStep({ params: order, body, idempotencyKey: status }));
  }
}

const frameAfter = (captain, { status }) =>
  captain.socket.next('status', (state) =>
    status === 'delivered'
      ? !state.order && state === captain.socket.frames.findLast(({ type }) => type === 'status').data
      : state.order?.status === status,
  );

test(`a delivery with webhooks on takes ${MOST_STATEMENTS} statements at most`, async (t) => {
  const captain = await workingCaptain(server);
  await server.db.settled();
  counts.clear();
  await server.advance(0);
  const ofTimers = new Set([...counts.keys()].filter((sql) => !/^(begin|commit)$|pg_notify/.test(sql)));
  const batchesSent = () => [...counts].find(([sql]) => sql.includes('pg_notify'))?.[1] ?? 0;

  counts.clear();
  const order = await postOrder(server, { at: captain.area.centre });
  const offer = await captain.socket.next('offer');
  await captain.api.answerOffer({ params: offer, body: { response: 'accepted' }, idempotencyKey: 'accept' });
  // Real steps are minutes apart, so each one waits for its message to the other processes to leave.
  let batches = batchesSent();
  await takeSteps(captain, order, async () => {
    await eventually(() => assert.ok(batchesSent() > batches));
    batches = batchesSent();
  });
  await eventually(() => assert.equal(webhooks, 6));
  await server.db.settled();

  const own = [...counts].filter(([sql]) => !ofTimers.has(sql));
  const total = own.reduce((sum, [, count]) => sum + count, 0);
  const listed = own.map(([sql, count]) => `${count} x ${sql.replace(/\s+/g, ' ').slice(0, 110)}`).join('\n');
  t.diagnostic(`${total} statements`);
  assert.ok(total > 8 && total <= MOST_STATEMENTS, `${total} statements:\n${listed}`);
});

test('the state that is pushed after each step is the state that a read gives', async () => {
  const captain = await workingCaptain(server);
  await cancelOrder(server, await acceptedOrder(server, captain));
  const order = await acceptedOrder(server, captain);
  await takeSteps(captain, order, async (reply) => {
    await server.db.settled();
    const pushed = await frameAfter(captain, reply);
    assert.deepEqual({ ...(await captain.api.getState()), at: pushed.at }, pushed);
    assert.equal(pushed.news.length, 1);
    if (reply.status === 'picked_up') await captain.api.updateMe({ body: { theme: 'dark' } });
  });
});
