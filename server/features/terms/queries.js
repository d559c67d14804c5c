import { page } from '../../db/paging.js';

export const termsQueries = (db) => ({
  newest: (columns = '*') => db('terms').orderBy('version', 'desc').first(columns),
  list: (paging) => page(db('terms'), paging, { by: ['version'] }),
  insert: async (terms) => (await db('terms').insert(terms, '*'))[0],
  insertAcceptance: (acceptance) => db('termsAcceptances').insert(acceptance).onConflict().ignore(),
});
