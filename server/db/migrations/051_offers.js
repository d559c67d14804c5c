export const up = (knex) =>
  knex.raw(`
    create table offers (
      id uuid primary key default gen_random_uuid(),
      order_id uuid not null references orders,
      captain_id uuid not null references captains,
      commission_pct numeric(5, 2) not null check (commission_pct between 0 and 100),
      sent_at timestamptz not null,
      expires_at timestamptz not null check (expires_at > sent_at),
      response text not null default 'pending' check (response in ('pending', 'accepted', 'declined', 'expired')),
      -- An offer that was withdrawn is expired too, but not missed.
      missed boolean not null default false check (response = 'expired' or not missed)
    );
    create unique index one_pending_offer_per_order on offers (order_id) where response = 'pending';
    create unique index one_pending_offer_per_captain on offers (captain_id) where response = 'pending';
    create unique index no_offer_after_an_answer on offers (order_id, captain_id) where response <> 'expired';
    create index on offers (order_id);
    create index on offers (captain_id, sent_at);

    create index checked_in_captains on captains (area_id, priority_until) where priority_until is not null;
  `);

export const down = (knex) => knex.raw('drop table offers; drop index checked_in_captains');
