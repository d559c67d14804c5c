import { inEgp } from '@sekka/core/rules/money.js';
import { maskAccount } from '@sekka/core/rules/wallet/payoutAccounts.js';

/** Stored rows as the API gives them. */

export const presentMethod = ({ account, ...method }) => ({
  ...method,
  handle: method.kind === 'bank' ? null : account,
  iban: method.kind === 'bank' ? account : null,
});

export const presentDestination = ({ kind, account, bankName }) => ({
  kind,
  bankName,
  masked: account && maskAccount(account),
});

export const presentTransfer = (row) => ({
  ...inEgp(row),
  destination: presentDestination({ ...row, kind: row.methodKind }),
});
