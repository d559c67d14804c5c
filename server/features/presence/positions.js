import { coalesce } from '../../kernel/coalesce.js';
import { positionQueries } from './queries.js';

/** Keeps each captain's newest position in memory, and writes them all in one statement. */
export function createPositions({ db, clock, events, settings }) {
  const queries = positionQueries(db);
  let unsaved = new Map();

  async function save() {
    if (!unsaved.size) return;
    const batch = unsaved;
    unsaved = new Map();
    const columns = { ids: [...batch.keys()].sort(), lats: [], lngs: [], times: [] };
    for (const id of columns.ids) {
      const { lat, lng, time } = batch.get(id);
      columns.lats.push(lat);
      columns.lngs.push(lng);
      columns.times.push(time);
    }
    const areaIds = await queries.save(columns, settings.current().positionMaxAgeSeconds);
    await events.emit('positions.resumed', { areaIds });
  }

  events.on('captain.area_changing', ({ captain, areaId }) => queries.setArea(captain.id, areaId));

  return {
    record(captainId, { lat, lng }) {
      unsaved.set(captainId, { lat, lng, time: clock.now().getTime() });
    },
    flush: coalesce(save),
    /** `{ lat, lng, seenAt }`, or nothing while offline or before the first position. */
    latest: queries.find,
    /** A subquery for another feature to join. */
    view: queries.all,
  };
}
