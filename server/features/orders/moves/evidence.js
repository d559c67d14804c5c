import { parseDeliveryCode } from '@sekka/core/rules/orders/deliveryCode.js';
import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { CHECK_IN_FIX_MAX_AGE_MS, isTooFast } from '@sekka/core/rules/places/positions.js';
import { dropOf, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { orderSeen, revisionSeen } from '@sekka/core/rules/orders/stepCash.js';
import { SECOND } from '@sekka/core/rules/time.js';

/** Weighs what a captain reports against what else is known. A flag blocks no step and holds no pay: a person decides. */

export const CODE_TRIES = 5;

// A position says where a step happened only if it is from about the same time.
const SAME_MOMENT_MS = 30 * SECOND;
const PLACE_OF_ARRIVAL = { at_store: storeOf, at_customer: dropOf };
const AT_THE_DOOR_FOR_SURE = ['delivered', 'no_answer_wait'];
const CODE_FLAGS = { wrong: 'wrong_code', skipped: 'no_code' };

const metersBetween = (from, to) => Math.round(kmBetween(from, to) * 1000);

/** The order with more flags. `raised` gives each flag's details for staff, or a falsy value. The first details stay. */
export function flagged(order, raised) {
  const added = Object.entries(raised).filter(([flag, details]) => details && !order.flags.includes(flag));
  if (!added.length) return order;
  return {
    ...order,
    flags: [...order.flags, ...added.map(([flag]) => flag)],
    flagDetails: { ...order.flagDetails, ...Object.fromEntries(added) },
  };
}

/** The order after one try at its delivery code. Once it has matched or the tries are used up, nothing changes. */
export function afterCodeTry(order, typed) {
  if (!order.deliveryCode || order.codeResult === 'matched' || order.codeTries >= CODE_TRIES) return order;
  if (!typed?.trim()) return { ...order, codeResult: order.codeResult ?? 'skipped' };
  const codeResult = parseDeliveryCode(typed) === order.deliveryCode ? 'matched' : 'wrong';
  return { ...order, codeResult, codeTries: order.codeTries + 1 };
}

/**
 * Whether a fix that is not mocked puts the captain at the store between two times. A parked phone's may be a little
 * older.
 */
export const showsAtStore = (fix, order, [from, to], { farArrivalMeters }) =>
  Boolean(fix) &&
  !fix.mocked &&
  from - fix.seenAt <= CHECK_IN_FIX_MAX_AGE_MS &&
  fix.seenAt - to <= SAME_MOMENT_MS &&
  metersBetween(fix, storeOf(order)) <= farArrivalMeters;

/**
 * Whether any position shows the captain at the store between their arrival and `until`. The trail is read only if
 * needed.
 */
export async function wasAtStore({ presence, settings }, { order, trip, position }, until) {
  const shows = (fix) => showsAtStore(fix, order, [trip.arrivedAt, until], settings.current());
  if (trip.seenAtStore || shows(position)) return true;
  const trail = (await presence.trailOf(order.id)).filter(({ captainId }) => captainId === trip.captainId);
  const atArrival = trail.findLastIndex(({ seenAt }) => seenAt <= trip.arrivedAt);
  return trail.slice(Math.max(0, atArrival)).some(shows);
}

/**
 * The metres between an arrival and its pin, or null if they are close. A far arrival often means that the pin is
 * wrong.
 */
function metersIfFar(order, step, position, { farArrivalMeters }) {
  const placeOf = PLACE_OF_ARRIVAL[step.status];
  if (!placeOf || !position || Math.abs(position.seenAt - step.occurredAt) > SAME_MOMENT_MS) return null;
  const meters = metersBetween(position, placeOf(order));
  return meters > farArrivalMeters ? meters : null;
}

function rideIfTooFast(order, trip, step, { vehicleType }) {
  if (!AT_THE_DOOR_FOR_SURE.includes(step.status)) return null;
  const km = kmBetween(storeOf(order), dropOf(order));
  const ms = step.occurredAt - trip.pickedUpAt;
  return isTooFast(km, ms, vehicleType) && { km: Number(km.toFixed(1)), seconds: Math.round(ms / SECOND), vehicleType };
}

/** The flags that a step raises, as `flagged` takes them. The step is judged by the pins that the captain saw. */
export function doubtsAbout(step, { order, trip }, { captain, position }, settings) {
  const seen = orderSeen(order, trip, step);
  const revision = revisionSeen(order, trip, step);
  const meters = metersIfFar(seen, step, position, settings);
  return {
    far_arrival: meters && { step: step.status, meters },
    mocked_location: position?.mocked && { at: position.seenAt.toISOString() },
    too_fast: rideIfTooFast(seen, trip, step, captain),
    old_revision: revision < order.revision && { step: step.status, seen: revision, current: order.revision },
    ...(step.status === 'delivered' &&
      order.codeResult in CODE_FLAGS && {
        [CODE_FLAGS[order.codeResult]]: { tries: order.codeTries },
      }),
  };
}
