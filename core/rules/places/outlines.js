import Flatbush from 'flatbush';
import { boxAround } from './geo.js';

/** The polygons of a GeoJSON Polygon or MultiPolygon, each a list of rings. */
export const polygonsOf = ({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates);

/** A corner that is within about a metre of an edge touches it, and does not cross it. */
const TOUCH_DEGREES = 1e-5;

function sideOf([x, y], [ax, ay], [bx, by]) {
  const distance = ((bx - ax) * (y - ay) - (by - ay) * (x - ax)) / Math.hypot(bx - ax, by - ay);
  return Math.abs(distance) > TOUCH_DEGREES ? Math.sign(distance) : 0;
}

const straddles = (a, b, from, to) => sideOf(a, from, to) * sideOf(b, from, to) < 0;

function ringCrossesItself(ring) {
  const edges = ring.slice(1).map((end, at) => [ring[at], end]);
  const boxOf = ([[ax, ay], [bx, by]]) => [Math.min(ax, bx), Math.min(ay, by), Math.max(ax, bx), Math.max(ay, by)];
  const index = new Flatbush(edges.length);
  for (const edge of edges) index.add(...boxOf(edge));
  index.finish();
  const cross = (one, other) => straddles(...one, ...other) && straddles(...other, ...one);
  return edges.some((edge) => index.search(...boxOf(edge)).some((near) => cross(edge, edges[near])));
}

/** Whether a ring of the shape passes through itself, like a bow tie. Rings that only touch are common in real borders. */
export const crossesItself = (shape) =>
  polygonsOf(shape)
    .flat()
    .some((ring) => ring.length > 4 && ringCrossesItself(ring));

const CIRCLE_CORNERS = 32;

/** A GeoJSON Polygon whose corners are all `km` from the centre. */
export function circleAround({ lat, lng }, km) {
  const [, , east, north] = boxAround({ lat, lng }, km);
  const corners = Array.from({ length: CIRCLE_CORNERS }, (_, at) => {
    const angle = (2 * Math.PI * at) / CIRCLE_CORNERS;
    const corner = [lng + (east - lng) * Math.cos(angle), lat + (north - lat) * Math.sin(angle)];
    return corner.map((degrees) => Number(degrees.toFixed(6)));
  });
  return { type: 'Polygon', coordinates: [[...corners, corners[0]]] };
}
