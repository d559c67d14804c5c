export const up = (knex) =>
  knex.raw(`
    alter table photos add bytes integer not null default 0;
    create index photos_in_quota on photos (captain_id, created_at) where used_for is null or used_for like 'report%';
    update photos set delete_after = least(delete_after, created_at + interval '7 days') where used_for is null;

    -- The days on which the file store has been searched for files that have no row.
    create table file_sweeps (day date primary key);
  `);

export const down = (knex) =>
  knex.raw('drop table file_sweeps; drop index photos_in_quota; alter table photos drop bytes');
