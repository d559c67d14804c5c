import { toPiastres } from '../money.js';
import { MINUTE, msOf } from '../time.js';

/**
 * The steps of a delivery, for the server and for the phone's queue alike. An `order` is as the API gives it, a `step`
 * is `{ status, fileKey?, cashEgp?, note?, occurredAt }`, and `config` holds `waitMinutes` and `minCalls`.
 */

/** The steps that a captain may take from each status, the usual one first. */
const NEXT_STEPS = {
  accepted: ['at_store'],
  at_store: ['picked_up'],
  picked_up: ['at_customer'],
  at_customer: ['delivered', 'no_answer_wait'],
  no_answer_wait: ['delivered', 'returning'],
  returning: ['returned'],
};

/** The steps that need a photo, and the field of the order that keeps it. */
export const PHOTO_FIELDS = { picked_up: 'pickupPhotoKey', delivered: 'dropPhotoKey', returned: 'returnPhotoKey' };

const CASH_FIELDS = { delivered: 'cashToCollectEgp', returned: 'cashToStoreEgp' };
const AT_THE_DOOR = ['at_customer', 'no_answer_wait'];

const TIME_FIELDS = { at_store: 'arrivedAt', picked_up: 'pickedUpAt', no_answer_wait: 'waitStartedAt' };

/** Where the captain is in the delivery. This is the status, except on a cancelled order that has to be taken back. */
export const stageOf = (order) => (order.returnDue ? 'returning' : order.status);

export const nextSteps = (order) => NEXT_STEPS[stageOf(order)] ?? [];
export const canStep = (order, status) => nextSteps(order).includes(status);
export const needsPhoto = (status) => status in PHOTO_FIELDS;

/** Delivered or returned: the steps that close an order, confirm cash and pay in full. */
export const isCompletion = (status) => status in CASH_FIELDS;

/** A captain has the order and has not finished it. */
export const isActive = (order) => stageOf(order) in NEXT_STEPS;
export const isBeforePickup = (order) => order.status === 'accepted' || order.status === 'at_store';
export const isBoundForCustomer = (order) => order.status === 'picked_up' || AT_THE_DOOR.includes(order.status);

/** What the customer should pay on delivery, or the store refund on return. Null for a step with no cash. */
export const expectedCashEgp = (order, status) => (isCompletion(status) ? order[CASH_FIELDS[status]] : null);

/** The cash that a step confirms: the expected amount unless it names another. */
const confirmedCashEgp = (order, { status, cashEgp }) =>
  isCompletion(status) ? (cashEgp ?? expectedCashEgp(order, status)) : null;

export const cashDiffers = (order, step) =>
  toPiastres(confirmedCashEgp(order, step)) !== toPiastres(expectedCashEgp(order, step.status));

/** A Date, or null before the wait has started. */
export const waitEndsAt = ({ waitStartedAt }, { waitMinutes }) =>
  waitStartedAt ? new Date(msOf(waitStartedAt) + waitMinutes * MINUTE) : null;

export const callsMissing = ({ callsCount }, { minCalls }) => Math.max(0, minCalls - callsCount);

/** The error code of what keeps the captain from starting a return, or null. */
function returnBlocker(order, config, now) {
  if (!canStep(order, 'returning')) return 'step_out_of_order';
  if (new Date(now) < waitEndsAt(order, config)) return 'wait_not_over';
  return callsMissing(order, config) ? 'calls_required' : null;
}

/** The error code of what is wrong with a step, or null. */
export function stepBlocker(order, step, config, now) {
  if (!canStep(order, step.status)) return order.closedAt ? 'order_closed' : 'step_out_of_order';
  if (needsPhoto(step.status) && !step.fileKey) return 'photo_required';
  if (cashDiffers(order, step) && !step.note?.trim()) return 'cash_note_required';
  return step.status === 'returning' ? returnBlocker(order, config, now) : null;
}

/** The one thing that the captain should do about an order. */
export function instructionOf(order) {
  if (stageOf(order) === 'returning') return 'take_back';
  // Another captain has the goods: pay the store nothing, and collect nothing.
  if (isActive(order) && order.goodsElsewhere) return 'hold';
  if (isActive(order)) return isBeforePickup(order) ? 'pick_up' : 'deliver';
  if (order.underReview && order.pickedUpAt) return 'await_review';
  // Do not pick it up, and get back any money that was paid for it.
  if (order.status === 'cancelled' && !order.pickedUpAt && !order.settledAs && !order.handBackReason) return 'leave';
  return 'none';
}

/** What a step records, whether it came on time or late. */
export function stepRecord(order, step) {
  const { status, fileKey = null, occurredAt } = step;
  return {
    steps: [...(order.steps ?? []), status],
    ...(needsPhoto(status) && { [PHOTO_FIELDS[status]]: fileKey }),
    ...(status in TIME_FIELDS && { [TIME_FIELDS[status]]: occurredAt }),
    ...(isCompletion(status) && { cashConfirmedEgp: confirmedCashEgp(order, step) }),
  };
}

const onTime = ({ status, occurredAt }) => ({ status, ...(isCompletion(status) && { closedAt: occurredAt }) });

/** What a step does to the order besides being recorded, or null if it does nothing. */
function effectOf(order, step) {
  const { status } = step;
  if (order.steps?.includes(status)) return null;
  if (order.status !== 'cancelled') {
    const handedOverFirst = order.sentBack && order.status === 'returning' && status === 'delivered';
    return canStep(order, status) || handedOverFirst ? onTime(step) : null;
  }
  if (order.released && status === 'picked_up') {
    return { status, released: false, underReview: false, cancelledAt: null, closedAt: null };
  }
  return { underReview: status !== 'returned', returnDue: status !== 'at_store' && !isCompletion(status) };
}

/**
 * The order as the server will give it once it has the step, unless another captain has acted meanwhile. A step that
 * the order already has changes nothing, so a queue can be replayed over any newer copy of the order.
 */
export function applyStep(order, step) {
  const effect = effectOf(order, step);
  if (!effect) return order;
  const stepped = { ...order, ...stepRecord(order, step), ...effect };
  return isActive(stepped) ? stepped : { ...stepped, customerPhone: null };
}

/** Only a call from the customer's door counts towards a return. */
export const applyCall = (order) =>
  AT_THE_DOOR.includes(order.status) ? { ...order, callsCount: order.callsCount + 1 } : order;

export const storeOf = (order) => ({ lat: order.storeLat, lng: order.storeLng });
export const dropOf = (order) => ({ lat: order.dropLat, lng: order.dropLng });

/** Where Navigate leads: `{ place: 'store' | 'customer', lat, lng }`. */
export const destinationOf = (order) =>
  isBoundForCustomer(order) ? { place: 'customer', ...dropOf(order) } : { place: 'store', ...storeOf(order) };
