import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogger } from '@sekka/server/adapters/logger.js';
import { openDatabase } from '@sekka/server/db/database.js';
import { eventually } from '../../support/eventually.js';
import { offerOf, postOrder, workingCaptain } from '../../support/orders.js';
import { startTestServer } from '../../support/server.js';
import { openDatabaseLink } from '../databaseLink.js';

const logger = createLogger('silent');

test("a server loses its network while it holds captains' rows", async (t) => {
  const server = await startTestServer({ logger });
  const link = await openDatabaseLink(server.databaseUrl, 'lost');
  const lost = openDatabase({ url: link.url, logger });
  t.after(async () => {
    link.cut();
    await Promise.all([lost.close(), server.stop()]);
  });

  const [lockedOffered, lockedResting, offered, resting] = await Promise.all(
    [1, 2, 3, 4].map(() => workingCaptain(server)),
  );
  for (const captain of [lockedResting, resting]) await captain.api.startBreak({ body: { minutes: 60 } });
  const offerTo = async (captain) => offerOf(captain, await postOrder(server, { at: captain.area.centre }));
  await offerTo(lockedOffered);
  const { id: offerId } = await offerTo(offered);

  const lockedRows = (db) => db('captains').whereIn('id', [lockedOffered.id, lockedResting.id]).forNoKeyUpdate();
  await new Promise((locked) => {
    const work = () =>
      lockedRows(lost)
        .then(link.silence)
        .then(locked)
        .then(() => lost.raw('select 1'));
    lost.transaction(work).catch(() => {});
  });

  await t.test("other captains' offers and breaks end without waiting for those rows", async () => {
    await server.advance(3600);
    assert.notEqual((await server.db('offers').where({ id: offerId }).first()).response, 'pending');
    assert.notEqual((await resting.api.getMe()).availability, 'on_break');
    assert.deepEqual(await lockedRows(server.db).skipLocked(), []);
  });

  await t.test('retries that fill the pool get 503s, and the server says that it is not ready', async () => {
    await lockedOffered.api.getMe().catch(() => {});
    const goOffline = () =>
      lockedOffered.goOffline().then(
        () => 200,
        ({ status }) => status,
      );
    const retries = Promise.all(Array.from({ length: 18 }, goOffline));
    await eventually(() => assert.ok(server.db.queueLength() > 6));
    await assert.rejects(server.api.getReadiness(), { status: 503 });
    assert.deepEqual(new Set((await retries).filter((status) => status !== 200)), new Set([503]));
  });

  await t.test('the rows come free by themselves', async () => {
    await eventually(lockedOffered.goOffline);
    await eventually(async () => assert.notEqual((await lockedResting.api.getMe()).availability, 'on_break'));
    await server.api.getReadiness();
  });
});
