import { EARNING_TYPES } from '@sekka/core/contract/enums.js';
import { page } from '../../db/paging.js';

const balanceIn = async (query) => (await query.first())?.balancePiastres ?? 0;

export const ledgerQueries = (db) => ({
  insert: (rows, now) =>
    db.prepared(
      `insert into wallet_transactions (captain_id, type, amount_piastres, source_key, reason, receipt, note,
         store_name, order_id, booking_id, transfer_id, referral_id, created_at)
       select posted.*, ?
       from jsonb_to_recordset(?::jsonb) as posted
         ("captainId" uuid, type text, "amountPiastres" bigint, "sourceKey" text, reason text, receipt text,
          note text, "storeName" text, "orderId" uuid, "bookingId" uuid, "transferId" uuid, "referralId" uuid)
       on conflict (source_key) do nothing
       returning *`,
      [now, JSON.stringify(rows)],
    ),
  find: (where) => db('walletTransactions').where(where).first(),
  list: (where, paging, present) => page(db('walletTransactions').where(where), paging, { present }),

  earnedBetween: (captainId, [from, to]) =>
    db('walletTransactions')
      .where({ captainId })
      .whereIn('type', EARNING_TYPES)
      .where('createdAt', '>=', from)
      .where('createdAt', '<', to)
      .select('type', 'amountPiastres', 'createdAt'),

  balances: () => db('wallets'),
  balanceOf: (captainId) => balanceIn(db('wallets').where({ captainId })),
  lockBalance: (captainId) => balanceIn(db('wallets').where({ captainId }).forUpdate()),
  lockCredits: (captainIds) =>
    db('wallets')
      .whereRaw('captain_id = any(?)', [captainIds])
      .where('balancePiastres', '>', 0)
      .orderBy('captainId')
      .forUpdate(),
});
