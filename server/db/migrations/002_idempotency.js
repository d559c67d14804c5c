export const up = (knex) =>
  knex.raw(`
    create table remembered_answers (
      key text primary key,
      request_hash text not null,
      sealed_answer text not null,
      created_at timestamptz not null
    );
    create index on remembered_answers (created_at);
  `);

export const down = (knex) => knex.raw('drop table remembered_answers');
