import { DAY } from '@sekka/core/rules/time.js';
import { Refusal } from '../../kernel/refusal.js';

const MOST_DAYS_AHEAD = 7;

/** Refuses an order whose fields are each valid but cannot all be true. */
export function checkPlausible({ readyAt, deliverBy }, now) {
  if (readyAt - now > MOST_DAYS_AHEAD * DAY) throw new Refusal('ready_too_far_ahead');
  if (readyAt && deliverBy && deliverBy < readyAt) throw new Refusal('promised_before_ready');
}
