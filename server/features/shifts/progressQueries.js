/** The queries that join a booking to what its captain did: where they were, their trips and their offers. */

export function attendanceQueries({ db, captains, orders, presence }) {
  const watched = () =>
    db('shiftBookings as booking').whereRaw("live and booking.status = 'checked_in' and cut_short_at is null");
  return {
    lockWatched: (captainId) => watched().where({ captainId }).forNoKeyUpdate(),

    /**
     * Checked-in bookings with their captain's availability and latest position. It leaves out the many whose captain
     * plainly is still offline, or still present.
     */
    inDoubt: (insides) =>
      watched()
        .join(captains.view().as('captain'), 'captain.id', 'booking.captainId')
        .leftJoin(presence.positions.view().as('position'), 'position.captainId', 'booking.captainId')
        .joinRaw(
          `left join unnest(?::uuid[], ?::polygon[]) inside (area_id, shape)
           on inside.area_id = captain.area_id and shape @> point(lng, lat)`,
          [insides.map(({ areaId }) => areaId), insides.map(({ corners }) => corners)],
        )
        .whereRaw(
          `case when availability = 'offline' then absence is distinct from 'offline'
           else absence is not null or mocked or (lat is not null and order_id is null and inside.area_id is null) end`,
        )
        .select('booking.id', 'booking.captainId', 'startsAt', 'endsAt', 'checkedInAt')
        .select('absence', 'absenceChangedAt', 'absentMs')
        .select('captain.areaId', 'availability', 'availabilitySince', 'vehicleType', 'lat', 'lng', 'seenAt', 'mocked'),

    changeAbsence: ({ id, absence, absentMs }, changes) => watched().where({ id, absence, absentMs }).update(changes),

    lastTrip: (captainId) =>
      orders
        .tripsView()
        .where({ captainId })
        .whereNotNull('closedAt')
        .orderBy('acceptedAt', 'desc')
        .first('closedAt', 'dropLat as lat', 'dropLng as lng'),
  };
}

export function figureQueries({ db, dispatch, orders }) {
  return {
    tripsOf: (ids) =>
      orders
        .tripsView()
        .whereRaw('shift_booking_id = any(?)', [ids])
        .groupBy('shiftBookingId')
        .select(
          db.raw(`shift_booking_id as id,
            count(*) filter (where paid_as in ('delivered', 'returned')) as trips_count,
            count(*) filter (where passed) as handed_back,
            coalesce(sum(earned_piastres), 0) as earned_piastres,
            bool_or(closed_at is null) as has_open_trip`),
        ),

    /** The offers that were sent while each booking ran, and were declined or not answered in time. */
    offersNotTaken: (ids) =>
      db.rows(
        `select id, (
           select count(*) from ? offer
           where offer.captain_id = booking.captain_id
             and at >= greatest(starts_at, checked_in_at) and at < least(ends_at, cut_short_at)
         ) as count
         from shift_bookings booking where id = any(?)`,
        [dispatch.passedView(), ids],
      ),
  };
}
