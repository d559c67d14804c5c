/**
 * For due work that goes through many records: one that fails is logged and left for the next run, so it cannot hold
 * up those behind it. Gives the records that were done.
 */
export const createEachApart =
  ({ logger, vitals }) =>
  async (records, work) => {
    const done = [];
    const errors = [];
    for (const record of records) {
      try {
        await work(record);
        done.push(record);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length) {
      logger.error({ err: errors[0], records: errors.length }, 'due work failed for some records');
      vitals.stumbled('jobs', errors[0]);
    }
    return done;
  };
