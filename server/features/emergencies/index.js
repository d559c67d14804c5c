export const needs = ['captains', 'orders', 'support'];

export function create({ captains, orders, support }) {
  /** A call for help is never refused over the order that it names. */
  async function orderOf(captainId, orderId) {
    const unlessUnknown = (error) => (error.code === 'not_found' ? null : Promise.reject(error));
    const named = orderId && (await orders.getOwn(captainId, orderId).catch(unlessUnknown));
    return named ?? orders.activeFor(captainId);
  }

  const raise = (captainId, { orderId, ...circumstances }) =>
    captains.withAccount(captainId, async (captain) => {
      const order = await orderOf(captainId, orderId);
      const ticket = { ...circumstances, category: 'emergency', orderId: order?.id, about: { order } };
      return support.openTicket(captain, ticket);
    });

  return { routes: { raiseEmergency: ({ caller, body }) => raise(caller.id, body) } };
}
