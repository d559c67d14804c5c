export const up = (knex) =>
  knex.raw(`
    -- Orders counted by area and Cairo hour.
    create table hourly_orders (
      area_id uuid not null references areas,
      cairo_date date not null,
      hour smallint not null check (hour between 0 and 23),
      orders integer not null check (orders > 0),
      primary key (area_id, cairo_date, hour)
    );

    create table counted_orders (up_to_seq bigint not null);
    insert into counted_orders values (0);
  `);

export const down = (knex) => knex.raw('drop table hourly_orders, counted_orders');
