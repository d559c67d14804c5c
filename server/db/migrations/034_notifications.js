export const up = (knex) =>
  knex.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      captain_id uuid not null references captains,
      kind text not null check (kind in ('order', 'wallet', 'shift', 'system')),
      -- { ar: { title, body }, en: { title, body } }, so the inbox follows a change of language.
      text jsonb not null,
      link jsonb,
      read boolean not null default false,
      created_at timestamptz not null
    );
    create index on notifications (captain_id, seq);
    create index on notifications (captain_id) where not read;
    create index on notifications (created_at);
  `);

export const down = (knex) => knex.raw('drop table notifications');
