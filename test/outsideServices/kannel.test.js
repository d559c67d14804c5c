import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import net from 'node:net';
import { unescapeBuffer } from 'node:querystring';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { createKannelSms } from '@sekka/server/adapters/kannelSms.js';
import { freePorts, untilListening } from '../support/ports.js';
import { scratchFolder, startProgram } from '../support/programs.js';
import { startTestServer } from '../support/server.js';

const ACCOUNT = { username: 'sekka', password: 'p&ss word' };

const configuration = ([admin, boxes, carrier, sendsms]) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = unused
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${carrier}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = ${ACCOUNT.username}
password = "${ACCOUNT.password}"
`;

/** Kannel's fake carrier link writes each SMS as a line: sender, receiver, coding and the URL-encoded bytes. */
async function startKannel(t) {
  const ports = await freePorts(4);
  const file = `${await scratchFolder(t)}/kannel.conf`;
  await writeFile(file, configuration(ports));
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  await startProgram(t, 'bearerbox', [file], { env });
  await untilListening(ports[1]);
  await startProgram(t, 'smsbox', [file], { env });
  await untilListening(ports[3]);

  const carrier = net.connect(ports[2], '127.0.0.1');
  const lines = createInterface({ input: carrier })[Symbol.asyncIterator]();
  async function nextSms() {
    const [from, to, coding, bytes] = (await lines.next()).value.split(' ');
    return { from, to, coding, text: new TextDecoder('utf-16be').decode(unescapeBuffer(bytes, true)) };
  }
  return { url: `http://127.0.0.1:${ports[3]}/cgi-bin/sendsms`, nextSms };
}

test('sign-in codes through a real Kannel', { timeout: 120_000 }, async (t) => {
  const { url, nextSms } = await startKannel(t);
  const server = await startTestServer({ adapters: { sms: createKannelSms({ url, ...ACCOUNT, from: 'Sekka' }) } });
  t.after(server.stop);

  const expected = {
    ar: { phone: '+201012345678', text: /^كود دخول كابتن سكة: (\d{6})\nمتقولوش لأي حد\.$/ },
    en: { phone: '+201112345678', text: /^Your Sekka Captain code is (\d{6})\. Never share it\.$/ },
  };
  for (const [language, { phone, text }] of Object.entries(expected)) {
    await t.test(`a code in ${language} arrives whole in one SMS, and signs in`, async () => {
      await server.api.requestCode({ body: { phone }, headers: { 'accept-language': language } });
      const sms = await nextSms();
      assert.deepEqual([sms.from, sms.to, sms.coding], ['Sekka', phone, 'ucs-2']);
      assert.match(sms.text, text);
      const { captain } = await server.api.verifyCode({ body: { phone, code: text.exec(sms.text)[1] } });
      assert.equal(captain.phone, phone);
    });
  }

  await t.test('a wrong gateway password is a failure', async () => {
    const sms = createKannelSms({ url, ...ACCOUNT, password: 'wrong', from: 'Sekka' });
    await assert.rejects(sms.send({ phone: '+201012345678', text: 'x' }), /answered 403/);
  });
});
