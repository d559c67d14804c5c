import { countForBadge, feedPage, feedSummary } from '../../db/feeds.js';
import { deleteBefore } from '../../db/retention.js';

export function notificationQueries(db, captains) {
  const unread = (captainId) => db('notifications').where({ captainId }).whereRaw('not read');
  return {
    list: (captainId, paging, present) => feedPage(db('notifications').where({ captainId }), paging, { present }),

    /** Takes the notices as JSON, and leaves out those for an account that has been deleted. */
    insert: db.prepareWrite((notices, now) =>
      db.raw(
        `insert into notifications (id, captain_id, kind, text, link, created_at)
         select id, "captainId", kind, text, link, :now
         from jsonb_to_recordset(:notices) as notice (id uuid, "captainId" uuid, kind text, text jsonb, link jsonb)
         where (select erased_at is null from :captains c where c.id = "captainId")`,
        { notices, now, captains: captains.view() },
      ),
    ),

    /** The subquery hides the number of ids from the planner, which would otherwise plan each call afresh. */
    withLanguage: db.prepare((ids) =>
      db('notifications')
        .select('*', db.raw('(select language from ? c where c.id = captain_id)', [captains.view()]))
        .whereRaw('id = any(cast((select ?::uuid[]) as uuid[]))', [ids])
        .orderBy('seq'),
    ),

    markRead: (captainId, ids) =>
      unread(captainId)
        .modify((query) => ids && query.whereIn('id', ids))
        .update({ read: true }),

    unreadCount: (captainId) => countForBadge(db, unread(captainId)),
    summaryView: (captainId) => feedSummary(db, 'notifications', captainId),
    deleteBefore: (time) => deleteBefore(db, 'notifications', 'createdAt', time),
    deleteAll: (captainId) => db('notifications').where({ captainId }).delete(),
  };
}
