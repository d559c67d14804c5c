export const up = (knex) =>
  knex.raw(`
    create table captains (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity unique,
      phone text unique check (phone ~ '^[+]201[0125][0-9]{8}$'),
      name text,
      vehicle_type text check (vehicle_type in ('motorbike', 'bicycle', 'car')),
      governorate_id smallint references governorates,
      area_id uuid references areas,
      status text not null default 'pending_docs'
        check (status in ('pending_docs', 'under_review', 'approved', 'rejected', 'suspended')),
      status_reason text,
      submitted_at timestamptz check (submitted_at is not null or status <> 'under_review'),
      training_passed boolean not null default false,
      invite_code text not null unique,
      invited_by uuid references captains check (invited_by <> id),
      language text not null default 'ar' check (language in ('ar', 'en')),
      theme text not null default 'system' check (theme in ('system', 'light', 'dark')),
      availability text not null default 'offline'
        check (availability in ('offline', 'online', 'on_break', 'on_delivery')),
      availability_since timestamptz not null,
      offline_after_order boolean not null default false,
      -- The end of the shift that the captain is checked in to.
      priority_until timestamptz,
      terms_version integer,
      deletion_requested_at timestamptz,
      erased_at timestamptz,
      created_at timestamptz not null,
      check ((phone is null) = (erased_at is not null)),
      check (availability = 'offline' or (area_id is not null and vehicle_type is not null and training_passed))
    ) with (fillfactor = 80);
    create index on captains (status, seq);
    create index on captains (area_id, seq);
    create index on captains (submitted_at, seq) where status = 'under_review';
    create index on captains (seq) where deletion_requested_at is not null;

    create function beginnings_of(words text[]) returns tsvector language sql immutable as $$
      select array_to_tsvector(array(select left(word, generate_series(1, length(word))) from unnest(words) word))
    $$;

    create table captain_search (
      seq bigint primary key references captains (seq),
      words tsvector not null
    );
    create index on captain_search using gin (words) with (fastupdate = off);
  `);

export const down = (knex) => knex.raw('drop table captain_search, captains; drop function beginnings_of');
