import { isActive } from '@sekka/core/rules/orderSteps.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { createCashDifferences } from './cashDifferences.js';
import { createDeadlines } from './deadlines.js';
import { createIntake } from './intake.js';
import { createInterventions } from './interventions.js';
import { createLifecycle } from './lifecycle.js';
import { asOffered, forCaptain, inFull } from './present.js';
import { cashQueries, eventQueries, orderQueries } from './queries.js';
import { searchFor } from './search.js';
import { createSteps } from './steps.js';

/** What is meant for a captain (`getOwn`, `listOwn`, `activeFor`, steps) is in the API's shape; the rest gives rows. */
export function createOrderService(services) {
  const { db, events, presence } = services;
  const queries = orderQueries(db);
  const timeline = eventQueries(db);
  const lifecycle = createLifecycle(services);
  const interventions = createInterventions(services, lifecycle);
  const cashDifferences = createCashDifferences(services, lifecycle);
  const steps = createSteps(services, lifecycle, cashDifferences);

  events.on('captain.erasure_checking', async ({ captain }) => {
    if (await queries.activeOf(captain.id)) throw new Refusal('captain_on_delivery');
  });
  events.on('captain.erasing', async ({ captain: { id: captainId } }) => {
    await queries.erasePhotos(captainId);
    await timeline.erase(captainId);
    await cashQueries(db).update({ captainId }, { note: null });
    await presence.eraseTrails(captainId, timeline.ordersHeldBy(captainId));
  });

  return {
    ...interventions,
    cashDifferences,
    deadlines: createDeadlines(services, lifecycle, interventions),
    create: createIntake(services, lifecycle),
    lock: lifecycle.lock,
    assign: lifecycle.assign,
    takeStep: steps.take,
    recordCall: steps.recordCall,
    setShiftBooking: (id, shiftBookingId) => queries.update(id, { shiftBookingId }),

    /** Subqueries for another feature to join: all orders, those not closed, and those with no captain yet. */
    view: queries.all,
    openView: queries.open,
    searchingView: queries.searching,
    present: { asOffered, inFull },

    get: async (id) => found(await queries.find({ id })),
    byIds: async (ids) => new Map((await queries.many(ids)).map((order) => [order.id, order])),
    search: ({ q, cursor, limit, ...filters }) => queries.list({ ...filters, ...searchFor(q) }, { cursor, limit }),
    timeline: (orderId) => timeline.list({ orderId }),
    captainPosition: async (order) => (isActive(order) && (await presence.positions.latest(order.captainId))) || null,

    getOwn: steps.getOwn,
    listOwn: (captainId, paging) => queries.list({ captainId }, paging, forCaptain),

    async activeFor(captainId) {
      const order = await queries.activeOf(captainId);
      return order && forCaptain(order);
    },
  };
}
