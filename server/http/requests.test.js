import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@sekka/core/contract/index.js';
import { startTestServer } from '../../test/support/server.js';
import { createLogger } from '../adapters/logger.js';

const logged = [];
const server = await startTestServer({ logger: createLogger('info', { write: (line) => logged.push(line) }) });
after(server.stop);

async function refusalOf(path, options) {
  const response = await fetch(server.url + path, options);
  const { error } = await response.json();
  assert.ok(error.message);
  return [response.status, error.code];
}

test('a blank query value and a body of null each mean none', async () => {
  const { api, tokens } = await server.newCaptain();
  assert.deepEqual((await api.listTransactions({ query: { type: '', limit: '', cursor: '' } })).items, []);

  const post = (body) => ({ method: 'POST', body, headers: { authorization: `Bearer ${tokens.accessToken}` } });
  assert.equal((await fetch(`${server.url}/notifications/read`, post('null'))).status, 200);
  assert.deepEqual(await refusalOf('/notifications/read', post('7')), [400, 'invalid_request']);
});

test('a request that cannot be read gets a clear refusal, and the server stays up', async () => {
  const post = (body) => refusalOf('/auth/otp', { method: 'POST', body });
  assert.deepEqual(await post('{"phone":'), [400, 'malformed_json']);
  assert.deepEqual(await post('[]'), [400, 'invalid_request']);
  assert.deepEqual(await post(), [400, 'invalid_request']);
  assert.deepEqual(await post(JSON.stringify({ phone: 'x'.repeat(103_000) })), [413, 'too_large']);
  assert.deepEqual(await refusalOf('/areas/%E0%A4%A'), [400, 'malformed_request']);
  assert.deepEqual(await refusalOf('/areas/not-an-id'), [404, 'not_found']);
  assert.deepEqual(await refusalOf('/nowhere'), [404, 'not_found']);
  assert.deepEqual(await server.api.getReadiness(), { ok: true });
});

test('a refusal follows Accept-Language and names the field', async () => {
  const ask = (language, phone) =>
    server.api.requestCode({ body: { phone }, headers: { 'accept-language': language } });
  await assert.rejects(ask('ar-EG,en;q=0.5', '123'), { code: 'invalid_phone', message: /رقم موبايل مصري/ });
  await assert.rejects(ask('en-GB', '123'), { code: 'invalid_phone', message: /Egyptian mobile/ });
  await assert.rejects(ask('en', 123), { code: 'invalid_request', message: /phone: .*string/ });
});

test('a list is walked whole by its cursor, and a bad cursor or limit gets 400', async () => {
  const ids = [];
  let cursor;
  do {
    const { items, nextCursor } = await server.api.listGovernorates({ query: { limit: 9, cursor } });
    ids.push(...items.map(({ id }) => id));
    cursor = nextCursor;
  } while (cursor);
  assert.deepEqual(
    ids,
    Array.from({ length: 27 }, (_, at) => at + 1),
  );

  const encoded = ['["x"]', '[1,2]', '[{}]', 'null', '["\\u0000"]'].map((json) =>
    Buffer.from(json).toString('base64url'),
  );
  for (const bad of ['nonsense', ...encoded]) {
    assert.deepEqual(await refusalOf(`/governorates?cursor=${bad}`), [400, 'invalid_cursor']);
  }
  assert.deepEqual(await refusalOf('/governorates?limit=101'), [400, 'invalid_request']);
});

test('a write repeated with its Idempotency-Key, even at once, gets the first answer and changes nothing', async () => {
  const captain = await server.newCaptain();
  const request = { body: { minutes: 15 }, idempotencyKey: 'one-break' };
  await assert.rejects(captain.api.startBreak(request), { code: 'break_needs_online' });

  await captain.goOnline();
  const answers = await Promise.all(Array.from({ length: 10 }, () => captain.api.startBreak(request)));
  await captain.api.endBreak();
  answers.push(await captain.api.startBreak(request));
  assert.equal(new Set(answers.map((answer) => JSON.stringify(answer))).size, 1);
  assert.equal((await captain.api.getMe()).availability, 'online');
  await assert.rejects(captain.api.startBreak({ ...request, body: { minutes: 30 } }), { code: 'idempotency_mismatch' });

  const other = await (await server.newCaptain()).goOnline();
  assert.equal((await other.api.startBreak(request)).captainId, other.id);
});

test('a caller may burst, is refused past the limit, and slows nobody else', async () => {
  const [noisy, other] = [await server.newCaptain(), await server.newCaptain()];
  const burst = () => Promise.all(Array.from({ length: 100 }, () => noisy.api.getMe()));
  await burst();
  await assert.rejects(
    async () => {
      for (let round = 0; round < 10; round++) await burst();
    },
    { status: 429, code: 'rate_limited' },
  );
  await other.api.getMe();
});

test('a fault of ours is a 500 that tells nothing, and no log line holds a phone, a code or a token', async (t) => {
  const captain = await server.signIn('01098765432');
  t.mock.method(server.services.captains, 'get', () => Promise.reject(new Error(`no row for ${captain.phone}`)));
  await assert.rejects(captain.api.getMe({ query: { phone: captain.phone } }), { status: 500, message: /^Something/ });

  const log = logged.join('');
  assert.match(log, /no row for \[phone\]/);
  assert.match(log, /"route":"\/auth\/verify","status":200/);
  for (const secret of ['1098765432', `"${await server.lastCode(captain.phone)}"`, ...Object.values(captain.tokens)]) {
    assert.ok(!log.includes(secret));
  }
});

test('/openapi.json describes every route of the contract, and no other', async () => {
  const { paths } = await (await server.api.getOpenApi()).json();
  const described = Object.values(paths).flatMap((path) => Object.values(path).map(({ operationId }) => operationId));
  assert.deepEqual(described.sort(), Object.keys(routes).sort());
  const { schema } = paths['/auth/otp'].post.requestBody.content['application/json'];
  assert.deepEqual([schema.required, schema.properties.phone.type], [['phone'], 'string']);
  const config = paths['/config'].get.responses[200].content['application/json'].schema;
  assert.equal(config.properties.serverTime.format, 'date-time');
});

test('metrics are served to operators only', async () => {
  await assert.rejects(server.api.getMetrics(), { status: 401 });
  await assert.rejects((await server.newStaff('support')).getMetrics(), { status: 403 });
  assert.match(await (await server.ops.getMetrics()).text(), /^sekka_sockets 2$/m);
});
