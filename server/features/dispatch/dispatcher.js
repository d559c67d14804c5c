import { longestNoticeMinutes, matchOrders } from '@sekka/core/rules/dispatch/matching.js';
import { dropOf, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { expectedTimes } from '@sekka/core/rules/orders/orderTimes.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { coalesce } from '../../kernel/coalesce.js';

const SHORTLIST = 5;
const MOST_PASSES = 3;
/** An area whose orders are all still being prepared is looked at this often. Their offers have minutes to spare. */
const UNHURRIED_MS = 10 * SECOND;
const EVERY_CAPTAIN = { lat: 0, lng: 0, limit: null };

/** Decides who is offered what. All that it acts on is in the database, so any process may run it, or die, at any time. */
export function createDispatcher({ db, clock, eachApart, settings, uptime }, { market, offer, congestion }) {
  /** By area, the new orders that its next run has to look at. Null stands for all of its orders. */
  const wanted = new Map();
  const sweptAt = new Map();

  function limitsAt(now) {
    const current = settings.current();
    return {
      now,
      searchedSince: uptime.cutoff(now, current.searchCancelMinutes),
      readyBy: addMinutes(now, longestNoticeMinutes(current)),
      missedSince: addMinutes(now, -current.reofferMinutes),
      seenSince: addSeconds(now, -current.positionMaxAgeSeconds),
    };
  }

  function atEndOfDelivery({ delivery, ...captain }, now) {
    const { freeAt, atDoor } = expectedTimes(delivery, { ...captain, position: captain }, settings.current(), now);
    return { ...captain, ...(atDoor ? dropOf(delivery) : storeOf(delivery)), freeAt };
  }

  /** `lost` holds the matches that an earlier pass lost to another transaction. */
  async function match(areaId, newOrders, lost) {
    const now = clock.now();
    const scope = { ...limitsAt(now), areaId, orderIds: newOrders?.map(({ id }) => id) ?? null };

    async function among(shortlist) {
      const { orders, captains: free } = await market.read({ ...scope, ...shortlist });
      for (const { order, captain } of lost) orders.find(({ id }) => id === order.id)?.passedBy.push(captain.id);
      const busy = orders.some(({ readyAt }) => readyAt) ? await market.busyCaptains(scope) : [];
      const captains = [...free, ...busy.map((captain) => atEndOfDelivery(captain, now))];
      const matches = matchOrders({ orders, captains, settings: settings.current(), now });
      return !matches.length && free.length === shortlist.limit ? among(EVERY_CAPTAIN) : matches;
    }

    // A lone order nearly always goes to one of the first few in line, so the rest are read only when it does not.
    const isLone = newOrders?.length === 1 && !newOrders[0].readyAt;
    return among(isLone ? { ...storeOf(newOrders[0]), limit: SHORTLIST } : EVERY_CAPTAIN);
  }

  const run = coalesce(async (areaId) => {
    const newOrders = wanted.get(areaId);
    wanted.delete(areaId);
    const lost = [];
    for (let pass = 0; pass < MOST_PASSES && !settings.current().maintenance && !congestion.isBehind(); pass++) {
      const matches = await match(areaId, newOrders, lost);
      const offered = new Set((matches.length ? await offer(matches) : []).map(({ orderId }) => orderId));
      if (offered.size === matches.length) return;
      lost.push(...matches.filter(({ order }) => !offered.has(order.id)));
    }
  });

  /** The orders that already wait suit none of the free captains, so a `newOrder` is matched without reading them. */
  function serve(areaId, newOrder) {
    const earlier = wanted.get(areaId);
    wanted.set(areaId, newOrder && earlier !== null ? [...(earlier ?? []), newOrder] : null);
    return run(areaId);
  }

  return {
    /** Has an area, or only a new order in it, served as soon as the present transaction commits. */
    wake: (areaId, newOrder) => db.afterCommit(() => serve(areaId, newOrder)),

    /** Looks for matches that no event announces: when an order falls due, maintenance ends, or a process has died. */
    async sweep(now) {
      const isDue = ({ areaId, isUrgent }) => isUrgent || now - (sweptAt.get(areaId) ?? 0) >= UNHURRIED_MS;
      await eachApart((await market.areasWaiting(limitsAt(now))).filter(isDue), ({ areaId }) => {
        sweptAt.set(areaId, now);
        return serve(areaId);
      });
    },
  };
}
