export const up = (knex) =>
  knex.raw(`
    create table photos (
      key text primary key,
      captain_id uuid not null references captains,
      -- The one step, document or report that the photo serves.
      used_for text,
      created_at timestamptz not null,
      -- Null while the photo is one of the captain's documents.
      delete_after timestamptz
    );
    create index on photos (captain_id);
    create index on photos (delete_after);
  `);

export const down = (knex) => knex.raw('drop table photos');
