export const ledgerQueries = (db) => ({
  insert: (rows, now) =>
    db.rows(
      `insert into wallet_transactions (captain_id, type, amount_piastres, source_key, reason, order_id, created_at)
       select "captainId", type, "amountPiastres", "sourceKey", reason, "orderId", ?
       from jsonb_to_recordset(?::jsonb) as posted
         ("captainId" uuid, type text, "amountPiastres" bigint, "sourceKey" text, reason text, "orderId" uuid)
       on conflict (source_key) do nothing
       returning *`,
      [now, JSON.stringify(rows)],
    ),
  balances: () => db('wallets'),
  balanceOf: async (captainId) => (await db('wallets').where({ captainId }).first())?.balancePiastres ?? 0,
});
