export const up = (knex) =>
  knex.raw(`
    alter table wallet_transactions add note text, add store_name text;

    -- A note may name a person, so erasing a captain must be able to clear it. Everything else stays append-only.
    drop trigger append_only on wallet_transactions;
    update wallet_transactions set store_name = orders.store_name from orders where orders.id = order_id;
    create trigger append_only
      before delete or truncate or update of id, seq, captain_id, type, amount_piastres, source_key, reason, order_id,
        booking_id, transfer_id, referral_id, receipt, store_name, created_at
      on wallet_transactions for each statement execute function refuse_change();
  `);

export const down = (knex) =>
  knex.raw(`
    drop trigger append_only on wallet_transactions;
    alter table wallet_transactions drop note, drop store_name;
    create trigger append_only before update or delete or truncate on wallet_transactions
      for each statement execute function refuse_change();
  `);
