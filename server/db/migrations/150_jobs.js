export async function up(knex) {
  await knex.raw(`
    create table jobs (
      id uuid primary key,
      queue text not null,
      data jsonb not null,
      -- When any process may take the job. Null once it has been given up.
      run_at timestamptz,
      created_at timestamptz(3) not null,
      failures integer not null default 0,
      last_error text
    ) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
    create index on jobs (queue, run_at);

    create table system_parts (
      name text primary key,
      succeeded_at timestamptz,
      failed_at timestamptz,
      last_error text
    );
  `);

  const { rows } = await knex.raw("select from pg_tables where schemaname = 'pgboss' and tablename = 'job'");
  if (!rows.length) return;
  await knex.raw(`
    insert into jobs (id, queue, data, run_at, created_at, failures)
    select id, name, data, case when state <> 'failed' then now() end, created_on, retry_count
    from pgboss.job
    where name in ('webhook', 'mail') and state in ('created', 'retry', 'active', 'failed');
    drop schema pgboss cascade;
  `);
}

export const down = (knex) => knex.raw('drop table jobs, system_parts');
