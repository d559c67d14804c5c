export const up = (knex) =>
  knex.raw(`
    create table orders (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity unique,
      external_id text not null unique,
      request_hash text not null,
      area_id uuid not null references areas,

      store_name text not null,
      store_address text,
      store_phone text,
      store_lat double precision not null,
      store_lng double precision not null,
      drop_lat double precision not null,
      drop_lng double precision not null,
      drop_address text not null,
      drop_note text,
      customer_phone text not null,
      distance_km double precision not null check (distance_km >= 0),
      weight_kg double precision not null check (weight_kg >= 0),
      items jsonb not null,

      earning_piastres bigint not null check (earning_piastres >= 0),
      commission_pct numeric(5, 2) not null check (commission_pct between 0 and 100),
      cash_to_store_piastres bigint not null check (cash_to_store_piastres >= 0),
      cash_to_collect_piastres bigint not null check (cash_to_collect_piastres >= 0),
      cash_confirmed_piastres bigint check (cash_confirmed_piastres >= 0),
      -- The gross pay, once the order has closed.
      earned_piastres bigint check (earned_piastres between 0 and earning_piastres),

      status text not null check (status in ('offered', 'accepted', 'at_store', 'picked_up', 'at_customer',
        'no_answer_wait', 'returning', 'delivered', 'returned', 'cancelled')),
      outcome text generated always as (case when closed_at is not null then status end) stored,
      status_at timestamptz not null,
      sequence integer not null default 1,
      captain_id uuid references captains,
      shift_booking_id uuid,
      pickup_photo_key text,
      drop_photo_key text,
      return_photo_key text,
      wait_started_at timestamptz,
      calls_count integer not null default 0,
      cancelled_at timestamptz,
      cancel_reason text,

      flags text[] not null default '{}',
      under_review boolean not null default false,
      -- When the last step or call reached the server, which may be long after it happened.
      heard_at timestamptz,
      stuck_at timestamptz,
      created_at timestamptz not null,
      accepted_at timestamptz,
      closed_at timestamptz,

      check ((closed_at is not null) = (status in ('delivered', 'returned', 'cancelled'))),
      check (status = 'cancelled' or (captain_id is null) = (status = 'offered')),
      check ((captain_id is null) = (accepted_at is null))
    ) with (fillfactor = 85);

    -- No index names the status of an open order, so the steps between accepting and closing are in-place updates.
    create unique index one_active_order_per_captain on orders (captain_id)
      where closed_at is null and captain_id is not null;
    create index searching_orders on orders (area_id) where closed_at is null and captain_id is null;
    create index open_orders on orders (area_id) where closed_at is null;
    create index on orders (captain_id, accepted_at, seq);
    create index on orders (area_id, seq);
    create index on orders (outcome, seq) where outcome is not null;
    create index on orders (shift_booking_id) where shift_booking_id is not null;

    create table order_search (
      seq bigint primary key references orders (seq),
      words tsvector not null
    );
    create index on order_search using gin (words) with (fastupdate = off);

    create table order_events (
      id bigint generated always as identity primary key,
      order_id uuid not null references orders,
      kind text not null check (kind in ('status', 'call', 'late_step', 'settled')),
      sequence integer check ((sequence is not null) = (kind = 'status')),
      status text,
      actor text not null check (actor in ('platform', 'staff', 'captain', 'system')),
      captain_id uuid references captains,
      photo_key text,
      cash_piastres bigint,
      -- A release clears these from the order, but its captain may still have to be paid.
      commission_pct numeric(5, 2),
      earned_piastres bigint,
      note text,
      meters_away integer,
      occurred_at timestamptz not null,
      recorded_at timestamptz not null,
      unique (order_id, sequence)
    );
    create index on order_events (captain_id) where status = 'accepted';

    create table cash_differences (
      id uuid primary key references orders,
      seq bigint generated always as identity unique,
      captain_id uuid not null references captains,
      expected_piastres bigint not null,
      confirmed_piastres bigint not null check (confirmed_piastres <> expected_piastres),
      note text,
      status text not null default 'open' check (status in ('open', 'released', 'upheld')),
      created_at timestamptz not null,
      decided_at timestamptz check ((decided_at is null) = (status = 'open'))
    );
    create index on cash_differences (status, seq);
    create index on cash_differences (captain_id, seq);

    alter table wallet_transactions add foreign key (order_id) references orders;
    alter table alerts add foreign key (order_id) references orders;
  `);

export const down = (knex) => knex.raw('drop table order_search, cash_differences, order_events, orders cascade');
