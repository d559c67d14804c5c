/**
 * What reports count. Each query gives a row of `(at, owner, figure, amount)` for everything that happened from `:from`
 * up to `:to`. The other bindings are the views of the features that keep the records.
 */

const during = (column) => `${column} >= :from and ${column} < :to`;
const secondsBetween = (start, end) => `greatest(0, round(date_part('epoch', ${end} - ${start})))`;
const oneIf = (condition) => `cast(${condition} as integer)`;

const IS_TIMED = "status = 'delivered' and picked_up_at is not null";

// An order for later is not waiting for a captain until it is first offered, nor for its ride until it is ready.
const SEARCH_START = `case when ready_at is null then created_at
  else (select min(sent_at) from :offers offer where order_id = closed.id) end`;
const ORDER_START = "case when ready_at > created_at + interval '1 hour' then ready_at else created_at end";

export const AREA_FACTS = {
  table: 'area_days',
  owner: 'area_id',
  // prettier-ignore
  figures: [
    'posted', 'delivered', 'returned', 'cancelled', 'lost',
    'timed', 'accept_seconds', 'store_seconds', 'door_seconds', 'busy_seconds',
    'trips_piastres', 'commission_piastres', 'bonus_piastres', 'guarantee_piastres',
    'waiting_piastres', 'tips_piastres', 'corrections_piastres',
  ],
  sql: `
    select created_at, area_id, 'posted', 1 from :orders posted where ${during('created_at')}
    union all
    select closed_at, area_id, figure, cast(amount as bigint)
    from :orders closed, lateral (values
      (case when status = 'cancelled' and cancel_reason = :noCaptainFound then 'lost' else status end, 1, true),
      ('busy_seconds', ${secondsBetween('accepted_at', 'closed_at')}, true),
      ('timed', 1, ${IS_TIMED}),
      ('accept_seconds', ${secondsBetween(SEARCH_START, 'accepted_at')}, ${IS_TIMED}),
      ('store_seconds', ${secondsBetween('arrived_at', 'picked_up_at')}, ${IS_TIMED}),
      ('door_seconds', ${secondsBetween(ORDER_START, 'step_at')}, ${IS_TIMED})
    ) fact (figure, amount, counts)
    where ${during('closed_at')} and counts
    union all
    select created_at,
      coalesce(
        (select area_id from :orders paid where paid.id = pay.order_id),
        (select area_id from :bookings booking where booking.id = pay.booking_id),
        (select area_id from :captains captain where captain.id = pay.captain_id)),
      case
        when reason = 'correction' then 'corrections_piastres'
        when reason = 'tip' then 'tips_piastres'
        when reason = 'waiting' then 'waiting_piastres'
        when type = 'earning' then 'trips_piastres'
        when type = 'commission' then 'commission_piastres'
        when type = 'bonus' then 'bonus_piastres'
        else 'guarantee_piastres'
      end,
      amount_piastres
    from :pay pay where ${during('created_at')}`,
};

const RIDE =
  "(distance_km / cast(cast(:speeds as jsonb) ->> vehicle_type as float) * 60 + :graceMinutes) * interval '1 minute'";

export const CAPTAIN_FACTS = {
  table: 'captain_days',
  owner: 'captain_id',
  figures: ['trips', 'accepted', 'passed', 'timed', 'on_time', 'flagged', 'no_shows'],
  sql: `
    select closed_at, captain_id, figure, amount
    from :orders closed,
      lateral (select vehicle_type from :captains captain where captain.id = closed.captain_id offset 0) captain,
      lateral (values
        ('accepted', 1),
        ('trips', ${oneIf("paid_as in ('delivered', 'returned')")}),
        ('timed', ${oneIf(IS_TIMED)}),
        ('on_time', ${oneIf(`${IS_TIMED} and step_at <= greatest(deliver_by, picked_up_at + ${RIDE})`)}),
        ('flagged', ${oneIf('cardinality(flags) > 0')})
      ) fact (figure, amount)
    where ${during('closed_at')}
    union all
    select at, captain_id, 'passed', 1 from :passedOffers offer where ${during('at')}
    union all
    select accepted_at, captain_id, 'passed', 1 from :trips trip where passed and ${during('accepted_at')}
    union all
    select ends_at, captain_id, 'no_shows', 1 from :bookings booking where status = 'no_show' and ${during('ends_at')}`,
};
