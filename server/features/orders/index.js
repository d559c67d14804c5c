import { createOrderService } from './service.js';

export const needs = [
  'db',
  'clock',
  'events',
  'hub',
  'eachApart',
  'alerts',
  'areas',
  'captains',
  'media',
  'notifications',
  'presence',
  'settings',
  'uptime',
  'wallet',
];
export const emits = [
  'order.noted',
  'order.reviewed',
  'order.search_stopped',
  'order.needs_review',
  'order.revised',
  'order.status_changed',
];

/**
 * `intake/` creates an order and changes its details. `moves/` holds each thing that can then be done to it.
 * `lifecycle.js` runs a move and saves the result, and `effects/` pays and tells everyone whom it concerns. `desk/` has
 * the routes of the platform and of staff.
 */
export function create(services) {
  const service = createOrderService(services);
  return {
    service,
    routes: {
      listOrders: ({ caller, query }) => service.listOwn(caller.id, query),
      getOrder: ({ caller, params }) => service.getOwn(caller.id, params.id),
      takeStep: ({ caller, params, body }) => service.takeStep(caller.id, params.id, body),
      recordCall: ({ caller, params, body }) => service.recordCall(caller.id, params.id, body),
      sayNotReady: ({ caller, params, body }) => service.sayNotReady(caller.id, params.id, body),
      handBack: ({ caller, params, body }) => service.handBack(caller.id, params.id, body),
      checkCode: ({ caller, params, body }) => service.checkCode(caller.id, params.id, body),
      acknowledgeOrder: ({ caller, params, body }) => service.acknowledge(caller.id, params.id, body),
    },
    due: [
      { name: 'watch-returns', everySeconds: 30, run: service.watchReturns },
      { name: 'watch-searches', everySeconds: 5, run: service.deadlines.watchSearches },
      { name: 'watch-silence', everySeconds: 15, run: service.deadlines.watchSilence },
    ],
  };
}
