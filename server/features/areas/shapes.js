import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';

// A degree is longer than this in both directions anywhere in Egypt, so a box widened by it misses nothing.
const METERS_PER_DEGREE = 90_000;

export const holds = (polygon, { lat, lng }) => booleanPointInPolygon([lng, lat], polygon);

/** A function that gives the id of the smallest area that holds a point, else of the nearest within a margin. */
export function createLocator(areas) {
  const shapes = areas
    .map(({ id, polygon }) => ({ id, polygon, box: bbox(polygon), size: area(polygon) }))
    .sort((a, b) => a.size - b.size);

  return ({ lat, lng }, marginMeters) => {
    const pad = marginMeters / METERS_PER_DEGREE;
    const near = shapes.filter(
      ({ box }) => lng >= box[0] - pad && lat >= box[1] - pad && lng <= box[2] + pad && lat <= box[3] + pad,
    );
    const holder = near.find(({ polygon }) => holds(polygon, { lat, lng }));
    if (holder) return holder.id;
    return near
      .map(({ id, polygon }) => ({ id, meters: pointToPolygonDistance([lng, lat], polygon, { units: 'meters' }) }))
      .filter(({ meters }) => meters <= marginMeters)
      .sort((a, b) => a.meters - b.meters)[0]?.id;
  };
}
