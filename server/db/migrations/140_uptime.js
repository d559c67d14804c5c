export const up = (knex) =>
  knex.raw(`
    -- The last time at which any server was known to be listening.
    create table heartbeat (
      only_row boolean primary key default true check (only_row),
      beat_at timestamptz
    ) with (fillfactor = 10);

    -- The newest position shows when the servers were stopped for this upgrade.
    insert into heartbeat (beat_at) select max(seen_at) from positions;

    create table outages (
      started_at timestamptz primary key,
      ended_at timestamptz not null check (ended_at > started_at)
    );
  `);

export const down = (knex) => knex.raw('drop table outages, heartbeat');
