import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { framePins } from './framePins.js';

const frame = (pins) => framePins(pins, { width: 390, height: 280 }, { top: 40, right: 90, bottom: 80, left: 90 });
const pointsPerKm = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) / kmBetween(a, b);

test('pins keep their bearings and their proportions, inside the padding', () => {
  const [origin, north, east] = frame([
    { lat: 30, lng: 31 },
    { lat: 30.02, lng: 31 },
    { lat: 30, lng: 31.01 },
  ]);
  expect(north.y).toBeCloseTo(40);
  expect(origin.y).toBeCloseTo(200);
  expect(east.x).toBeGreaterThan(origin.x);
  expect(pointsPerKm(origin, east)).toBeCloseTo(pointsPerKm(origin, north), 1);
});

test('pins on one spot stand in the middle', () => {
  expect(
    frame([
      { lat: 30, lng: 31 },
      { lat: 30, lng: 31 },
    ]),
  ).toMatchObject(Array(2).fill({ x: 195, y: 120 }));
});
