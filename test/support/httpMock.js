import http from 'node:http';
import { text } from 'node:stream/consumers';
import { listen } from './ports.js';

/**
 * An HTTP server on loopback, stopped after the test `t`. It keeps each call, and hands it to `answer(response, call)`,
 * which a test may replace. An answer that never ends the response leaves the caller hanging.
 */
export async function startHttpMock(t, answer = (response) => response.end()) {
  const mock = { answer, calls: [] };
  const server = http.createServer(async (request, response) => {
    const { method, url, headers } = request;
    const call = { method, headers, url: new URL(url, mock.url), body: await text(request) };
    mock.calls.push(call);
    mock.answer(response, call);
  });
  t.after(() => server.close().closeAllConnections());
  return Object.assign(mock, { url: `http://127.0.0.1:${await listen(server)}` });
}

export const answering = (status, body) => (response) => response.writeHead(status).end(body);

export const WEBHOOK_SECRET = `whsec_${Buffer.alloc(32, 7).toString('base64')}`;
