import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answering, startHttpMock } from '../../test/support/httpMock.js';
import { freePorts } from '../../test/support/ports.js';
import { startTestServer } from '../../test/support/server.js';
import { createKannelSms } from './kannelSms.js';
import { createLogger } from './logger.js';

const ACCOUNT = { username: 'sekka', password: 'p&ss word', from: 'Sekka', timeoutMs: 1500 };

// The texts are those of Kannel's smsbox.
const MAY_ARRIVE = {
  accepts: answering(202, '0: Accepted for delivery'),
  queues: answering(202, '3: Queued for later delivery'),
  hangs: () => {},
  'drops the connection': (response) => response.destroy(),
  'is lost behind a proxy': answering(504),
};
const NEVER_ARRIVES = {
  'refuses the password': answering(403, 'Authorization failed for sendsms'),
  'has no route': answering(403, 'Not routable. Do not try again.'),
  'is full': answering(503, 'Temporal failure, try again later.'),
  redirects: (response) => response.writeHead(302, { location: '/sign-in' }).end(),
};

test('a sign-in code through an SMS gateway', async (t) => {
  const gateway = await startHttpMock(t);
  const logged = [];
  const server = await startTestServer({
    logger: createLogger('warn', { write: (line) => logged.push(line) }),
    adapters: { sms: createKannelSms({ url: gateway.url, ...ACCOUNT }) },
  });
  t.after(server.stop);

  const requestCode = (answer) => {
    gateway.answer = answer;
    return server.api.requestCode({ body: { phone: `0101234560${gateway.calls.length}` } });
  };

  for (const [name, answer] of Object.entries(MAY_ARRIVE)) {
    await t.test(`signs in when the gateway ${name}`, async () => {
      await requestCode(answer);
      const { to, text, password, coding } = Object.fromEntries(gateway.calls.at(-1).url.searchParams);
      assert.deepEqual([password, coding], [ACCOUNT.password, '2']);
      const { captain } = await server.api.verifyCode({ body: { phone: to, code: /\d{6}/.exec(text)[0] } });
      assert.equal(captain.phone, to);
    });
  }
  for (const [name, answer] of Object.entries(NEVER_ARRIVES)) {
    await t.test(`is said to have failed when the gateway ${name}`, () =>
      assert.rejects(requestCode(answer), { code: 'sms_failed' }),
    );
  }
  assert.doesNotMatch(logged.join(), /ss.word|101234560/);
});

test('a gateway that is not there has surely sent nothing', async () => {
  const sms = createKannelSms({ url: `http://127.0.0.1:${await freePorts(1)}`, ...ACCOUNT });
  await assert.rejects(sms.send({ phone: '+201012345678', text: 'x' }), { maybeSent: false, message: /ECONNREFUSED/ });
});
