import { createLiveBoard } from './live.js';
import { createRecords } from './records.js';

export const needs = ['db', 'clock', 'alerts', 'areas', 'captains', 'dispatch', 'orders', 'presence', 'settings'];

export function create(services) {
  const { orders } = services;
  const live = createLiveBoard(services);
  const { detail, ...records } = createRecords(services);
  return {
    routes: {
      opsGetBoardSummary: live.summary,
      opsGetBoard: ({ params }) => live.ofArea(params.id),

      opsListOrders: ({ query }) => records.listOrders(query),
      opsGetOrder: ({ params }) => orders.get(params.id).then(detail),
      opsCreateOrder: ({ body }) => orders.create(body, 'staff').then(detail),
      opsCancelOrder: ({ params, body }) => orders.cancel(params.id, 'staff', body.reason).then(detail),
      opsReleaseOrder: ({ params, body }) => orders.release(params.id, 'staff', body.reason).then(detail),
      opsReturnOrder: ({ params, body }) => orders.sendBack(params.id, 'staff', body.reason).then(detail),
      opsSettleOrder: ({ params, body }) => orders.settle(params.id, body).then(detail),

      opsListCashDifferences: ({ query }) => records.listCashDifferences(query),
      opsReleaseCashDifference: ({ params }) => records.decideCashDifference(params.id, 'released'),
      opsUpholdCashDifference: ({ params }) => records.decideCashDifference(params.id, 'upheld'),
    },
  };
}
