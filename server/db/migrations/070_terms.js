import { textAr, textEn } from '../content/terms.js';

export async function up(knex) {
  await knex.raw(`
    create table terms (
      version integer primary key,
      text_ar text not null,
      text_en text not null,
      published_at timestamptz not null
    );

    create table terms_acceptances (
      captain_id uuid references captains,
      version integer references terms,
      accepted_at timestamptz not null,
      primary key (captain_id, version)
    );
  `);
  await knex('terms').insert({ version: 1, textAr, textEn, publishedAt: knex.fn.now() });
}

export const down = (knex) => knex.raw('drop table terms_acceptances, terms');
