import { inEgp } from '@sekka/core/rules/money.js';
import { isActive, isBeforePickup } from '@sekka/core/rules/orders/orderSteps.js';
import { handBackTerms, minutesWaited, waitedBeforeChange } from '@sekka/core/rules/orders/storeWait.js';
import { asSeenOn, paidFor } from '@sekka/core/rules/orders/trips.js';
import { Refusal, found } from '../../../kernel/refusal.js';
import { flagged, wasAtStore } from './evidence.js';
import { tripOf, withTrip } from '../lifecycle.js';
import { waitRefused } from '../messages.js';
import { lastTapOf, timeOfTap } from './steps.js';

/** An order that the store does not have ready: saying so, handing it back, and support's word on the wait. */
export function createAtStore(services, lifecycle) {
  const { db, settings } = services;

  function sayNotReady({ order, trip }, report, now) {
    if (!trip.arrivedAt) throw new Refusal('step_out_of_order');
    if (trip.notReadyAt || !isBeforePickup(asSeenOn(order, trip))) return null;
    const notReadyAt = timeOfTap(report, trip.arrivedAt, now);
    return {
      order: { ...order, heardAt: now },
      trip: { ...trip, notReadyAt },
      event: { kind: 'not_ready', actor: 'captain', captainId: trip.captainId, occurredAt: notReadyAt },
    };
  }

  /**
   * If no position confirms a long wait, the hand-back does not count against the captain, and support decides its pay.
   */
  async function handBack({ order, trip, parties }, { reason, note, ...tap }, now) {
    const seen = asSeenOn(order, trip);
    if (!isActive(seen) && !trip.pickedUpAt) return null;
    if (!isBeforePickup(seen)) throw new Refusal('order_not_releasable');

    const { captainId } = trip;
    const releasedAt = timeOfTap(tap, lastTapOf(trip), now);
    const waited = { ...seen, waitedBeforeChangeMin: waitedBeforeChange(seen, releasedAt) };
    const terms = handBackTerms(inEgp(waited), settings.current(), releasedAt);
    const isForWaiting = terms.isPaid && !order.goodsElsewhere;
    const { position } = parties.get(captainId);
    const waitUnconfirmed = isForWaiting && !(await wasAtStore(services, { order, trip, position }, releasedAt));
    const paid = paidFor(terms.isPaid && !waitUnconfirmed ? 'at_store' : 'accepted', order, trip, settings.current());
    const longWaitPaid = order.longWaitPaid || (isForWaiting && !waitUnconfirmed);
    const doubts = { wait_unconfirmed: waitUnconfirmed && { minutes: minutesWaited(waited, releasedAt) } };
    return {
      order: flagged({ ...order, status: 'offered', captainId: null, longWaitPaid }, doubts),
      alert: terms.waitedLong && !order.goodsElsewhere && 'store_not_ready',
      trip: { ...paid, releasedAt, waitUnconfirmed, handBackReason: reason, passed: terms.countsAsPassed, news: null },
      event: { kind: 'released', status: 'offered', actor: 'captain', captainId, note: note || null },
    };
  }

  function decideWait(facts, { captainId, pay }) {
    const trip = found(tripOf(facts, captainId));
    if (!trip.waitUnconfirmed) throw new Refusal('nothing_to_settle');
    if (pay && facts.parties.get(captainId).captain.erasedAt) throw new Refusal('captain_erased');
    const decided = { ...trip, waitUnconfirmed: false, waitPayPiastres: pay ? trip.waitPayPiastres : 0 };
    const paysHandBack = pay && trip.handBackReason && trip.paidAs === 'accepted';
    return {
      order: paysHandBack ? { ...facts.order, longWaitPaid: true } : facts.order,
      trips: withTrip(
        facts.trips,
        paysHandBack ? paidFor('at_store', facts.order, decided, settings.current()) : decided,
      ),
      event: { kind: pay ? 'wait_paid' : 'wait_refused', actor: 'staff', captainId },
    };
  }

  return {
    sayNotReady: lifecycle.captainsMove(sayNotReady),
    handBack: lifecycle.captainsMove(handBack),
    decideWait: (id, decision) =>
      db.transaction(async () => {
        const { order } = await lifecycle.change(id, (facts) => decideWait(facts, decision));
        if (!decision.pay) await lifecycle.notify(decision.captainId, order, waitRefused(order));
        return order;
      }),
  };
}
