import { countForBadge, feedPage, feedSummary } from '../../db/feeds.js';
import { page } from '../../db/paging.js';

const LONGEST_WAIT_FIRST = { by: ['t.urgency', 't.waitingSince', 't.number'], direction: 'asc' };
const LAST_CHANGED_FIRST = { by: ['t.updatedAt', 't.number'] };

export function ticketQueries(db, captains) {
  const withCaptain = () =>
    db('tickets as t')
      .join(captains.view().as('c'), 'c.id', 't.captainId')
      .select('t.*', 'c.name as captainName', 'c.phone as captainPhone', 'c.status as captainStatus');

  return {
    find: (where) => db('tickets').where(where).first(),
    many: (ids) => db('tickets').whereIn('id', ids),
    findWithCaptain: (id) => withCaptain().where('t.id', id).first(),
    lastOpen: (captainId) =>
      db('tickets').where({ captainId, ticketStatus: 'open' }).orderByRaw('updated_at desc, number desc').first(),

    list(categories, { status, captainId, ...paging }) {
      const query = withCaptain()
        .whereIn('t.category', categories)
        .where(captainId ? { 't.captainId': captainId } : {});
      if (status === 'waiting') return page(query.whereNotNull('t.waitingSince'), paging, LONGEST_WAIT_FIRST);
      return page(query.where(status ? { 't.ticketStatus': status } : {}), paging, LAST_CHANGED_FIRST);
    },

    insert: async (ticket) => (await db('tickets').insert(ticket, '*'))[0],
    update: async (id, changes) => (await db('tickets').where({ id }).update(changes, '*'))[0],
    /** Deleting a ticket also deletes its messages. */
    deleteAll: (captainId) => db('tickets').where({ captainId }).delete(),
  };
}

export function messageQueries(db) {
  const thread = (captainId) => db('chatMessages').where({ captainId });
  const unread = (captainId) => thread(captainId).whereRaw('not read');
  return {
    findSent: (captainId, clientId) => thread(captainId).where({ clientId }).first(),
    list: (captainId, paging) => feedPage(thread(captainId), paging),
    insert: async (message) => (await db('chatMessages').insert(message, '*'))[0],
    markRead: (captainId, upTo) => unread(captainId).where('seq', '<=', upTo).update({ read: true }),
    summaryView: (captainId) => feedSummary(db, 'chatMessages', captainId),
    unreadCount: (captainId) => countForBadge(db, unread(captainId)),
  };
}
