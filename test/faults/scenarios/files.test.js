import assert from 'node:assert/strict';
import { mkdir, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY, HOUR } from '@sekka/core/rules/time.js';
import { createDiskStore } from '@sekka/server/adapters/diskStore.js';
import { createLogger } from '@sekka/server/adapters/logger.js';
import { erase } from '../../support/money.js';
import { scratchFolder } from '../../support/programs.js';
import { filesOf, startTestServer, throwAway, throwawayDatabaseUrl } from '../../support/server.js';

const filesIn = async (folder) =>
  (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !entry.name.includes('.probe'))
    .map(({ name }) => name)
    .sort();

test('a server whose folder cannot be written refuses to start', async (t) => {
  const databaseUrl = throwawayDatabaseUrl();
  t.after(() => throwAway(databaseUrl));
  await writeFile(filesOf(databaseUrl), 'This is no folder');
  await assert.rejects(startTestServer({ databaseUrl }), /Cannot store files in FILES_DIR/);
});

test('a write that fails leaves no partial file', async (t) => {
  const folder = await scratchFolder(t);
  await mkdir(`${folder}/ab/abc.jpg`, { recursive: true });
  await assert.rejects(createDiskStore(folder).put('abc.jpg', Buffer.from('a')));
  assert.deepEqual(await filesIn(folder), []);
});

test('a running server and its folder of files', async (t) => {
  const server = await startTestServer({ logger: createLogger('silent') });
  t.after(server.stop);
  const { fileStore } = server.services;
  const folder = filesOf(server.databaseUrl);
  const alertKinds = async () => (await server.ops.opsListAlerts()).items.map(({ kind }) => kind);

  await t.test('admins are alerted while it cannot be written, with no upload needed to notice', async () => {
    await server.advance(0);
    await rename(folder, `${folder}.away`).then(() => writeFile(folder, 'This is no folder'));
    await server.advance(0);
    await server.advance(61);
    assert.deepEqual(await alertKinds(), ['files_failing']);
    await rm(folder).then(() => rename(`${folder}.away`, folder));
    await server.advance(0);
    assert.deepEqual(await alertKinds(), []);
  });

  await t.test('a photo whose upload failed after its file was written is still erased with its captain', async (t) => {
    const captain = await server.newCaptain();
    const { put } = fileStore;
    t.mock.method(fileStore, 'put', (...file) => put(...file).then(assert.fail));
    await assert.rejects(captain.uploadPhoto(), { status: 503 });
    assert.equal((await filesIn(folder)).length, 1);
    await erase(server, captain).then(server.db.settled);
    assert.deepEqual(await filesIn(folder), []);
  });

  await t.test('partial files and photos with no row are swept, and nothing else is', async () => {
    async function plant(key, age) {
      const time = new Date(Date.now() - age);
      await fileStore.put(key, Buffer.from('a')).then(() => utimes(`${folder}/${key.slice(0, 2)}/${key}`, time, time));
      return key;
    }
    await server.db('knexMigrations').update({ migrationTime: new Date(Date.now() - 10 * DAY) });
    await plant(`${'a'.repeat(32)}.jpg`, DAY);
    await plant(`${'b'.repeat(32)}.jpg.1.partial`, 2 * HOUR);
    const kept = {
      withRow: await plant(await (await server.newCaptain()).uploadPhoto(), DAY),
      beingWritten: await plant(`${'c'.repeat(32)}.jpg.1.partial`, 0),
      olderThanTheDatabase: await plant(`${'d'.repeat(32)}.jpg`, 20 * DAY),
      video: await plant('lesson.mp4', DAY),
    };
    await server.advance(86_400);
    assert.deepEqual(await filesIn(folder), Object.values(kept).sort());
  });
});
