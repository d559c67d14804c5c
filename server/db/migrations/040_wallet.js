export const up = (knex) =>
  knex.raw(`
    create table wallet_transactions (
      id uuid primary key default gen_random_uuid(),
      seq bigint generated always as identity,
      captain_id uuid not null references captains,
      type text not null check (type in
        ('earning', 'commission', 'bonus', 'guaranteed_min', 'referral_reward', 'transfer', 'transfer_fee', 'cash_adjust')),
      amount_piastres bigint not null check (amount_piastres <> 0),
      source_key text not null unique,
      -- Which of its type's causes this row has, such as a deposit or a shortfall.
      reason text,
      -- What the row is about. These records belong to features that are built on the wallet.
      order_id uuid,
      booking_id uuid,
      transfer_id uuid,
      referral_id uuid,
      receipt text,
      created_at timestamptz not null
    );
    create index on wallet_transactions (captain_id, seq);
    create index on wallet_transactions (captain_id, type, seq);
    create index on wallet_transactions (captain_id, created_at)
      where type in ('earning', 'commission', 'bonus', 'guaranteed_min');
    create index on wallet_transactions (order_id, seq) where order_id is not null;

    -- The sum of a captain's rows, kept by the database so that reading it does not slow down as history grows.
    create table wallets (
      captain_id uuid primary key references captains,
      balance_piastres bigint not null
    ) with (fillfactor = 70);

    create function add_to_wallets() returns trigger language plpgsql as $$
    begin
      insert into wallets (captain_id, balance_piastres)
      select captain_id, sum(amount_piastres) from added group by captain_id order by captain_id
      on conflict (captain_id) do update set balance_piastres = wallets.balance_piastres + excluded.balance_piastres;
      return null;
    end $$;
    create trigger add_to_wallets after insert on wallet_transactions
      referencing new table as added for each statement execute function add_to_wallets();

    create function refuse_change() returns trigger language plpgsql as $$
    begin
      raise exception '% is append-only', tg_table_name;
    end $$;
    create trigger append_only before update or delete or truncate on wallet_transactions
      for each statement execute function refuse_change();
  `);

export const down = (knex) =>
  knex.raw('drop table wallet_transactions, wallets; drop function add_to_wallets, refuse_change');
