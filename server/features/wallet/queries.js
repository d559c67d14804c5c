import { EARNING_TYPES } from '@sekka/core/contract/enums.js';
import { page } from '../../db/paging.js';

const balanceIn = async (query) => (await query.first())?.balancePiastres ?? 0;

const INSERT = `
  insert into wallet_transactions (captain_id, type, amount_piastres, source_key, reason, receipt, note,
    store_name, order_id, booking_id, transfer_id, referral_id, created_at)
  select posted.*, ?
  from jsonb_to_recordset(?::jsonb) as posted
    ("captainId" uuid, type text, "amountPiastres" bigint, "sourceKey" text, reason text, receipt text,
     note text, "storeName" text, "orderId" uuid, "bookingId" uuid, "transferId" uuid, "referralId" uuid)
  on conflict (source_key) do nothing`;

export const ledgerQueries = (db) => ({
  /** These two take the rows as JSON. */
  insert: db.prepare((now, rows) => db.raw(`${INSERT} returning *`, [now, rows])),
  insertWithCommit: db.prepareWrite((now, rows) => db.raw(INSERT, [now, rows])),
  find: (where) => db('walletTransactions').where(where).first(),
  list(where, paging, present) {
    const reversed = db.raw(`reason is not distinct from 'deposit' and (
      select count(*) > 0 from wallet_transactions as reversal
      where reversal.source_key = 'deposit_reversal:' || wallet_transactions.id) as reversed`);
    return page(db('walletTransactions').where(where).select('*', reversed), paging, { present });
  },
  eraseNotes: (captainId) => db('walletTransactions').where({ captainId }).whereNotNull('note').update({ note: null }),

  earnedBetween: (captainId, [from, to]) =>
    db('walletTransactions')
      .where({ captainId })
      .whereIn('type', EARNING_TYPES)
      .where('createdAt', '>=', from)
      .where('createdAt', '<', to)
      .select('type', 'amountPiastres', 'createdAt'),

  deposits: () =>
    db('walletTransactions')
      .where({ type: 'cash_adjust', reason: 'deposit' })
      .select('id', 'captainId', 'amountPiastres', 'createdAt'),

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
