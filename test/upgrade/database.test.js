import assert from 'node:assert/strict';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { connected, createDatabaseIfMissing } from '../../dev/backend/postgres.js';
import { captainClient } from '../support/captainClient.js';
import { eventually } from '../support/eventually.js';
import { ledgerOf, stepTo } from '../support/orders.js';
import { listen } from '../support/ports.js';
import { filesOf, startTestServer, throwAway, throwawayDatabaseUrl } from '../support/server.js';

/**
 * Release 1.0.0 wrote this file after a morning's work: a dump of its database (`sql`), one of its `files`, its callers'
 * `tokens`, and what it answered to some `reads`. Its webhook receiver was down, and one delivery was still under way.
 */
const old = JSON.parse(gunzipSync(await readFile(new URL('server-1.0.0.json.gz', import.meta.url))));
const UNSENT_WEBHOOKS = 31;

const databaseUrl = throwawayDatabaseUrl();
await createDatabaseIfMissing(databaseUrl);
await connected(databaseUrl, (client) => client.query(`${old.sql}; delete from public.dev_clock`));
for (const [name, bytes] of Object.entries(old.files)) {
  const file = path.join(filesOf(databaseUrl), name);
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, bytes, 'base64');
}

const webhookIds = new Set();
const receiver = http.createServer((request, response) => {
  webhookIds.add(request.headers['webhook-id']);
  response.end();
});
const webhook = { url: `http://127.0.0.1:${await listen(receiver)}/`, secret: Buffer.alloc(32).toString('base64') };
const server = await startTestServer({ databaseUrl, webhook, startAt: old.at });
after(async () => {
  await server.stop();
  receiver.close();
  await throwAway(databaseUrl);
});

const read = (who, route) => fetch(server.url + route, { headers: { authorization: `Bearer ${old.tokens[who]}` } });

/** `now`, without the fields that `before` did not have. */
function asBefore(now, before) {
  if (Array.isArray(now)) return now.map((item, index) => asBefore(item, before?.[index]));
  if (now?.constructor !== Object || !before) return now;
  return Object.fromEntries(Object.keys(before).map((key) => [key, asBefore(now[key], before[key])]));
}

for (const { who, path: route, reply } of old.reads) {
  test(`${who} still reads the same at ${route}`, async () => {
    const now = await (await read(who, route)).json();
    // The newest trip was released, and 1.0.0 left those out.
    if (route === '/orders') assert.equal(now.items.shift().released, true);
    assert.deepEqual(asBefore(now, reply), reply);
  });
}

test('a stored photo opens', async () => {
  const photo = await (await read('rider', `/media/${old.photoKey}`)).arrayBuffer();
  assert.equal(Buffer.from(photo).toString('base64'), Object.values(old.files)[0]);
});

test('a receipt that was recorded still counts once', async () => {
  const { id } = old.reads[0].reply;
  const record = (receipt) => server.ops.opsRecordDeposit({ params: { id }, body: { amountEgp: 1, receipt } });
  await assert.rejects(record('12 345'), { code: 'receipt_used' });
  await record('123-45');
});

test('a waiting application keeps its licence and can be approved, and the built-in terms get a new version', async () => {
  const [applicant] = (await server.ops.opsListApplications()).items;
  assert.equal((await server.ops.opsApproveCaptain({ params: applicant })).vehicleType, 'motorbike');
  const { items } = await server.ops.opsListTerms();
  assert.deepEqual(
    items.map(({ version, textEn }) => [version, /ID number/.test(textEn)]),
    [
      [2, true],
      [1, false],
    ],
  );
});

test('the webhooks that were waiting are sent', () =>
  eventually(() => assert.equal(webhookIds.size, UNSENT_WEBHOOKS), 30_000));

test('a captain stays signed in, finishes the order in hand, and is paid for it and for the shift', async () => {
  const tokens = await server.api.refreshTokens({ body: { refreshToken: old.refreshToken } });
  const { captain, order } = await (await read('rider', '/me/state')).json();
  await stepTo(captainClient(server, { captain, ...tokens }), order, 'delivered');
  await server.advance(3600);
  assert.deepEqual(Object.fromEntries(await ledgerOf(server, captain)), {
    earning: 40,
    commission: -4,
    cash_adjust: -50,
    bonus: 10,
    guaranteed_min: 260,
  });
});
