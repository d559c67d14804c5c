export const up = (knex) =>
  knex.raw(`
    create table alerts (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      key text not null unique,
      kind text not null check (kind in
        ('emergency', 'accident', 'order_silent', 'order_unassigned', 'payout_failed', 'deletion_request')),
      urgency smallint not null,
      captain_id uuid references captains,
      order_id uuid,
      area_id uuid references areas,
      lat double precision,
      lng double precision,
      created_at timestamptz not null,
      resolved_at timestamptz
    );
    create index on alerts (urgency, seq) where resolved_at is null;
    create index on alerts (order_id) where resolved_at is null;
    create index on alerts (captain_id);
  `);

export const down = (knex) => knex.raw('drop table alerts');
