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

    callOffAll: (areaId, now) => inArea(areaId).where('endsAt', '>', now).update({ cancelledAt: now }, ['id']),

    /** How many of an area's shifts have not ended, their bookings, and the captains who are working one now. */
    comingIn: (areaId, now) =>
      inArea(areaId)
        .where('endsAt', '>', now)
        // No shift is longer than a day, and the index is on the start.
        .whereRaw("starts_at > cast(? as timestamptz) - interval '24 hours'", [now])
        .first(
          db.raw(
            `count(*) as shifts, coalesce(sum(booked), 0) as bookings, coalesce(sum((
               select count(*) from shift_bookings where shift_id = shifts.id and status = 'checked_in' and starts_at <= ?
             )), 0) as on_shift`,
            [now],
          ),
        ),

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
    liveIn: (shiftId) => live().where({ shiftId }),
    captainsAtWork: (positions, areaId) => db(positions.as('position')).where({ areaId }).pluck('captain_id'),

    /** Bookings that start within `minutes` of the end of a shift that ends by `endsBy`, with its captain present. */
    following: (endsBy, minutes, limit) =>
      db.rows(
        `select later.id, later.captain_id, earlier.id as earlier_id
         from shift_bookings earlier
           join shift_bookings later on later.captain_id = earlier.captain_id and later.live and later.status = 'booked'
             and later.starts_at between earlier.ends_at and earlier.ends_at + make_interval(mins => ?)
         where earlier.live and earlier.status = 'checked_in' and earlier.ends_at <= ? and earlier.cut_short_at is null
           and (earlier.absence is null or earlier.absence_changed_at > earlier.ends_at)
           and (select area_id from shifts where id = earlier.shift_id) = (select area_id from shifts where id = later.shift_id)
         limit ?`,
        [minutes, endsBy, limit],
      ),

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

    anyEndingBy: db.prepare((time) => live().where('endsAt', '<=', time).orderBy('endsAt').first('id')),
    endedBy: (now) => live().where('endsAt', '<=', now),
    overBy: (now, id) => live().where({ id }).whereRaw('least(ends_at, cut_short_at) <= ?', [now]),

    /**
     * Those of the bookings that have no trip open. One whose captain is locked is left for the next run, because the
     * captain may be accepting an order in the shift's last moment.
     */
    lockSettleable: (bookings, { trips, captains }, limit) =>
      bookings
        // `offset 0` has each booking's trips looked up by index. As a join, all trips could be read for each booking.
        .whereNotExists(
          db(trips.as('trip')).whereRaw('shift_booking_id = shift_bookings.id and closed_at is null offset 0'),
        )
        .whereExists(captains.whereRaw('id = shift_bookings.captain_id').forShare().skipLocked())
        .orderBy('endsAt')
        .limit(limit)
        .forNoKeyUpdate()
        .skipLocked(),

    saveStatements: (statements) =>
      db.raw(
        `update shift_bookings set status = s.status, trips_count = "tripsCount", attendance_pct = "attendancePct",
           earned_piastres = "earnedPiastres", top_up_piastres = "topUpPiastres", bonus_piastres = "bonusPiastres",
           passed_offers = "passedOffers", guarantee_loss = "guaranteeLoss", absent_ms = "absentMs", absence = null
         from jsonb_to_recordset(?::jsonb) as s (id uuid, status text, "tripsCount" int, "attendancePct" int,
           "earnedPiastres" bigint, "topUpPiastres" bigint, "bonusPiastres" bigint, "passedOffers" int,
           "guaranteeLoss" text, "absentMs" int)
         where shift_bookings.id = s.id`,
        [JSON.stringify(statements.map(({ shift: _shift, ...statement }) => statement))],
      ),
  };
}

/** A subquery of bookings for another feature to count. */
export const bookingsView = (db) =>
  db('shiftBookings')
    .select('id', 'captainId', 'status', 'endsAt')
    .select(db('shifts').whereRaw('shifts.id = shift_id').select('areaId').as('areaId'));
