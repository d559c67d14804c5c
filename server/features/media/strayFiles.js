import { HOUR } from '@sekka/core/rules/time.js';
import { cairo } from '../../kernel/cairo.js';
import { photoQueries, sweepQueries } from './queries.js';

const PHOTO = /^[0-9a-f]{32}\.jpg$/;
const LEFTOVER = /\.(partial|probe)$/;
const BATCH = 1000;

/** Once a day, one process deletes the photos that have no row, and whatever a crash left half written. */
export function createStraySweep({ db, eachApart, fileStore }) {
  const photos = photoQueries(db);
  const sweeps = sweepQueries(db);
  let isInterrupted = false;

  async function deleteStrays(keys, databaseMadeAt) {
    const known = new Set(await photos.knownKeys(keys));
    const strays = keys.filter((key) => !known.has(key));
    await eachApart(strays, async (key) => {
      const writtenAt = await fileStore.writtenAt(key);
      if (!writtenAt) return;
      // A photo that is older than the database belongs to another one, such as a backup that is not restored yet.
      const isOurs = LEFTOVER.test(key) || writtenAt > databaseMadeAt;
      if (isOurs && Date.now() - writtenAt > HOUR) await fileStore.remove(key);
    });
  }

  async function run(now) {
    if (!(await sweeps.begin(cairo.dateOf(now)))) return;
    const databaseMadeAt = await sweeps.databaseMadeAt();
    const batch = [];
    for await (const key of fileStore.keys()) {
      if (isInterrupted) return;
      if (PHOTO.test(key) || LEFTOVER.test(key)) batch.push(key);
      if (batch.length === BATCH) await deleteStrays(batch.splice(0), databaseMadeAt);
    }
    await deleteStrays(batch, databaseMadeAt);
  }

  return { name: 'delete-stray-files', run, interrupt: () => (isInterrupted = true) };
}
