import { kmBetween } from './geo.js';
import { toPiastres } from './money.js';
import { storeOf } from './orderSteps.js';
import { MINUTE } from './time.js';

export const canCarry = (vehicleType, { weightKg, distanceKm }, settings) =>
  weightKg <= settings[`${vehicleType}MaxKg`] && (vehicleType !== 'bicycle' || distanceKm <= settings.bicycleMaxKm);

export const isAtCashLimit = (balancePiastres, { cashLimitEgp }) => balancePiastres <= -toPiastres(cashLimitEgp);

const addsCashDebt = (order) => order.cashToCollectPiastres > order.cashToStorePiastres;

const mayTake = (captain, order, settings) =>
  canCarry(captain.vehicleType, order, settings) &&
  !(addsCashDebt(order) && isAtCashLimit(captain.balancePiastres, settings)) &&
  !order.passedBy.includes(captain.id);

/**
 * Pairs waiting orders with free captains, each at most once: checked-in captains before the rest, and the cheapest
 * pair first, where cost is the distance to the store less a credit for each minute that the order has waited.
 *
 * - an order: storeLat, storeLng, weightKg, distanceKm, cashToStorePiastres, cashToCollectPiastres, createdAt, and
 *   `passedBy`, the ids of captains who are not to be asked
 * - a captain: id, lat, lng, vehicleType, balancePiastres, checkedIn
 *
 * Gives `[{ order, captain, km }]`.
 */
export function matchOrders({ orders, captains, settings, now }) {
  const pairs = [];
  for (const order of orders) {
    const store = storeOf(order);
    const credit = (settings.kmPerMinuteWaited * (now - order.createdAt)) / MINUTE;
    for (const captain of captains) {
      if (!mayTake(captain, order, settings)) continue;
      const km = kmBetween(captain, store);
      pairs.push({ order, captain, km, rank: captain.checkedIn ? 0 : 1, cost: km - credit });
    }
  }
  pairs.sort((a, b) => a.rank - b.rank || a.cost - b.cost);

  const taken = new Set();
  const matches = [];
  for (const { order, captain, km } of pairs) {
    if (taken.has(order) || taken.has(captain)) continue;
    taken.add(order).add(captain);
    matches.push({ order, captain, km });
  }
  return matches;
}
