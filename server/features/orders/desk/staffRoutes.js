import { inEgp } from '@sekka/core/rules/money.js';
import { createStaffView } from './staffView.js';

/** Orders and cash differences as operations reads and changes them. */
export function staffRoutes(services, list) {
  const { orders } = services;
  const { named, summary, detail } = createStaffView(services);
  const inDetail = (act) => async (call) => detail(await act(call), call.caller);
  const namedPage = async ({ items, nextCursor }) => ({ items: await named(items), nextCursor });
  const decide = async (id, status) => (await named([await orders.cashDifferences.decide(id, status)]))[0];

  return {
    async opsListOrders({ query, caller }) {
      const { items, nextCursor } = await list(query);
      return namedPage({ items: items.map((order) => summary(order, caller)), nextCursor });
    },
    opsGetOrder: inDetail(({ params }) => orders.get(params.id)),
    opsCreateOrder: inDetail(({ body }) => orders.create(body, 'staff')),
    opsChangeOrder: inDetail(async ({ params, body, note }) => {
      const { order, change } = await orders.revise(params.id, body, 'staff');
      // The audit log drops the customer's values, so the names of the changed fields are noted as well.
      if (change) note({ changed: Object.keys(inEgp(change.to)), was: inEgp({ ...change.from, hasCode: undefined }) });
      return order;
    }),
    opsCancelOrder: inDetail(({ params, body }) => orders.cancel(params.id, 'staff', body.reason)),
    opsReleaseOrder: inDetail(async ({ params, body, note }) => {
      note({ captainId: (await orders.get(params.id)).captainId });
      return orders.release(params.id, 'staff', body.reason);
    }),
    opsReturnOrder: inDetail(({ params, body }) => orders.sendBack(params.id, 'staff', body.reason)),
    opsSettleOrder: inDetail(({ params, body }) => orders.settle(params.id, body)),
    opsDecideWait: inDetail(({ params, body }) => orders.decideWait(params.id, body)),

    opsListCashDifferences: ({ query }) => orders.cashDifferences.list(query).then(namedPage),
    opsReleaseCashDifference: ({ params }) => decide(params.id, 'released'),
    opsUpholdCashDifference: ({ params }) => decide(params.id, 'upheld'),
  };
}
