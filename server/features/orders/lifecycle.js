import { followGoods, isContested, newsOf } from '@sekka/core/rules/orders/custody.js';
import { payRows } from '@sekka/core/rules/orders/orderMoney.js';
import { isCompletion } from '@sekka/core/rules/orders/orderSteps.js';
import { bookingIdAt } from '@sekka/core/rules/shifts/shifts.js';
import { NO_TRIP, asSeenOn } from '@sekka/core/rules/orders/trips.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { createCaptainEffects } from './effects/captainEffects.js';
import { flagged } from './moves/evidence.js';
import { forCaptain } from './present.js';
import { eventQueries, orderQueries } from './queries.js';
import { createStaffEffects } from './effects/staffEffects.js';
import { createStore, rowOf } from './store.js';

export const tripOf = ({ trips }, captainId) => trips.find((trip) => trip.captainId === captainId);

/** The trips with one of them replaced. */
export const withTrip = (trips, changed) =>
  trips.map((trip) => (trip.captainId === changed.captainId ? changed : trip));

function payReasonOf(trip, isSettlement) {
  if (isSettlement) return 'settled';
  if (isCompletion(trip.paidAs)) return trip.paidAs;
  return trip.handBackReason ? 'handed_back' : 'cancelled';
}

/**
 * Every change to an order's course passes through here: it is loaded once, decided without the database, and written
 * once. An `event` is what the timeline keeps of a change: its `actor`, and any of its time, note, photo and cash.
 */
