import { inEgp, toEgp, toPiastres } from '@sekka/core/rules/money.js';
import * as rules from '@sekka/core/rules/orders/orderSteps.js';
import { cashOfStep, orderSeen } from '@sekka/core/rules/orders/stepCash.js';
import { minutesWaited, waitPayEgp, waitedBeforeChange } from '@sekka/core/rules/orders/storeWait.js';
import { holds, isInHand } from '@sekka/core/rules/orders/trips.js';
import { clamp } from 'date-fns/clamp';
import { min } from 'date-fns/min';
import { Refusal } from '../../../kernel/refusal.js';
import { afterCodeTry, doubtsAbout, flagged, showsAtStore, wasAtStore } from './evidence.js';

/** The time of a tap as the phone reported it, but no earlier than `start` and no later than now. */
export const timeOfTap = ({ occurredAt }, start, now) => clamp(occurredAt ?? now, { start, end: now });

export const lastTapOf = (trip) => trip.stepAt ?? trip.acceptedAt;

/** The status that the captain's phone shows if it has heard nothing from the server since they accepted. */
const ownStageOf = (trip) => trip.steps.at(-1) ?? 'accepted';

const isToldToReturn = (order, trip) => trip.returnDue || (holds(order, trip) && order.status === 'returning');

/**
 * The status from which a step is judged. A step that follows the captain's own last one is never refused for what has
 * happened meanwhile, because that would halt the phone's queue with the later photos and cash still in it.
 */
function stageBefore({ order, trip }, step) {
  const own = ownStageOf(trip);
  // The phone may still show a return that the server has since called off, or that operations has settled.
  const mayThinkSo = trip.pickedUpAt && !rules.isCompletion(own) && (!holds(order, trip) || trip.settledAs);
  return step.status === 'returned' && (isToldToReturn(order, trip) || mayThinkSo) ? 'returning' : own;
}

/**
 * Whether this is a pickup or a handover that operations did not know of when it settled, which undoes the settlement.
 */
const reopensSettlement = ({ settledAs }, { status }) =>
  (status === 'delivered' && settledAs !== 'delivered') || (status === 'picked_up' && !rules.isCompletion(settledAs));

/** The wait that a pickup ended. A later ready time counts only if it had reached the phone. */
function waitBefore(pickup, order, trip) {
  const readyAt = min([order, orderSeen(order, trip, pickup)].map((version) => version.readyAt ?? trip.arrivedAt));
  return { ...trip, readyAt, waitedBeforeChangeMin: waitedBeforeChange({ ...order, ...trip }, trip.pickedUpAt) };
}

