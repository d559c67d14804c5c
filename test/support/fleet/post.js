import http from 'node:http';

// Load is made with node:http because fetch would take several times the CPU, on the machine that is being measured.
const agent = new http.Agent({ keepAlive: true, maxSockets: 256 });
const TIMEOUT_MS = 30_000;

const BOUNDARY = 'sekka-fleet-boundary';
const FILE_HEAD = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n`;
const formWith = (file) => Buffer.concat([Buffer.from(FILE_HEAD), file, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)]);

/** Posts a JSON `body` or a `file`, and gives the reply's JSON. A refusal is thrown with its `status` and `code`. */
export async function post(url, { token, body, file, idempotencyKey }) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': file ? `multipart/form-data; boundary=${BOUNDARY}` : 'application/json',
    ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
  };
  const chunks = [];
  const status = await new Promise((resolve, reject) => {
    const request = http.request(url, { method: 'POST', agent, headers, timeout: TIMEOUT_MS }, (response) => {
      response.on('data', (chunk) => chunks.push(chunk));
      response.on('end', () => resolve(response.statusCode)).on('error', reject);
    });
    request.on('error', reject).on('timeout', () => request.destroy(new Error(`No answer from ${url}`)));
    request.end(file ? formWith(file) : JSON.stringify(body));
  });

  const reply = chunks.length ? JSON.parse(Buffer.concat(chunks)) : null;
  if (status < 400) return reply;
  throw Object.assign(new Error(`${url} answered ${status} ${reply?.error.code}`), { status, code: reply?.error.code });
}
