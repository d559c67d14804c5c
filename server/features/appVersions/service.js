import { APP_VERSION_DAYS } from '@sekka/core/contract/ops/appVersions.js';
import { isOlder } from '@sekka/core/rules/gate.js';
import { DAY, HOUR } from '@sekka/core/rules/time.js';
import { appVersionQueries } from './queries.js';

const VERSION = /^\d{1,5}\.\d{1,5}\.\d{1,5}$/;
const SAVE_AGAIN_MS = 6 * HOUR;

/** Which version of the app each captain runs. A request only notes it in memory, and the notes are saved in batches. */
export function createAppVersions({ db, clock, events }) {
  const queries = appVersionQueries(db);
  const noted = new Map();
  const unsaved = new Map();
  let notedSince = clock.now();

  events.on('captain.erasing', ({ captain }) => {
    unsaved.delete(captain.id);
    return queries.delete(captain.id);
  });

  async function save(now) {
    const sightings = [...unsaved.values()];
    if (sightings.length) await queries.save(sightings, now);
    for (const sighting of sightings) if (unsaved.get(sighting.id) === sighting) unsaved.delete(sighting.id);
    // A captain who keeps working must stay among the recently seen.
    if (now - notedSince > SAVE_AGAIN_MS) {
      noted.clear();
      notedSince = now;
    }
  }

  return {
    save,

    note(caller, claimed) {
      if (caller?.kind !== 'captain') return;
      const { id, session } = caller;
      const version = VERSION.test(claimed) ? claimed : null;
      const before = noted.get(id);
      if (before?.session === session && [null, before.version].includes(version)) return;
      noted.set(id, { id, session, version });
      unsaved.set(id, noted.get(id));
    },

    async count() {
      await save(clock.now());
      const counts = await queries.countSince(new Date(clock.now() - APP_VERSION_DAYS * DAY));
      return counts.sort((a, b) => (isOlder(a.version ?? '0', b.version ?? '0') ? 1 : -1));
    },
  };
}
