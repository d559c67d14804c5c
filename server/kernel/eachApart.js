import { isLockTimeout } from '../db/outages.js';

const LOCK_WAIT_MS = 500;

/**
 * For due work that goes through many records: one that fails is logged and left for the next run, so it cannot hold
 * up those behind it. One that is locked is skipped in the same way. Gives the records that were done.
 */
export const createEachApart =
  ({ db, logger, vitals }) =>
  async (records, work) => {
    const done = [];
    const errors = [];
    for (const record of records) {
      try {
        await db.waitingAtMost(LOCK_WAIT_MS, () => work(record));
        done.push(record);
      } catch (error) {
        if (!isLockTimeout(error)) errors.push(error);
      }
    }
    if (errors.length) {
      logger.error({ err: errors[0], records: errors.length }, 'due work failed for some records');
      vitals.stumbled('jobs', errors[0]);
    }
    return done;
  };
