import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSmtpMail } from '@sekka/server/adapters/smtpMail.js';
import { eventually } from '../../support/eventually.js';
import { postOrder } from '../../support/orders.js';
import { startTestServer } from '../../support/server.js';
import { startSmtp } from '../../support/smtp.js';
import { isQuick } from '../mode.js';

const ORDERS = isQuick ? 100 : 500;
const alertEmails = Array.from({ length: 10 }, (_, n) => `staff${n}@sekka.test`);

test(`${ORDERS} waiting orders make a digest, and an emergency's mail does not wait behind it`, async (t) => {
  const smtp = await startSmtp(t);
  const mail = createSmtpMail({ url: `smtp://127.0.0.1:${smtp.port}`, from: 'alerts@sekka.test' });
  const server = await startTestServer({ adapters: { mail } });
  t.after(() => server.stop().then(mail.close));
  await server.ops.opsUpdateSettings({ body: { alertEmails } });

  const isEmergency = ({ body }) => body.includes('emergency');
  let letDigestsIn;
  const digestsLetIn = new Promise((resolve) => (letDigestsIn = resolve));
  smtp.judge = (sent) => isEmergency(sent) || digestsLetIn;

  await Promise.all(Array.from({ length: ORDERS }, () => postOrder(server)));
  await server.advance(301);
  await (await server.newCaptain()).api.raiseEmergency({ body: {} });
  await eventually(() => assert.deepEqual(smtp.mails.map(({ to }) => to).sort(), alertEmails));

  // Alerts that came just after the first digest left are told five minutes later.
  letDigestsIn();
  await server.advance(301);
  await eventually(async () => assert.deepEqual(await server.db('jobs'), []));
  const digests = smtp.mails.filter((sent) => !isEmergency(sent) && sent.to === alertEmails[0]);
  const told = digests.reduce((sum, { body }) => sum + Number(/× (\d+)/.exec(body)?.[1] ?? 1), 0);
  t.diagnostic(`${smtp.mails.length} mails on ${smtp.connections} connections`);
  assert.ok(digests.length <= 2 && digests[0].body.includes(server.homeArea.nameEn));
  assert.equal(told, ORDERS);
  assert.ok(smtp.connections <= 3);
});
