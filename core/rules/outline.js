const KM_A_DEGREE = 111.195;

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
  return isInside ? 0 : Math.sqrt(leastSquare) * KM_A_DEGREE;
}
