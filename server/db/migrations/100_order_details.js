export const up = (knex) =>
  knex.raw(`
    alter table orders
      add customer_name text,
      add ready_at timestamptz,
      add deliver_by timestamptz,
      add delivery_code text,
      add code_tries integer not null default 0,
      add code_result text check (code_result in ('matched', 'wrong', 'skipped')),
      add revision integer not null default 1,
      -- One entry for each revision after the first, oldest first. core/rules/orderRevisions.js describes an entry.
      add revisions jsonb not null default '[]';
  `);

export const down = (knex) =>
  knex.raw(`
    alter table orders drop customer_name, drop ready_at, drop deliver_by, drop delivery_code, drop code_tries,
      drop code_result, drop revision, drop revisions
  `);
