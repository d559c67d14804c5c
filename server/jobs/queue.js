import PgBoss from 'pg-boss';

// The wait doubles from 2 s to about a day and a half, so 25 retries span two weeks.
const RETRIES = { retryLimit: 25, retryDelay: 2, retryBackoff: true, expireInSeconds: 120, retentionMinutes: 43_200 };
const WORKER = { batchSize: 200, pollingIntervalSeconds: 0.5, includeMetadata: true };
const SCHEDULE_POLL_SECONDS = 15;

/** Work that leaves this system (mail, webhooks), and the schedules, on pg-boss. */
export function createJobQueue({ db, logger, metrics }) {
  const boss = new PgBoss({ ...db.connection, max: 2 });
  boss.on('error', (err) => logger.warn({ err }, 'the job queue met an error'));
  const lag = metrics.histogram('job_lag_seconds', 'How long a job waited after it fell due', ['queue']);

  async function runJob(name, handle, job) {
    lag.observe({ queue: name }, (job.startedOn - job.startAfter) / 1000);
    try {
      await handle(job.data);
    } catch (err) {
      logger.warn({ err, queue: name, tries: job.retryCount + 1 }, 'a job failed and will be retried');
      await boss.fail(name, job.id);
    }
  }

  return {
    /** The job is stored in the caller's transaction. */
    enqueue: (name, data) => boss.send(name, data, { db: { executeSql: db.driverQuery } }),

    async start(queues) {
      await boss.start();
      for (const [name, handle] of Object.entries(queues)) {
        await db.transaction(() => db.lock('queues').then(() => boss.createQueue(name, RETRIES)));
        await boss.work(name, WORKER, (batch) => Promise.all(batch.map((job) => runJob(name, handle, job))));
      }
    },

    /** One of the running processes calls `run` at each tick of `cron`, in UTC. */
    async schedule(name, cron, run) {
      await db.transaction(() => db.lock('queues').then(() => boss.createQueue(name, { policy: 'short' })));
      await boss.schedule(name, cron);
      await boss.work(name, { pollingIntervalSeconds: SCHEDULE_POLL_SECONDS }, run);
    },

    stop: () => boss.stop({ timeout: 15_000 }),
  };
}
