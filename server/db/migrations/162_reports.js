const sums = (names) => names.map((name) => `${name} bigint not null`).join(', ');

export const up = (knex) =>
  knex.raw(`
    -- Finished Cairo dates are summed once, so that a report reads a row for each day and not for each order.
    create table area_days (
      cairo_date date not null,
      area_id uuid,
      ${sums(['posted', 'delivered', 'returned', 'cancelled', 'lost'])},
      ${sums(['timed', 'accept_seconds', 'store_seconds', 'door_seconds', 'busy_seconds'])},
      ${sums(['trips_piastres', 'commission_piastres', 'bonus_piastres', 'guarantee_piastres'])},
      ${sums(['waiting_piastres', 'tips_piastres', 'corrections_piastres'])}
    );
    create index on area_days (cairo_date);

    create table captain_days (
      cairo_date date not null,
      captain_id uuid not null references captains,
      ${sums(['trips', 'accepted', 'passed', 'timed', 'on_time', 'flagged', 'no_shows'])},
      primary key (captain_id, cairo_date)
    );
    create index on captain_days (cairo_date);

    -- Every date before this one is in both tables.
    create table summed_days (only_row boolean primary key default true check (only_row), until date);
    insert into summed_days default values;

    create index ledger_by_time on wallet_transactions (created_at, seq);
    create index debts on wallets (balance_piastres, captain_id) where balance_piastres < 0;
    create index passed_offers_by_time on offers (sent_at) where missed or response = 'declined';
    create index passed_trips_by_time on former_trips (accepted_at) where passed;
    create index no_shows_by_time on shift_bookings (ends_at) where status = 'no_show';
  `);

export const down = (knex) =>
  knex.raw(`
    drop table area_days, captain_days, summed_days;
    drop index ledger_by_time, debts, passed_offers_by_time, passed_trips_by_time, no_shows_by_time;
  `);
