export const up = (knex) =>
  knex.raw(`
    -- Earlier spans did not record their area, so they take the captain's present one.
    alter table online_spans add area_id uuid, add counted_until timestamptz;
    update online_spans set area_id = captains.area_id from captains where captains.id = captain_id;
    create index uncounted_spans on online_spans (id) where ended_at is null or counted_until is distinct from ended_at;

    -- Sums of the spans by Cairo date, which housekeeping keeps up to date.
    create table online_days (
      cairo_date date not null,
      area_id uuid not null references areas on delete cascade,
      seconds bigint not null,
      primary key (cairo_date, area_id)
    );
    create table online_hours (
      cairo_date date not null,
      area_id uuid not null references areas on delete cascade,
      hour smallint not null check (hour between 0 and 23),
      seconds bigint not null,
      primary key (area_id, cairo_date, hour)
    );
    create index on online_hours (cairo_date);
    create table captain_online_days (
      cairo_date date not null,
      area_id uuid not null references areas on delete cascade,
      captain_id uuid not null references captains,
      seconds integer not null,
      primary key (captain_id, cairo_date, area_id)
    );
    create index on captain_online_days (cairo_date);

    -- Hourly order counts were kept for four weeks, and are now kept for good.
    insert into hourly_orders
    select area_id, wall::date, extract(hour from wall), count(*)
    from orders, timezone('Africa/Cairo', created_at) wall
    where seq <= (select up_to_seq from counted_orders) group by 1, 2, 3
    on conflict do nothing;
    create index hourly_orders_by_date on hourly_orders (cairo_date);
  `);

export const down = (knex) =>
  knex.raw(`
    drop index hourly_orders_by_date;
    drop table captain_online_days, online_hours, online_days;
    alter table online_spans drop area_id, drop counted_until;
  `);
