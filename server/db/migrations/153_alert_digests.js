export const up = (knex) =>
  knex.raw(`
    alter table alerts drop constraint if exists alerts_kind_check, add mailed_at timestamptz;
    update alerts set mailed_at = created_at;
    create index on alerts (kind, area_id, mailed_at);
  `);

export const down = (knex) => knex.raw('alter table alerts drop mailed_at');
