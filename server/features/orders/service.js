import { isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { found } from '../../kernel/refusal.js';
import { createAtStore } from './moves/atStore.js';
import { createCashDifferences } from './cashDifferences.js';
import { createDeadlines } from './deadlines.js';
import { createIntake } from './intake/intake.js';
import { createInterventions } from './moves/interventions.js';
import { createLifecycle } from './lifecycle.js';
import { asOffered, inFull } from './present.js';
import { eventQueries, orderQueries } from './queries.js';
import { createRevising } from './intake/revise.js';
import { settle } from './moves/settlement.js';
import { createSteps } from './moves/steps.js';
import { createTrips } from './trips.js';

/** Functions that answer a captain give the order in the API's shape. All the others give database rows. */
export function createOrderService(services) {
  const { db, clock, events, presence, settings } = services;
  const queries = orderQueries(db);
  const timeline = eventQueries(db);
  const lifecycle = createLifecycle(services);
  const interventions = createInterventions(services, lifecycle);

  events.on('positions.mocked', async ({ orderIds }) => {
    if (!orderIds.length) return;
    (await queries.flag(orderIds, 'mocked_location', { at: clock.now() })).forEach(lifecycle.tellStaff);
  });

  return {
    ...interventions,
    ...createSteps(services, lifecycle),
    ...createAtStore(services, lifecycle),
    ...createTrips(services),
    cashDifferences: createCashDifferences(services, lifecycle),
    deadlines: createDeadlines(services, lifecycle, interventions),
    create: createIntake(services, lifecycle),
    revise: createRevising(services, lifecycle),
    lock: lifecycle.lock,
    assign: lifecycle.assign,

    async settle(id, decision) {
      const move = (facts, now) => settle(facts, decision, { now, settings: settings.current() });
      return (await lifecycle.change(id, move)).order;
    },

    /** Subqueries for another feature to join: all orders, those not closed, and those that are looking for a captain. */
    ...queries.views,
    /** Reads one order inside the caller's own query, to be handed to `assign` or `present`. See `db.rowAt`. */
    rowAt: queries.rowAt,
    present: { asOffered, inFull },

    get: async (id) => found(await queries.find({ id })),
    byIds: async (ids) => new Map((await queries.many(ids)).map((order) => [order.id, order])),
    timeline: (orderId) => timeline.list({ orderId }),
    captainPosition: async (order) => (isActive(order) && (await presence.positions.latest(order.captainId))) || null,
  };
}
