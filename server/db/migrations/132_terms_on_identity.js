import { textAr, textEn } from '../content/terms.js';

/** The built-in terms now say how the ID number is kept. A company that has published its own terms keeps them. */
export async function up(knex) {
  const newest = await knex('terms').orderBy('version', 'desc').first();
  if (newest.version > 1 || newest.textEn === textEn) return;
  await knex('terms').insert({ version: 2, textAr, textEn, publishedAt: knex.fn.now() });
}

/** Published terms never change, because captains may have accepted them. */
export const down = async () => {};
