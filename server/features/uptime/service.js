import { DAY, MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { coalesce } from '../../kernel/coalesce.js';
import { uptimeQueries } from './queries.js';

export const BEAT_SECONDS = 3;
const SHORTEST_OUTAGE_MS = 10 * SECOND;
// This is longer than any wait that the settings allow.
const REMEMBERED_MS = 7 * DAY;

/** Knows when no server was listening, so that such time counts against no captain and no order. */
export function createUptimeService({ db, clock }) {
  const queries = uptimeQueries(db);
  let outages = [];
  let ownLastBeat = -Infinity;

  // A process measures its own absence on the steady clock, so setting the time of day is never taken for an outage.
  const wasAway = () => performance.now() - ownLastBeat > SHORTEST_OUTAGE_MS;

  /** No outage can begin while this process is beating, so it reads them only when it has been away itself. */
  const beat = coalesce(async () => {
    const [now, startedAt] = [clock.now(), performance.now()];
    if (wasAway()) {
      await queries.recordOutage(new Date(now - SHORTEST_OUTAGE_MS), now);
      outages = await queries.outagesSince(new Date(now - REMEMBERED_MS));
    }
    await queries.beat(now);
    ownLastBeat = startedAt;
  });

  /** The last week's `{ startedAt, endedAt }`, newest first. Call it outside a transaction, because it may write. */
  async function recentOutages() {
    if (wasAway()) await beat();
    return outages;
  }

  return {
    beat: () => beat(),
    recentOutages,

    /** The time since which servers have listened for this many minutes. Call it outside a transaction too. */
    async minutesBefore(now, minutes) {
      let time = now - minutes * MINUTE;
      for (const { startedAt, endedAt } of await recentOutages()) if (endedAt > time) time -= endedAt - startedAt;
      return new Date(time);
    },
  };
}
