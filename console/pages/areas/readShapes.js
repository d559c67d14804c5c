import { crossesItself } from '@sekka/core/rules/places/outlines.js';
import { union } from '@turf/union';
import { isInEgypt } from '../../utils/places.js';
import { featuresIn, ShapesError } from './shapeFiles.js';
import { guessNameKeys, propertiesOf, withNames } from './shapeNames.js';

const hasPoints = (polygon) => [polygon ?? []].flat(2).length > 0;

function polygonsIn(geometry) {
  if (geometry?.type === 'Polygon') return [geometry.coordinates].filter(hasPoints);
  if (geometry?.type === 'MultiPolygon') return [geometry.coordinates].flat().filter(hasPoints);
  return geometry?.type === 'GeometryCollection' ? [geometry.geometries].flat().flatMap(polygonsIn) : [];
}

/** Closed rings of `[lng, lat]`, to about 10 cm and with no heights. */
function cleanGeometry(polygons, shape) {
  function listOf(list, least) {
    if (!Array.isArray(list) || list.length < least) throw new ShapesError('broken', { shape });
    return list;
  }
  function cleanPoint(point) {
    const [lng, lat] = listOf(point, 2).map((part) => (part?.trim?.() ? Number(part) : part));
    if (!Number.isFinite(lng) || !Number.isFinite(lat)) throw new ShapesError('broken', { shape });
    if (!isInEgypt({ lat, lng })) throw new ShapesError('outsideEgypt', { shape, point: `${lng}, ${lat}` });
    return [lng, lat].map((degrees) => Math.round(degrees * 1e6) / 1e6);
  }
  function cleanRing(ring) {
    const points = listOf(ring, 3).map(cleanPoint);
    return listOf(String(points[0]) === String(points.at(-1)) ? points : [...points, points[0]], 4);
  }
  const parts = polygons.map((rings) => listOf(rings, 1).map(cleanRing));
  const geometry =
    parts.length > 1 ? { type: 'MultiPolygon', coordinates: parts } : { type: 'Polygon', coordinates: parts[0] };
  if (crossesItself(geometry)) throw new ShapesError('crossesItself', { shape });
  return geometry;
}

/**
 * Reads a file of outlines, and throws a ShapesError if none can be used. It gives:
 * - shapes: each as `{ id, properties, geometry }`
 * - properties, nameKeys: what could name the shapes, and the first guess at what does
 * - skipped: how many entries have no outline
 * - refused: a ShapesError for each outline that cannot be used
 */
export async function readShapes(file) {
  const features = await featuresIn(file);
  const outlined = features.filter(({ geometry }) => polygonsIn(geometry).length);
  const properties = propertiesOf(outlined);
  const nameKeys = guessNameKeys(properties);

  const [shapes, refused] = [[], []];
  for (const [index, feature] of outlined.entries()) {
    const shape = { id: String(index + 1), properties: feature.properties };
    try {
      shapes.push({ ...shape, geometry: cleanGeometry(polygonsIn(feature.geometry), withNames(shape, nameKeys).name) });
    } catch (error) {
      if (!(error instanceof ShapesError)) throw error;
      refused.push(error);
    }
  }
  if (!shapes.length) throw refused[0] ?? new ShapesError('noOutlines');
  return { shapes, properties, nameKeys, refused, skipped: features.length - outlined.length };
}

/** One outline around several, with the borders between them gone. */
export function mergeShapes(shapes) {
  if (shapes.length < 2) return shapes[0]?.geometry;
  return union({ type: 'FeatureCollection', features: shapes.map(({ geometry }) => ({ type: 'Feature', geometry })) })
    .geometry;
}
