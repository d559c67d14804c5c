import { inBatches } from './batches.js';
import { runPrepared } from './prepared.js';

/**
 * One try at a transaction. It takes a connection and sends BEGIN only when its first query needs an answer. Writes
 * that need none wait until then, or until the end, where a single statement needs no BEGIN or COMMIT at all.
 */
export function createTransaction(pool, { isFirstTry, lockWaitMs }) {
  let waiting = [];
  let connection = null;
  let hasBegun = false;
  let isOpen = true;
  // Settles when BEGIN and every write that has left `waiting` have been answered.
  let caughtUp = null;

  const sendNow = (query) => connection.query(query);

  async function begin() {
    connection = await pool.acquire();
    await sendNow(lockWaitMs ? `begin; set local lock_timeout = ${lockWaitMs}` : 'begin');
  }

  async function sendAfter(earlier, batches) {
    await earlier;
    for (const { statement, values } of batches) await runPrepared(sendNow, statement, values);
  }

  function catchUp(batches = inBatches(waiting)) {
    waiting = [];
    hasBegun = true;
    caughtUp ??= begin();
    if (batches.length) caughtUp = sendAfter(caughtUp, batches);
    return caughtUp;
  }

  async function send(query) {
    if (isOpen) await catchUp();
    if (!isOpen) throw new Error('A query was made in a transaction that has ended');
    return sendNow(query);
  }

  async function end(command) {
    isOpen = false;
    const ending = connection;
    connection = null;
    try {
      await ending?.query(command);
    } catch (error) {
      await ending.end();
      throw error;
    } finally {
      if (ending) pool.release(ending);
    }
  }

  return {
    isFirstTry,
    afterCommit: [],
    send,
    /** What Knex takes for a connection. */
    asConnection: { query: (query, done) => send(query).then((result) => done(null, result), done) },
    isOpen: () => isOpen,
    isUntouched: () => !hasBegun && !waiting.length,
    addWrite: (write) => waiting.push(write),

    async commit() {
      const batches = inBatches(waiting);
      if (hasBegun || batches.length > 1) return catchUp(batches).then(() => end('commit'));
      isOpen = false;
      if (batches.length) await runPrepared(pool.send, batches[0].statement, batches[0].values);
    },

    /** Never fails: the error that led here is the one to report. */
    async rollBack() {
      isOpen = false;
      await Promise.allSettled([caughtUp]);
      await Promise.allSettled([end('rollback')]);
    },
  };
}
