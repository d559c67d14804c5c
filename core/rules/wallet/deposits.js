/** Whether a transfer may carry a deposit's money, and can still be stopped if that deposit is reversed. */
export const mayCarryDeposit = (transfer, deposit) =>
  transfer.status === 'requested' && new Date(transfer.requestedAt) >= new Date(deposit.createdAt);
