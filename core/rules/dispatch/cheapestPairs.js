import Flatbush from 'flatbush';
import FlatQueue from 'flatqueue';
import { boxAround, kmBetween } from '../places/geo.js';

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

  /** `choices` has a queue of pickups for each of the captains. Only the head of each is ever compared. */
  function takeCheapest(choices, free) {
    const heads = new FlatQueue();
    choices.forEach((queue, at) => queue.length && heads.push(at, queue.peekValue()));
    while (heads.length) {
      const at = heads.pop();
      const [queue, captain] = [choices[at], free[at]];
      const pickup = queue.peek();
      if (taken.has(pickup)) {
        while (taken.has(queue.peek())) queue.pop();
        if (queue.length) heads.push(at, queue.peekValue());
      } else {
        taken.add(pickup).add(captain);
        pairs.push({ pickup, captain, km: kmBetween(pickup, captain) });
      }
    }
  }

  /** Gives the pickups that may still find a captain under a higher ceiling. */
  function pairUnder(ceiling, waiting, free) {
    const index = indexOf(free);
    const choices = free.map(() => new FlatQueue());
    const hopeful = waiting.filter((pickup) => {
      const radius = ceiling - pickup.leastCost;
      let hasDearerPairs = radius < reachKm;
      for (const at of radius < 0 ? [] : index.search(...boxAround(pickup, Math.min(radius, reachKm)))) {
        const cost = costOf(pickup, free[at], kmBetween(pickup, free[at]));
        if (cost <= ceiling) choices[at].push(pickup, cost);
        else if (cost < Infinity) hasDearerPairs = true;
      }
      return hasDearerPairs;
    });
    takeCheapest(choices, free);
    return hopeful;
  }

  const isLeft = (each) => !taken.has(each);
  for (let step = FIRST_STEP_KM, waiting = pickups, free = captains; waiting.length && free.length; step *= 2) {
    waiting = pairUnder(floor + step, waiting, free).filter(isLeft);
    free = free.filter(isLeft);
  }
  return pairs;
}
