import { KM_PER_DEGREE, kmBetween } from '@sekka/core/rules/places/geo.js';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

const GRID = 15;

export const isInside = ({ lat, lng }, polygon) => booleanPointInPolygon([lng, lat], polygon);

/** The point of an area nearest to its centre, which for a bent or split area is not the centre itself. */
export function middleOf(polygon) {
  const [west, south, east, north] = bbox(polygon);
  const at = (across, up) => ({ lat: south + (north - south) * up, lng: west + (east - west) * across });
  const centre = at(0.5, 0.5);
  const shares = Array.from({ length: GRID }, (_, index) => (index + 0.5) / GRID);
  return shares
    .flatMap((across) => shares.map((up) => at(across, up)))
    .sort((a, b) => kmBetween(a, centre) - kmBetween(b, centre))
    .find((point) => isInside(point, polygon));
}

/** The point `km` away at a bearing, in radians clockwise from north. */
export const moved = ({ lat, lng }, km, bearing) => ({
  lat: lat + (km * Math.cos(bearing)) / KM_PER_DEGREE,
  lng: lng + (km * Math.sin(bearing)) / (KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
});

/** A point 2 km beyond the area's northern edge. */
export const outsideOf = (polygon) => moved({ lat: bbox(polygon)[3], lng: middleOf(polygon).lng }, 2, 0);

/** The point `km` along the straight line from one point to another, or the other if that is nearer. */
export function toward(from, to, km) {
  const share = Math.min(1, km / kmBetween(from, to));
  return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
}
