import { isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { asSeenOn, tripIn } from '@sekka/core/rules/orders/trips.js';
import { addMinutes } from 'date-fns/addMinutes';
import { cairo } from '../../kernel/cairo.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { forCaptain, statusTimes, tripForStaff } from './present.js';
import { cashQueries, eventQueries } from './queries.js';
import { tripQueries } from './tripQueries.js';

// The state is sent with every change, so it holds only the latest few. Older news follows as these are acknowledged.
const MOST_NEWS = 5;

const asSeen = ({ formerTrip, ...order }) => asSeenOn(order, formerTrip ?? order);

/** Reads trips for their captains and for staff, and looks after those that are left unfinished. */
export function createTrips({ db, events, alerts, presence, settings }) {
  const queries = tripQueries(db);
  const timeline = eventQueries(db);

  /** The `order` to work on, and the other orders with `news`. A captain's own open order comes before a return. */
  async function currentFor(captainId) {
    const seen = (await queries.current(captainId)).map(asSeen).sort((a, b) => a.acceptedAt - b.acceptedAt);
    const inHand = seen.filter(isActive);
    const order = inHand.find(({ strayGoodsAt }) => !strayGoodsAt) ?? inHand[0];
    const news = seen.filter((other) => other !== order && other.news).slice(-MOST_NEWS);
    return { order: order ? forCaptain(order) : null, news: news.map(forCaptain) };
  }

  events.on('captain.erasure_checking', async ({ captain: { id } }) => {
    if ((await currentFor(id)).order) throw new Refusal('captain_on_delivery');
    if (await queries.anyUnsettled(id)) throw new Refusal('order_unsettled');
  });
  events.on('captain.erasing', async ({ captain: { id: captainId } }) => {
    await queries.erase(captainId);
    await timeline.erase(captainId);
    await cashQueries(db).update({ captainId }, { note: null });
    await presence.eraseTrails(captainId, timeline.ordersAcceptedBy(captainId));
  });

  return {
    currentFor,
    activeFor: async (captainId) => (await currentFor(captainId)).order ?? undefined,

    /**
     * A subquery with a row for each trip: `orderId`, `captainId`, `shiftBookingId`, `acceptedAt`, `closedAt` (null
     * while it is in hand), `paidAs`, `earnedPiastres`, `dropLat`, `dropLng` and `passed`, which marks a hand-back that
     * counts as a passed offer.
     */
    tripsView: queries.view,

    /** The `closedAt` of each order that a captain delivered or returned in `[from, to)`. */
    finishedBetween: queries.finishedBetween,

    async getOwn(captainId, id) {
      const order = forCaptain(asSeen(found((await queries.many(captainId, [id]))[0])));
      const times = statusTimes(await timeline.list({ orderId: id, captainId }));
      // An order that came back to its captain was not cancelled after all.
      return { ...order, timeline: times.filter(({ status }) => status !== 'cancelled' || order.cancelledAt) };
    },

    async listOwn(captainId, { from, to, ...paging }) {
      const range = { from: from && cairo.rangeOf(from)[0], to: to && cairo.rangeOf(to)[1] };
      const { items: ids, nextCursor } = await queries.list(captainId, range, paging);
      const rows = new Map((await queries.many(captainId, ids)).map((row) => [row.id, row]));
      return { items: ids.map((id) => forCaptain(asSeen(rows.get(id)))), nextCursor };
    },

    /** An order's trips for staff, oldest first. */
    async tripsOf(order) {
      const trips = [...(await queries.formerOf(order.id)), ...(order.captainId ? [tripIn(order)] : [])];
      trips.sort((a, b) => a.acceptedAt - b.acceptedAt);
      return trips.map((trip) => tripForStaff({ order, trips }, trip));
    },

    async watchReturns(now) {
      const overdue = await queries.overdueReturns(addMinutes(now, -settings.current().returnAlertMinutes));
      for (const { strayGoodsAt, ...about } of overdue) {
        const key = `order_not_returned:${about.orderId}:${strayGoodsAt.getTime()}`;
        await alerts.raise({ ...about, kind: 'order_not_returned', key });
      }
    },
  };
}
