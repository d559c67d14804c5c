import { SETTLEMENT_STAGES } from '@sekka/core/contract/orders.js';
import { toPiastres } from '@sekka/core/rules/money.js';
import { isCompletion } from '@sekka/core/rules/orders/orderSteps.js';
import { holds, paidFor, reportedEndOf, termsOf } from '@sekka/core/rules/orders/trips.js';
import { Refusal } from '../../../kernel/refusal.js';

/** Operations says how far a captain really got. Their ledger is then brought to what that stage is worth, up or down. */

/** The stages at which a trip can be settled now. */
export function stagesFor(order, trip) {
  if (isCompletion(trip.paidAs) && !trip.underReview) return [];
  if (!holds(order, trip) || order.status === 'cancelled') return SETTLEMENT_STAGES;
  return order.status === 'delivered' ? ['delivered'] : SETTLEMENT_STAGES.filter(isCompletion);
}

const isCashInAnotherLedger = ({ trips }, { captainId }) =>
  trips.some((trip) => trip.captainId !== captainId && trip.paidAs === 'delivered' && trip.cashConfirmedPiastres > 0);

/** The cash that a delivery or a return is settled with unless operations names another amount. */
export function likelyCash(facts, trip, stage) {
  if (stage === 'delivered' && isCashInAnotherLedger(facts, trip)) return 0;
  if (reportedEndOf(trip) === stage && trip.cashConfirmedPiastres !== null) return trip.cashConfirmedPiastres;
  return stage === 'delivered' ? facts.order.cashToCollectPiastres : termsOf(facts.order, trip).cashToStorePiastres;
}

function cashFor(facts, trip, { stage, cashEgp }) {
  if (!isCompletion(stage)) return null;
  const cash = cashEgp == null ? likelyCash(facts, trip, stage) : toPiastres(cashEgp);
  if (stage === 'delivered' && cash && isCashInAnotherLedger(facts, trip)) {
    throw new Refusal('cash_already_counted', {}, { fields: ['cashEgp'] });
  }
  return cash;
}

/**
 * Settling as delivered gives the order to that captain and closes it. Settling as returned closes it only if they hold
 * it.
 */
function orderAfter(order, trip, stage, now) {
  const closes = stage === 'delivered' ? order.status !== 'delivered' : holds(order, trip) && !order.closedAt;
  return closes ? { ...order, status: stage, captainId: trip.captainId, closedAt: now } : order;
}

/** The move that `lifecycle.change` takes. Operations has judged the cash, so no shortfall is held. */
export function settle(facts, decision, { now, settings }) {
  const { captainId, stage, reason } = decision;
  const trip = facts.trips.find((each) => each.captainId === captainId);
  const stages = trip ? stagesFor(facts.order, trip) : [];
  if (trip && facts.parties.get(captainId).captain.erasedAt) throw new Refusal('captain_erased');
  if (!stages.includes(stage)) {
    throw new Refusal(stages.length && !facts.order.closedAt ? 'order_still_open' : 'nothing_to_settle');
  }

  const cash = cashFor(facts, trip, decision);
  const order = orderAfter(facts.order, trip, stage, now);
  const judged = { ...trip, settledAs: stage, cashConfirmedPiastres: cash, underReview: false };

  function tripAfter(each) {
    if (each === trip) return paidFor(stage, order, judged, settings);
    if (!holds(facts.order, each) || holds(order, each)) return each;
    const paid = facts.order.closedAt ? each : paidFor(each.arrivedAt ? 'at_store' : 'accepted', order, each, settings);
    return { ...paid, releasedAt: facts.order.closedAt ?? now };
  }

  return {
    order,
    trips: facts.trips.map(tripAfter),
    event: { kind: 'settled', actor: 'staff', captainId, status: stage, note: reason, cashPiastres: cash },
  };
}
