import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { coalesce } from '../kernel/coalesce.js';
import { summaryOf } from '../kernel/scrub.js';
import { jobQueries } from './queries.js';

// A process renews the lease of a running job every second, so only the jobs of a lost process are taken over.
const LEASE_MS = 15 * SECOND;
const GIVE_UP_MS = 14 * DAY;
const KEPT_MS = 30 * DAY;

/** A job waits a quarter of its age, from 2 seconds to 2 minutes. Gives null when it is time to give up. */
export function nextTry(createdAt, now) {
  const age = now - createdAt;
  return age > GIVE_UP_MS ? null : new Date(now + Math.min(Math.max(age / 4, 2 * SECOND), 2 * MINUTE));
}

/**
 * Work that leaves this system, such as mail and webhooks. Each job runs at least once and is settled alone. The
 * process that stores a job starts it straight after the commit. Retries follow real time, not the business clock.
 */
export function createJobQueue({ db, logger, metrics }) {
  const queries = jobQueries(db);
  const lag = metrics.histogram('job_lag_seconds', 'How long a job waited after it fell due', ['queue']);
  const queues = new Map();
  // The jobs that this process has leased. Each has its outcome, or null while it runs.
  const leased = new Map();
  const leaseEnd = () => new Date(Date.now() + LEASE_MS);
  const roomIn = (queue) => Math.max(queue.concurrency - queue.running.size, 0);

  async function outcomeOf(job) {
    lag.observe({ queue: job.queue }, (Date.now() - job.dueAt) / SECOND);
    try {
      await queues.get(job.queue).run(job.data);
      return { isDone: true };
    } catch (error) {
      logger.warn({ queue: job.queue, error: summaryOf(error) }, 'a job failed');
      return { runAt: nextTry(job.createdAt, Date.now()), error: summaryOf(error) };
    }
  }

  /** A job for which there is no room is handed back, for any process to take. */
  function begin(job) {
    const queue = queues.get(job.queue);
    if (!roomIn(queue)) {
      queue.hasBacklog = true;
      return leased.set(job.id, { runAt: job.dueAt });
    }
    leased.set(job.id, null);
    const finished = outcomeOf(job).then((outcome) => {
      leased.set(job.id, outcome);
      queue.running.delete(finished);
      if (outcome.isDone && queue.hasBacklog) db.afterCommit(exchange);
    });
    queue.running.add(finished);
  }

  const exchange = coalesce(async () => {
    const settled = [...leased.keys()].filter((id) => leased.get(id));
    const taken = [...leased].map(([id, outcome]) => ({ id, runAt: leaseEnd(), ...outcome }));
    const room = Object.fromEntries([...queues].map(([name, queue]) => [name, roomIn(queue)]));
    const due = await queries.exchange({ taken, room, now: new Date(), leaseEnd: leaseEnd() });
    for (const id of settled) leased.delete(id);
    for (const [name, queue] of queues)
      queue.hasBacklog = due.filter((job) => job.queue === name).length === room[name];
    due.forEach(begin);
  });

  return {
    /** The job is stored in the caller's transaction. */
    async enqueue(queue, data) {
      const job = { id: randomUUID(), queue, createdAt: new Date() };
      await queries.insert({ ...job, data: JSON.stringify(data), runAt: leaseEnd() });
      db.afterCommit(() => begin({ ...job, data, dueAt: job.createdAt }));
    },

    /** Tries the failed jobs that match again now, and gives how many there were. */
    retry: (queue, where) => queries.makeDue(queue, where, new Date()),
    listFailed: queries.listFailed,
    countWaiting: queries.count,

    due: [
      { name: 'jobs', everySeconds: 1, run: () => exchange() },
      { name: 'forget-old-jobs', run: () => queries.deleteBefore(new Date(Date.now() - KEPT_MS)) },
    ],

    start(definitions) {
      for (const [name, queue] of Object.entries(definitions)) queues.set(name, { ...queue, running: new Set() });
    },

    async stop() {
      for (const queue of queues.values()) Object.assign(queue, { concurrency: 0, hasBacklog: false });
      await Promise.all([...queues.values()].flatMap(({ running }) => [...running]));
      await exchange().catch((err) => logger.warn({ err }, 'the last jobs were not settled, and will run again'));
    },
  };
}
