import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kmBetween } from './geo.js';
import { kmOutside, ringsOf, thinOutline } from './areaShape.js';

// prettier-ignore
const ring = (lng, lat, half) => [[-1, -1], [1, -1], [1, -1], [1, 1], [-1, 1], [-1, -1]].map(([x, y]) => [lng + x * half, lat + y * half]);
const area = { type: 'MultiPolygon', coordinates: [[ring(31, 30, 0.1), ring(31, 30, 0.02)], [ring(32, 30, 0.1)]] };

test('a point in any part of an area is not outside it', () => {
  for (const point of [
    { lat: 30.05, lng: 31 },
    { lat: 30.02, lng: 30.95 },
    { lat: 30, lng: 32 },
  ])
    assert.equal(kmOutside(area, point), 0);
});

test('outside, and in a hole, the distance is to the nearest edge or corner', () => {
  for (const [point, nearest] of [
    [
      { lat: 30.5, lng: 31 },
      { lat: 30.1, lng: 31 },
    ],
    [
      { lat: 30, lng: 31.015 },
      { lat: 30, lng: 31.02 },
    ],
    [
      { lat: 31.2, lng: 29.92 },
      { lat: 30.1, lng: 30.9 },
    ],
  ]) {
    assert.ok(Math.abs(kmOutside(area, point) / kmBetween(point, nearest) - 1) < 0.01);
  }
});

test('a thinned outline keeps few corners and stays within 200 m of a 10 km area', () => {
  const circle = Array.from({ length: 200_001 }, (_, at) => {
    const angle = (2 * Math.PI * (at % 200_000)) / 200_000;
    return [31 + 0.05 * Math.cos(angle), 30 + 0.05 * Math.sin(angle)];
  });
  const thin = thinOutline({ type: 'Polygon', coordinates: [circle] });
  assert.ok(ringsOf(thin).flat().length < 300);
  for (const [lng, lat] of circle.filter((_, at) => at % 1000 === 0)) assert.ok(kmOutside(thin, { lat, lng }) < 0.2);
});
