import { deleteBefore } from '../../db/retention.js';

// About 10 m.
const GPS_JITTER_DEGREES = 0.0001;

// Ids and numbers need no quoting, which the driver would do for each of them.
const arrayOf = (values) => `{${values}}`;

export const positionQueries = (db) => ({
  all: () => db('positions'),
  find: (captainId) => db('positions').where({ captainId }).whereNotNull('lat').first().prepared(),
  insert: (row) => db('positions').insert(row),
  setArea: (captainId, areaId) => db('positions').where({ captainId }).update({ areaId }),
  delete: (captainId) => db('positions').where({ captainId }).delete(),

  /**
   * An offline captain has no row, and a position from before going online is older than the row: both are dropped.
   * A captain on a delivery who has moved adds to its trail. Gives the areas in which a captain with no order was seen
   * for the first time in `maxAgeSeconds`. The subqueries hide the batch's size from the planner, which would
   * otherwise read every captain's row for each batch.
   */
  async save({ ids, lats, lngs, times }, maxAgeSeconds) {
    const rows = await db.prepared(
      `with saved as (
         update positions was set lat = sent.lat, lng = sent.lng, seen_at = to_timestamp(sent.ms / 1000),
           resumed = order_id is null and (was.lat is null or seen_at <= to_timestamp(sent.ms / 1000 - ?)),
           moved = order_id is not null
             and (was.lat is null or abs(was.lat - sent.lat) + abs(was.lng - sent.lng) > ?)
         from unnest((select ?::uuid[]), (select ?::float8[]), (select ?::float8[]), (select ?::float8[]))
           sent (id, lat, lng, ms)
         where captain_id = sent.id and seen_at <= to_timestamp(sent.ms / 1000)
         returning was.*
       ), trailed as (
         insert into trail_points select order_id, captain_id, lat, lng, seen_at from saved where moved
       )
       select distinct area_id from saved where resumed`,
      [maxAgeSeconds, GPS_JITTER_DEGREES, ...[ids, lats, lngs, times].map(arrayOf)],
    );
    return rows.map((row) => row.areaId);
  },

  idle: (captains, cutoff, limit) =>
    db('positions')
      .join(captains.as('captain'), 'captain.id', 'captainId')
      .where('captain.availability', 'online')
      .where('captain.availabilitySince', '<=', cutoff)
      .where('seenAt', '<=', cutoff)
      .select('captainId', db.raw('greatest(seen_at, captain.availability_since) as idle_since'))
      .limit(limit),
});

export const trailQueries = (db) => ({
  of: (orderId) => db('trailPoints').where({ orderId }).orderBy('seenAt'),
  start: (captainId, orderId) =>
    db.prepared(
      `with tracked as (update positions set order_id = ? where captain_id = ? returning *)
       insert into trail_points select order_id, captain_id, lat, lng, seen_at from tracked where lat is not null`,
      [orderId, captainId],
    ),
  stop: (captainId) => db('positions').where({ captainId }).update({ orderId: null }).prepared(),
  erase: (captainId, orderIds) => db('trailPoints').where({ captainId }).whereIn('orderId', orderIds).delete(),
  deleteBefore: (time) => deleteBefore(db, 'trailPoints', 'seenAt', time),
});

export const spanQueries = (db) => ({
  open: (captainId, startedAt) => db('onlineSpans').insert({ captainId, startedAt }),
  close: (captainId, at) =>
    db('onlineSpans')
      .where({ captainId, endedAt: null })
      .update({ endedAt: db.raw('greatest(started_at, ?)', [at]) }),

  async onlineMs(windows) {
    const rows = await db.rows(
      `select (
         select coalesce(sum(extract(epoch from least(ended_at, w.until) - greatest(started_at, w.since))), 0) * 1000
         from online_spans
         where captain_id = w.id and coalesce(ended_at, 'infinity') > w.since and started_at < w.until
           and w.since < w.until
       ) as ms
       from unnest(?::uuid[], ?::timestamptz[], ?::timestamptz[]) with ordinality w (id, since, until, place)
       order by place`,
      ['captainId', 'from', 'to'].map((field) => windows.map((window) => window[field])),
    );
    return rows.map(({ ms }) => ms);
  },
});
