import { isUnknown } from '@sekka/core/client/tolerant.js';

/** The steps that leave a time on the order, latest first. */
const TIMED_STEPS = { no_answer_wait: 'waitStartedAt', picked_up: 'pickedUpAt', at_store: 'arrivedAt' };

/** An open order whose status only a newer server knows stays in the captain's hands, at the last step that it shows. */
export function withKnownStatus(order) {
  if (!isUnknown(order?.status) || order.closedAt) return order;
  return { ...order, status: Object.keys(TIMED_STEPS).find((step) => order[TIMED_STEPS[step]]) ?? 'accepted' };
}
