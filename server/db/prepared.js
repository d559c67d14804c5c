import { postProcessResponse } from './naming.js';

/** PostgreSQL's answer to a statement whose columns have been changed by a migration since it was prepared. */
export const STALE_STATEMENT = '0A000';

const names = new Map();
let namesGiven = 0;
const nameOf = (sql) => names.get(sql) ?? names.set(sql, `s${++namesGiven}`).get(sql);

/** A query in the driver's own form, on a Knex client's pool or in its transaction. */
export async function driverQuery(client, ...query) {
  const held = await client.acquireConnection();
  try {
    return await held.query(...query);
  } finally {
    await client.releaseConnection(held);
  }
}

/**
 * `query.prepared()` runs a Knex query as a statement that each connection parses and plans only once. It is for what
 * runs with every order. The plan then serves all values, so use it only where one index suits them all, and write the
 * condition of a partial index into the SQL. The SQL must take few forms: no `whereIn`.
 */
export async function runPrepared(query, mayRetry = !query.client.transacting) {
  const compiled = query.toSQL();
  const { sql, bindings } = compiled.toNative();
  try {
    const { rows, rowCount, fields } = await driverQuery(query.client, { name: nameOf(sql), text: sql }, bindings);
    if (!fields.length) return rowCount;
    return postProcessResponse(compiled.method === 'first' ? rows[0] : rows);
  } catch (error) {
    if (error.code === STALE_STATEMENT) names.clear();
    if (error.code === STALE_STATEMENT && mayRetry) return runPrepared(query, false);
    error.message = `${sql} - ${error.message}`;
    throw error;
  }
}
