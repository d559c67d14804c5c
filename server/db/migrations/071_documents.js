export const up = (knex) =>
  knex.raw(`
    -- A missing document has no row.
    create table documents (
      id uuid primary key default gen_random_uuid(),
      captain_id uuid not null references captains,
      kind text not null check (kind in ('id_front', 'id_back', 'vehicle_licence', 'personal_photo')),
      file_key text not null,
      status text not null check (status in ('uploaded', 'approved', 'rejected')),
      reject_reason text check ((reject_reason is not null) = (status = 'rejected')),
      uploaded_at timestamptz not null,
      unique (captain_id, kind)
    );
  `);

export const down = (knex) => knex.raw('drop table documents');
