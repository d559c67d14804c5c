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
