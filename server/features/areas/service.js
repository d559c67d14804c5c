import { Refusal, found } from '../../kernel/refusal.js';
import { RESYNC } from '../../realtime/bus.js';
import { areaQueries } from './queries.js';
import { createLocator, holds } from './shapes.js';

const STILL_REFERRED_TO = '23503';

export function createAreaService({ db, bus, events, settings }) {
  const queries = areaQueries(db);
  let cache = {};
  const forget = () => {
    cache = {};
  };
  bus.subscribe('areas.changed', forget);
  bus.subscribe(RESYNC, forget);

  async function changing(write) {
    const area = found(await write);
    bus.publish('areas.changed');
    return area;
  }

  const getWithShape = async (id) => found(await queries.find(id));

  return {
    governorates: queries.governorates,
    list: queries.list,
    get: async (id) => found(await queries.findWithoutShape(id)),
    getWithShape,
    /** A subquery of the areas' ids, for another feature to join. */
    view: queries.ids,
    create: (area) => changing(queries.insert(area)),
    update: (id, changes) =>
      db.transaction(async () => {
        const before = found(await queries.findWithoutShape(id));
        const area = await changing(queries.update(id, changes));
        if (before.open && !area.open) await events.emit('area.closed', { area });
        if (before.governorateId !== area.governorateId) await events.emit('area.moved', { area });
        return area;
      }),
    remove: (id) =>
      changing(queries.delete(id)).catch((error) => {
        throw error.code === STILL_REFERRED_TO ? new Refusal('area_in_use') : error;
      }),
    holds: async (id, point) => holds((await getWithShape(id)).polygon, point),

    /** The id of the open area that serves a store. */
    async locate(point) {
      // An area change replaces `cache`. Shapes that were read before the change go into the old one, and are not used
      // again.
      const cacheBefore = cache;
      cacheBefore.locate ??= createLocator(await queries.allOpen());
      const id = cacheBefore.locate(point, settings.current().areaMarginMeters);
      if (!id) throw new Refusal('outside_service_area');
      return id;
    },
  };
}
