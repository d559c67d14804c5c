import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_SETTINGS as settings } from '../../contract/ops/settings.js';
import { canCarry } from './candidates.js';
import { cheapestPairs } from './cheapestPairs.js';
import { kmBetween } from '../places/geo.js';
import { matchOrders } from './matching.js';
import { storeOf } from '../orders/orderSteps.js';
import { MINUTE } from '../time.js';

const degrees = fc.nat(300).map((step) => 30 + step / 10_000);
const order = fc.record({
  storeLat: degrees,
  storeLng: degrees,
  weightKg: fc.constantFrom(1, 15, 60, 200),
  distanceKm: fc.constantFrom(2, 7),
  createdAt: fc.nat(20 * MINUTE),
  passedBy: fc.array(fc.nat(12), { maxLength: 3 }),
});
const captain = fc.record({
  id: fc.nat(12),
  lat: degrees,
  lng: degrees,
  vehicleType: fc.constantFrom('bicycle', 'motorbike', 'car'),
  checkedIn: fc.boolean(),
});

test('nobody is matched twice, and no order misses a free captain who was better placed', () => {
  const isBest = (orders, captains) => {
    const matches = matchOrders({ orders, captains, settings, now: 20 * MINUTE });
    const matched = new Set(matches.flatMap((match) => [match.order, match.captain]));
    assert.equal(matched.size, 2 * matches.length);

    for (const waiting of orders) {
      const fits = ({ id, vehicleType }) => canCarry(vehicleType, waiting, settings) && !waiting.passedBy.includes(id);
      const match = matches.find((each) => each.order === waiting);
      assert.ok(!match || fits(match.captain));
      for (const free of captains.filter((each) => !matched.has(each) && fits(each))) {
        if (free.checkedIn === match.captain.checkedIn) assert.ok(match.km <= kmBetween(free, storeOf(waiting)) + 1e-9);
        else assert.ok(match.captain.checkedIn);
      }
    }
  };
  const captains = fc.uniqueArray(captain, { selector: ({ id }) => id });
  fc.assert(fc.property(fc.array(order), captains, isBest), { seed: 1, numRuns: 1000 });
});

test('the spatial index gives the pairs that sorting them all would', () => {
  // Jitter keeps two pairs from costing exactly the same, when either would be right.
  const jitter = (index) => Math.sin(index + 1) / 1e4;
  const places = fc.array(fc.tuple(fc.nat(3000), fc.nat(3000), fc.nat(50)), { maxLength: 40, size: 'max' });
  const placed = (list, from) =>
    list.map(([x, y, credit], at) => ({
      id: from + at,
      lat: 30 + x / 1e4 + jitter(from + at),
      lng: 31 + y / 1e4,
      leastCost: -credit / 10,
    }));
  const costOf = (pickup, { id }, km) =>
    km > 15 || (pickup.id + id) % 7 === 0 ? Infinity : km + pickup.leastCost + (id % 3);

  function isSame(pickups, captains) {
    const taken = new Set();
    const expected = pickups
      .flatMap((pickup) => captains.map((each) => [pickup.id, each.id, costOf(pickup, each, kmBetween(pickup, each))]))
      .filter(([, , cost]) => cost < Infinity)
      .sort((a, b) => a[2] - b[2])
      .filter(([one, other]) => !taken.has(one) && !taken.has(other) && taken.add(one).add(other));
    const found = cheapestPairs(pickups, captains, { costOf, reachKm: 15 });
    assert.deepEqual(
      found.map((pair) => [pair.pickup.id, pair.captain.id]),
      expected.map((pair) => pair.slice(0, 2)),
    );
  }
  fc.assert(
    fc.property(places, places, (one, other) => isSame(placed(one, 0), placed(other, 100))),
    { seed: 1, numRuns: 300 },
  );
});

const kmNorth = (km) => 30 + km / 111.195;
const storeAt = (id, km, readyIn) => ({
  id,
  storeLat: kmNorth(km),
  storeLng: 31,
  weightKg: 1,
  distanceKm: 2,
  passedBy: [],
  createdAt: -30 * MINUTE,
  readyAt: readyIn === undefined ? null : new Date(readyIn * MINUTE),
});
const riderAt = (id, km, fields) => ({ id, lat: kmNorth(km), lng: 31, vehicleType: 'motorbike', ...fields });
const offersNow = (orders, captains) =>
  matchOrders({ orders, captains, settings, now: 0 }).map((match) => `${match.order.id}:${match.captain.id}`);

test('a timed offer goes to the captain who is first in line, when that captain has to leave', () => {
  const [near, far] = [riderAt('near', 1), riderAt('far', 4)];
  // A kilometre takes a motorbike 3 minutes and a bicycle 5. Answering and walking in take 3 more.
  assert.deepEqual(offersNow([storeAt('a', 0, 6.1)], [far, near]), []);
  assert.deepEqual(offersNow([storeAt('a', 0, 5.9)], [far, near]), ['a:near']);
  assert.deepEqual(offersNow([storeAt('a', 0, 14.9)], [{ ...far, checkedIn: true }, near]), ['a:far']);
  const bicycle = riderAt('bicycle', 0.9, { vehicleType: 'bicycle' });
  for (const readyIn of [7.4, -5])
    assert.deepEqual(offersNow([storeAt('a', 0, readyIn)], [near, bicycle]), ['a:bicycle']);
});

test('an order waits for a captain who is finishing nearby, but not for long, and not ahead of a shift', () => {
  const [finishing, far] = [riderAt('finishing', 0, { freeAt: 4 * MINUTE }), riderAt('far', 4)];
  assert.deepEqual(offersNow([storeAt('a', 0, 5)], [finishing, far]), []);
  assert.deepEqual(offersNow([storeAt('a', 0, -2)], [finishing, far]), ['a:far']);
  assert.deepEqual(offersNow([storeAt('a', 0, 5)], [finishing, { ...far, checkedIn: true }]), ['a:far']);
  assert.deepEqual(offersNow([storeAt('a', 4, 2)], [{ ...finishing, checkedIn: true }, far]), ['a:far']);
});

test('an order with no ready time waits for nobody, and takes a captain who was meant for a later one', () => {
  const captains = [riderAt('finishing', 3, { freeAt: MINUTE }), riderAt('near', 0), riderAt('far', 7)];
  assert.deepEqual(offersNow([storeAt('later', 0, 4), storeAt('now', 3)], captains), ['now:near']);
});
