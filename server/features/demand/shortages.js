import { SECOND } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { coalesce } from '../../kernel/coalesce.js';
import { shortageQueries } from './queries.js';

/** An order that is ready later than this does not need a captain yet. */
const READY_WITHIN_MINUTES = 15;
const REUSE_MS = 5 * SECOND;

/** A function that gives the open areas with more orders waiting than captains free. Every phone gets the same answer. */
export function createShortages(services) {
  const { clock, areas, settings } = services;
  const queries = shortageQueries(services);
  let latest = { at: 0 };

  const read = coalesce(async () => {
    const now = clock.now();
    if (Math.abs(now - latest.at) < REUSE_MS) return latest;
    const waiting = await queries.waiting({
      seenSince: addSeconds(now, -settings.current().positionMaxAgeSeconds),
      readyBy: addMinutes(now, READY_WITHIN_MINUTES),
    });
    const short = [];
    for (const area of waiting) {
      if (area.waitingOrders > area.freeCaptains && (await areas.get(area.areaId)).open) short.push(area);
    }
    latest = { at: now, short, activeAreaIds: waiting.map(({ areaId }) => areaId) };
    return latest;
  });

  return async (ownAreaId) => {
    const { short, activeAreaIds } = await read();
    return { areas: short, isOwnAreaQuiet: !activeAreaIds.includes(ownAreaId) };
  };
}
