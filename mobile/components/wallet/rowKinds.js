const TYPE_LOOKS = {
  earning: { icon: 'bag-check', tone: 'success' },
  commission: { icon: 'pie-chart', tone: 'neutral' },
  bonus: { icon: 'flash', tone: 'accent' },
  guaranteed_min: { icon: 'shield-checkmark', tone: 'accent' },
  referral_reward: { icon: 'gift', tone: 'accent' },
  transfer: { icon: 'paper-plane', tone: 'info' },
  transfer_fee: { icon: 'pricetag', tone: 'neutral' },
  cash_adjust: { icon: 'cash', tone: 'warning' },
};

const REASON_LOOKS = {
  tip: { icon: 'heart', tone: 'success' },
  waiting: { icon: 'hourglass', tone: 'accent' },
  correction: { icon: 'create', tone: 'info' },
};

export const lookOf = ({ type, reason }) =>
  REASON_LOOKS[reason] ?? TYPE_LOOKS[type] ?? { icon: 'wallet', tone: 'neutral' };

const CAUSES = {
  bonus: { tip: 'tip', waiting: 'waiting' },
  earning: { returned: 'returnPay', cancelled: 'cancelPay', handed_back: 'handBackPay', settled: 'settledPay' },
  referral_reward: { partner: 'partnerReward' },
  transfer: { weekly: 'weekly', reversal: 'transferBack' },
  transfer_fee: { reversal: 'feeBack' },
  cash_adjust: {
    deposit: 'deposit',
    deposit_reversal: 'depositUndone',
    shortfall: 'shortfall',
    shortfall_released: 'released',
  },
};

/** The name of a ledger row's title and explanation among the wallet's words. */
export function kindOf({ type, reason, amountEgp }) {
  if (reason === 'order_cash') return amountEgp < 0 ? 'cashHeld' : 'cashRepaid';
  if (type === 'earning' && reason === 'settled' && amountEgp < 0) return 'payTakenBack';
  if (type === 'commission' && amountEgp > 0) return 'commissionBack';
  if (reason === 'correction') return amountEgp < 0 ? 'correctionDown' : 'correctionUp';
  return CAUSES[type]?.[reason] ?? (type in TYPE_LOOKS ? type : 'other');
}

/** The link to the record that a row is about, or null. */
export function sourceOf({ orderId, bookingId, referralId }) {
  if (orderId) return { to: 'trip', id: orderId };
  if (bookingId) return { to: 'booking', id: bookingId };
  return referralId && { to: 'invite' };
}
