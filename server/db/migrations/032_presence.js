export const up = (knex) =>
  knex.raw(`
    -- A row exists only while its captain is not offline. An index on the time or the position would end in-place
    -- updates and double their cost.
    create table positions (
      captain_id uuid primary key references captains,
      area_id uuid not null references areas,
      lat double precision,
      lng double precision,
      seen_at timestamptz not null,
      -- The delivery whose trail is being kept.
      order_id uuid,
      -- How this position compares with the one before it, which an update cannot otherwise return.
      resumed boolean not null default false,
      moved boolean not null default false
    ) with (fillfactor = 50);
    create index on positions (area_id);

    -- Written with each batch of positions, which foreign keys would slow down and make wait for other locks.
    create table trail_points (
      order_id uuid not null,
      captain_id uuid not null,
      lat double precision not null,
      lng double precision not null,
      seen_at timestamptz not null
    );
    create index on trail_points (order_id);
    create index on trail_points (seen_at);

    create table online_spans (
      id bigint generated always as identity primary key,
      captain_id uuid not null references captains,
      started_at timestamptz not null,
      ended_at timestamptz check (ended_at >= started_at)
    );
    create unique index one_open_span_per_captain on online_spans (captain_id) where ended_at is null;
    create index on online_spans (captain_id, (coalesce(ended_at, 'infinity')));

    create table breaks (
      id uuid primary key default gen_random_uuid(),
      captain_id uuid not null references captains,
      cairo_date date not null,
      planned_min smallint not null check (planned_min in (15, 30, 45, 60)),
      started_at timestamptz not null,
      ends_at timestamptz not null check (ends_at > started_at),
      ended_at timestamptz check (ended_at between started_at and ends_at)
    );
    create unique index one_running_break_per_captain on breaks (captain_id) where ended_at is null;
    create index on breaks (captain_id, cairo_date);
  `);

export const down = (knex) => knex.raw('drop table breaks, online_spans, trail_points, positions');
