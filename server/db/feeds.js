import { LIMITS } from '@sekka/core/rules/limits.js';
import { page } from './paging.js';

/** A page of what came after the `seq` that the caller already has. */
export const feedPage = (query, { after = 0, ...paging }, options) =>
  page(query.where('seq', '>', after), paging, options);

/** Counts no further than a badge can show, so a long backlog costs nothing. */
export async function countForBadge(db, query) {
  const { count } = await db(query.select(1).limit(LIMITS.pageRows).as('counted')).count().first();
  return count;
}

/** A subquery that gives `{ newestSeq, unreadCount }` of one captain's rows. */
export function feedSummary(db, table, captainId) {
  const rows = () => db(table).where({ captainId });
  const unread = rows().whereRaw('not read').select(1).limit(LIMITS.pageRows);
  const summary = "json_build_object('newestSeq', coalesce(?, 0), 'unreadCount', count(*))";
  return db(unread.as('unread')).select(db.raw(summary, [rows().max('seq')]));
}
