import * as z from 'zod';
import { STAFF_ROLES } from '../enums.js';
import { byId, pageOf } from '../fields.js';
import { Wallet, WalletTxn, transactionsQuery } from '../wallet.js';

const anyStaff = { method: 'get', auth: 'staff', roles: STAFF_ROLES, params: byId };

export const routes = {
  opsGetWallet: { ...anyStaff, path: '/ops/captains/:id/wallet', summary: "A captain's balance", response: Wallet },
  opsListTransactions: {
    ...anyStaff,
    path: '/ops/captains/:id/transactions',
    summary: "A captain's ledger, newest first",
    query: transactionsQuery,
    response: pageOf(WalletTxn.extend({ reversed: z.boolean() })),
  },
};
