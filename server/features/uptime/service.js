import { DAY, MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { uptimeQueries } from './queries.js';

export const BEAT_SECONDS = 3;
const SHORTEST_OUTAGE_MS = 10 * SECOND;
// This is longer than any wait that the settings allow.
const REMEMBERED_MS = 7 * DAY;

/**
 * Knows when no server was listening, so that such time counts against no captain and no order. A process measures its
 * own absence on the steady clock, so setting the time of day is never taken for an outage.
 */
export function createUptimeService({ db, clock }) {
  const queries = uptimeQueries(db);
  let recorded = [];
  let ownLastBeat = null;

  /** The time of this process's last heartbeat if that was too long ago, and otherwise null. */
  function awaySince(now) {
    const gapMs = ownLastBeat === null ? 0 : performance.now() - ownLastBeat;
    return gapMs > SHORTEST_OUTAGE_MS ? new Date(now - gapMs) : null;
  }

  /** The outages, newest first. Until its next heartbeat, a process that was away assumes that the others were too. */
  function outages() {
    const now = clock.now();
    const startedAt = awaySince(now);
    return startedAt ? [{ startedAt, endedAt: now }, ...recorded] : recorded;
  }

  const downMs = (from, to) =>
    outages().reduce((ms, down) => ms + Math.max(0, Math.min(to, down.endedAt) - Math.max(from, down.startedAt)), 0);

  return {
    async beat() {
      const [now, began] = [clock.now(), performance.now()];
      // No outage can begin while this process keeps up its heartbeat, so it reads them only after it was away itself.
      if (ownLastBeat === null || awaySince(now)) {
        const silentSince = new Date(now - SHORTEST_OUTAGE_MS);
        await queries.beatAfterAbsence({ now, awaySince: awaySince(now), silentSince });
        recorded = await queries.outagesSince(new Date(now - REMEMBERED_MS));
      } else await queries.beat(now);
      ownLastBeat = began;
    },

    wasDown: (from, to) => downMs(from, to) > 0,
    listenedMs: (from, to) => Math.max(0, to - from - downMs(from, to)),

    /** The time that was this many minutes before `now`, not counting the time when no server was listening. */
    cutoff(now, minutes) {
      let time = now - minutes * MINUTE;
      for (const { startedAt, endedAt } of outages()) {
        if (endedAt > time) time -= Math.max(0, Math.min(now, endedAt) - startedAt);
      }
      return new Date(time);
    },
  };
}
