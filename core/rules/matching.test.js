import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_SETTINGS as settings } from '../contract/ops/settings.js';
import { canCarry } from './candidates.js';
import { kmBetween } from './geo.js';
import { matchOrders } from './matching.js';
import { storeOf } from './orderSteps.js';
import { MINUTE } from './time.js';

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
