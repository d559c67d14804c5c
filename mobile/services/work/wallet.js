/** The routes that read a captain's money. */
export const MONEY_ROUTES = [
  'getWallet',
  'listTransactions',
  'getTransferQuote',
  'listTransfers',
  'getTransfer',
  'listReferrals',
  'getEarnings',
];

export function createWallet({ queries }) {
  queries.refreshOn('wallet', [...MONEY_ROUTES, 'listOrders', 'getOrder']);
  // An order may close without moving money, and time online is part of the week's figures.
  queries.refreshOn('status', ['listOrders', 'getOrder', 'getEarnings']);
  queries.refreshOn('pay_in', ['listPayIns']);
  return {};
}
