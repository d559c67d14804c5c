import * as z from 'zod';
import { TRANSACTION_TYPES } from './enums.js';
import { egp, id, instant, pageOf, pageQuery } from './fields.js';

export const Wallet = z.object({
  balanceEgp: egp,
  nextPayoutAt: instant,
  /** The Cairo date that `todayEarningsEgp` is for. */
  today: z.iso.date(),
  todayEarningsEgp: egp,
});

export const WalletTxn = z.object({
  id,
  captainId: id,
  type: z.enum(TRANSACTION_TYPES),
  amountEgp: egp,
  /** Which of its type's causes the row has, such as `deposit` or `reversal`. */
  reason: z.string().nullable(),
  orderId: id.nullable(),
  bookingId: id.nullable(),
  transferId: id.nullable(),
  referralId: id.nullable(),
  receipt: z.string().nullable(),
  /** What finance wrote for the captain. */
  note: z.string().nullable(),
  storeName: z.string().nullable(),
  createdAt: instant,
});

export const transactionsQuery = pageQuery.extend({
  type: z.enum(TRANSACTION_TYPES).optional(),
  orderId: id.optional(),
});

export const routes = {
  getWallet: {
    method: 'get',
    path: '/wallet',
    auth: 'captain',
    summary: "The balance, the next weekly payout and today's earnings",
    response: Wallet,
  },
  listTransactions: {
    method: 'get',
    path: '/wallet/transactions',
    auth: 'captain',
    summary: 'The ledger, newest first',
    query: transactionsQuery,
    response: pageOf(WalletTxn),
  },
};

/** The ledger, a transfer or an invite has changed: read again whichever is on show. */
export const framesToApp = { wallet: z.object({}) };
