export const up = (knex) =>
  knex.raw(`
    alter table positions add mocked boolean not null default false;
    alter table trail_points add mocked boolean not null default false;

    -- The most that the captain will pay a store from their own pocket. Null sets no limit.
    alter table captains add max_front_piastres bigint check (max_front_piastres >= 0);
  `);

export const down = (knex) =>
  knex.raw(`
    alter table captains drop max_front_piastres;
    alter table trail_points drop mocked;
    alter table positions drop mocked;
  `);
