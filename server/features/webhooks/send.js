import http from 'node:http';
import https from 'node:https';
import { Webhook } from 'standardwebhooks';

const TIMEOUT_MS = 10_000;

/** Gives `send({ id, body })`, a Standard Webhooks call. It uses Node's own client, which costs far less CPU than fetch. */
export function createSender({ url, secret }) {
  const address = new URL(url);
  const client = address.protocol === 'https:' ? https : http;
  const signer = new Webhook(secret);

  return ({ id, body }) =>
    new Promise((resolve, reject) => {
      // The receiver checks this against its own clock, so it is the real time even where ours has been moved.
      const sentAt = new Date();
      const headers = {
        'content-type': 'application/json',
        'user-agent': 'sekka-captain',
        'webhook-id': id,
        'webhook-timestamp': Math.floor(sentAt / 1000),
        'webhook-signature': signer.sign(id, sentAt, body),
      };
      const request = client.request(address, { method: 'POST', headers }, (response) => {
        const { statusCode } = response.resume();
        if (statusCode < 300) resolve();
        else reject(new Error(`The webhook receiver answered ${statusCode}`));
      });
      const timer = setTimeout(() => request.destroy(new Error('The webhook receiver did not answer')), TIMEOUT_MS);
      request.on('close', () => clearTimeout(timer));
      request.on('error', reject).end(body);
    });
}
