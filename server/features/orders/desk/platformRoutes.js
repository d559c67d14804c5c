import { inFull } from '../present.js';

export function platformRoutes({ orders }) {
  const withPosition = async (order) => ({ ...inFull(order), captainPosition: await orders.captainPosition(order) });

  return {
    platformCreateOrder: ({ body }) => orders.create(body, 'platform').then(inFull),
    platformGetOrder: ({ params }) => orders.get(params.id).then(withPosition),
    platformCancelOrder: ({ params, body }) => orders.cancel(params.id, 'platform', body.reason).then(inFull),
  };
}
