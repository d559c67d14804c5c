import { postProcessResponse } from '../../db/naming.js';

const hasOffer = (column, id) => `exists (select from offers where ${column} = ${id} and response = 'pending')`;

/** What the matcher needs of an order `o`. Its times are in milliseconds. */
const ORDER = `
  o.id, o.revision, o.store_lat, o.store_lng, o.weight_kg, o.distance_km,
  o.cash_to_store_piastres, o.cash_to_collect_piastres,
  date_part('epoch', o.created_at) * 1000 as created_at, date_part('epoch', o.ready_at) * 1000 as ready_at,
  array(
    select captain_id::text from offers
    where order_id = o.id and (response in ('accepted', 'declined') or (missed and expires_at > :missedSince))
  ) as passed_by`;

/** What the matcher needs of a captain `c` at the position `p`. */
const CAPTAIN = `
  c.id, c.area_id, c.vehicle_type, c.max_front_piastres, p.lat, p.lng,
  coalesce(c.priority_until > :now, false) as checked_in,
  coalesce((select balance_piastres from :wallets w where w.captain_id = c.id), 0) as balance_piastres`;

const BELIEVED_IN_AREA = 'p.area_id = :areaId and p.seen_at > :seenSince and p.lat is not null and not p.mocked';
const DEGREES_FROM_STORE = 'point(p.lng * cosd(:lat), p.lat) <-> point(:lng * cosd(:lat), :lat)';
const IS_WAITING = `
  greatest(o.status_at, o.ready_at) > :searchedSince and coalesce(o.ready_at <= :readyBy, true)
  and not ${hasOffer('order_id', 'o.id')}`;

/**
 * Positions are sorted first because their rows are small, and `offset 0` keeps the planner from looking up any captain
 * beyond the limit. Orders are read only if a captain is free, and captains only if an order waits.
 */
const market = (whichOrders) => `
  with waiting as materialized (
    select ${ORDER} from :searching o where ${whichOrders} and ${IS_WAITING}
  ), free as materialized (
    select captain.*
    from (
      select captain_id, lat, lng from :positions p
      where ${BELIEVED_IN_AREA} and order_id is null
      order by captain_id not in (select id from :captains c where area_id = :areaId and priority_until > :now),
        ${DEGREES_FROM_STORE}
      offset 0
    ) p, lateral (
      select ${CAPTAIN} from :captains c
      where id = p.captain_id and availability = 'online' and status = 'approved'
        and not ${hasOffer('captain_id', 'c.id')}
      offset 0
    ) captain
    limit :limit
  )
  select (select json_agg(waiting) from waiting) as orders, (select json_agg(free) from free) as captains
  where case when exists (select from waiting) then exists (select from free) end`;

/** The orders that wait and the captains who could take them, read through indexes that hold only what is live. */
export function marketQueries({ db, captains, orders, presence, wallet }) {
  const raw = (sql, values) =>
    db.raw(sql, {
      ...values,
      captains: captains.view(),
      orders: orders.view(),
      positions: presence.positions.view(),
      searching: orders.searchingView(),
      wallets: wallet.view(),
      orderOfMade: orders.rowAt('made.orderId'),
    });
  const prepare = (sql) => db.prepare((values) => raw(sql, values));
  const ofArea = prepare(market('o.area_id = :areaId'));
  const ofOrders = prepare(market('o.id = any(:orderIds)'));

  return {
    searchingCount: async (now) =>
      (await orders.searchingView().whereRaw('coalesce(ready_at <= ?, true)', [now]).count().first()).count,

    /** `isUrgent` says that one of the area's orders is ready, or has no time at which it will be. */
    areasWaiting: prepare(
      `select area_id, bool_or(coalesce(ready_at <= :now, true)) as is_urgent
       from :searching o where ${IS_WAITING} group by area_id`,
    ),

    /**
     * An area's waiting `orders`, or only those with `orderIds`, and up to `limit` of its free `captains`: checked-in
     * ones first, and then the nearest to `lat` and `lng`.
     */
    async read(values) {
      const [row = { orders: [], captains: [] }] = await (values.orderIds ? ofOrders : ofArea)(values);
      return { orders: postProcessResponse(row.orders), captains: postProcessResponse(row.captains) };
    },

    /** An area's captains who will be free after their `delivery`. */
    busyCaptains: prepare(
      `select ${CAPTAIN}, true as "/delivery",
         o.status, o.store_lat, o.store_lng, o.drop_lat, o.drop_lng, o.distance_km, o.ready_at
       from :positions p,
         lateral (select * from :orders o where id = p.order_id offset 0) o,
         lateral (select * from :captains c where id = p.captain_id offset 0) c
       where ${BELIEVED_IN_AREA} and p.order_id is not null and c.status = 'approved' and not c.offline_after_order
         and o.captain_id = c.id and o.closed_at is null and o.status <> 'no_answer_wait'`,
    ),

    /** One order that is looking for a captain, whether or not it has an offer out. */
    searchingOrder: prepare(`select ${ORDER}, o.area_id from :searching o where id = :id`),

    /** The captains who are not offline, nearest first: all of the area's, and any other within `degrees`. */
    captainsAround: prepare(
      `select ${CAPTAIN}, c.name, c.availability, p.mocked, p.seen_at,
         (select order_id from offers where captain_id = c.id and response = 'pending') as offered_order_id
       from :positions p join :captains c on c.id = p.captain_id
       where p.area_id = :areaId or ${DEGREES_FROM_STORE} < :degrees
       order by ${DEGREES_FROM_STORE}`,
    ),

    /**
     * Locks only the chosen pairs, for this one statement, and waits for nobody. A pair is left out if its captain or
     * its order is busy, has changed since it was read, or has been given another offer. Each offer comes with the row
     * of its `order`.
     */
    insertOffers: prepare(
      `with made as (
         insert into offers (order_id, captain_id, km_to_store, commission_pct, sent_at, expires_at)
         select waiting.id, waiting.captain_id, pair.km, :commissionPct, :sentAt, :expiresAt
         from json_to_recordset(:pairs) pair ("orderId" uuid, revision int, "captainId" uuid, "areaId" uuid, km float8),
           lateral (
             select id from :captains c
             where id = pair."captainId" and availability = 'online' and area_id = pair."areaId"
             for no key update skip locked
           ) free,
           lateral (
             select id, free.id as captain_id from :searching o where id = pair."orderId" and revision = pair.revision
             for no key update skip locked
           ) waiting
         on conflict do nothing
         returning *
       )
       select made.*, not exists (select from offers where order_id = made.order_id offset 0) as is_first,
         true as "/order", o.*
       from made, :orderOfMade o`,
    ),
  };
}
