export const up = (knex) =>
  knex.raw(`
    create table remembered_answers (
      key text primary key,
      request_hash text not null,
      sealed_answer text not null,
      created_at timestamptz not null
    );
    create index on remembered_answers (created_at);

    -- Two statements in one round trip. The second sees what was committed while the first waited.
    create function lock_remembered_answer(wanted text) returns setof remembered_answers language plpgsql as $$
    begin
      perform pg_advisory_xact_lock(hashtextextended(wanted, 0));
      return query select * from remembered_answers where key = wanted;
    end $$;
  `);

export const down = (knex) => knex.raw('drop function lock_remembered_answer; drop table remembered_answers');