export function createLifecycle(services) {
  const { db, clock, events, settings } = services;
  const queries = orderQueries(db);
  const timeline = eventQueries(db);
  const store = createStore(services);
  const forCaptains = createCaptainEffects(services);
  const forStaff = createStaffEffects(services);

  function record(order, event) {
    const now = clock.now();
    return timeline.insert({ orderId: order.id, occurredAt: now, recordedAt: now, ...event });
  }

  /** Records the order's present status and tells other features. `captain` is the row of its holder, if it has one. */
  async function publish(order, from, event, captain) {
    const { status, statusCount: sequence, statusAt } = order;
    await record(order, { ...event, kind: 'status', status, sequence, occurredAt: statusAt });
    await events.emit('order.status_changed', { order, from, sequence, captain });
    forStaff.tell(order);
  }

  /** What a change means for one captain: their trip with its news, the order as they saw and see it, and their pay. */
  function outcomeOf(before, order, trip, event) {
    const was = tripOf(before, trip.captainId);
    if (!was) return { trip, seen: asSeenOn(order, trip), rows: [] };
    const [wasSeen, seen] = [asSeenOn(before.order, was), asSeenOn(order, trip)];
    const isSettlement = event?.kind === 'settled' && event.captainId === trip.captainId;
    const news = isSettlement ? 'settled' : newsOf(wasSeen, seen);
    const rows = payRows(was, trip, payReasonOf(trip, isSettlement));
    const added = { news: news ?? trip.news, payments: trip.payments + Math.sign(rows.length) };
    return { trip: { ...trip, ...added }, wasSeen, seen: Object.assign(seen, added), news, rows };
  }

  function decide(before, { event, ...facts }, now) {
    const isBusy = (captainId) => Boolean(before.parties.get(captainId).openOrderId);
    const followed = followGoods(facts, { now, settings: settings.current(), isBusy });
    const order = flagged(followed.order, { two_captains: isContested(followed) && {} });
    if (order.status !== before.order.status) {
      const statusAt = event?.occurredAt ?? now;
      Object.assign(order, { statusCount: order.statusCount + 1, statusAt, heardAt: now, stuckAt: null });
    } else if (order.status === 'offered' && order.goodsElsewhere !== before.order.goodsElsewhere) {
      // The search has stopped, or starts afresh.
      Object.assign(order, { statusAt: now, stuckAt: null });
    }
    const outcomes = followed.trips.map((trip) => outcomeOf(before, order, trip, event));
    for (const outcome of outcomes) outcome.answer = forCaptain(outcome.seen);
    const after = { order, trips: outcomes.map(({ trip }) => trip) };
    return { ...after, order: rowOf(after), outcomes };
  }

  /**
   * Writes the timeline. An event that directly caused the new status shares its row, and any other gets a row of its
   * own.
   */
  async function recordChange(before, { order }, event) {
    const hasNewStatus = order.statusCount > before.order.statusCount;
    const isThatStatus = hasNewStatus && event?.status === order.status && event.kind !== 'late_step';
    if (event && !isThatStatus) await record(order, event);
    if (!hasNewStatus) return forStaff.tell(order);
    const cause = isThatStatus ? event : { actor: 'system', captainId: order.captainId };
    await publish(order, before.order.status, cause, before.parties.get(order.captainId)?.captain);
  }

  async function apply(before, facts, now) {
    const after = decide(before, { order: before.order, trips: before.trips, ...facts }, now);
    await store.save(before, after);
    for (const outcome of after.outcomes) await forCaptains.follow(outcome, before, facts.event);
    await recordChange(before, after, facts.event);
    await forStaff.follow(before, after, facts);
    return after;
  }

  /**
   * Runs `move({ order, trips, parties }, now)`, which gives any of a new `order`, new `trips`, an `event` and an
   * `alert`, or nothing if nothing changes. Gives the `order` and its `trips` afterwards.
   */
  const change = (id, move) =>
    db.transaction(async () => {
      const before = await store.load(id);
      const now = clock.now();
      const facts = await move(before, now);
      return facts ? apply(before, facts, now) : before;
    });

  /**
   * Turns `move(facts, body, now)` into what a captain calls. The facts include their `trip`, which the move may give
   * back changed. The answer is the order as they see it.
   */
  const captainsMove = (move) => async (captainId, id, body) => {
    const after = await change(id, async (before, now) => {
      const facts = await move({ ...before, trip: found(tripOf(before, captainId)) }, body, now);
      return facts?.trip ? { ...facts, trips: withTrip(before.trips, facts.trip) } : facts;
    });
    const outcome = after.outcomes?.find(({ trip }) => trip.captainId === captainId);
    return outcome?.answer ?? forCaptain(asSeenOn(after.order, tripOf(after, captainId)));
  };

  /**
   * Gives a searching order to a captain. Both rows are locked, or else were read with their versions, and `version` is
   * the order's. Gives the order as the captain sees it.
   */
  async function assign(order, captain, commissionPct, version) {
    if (order.status !== 'offered' || order.goodsElsewhere) throw new Refusal('offer_expired');
    const { id: captainId } = captain;
    const now = clock.now();
    const terms = { commissionPct, acceptedRevision: order.revision, seenRevision: order.revision };
    const facts = {
      order: { ...order, status: 'accepted', captainId },
      trips: [{ ...NO_TRIP, ...terms, captainId, acceptedAt: now, shiftBookingId: bookingIdAt(captain, now) }],
      event: { status: 'accepted', actor: 'captain', captainId },
    };
    const before = {
      order,
      version,
      trips: [],
      parties: new Map([[captainId, { captain }]]),
      loadedAt: performance.now(),
    };
    return (await apply(before, facts, now)).outcomes[0].answer;
  }

  /** Changes fields of a locked order that have no bearing on its course. */
  async function amend(before, changes) {
    const order = await queries.update(before.id, changes);
    forStaff.tell(order);
    return order;
  }

  return {
    amend,
    assign,
    change,
    captainsMove,
    publish,
    record,
    tellStaff: forStaff.tell,
    clearAlerts: forStaff.clearStuckAlerts,
    notify: forCaptains.notify,
    pay: forCaptains.pay,
    lock: store.lockOrder,
    /** Runs `work({ order, captain })` with the order and its captain, if it has one, both locked. */
    withOrder: (id, work) => db.transaction(async () => work(await store.lock(id))),
  };
}
