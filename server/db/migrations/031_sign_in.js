export const up = (knex) =>
  knex.raw(`
    create table sign_in_codes (
      id bigint generated always as identity primary key,
      phone_hash text not null,
      address_hash text not null,
      code_hash text not null,
      request_key text,
      invited_by uuid references captains,
      tries smallint not null default 0,
      used boolean not null default false,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sign_in_codes (phone_hash, id);
    create index on sign_in_codes (address_hash, created_at);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      captain_id uuid not null references captains,
      created_at timestamptz not null,
      ended_at timestamptz,
      -- The error code that its tokens now get.
      ended_as text,
      check ((ended_at is null) = (ended_as is null))
    );
    create unique index one_session_per_captain on sessions (captain_id) where ended_at is null;
    create index on sessions (ended_at) where ended_at is not null;

    create table refresh_tokens (
      hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      parent_hash text,
      expires_at timestamptz not null
    );
    create index on refresh_tokens (session_id);
  `);

export const down = (knex) => knex.raw('drop table refresh_tokens, sessions, sign_in_codes');
