import { booleanArray, float8Array, uuidArray } from '../../db/binaryArrays.js';
import { deleteBefore } from '../../db/retention.js';

// About 10 m.
const GPS_JITTER_DEGREES = 0.0001;

export const positionQueries = (db) => ({
  all: () => db('positions').select('captainId', 'areaId', 'orderId', 'lat', 'lng', 'seenAt', 'mocked'),
  many: (ids) => db('positions').whereRaw('captain_id = any(?)', [ids]).whereNotNull('lat'),
  find: (captainId) => db('positions').where({ captainId }).whereNotNull('lat').first().prepared(),
  insert: (row) => db('positions').insert(row),
  setArea: (captainId, areaId) => db('positions').where({ captainId }).update({ areaId }),
  delete: async (captainId) => (await db('positions').where({ captainId }).delete('*'))[0],

  /**
   * An offline captain has no row, and a fix heard before going online is older than the row, so both are dropped.
   * A captain on a delivery who has moved adds to its trail. Gives `areaIds`, where a free captain has a usable position
   * again, and `orderIds`, whose captain sent a mocked one; each is null when there are none. The subqueries hide the
   * batch's size from the planner, which would otherwise read every captain's row for each batch.
   */
  async save(fixes, maxAgeSeconds) {
    const [changes] = await db.prepared(
      `with saved as (
         update positions was
         set lat = sent.lat, lng = sent.lng, seen_at = to_timestamp(taken / 1000), mocked = sent.mocked,
           resumed = order_id is null and not sent.mocked
             and (was.lat is null or was.mocked or seen_at <= to_timestamp(heard / 1000 - ?)),
           moved = order_id is not null
             and (was.lat is null or was.mocked <> sent.mocked or abs(was.lat - sent.lat) + abs(was.lng - sent.lng) > ?)
         from (
           select unnest((select ?::uuid[])) as id, unnest((select ?::float8[])) as lat,
             unnest((select ?::float8[])) as lng, unnest((select ?::float8[])) as taken,
             unnest((select ?::float8[])) as heard, unnest((select ?::boolean[])) as mocked
         ) sent
         where captain_id = sent.id and seen_at <= to_timestamp((case when was.lat is null then heard else taken end) / 1000)
         returning was.*
       ), trailed as (
         insert into trail_points select order_id, captain_id, lat, lng, seen_at, mocked from saved where moved
       )
       select array_agg(distinct area_id) filter (where resumed) as area_ids,
         array_agg(order_id) filter (where order_id is not null) as order_ids
       from saved where resumed or mocked`,
      [
        maxAgeSeconds,
        GPS_JITTER_DEGREES,
        uuidArray(fixes, 'packedId'),
        ...['lat', 'lng', 'takenAt', 'heardAt'].map((field) => float8Array(fixes, field)),
        booleanArray(fixes, 'mocked'),
      ],
    );
    return changes;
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

  eraseOf: (orderIds) => db('trailPoints').whereIn('orderId', orderIds).delete(),
  erase: (captainId, orderIds) => db('trailPoints').where({ captainId }).whereIn('orderId', orderIds).delete(),
  deleteBefore: (time) => deleteBefore(db, 'trailPoints', 'seenAt', time),
});

/** The writes that start and finish a delivery. They go out in one statement with the order's own. */
export const deliveryWrites = (db) => ({
  setOrder: db.prepareWrite((captainId, orderId) =>
    db.raw('update positions set order_id = ? where captain_id = ?', [orderId, captainId]),
  ),
  beginTrail: db.prepareWrite((captainId, orderId) =>
    db.raw(
      `insert into trail_points select ?, captain_id, lat, lng, seen_at, mocked
       from positions where captain_id = ? and lat is not null`,
      [orderId, captainId],
    ),
  ),
});
