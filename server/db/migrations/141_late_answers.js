export const up = (knex) =>
  knex.raw(`
    alter table offers
      add km_to_store double precision,
      -- The offer ran out while no server was listening, so it is not missed.
      add excused boolean not null default false,
      add answered_late boolean not null default false,
      -- When this miss, with those beside it, set the captain offline.
      add set_offline_at timestamptz;

    -- When the order was found to be late. It stays late until it closes.
    alter table orders add late_at timestamptz;
  `);

export const down = (knex) =>
  knex.raw(`
    alter table orders drop late_at;
    alter table offers drop km_to_store, drop excused, drop answered_late, drop set_offline_at;
  `);
