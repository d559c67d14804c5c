import { KM_PER_DEGREE } from './geo.js';

/** Every ring of a GeoJSON Polygon or MultiPolygon, holes included. */
export const ringsOf = ({ type, coordinates }) => (type === 'Polygon' ? coordinates : coordinates.flat());

/**
 * How far a `{ lat, lng }` is from an area's outline, or 0 inside it. It treats the ground around the point as flat,
 * which keeps it light enough for the phone and for every checked-in captain at once.
 */
export function kmOutside(polygon, { lat, lng }) {
  const eastward = Math.cos((lat * Math.PI) / 180);
  let isInside = false;
  let leastSquare = Infinity;
  for (const ring of ringsOf(polygon)) {
    for (let corner = 1; corner < ring.length; corner++) {
      // The edge starts at x, y as seen from the point, and runs for dx, dy.
      const x = (ring[corner - 1][0] - lng) * eastward;
      const y = ring[corner - 1][1] - lat;
      const dx = (ring[corner][0] - lng) * eastward - x;
      const dy = ring[corner][1] - lat - y;
      if (y > 0 !== ring[corner][1] > lat && x - (y * dx) / dy > 0) isInside = !isInside;
      const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
      leastSquare = Math.min(leastSquare, (x + along * dx) ** 2 + (y + along * dy) ** 2);
    }
  }
  return isInside ? 0 : Math.sqrt(leastSquare) * KM_PER_DEGREE;
}

const STEPS_ACROSS = 80;

/** The outline without the corners that are too close together to matter on a phone, rounded to about 10 m. */
export function thinOutline(polygon) {
  const corners = ringsOf(polygon).flat();
  function spanOf(axis) {
    const values = corners.map((corner) => corner[axis]);
    return values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));
  }
  const step = Math.max(spanOf(0), spanOf(1)) / STEPS_ACROSS;

  function thinRing(ring) {
    const kept = [ring[0]];
    for (const [lng, lat] of ring.slice(1, -1)) {
      if (Math.hypot(lng - kept.at(-1)[0], lat - kept.at(-1)[1]) >= step) kept.push([lng, lat]);
    }
    return [...kept, ring[0]].map((corner) => corner.slice(0, 2).map((degrees) => Number(degrees.toFixed(4))));
  }
  const parts = polygon.type === 'Polygon' ? [polygon.coordinates] : polygon.coordinates;
  return { type: 'MultiPolygon', coordinates: parts.map((rings) => rings.map(thinRing)) };
}
