import { DAY } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import { Refusal } from '../../kernel/refusal.js';
import { setOfflineForSilence } from './messages.js';
import { positionQueries, spanQueries, trailQueries } from './queries.js';

const IDLE_BATCH = 200;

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
  const trail = trailQueries(db);

  async function move(before, availability, at = clock.now()) {
    const { id, areaId, availability: from } = before;
    if (from === availability) return before;
    const captain = await captains.update(id, { availability, availabilitySince: at, offlineAfterOrder: false });
    if (from === 'offline') {
      await positions.insert({ captainId: id, areaId, seenAt: at });
      await spans.open(id, at);
    } else if (availability === 'offline') {
      await positions.delete(id);
      await spans.close(id, at);
    }
    await events.emit('availability.changed', { captain, from });
    return captain;
  }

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

    /** The captain's positions are kept as the order's trail from here on. */
    async startDelivery(captain, orderId) {
      await move(captain, 'on_delivery');
      await trail.start(captain.id, orderId);
    },

    async finishDelivery(captain) {
      await move(captain, captain.offlineAfterOrder || captain.status !== 'approved' ? 'offline' : 'online');
      await trail.stop(captain.id);
    },

    trailOf: trail.of,
    eraseTrails: trail.erase,
    deleteOldTrails: (now) => trail.deleteBefore(new Date(now - settings.current().trailDays * DAY)),

    /** For each `{ captainId, from, to }`, the milliseconds not spent offline. `to` must not be in the future. */
    onlineMs: spans.onlineMs,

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
