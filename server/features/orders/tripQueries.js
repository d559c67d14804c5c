import { DAY } from '@sekka/core/rules/time.js';
import { page } from '../../db/paging.js';

// Trips are indexed by when they were accepted, and none lasts this long.
const LONGEST_TRIP_MS = 31 * DAY;

const UNFINISHED = '(stray_goods_at is not null or news is not null)';
const NO_PHOTOS = { pickupPhotoKey: null, dropPhotoKey: null, returnPhotoKey: null, news: null };

/** Orders for one captain. Each has their `formerTrip`, or null if the order's row holds their trip. */
const ordersAmong = (ids) => `
  select o.*, f.captain_id is not null as "/formerTrip", f.*
  from (${ids}) wanted (id)
  join lateral (select * from orders where id = wanted.id offset 0) o on true
  left join former_trips f on f.order_id = o.id and f.captain_id = :captainId
  where :captainId in (o.captain_id, f.captain_id)`;

/** A trip is in its order's row while the order is that captain's, and in `former_trips` afterwards. These read both. */
export function tripQueries(db) {
  const both = (ofOrders, ofFormer) =>
    db(
      ofOrders(db('orders'))
        .unionAll(ofFormer(db('formerTrips')))
        .as('trip'),
    );
  const inBothTables = (query) =>
    both(
      (orders) => query(orders.select('id as orderId')),
      (former) => query(former.select('orderId')),
    );

  // Neither side has a join or a condition, which lets PostgreSQL read both in an index's order and stop at a limit.
  function view() {
    const columns = ['captainId', 'shiftBookingId', 'acceptedAt', 'paidAs', 'earnedPiastres'];
    const endedAt = (column) => db.raw('case when stray_goods_at is null then ?? end as closed_at', [column]);
    const ofOrder = (column) => db('orders').select(column).whereRaw('id = order_id').as(column);
    return both(
      (orders) =>
        orders.select(
          'id as orderId',
          ...columns,
          endedAt('closedAt'),
          db.raw('false as passed'),
          'dropLat',
          'dropLng',
        ),
      (former) =>
        former.select('orderId', ...columns, endedAt('releasedAt'), 'passed', ofOrder('dropLat'), ofOrder('dropLng')),
    ).whereNotNull('captainId');
  }

  /** The ids of a captain's orders, newest first. A trip is dated by its end, or by its start while it has none. */
  function list(captainId, { from, to }, paging) {
    const columns = ['captainId', 'acceptedAt', 'seq'];
    const query = both(
      (orders) => orders.select('id', ...columns, db.raw('coalesce(closed_at, accepted_at) as dated_at')),
      (former) => former.select('orderId', ...columns, 'releasedAt'),
    ).where({ captainId });
    if (from) query.where('datedAt', '>=', from).where('acceptedAt', '>', new Date(from - LONGEST_TRIP_MS));
    if (to) query.where('datedAt', '<', to).where('acceptedAt', '<', to);
    return page(query, paging, { by: ['acceptedAt', 'seq'], present: ({ id }) => id });
  }

  return {
    view,
    list,
    finishedBetween: (captainId, [from, to]) =>
      view()
        .where({ captainId })
        .whereIn('paidAs', ['delivered', 'returned'])
        .whereBetween('acceptedAt', [new Date(from - LONGEST_TRIP_MS), to])
        .where('closedAt', '>=', from)
        .where('closedAt', '<', to)
        .select('closedAt'),
    formerOf: (orderId) => db('formerTrips').where({ orderId }).orderBy('acceptedAt'),

    many: db.prepare((captainId, ids) =>
      db.raw(ordersAmong('select unnest(cast(:ids as uuid[]))'), { captainId, ids }),
    ),

    /** The orders that a captain has in hand or has news of. */
    current: db.prepare((captainId) =>
      db.raw(
        ordersAmong(`
          select id from orders where captain_id = :captainId and closed_at is null
          union select id from orders where captain_id = :captainId and ${UNFINISHED}
          union select order_id from former_trips where captain_id = :captainId and ${UNFINISHED}`),
        { captainId },
      ),
    ),

    /** Trips with goods or cash that the captain's ledger does not show yet. */
    anyUnsettled: (captainId) =>
      inBothTables((trips) => trips.where({ captainId, underReview: true }).whereNotNull('pickedUpAt')).first(),

    overdueReturns: (cutoff) =>
      inBothTables((trips) =>
        trips.select('captainId', 'strayGoodsAt').where('strayGoodsAt', '<=', cutoff).where({ returnDue: true }),
      )
        .join('orders', 'orders.id', 'trip.orderId')
        .select('trip.*', 'areaId'),

    async erase(captainId) {
      for (const table of ['orders', 'formerTrips']) await db(table).where({ captainId }).update(NO_PHOTOS);
    },
  };
}
