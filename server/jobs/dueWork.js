import { coalesce } from '../kernel/coalesce.js';

const MOST_PASSES = 100;

/**
 * Deadlines are columns, and each piece of due work is an idempotent function of now that is safe in several
 * processes at once. Timers and schedules only make it prompt.
 */
export function createDueWork(pieces, { clock, db, jobs, logger }) {
  const timers = new Map();
  const running = new Set();
  let stopped = false;

  const run = coalesce(async (piece) => (stopped ? 0 : piece.run(clock.now())));

  /** A piece may work in batches: it runs again while it finds something to do. */
  async function drain(piece) {
    for (let pass = 0; pass < MOST_PASSES; pass++) if (!(await run(piece))) return;
  }

  function tick(piece) {
    const finished = drain(piece)
      .catch((err) => logger.error({ err, work: piece.name }, 'due work failed'))
      .finally(() => running.delete(finished));
    running.add(finished);
    return finished;
  }

  function repeat(piece) {
    const next = () => tick(piece).then(() => repeat(piece));
    if (!stopped) timers.set(piece, setTimeout(next, piece.everySeconds * 1000));
  }

  return {
    async start() {
      // One schedule for them all, because pg-boss holds up the process while it checks each.
      const housekeeping = pieces.filter(({ everySeconds }) => !everySeconds);
      await jobs.schedule('housekeeping', '*/10 * * * *', () => Promise.all(housekeeping.map(tick)));
      for (const piece of pieces) {
        if (piece.everySeconds) repeat(piece);
        tick(piece);
      }
    },

    /** Resolves once everything that is due now, and all that follows from it, is done. */
    async runAll() {
      for (let pass = 0, done = 1; done && pass < MOST_PASSES; pass++) {
        done = 0;
        for (const piece of pieces) done += (await run(piece)) || 0;
        await db.settled();
      }
    },

    async stop() {
      stopped = true;
      timers.forEach((timer) => clearTimeout(timer));
      await Promise.all(running);
    },
  };
}
