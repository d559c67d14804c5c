import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listen } from './ports.js';

/** A real SMTP server on loopback, stopped after the test `t`. It keeps `{ to, source }` of each mail. */
export async function startSmtp(t, port) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      done();
    },
  });
  t.after(() => smtp.close());
  return { mails, port: await listen(smtp.server, port) };
}
