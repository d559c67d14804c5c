export const partQueries = (db) => ({
  all: () => db('systemParts'),

  /** Several processes report on each part, and the latest word stands. */
  save: (parts) =>
    db.raw(
      `insert into system_parts as old
       select * from jsonb_to_recordset(?) as news (name text, "succeededAt" timestamptz, "failedAt" timestamptz, "lastError" text)
       order by name
       on conflict (name) do update set
         succeeded_at = greatest(old.succeeded_at, excluded.succeeded_at),
         failed_at = greatest(old.failed_at, excluded.failed_at),
         last_error = case when excluded.failed_at is null or excluded.failed_at < old.failed_at
           then old.last_error else excluded.last_error end`,
      [JSON.stringify(parts)],
    ),
});
