import { thinOutline } from '@sekka/core/rules/places/areaShape.js';
import { RESYNC } from '../../realtime/bus.js';

/** Remembers the outlines of the areas in which captains have been checked in, until any area changes. */
export function createOutlines({ bus, areas }) {
  let known = new Map();
  for (const topic of ['areas.changed', RESYNC]) bus.subscribe(topic, () => (known = new Map()));

  async function read(areaId) {
    const { polygon } = await areas.getWithShape(areaId);
    const partsWithNoHole = thinOutline(polygon).coordinates.filter((rings) => rings.length === 1);
    return { polygon, insides: partsWithNoHole.map(([ring]) => ({ areaId, corners: ring.join() })) };
  }

  return {
    async polygonOf(areaId) {
      // An area change replaces `known`. An outline that was read before the change goes into the old map, and is not
      // used again.
      const outlines = known;
      if (!outlines.has(areaId)) outlines.set(areaId, await read(areaId));
      return outlines.get(areaId).polygon;
    },

    /** Light `{ areaId, corners }` shapes, with which the database can pass over the captains who are plainly inside. */
    insides: () => [...known.values()].flatMap(({ insides }) => insides),
  };
}
