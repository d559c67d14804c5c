import assert from 'node:assert/strict';
import http from 'node:http';
import { test } from 'node:test';
import { createKannelSms } from '@sekka/server/adapters/kannelSms.js';
import { createLogger } from '@sekka/server/adapters/logger.js';
import { eventually } from '../../support/eventually.js';
import { listen } from '../../support/ports.js';
import { startTestServer } from '../../support/server.js';

/** Two servers on one database, with the real adapter, and a loopback gateway that answers as `gateway` says. */
async function startWorld(t) {
  const gateway = { status: 202, answersInMs: 0, sent: [] };
  const listener = http.createServer((request, response) => {
    if (gateway.status === 202)
      gateway.sent.push(Object.fromEntries(new URL(request.url, 'http://gateway').searchParams));
    setTimeout(() => response.writeHead(gateway.status).end('0: Accepted for delivery'), gateway.answersInMs).unref();
  });
  const sms = createKannelSms({
    url: `http://127.0.0.1:${await listen(listener)}`,
    username: 'a',
    password: 'b',
    from: 'Sekka',
  });
  const options = { adapters: { sms }, logger: createLogger('silent') };
  const first = await startTestServer(options);
  const second = await startTestServer({ ...options, databaseUrl: first.databaseUrl });
  t.after(async () => {
    await second.stop();
    await first.stop();
    listener.close().closeAllConnections();
  });
  return { gateway, first, second };
}

test('a gateway that sends but answers in 9 seconds costs neither the code nor the resend limit', async (t) => {
  const { gateway, first, second } = await startWorld(t);
  gateway.answersInMs = 9000;
  const body = { phone: '+201012345678' };
  await first.api.requestCode({ body });
  await assert.rejects(second.api.requestCode({ body }), { status: 429, code: 'resend_too_soon' });

  assert.equal(gateway.sent.length, 1);
  const [code] = /\d{6}/.exec(gateway.sent[0].text);
  assert.equal((await second.api.verifyCode({ body: { ...body, code } })).captain.phone, body.phone);
});

test("a crowd on two servers gets exactly the day's SMS budget, and admins are alerted once", async (t) => {
  const { gateway, first, second } = await startWorld(t);
  await first.ops.opsUpdateSettings({ body: { smsPerDay: 25 } });
  await eventually(() => assert.equal(second.services.settings.current().smsPerDay, 25));

  const ask = (_, at) => [first, second][at % 2].api.requestCode({ body: { phone: `+20110000${1000 + at}` } });
  const refusals = (await Promise.allSettled(Array.from({ length: 60 }, ask))).flatMap(
    ({ reason }) => reason?.code ?? [],
  );
  assert.deepEqual([gateway.sent.length, refusals], [25, Array(35).fill('sms_budget_spent')]);
  const kinds = (await first.ops.opsListAlerts()).items.map(({ kind }) => kind);
  assert.deepEqual(kinds, ['sms_budget_spent', 'sms_budget_low']);
});

test('decisions made while the gateway refuses wait for it, and only the one that still holds is sent', async (t) => {
  const { gateway, first } = await startWorld(t);
  gateway.status = 503;
  const captain = await first.newApplicant({ language: 'en' });
  await first.ops.opsRejectCaptain({ params: captain, body: { reason: 'Blurred' } });
  await captain.api.submitDocuments();
  await first.ops.opsApproveCaptain({ params: captain });

  gateway.status = 202;
  await eventually(async () => assert.deepEqual(await first.db('jobs').where({ queue: 'sms' }), []), 30_000);
  assert.deepEqual(
    gateway.sent.map(({ to, text }) => [to, /approved/.test(text)]),
    [[captain.phone, true]],
  );
});
