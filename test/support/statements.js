import pg from 'pg';

/** Counts, by their SQL, the statements that this process sends to PostgreSQL from now on. BEGIN and COMMIT count too. */
export function countStatements() {
  const counts = new Map();
  const { query } = pg.Client.prototype;
  pg.Client.prototype.query = function counted(config, ...rest) {
    const sql = config.text ?? config;
    counts.set(sql, (counts.get(sql) ?? 0) + 1);
    return query.call(this, config, ...rest);
  };
  return counts;
}
