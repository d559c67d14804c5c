import { DAY } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { Refusal } from '../../kernel/refusal.js';
import { setOfflineForSilence } from './messages.js';
import { deliveryWrites, positionQueries, trailQueries } from './queries.js';
import { spanQueries } from './spanQueries.js';

const IDLE_BATCH = 200;
const SPAN_BATCH = 2000;

function checkMayWork({ status, trainingPassed }) {
  if (status === 'suspended') throw new Refusal('suspended');
  if (status !== 'approved') throw new Refusal('not_approved');
  if (!trainingPassed) throw new Refusal('training_required');
}

/** Availability. A function that takes a `captain` expects the row that `captains.withLock` gave. */
export function createPresenceService({
  db,
  clock,
  eachApart,
  events,
  settings,
  areas,
  captains,
  notifications,
  uptime,
}) {
  const positions = positionQueries(db);
  const spans = spanQueries(db);
  const deliveries = deliveryWrites(db);
  const trail = trailQueries(db);

  /** Listeners of `availability.changed` get the row as it was `before`, and on going offline the `lastPosition`. */
  async function tellOfChange(before, captain, lastPosition) {
    await events.emit('availability.changed', { captain, from: before.availability, before, lastPosition });
    return captain;
  }

  async function move(before, availability, at = clock.now()) {
    const { id, areaId, availability: from } = before;
    if (from === availability) return before;
    const captain = await captains.update(id, { availability, availabilitySince: at, offlineAfterOrder: false });
    if (availability === 'offline') {
      await spans.close(id, at);
      return tellOfChange(before, captain, await positions.delete(id));
    }
    if (from === 'offline') {
      await positions.insert({ captainId: id, areaId, seenAt: at });
      await spans.open(id, areaId, at);
    }
    return tellOfChange(before, captain);
  }

  async function changeDelivery(before, orderId) {
    const changes = {
      availability: orderId ? 'on_delivery' : 'online',
      availabilitySince: clock.now(),
      offlineAfterOrder: false,
    };
    await captains.updateWithCommit(before.id, changes);
    await deliveries.setOrder(before.id, orderId);
    return tellOfChange(before, { ...before, ...changes });
  }

  events.on('captain.area_changing', async ({ captain, areaId }) => {
    if (captain.availability === 'offline') return;
    const now = clock.now();
    await positions.setArea(captain.id, areaId);
    await spans.close(captain.id, now);
    await spans.open(captain.id, areaId, now);
  });

  async function goOnline(captain) {
    if (captain.availability === 'on_delivery') return captain;
    checkMayWork(captain);
    if (!(await areas.get(captain.areaId)).open) throw new Refusal('area_closed');
    return move(captain, 'online');
  }

  function goOffline(captain) {
    if (captain.availability === 'on_delivery') throw new Refusal('on_delivery');
    return move(captain, 'offline');
  }

  return {
    checkMayWork,
    move,
    set: (captainId, availability) => captains.withLock(captainId, availability === 'online' ? goOnline : goOffline),

    /** Offline now, or after the order in hand. */
    stopWorking: (captain) =>
      captain.availability === 'on_delivery'
        ? captains.update(captain.id, { offlineAfterOrder: true })
        : move(captain, 'offline'),

    /**
     * The captain's positions are kept as the order's trail from here on. Like `move`, these two give the new row. The
     * caller announces it together with the order.
     */
    async startDelivery(captain, orderId) {
      await deliveries.beginTrail(captain.id, orderId);
      return changeDelivery(captain, orderId);
    },

    finishDelivery: (captain) =>
      captain.offlineAfterOrder || captain.status !== 'approved'
        ? move(captain, 'offline')
        : changeDelivery(captain, null),

    trailOf: trail.of,
    eraseTrails: trail.erase,
    eraseTrailsOf: trail.eraseOf,
    deleteOldTrails: (now) => trail.deleteBefore(new Date(now - settings.current().trailDays * DAY)),

    /** For each `{ captainId, from, to }`, the milliseconds not spent offline. `to` must not be in the future. */
    onlineMs: spans.onlineMs,

    /** Subqueries of the seconds not spent offline, by Cairo date. They are up to ten minutes behind. */
    onlineTime: spans.sums,

    sumOnlineTime: (now) =>
      db.transaction(async () => {
        await db.lock('online-time');
        return spans.addToSums(areas.view(), startOfMinute(now), SPAN_BATCH);
      }),

    async setIdleOffline(now) {
      const { idleMinutes } = settings.current();
      const cutoff = uptime.cutoff(now, idleMinutes);
      const idle = await positions.idle(captains.view(), cutoff, IDLE_BATCH);
      const done = await eachApart(idle, ({ captainId, idleSince }) =>
        captains.withLock(captainId, async (captain) => {
          if (captain.availability !== 'online' || captain.availabilitySince > cutoff) return;
          await move(captain, 'offline', uptime.wasDown(idleSince, now) ? now : addMinutes(idleSince, idleMinutes));
          await notifications.send({ captainId, kind: 'system', text: setOfflineForSilence, link: { to: 'home' } });
        }),
      );
      return done.length;
    },
  };
}
