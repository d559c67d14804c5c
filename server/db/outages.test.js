import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/backend/postgres.js';
import { throwawayDatabaseUrl } from '../../test/support/server.js';
import { createLogger } from '../adapters/logger.js';
import { refusalFor } from '../kernel/refusal.js';
import { openDatabase } from './database.js';
import { TIMEOUTS_MS, withoutTimeouts } from './outages.js';

const logger = createLogger('silent');
const url = throwawayDatabaseUrl();
const opened = [];
await createDatabaseIfMissing(url);
after(() => Promise.all(opened.map((db) => db.close())).then(() => dropDatabase(url)));

function open(parameters = {}, base = url) {
  const address = new URL(base);
  for (const [name, value] of Object.entries(parameters)) address.searchParams.set(name, value);
  opened.push(openDatabase({ url: address.href, logger }));
  return opened.at(-1);
}
const statusOf = (work) => work.then(assert.fail, (error) => refusalFor(error, logger).status);

test('a query that PostgreSQL takes to be costly is not compiled first', async () => {
  const plan = await open().rows('explain select count(*) from generate_series(1, 100000000)');
  assert.doesNotMatch(JSON.stringify(plan), /JIT/);
});

test("the operator's PGOPTIONS reach the connections", async (t) => {
  const { PGOPTIONS = '' } = process.env;
  t.after(() => Object.assign(process.env, { PGOPTIONS }));
  process.env.PGOPTIONS = '-c work_mem=7MB';
  assert.deepEqual(await open().rows('show work_mem'), [{ workMem: '7MB' }]);
});

test('every connection has the timeouts, unless its address lifts them', async () => {
  const read = async (db) => {
    const rows = await db('pgSettings').whereIn('name', Object.keys(TIMEOUTS_MS));
    return Object.fromEntries(rows.map(({ name, setting }) => [name, Number(setting)]));
  };
  assert.deepEqual(await read(open()), TIMEOUTS_MS);
  assert.deepEqual(Object.values(await read(open({}, withoutTimeouts(url)))), [0, 0, 0]);
});

test('a silent server loses its lock, and whoever gives up waiting gets a 503', async () => {
  const [silent, hasty, patient] = [
    open({ idle_in_transaction_session_timeout: 1000 }),
    open({ lock_timeout: 1 }),
    open(),
  ];
  await hasty.raw('select 1');
  const lost = silent.transaction(async () => {
    await silent.lock('row');
    assert.equal(await statusOf(hasty.lock('row')), 503);
    await patient.lock('row');
    await silent.raw('select 1');
  });
  assert.equal(await statusOf(lost), 503);
});

test('a statement that runs too long is a 503, and a wrong one is still a 500', async () => {
  assert.equal(await statusOf(open({ statement_timeout: 200 }).raw('select pg_sleep(5)')), 503);
  assert.equal(await statusOf(open().raw('select 1 / 0')), 500);
});
