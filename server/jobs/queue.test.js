import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { eventually } from '../../test/support/eventually.js';
import { startTestServer } from '../../test/support/server.js';
import * as migration from '../db/migrations/150_jobs.js';
import { nextTry } from './queue.js';

test('the wait between tries grows to two minutes and no further, for two weeks', () => {
  const waitAt = (age) => nextTry(0, age) - age;
  assert.deepEqual([0, MINUTE, HOUR, 14 * DAY].map(waitAt), [2 * SECOND, 15 * SECOND, 2 * MINUTE, 2 * MINUTE]);
  assert.equal(nextTry(0, 15 * DAY), null);
});

test('the job queue', async (t) => {
  const server = await startTestServer();
  t.after(server.stop);
  const { db, jobs, mail } = server.services;
  async function sentOnceIdle() {
    await eventually(async () => assert.deepEqual(await db('jobs'), []));
    return mail.sent
      .splice(0)
      .map(({ to }) => to)
      .sort();
  }

  await t.test('runs each job of a commit once, though they outnumber its room, and none of a rollback', async () => {
    const undone = db.transaction(() => jobs.enqueue('mail', { to: 'nobody' }).then(assert.fail));
    await assert.rejects(undone);
    await db.transaction(() => Promise.all([...'abcdef'].map((to) => jobs.enqueue('mail', { to }))));
    assert.deepEqual(await sentOnceIdle(), [...'abcdef']);
  });

  await t.test("takes over the jobs that were waiting in release 1.0.0's queue", async () => {
    await db.transaction(async () => {
      await migration.down(db);
      await db.raw(`
        create schema pgboss;
        create table pgboss.job as
        select gen_random_uuid() as id, 'mail' as name, jsonb_build_object('to', state) as data, state,
          now() as created_on, 0 as retry_count
        from unnest('{created,retry,active,completed}'::text[]) as state`);
      await migration.up(db);
    });
    assert.deepEqual(await sentOnceIdle(), ['active', 'created', 'retry']);
  });
});
