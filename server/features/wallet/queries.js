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

const REVERSAL_KEY = 'deposit_reversal:';
export const reversalKeyOf = (deposit) => REVERSAL_KEY + deposit.id;

const IS_REVERSED_DEPOSIT = `reason is not distinct from 'deposit' and (
  select count(*) > 0 from wallet_transactions as reversal
  where reversal.source_key = '${REVERSAL_KEY}' || wallet_transactions.id)`;

export const ledgerQueries = (db) => ({
  /** These two take the rows as JSON. */
  insert: db.prepare((now, rows) => db.raw(`${INSERT} returning *`, [now, rows])),
  insertWithCommit: db.prepareWrite((now, rows) => db.raw(INSERT, [now, rows])),
  find: (where) => db('walletTransactions').where(where).first(),
  list(where, paging, present) {
    const reversed = db.raw(`${IS_REVERSED_DEPOSIT} as reversed`);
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

  rowsBetween: ([from, to], { cursor, limit, ...where }) =>
    page(
      db('walletTransactions').where(where).where('createdAt', '>=', from).where('createdAt', '<', to),
      { cursor, limit },
      { by: ['createdAt', 'seq'], direction: 'asc' },
    ),

  pageOfBalances: (paging) => page(db('wallets'), paging, { by: ['captainId'] }),

  /** A debt dates from the latest row before which the balance was not negative. A reversed deposit never paid it. */
  pageOfDebts(paging) {
    const owingSince = db.raw(`(
      select created_at from (
        select created_at, sum(amount_piastres) over (order by seq desc) as since_then
        from wallet_transactions
        where captain_id = wallets.captain_id
          and reason is distinct from 'deposit_reversal' and not (${IS_REVERSED_DEPOSIT})
        order by seq desc
      ) newest_first
      where since_then <= wallets.balance_piastres limit 1) as owing_since`);
    return page(db('wallets').where('balancePiastres', '<', 0).select('*', owingSince), paging, { by: ['captainId'] });
  },

  pay: () =>
    db('walletTransactions')
      .whereIn('type', EARNING_TYPES)
      .select('captainId', 'orderId', 'bookingId', 'type', 'reason', 'amountPiastres', 'createdAt'),

  deposits: () =>
    db('walletTransactions')
      .where({ type: 'cash_adjust', reason: 'deposit' })
      .select('id', 'captainId', 'amountPiastres', 'createdAt'),

  balances: () => db.view('wallets', ['captainId', 'balancePiastres']),
  balanceOf: (captainId) => balanceIn(db('wallets').where({ captainId })),
  lockBalance: (captainId) => balanceIn(db('wallets').where({ captainId }).forUpdate()),
  lockCredits: (captainIds) =>
    db('wallets')
      .whereRaw('captain_id = any(?)', [captainIds])
      .where('balancePiastres', '>', 0)
      .orderBy('captainId')
      .forUpdate(),
});
