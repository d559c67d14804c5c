import { hasArabic } from '@sekka/core/format/direction.js';
import { union } from '@turf/union';
import { isInEgypt } from '../../utils/places.js';

export const MOST_FILE_MB = 50;

/** Why a file cannot be used. `code` names its words, and `values` fill them. */
export class ShapesError extends Error {
  constructor(code, values = {}) {
    super(code);
    Object.assign(this, { code, values });
  }
}

const NAME_KEY = /name|title|label|_(en|ar)$|اسم/i;
const ALIAS_KEY = /alt|var|ref|type|code/i;

/** Of the properties that hold names in one script, the one that tells most shapes apart: district before governorate. */
function nameKeyOf(features, inArabic) {
  const namesByKey = new Map();
  for (const [key, value] of features.flatMap(({ properties }) => Object.entries(properties ?? {}))) {
    const isName = typeof value === 'string' && /\p{L}/u.test(value) && NAME_KEY.test(key) && !ALIAS_KEY.test(key);
    if (isName && hasArabic(value) === inArabic) namesByKey.set(key, (namesByKey.get(key) ?? new Set()).add(value));
  }
  return [...namesByKey].sort((a, b) => b[1].size - a[1].size)[0]?.[0];
}

function namer(features, inArabic) {
  const key = nameKeyOf(features, inArabic);
  return ({ properties }) => {
    const name = String(properties?.[key] ?? '').trim();
    return hasArabic(name) === inArabic ? name : '';
  };
}

function polygonsIn(geometry) {
  if (geometry?.type === 'Polygon') return [geometry.coordinates];
  if (geometry?.type === 'MultiPolygon') return [geometry.coordinates].flat();
  return geometry?.type === 'GeometryCollection' ? [geometry.geometries].flat().flatMap(polygonsIn) : [];
}

/** Closed rings of `[lng, lat]`, to about 10 cm and with no heights. */
function cleanGeometry(polygons, shape) {
  function listOf(list, least) {
    if (!Array.isArray(list) || list.length < least) throw new ShapesError('broken', { shape });
    return list;
  }
  function cleanPoint(point) {
    const [lng, lat] = listOf(point, 2);
    if (!Number.isFinite(lng) || !Number.isFinite(lat)) throw new ShapesError('broken', { shape });
    if (!isInEgypt({ lat, lng })) throw new ShapesError('outsideEgypt', { shape, point: `${lng}, ${lat}` });
    return [lng, lat].map((degrees) => Math.round(degrees * 1e6) / 1e6);
  }
  function cleanRing(ring) {
    const points = listOf(ring, 3).map(cleanPoint);
    return listOf(String(points[0]) === String(points.at(-1)) ? points : [...points, points[0]], 4);
  }
  const parts = polygons.map((rings) => listOf(rings, 1).map(cleanRing));
  return parts.length > 1 ? { type: 'MultiPolygon', coordinates: parts } : { type: 'Polygon', coordinates: parts[0] };
}

function featuresIn(text) {
  let json;
  try {
    json = JSON.parse(text);
  } catch ({ message: detail }) {
    throw new ShapesError('notGeoJson', { detail });
  }
  if (text.includes('\ufffd')) throw new ShapesError('notUtf8');
  return [json?.features ?? json].flat().map((entry) => (entry?.geometry ? entry : { geometry: entry }));
}

/** The outlines of a GeoJSON file as `{ id, name, nameAr, nameEn, geometry }`, and how many entries have none. */
export async function readShapes(file) {
  if (file.size > MOST_FILE_MB * 2 ** 20) throw new ShapesError('tooLarge', { limit: MOST_FILE_MB });
  const features = featuresIn(await file.text());
  const outlined = features.filter(({ geometry }) => polygonsIn(geometry).length);
  if (!outlined.length) throw new ShapesError('noOutlines');

  const [arabicName, englishName] = [namer(outlined, true), namer(outlined, false)];
  const shapes = outlined.map((feature, index) => {
    const [id, nameAr, nameEn] = [String(index + 1), arabicName(feature), englishName(feature)];
    const name = [nameEn, nameAr].filter(Boolean).join(' · ') || `#${id}`;
    return { id, name, nameAr, nameEn, geometry: cleanGeometry(polygonsIn(feature.geometry), name) };
  });
  return { shapes, skipped: features.length - outlined.length };
}

/** One outline around several, with the borders between them gone. */
export function mergeShapes(shapes) {
  if (shapes.length < 2) return shapes[0]?.geometry;
  return union({ type: 'FeatureCollection', features: shapes.map(({ geometry }) => ({ type: 'Feature', geometry })) })
    .geometry;
}