/** What a captain reports of a delivery. Steps may come long after they happened, in a burst, and more than once. */
export function createSteps(services, lifecycle) {
  const { settings, media } = services;

  function check(facts, step, cash, now) {
    const status = stageBefore(facts, step);
    const expectedEgp = cash && toEgp(cash.expectedPiastres);
    const asOnPhone = {
      ...facts.trip,
      status,
      returnDue: false,
      closedAt: rules.isCompletion(status) || !isInHand(facts.order, facts.trip),
      cashToCollectEgp: expectedEgp,
      cashToStoreEgp: expectedEgp,
    };
    const blocker = rules.stepBlocker(asOnPhone, step, settings.current(), now);
    if (blocker) throw new Refusal(blocker);
  }

  /** The amounts that this step records on the trip. `trip` already includes the step. */
  async function moneyOf(order, trip, step, cash, position) {
    const config = settings.current();
    if (cash) return { cashExpectedPiastres: cash.expectedPiastres, cashConfirmedPiastres: cash.confirmedPiastres };
    if (step.status === 'at_store') {
      return { seenAtStore: showsAtStore(position, order, [trip.arrivedAt, trip.arrivedAt], config) };
    }
    if (step.status !== 'picked_up') return {};
    const waitPayPiastres = toPiastres(waitPayEgp(waitBefore(step, order, trip), config));
    return {
      paidToStorePiastres: orderSeen(order, trip, step).cashToStorePiastres,
      waitPayPiastres,
      waitUnconfirmed: waitPayPiastres > 0 && !(await wasAtStore(services, { order, trip, position }, trip.pickedUpAt)),
    };
  }

  async function tripAfter({ order, trip }, step, { cash, position, isLate }) {
    const { cashConfirmedEgp: _cash, ...reported } = rules.stepRecord(trip, step);
    const stepped = { ...trip, ...reported, stepAt: step.occurredAt };
    if (trip.settledAs && !reopensSettlement(trip, step)) {
      const agrees = step.status === trip.settledAs && cash?.confirmedPiastres === trip.cashConfirmedPiastres;
      return { ...stepped, underReview: trip.underReview || Boolean(cash && !agrees) };
    }
    const money = await moneyOf(order, stepped, step, cash, position);
    return {
      ...stepped,
      ...money,
      settledAs: null,
      underReview: trip.underReview || isLate,
      news: cash ? null : trip.news,
    };
  }

  async function take(facts, sent, now) {
    const { trip: before } = facts;
    const { status } = sent;
    const { captainId } = before;
    if (before.steps.includes(status) || (status === 'returning' && isToldToReturn(facts.order, before))) return null;

    const config = settings.current();
    const cash = rules.isCompletion(status) ? cashOfStep(facts, before, sent) : null;
    check(facts, sent, cash, now);
    const earliest = status === 'returning' ? rules.waitEndsAt(before, config) : lastTapOf(before);
    const step = { ...sent, occurredAt: timeOfTap(sent, earliest, now) };
    const photoKey = rules.needsPhoto(status) ? step.fileKey : null;
    if (photoKey) await media.claim({ key: photoKey, captainId, usedFor: `${status}:${facts.order.id}` });

    const party = facts.parties.get(captainId);
    const order = status === 'delivered' ? afterCodeTry(facts.order, step.code) : facts.order;
    const isAskedFor = before.returnDue ? status === 'returned' : holds(order, before) && rules.canStep(order, status);
    const trip = await tripAfter(facts, step, { cash, position: party.position, isLate: !isAskedFor });
    const doubts = {
      ...doubtsAbout(step, { order, trip }, party, config),
      late_step: !isAskedFor && { step: status },
      cash_difference: cash && cash.confirmedPiastres !== cash.expectedPiastres && inEgp(cash),
      wait_unconfirmed: trip.waitUnconfirmed && { minutes: minutesWaited(waitBefore(step, order, trip)) },
    };
    const movesOrder = isAskedFor && !before.returnDue;
    return {
      order: flagged(movesOrder && !cash ? { ...order, status } : order, doubts),
      trip,
      event: {
        kind: movesOrder ? 'status' : 'late_step',
        actor: 'captain',
        captainId,
        status,
        photoKey,
        cashPiastres: cash?.confirmedPiastres ?? null,
        note: step.note || null,
        metersAway: doubts.far_arrival?.meters ?? null,
        occurredAt: step.occurredAt,
      },
    };
  }

  function recordCall({ order, trip }, call, now) {
    const { captainId } = trip;
    const { callsCount } = rules.applyCall({ ...trip, status: ownStageOf(trip) });
    return {
      order: holds(order, trip) ? { ...order, heardAt: now } : order,
      trip: { ...trip, callsCount },
      event: { kind: 'call', actor: 'captain', captainId, occurredAt: timeOfTap(call, trip.acceptedAt, now) },
    };
  }

  /** Only a captain who is carrying the order may use up its tries. */
  function checkCode({ order, trip }, { code }) {
    if (!isInHand(order, trip)) throw new Refusal('order_closed');
    if (!trip.pickedUpAt) throw new Refusal('step_out_of_order');
    return { order: afterCodeTry(order, code) };
  }

  /** An acknowledgement that waited in the phone's queue must not clear news that came after it. */
  function acknowledge({ order, trip }, { news, revision }) {
    const seenRevision = Math.max(trip.seenRevision, Math.min(revision ?? 0, order.revision));
    const unread = news === trip.news ? null : trip.news;
    const isRepeat = seenRevision === trip.seenRevision && unread === trip.news;
    return isRepeat ? null : { trip: { ...trip, seenRevision, news: unread } };
  }

  return {
    takeStep: lifecycle.captainsMove(take),
    recordCall: lifecycle.captainsMove(recordCall),
    checkCode: lifecycle.captainsMove(checkCode),
    acknowledge: lifecycle.captainsMove(acknowledge),
  };
}
