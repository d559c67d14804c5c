import { randomUUID } from 'node:crypto';
import { ridingBackUntil } from '@sekka/core/rules/shifts/guarantee.js';
import { kmOutside } from '@sekka/core/rules/places/areaShape.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { clamp } from 'date-fns/clamp';
import { max } from 'date-fns/max';
import { createOutlines } from './outlines.js';
import { withTimes } from './present.js';
import { attendanceQueries } from './progressQueries.js';

export const WATCH_SECONDS = 30;

/**
 * Keeps count of the time that checked-in captains are absent. Going offline and coming back are recorded as they
 * happen. One process looks at where they are twice a minute, so that a position itself costs nothing more.
 */
export function createAttendance(services, tell) {
  const { bus, events, eachApart, settings, uptime } = services;
  const queries = attendanceQueries(services);
  const { polygonOf, insides } = createOutlines(services);

  const ownId = randomUUID();
  let othersLookedAt = 0;
  bus.subscribe('attendance.watched', ({ by, at }) => by !== ownId && (othersLookedAt = at));

  /** The part of a stretch that counts against a booking: within its shift, and while a server was listening. */
  const missedMs = (booking, from, to) =>
    uptime.listenedMs(clamp(from, withTimes(booking)), clamp(to, withTimes(booking)));

  const absentMsAt = (booking, now) =>
    booking.absentMs + (booking.absence ? missedMs(booking, booking.absenceChangedAt, now) : 0);

  /** Why a captain, who is given with their latest position, is absent now, and since when that has been known. */
  async function judge(captain, polygon, now) {
    const { captainId, availability, availabilitySince, vehicleType, lat, seenAt, mocked } = captain;
    if (availability === 'offline') return { absence: 'offline', since: availabilitySince };
    if (lat == null) return { absence: null, since: availabilitySince };
    const since = max([seenAt, availabilitySince]);
    if (mocked) return { absence: 'mocked', since };
    const marginKm = settings.current().areaMarginMeters / 1000;
    if (availability === 'on_delivery' || kmOutside(polygon, captain) <= marginKm) return { absence: null, since };

    const trip = await queries.lastTrip(captainId);
    const backBy = trip && ridingBackUntil({ ...trip, vehicleType, km: kmOutside(polygon, trip) }, settings.current());
    return backBy > now ? { absence: null, since } : { absence: 'outside', since: max([since, backBy ?? 0]) };
  }

  /** Records a change of absence and gives the booking. If another process changed it first, the next check decides. */
  async function record(booking, { absence, since }) {
    if (absence === booking.absence) return booking;
    const at = max([since, booking.absenceChangedAt ?? booking.checkedInAt]);
    const changes = { absence, absenceChangedAt: at, absentMs: absentMsAt(booking, at) };
    await queries.changeAbsence(booking, changes);
    await tell([booking]);
    return { ...booking, ...changes };
  }

  events.on('availability.changed', async ({ captain, before, lastPosition }) => {
    const { id: captainId, availability, availabilitySince: since, priorityUntil } = captain;
    if (![availability, before.availability].includes('offline') || !(priorityUntil > since)) return;
    // Going offline erases the position, so it gets its last look here.
    const untilThen =
      lastPosition && (await judge({ ...before, ...lastPosition }, await polygonOf(before.areaId), since));
    for (const booking of await queries.lockWatched(captainId)) {
      const upToDate = untilThen ? await record(booking, untilThen) : booking;
      await record(upToDate, { absence: availability === 'offline' ? 'offline' : null, since });
    }
  });

  return {
    missedMs,
    absentMsAt,

    async watch(now) {
      if (now - othersLookedAt < WATCH_SECONDS * SECOND) return;
      bus.publishSoon('attendance.watched', { by: ownId, at: now.getTime() });
      const changed = [];
      for (const booking of await queries.inDoubt(insides())) {
        const verdict = await judge(booking, await polygonOf(booking.areaId), now);
        if (verdict.absence !== booking.absence) changed.push({ booking, verdict });
      }
      await eachApart(changed, ({ booking, verdict }) => record(booking, verdict));
    },
  };
}
