import { SECOND } from '@sekka/core/rules/time.js';
import { addSeconds } from 'date-fns/addSeconds';
import { RESYNC } from '../../realtime/bus.js';
import { createAbsences } from './absences.js';
import { createAnswers } from './answers.js';
import { createByHand } from './byHand.js';
import { createCongestion } from './congestion.js';
import { createDispatcher } from './dispatcher.js';
import { marketQueries } from './marketQueries.js';
import { offerQueries } from './queries.js';

/** An offer, from being sent to being answered, missed or withdrawn. */
export function createDispatchService(services) {
  const { clock, bus, events, hub, metrics, settings, captains, orders, uptime } = services;
  const queries = offerQueries(services);
  const market = marketQueries(services);
  const congestion = createCongestion(services);
  const absences = createAbsences(services, queries);
  const { wake, sweep } = createDispatcher(services, { market, offer, congestion });
  const { answer, isAccepting } = createAnswers(services, { queries, absences, congestion, tellOfEnd, wake, withdraw });

  const latency = metrics.histogram(
    'offer_latency_seconds',
    'From an order with no readyAt being posted to its first offer',
  );
  metrics.gauge('waiting_orders', 'Orders that are ready and have no captain', () =>
    market.searchingCount(clock.now()),
  );

  const present = (row) => ({ ...row, order: orders.present.asOffered(row.order, row.commissionPct) });

  function send(row) {
    hub.toCaptain(row.captainId, 'offer', present(row));
    bus.publish('offer.sent', row.captainId);
  }

  /** Gives the offers that were made. A match that another transaction got in the way of has none. */
  async function offer(matches) {
    const { commissionPct, offerSeconds } = settings.current();
    const sentAt = clock.now();
    const pairs = matches.map(({ order: { id: orderId, revision }, captain: { id: captainId, areaId }, km }) => ({
      orderId,
      revision,
      captainId,
      areaId,
      km,
    }));
    const terms = { commissionPct, sentAt, expiresAt: addSeconds(sentAt, offerSeconds) };
    const made = await market.insertOffers({ ...terms, pairs: JSON.stringify(pairs) });
    for (const row of made) {
      send(row);
      if (row.isFirst && !row.order.readyAt) latency.observe((clock.now() - row.order.createdAt) / SECOND);
    }
    return made;
  }

  function tellOfEnd(ended) {
    hub.toCaptain(ended.captainId, 'offer_expired', ended);
    captains.announce(ended.captainId);
  }

  async function withdraw(where) {
    for (const withdrawn of await queries.withdraw(where)) {
      tellOfEnd(withdrawn);
      wake(withdrawn.areaId);
    }
  }

  events.on('order.status_changed', async ({ order, from }) => {
    if (order.status === 'offered') wake(order.areaId, order);
    else if (from === 'offered' && order.status !== 'accepted') await withdraw({ orderId: order.id });
  });
  events.on('order.search_stopped', ({ order }) => withdraw({ orderId: order.id }));
  events.on('order.revised', async ({ order }) => {
    if (order.status !== 'offered') return;
    await withdraw({ orderId: order.id });
    wake(order.areaId, order);
  });
  events.on('availability.changed', async ({ captain, from, before }) => {
    if (captain.availability === 'online') wake(captain.areaId);
    else if (from === 'online' && !isAccepting(before)) await withdraw({ captainId: captain.id });
  });
  events.on('captain.area_changing', async ({ captain, areaId }) => {
    if (captain.availability !== 'online') return;
    await withdraw({ captainId: captain.id });
    wake(areaId);
  });
  events.on('positions.resumed', ({ areaIds }) => areaIds.forEach((areaId) => wake(areaId)));

  bus.subscribe(RESYNC, async () => {
    const here = (await queries.allPending(clock.now())).filter(({ captainId }) => hub.local.hasCaptain(captainId));
    for (const row of here) hub.local.toCaptain(row.captainId, 'offer', present(row));
  });

  return {
    ...createByHand(services, { market, offer, withdraw }),
    answer,
    sweep,
    offersOf: queries.ofOrder,
    /** A subquery of the offers that were declined or not answered in time. */
    passedView: queries.passed,
    /** A subquery of each offer's `orderId` and `sentAt`. */
    sentView: queries.sent,
    /** A subquery of the offers that were accepted, with how far the captain then was from the store. */
    acceptedView: queries.accepted,

    /** A process may have died between storing an offer and sending it. Phones know a repeat by its id. */
    resendPending: async () => (await queries.allPending(clock.now())).forEach(send),

    async pendingFor(captainId) {
      const row = await queries.pendingFor(captainId);
      return row && present(row);
    },

    /**
     * Expires the offers whose time is up. It locks no captain and no order, so a stuck lock cannot keep an offer open.
     */
    async expireRunOut(now) {
      const runOut = await queries.runOut(now);
      if (!runOut.length) return 0;
      const idsOf = (offers) => offers.map(({ id }) => id);
      const excused = runOut.filter(({ sentAt, expiresAt }) => uptime.wasDown(sentAt, expiresAt));
      const expired = await queries.expire(idsOf(runOut), idsOf(excused));
      expired.forEach(tellOfEnd);
      await absences.check(expired.map(({ captainId }) => captainId));
      for (const areaId of new Set(expired.map((each) => each.areaId))) wake(areaId);
      return expired.length;
    },
  };
}
