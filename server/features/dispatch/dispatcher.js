import { matchOrders } from '@sekka/core/rules/matching.js';
import { storeOf } from '@sekka/core/rules/orderSteps.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { coalesce } from '../../kernel/coalesce.js';
import { matchQueries } from './queries.js';

const SHORTLIST = 5;
const MOST_LOST_ROUNDS = 3;
const OFFERS_A_ROUND = 25;
const MOST_QUEUED_QUERIES = 100;

/** Decides who is offered what. It keeps nothing between runs, so any process may run it, or die, at any time. */
export function createDispatcher(services, send) {
  const { db, clock, eachApart, metrics, settings } = services;
  const queries = matchQueries(services);
  const latency = metrics.histogram('offer_latency_seconds', 'From an order being posted to its first offer');
  metrics.gauge('waiting_orders', 'Orders that no captain has accepted yet', queries.searchingCount);

  const searchStart = (now) => addMinutes(now, -settings.current().searchCancelMinutes);

  /** A lone order nearly always goes to one of the first few in line, so the rest are read only when it does not. */
  async function match(areaId, orders, now) {
    const seenSince = addSeconds(now, -settings.current().positionMaxAgeSeconds);
    async function among(limit) {
      const captains = await queries.freeCaptains({ areaId, now, seenSince, near: storeOf(orders[0]), limit });
      const matches = matchOrders({ orders, captains, settings: settings.current(), now });
      return !matches.length && captains.length === limit ? among(null) : matches;
    }
    return among(orders.length === 1 ? SHORTLIST : null);
  }

  async function waitingIn(areaId, now, lost) {
    const missedSince = addMinutes(now, -settings.current().reofferMinutes);
    const orders = await queries.waitingOrders({ areaId, since: searchStart(now), missedSince });
    for (const { order, captain } of lost) orders.find(({ id }) => id === order.id)?.passedBy.push(captain.id);
    return orders;
  }

  /** Gives the matches that were lost to another transaction. */
  async function offer(areaId, matches) {
    const { commissionPct, offerSeconds } = settings.current();
    const sentAt = clock.now();
    const expiresAt = addSeconds(sentAt, offerSeconds);
    const offers = await queries.insertOffers(matches, { areaId, commissionPct, sentAt, expiresAt });
    await send(offers);
    const offered = new Set(offers.map(({ orderId }) => orderId));
    for (const { order } of matches) {
      if (offered.has(order.id) && !order.offeredBefore) latency.observe((clock.now() - order.createdAt) / SECOND);
    }
    return matches.filter(({ order }) => !offered.has(order.id));
  }

  /**
   * A process that is behind makes no offers until it has caught up. Their answers would wait in its queue until they
   * had expired, and each expiry would bring another offer.
   */
  const mayOffer = () => !settings.current().maintenance && db.queueLength() <= MOST_QUEUED_QUERIES;

  const serve = coalesce(async (areaId) => {
    const lost = [];
    for (let lostRounds = 0; lostRounds < MOST_LOST_ROUNDS && mayOffer();) {
      const now = clock.now();
      const orders = await waitingIn(areaId, now, lost);
      const matches = orders.length ? await match(areaId, orders, now) : [];
      const lostNow = matches.length ? await offer(areaId, matches.slice(0, OFFERS_A_ROUND)) : [];
      if (lostNow.length) lostRounds++;
      else if (matches.length <= OFFERS_A_ROUND) return;
      lost.push(...lostNow);
    }
  });

  return {
    /** Has an area served as soon as the present transaction commits. */
    wake: (areaId) => db.afterCommit(() => serve(areaId)),

    /** For what no event announces: a wait that has passed, the end of maintenance, a process that died. */
    async sweep(now) {
      await eachApart(await queries.areasWaiting(searchStart(now)), serve);
    },
  };
}
