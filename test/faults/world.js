import { mkdir, rename, rm, symlink } from 'node:fs/promises';
import { shiftDate, weekdayOf } from '@sekka/core/rules/time.js';
import { createDiskStore } from '@sekka/server/adapters/diskStore.js';
import { createLogger } from '@sekka/server/adapters/logger.js';
import { openDatabase } from '@sekka/server/db/database.js';
import { cairo } from '@sekka/server/kernel/cairo.js';
import { dropDatabase } from '../../dev/backend/postgres.js';
import { seedFleet } from '../support/fleet/seedFleet.js';
import { filesOf, startTestServer, throwawayDatabaseUrl } from '../support/server.js';
import { startServer } from './servers.js';

export const OPENING_PIASTRES = 500_000;
export const START_HOUR = 3;

// Offers move on soon, and a stalled phone stays online to be offered more.
const SETTINGS = { offerSeconds: 10, reofferMinutes: 1, missedOffersLimit: 100 };

/** Leaves the database early on a Sunday, with captains who are online, in credit and have a payout method. */
async function prepare(databaseUrl, counts) {
  const server = await startTestServer({ databaseUrl });
  const today = cairo.dateOf(server.now());
  await server.setClock(cairo.instantAt(shiftDate(today, 7 - weekdayOf(today)), START_HOUR));
  await server.ops.opsUpdateSettings({ body: SETTINGS });
  const seeded = await seedFleet(server, counts);
  const ids = seeded.members.map(({ id }) => id);
  const credit = { type: 'cash_adjust', amountPiastres: OPENING_PIASTRES };
  await server.services.wallet.post(ids.map((captainId) => ({ ...credit, captainId, sourceKey: captainId })));
  await server
    .db('payoutMethods')
    .insert(ids.map((captainId) => ({ captainId, kind: 'instapay', account: 'a@instapay' })));
  const staffToken = await server.ops.token();
  await server.stop();
  return { ...seeded, staffToken };
}

/** The servers' folder of files is a link, so that it can be pointed at something that is no folder. */
async function openFiles(path) {
  const folder = `${path}.real`;
  const pointAt = (target) => symlink(target, `${path}.next`).then(() => rename(`${path}.next`, path));
  await mkdir(folder);
  await pointAt(folder);
  return {
    store: createDiskStore(folder),
    fail: () => pointAt('/dev/null'),
    mend: () => pointAt(folder),
    remove: () => Promise.all([rm(path), rm(folder, { recursive: true })]),
  };
}

/** Runs `play` with two server processes on a throwaway database. No other process does any of their work. */
export async function withWorld(counts, play) {
  const databaseUrl = throwawayDatabaseUrl();
  const files = await openFiles(filesOf(databaseUrl));
  const db = openDatabase({ url: databaseUrl, logger: createLogger('error') });
  const servers = [];
  try {
    const prepared = await prepare(databaseUrl, counts);
    for (const name of ['first', 'second']) servers.push(await startServer(databaseUrl, name));
    await play({ ...prepared, db, files, servers });
  } finally {
    await Promise.all([...servers.map((server) => server.kill()), db.close()]);
    await Promise.all([dropDatabase(databaseUrl), files.remove()]);
  }
}
