import { VEHICLE_TYPES } from '../../contract/enums.js';
import { whyUnsuited } from './candidates.js';
import { cheapestPairs } from './cheapestPairs.js';
import { MINUTE } from '../time.js';
import { reachKm, rideMinutes } from '../places/travel.js';

/** A captain should reach the store this long before the order is ready, to park, walk in and pay. */
const ARRIVE_EARLY_MINUTES = 2.5;
/** A captain who will be free within this time counts when offers are timed. */
const FINISHING_MINUTES = 12;
/** The longest that a ready order waits for a captain who is still busy. */
const LONGEST_HOLD_MINUTES = 5;
/** What each minute until an order could be picked up adds to a pair's cost, in kilometres. */
const KM_PER_MINUTE_TO_PICKUP = 0.4;

/** How long before an order is ready it is offered to a captain who is `km` from its store. */
const noticeMinutes = (km, vehicleType, settings) =>
  settings.offerSeconds / 60 + rideMinutes(km, vehicleType, settings) + ARRIVE_EARLY_MINUTES;

/** An order that will be ready later than this cannot be due for any captain yet. */
export const longestNoticeMinutes = (settings) =>
  Math.max(...VEHICLE_TYPES.map((vehicle) => noticeMinutes(reachKm(vehicle, settings), vehicle, settings)));

export const longestReachKm = (settings) => Math.max(...VEHICLE_TYPES.map((vehicle) => reachKm(vehicle, settings)));

const isFree = (captain) => !captain.freeAt;
const isTimed = (pickup) => pickup.readyIn !== null;

/** The pickups or captains that are in none of the pairs. */
function leftOver(members, pairs) {
  const paired = new Set(pairs.flatMap(({ pickup, captain }) => [pickup, captain]));
  return members.filter((member) => !paired.has(member));
}

/**
 * Decides which offers go out now, and gives them as `[{ order, captain, km }]`.
 *
 * Checked-in captains are paired before the rest, and the cheapest pair first. A pair costs its distance, less a credit
 * for the minutes that the order has waited. An order with no `readyAt` goes to a free captain at once. One with a
 * `readyAt` also counts the minutes until it could be picked up, and may be paired with a captain who is about to
 * finish. Its offer goes out only when that captain is free and has to leave.
 *
 * - An order has storeLat, storeLng, createdAt, readyAt, and what `whyUnsuited` needs.
 * - A captain has lat, lng and what `whyUnsuited` needs. One who is on a delivery also has `freeAt`, and is placed
 *   where that delivery ends.
 */
export function matchOrders({ orders, captains, settings, now }) {
  const minutesUntil = (time) => (time - now) / MINUTE;
  const freeIn = (captain) => (isFree(captain) ? 0 : minutesUntil(captain.freeAt));

  function pickupOf(order) {
    const readyIn = order.readyAt ? minutesUntil(order.readyAt) : null;
    const waited = Math.max(0, -minutesUntil(Math.max(order.createdAt, order.readyAt ?? 0)));
    const leastCost = KM_PER_MINUTE_TO_PICKUP * Math.max(0, readyIn ?? 0) - settings.kmPerMinuteWaited * waited;
    return { order, lat: order.storeLat, lng: order.storeLng, readyIn, leastCost };
  }

  function costOf(pickup, captain, km) {
    const { order, readyIn, leastCost } = pickup;
    const mayWaitForCaptain = isTimed(pickup) && freeIn(captain) <= readyIn + LONGEST_HOLD_MINUTES;
    if (!(isFree(captain) || mayWaitForCaptain) || whyUnsuited(captain, order, km, settings)) return Infinity;
    if (!isTimed(pickup)) return km + leastCost;
    // Every vehicle is costed at one speed, so that the nearest free captain is always the cheapest.
    const minutesLate = freeIn(captain) + noticeMinutes(km, 'motorbike', settings) - Math.max(0, readyIn);
    return km + leastCost + KM_PER_MINUTE_TO_PICKUP * Math.max(0, minutesLate);
  }

  const pairUp = (pickups, among) => cheapestPairs(pickups, among, { costOf, reachKm: longestReachKm(settings) });

  /** A busy captain's shift puts them first only where the order would otherwise go to a free checked-in captain. */
  function checkedInFirst(pickups, among) {
    const checkedIn = among.filter((captain) => captain.checkedIn);
    const first = pairUp(pickups, checkedIn);
    const spare = leftOver(checkedIn, first).filter(isFree);
    const kept = first.filter(({ pickup, captain }) => isFree(captain) || pairUp([pickup], spare).length);
    return [...kept, ...pairUp(leftOver(pickups, kept), leftOver(among, kept))];
  }

  const mustLeave = ({ pickup, captain, km }) =>
    isTimed(pickup) && isFree(captain) && pickup.readyIn <= noticeMinutes(km, captain.vehicleType, settings);

  const horizon = longestNoticeMinutes(settings);
  const pickups = orders.map(pickupOf).filter((pickup) => !isTimed(pickup) || pickup.readyIn <= horizon);
  const soonFree = captains.filter((captain) => freeIn(captain) <= FINISHING_MINUTES);
  const timed = pickups.some(isTimed) ? checkedInFirst(pickups, soonFree).filter(mustLeave) : [];

  // A captain who is paired with a later order but has not been offered it yet can still take one that is wanted now.
  const untimed = pickups.filter((pickup) => !isTimed(pickup));
  const atOnce = checkedInFirst(untimed, leftOver(captains, timed).filter(isFree));
  return [...timed, ...atOnce].map(({ pickup, captain, km }) => ({ order: pickup.order, captain, km }));
}
