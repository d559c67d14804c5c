export const up = (knex) =>
  knex.raw(`
    create table app_versions (
      captain_id uuid primary key references captains,
      session_id uuid not null,
      version text,
      seen_at timestamptz not null
    )
  `);

export const down = (knex) => knex.raw('drop table app_versions');
