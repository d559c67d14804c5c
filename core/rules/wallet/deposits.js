/** Whether a transfer was requested after a deposit, so may include its money, and can still be stopped. */
export const mayCarryDeposit = (transfer, deposit) =>
  transfer.status === 'requested' && new Date(transfer.requestedAt) >= new Date(deposit.createdAt);
