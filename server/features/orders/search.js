import { id as uuid } from '@sekka/core/contract/fields.js';
import { tidy, wordsOf } from '@sekka/core/rules/typing.js';
import { withAnyArticle } from '../../db/wordSearch.js';
import { parsePhone } from '../../kernel/phoneNumbers.js';

/** The same number as in the database's `with_block`. */
const BLOCK = 4096;

/** What an order is found by. */
const searchWordsOf = ({ externalId, storeName, customerName, customerPhone }) =>
  wordsOf([externalId, storeName, customerName, customerPhone].join(' '));

/** Typed text as a filter: an `id`, or `words`, a tsquery for the start of each word or for a whole phone number. */
export function searchFor(text) {
  if (!text) return {};
  if (uuid.safeParse(tidy(text)).success) return { id: tidy(text) };
  const alternatives = [wordsOf(text).map(withAnyArticle).join(' & '), ...wordsOf(parsePhone(text) ?? '')];
  return { words: alternatives.join(' | ') };
}

/** The planner cannot tell a common word from a rare one, so `offset 0` fixes the order in which each query works. */
export const searchQueries = (db) => ({
  /** Replaces the words of orders whose details have changed. */
  reindex: (orders) =>
    db.raw(
      `update order_search set words = beginnings_of(string_to_array(changed.words, ' '))
       from unnest(?::bigint[], ?::text[]) changed (seq, words) where order_search.seq = changed.seq`,
      [orders.map(({ seq }) => seq), orders.map((order) => searchWordsOf(order).join(' '))],
    ),

  /** The `seq` of those among a few orders that have the words. */
  among: (seqs, words) =>
    db(db.raw('(select * from order_search where seq = any(?) offset 0) few', [seqs]))
      .whereRaw('words @@ ?::tsquery', [words])
      .pluck('seq'),

  /**
   * The `seq` of the newest orders before `beforeSeq` that have the words, at most `count` of them. It reads the index
   * block by block and stops once it has enough, so its cost does not depend on how many older orders match.
   */
  async newestWith(words, { beforeSeq = Number.MAX_SAFE_INTEGER, count }) {
    if (!words) return [];
    const rows = await db.rows(
      `select seq
       from generate_series(least((select coalesce(max(seq), 0) from order_search), :beforeSeq) / ${BLOCK}, 0, -1) block,
       lateral (
         select seq from (
           select seq from order_search
           where with_block(words, seq) @@ (cast(:words as tsquery) && cast('#' || block as tsquery)) offset 0
         ) in_block
         where seq < :beforeSeq order by seq desc
       ) newest_first
       limit :count`,
      { words, beforeSeq, count },
    );
    return rows.map(({ seq }) => seq);
  },
});

/** Gives a function that stores a new order with its words, and gives its row, or nothing if its number is taken. */
export function createInsertion(db) {
  const insert = db.prepare((row, words) =>
    db.raw(
      `with created as (:insertion on conflict (external_id) do nothing returning *),
       indexed as (insert into order_search select seq, beginnings_of(:words) from created)
       select * from created`,
      { insertion: db('orders').insert(row), words },
    ),
  );
  return async (row) => (await insert(row, searchWordsOf(row)))[0];
}
