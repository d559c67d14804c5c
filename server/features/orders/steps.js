import { kmBetween } from '@sekka/core/rules/geo.js';
import { inEgp, inPiastres } from '@sekka/core/rules/money.js';
import * as rules from '@sekka/core/rules/orderSteps.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { clamp } from 'date-fns/clamp';
import { Refusal, found } from '../../kernel/refusal.js';
import { flagged } from './lifecycle.js';
import { stepsKept } from './messages.js';
import { asSeenBy, forCaptain, statusTimes } from './present.js';
import { eventQueries, orderQueries } from './queries.js';
import { isRepeat, standingOf } from './standing.js';

const ARRIVALS = ['at_store', 'at_customer'];

// A position says where a step happened only if it is from about the same time.
const SAME_MOMENT_MS = 30 * SECOND;

const cashOf = (order, step) =>
  inPiastres({
    expectedEgp: rules.expectedCashEgp(inEgp(order), step.status),
    confirmedEgp: rules.confirmedCashEgp(inEgp(order), step),
  });

/** What a captain does with an order. Steps may come long after they happened, in a burst, and more than once. */
export function createSteps({ db, clock, events, settings, captains, media, presence }, lifecycle, cashDifferences) {
  const queries = orderQueries(db);
  const timeline = eventQueries(db);

  /** A captain who never had the order has no entries, and gets a 404. */
  async function entriesOf(captainId, orderId) {
    const entries = await timeline.list({ orderId, captainId });
    return found(entries.length && entries);
  }

  async function getOwn(captainId, id) {
    const order = found(await queries.find({ id }));
    const entries = await entriesOf(captainId, id);
    return { ...asSeenBy(captainId, order, entries), timeline: statusTimes(entries) };
  }

  const withOwn = (captainId, id, work) =>
    captains.withLock(captainId, async (captain) => {
      const entries = await entriesOf(captainId, id);
      return work({ captain, entries, order: await lifecycle.lock(id) });
    });

  /** The time of the tap, held between the step before it and now. */
  function timeOf({ occurredAt }, start) {
    const end = clock.now();
    return clamp(occurredAt ?? end, { start, end });
  }

  async function entryFor({ order, captain }, step, earliest) {
    const photoKey = (rules.needsPhoto(step.status) && step.fileKey) || null;
    if (photoKey) await media.claim({ key: photoKey, captainId: captain.id, usedFor: `${step.status}:${order.id}` });
    const cashPiastres = cashOf(order, step).confirmedPiastres;
    return { actor: 'captain', photoKey, cashPiastres, note: step.note || null, occurredAt: timeOf(step, earliest) };
  }

  /** Pins are often wrong, so a distant arrival is flagged and never refused. */
  async function metersIfFar(order, occurredAt) {
    const position = await presence.positions.latest(order.captainId);
    if (!position || Math.abs(position.seenAt - occurredAt) > SAME_MOMENT_MS) return null;
    const meters = Math.round(kmBetween(position, rules.destinationOf(order)) * 1000);
    return meters > settings.current().farArrivalMeters ? meters : null;
  }

  const askForReview = (cause, order, captainId, step, { note, photoKey }) =>
    events.emit('order.needs_review', {
      order,
      captainId,
      cause,
      note,
      photoKey,
      status: step.status,
      ...cashOf(order, step),
    });

  async function complete(held, step, changes, entry) {
    const cash = cashOf(held.order, step);
    if (cash.confirmedPiastres === cash.expectedPiastres) return lifecycle.close(held, changes, entry, cash);
    const order = await lifecycle.close(held, { ...changes, ...flagged(held.order, 'cash_difference') }, entry, cash);
    await cashDifferences.open(order, { ...cash, note: entry.note });
    await askForReview('cash_difference', order, order.captainId, step, entry);
    return order;
  }

  async function follow(held, step) {
    const { order } = held;
    const config = settings.current();
    const blocker = rules.stepBlocker(inEgp(order), step, config, clock.now());
    if (blocker) throw new Refusal(blocker);

    const earliest = step.status === 'returning' ? rules.waitEndsAt(order, config) : order.statusAt;
    const entry = await entryFor(held, step, earliest);
    const changes = inPiastres(rules.stepChanges(inEgp(order), { ...step, occurredAt: entry.occurredAt }));
    if (rules.isCompletion(step.status)) return complete(held, step, changes, entry);

    const metersAway = ARRIVALS.includes(step.status) ? await metersIfFar(order, entry.occurredAt) : null;
    const flags = metersAway && flagged(order, 'far_arrival');
    return lifecycle.advance(order, { ...changes, ...flags }, { ...entry, metersAway });
  }

  /** Not refused, because a refusal would halt the phone's queue with the later photos and cash still in it. */
  async function keepLate(held, step) {
    const { captain, entries } = held;
    const previous = entries.findLast(({ actor, status }) => actor === 'captain' && status);
    const entry = await entryFor(held, step, previous.occurredAt);
    await lifecycle.record(held.order, { ...entry, kind: 'late_step', status: step.status, captainId: captain.id });

    const { paidInFull, underReview } = standingOf(entries);
    const order = await lifecycle.amend(held.order, {
      ...flagged(held.order, 'late_step'),
      ...(held.order.captainId === captain.id && { underReview: !paidInFull }),
    });
    if (!paidInFull && !underReview) await lifecycle.notify(captain.id, order, stepsKept(order));
    await askForReview('late_step', order, captain.id, step, entry);
    captains.announce(captain.id);
    return getOwn(captain.id, order.id);
  }

  return {
    getOwn,

    take: (captainId, id, step) =>
      withOwn(captainId, id, async (held) => {
        const { order, entries } = held;
        if (isRepeat(entries, step)) return asSeenBy(captainId, order, entries);
        const follows = order.captainId === captainId && rules.canStep(order, step.status);
        if (!follows && standingOf(entries).interruption) return keepLate(held, step);
        return forCaptain(await follow(held, step));
      }),

    recordCall: (captainId, id, call) =>
      withOwn(captainId, id, async ({ order, entries }) => {
        const occurredAt = timeOf(call, standingOf(entries).acceptance.occurredAt);
        await lifecycle.record(order, { kind: 'call', actor: 'captain', captainId, occurredAt });
        if (order.captainId !== captainId) return asSeenBy(captainId, order, entries);
        const { callsCount } = rules.applyCall(order);
        captains.announce(captainId);
        return forCaptain(await lifecycle.amend(order, { callsCount, heardAt: clock.now() }));
      }),
  };
}
