import Flatbush from 'flatbush';
import FlatQueue from 'flatqueue';
import { boxAround, kmBetween } from './geo.js';

const FIRST_STEP_KM = 0.1;

function indexOf(places) {
  const index = new Flatbush(places.length);
  for (const { lat, lng } of places) index.add(lng, lat);
  index.finish();
  return index;
}

/**
 * Pairs pickups with captains, each at most once, taking the cheapest pair first. Both have `lat` and `lng`.
 * `costOf(pickup, captain, km)` is Infinity for a pair that cannot be, and never less than `km + pickup.leastCost`. No
 * pair is more than `reachKm` apart. Gives `[{ pickup, captain, km }]`.
 *
 * The result is that of sorting every pair, but few pairs are looked at. Each round takes only the pairs that cost less
 * than a ceiling, which a spatial index finds, and the next round raises the ceiling for whoever is left.
 */
export function cheapestPairs(pickups, captains, { costOf, reachKm }) {
  const floor = pickups.reduce((least, { leastCost }) => Math.min(least, leastCost), Infinity);
  const taken = new Set();
  const pairs = [];

  /** Gives the pickups that may still find a captain under a higher ceiling. */
  function pairUnder(ceiling, waiting, free) {
    const index = indexOf(free);
    const queue = new FlatQueue();
    const hopeful = waiting.filter((pickup) => {
      const radius = ceiling - pickup.leastCost;
      let hasDearerPairs = radius < reachKm;
      for (const found of radius < 0 ? [] : index.search(...boxAround(pickup, Math.min(radius, reachKm)))) {
        const km = kmBetween(pickup, free[found]);
        const cost = costOf(pickup, free[found], km);
        if (cost <= ceiling) queue.push({ pickup, captain: free[found], km }, cost);
        else if (cost < Infinity) hasDearerPairs = true;
      }
      return hasDearerPairs;
    });

    const most = pairs.length + Math.min(waiting.length, free.length);
    while (queue.length && pairs.length < most) {
      const pair = queue.pop();
      if (taken.has(pair.pickup) || taken.has(pair.captain)) continue;
      taken.add(pair.pickup).add(pair.captain);
      pairs.push(pair);
    }
    return hopeful;
  }

  const isLeft = (each) => !taken.has(each);
  for (let step = FIRST_STEP_KM, waiting = pickups, free = captains; waiting.length && free.length; step *= 2) {
    waiting = pairUnder(floor + step, waiting, free).filter(isLeft);
    free = free.filter(isLeft);
  }
  return pairs;
}
