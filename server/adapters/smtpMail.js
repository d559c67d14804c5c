import { createTransport } from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export function createSmtpMail({ url, from }) {
  const transport = createTransport({ url, ...TIMEOUTS });
  return { send: ({ to, subject, text }) => transport.sendMail({ from, to, subject, text, textEncoding: 'base64' }) };
}
