import { kmBetween } from '../places/geo.js';
import { dropOf, storeOf } from './orderSteps.js';
import { MINUTE } from '../time.js';
import { STOP_MINUTES, rideMinutes } from '../places/travel.js';

const STOP_MS = STOP_MINUTES * MINUTE;
/** An order counts as soon late for this long before it is late. */
const WARNING_MS = 5 * MINUTE;

/** An order's times are Dates on the server and ISO strings on the phone. A missing one is treated as long past. */
const msOf = (time) => new Date(time ?? 0).getTime();

/**
 * When the captain is expected at the store, at the customer's door, and free again, as `{ atStore, atDoor, freeAt }`.
 * Each is a Date, or null for a place that the captain is not going to. With no `position`, they are at the store.
 */
export function expectedTimes(order, { position, vehicleType }, settings, now) {
  const rideMs = (km) => rideMinutes(km, vehicleType, settings) * MINUTE;
  const arrivalAt = (place) => msOf(now) + rideMs(kmBetween(position ?? storeOf(order), place));
  const times = (atStore, atDoor) => ({
    atStore: atStore === null ? null : new Date(atStore),
    atDoor: atDoor === null ? null : new Date(atDoor),
    freeAt: new Date((atDoor ?? atStore) + STOP_MS),
  });

  if (order.status === 'returning') return times(arrivalAt(storeOf(order)), null);
  if (order.status === 'picked_up') return times(null, arrivalAt(dropOf(order)));
  if (order.status === 'at_customer' || order.status === 'no_answer_wait') return times(null, msOf(now));

  const atStore = order.status === 'at_store' ? msOf(now) : arrivalAt(storeOf(order));
  const leavesStore = Math.max(atStore + STOP_MS, msOf(order.readyAt) + STOP_MS / 2);
  return times(atStore, leavesStore + rideMs(order.distanceKm));
}

/** When the present stage of an open order should end. `kmToStore` is how far the captain was when it was offered. */
function stageEndsAt(order, { vehicleType, kmToStore }, settings) {
  const after = (minutes) => msOf(order.statusAt) + minutes * MINUTE;
  const afterRiding = (km) => after(rideMinutes(km, vehicleType, settings));
  const ends = {
    // A long search has an alert of its own.
    offered: Infinity,
    accepted: Math.max(afterRiding(kmToStore), msOf(order.readyAt)),
    at_store: Math.max(after(0), msOf(order.readyAt)) + STOP_MS,
    picked_up: afterRiding(order.distanceKm),
    at_customer: after(STOP_MINUTES),
    no_answer_wait: after(settings.waitMinutes),
    returning: afterRiding(order.distanceKm) + STOP_MS,
  };
  return ends[order.status];
}

/** A promise to the customer no longer applies once the captain has reached their door. */
const promiseOf = ({ status, deliverBy }) =>
  deliverBy && ['offered', 'accepted', 'at_store', 'picked_up'].includes(status) ? msOf(deliverBy) : Infinity;

/**
 * 'late' when an open order has missed its promised time, or has overrun its stage by more than the settings allow.
 * 'soon' when that is minutes away, or the captain can no longer keep the promise. Otherwise null.
 */
export function latenessOf(order, captain, settings, now) {
  const lateAt = Math.min(stageEndsAt(order, captain, settings) + settings.lateAfterMinutes * MINUTE, promiseOf(order));
  if (now >= lateAt) return 'late';
  const missesPromise = expectedTimes(order, captain, settings, now).atDoor > promiseOf(order);
  return missesPromise || now >= lateAt - WARNING_MS ? 'soon' : null;
}
