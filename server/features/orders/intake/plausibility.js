import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { dropOf, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { DAY } from '@sekka/core/rules/time.js';
import { Refusal } from '../../../kernel/refusal.js';

/** Checks of an order whose fields are each valid, but may not all be true together. */

const MOST_DAYS_AHEAD = 7;
const ALWAYS_NEAR_KM = 5;
const MOST_TIMES_DISTANCE = 3;

export const swapped = ({ lat, lng }) => ({ lat: lng, lng: lat });

export function checkDrop(order) {
  const [store, drop] = [storeOf(order), dropOf(order)];
  const { distanceKm } = order;
  const blame = { fields: ['dropLat', 'dropLng'] };
  if (drop.lat === 0 && drop.lng === 0) throw new Refusal('drop_at_zero', {}, blame);

  const isWithinReach = (point) =>
    kmBetween(store, point) <= Math.max(ALWAYS_NEAR_KM, MOST_TIMES_DISTANCE * distanceKm);
  if (isWithinReach(drop)) return;
  const straightKm = Number(kmBetween(store, drop).toFixed(1));
  throw new Refusal(isWithinReach(swapped(drop)) ? 'drop_swapped' : 'drop_too_far', { straightKm, distanceKm }, blame);
}

export function checkTimes({ readyAt, deliverBy }, now) {
  if (readyAt - now > MOST_DAYS_AHEAD * DAY) throw new Refusal('ready_too_far_ahead', {}, { fields: ['readyAt'] });
  if (readyAt && deliverBy && deliverBy < readyAt) {
    throw new Refusal('promised_before_ready', {}, { fields: ['deliverBy'] });
  }
}
