import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listen } from './ports.js';

/**
 * A real SMTP server on loopback, stopped after the test `t`. It keeps `{ to, source, body }` of each mail that it takes.
 * A test may replace `judge(mail)`, which refuses a mail by throwing and hangs by never resolving.
 */
export async function startSmtp(t, port) {
  const mock = { mails: [], connections: 0, judge: () => {} };

  async function take(stream, { rcptTo }) {
    const source = await text(stream);
    const mail = { to: rcptTo[0].address, source, body: Buffer.from(source.split('\r\n\r\n')[1], 'base64').toString() };
    await mock.judge(mail);
    mock.mails.push(mail);
  }

  const smtp = new SMTPServer({
    authOptional: true,
    closeTimeout: 1,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData: (stream, { envelope }, done) => take(stream, envelope).then(done, done),
  });
  smtp.server.on('connection', () => mock.connections++);
  t.after(() => smtp.close());
  return Object.assign(mock, { port: await listen(smtp.server, port) });
}
