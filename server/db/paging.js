import { Refusal } from '../kernel/refusal.js';

const isDataException = (error) => error.code?.startsWith('22');

export const writeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

export function readCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === length && values.every((value) => ['string', 'number'].includes(typeof value))) return values;
  } catch {
    // Refused below, like any other cursor that we did not write.
  }
  throw new Refusal('invalid_cursor');
}

/**
 * One page of `query` as `{ items, nextCursor }`, by keyset. The `by` columns must be selected, not null, and together
 * unique; give them an index.
 */
export async function page(query, { cursor, limit }, { by = ['seq'], direction = 'desc', present } = {}) {
  if (cursor) {
    const [columns, values] = ['??', '?'].map((mark) => by.map(() => mark).join(', '));
    const beyond = direction === 'desc' ? '<' : '>';
    query.whereRaw(`(${columns}) ${beyond} (${values})`, [...by, ...readCursor(cursor, by.length)]);
  }
  const rows = await query
    .orderBy(by.map((column) => ({ column, order: direction })))
    .limit(limit + 1)
    .catch((error) => {
      throw cursor && isDataException(error) ? new Refusal('invalid_cursor') : error;
    });
  const items = rows.slice(0, limit);
  const lastKey = () => by.map((column) => items.at(-1)[column.split('.').at(-1)]);
  return {
    items: present ? items.map((row) => present(row)) : items,
    nextCursor: rows.length > limit ? writeCursor(lastKey()) : null,
  };
}

/** The same for a short list that is already in memory, in which the field `by` is unique. */
export function pageOfList(records, { cursor, limit }, by) {
  const start = cursor ? records.findIndex((record) => writeCursor([record[by]]) === cursor) + 1 : 0;
  if (cursor && !start) throw new Refusal('invalid_cursor');
  const items = records.slice(start, start + limit);
  return { items, nextCursor: start + limit < records.length ? writeCursor([items.at(-1)[by]]) : null };
}
