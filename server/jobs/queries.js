import { page } from '../db/paging.js';

const EXCHANGE = `
  with taken as (
    select * from jsonb_to_recordset(:taken) as taken (id uuid, "isDone" boolean, "runAt" timestamptz, error text)
  ), done as (
    delete from jobs where id = any(array(select id from taken where "isDone"))
  ), kept as (
    update jobs
    set run_at = "runAt", failures = failures + (error is not null)::int, last_error = coalesce(error, last_error)
    from taken where jobs.id = taken.id and "isDone" is null
  ), due as (
    select job.* from jsonb_each_text(:room) as room, lateral (
      select id, run_at from jobs
      where queue = room.key and run_at <= :now and id not in (select id from taken)
      order by run_at limit room.value::int for update skip locked
    ) as job
  )
  update jobs set run_at = :leaseEnd where id = any(array(select id from due))
  returning id, queue, data, created_at, (select run_at from due where due.id = jobs.id) as due_at`;

export function jobQueries(db) {
  const exchange = db.prepare((values) => db.raw(EXCHANGE, values));
  const failed = (queue) => db('jobs').where({ queue }).where('failures', '>', 0);
  return {
    insert: db.prepareWrite((job) => db('jobs').insert(job)),

    /**
     * Stores the outcomes of the `taken` jobs, renews the leases of those still running, and leases due jobs up to each
     * queue's `room`.
     */
    exchange: ({ taken, room, ...times }) =>
      exchange({ taken: JSON.stringify(taken), room: JSON.stringify(room), ...times }),

    listFailed: (queue, paging) => page(failed(queue), paging, { by: ['createdAt', 'id'], direction: 'asc' }),
    makeDue: (queue, where, now) => failed(queue).where(where).update({ runAt: now }),
    count: async () => (await db('jobs').whereNotNull('runAt').count().first()).count,
    deleteBefore: (time) => db('jobs').where('createdAt', '<', time).delete(),
  };
}
