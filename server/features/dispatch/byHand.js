import { whyUnsuited } from '@sekka/core/rules/dispatch/candidates.js';
import { boxAround, kmBetween } from '@sekka/core/rules/places/geo.js';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { longestReachKm } from '@sekka/core/rules/dispatch/matching.js';
import { storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { addSeconds } from 'date-fns/addSeconds';
import { Refusal } from '../../kernel/refusal.js';

/**
 * Lets staff offer a waiting order to a captain of their choice. Unlike dispatch, they may choose one from a
 * neighbouring area, one who has just missed the order, or one who need not leave yet.
 */
export function createByHand({ clock, settings, captains, orders }, { market, offer, withdraw }) {
  function whyNot(captain, order, km) {
    const current = settings.current();
    if (captain.availability !== 'online') return captain.availability;
    if (km === null || captain.seenAt <= addSeconds(clock.now(), -current.positionMaxAgeSeconds)) return 'silent';
    if (captain.mocked) return 'mocked';
    if (captain.offeredOrderId) return captain.offeredOrderId === order.id ? 'has_this_offer' : 'has_offer';
    return whyUnsuited(captain, order, km, current);
  }

  async function survey(id) {
    const now = clock.now();
    const [order] = await market.searchingOrder({ id, missedSince: now });
    if (!order) throw new Refusal((await orders.get(id)).closedAt ? 'order_closed' : 'order_not_waiting');

    const store = storeOf(order);
    const degrees = boxAround(store, longestReachKm(settings.current()))[3] - store.lat;
    const around = await market.captainsAround({ ...store, areaId: order.areaId, degrees, now });
    const judge = (captain, km) => ({ ...captain, km, reason: whyNot(captain, order, km) });
    return { order, around: around.map((each) => judge(each, each.lat === null ? null : kmBetween(each, store))) };
  }

  return {
    /** The nearest candidates and the nearest of the others, so that neither crowds the other off the list. */
    async listCandidates(id) {
      const { around } = await survey(id);
      const nearest = (isCandidate) =>
        around.filter(({ reason }) => !reason === isCandidate).slice(0, LIMITS.pageRows / 2);
      return { items: [...nearest(true), ...nearest(false)], nextCursor: null };
    },

    /** An offer that another captain has for the order is withdrawn. */
    offerTo: (id, captainId) =>
      captains.withLock(captainId, async () => {
        await orders.lock(id);
        if (settings.current().maintenance) throw new Refusal('no_offers_in_maintenance');
        const { order, around } = await survey(id);
        const captain = around.find((each) => each.id === captainId);
        if (!captain || captain.reason) throw new Refusal('not_a_candidate', { reason: captain?.reason });
        await withdraw({ orderId: id });
        return (await offer([{ order, captain, km: captain.km }]))[0];
      }),
  };
}
