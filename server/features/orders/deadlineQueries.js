import { orderQueries } from './queries.js';

/** Each of these queries skips rows that are locked, and leaves them for the next run. */
export function deadlineQueries({ db, captains, presence }) {
  const { open, searching } = orderQueries(db);
  const searchedSince = 'greatest(status_at, ready_at)';

  return {
    /** Searches that have run out, and those that are long and not yet marked as stuck. */
    overdue: ({ alertBefore, cancelBefore }, limit) =>
      searching()
        .whereRaw(`(${searchedSince} <= ? or (${searchedSince} <= ? and stuck_at is null))`, [
          cancelBefore,
          alertBefore,
        ])
        .limit(limit)
        .forNoKeyUpdate()
        .skipLocked()
        .pluck('id'),

    /** Orders in hand whose captain has fallen silent, or has been heard from again. */
    silenceChanged: (cutoff, limit) =>
      db(open().as('o'))
        .join(captains.view().as('c'), 'c.id', 'o.captainId')
        .join(presence.positions.view().as('p'), 'p.captainId', 'o.captainId')
        .whereRaw('(greatest(o.heard_at, p.seen_at) <= ?) = (o.stuck_at is null)', [cutoff])
        .select('o.id', 'o.statusCount', 'o.stuckAt')
        .limit(limit)
        .forNoKeyUpdate('c', 'o')
        .skipLocked(),
  };
}
