import { inEgp } from '@sekka/core/rules/money.js';
import { withCaptainNames } from './names.js';

/** Orders and cash differences as operations reads them. */
export function createRecords({ captains, dispatch, orders, presence }) {
  const named = (records) => withCaptainNames(captains, records);

  return {
    async detail(order) {
      const captain = order.captainId && (await captains.get(order.captainId));
      const difference = await orders.cashDifferences.find(order.id);
      const captainName = captain?.name ?? null;
      return {
        ...orders.present.inFull(order),
        captain,
        captainName,
        captainPosition: await orders.captainPosition(order),
        cashDifference: difference ? { ...difference, captainName } : null,
        timeline: await named((await orders.timeline(order.id)).map(inEgp)),
        offers: await named(await dispatch.offersOf(order.id)),
        trail: await presence.trailOf(order.id),
      };
    },

    async listOrders(query) {
      const { items, nextCursor } = await orders.search(query);
      return { items: await named(items.map(orders.present.inFull)), nextCursor };
    },

    async listCashDifferences(query) {
      const { items, nextCursor } = await orders.cashDifferences.list(query);
      return { items: await named(items), nextCursor };
    },

    decideCashDifference: async (id, status) => (await named([await orders.cashDifferences.decide(id, status)]))[0],
  };
}
