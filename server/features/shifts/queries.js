import { DAY } from '@sekka/core/rules/time.js';
import { page } from '../../db/paging.js';

const BY_START = ['startsAt', 'seq'];
const one = async (returning) => (await returning)[0];

export function shiftQueries(db) {
  const inArea = (areaId) => db('shifts').where({ areaId, cancelledAt: null });
  const soonestFirst = (query, paging, present) => page(query, paging, { by: BY_START, direction: 'asc', present });
  return {
    lock: (id) => db('shifts').where({ id }).forNoKeyUpdate().first(),
    many: (ids) => db('shifts').whereRaw('id = any(?)', [ids]),
    hasTimes: (areaId, startsAt, endsAt) => inArea(areaId).where({ startsAt, endsAt }).first('id'),
    insert: (shift) => one(db('shifts').insert(shift, '*')),
    update: (id, changes) => one(db('shifts').where({ id }).update(changes, '*')),
    addBooked: (id, count) => db('shifts').where({ id }).increment('booked', count),

    starting: ({ areaId, from, to, ...paging }, present) =>
      soonestFirst(inArea(areaId).where('startsAt', '>=', from).where('startsAt', '<', to), paging, present),

    // No shift is longer than a day, which keeps the scan off the area's history.
    notEnded: ({ areaId, now, lastStart, ...paging }, present) =>
      soonestFirst(
        inArea(areaId)
          .whereBetween('startsAt', [new Date(now - DAY), lastStart])
          .where('endsAt', '>', now),
        paging,
        present,
      ),
  };
}

export function bookingQueries(db) {
  const live = () => db('shiftBookings').whereRaw('live');
  const checkedIn = (captainId) => live().where({ captainId, status: 'checked_in' });
  return {
    find: (where) => db('shiftBookings').where(where).first(),
    lock: (where) => db('shiftBookings').where(where).forNoKeyUpdate().first(),
    insert: (booking) => one(db('shiftBookings').insert(booking, '*')),
    update: (id, changes) => one(db('shiftBookings').where({ id }).update(changes, '*')),
    cancel: (where, now) =>
      live()
        .where({ ...where, status: 'booked' })
        .where('endsAt', '>', now)
        .update({ status: 'cancelled' }, '*'),

    overlapping: (captainId, { startsAt, endsAt }) =>
      live().where({ captainId }).where('startsAt', '<', endsAt).where('endsAt', '>', startsAt).first(),
    anyCheckedIn: (captainId) => checkedIn(captainId).first('id'),
    /** Held until the commit, so that settlement cannot miss a trip accepted in the shift's last moment. */
    holdCheckedInAt: (captainId, at) =>
      checkedIn(captainId).where('startsAt', '<=', at).where('endsAt', '>', at).forShare().first('id').prepared(),

    ofCaptain: (captainId, { live: isLive, ...paging }) =>
      page(db('shiftBookings').where({ captainId, ...(isLive !== undefined && { live: isLive }) }), paging, {
        by: BY_START,
        direction: isLive ? 'asc' : 'desc',
      }),
    ofShift: (shiftId, paging) => page(db('shiftBookings').where({ shiftId }), paging, { direction: 'asc' }),

    markReminded(startsBy, limit) {
      const waiting = db('shiftBookings').whereRaw("status = 'booked' and not reminded and starts_at <= ?", [startsBy]);
      const batch = waiting.select('id').orderBy('startsAt').limit(limit).forNoKeyUpdate().skipLocked();
      return db('shiftBookings').whereRaw('id = any(array ?)', [batch]).update({ reminded: true }, '*');
    },

    lockEnded: (now, openOrders, limit) =>
      live()
        .where('endsAt', '<=', now)
        .whereNotExists(openOrders.whereRaw('shift_booking_id = shift_bookings.id'))
        .orderBy('endsAt')
        .limit(limit)
        .forNoKeyUpdate()
        .skipLocked(),

    tripsOf: (orders, ids) =>
      orders
        .whereRaw('shift_booking_id = any(?)', [ids])
        .groupBy('shiftBookingId')
        .select(
          db.raw(`shift_booking_id as id,
            count(*) filter (where status in ('delivered', 'returned')) as trips_count,
            coalesce(sum(earned_piastres), 0) as earned_piastres,
            bool_or(closed_at is null) as has_open_trip`),
        ),

    saveStatements: (statements) =>
      db.raw(
        `update shift_bookings set status = s.status, trips_count = "tripsCount", attendance_pct = "attendancePct",
           earned_piastres = "earnedPiastres", top_up_piastres = "topUpPiastres", bonus_piastres = "bonusPiastres"
         from jsonb_to_recordset(?::jsonb) as s (id uuid, status text, "tripsCount" int, "attendancePct" int,
           "earnedPiastres" bigint, "topUpPiastres" bigint, "bonusPiastres" bigint)
         where shift_bookings.id = s.id`,
        [JSON.stringify(statements.map(({ shift: _shift, ...statement }) => statement))],
      ),
  };
}
