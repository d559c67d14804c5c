import * as z from 'zod';
import { compact, tidy } from '../../rules/typing.js';
import { STAFF_ROLES } from '../enums.js';
import { byId, egpInput, optionalText, pageOf } from '../fields.js';
import { Wallet, WalletTxn, transactionsQuery } from '../wallet.js';

export const routes = {
  opsGetWallet: {
    method: 'get',
    path: '/ops/captains/:id/wallet',
    auth: 'staff',
    roles: STAFF_ROLES,
    summary: "A captain's balance",
    params: byId,
    response: Wallet,
  },
  opsListTransactions: {
    method: 'get',
    path: '/ops/captains/:id/transactions',
    auth: 'staff',
    roles: STAFF_ROLES,
    summary: "A captain's ledger, newest first",
    params: byId,
    query: transactionsQuery,
    response: pageOf(WalletTxn),
  },
  opsRecordDeposit: {
    method: 'post',
    path: '/ops/captains/:id/deposits',
    auth: 'staff',
    roles: ['finance'],
    summary: 'Record cash that a captain has handed in. A receipt counts once',
    status: 201,
    params: byId,
    body: z.object({
      amountEgp: egpInput.min(0.01),
      receipt: optionalText(100).overwrite(tidy).refine(compact, 'required'),
    }),
    response: WalletTxn,
  },
};

export const errors = {
  receipt_used: {
    status: 409,
    en: 'A deposit with that receipt number is already recorded.',
    ar: 'فيه توريد متسجّل قبل كده بنفس رقم الإيصال.',
  },
};
