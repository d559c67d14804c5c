import { AsyncLocalStorage } from 'node:async_hooks';
import { fileURLToPath } from 'node:url';
import createKnex from 'knex';
import pg from 'pg';
import { postProcessResponse, wrapIdentifier } from './naming.js';
import { TIMEOUTS_MS, withoutTimeouts } from './outages.js';
import { STALE_STATEMENT, compile, compileOnce, runPrepared } from './prepared.js';
import { createTransaction } from './transaction.js';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

createKnex.QueryBuilder.extend('prepared', function prepared() {
  return this.queryContext().runAsPrepared(this);
});

const DEADLOCK = '40P01';
const ROW_NOT_AS_EXPECTED = '40001';
const WORTH_RETRYING = [DEADLOCK, ROW_NOT_AS_EXPECTED, STALE_STATEMENT];
const LOCK = 'select pg_advisory_xact_lock(hashtextextended(?, 0))';
const MOST_TRIES = 4;
// Idle connections are kept this long, because a new one has to prepare its statements again, which delays offers.
const KEEP_IDLE_MS = 600_000;

// PostgreSQL compiles a query to machine code when it guesses a high cost. That takes far longer than ours take to run.
const switchOffJit = (client, done) => client.query('set jit = off', done);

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
    pool: { min: 0, max: poolSize, idleTimeoutMillis: KEEP_IDLE_MS, afterCreate: switchOffJit },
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
  const current = () => (scope.getStore()?.isOpen?.() ? scope.getStore() : null);

  const pool = {
    acquire: () => knex.client.acquireConnection(),
    release: (acquired) => knex.client.releaseConnection(acquired),
    async send(query) {
      const acquired = await pool.acquire();
      try {
        return await acquired.query(query);
      } finally {
        pool.release(acquired);
      }
    },
  };

  function inBackground(task) {
    const finished = scope
      .run(undefined, async () => task())
      .catch((err) => logger.error({ err }, 'work after a commit failed'))
      .finally(() => running.delete(finished));
    running.add(finished);
  }

  async function attempt(work, isFirstTry) {
    const trx = createTransaction(pool, { isFirstTry, lockWaitMs: scope.getStore()?.lockWaitMs });
    let result;
    let refusal;
    try {
      try {
        result = await scope.run(trx, work);
      } catch (error) {
        if (!error.keepsWrites) throw error;
        refusal = error;
      }
      await trx.commit();
    } catch (error) {
      await trx.rollBack();
      throw error;
    }
    trx.afterCommit.forEach(inBackground);
    if (refusal) throw refusal;
    return result;
  }

  async function transaction(work) {
    if (current()) return work();
    for (let tries = 1; ; tries++) {
      try {
        return await attempt(work, tries === 1);
      } catch (error) {
        if (!WORTH_RETRYING.includes(error.code) || tries === MOST_TRIES) throw error;
      }
    }
  }

  function run({ statement, values }) {
    const trx = current();
    if (trx) return runPrepared(trx.send, statement, values);
    const runOnPool = () => runPrepared(pool.send, statement, values);
    return runOnPool().catch((error) => (error.code === STALE_STATEMENT ? runOnPool() : Promise.reject(error)));
  }

  function runAsPrepared(query) {
    const statement = compile(query);
    return run({ statement, values: statement.bindings });
  }

  function prepare(build) {
    const fill = compileOnce(build);
    return (...args) => run(fill(args));
  }

  function prepareWrite(build, { expectsRow = false } = {}) {
    const fill = compileOnce(build);
    return (...args) => {
      const trx = current();
      if (!trx || (expectsRow && !trx.isFirstTry)) return run(fill(args)).then(Boolean);
      trx.addWrite({ ...fill(args), expectsRow });
      return true;
    };
  }

  const context = { runAsPrepared };
  const joining = (query) => (current() ? query.connection(current().asConnection) : query);
  const from = (table) => joining(knex(table)).queryContext(context);
  const raw = (...sqlAndBindings) => joining(knex.raw(...sqlAndBindings));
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

  return Object.assign(from, {
    connection,
    transaction,
    raw,
    rows: async (...sqlAndBindings) => (await raw(...sqlAndBindings)).rows,
    /** Some columns of a table, for another feature to filter, select from or join as if they were the whole table. */
    view: (table, columns) => from(from(table).select(columns).as(table)),

    /**
     * The one row whose id is in `idColumn`, as a lateral subquery, with a `version` that changes with every update.
     * `offset 0` makes PostgreSQL look it up by that id.
     */
    rowAt: (table, idColumn) =>
      knex.raw('lateral (select *, xmin::text as version from ?? where id = ?? offset 0)', [table, idColumn]),

    /** `rows` as a prepared statement. `query.prepared()` does the same for a Knex query. */
    prepared: (...sqlAndBindings) => runAsPrepared(knex.raw(...sqlAndBindings)),

    /**
     * For what runs with every order: `prepare((id) => db('orders').where({ id }))` gives a function that runs the query
     * as a prepared statement, without Knex building it again. `compileOnce` says what the builder may do.
     */
    prepare,

    /**
     * The same for one insert, update or delete that returns no rows. In a transaction it waits, and is sent with the
     * other waiting writes as one statement before the next query or at the commit. Like them, it reads the other
     * tables as they were before that statement.
     *
     * With `expectsRow` it gives whether it found a row. The first try assumes that it will. If it does not, the
     * transaction is undone and run again, and this time the write is sent at once and gives the true answer.
     */
    prepareWrite,

    /**
     * Runs `read` outside the current transaction if that has done nothing yet and is on its first try, and otherwise
     * gives null. Nothing is locked, so what relies on the answer must be guarded by a write with `expectsRow`.
     */
    readAhead: (read) => (current().isFirstTry && current().isUntouched() ? scope.run(undefined, read) : null),

    /** Runs `work`, whose transactions wait no longer than `lockWaitMs` for a lock. Call it outside a transaction. */
    waitingAtMost: (lockWaitMs, work) => (current() ? work() : scope.run({ lockWaitMs }, work)),

    /** Waits for a named lock, across processes, and holds it until the transaction ends. */
    lock,

    /** Runs `task` once the transaction has committed, or at once outside one. Nothing waits for it. */
    afterCommit(task) {
      if (current()) current().afterCommit.push(task);
      else inBackground(task);
    },

    /** Resolves when no `afterCommit` task is running. */
    async settled() {
      while (running.size) await Promise.all(running);
    },

    /** How many queries and transactions are waiting for a connection. */
    queueLength: () => knex.client.pool.numPendingAcquires(),

    /**
     * Runs the pending migrations and gives their names. A second process waits for the first, where Knex would fail
     * it.
     */
    migrate,

    async checkMigrated() {
      const [, pending] = await knex.migrate.list();
      if (pending.length) throw new Error('The database is behind. Run `npm run migrate` first.');
    },

    close: () => knex.destroy(),
  });
}
