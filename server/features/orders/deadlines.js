import { NO_CAPTAIN_FOUND } from '@sekka/core/format/reasons.js';
import { isEqual } from 'date-fns/isEqual';
import { deadlineQueries } from './deadlineQueries.js';

const BATCH = 200;

/** A search counts from when the order is ready, if that is later than its start. */
const searchedSince = ({ statusAt, readyAt }) => Math.max(statusAt, readyAt ?? 0);

/** Orders that nobody takes, orders whose captain has gone silent, and orders that are late. */
export function createDeadlines(services, lifecycle, interventions) {
  const { clock, eachApart, events, settings, alerts, presence, uptime } = services;
  const queries = deadlineQueries(services);

  async function raise(kind, { id: orderId, areaId, captainId }, now) {
    const { lat, lng } = (captainId && (await presence.positions.latest(captainId))) ?? {};
    await alerts.raise({ kind, key: `${kind}:${orderId}:${now.getTime()}`, orderId, areaId, captainId, lat, lng });
  }

  async function markStuck(order, kind, now) {
    await lifecycle.amend(order, { stuckAt: now });
    await raise(kind, order, now);
  }

  // A new ready time starts the search afresh. Otherwise an old order that is brought forward would be given up at once.
  events.on('order.revised', async ({ order, before }) => {
    if (order.status !== 'offered' || isEqual(order.readyAt ?? 0, before.readyAt ?? 0)) return;
    await lifecycle.amend(order, { statusAt: clock.now(), stuckAt: null });
    await lifecycle.clearAlerts(order);
  });

  events.on('order.status_changed', async ({ order }) => {
    if (order.lateAt && order.closedAt) await alerts.resolve(['order_late'], { orderId: order.id });
  });

  return {
    async watchSearches(now) {
      const { searchAlertMinutes, searchCancelMinutes } = settings.current();
      const alertBefore = uptime.cutoff(now, searchAlertMinutes);
      const cancelBefore = uptime.cutoff(now, searchCancelMinutes);
      const ids = await queries.overdue({ alertBefore, cancelBefore }, BATCH);
      const done = await eachApart(ids, (id) =>
        lifecycle.withOrder(id, async ({ order }) => {
          if (order.status !== 'offered' || order.goodsElsewhere) return;
          const since = searchedSince(order);
          if (since <= cancelBefore) await interventions.cancel(id, 'system', NO_CAPTAIN_FOUND);
          else if (since <= alertBefore && !order.stuckAt) await markStuck(order, 'order_unassigned', now);
        }),
      );
      return done.length;
    },

    /** The order stays with its captain, who may have paid and picked up with no signal. */
    async watchSilence(now) {
      const changed = await queries.silenceChanged(uptime.cutoff(now, settings.current().silentAlertMinutes), BATCH);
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

    /** Alerts once for an order, unless it has moved on since it was `seen`. */
    markLate: (seen, now) =>
      lifecycle.withOrder(seen.id, async ({ order }) => {
        if (order.statusCount !== seen.statusCount || order.lateAt) return;
        await lifecycle.amend(order, { lateAt: now });
        // A silent captain has an alert already.
        if (!order.stuckAt) await raise('order_late', order, now);
      }),
  };
}
