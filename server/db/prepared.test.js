import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/backend/postgres.js';
import { throwawayDatabaseUrl } from '../../test/support/server.js';
import { createLogger } from '../adapters/logger.js';
import { openDatabase } from './database.js';

const url = throwawayDatabaseUrl();
await createDatabaseIfMissing(url);
const db = openDatabase({ url, poolSize: 1, logger: createLogger('error') });
after(() => db.close().then(() => dropDatabase(url)));
await db.raw('create table notes (id int primary key, short_text text)');

const note = (id) => db('notes').where({ id });

test('a prepared query answers as the plain one does, and joins the transaction', async () => {
  assert.deepEqual(await db('notes').insert({ id: 1, shortText: 'a' }, '*').prepared(), await note(1));
  assert.deepEqual(await note(1).first().prepared(), { id: 1, shortText: 'a' });
  assert.equal(await note(2).first().prepared(), undefined);

  const undone = db.transaction(async () => {
    assert.equal(await note(1).update({ shortText: 'b' }).prepared(), 1);
    throw new Error('undo');
  });
  await assert.rejects(undone, /undo/);
  assert.deepEqual(await db.prepared('select short_text from notes where id = :id', { id: 1 }), [{ shortText: 'a' }]);
});

test('a running server outlives a migration that adds a column', async () => {
  await db('notes').insert({ id: 3 });
  const read = () => note(3).first().prepared();
  await read();
  await db.raw('alter table notes add one int default 1');
  assert.equal((await read()).one, 1);
  await db.raw('alter table notes add two int default 2');
  assert.equal((await db.transaction(read)).two, 2);
});
