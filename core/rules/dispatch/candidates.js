import { toPiastres } from '../money.js';
import { reachKm } from '../places/travel.js';

const MAX_KG_SETTINGS = { bicycle: 'bicycleMaxKg', motorbike: 'motorbikeMaxKg', car: 'carMaxKg' };

export const canCarry = (vehicleType, { weightKg, distanceKm }, settings) =>
  weightKg <= settings[MAX_KG_SETTINGS[vehicleType]] &&
  (vehicleType !== 'bicycle' || distanceKm <= settings.bicycleMaxKm);

export const isAtCashLimit = (balancePiastres, { cashLimitEgp }) => balancePiastres <= -toPiastres(cashLimitEgp);

const addsCashDebt = (order) => order.cashToCollectPiastres > order.cashToStorePiastres;

/** A captain who has set no limit fronts any amount. One who is checked in to a shift fronts at least its minimum. */
function frontLimitPiastres({ maxFrontPiastres, checkedIn }, { shiftMinFrontEgp }) {
  const own = maxFrontPiastres ?? Infinity;
  return checkedIn ? Math.max(own, toPiastres(shiftMinFrontEgp)) : own;
}

/**
 * Why an order does not suit a captain who is `km` from its store, or null if it does.
 *
 * - The order has weightKg, distanceKm, cashToStorePiastres, cashToCollectPiastres, and `passedBy`, which lists the ids
 *   of captains who are not to be asked again.
 * - The captain has id, vehicleType, balancePiastres, maxFrontPiastres and checkedIn.
 */
export function whyUnsuited(captain, order, km, settings) {
  if (order.passedBy.includes(captain.id)) return 'passed';
  if (!canCarry(captain.vehicleType, order, settings)) return 'cannot_carry';
  if (km > reachKm(captain.vehicleType, settings)) return 'too_far';
  if (order.cashToStorePiastres > frontLimitPiastres(captain, settings)) return 'cannot_front';
  return addsCashDebt(order) && isAtCashLimit(captain.balancePiastres, settings) ? 'cash_limit' : null;
}
