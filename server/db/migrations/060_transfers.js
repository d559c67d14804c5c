export const up = (knex) =>
  knex.raw(`
    create table payout_methods (
      captain_id uuid primary key references captains,
      kind text not null check (kind in ('instapay', 'mobile_wallet', 'bank')),
      -- An InstaPay address, a mobile number or an IBAN.
      account text not null,
      bank_name text check (bank_name is null or kind = 'bank')
    );

    create table weekly_runs (
      sunday date primary key,
      -- The run goes through the captains in order of id, and has got this far.
      last_captain_id uuid,
      finished_at timestamptz
    );

    create table payout_batches (
      id uuid primary key,
      seq bigint generated always as identity unique,
      transfers_count integer not null check (transfers_count > 0),
      total_piastres bigint not null,
      exported_by text not null,
      created_at timestamptz not null
    );

    create table transfers (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity unique,
      captain_id uuid not null references captains,
      kind text not null check (kind in ('weekly', 'next_day')),
      status text not null default 'requested' check (status in ('requested', 'processing', 'paid', 'failed')),
      amount_piastres bigint not null check (amount_piastres > 0),
      fee_piastres bigint not null check (fee_piastres = 0 or (fee_piastres > 0 and kind = 'next_day')),
      -- The payout method as it was then. Erasing the captain leaves only its kind.
      method_kind text not null,
      account text check (account is not null or settled_at is not null),
      bank_name text,
      sunday date references weekly_runs check ((sunday is not null) = (kind = 'weekly')),
      batch_id uuid references payout_batches deferrable initially deferred,
      arrives_on date not null,
      reference text,
      failure_reason text,
      requested_at timestamptz not null,
      settled_at timestamptz check ((settled_at is not null) = (status in ('paid', 'failed'))),
      check (status <> 'processing' or batch_id is not null)
    );
    create unique index one_weekly_transfer_per_sunday on transfers (sunday, captain_id) where sunday is not null;
    create unique index one_pending_next_day_transfer on transfers (captain_id)
      where kind = 'next_day' and settled_at is null;
    create index on transfers (captain_id, seq);
    create index on transfers (status, seq);
  `);

export const down = (knex) => knex.raw('drop table transfers, payout_batches, weekly_runs, payout_methods');
