import { createTransport } from 'nodemailer';

// One connection for each mail queue, and one for an admin's test. The queues do the retrying.
const POOL = { pool: true, maxConnections: 3, maxRequeues: 0 };

export function createSmtpMail({ url, from, timeoutMs = 10_000 }) {
  const timeouts = { connectionTimeout: timeoutMs, greetingTimeout: timeoutMs, socketTimeout: 2 * timeoutMs };
  const transport = createTransport({ url, ...POOL, ...timeouts });
  return {
    send: ({ to, subject, text }) => transport.sendMail({ from, to, subject, text, textEncoding: 'base64' }),
    close: () => transport.close(),
  };
}
