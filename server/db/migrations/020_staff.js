export const up = (knex) =>
  knex.raw(`
    create table staff (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity unique,
      email text not null unique check (email = lower(email)),
      name text not null,
      role text not null check (role in ('admin', 'support', 'finance')),
      password_hash text not null,
      active boolean not null default true,
      -- Tokens carry this number, so raising it ends every sign-in.
      session integer not null default 1,
      created_at timestamptz not null
    );

    create table staff_sign_in_tries (
      email text primary key,
      tries integer not null,
      resets_at timestamptz not null
    );

    create table audit_entries (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      staff_id uuid not null references staff,
      action text not null,
      subject_id text,
      subject_name text,
      captain_id uuid,
      details jsonb not null,
      created_at timestamptz not null
    );
    create index on audit_entries (created_at, seq);
    create index on audit_entries (staff_id, created_at, seq);
    create index on audit_entries (action, created_at, seq);
    create index on audit_entries (staff_id, action, created_at, seq);
    create index on audit_entries (captain_id, created_at, seq) where captain_id is not null;

    create table platform_keys (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity unique,
      name text not null,
      key_hash text not null unique,
      ending text not null,
      created_at timestamptz not null,
      revoked_at timestamptz
    );
  `);

export const down = (knex) => knex.raw('drop table platform_keys, audit_entries, staff_sign_in_tries, staff');
