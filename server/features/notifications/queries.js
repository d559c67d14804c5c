import { countForBadge, feedPage, feedSummary } from '../../db/feeds.js';
import { deleteBefore } from '../../db/retention.js';

export function notificationQueries(db) {
  const unread = (captainId) => db('notifications').where({ captainId }).whereRaw('not read');
  return {
    list: (captainId, paging, present) => feedPage(db('notifications').where({ captainId }), paging, { present }),

    insert: (notices, now) =>
      db.prepared(
        `insert into notifications (captain_id, kind, text, link, created_at)
         select "captainId", kind, text, link, ?
         from jsonb_to_recordset(?::jsonb) as notice ("captainId" uuid, kind text, text jsonb, link jsonb)
         returning *`,
        [now, JSON.stringify(notices)],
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
