import { inEgp } from '@sekka/core/rules/money.js';
import { inFull } from '../present.js';

/** Orders and cash differences as operations reads and changes them. */
export function staffRoutes({ captains, dispatch, orders, presence }) {
  async function named(records) {
    const known = await captains.byIds(records.map(({ captainId }) => captainId).filter(Boolean), ['name']);
    return records.map((record) => ({ ...record, captainName: known.get(record.captainId)?.name ?? null }));
  }
  const namedPage = async ({ items, nextCursor }) => ({ items: await named(items), nextCursor });

  async function detail(order) {
    const captain = order.captainId && (await captains.get(order.captainId));
    const difference = await orders.cashDifferences.find(order.id);
    const captainName = captain?.name ?? null;
    return {
      ...inFull(order),
      captain,
      captainName,
      captainPosition: await orders.captainPosition(order),
      cashDifference: difference ? { ...difference, captainName } : null,
      timeline: await named((await orders.timeline(order.id)).map(inEgp)),
      trips: await named(await orders.tripsOf(order)),
      offers: await named(await dispatch.offersOf(order.id)),
      trail: await presence.trailOf(order.id),
    };
  }

  async function listOrders(query) {
    const { items, nextCursor } = await orders.search(query);
    return namedPage({ items: items.map(inFull), nextCursor });
  }

  const decide = async (id, status) => (await named([await orders.cashDifferences.decide(id, status)]))[0];

  return {
    opsListOrders: ({ query }) => listOrders(query),
    opsGetOrder: ({ params }) => orders.get(params.id).then(detail),
    opsCreateOrder: ({ body }) => orders.create(body, 'staff').then(detail),
    opsCancelOrder: ({ params, body }) => orders.cancel(params.id, 'staff', body.reason).then(detail),
    async opsReleaseOrder({ params, body, note }) {
      note({ captainId: (await orders.get(params.id)).captainId });
      return orders.release(params.id, 'staff', body.reason).then(detail);
    },
    opsReturnOrder: ({ params, body }) => orders.sendBack(params.id, 'staff', body.reason).then(detail),
    opsSettleOrder: ({ params, body }) => orders.settle(params.id, body).then(detail),
    opsDecideWait: ({ params, body }) => orders.decideWait(params.id, body).then(detail),

    opsListCashDifferences: ({ query }) => orders.cashDifferences.list(query).then(namedPage),
    opsReleaseCashDifference: ({ params }) => decide(params.id, 'released'),
    opsUpholdCashDifference: ({ params }) => decide(params.id, 'upheld'),
  };
}
