import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAFF_LOGIN } from '../../dev/backend/logins.js';
import { eventually } from '../../test/support/eventually.js';
import { captainWith, recordResult } from '../../test/support/money.js';
import { freePorts } from '../../test/support/ports.js';
import { startTestServer } from '../../test/support/server.js';
import { startSmtp } from '../../test/support/smtp.js';
import { createSmtpMail } from './smtpMail.js';

test('a mail outlasts a server that is down, refuses and hangs, and holds a link and nothing personal', async (t) => {
  const [port] = await freePorts(1);
  const mail = createSmtpMail({ url: `smtp://127.0.0.1:${port}`, from: 'alerts@sekka.test', timeoutMs: 1000 });
  const server = await startTestServer({ adapters: { mail } });
  t.after(() => server.stop().then(mail.close));
  const failsWith = (error) => eventually(async () => assert.match((await server.db('jobs').first()).lastError, error));
  const tryAgain = () => server.services.jobs.retry('mail', {}).then(() => server.advance(0));

  const captain = await captainWith(server, 500, { name: 'Private Name' });
  await recordResult(server, await captain.api.requestTransfer(), { status: 'failed' });
  await server.advance(0);
  await failsWith(/ECONNREFUSED/);

  const smtp = await startSmtp(t, port);
  smtp.judge = () => Promise.reject(Object.assign(new Error('Try later'), { responseCode: 451 }));
  await tryAgain().then(() => failsWith(/451 Try later/));
  smtp.judge = () => new Promise(() => {});
  await tryAgain().then(() => failsWith(/Timeout/));
  smtp.judge = () => {};
  await tryAgain().then(() => eventually(async () => assert.deepEqual(await server.db('jobs'), [])));

  const [{ to, source, body }, ...repeats] = smtp.mails;
  const [alert] = (await server.ops.opsListAlerts()).items;
  assert.deepEqual([to, repeats, alert.captainName], [STAFF_LOGIN.email, [], 'Private Name']);
  assert.ok(body.includes(`${server.url}/console/alerts?id=${alert.id}`));
  assert.doesNotMatch(source + body, new RegExp(`Private|${captain.phone.slice(3)}`));
});
