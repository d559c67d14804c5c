import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAFF_LOGIN } from '../../dev/backend/logins.js';
import { eventually } from '../../test/support/eventually.js';
import { freePorts } from '../../test/support/ports.js';
import { startTestServer } from '../../test/support/server.js';
import { startSmtp } from '../../test/support/smtp.js';
import { createLogger } from './logger.js';
import { createSmtpMail } from './smtpMail.js';

test('an alert raised while the mail server is down arrives later, with a link and nothing personal', async (t) => {
  const [port] = await freePorts(1);
  const logged = [];
  const server = await startTestServer({
    logger: createLogger('warn', { write: (line) => logged.push(line) }),
    adapters: { mail: createSmtpMail({ url: `smtp://127.0.0.1:${port}`, from: 'alerts@sekka.test' }) },
  });
  t.after(server.stop);

  const captain = await server.newCaptain({ name: 'Private Name' });
  await captain.api.requestDeletion();
  await eventually(() => assert.match(logged.join(), /ECONNREFUSED/));

  const { mails } = await startSmtp(t, port);
  await eventually(() => assert.equal(mails.length, 1), 60_000);
  const [{ to, source }] = mails;
  const [alert] = (await server.ops.opsListAlerts()).items;
  const body = Buffer.from(source.split('\r\n\r\n')[1], 'base64').toString();
  assert.equal(to, STAFF_LOGIN.email);
  assert.ok(body.includes(`${server.url}/console/alerts?id=${alert.id}`));
  assert.doesNotMatch(source + body, new RegExp(`Private|${captain.phone.slice(3)}`));
});
