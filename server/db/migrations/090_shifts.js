export const up = (knex) =>
  knex.raw(`
    create table shifts (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      area_id uuid not null references areas,
      starts_at timestamptz not null,
      ends_at timestamptz not null check (ends_at > starts_at and ends_at - starts_at <= interval '24 hours'),
      guaranteed_min_piastres bigint not null check (guaranteed_min_piastres >= 0),
      per_trip_bonus_piastres bigint not null check (per_trip_bonus_piastres >= 0),
      min_attendance_pct smallint check (min_attendance_pct between 0 and 100),
      capacity integer not null check (capacity > 0),
      booked integer not null default 0 check (booked between 0 and capacity),
      cancelled_at timestamptz,
      unique (id, starts_at, ends_at)
    );
    create index on shifts (area_id, starts_at, seq);

    create table shift_bookings (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      captain_id uuid not null references captains,
      shift_id uuid not null,
      -- The shift's times, here so that due work and a captain's lists have an index.
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      status text not null default 'booked'
        check (status in ('booked', 'cancelled', 'checked_in', 'completed', 'no_show')),
      live boolean generated always as (status in ('booked', 'checked_in')) stored,
      checked_in_at timestamptz check ((checked_in_at is not null) = (status in ('checked_in', 'completed'))),
      reminded boolean not null default false,
      -- The statement, written at settlement.
      trips_count integer not null default 0,
      attendance_pct smallint not null default 0 check (attendance_pct between 0 and 100),
      earned_piastres bigint not null default 0 check (earned_piastres >= 0),
      top_up_piastres bigint not null default 0 check (top_up_piastres >= 0),
      bonus_piastres bigint not null default 0 check (bonus_piastres >= 0),
      foreign key (shift_id, starts_at, ends_at) references shifts (id, starts_at, ends_at)
    );
    create unique index one_live_booking_per_start on shift_bookings (captain_id, starts_at) where live;
    create index on shift_bookings (captain_id, starts_at, seq);
    create index on shift_bookings (shift_id, seq);
    create index on shift_bookings (ends_at) where live;
    create index on shift_bookings (starts_at) where status = 'booked' and not reminded;

    alter table orders add foreign key (shift_booking_id) references shift_bookings;
    alter table wallet_transactions add foreign key (booking_id) references shift_bookings;
  `);

export const down = (knex) => knex.raw('drop table shift_bookings, shifts cascade');
