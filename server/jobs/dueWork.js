import { isOutage } from '../db/outages.js';
import { coalesce } from '../kernel/coalesce.js';

const MOST_PASSES = 100;
const HOUSEKEEPING_SECONDS = 600;

/**
 * Deadlines are columns, and each piece of due work is an idempotent function of now that is safe in several
 * processes at once. Timers only make it prompt.
 */
export function createDueWork(pieces, { clock, db, logger, vitals }) {
  const timers = new Map();
  const running = new Set();
  let stopped = false;
  let timersMayRun = Promise.resolve();

  const run = coalesce(async (piece) => (stopped ? 0 : piece.run(clock.now())));

  /** A piece may work in batches: it runs again while it finds something to do. */
  async function drain(piece) {
    for (let pass = 0; pass < MOST_PASSES; pass++) if (!(await run(piece))) return;
  }

  function report(piece, err) {
    logger.error({ err, work: piece.name }, 'due work failed');
    // A database outage raises no alert, because an alert could be stored only after the outage had ended.
    if (isOutage(err)) vitals.stumbled('jobs', err);
    else vitals.failed('jobs', err, piece.name);
  }

  function repeat(piece) {
    const finished = timersMayRun
      .then(() => drain(piece))
      .then(
        () => vitals.succeeded('jobs', piece.name),
        (err) => report(piece, err),
      )
      .finally(() => {
        running.delete(finished);
        if (!stopped) timers.set(piece, setTimeout(repeat, (piece.everySeconds ?? HOUSEKEEPING_SECONDS) * 1000, piece));
      });
    running.add(finished);
  }

  /** One piece's work can make another due, so the round repeats until only housekeeping finds anything to do. */
  async function runInOrder() {
    for (let pass = 0, done = 1; done && pass < MOST_PASSES; pass++) {
      done = 0;
      for (const piece of pieces) done += (await (piece.everySeconds ? run(piece) : drain(piece))) || 0;
      await db.settled();
    }
  }

  return {
    start: () => pieces.forEach(repeat),

    /**
     * Resolves once everything that is due after `moveClock`, and all that follows from it, is done. The timers wait
     * meanwhile, or one could settle a shift before the captain who slept through it has been set offline.
     */
    runAll(moveClock) {
      const finished = Promise.all(running)
        .then(() => moveClock?.())
        .then(runInOrder);
      timersMayRun = finished.catch(() => {});
      return finished;
    },

    async stop() {
      stopped = true;
      for (const piece of pieces) piece.interrupt?.();
      timers.forEach((timer) => clearTimeout(timer));
      await Promise.all(running);
    },
  };
}
