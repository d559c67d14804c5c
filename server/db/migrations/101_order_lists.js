/** Brings words that were indexed with Persian letters or ligatures into the form that searches now use. */
const respell = (table) => String.raw`
  update ${table}
  set words = beginnings_of(array(
    select translate(lower(normalize(word, nfkc)), 'أإآٱةہھىیک', 'ااااهههييك') from unnest(tsvector_to_array(words)) word
  ))
  where words::text ~ '[ٱہھیک\ufb00-\uffef]'`;

export const up = (knex) =>
  knex.raw(`
    alter table orders add customer_erased_at timestamptz, alter customer_phone drop not null;
    create index orders_to_erase on orders (closed_at) where closed_at is not null and customer_erased_at is null;
    -- An upgrade erases nothing for 30 days, which leaves an admin time to choose the period.
    insert into settings
    select 'customerDays', to_jsonb(current_date - min(closed_at)::date + 30) from orders
    having current_date - min(closed_at)::date > 60;

    create index orders_by_posting on orders (created_at, seq);
    create index orders_by_closing on orders (closed_at, seq) where closed_at is not null;
    create index flagged_orders on orders (seq) where flags <> '{}';

    -- The index files each order under its block of 4,096 as well as its words, so a search can read the newest first.
    create function with_block(words tsvector, seq bigint) returns tsvector language sql immutable as $$
      select words || array_to_tsvector(array['#' || (seq / 4096)::text])
    $$;
    drop index order_search_words_idx;
    ${respell('order_search')};
    ${respell('captain_search')};
    create index order_search_by_block on order_search using gin (with_block(words, seq)) with (fastupdate = off);
  `);

export const down = (knex) =>
  knex.raw(`
    drop index orders_by_posting, orders_by_closing, flagged_orders, order_search_by_block;
    drop function with_block;
    create index on order_search using gin (words) with (fastupdate = off);
    update orders set customer_phone = '' where customer_phone is null;
    alter table orders drop customer_erased_at, alter customer_phone set not null;
  `);
