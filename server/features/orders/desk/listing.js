import { CLOSED_ORDER_STATUSES } from '@sekka/core/contract/enums.js';
import { NO_CAPTAIN_FOUND } from '@sekka/core/format/reasons.js';
import { page, readCursor, writeCursor } from '../../../db/paging.js';
import { cairo } from '../../../kernel/cairo.js';
import { Refusal } from '../../../kernel/refusal.js';
import { searchFor, searchQueries } from '../search.js';

/** Filters that leave no more orders than this are applied before the words. */
const FEW = 1000;

/** How many orders with the right words are tried against the other filters: at first, and at most in one request. */
const TRIED = { first: 250, most: 10_000 };

const isDate = (bound) => typeof bound === 'string';

/** The lists of orders that staff and the platform read, newest first. */
export function createListing({ db }) {
  const search = searchQueries(db);

  function filtered({ status, outcome, flag, from, to, ...exact }, timeColumn) {
    const query = db('orders').where(exact);
    const wanted = outcome === 'lost' ? 'cancelled' : (outcome ?? status);
    if (status && status !== wanted) return query.whereRaw('false');
    if (CLOSED_ORDER_STATUSES.includes(wanted)) query.where({ outcome: wanted });
    else if (wanted) query.where({ status: wanted, closedAt: null });
    if (outcome === 'lost') query.where({ cancelReason: NO_CAPTAIN_FOUND });
    if (outcome === 'cancelled') query.whereRaw('cancel_reason is distinct from ?', [NO_CAPTAIN_FOUND]);

    if (flag) query.whereRaw("flags <> '{}'");
    if (flag && flag !== 'any') query.whereRaw('? = any(flags)', [flag]);

    if (from) query.where(timeColumn, '>=', isDate(from) ? cairo.instantAt(from) : from);
    if (isDate(to)) query.where(timeColumn, '<', cairo.rangeOf(to)[1]);
    else if (to) query.where(timeColumn, '<=', to);
    return query;
  }

  const pageAmong = (query, seqs, paging) => page(query.clone().whereRaw('seq = any(?)', [seqs]), paging);

  /** The page may be short, or empty, and still have a cursor: the search then goes on from where it stopped. */
  async function pageByWords(query, words, { cursor, limit }, count = TRIED.first) {
    const [beforeSeq] = cursor ? readCursor(cursor, 1) : [];
    if (cursor && !Number.isSafeInteger(beforeSeq)) throw new Refusal('invalid_cursor');
    const tried = await search.newestWith(words, { beforeSeq, count });
    const found = await pageAmong(query, tried, { limit });
    if (found.nextCursor || tried.length < count) return found;
    if (count < TRIED.most) return pageByWords(query, words, { cursor, limit }, TRIED.most);
    return { ...found, nextCursor: writeCursor([tried.at(-1)]) };
  }

  return async function list({ q, cursor, limit, dated, ...filters }) {
    const paging = { cursor, limit };
    const timeColumn = dated === 'closed' ? 'closedAt' : 'createdAt';
    const sortedBy = (filters.captainId && 'acceptedAt') || ((filters.from || filters.to) && timeColumn);
    const by = sortedBy ? [sortedBy, 'seq'] : ['seq'];
    const query = filtered(filters, timeColumn);
    const { id, words } = searchFor(q);
    if (id) query.where((either) => either.where({ id }).orWhere({ externalId: id }));
    if (words === undefined) return page(query, paging, { by });

    const few = Object.keys(filters).length && (await page(query.clone().select(by), { limit: FEW }, { by }));
    if (!few || few.nextCursor) return pageByWords(query, words, paging);
    const seqs = few.items.map(({ seq }) => seq);
    return pageAmong(query, await search.among(seqs, words), paging);
  };
}
