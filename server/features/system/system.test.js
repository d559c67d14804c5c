import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SYSTEM_PARTS } from '@sekka/core/contract/ops/system.js';
import { Webhook } from 'standardwebhooks';
import { eventually } from '../../../test/support/eventually.js';
import { WEBHOOK_SECRET, answering, startHttpMock } from '../../../test/support/httpMock.js';
import { postOrder } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

test('the System page', async (t) => {
  const receiver = await startHttpMock(t);
  const server = await startTestServer({ webhook: { url: receiver.url, secret: WEBHOOK_SECRET } });
  t.after(server.stop);
  const { ops, services } = server;
  const partNamed = async (name) => (await ops.opsGetSystem()).parts.find((part) => part.name === name);
  const tryOut = (part, phone = '٠١٠ ١٢٣٤ ٥٦٧٨') => ops.opsTestSystemPart({ body: { part, phone } });
  const failedWebhooks = async () => (await ops.opsListFailedWebhooks()).items;
  const alertKinds = () =>
    server.advance(0).then(async () => (await ops.opsListAlerts()).items.map(({ kind }) => kind));

  await t.test('each test button uses its part for real, and the success is recorded', async () => {
    assert.equal((await partNamed('sms')).state, 'unused');
    for (const name of SYSTEM_PARTS) {
      assert.deepEqual(await tryOut(name), { passed: true, error: null });
      assert.equal((await partNamed(name)).state, 'working');
    }
    const [{ body, headers }] = receiver.calls;
    assert.equal(new Webhook(WEBHOOK_SECRET).verify(body, headers).type, 'system.test');
    assert.deepEqual([services.sms.sent[0].phone, services.mail.sent[0].to], ['+201012345678', ops.member.email]);
    await assert.rejects(tryOut('sms', '0101'), { status: 400 });
  });

  await t.test('a failed test says why, and one failure alerts nobody', async () => {
    receiver.answer = answering(500);
    const { passed, error } = await tryOut('webhooks');
    const { state, lastError, succeededAt } = await partNamed('webhooks');
    assert.deepEqual([passed, error, state, lastError], [false, 'The webhook receiver answered 500', 'failing', error]);
    assert.ok(succeededAt);
    await server.advance(61);
    assert.deepEqual(await alertKinds(), []);
  });

  await t.test('a receiver that stays down raises one alert, which Retry clears once it is back', async () => {
    const order = await postOrder(server);
    const failed = await eventually(async () => (await failedWebhooks())[0] ?? assert.fail());
    assert.deepEqual([failed.type, failed.externalId], ['order.offered', order.externalId]);
    assert.deepEqual(await alertKinds(), ['webhooks_failing']);

    await server
      .db('jobs')
      .where({ id: failed.id })
      .update({ createdAt: new Date(Date.now() - 15 * 86_400_000) });
    await eventually(async () => assert.equal((await failedWebhooks())[0].nextTryAt, null));
    receiver.answer = answering(200);
    assert.deepEqual(await ops.opsRetryWebhooks({ body: { id: failed.id } }), { retriedCount: 1 });
    await eventually(async () => assert.deepEqual([await alertKinds(), await failedWebhooks()], [[], []]));
  });
});
