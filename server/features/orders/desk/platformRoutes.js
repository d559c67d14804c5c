import { found } from '../../../kernel/refusal.js';
import { inFull } from '../present.js';

export function platformRoutes({ media, orders, tracking }, list) {
  const present = (order) => ({ ...inFull(order), trackingUrl: tracking.urlOf(order) });
  const withProgress = async (order) => ({ ...present(order), ...(await tracking.progressOf(order)) });

  return {
    platformCreateOrder: ({ body }) => orders.create(body, 'platform').then(present),
    platformGetOrder: ({ params }) => orders.get(params.id).then(withProgress),
    platformCancelOrder: ({ params, body }) => orders.cancel(params.id, 'platform', body.reason).then(present),
    platformChangeOrder: async ({ params, body }) => present((await orders.revise(params.id, body, 'platform')).order),

    async platformListOrders({ query }) {
      const { items, nextCursor } = await list(query);
      return { items: items.map(present), nextCursor };
    },

    async platformGetOrderPhoto({ params }) {
      const order = await orders.get(params.id);
      return media.readOwn(order.captainId, found(order[`${params.kind}PhotoKey`]));
    },
  };
}
