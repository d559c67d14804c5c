import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { STAFF_LOGIN } from '../../../dev/backend/logins.js';
import { apiClient } from '../../support/apiClient.js';
import { eventually } from '../../support/eventually.js';
import { WEBHOOK_SECRET, startHttpMock } from '../../support/httpMock.js';
import { postOrder } from '../../support/orders.js';
import { throwAway, throwawayDatabaseUrl } from '../../support/server.js';
import { isQuick } from '../mode.js';
import { startServer } from '../servers.js';

test('webhooks from two server processes', async (t) => {
  const accepted = [];
  const hanging = new Map();
  // What the receiver does the first time that it hears of an order whose id starts with this word.
  const MISCHIEF = {
    hang: (response, id) => hanging.set(id, response),
    fail: (response) => response.writeHead(500).end(),
  };
  const heard = new Set();
  let isDown = false;
  const receiver = await startHttpMock(t, (response, { body }) => {
    const id = JSON.parse(body).data.order.externalId;
    const mischief = isDown ? MISCHIEF.fail : !heard.has(id) && MISCHIEF[id.split('-')[0]];
    heard.add(id);
    if (mischief) return mischief(response, id);
    accepted.push(id);
    response.end();
  });

  const databaseUrl = throwawayDatabaseUrl();
  const webhook = { url: receiver.url, secret: WEBHOOK_SECRET };
  const servers = await Promise.all(['first', 'second'].map((name) => startServer(databaseUrl, name, { webhook })));
  t.after(() => Promise.all(servers.map(({ kill }) => kill())).then(() => throwAway(databaseUrl)));
  const [first] = servers;

  const post = (externalId, turn = 0) => postOrder({ platform: servers[turn % 2].api }, { externalId });
  const untilAccepted = (ids) =>
    eventually(
      () =>
        assert.deepEqual(
          ids.filter((id) => !accepted.includes(id)),
          [],
        ),
      40_000,
    );
  const untilHanging = (id) => eventually(() => hanging.get(id) ?? assert.fail());

  await t.test('one that fails fast beside a slow one is sent again', async () => {
    const failing = ['fail-1', 'fail-2', 'fail-3', 'fail-4'];
    await Promise.all(['hang-slow', ...failing].map(post));
    await untilAccepted(failing);
    hanging.get('hang-slow').end();
  });

  await t.test('one in a hundred hangs, and the others arrive while it still does', async () => {
    for (let round = 0; round < (isQuick ? 1 : 5); round++) {
      await post(`hang-${round}`);
      const slow = await untilHanging(`hang-${round}`);
      const others = Array.from({ length: 99 }, (_, n) => `fine-${round}-${n}`);
      await Promise.all(others.map(post));
      await untilAccepted(others);
      assert.equal(slow.destroyed, false);
      slow.end();
    }
    assert.equal(new Set(accepted).size, accepted.length);
  });

  await t.test('the processes carry on when the database goes while a job runs', async () => {
    await post('hang-outage');
    const running = await untilHanging('hang-outage');
    for (const { link } of servers) link.cut();
    running.writeHead(500).end();
    await sleep(1500);
    await assert.rejects(post('fine-in-the-outage'), { status: 503 });
    for (const { link } of servers) link.restore();
    await untilAccepted(['hang-outage']);
    for (const { api } of servers) await eventually(() => api.getReadiness());
  });

  await t.test('a receiver that is down raises an alert, and misses nothing', async () => {
    const { accessToken } = await first.api.opsSignIn({ body: STAFF_LOGIN });
    const ops = apiClient(first.url, { token: () => accessToken });
    const advance = (advanceSeconds) => first.api.devMoveClock({ body: { advanceSeconds } });
    const isAlerted = () =>
      advance(0).then(async () => (await ops.opsListAlerts()).items.some(({ kind }) => kind === 'webhooks_failing'));

    isDown = true;
    const missed = ['down-1', 'down-2'];
    await Promise.all(missed.map(post));
    await eventually(async () => assert.equal((await ops.opsListFailedWebhooks()).items.length, 2));
    // Each process counts the minute from its own first failure, and either may get the retries.
    await eventually(async () => assert.ok(await advance(61).then(isAlerted)));
    isDown = false;
    await untilAccepted(missed);
    await eventually(async () => assert.ok(!(await isAlerted())));
  });

  await t.test("a killed process's job is taken over", { skip: isQuick && 'waits for a lease to end' }, async () => {
    await post('hang-killed');
    await untilHanging('hang-killed');
    await first.kill();
    await untilAccepted(['hang-killed']);
  });
});
