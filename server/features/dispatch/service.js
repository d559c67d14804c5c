import { Refusal, found } from '../../kernel/refusal.js';
import { RESYNC } from '../../realtime/bus.js';
import { createDispatcher } from './dispatcher.js';
import { setOfflineForMisses } from './messages.js';
import { offerQueries } from './queries.js';

const BATCH = 200;

/** An offer, from being sent to being answered, missed or withdrawn. */
export function createDispatchService(services) {
  const { db, clock, bus, eachApart, events, hub, settings, captains, notifications, orders, presence } = services;
  const queries = offerQueries(db);
  const { wake, sweep } = createDispatcher(services, send);

  async function withOrders(offers) {
    const rows = await orders.byIds(offers.map(({ orderId }) => orderId));
    const orderOf = ({ orderId, commissionPct }) => orders.present.asOffered(rows.get(orderId), commissionPct);
    return offers.map((offer) => ({ ...offer, order: orderOf(offer) }));
  }

  async function send(offers) {
    for (const offer of await withOrders(offers)) {
      hub.toCaptain(offer.captainId, 'offer', offer);
      bus.publish('offer.sent', offer.captainId);
    }
  }

  async function expire(where, areaId, { missed }) {
    const offer = await queries.expire(where, missed);
    if (!offer) return false;
    hub.toCaptain(offer.captainId, 'offer_expired', offer);
    captains.announce(offer.captainId);
    wake(areaId);
    return true;
  }
  const withdraw = (where, areaId) => expire(where, areaId, { missed: false });

  /** Going online, a break and a delivery each start the count again. */
  async function checkStillThere(captain) {
    const { id: captainId, availabilitySince } = captain;
    const { missedOffersLimit } = settings.current();
    const outcomes = await queries.lastOutcomes(captainId, availabilitySince, missedOffersLimit);
    if (outcomes.filter(Boolean).length < missedOffersLimit) return;
    await presence.stopWorking(captain);
    await notifications.send({ captainId, kind: 'system', text: setOfflineForMisses, link: { to: 'home' } });
  }

  events.on('order.status_changed', async ({ order, from }) => {
    if (order.status === 'offered') wake(order.areaId);
    else if (order.status === 'cancelled' && from === 'offered') await withdraw({ orderId: order.id }, order.areaId);
  });
  events.on('availability.changed', async ({ captain, from }) => {
    if (captain.availability === 'online') wake(captain.areaId);
    else if (from === 'online') await withdraw({ captainId: captain.id }, captain.areaId);
  });
  events.on('captain.area_changing', async ({ captain, areaId }) => {
    if (captain.availability !== 'online') return;
    await withdraw({ captainId: captain.id }, captain.areaId);
    wake(areaId);
  });
  events.on('positions.resumed', ({ areaIds }) => areaIds.forEach(wake));

  bus.subscribe(RESYNC, async () => {
    const here = (await queries.pending()).filter(({ captainId }) => hub.local.hasCaptain(captainId));
    for (const offer of await withOrders(here)) hub.local.toCaptain(offer.captainId, 'offer', offer);
  });

  return {
    sweep,
    offersOf: queries.ofOrder,
    /** A subquery of the offers that were declined or not answered in time. */
    passedView: queries.passed,

    /** A process may have died between storing an offer and sending it. Phones know a repeat by its id. */
    resendPending: async () => send(await queries.pending().where('expiresAt', '>', clock.now())),

    async pendingFor(captainId) {
      const offer = await queries.pendingFor(captainId);
      return offer && (await withOrders([offer]))[0];
    },

    /** The time at which the answer arrived decides, however long its locks then take. A repeat changes nothing. */
    answer: (captainId, id, response, now = clock.now()) =>
      captains.withLock(captainId, async (captain) => {
        const before = found(await queries.find({ id, captainId }));
        if (before.response !== response) {
          if (['accepted', 'declined'].includes(before.response)) throw new Refusal('offer_answered');
          const order = await orders.lock(before.orderId);
          if (!(await queries.answer(id, response, now))) throw new Refusal('offer_expired');
          if (response === 'accepted') await orders.assign(order, captain, before.commissionPct);
          else {
            captains.announce(captainId);
            wake(order.areaId);
          }
        }
        const offer = { ...before, response };
        if (response === 'declined') return (await withOrders([offer]))[0];
        return { ...offer, order: await orders.getOwn(captainId, offer.orderId) };
      }),

    async expireRunOut(now) {
      const runOut = await queries.runOut(now, BATCH);
      const done = await eachApart(runOut, ({ id, captainId }) =>
        captains.withLock(captainId, async (captain) => {
          if (await expire({ id }, captain.areaId, { missed: true })) await checkStillThere(captain);
        }),
      );
      return done.length;
    },
  };
}
