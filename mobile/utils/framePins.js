import { KM_PER_DEGREE } from '@sekka/core/rules/places/geo.js';

/** Pins that are metres apart are not spread over the whole view. */
const SMALLEST_SPAN_KM = 0.3;

const middle = (values) => (Math.min(...values) + Math.max(...values)) / 2;
const span = (values) => Math.max(SMALLEST_SPAN_KM, Math.max(...values) - Math.min(...values));

/** Gives each `{ lat, lng }` its `x` and `y` inside the padding: north up, on one scale in both directions. */
export function framePins(pins, { width, height }, { top, right, bottom, left }) {
  const eastKmPerDegree = KM_PER_DEGREE * Math.cos((middle(pins.map(({ lat }) => lat)) * Math.PI) / 180);
  const easts = pins.map(({ lng }) => lng * eastKmPerDegree);
  const souths = pins.map(({ lat }) => -lat * KM_PER_DEGREE);
  const room = { width: Math.max(1, width - left - right), height: Math.max(1, height - top - bottom) };
  const pointsPerKm = Math.min(room.width / span(easts), room.height / span(souths));
  return pins.map((pin, index) => ({
    ...pin,
    x: left + room.width / 2 + (easts[index] - middle(easts)) * pointsPerKm,
    y: top + room.height / 2 + (souths[index] - middle(souths)) * pointsPerKm,
  }));
}
