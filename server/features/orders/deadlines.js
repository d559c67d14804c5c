import { addMinutes } from 'date-fns/addMinutes';
import { orderQueries } from './queries.js';

const BATCH = 200;

/** The `cancelReason` of an order that nobody took in time. */
const NO_CAPTAIN = 'no_captain_found';

/** Orders that nobody takes, and orders whose captain has gone silent. */
export function createDeadlines({ db, eachApart, settings, alerts, presence, uptime }, lifecycle, interventions) {
  const queries = orderQueries(db);

  async function markStuck(order, kind, now) {
    const { id: orderId, areaId, captainId } = order;
    const { lat, lng } = (captainId && (await presence.positions.latest(captainId))) ?? {};
    await lifecycle.amend(order, { stuckAt: now });
    await alerts.raise({ kind, key: `${kind}:${orderId}:${now.getTime()}`, orderId, areaId, captainId, lat, lng });
  }

  return {
    async watchSearches(now) {
      const { searchAlertMinutes, searchCancelMinutes } = settings.current();
      const alertBefore = addMinutes(now, -searchAlertMinutes);
      const cancelBefore = addMinutes(now, -searchCancelMinutes);
      const ids = await queries.overdue({ alertBefore, cancelBefore }, BATCH);
      const done = await eachApart(ids, (id) =>
        lifecycle.withOrder(id, async ({ order }) => {
          if (order.status !== 'offered') return;
          if (order.statusAt <= cancelBefore) await interventions.cancel(id, 'system', NO_CAPTAIN);
          else if (order.statusAt <= alertBefore && !order.stuckAt) await markStuck(order, 'order_unassigned', now);
        }),
      );
      return done.length;
    },

    /** The order stays with its captain, who may have paid and picked up with no signal. */
    async watchSilence(now) {
      const cutoff = uptime.cutoff(now, settings.current().silentAlertMinutes);
      const changed = await queries.silenceChanged(presence.positions.view(), cutoff, BATCH);
      const done = await eachApart(changed, (seen) =>
        lifecycle.withOrder(seen.id, async ({ order }) => {
          if (order.statusCount !== seen.statusCount || Boolean(order.stuckAt) !== Boolean(seen.stuckAt)) return;
          if (!order.stuckAt) return markStuck(order, 'order_silent', now);
          await lifecycle.amend(order, { stuckAt: null });
          await lifecycle.clearAlerts(order);
        }),
      );
      return done.length;
    },
  };
}
