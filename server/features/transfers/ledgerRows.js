function rowsOf({ id, captainId, amountPiastres, feePiastres }, sign, reason) {
  return Object.entries({ transfer: amountPiastres, transfer_fee: feePiastres }).map(([type, piastres]) => ({
    captainId,
    type,
    reason,
    transferId: id,
    amountPiastres: sign * piastres,
    sourceKey: `${type}:${id}:${reason}`,
  }));
}

export const debitsOf = (transfer) => rowsOf(transfer, -1, transfer.kind);
export const reversalsOf = (transfer) => rowsOf(transfer, 1, 'reversal');
