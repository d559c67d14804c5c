const EARTH_DIAMETER_KM = 12742;
const RADIANS = Math.PI / 180;

/** The length of a degree of latitude. */
export const KM_PER_DEGREE = (EARTH_DIAMETER_KM / 2) * RADIANS;

/** Straight-line distance between two `{ lat, lng }` points. */
export function kmBetween(a, b) {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2;
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  const chord = northward + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastward;
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(chord));
}

/** `[west, south, east, north]` of a box that holds every point within `km` of a place. */
export function boxAround({ lat, lng }, km) {
  const northward = km / KM_PER_DEGREE;
  const eastward = northward / Math.cos(Math.min(89, Math.abs(lat) + northward) * RADIANS);
  return [lng - eastward, lat - northward, lng + eastward, lat + northward];
}
