import { Break } from '@sekka/core/contract/breaks.js';
import { Captain } from '@sekka/core/contract/captain.js';
import { ACTIVE_ORDER_STATUSES } from '@sekka/core/contract/enums.js';
import { Offer } from '@sekka/core/contract/offers.js';
import { Order } from '@sekka/core/contract/orders.js';
import { SECOND } from '@sekka/core/rules/time.js';

/** An offer is stamped before it is committed, so a state read just after that stamp can still miss it. */
const COMMIT_MARGIN_MS = 5 * SECOND;

/**
 * Whether news replaces what is held. A stamp has the server's time `at` and, on the phone's monotonic timer, when it
 * was `askedAt` and `heardAt`. What was asked for after the held value came is newer whatever the server's clock did.
 */
export const isNewer = (news, held) => !held || news.at >= held.at || news.askedAt > held.heardAt;

/** The offer to hold once `state` has arrived. */
export function offerAfter(state, held) {
  if (!held) return state.offer;
  const age = Date.parse(state.at) - Date.parse(held.sentAt);
  const mayHaveMissedIt = !state.offer && state.captain.availability === 'online' && age < COMMIT_MARGIN_MS;
  return age < 0 || mayHaveMissedIt ? held : state.offer;
}

function orderNews(order, held) {
  if (ACTIVE_ORDER_STATUSES.includes(order.status)) return { order };
  return order.id === held?.id ? { order: null } : {};
}

/** What a reply of the given schema says about the captain, the order and the break. */
export function newsIn(schema, reply, held) {
  if (schema === Captain) return { captain: reply };
  if (schema === Break) return { break: reply.endedAt ? null : reply };
  if (schema === Order) return orderNews(reply, held.order);
  if (schema === Offer && reply.response === 'accepted') return orderNews(reply.order, held.order);
  return {};
}
