// The columns that describe a trip, besides those that orders already had. core/rules/trips.js explains them.
const TRIP_COLUMNS = [
  'accepted_revision integer not null default 1',
  'seen_revision integer not null default 1',
  "steps text[] not null default '{}'",
  'step_at timestamptz',
  'arrived_at timestamptz',
  'seen_at_store boolean not null default false',
  'not_ready_at timestamptz',
  'picked_up_at timestamptz',
  'paid_to_store_piastres bigint',
  'cash_expected_piastres bigint',
  'wait_pay_piastres bigint not null default 0',
  'wait_unconfirmed boolean not null default false',
  'paid_as text',
  'cash_adjust_piastres bigint not null default 0',
  'payments integer not null default 0',
  'settled_as text',
  'stray_goods_at timestamptz',
  'return_due boolean not null default false',
  'news text',
];
const ORDER_COLUMNS = [
  ...TRIP_COLUMNS,
  'goods_elsewhere boolean not null default false',
  'long_wait_paid boolean not null default false',
  "flag_details jsonb not null default '{}'",
];

export const up = (knex) =>
  knex.raw(`
    -- An order's seq is its place among all orders. This is how many statuses it has had.
    alter table orders rename sequence to status_count;
    alter table orders ${ORDER_COLUMNS.map((column) => `add ${column}`).join(', ')},
      drop constraint orders_check, add check (earned_piastres >= 0);
    alter table alerts drop constraint if exists alerts_kind_check;
    alter table order_events drop constraint if exists order_events_kind_check;

    -- The trip of the order's own captain is in the order's row. It moves here when the order leaves them.
    create table former_trips (
      order_id uuid not null references orders,
      captain_id uuid not null references captains,
      seq bigint generated always as identity,
      accepted_at timestamptz not null,
      commission_pct numeric(5, 2) not null,
      shift_booking_id uuid,
      pickup_photo_key text,
      drop_photo_key text,
      return_photo_key text,
      wait_started_at timestamptz,
      calls_count integer not null default 0,
      cash_confirmed_piastres bigint,
      earned_piastres bigint,
      under_review boolean not null default false,
      ${TRIP_COLUMNS.join(', ')},
      released_at timestamptz not null,
      hand_back_reason text,
      passed boolean not null default false,
      primary key (order_id, captain_id)
    );

    create temporary table past_trips as
    select order_id, captain_id,
      min(occurred_at) filter (where kind = 'status' and status = 'accepted') as accepted_at,
      min(occurred_at) filter (where kind = 'status' and status = 'offered') as released_at,
      max(commission_pct) as commission_pct,
      coalesce(array_agg(status order by id) filter (where is_step), '{}') as steps,
      max(occurred_at) filter (where is_step) as step_at,
      min(occurred_at) filter (where is_step and status = 'at_store') as arrived_at,
      min(occurred_at) filter (where is_step and status = 'picked_up') as picked_up_at,
      min(occurred_at) filter (where is_step and status = 'no_answer_wait') as wait_started_at,
      max(photo_key) filter (where status = 'picked_up') as pickup_photo_key,
      max(photo_key) filter (where status = 'delivered') as drop_photo_key,
      max(photo_key) filter (where status = 'returned') as return_photo_key,
      (array_agg(cash_piastres order by kind = 'late_step', id desc) filter (where cash_piastres is not null))[1] as cash,
      max(earned_piastres) as earned_piastres,
      max(status) filter (where kind <> 'late_step' and status in ('delivered', 'returned')) as paid_in_full_as,
      (array_agg(status order by id desc)
        filter (where kind = 'settled' or (actor = 'staff' and status in ('delivered', 'returned'))))[1] as settled_as,
      coalesce(max(id) filter (where kind = 'late_step') > coalesce(max(id) filter (where kind = 'settled'), 0), false)
        as has_unsettled_steps
    from order_events, lateral (select actor = 'captain' and status <> 'accepted' as is_step) own
    where captain_id is not null
    group by order_id, captain_id;

    update orders set steps = past.steps, step_at = past.step_at, arrived_at = past.arrived_at,
      picked_up_at = past.picked_up_at, settled_as = past.settled_as,
      wait_started_at = coalesce(orders.wait_started_at, past.wait_started_at),
      pickup_photo_key = coalesce(orders.pickup_photo_key, past.pickup_photo_key),
      drop_photo_key = coalesce(orders.drop_photo_key, past.drop_photo_key),
      return_photo_key = coalesce(orders.return_photo_key, past.return_photo_key),
      cash_confirmed_piastres = coalesce(cash_confirmed_piastres, cash),
      paid_as = coalesce(paid_in_full_as,
        case when orders.earned_piastres > 0 then 'at_store' when closed_at is not null then 'accepted' end),
      cash_adjust_piastres = case when paid_in_full_as is null then 0 else coalesce(cash_to_store_piastres - cash, 0) end
    from past_trips past
    where past.order_id = orders.id and past.captain_id = orders.captain_id;

    insert into former_trips (order_id, captain_id, accepted_at, released_at, commission_pct, steps, step_at,
      arrived_at, picked_up_at, wait_started_at, pickup_photo_key, drop_photo_key, return_photo_key,
      cash_confirmed_piastres, earned_piastres, settled_as, under_review, paid_as, cash_adjust_piastres)
    select order_id, past.captain_id, past.accepted_at, released_at, past.commission_pct, past.steps, past.step_at,
      past.arrived_at, past.picked_up_at, past.wait_started_at, past.pickup_photo_key, past.drop_photo_key,
      past.return_photo_key, cash, coalesce(past.earned_piastres, 0), past.settled_as,
      has_unsettled_steps and paid_in_full_as is null,
      coalesce(paid_in_full_as, case when past.earned_piastres > 0 then 'at_store' else 'accepted' end),
      case when paid_in_full_as is null then 0 else cash_to_store_piastres - cash end
    from past_trips past join orders on orders.id = past.order_id
    where released_at is not null
    order by released_at;
    drop table past_trips;

    update orders set goods_elsewhere = true
    where closed_at is null and id in (select order_id from former_trips where under_review and 'delivered' = any(steps));

    create index on former_trips (captain_id, accepted_at, seq);
    create index on former_trips (shift_booking_id) where shift_booking_id is not null;
    create index unfinished_former_trips on former_trips (captain_id) where stray_goods_at is not null or news is not null;
    create index unfinished_trips on orders (captain_id) where stray_goods_at is not null or news is not null;
  `);

export const down = (knex) =>
  knex.raw(`
    drop table former_trips;
    alter table orders ${ORDER_COLUMNS.map((column) => `drop ${column.split(' ')[0]}`).join(', ')};
    alter table orders rename constraint orders_earned_piastres_check to orders_check;
    alter table orders rename status_count to sequence;
  `);
