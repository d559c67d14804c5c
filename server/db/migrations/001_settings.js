export const up = (knex) =>
  knex.raw(`
    -- Only the settings that operations has changed; the rest keep their defaults.
    create table settings (
      name text primary key,
      value jsonb not null
    );
  `);

export const down = (knex) => knex.raw('drop table settings');
