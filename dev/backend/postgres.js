import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';
const CREATED_MEANWHILE = ['42P04', '23505'];

/** DATABASE_URL, or the local server as the user of this shell. */
export const devDatabaseUrl = () =>
  process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1/sekka_dev`;

export const withDatabaseName = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

/** Runs `work` on a connection of its own. */
export async function connected(url, work) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return work(client).finally(() => client.end());
}

export const quotedName = (url) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

const run = (url, sql) => connected(url, (client) => client.query(sql));
const runOnServer = (url, sql) => run(withDatabaseName(url, 'postgres'), sql);

/** Its message is one line that says what to set. */
export class PostgresUnreachable extends Error {
  constructor(cause) {
    super(
      `Cannot use PostgreSQL (${cause.message || cause.code}). Start it, or set DATABASE_URL, ` +
        'as in DATABASE_URL=postgres://user:password@127.0.0.1:5432/sekka_dev',
    );
  }
}

export async function createDatabaseIfMissing(url) {
  try {
    await run(url, 'select 1').catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return runOnServer(url, `create database ${quotedName(url)} encoding 'UTF8' template template0`);
    });
  } catch (error) {
    if (!CREATED_MEANWHILE.includes(error.code)) throw new PostgresUnreachable(error);
  }
}

export const dropDatabase = (url) => runOnServer(url, `drop database if exists ${quotedName(url)} with (force)`);
