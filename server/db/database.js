import { AsyncLocalStorage } from 'node:async_hooks';
import { fileURLToPath } from 'node:url';
import createKnex from 'knex';
import pg from 'pg';
import { postProcessResponse, wrapIdentifier } from './naming.js';
import { TIMEOUTS_MS, withoutTimeouts } from './outages.js';
import { STALE_STATEMENT, driverQuery, runPrepared } from './prepared.js';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

createKnex.QueryBuilder.extend('prepared', function prepared() {
  return runPrepared(this);
});

const DEADLOCK = '40P01';
const LOCK = 'select pg_advisory_xact_lock(hashtextextended(?, 0))';
const MOST_TRIES = 3;
// A new connection must prepare its statements again, and an offer would wait for that.
const KEEP_IDLE_MS = 600_000;

/**
 * `db('table')` is a Knex query. Inside `db.transaction(work)` every query, in any service, joins that transaction,
 * and so does a nested `db.transaction`. Names are camelCase, except in Knex's `pluck`, which needs the column's own.
 */
export function openDatabase({ url, poolSize = 10, logger }) {
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...TIMEOUTS_MS,
  };
  const warn = (message) => logger.warn(String(message));
  const config = {
    client: 'pg',
    connection: { ...connection },
    pool: { min: 0, max: poolSize, idleTimeoutMillis: KEEP_IDLE_MS },
    acquireConnectionTimeout: 15_000,
    compileSqlOnError: false,
    migrations: { directory: fileURLToPath(new URL('migrations', import.meta.url)) },
    log: { warn, error: warn, deprecate: warn },
    wrapIdentifier,
    postProcessResponse,
  };
  const knex = createKnex(config);
  const scope = new AsyncLocalStorage();
  const running = new Set();
  const current = () => scope.getStore()?.trx ?? knex;

  function inBackground(task) {
    const finished = scope
      .run(undefined, async () => task())
      .catch((err) => logger.error({ err }, 'work after a commit failed'))
      .finally(() => running.delete(finished));
    running.add(finished);
  }

  async function attempt(work) {
    const unit = { trx: null, afterCommit: [], refusal: null };
    const result = await knex.transaction(async (trx) => {
      unit.trx = trx;
      try {
        return await scope.run(unit, async () => work());
      } catch (error) {
        if (!error.keepsWrites) throw error;
        unit.refusal = error;
      } finally {
        unit.trx = null;
      }
    });
    unit.afterCommit.forEach(inBackground);
    if (unit.refusal) throw unit.refusal;
    return result;
  }

  async function transaction(work) {
    if (scope.getStore()?.trx) return work();
    for (let tries = 1; ; tries++) {
      try {
        return await attempt(work);
      } catch (error) {
        if (![DEADLOCK, STALE_STATEMENT].includes(error.code) || tries === MOST_TRIES) throw error;
      }
    }
  }

  const raw = (...sqlAndBindings) => current().raw(...sqlAndBindings);
  const lock = (name) => raw(LOCK, [name]);

  async function migrate() {
    const migrator = createKnex({
      ...config,
      connection: { connectionString: withoutTimeouts(url) },
      pool: { min: 0 },
    });
    const inTurn = (trx) => trx.raw(LOCK, ['migrate']).then(() => migrator.migrate.latest());
    const [, ran] = await migrator.transaction(inTurn).finally(() => migrator.destroy());
    return ran;
  }

  return Object.assign((table) => current()(table), {
    connection,
    transaction,
    raw,
    rows: async (...sqlAndBindings) => (await raw(...sqlAndBindings)).rows,
    /** `rows`, as a prepared statement. */
    prepared: (...sqlAndBindings) => runPrepared(raw(...sqlAndBindings)),

    /** Waits for a named lock, across processes, and holds it until the transaction ends. */
    lock,

    /** Runs `task` once the transaction has committed, or at once outside one. Nothing waits for it. */
    afterCommit(task) {
      const unit = scope.getStore();
      if (unit?.trx) unit.afterCommit.push(task);
      else inBackground(task);
    },

    /** Resolves when no `afterCommit` task is running. */
    async settled() {
      while (running.size) await Promise.all(running);
    },

    /** How many queries and transactions are waiting for a connection. */
    queueLength: () => knex.client.pool.numPendingAcquires(),

    /** A query in the driver's own form, with $1 bindings and untouched column names. */
    driverQuery: (...query) => driverQuery(current().client, ...query),

    /** Knex fails a second migrator; the lock makes it wait instead. Gives the names of the migrations it ran. */
    migrate,

    async checkMigrated() {
      const [, pending] = await knex.migrate.list();
      if (pending.length) throw new Error('The database is behind. Run `npm run migrate` first.');
    },

    close: () => knex.destroy(),
  });
}
