import { judgeFix } from '@sekka/core/rules/places/positions.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { packUuid } from '../../db/binaryArrays.js';
import { coalesce } from '../../kernel/coalesce.js';
import { positionQueries } from './queries.js';

const REMEMBER_MS = 15 * MINUTE;

/**
 * Judges fixes as they come, and writes all captains' newest believed ones in a single statement. A fix is
 * compared with the stored position only if it is the first that this process hears or looks like a jump, since the
 * captain may have been offline or connected to another process.
 */
export function createPositions({ db, clock, events, settings }) {
  const queries = positionQueries(db);
  const believed = new Map();
  const doubted = new Map();
  const undecided = [];
  let undecidedIds = new Set();
  let unsaved = [];

  function remember({ captainId, lat, lng, mocked, takenAt, heardAt }) {
    const latest = { captainId, packedId: packUuid(captainId), lat, lng, mocked, takenAt, heardAt, isSaved: true };
    believed.set(captainId, latest);
    return latest;
  }

  /** A captain's record is changed in place, because a new one every few seconds would keep the garbage collector busy. */
  function believe(fix, latest = remember(fix)) {
    latest.lat = fix.lat;
    latest.lng = fix.lng;
    latest.mocked = fix.mocked;
    latest.takenAt = fix.takenAt;
    latest.heardAt = fix.heardAt;
    if (latest.isSaved) unsaved.push(latest);
    latest.isSaved = false;
    doubted.delete(fix.captainId);
  }

  /** A captain's later fixes wait behind an undecided one, so that they are judged in order. */
  function judgeFromMemory(fix) {
    const latest = !undecidedIds.has(fix.captainId) && believed.get(fix.captainId);
    const verdict = judgeFix(fix, latest);
    if (latest && verdict === 'believed') believe(fix, latest);
    else if (verdict !== 'vague') {
      undecided.push(fix);
      undecidedIds.add(fix.captainId);
    }
  }

  async function judgeAgainstStored(fixes) {
    const rows = await queries.many(fixes.map(({ captainId }) => captainId));
    const stored = new Map(rows.map((row) => [row.captainId, { ...row, takenAt: row.seenAt.getTime() }]));
    for (const fix of fixes) {
      const { captainId } = fix;
      const latest = believed.get(captainId);
      const verdict = judgeFix(fix, latest && !latest.isSaved ? latest : stored.get(captainId), doubted.get(captainId));
      if (verdict === 'believed') believe(fix, latest);
      if (verdict === 'jump') doubted.set(captainId, fix);
    }
  }

  async function save() {
    if (undecided.length) await judgeAgainstStored(undecided.splice(0));
    undecidedIds = new Set(undecided.map(({ captainId }) => captainId));
    if (!unsaved.length) return;

    // Two processes then lock the rows in the same order.
    const fixes = unsaved.sort((a, b) => a.packedId[0] - b.packedId[0]);
    unsaved = [];
    for (const fix of fixes) fix.isSaved = true;
    const { areaIds, orderIds } = await queries.save(fixes, settings.current().positionMaxAgeSeconds);
    if (areaIds) await events.emit('positions.resumed', { areaIds });
    if (orderIds) await events.emit('positions.mocked', { orderIds });
  }

  return {
    record(captainId, { lat, lng, accuracy, mocked, ageMs }) {
      const heardAt = clock.now().getTime();
      const takenAt = heardAt - Math.round(Math.max(0, ageMs ?? 0));
      judgeFromMemory({ captainId, lat, lng, accuracy, mocked, heardAt, takenAt });
    },
    flush: coalesce(save),

    forgetSilent(now) {
      for (const fixes of [believed, doubted]) {
        for (const fix of fixes.values()) if (now - fix.heardAt > REMEMBER_MS) fixes.delete(fix.captainId);
      }
    },

    /** `{ lat, lng, seenAt, mocked }`, or nothing while offline or before the first position. */
    latest: queries.find,
    /** A subquery for another feature to join. */
    view: queries.all,
  };
}
