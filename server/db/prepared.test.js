import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pg from 'pg';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/backend/postgres.js';
import { throwawayDatabaseUrl } from '../../test/support/server.js';
import { createLogger } from '../adapters/logger.js';
import { openDatabase } from './database.js';
import { up as addExpectRow } from './migrations/110_expect_row.js';

const url = throwawayDatabaseUrl();
await createDatabaseIfMissing(url);
const db = openDatabase({ url, poolSize: 1, logger: createLogger('error') });
after(() => db.close().then(() => dropDatabase(url)));
await db.raw('create table notes (id int primary key, short_text text)');
await addExpectRow(db);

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

const find = db.prepare((where) => db('notes').where(where).first());
const insert = db.prepareWrite((row) => db('notes').insert(row));
const rewrite = db.prepareWrite((where, shortText) => db('notes').where(where).update({ shortText }), {
  expectsRow: true,
});

test('a query is built once for each shape of its arguments, and a null is compared as one', async (t) => {
  await db('notes').insert([{ id: 10 }, { id: 11, shortText: '$1 ?' }]);
  const build = t.mock.fn((where) => db('notes').where(where).first('id'));
  const idOf = db.prepare(build);
  const asked = [{ id: 10 }, { id: 11 }, { id: 10, shortText: null }, { id: 11, shortText: '$1 ?' }];
  for (const where of asked) assert.deepEqual(await idOf(where), { id: where.id });
  assert.equal(build.mock.callCount(), 3);
  assert.throws(() => db.prepare((text) => db('notes').whereLike('shortText', `${text}%`))('a'), /altered/);
});

test('the writes of a transaction are one statement, and a query among them sees the earlier ones', async (t) => {
  const sent = t.mock.method(pg.Client.prototype, 'query');
  await db.transaction(() => [20, 21, 22].forEach((id) => insert({ id })));
  assert.equal(sent.mock.callCount(), 1);

  await db.transaction(async () => {
    await insert({ id: 23, shortText: 'a' });
    await rewrite({ id: 23 }, 'b');
    await rewrite({ id: 23, shortText: 'b' }, 'c');
    assert.equal((await note(23).first()).shortText, 'c');
  });
  assert.equal((await db('notes').whereBetween('id', [20, 29])).length, 4);
});

test('a write that fails undoes the others, and nothing runs after the commit', async (t) => {
  const afterwards = t.mock.fn();
  for (const between of [() => {}, () => find({ id: 30 })]) {
    const failing = db.transaction(async () => {
      db.afterCommit(afterwards);
      await insert({ id: 30 });
      await between();
      await insert({ id: 30 });
    });
    await assert.rejects(failing, { code: '23505' });
  }
  assert.deepEqual([await find({ id: 30 }), afterwards.mock.callCount()], [undefined, 0]);
});

test('a transaction that acted on a row which has since changed is run again, and then learns the truth', async () => {
  await insert({ id: 40, shortText: 'new' });
  const tries = [];
  await db.transaction(async () => {
    const mayReadAhead = Boolean(await db.readAhead(() => find({ id: 40 })));
    const matched = await rewrite({ id: 40, shortText: 'old' }, 'mine');
    tries.push({ mayReadAhead, matched });
    await insert({ id: matched ? 41 : 42 });
  });
  assert.deepEqual(tries, [
    { mayReadAhead: true, matched: true },
    { mayReadAhead: false, matched: false },
  ]);
  assert.deepEqual(await db('notes').where('id', '>', 40).pluck('id'), [42]);
});

test('a transaction may have more writes than one statement has room for', async () => {
  const columns = Array.from({ length: 100 }, (_, at) => `c${at}`);
  await db.raw(`create table wide (${columns.map((column) => `${column} int`).join()})`);
  const insertWide = db.prepareWrite((row) => db('wide').insert(row));
  const rows = Array(700).fill(Object.fromEntries(columns.map((column) => [column, 1])));
  await db.transaction(() => rows.forEach((row) => insertWide(row)));
  assert.deepEqual(await db('wide').count().first(), { count: rows.length });
});
