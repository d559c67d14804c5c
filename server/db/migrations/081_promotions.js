export const up = (knex) =>
  knex.raw(`
    create table promotions (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      title_ar text not null,
      title_en text not null,
      text_ar text not null,
      text_en text not null,
      art text not null,
      link_to text,
      starts_at timestamptz not null,
      ends_at timestamptz not null check (ends_at > starts_at),
      -- Empty for every area.
      area_ids uuid[] not null
    );
    create index on promotions (ends_at, seq);
  `);

export const down = (knex) => knex.raw('drop table promotions');
