import Flatbush from 'flatbush';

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
