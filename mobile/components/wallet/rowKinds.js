export const TYPE_LOOKS = {
  earning: { icon: 'bag-check', tone: 'success' },
  commission: { icon: 'pie-chart', tone: 'neutral' },
  bonus: { icon: 'flash', tone: 'accent' },
  guaranteed_min: { icon: 'shield-checkmark', tone: 'accent' },
  referral_reward: { icon: 'gift', tone: 'accent' },
  transfer: { icon: 'paper-plane', tone: 'info' },
  transfer_fee: { icon: 'pricetag', tone: 'neutral' },
  cash_adjust: { icon: 'cash', tone: 'warning' },
};

const CAUSES = {
  earning: { returned: 'returnPay', cancelled: 'cancelPay', settled: 'settledPay' },
  referral_reward: { partner: 'partnerReward' },
  transfer: { weekly: 'weekly', reversal: 'transferBack' },
  transfer_fee: { reversal: 'feeBack' },
  cash_adjust: { deposit: 'deposit', shortfall: 'shortfall', shortfall_released: 'released' },
};

/** The name of a ledger row's title and explanation among the wallet's words. */
export function kindOf({ type, reason, amountEgp }) {
  if (reason === 'order_cash') return amountEgp < 0 ? 'cashHeld' : 'cashRepaid';
  return CAUSES[type]?.[reason] ?? type;
}

/** The link to the record that a row is about, or null. */
export function sourceOf({ orderId, bookingId, referralId }) {
  if (orderId) return { to: 'trip', id: orderId };
  if (bookingId) return { to: 'booking', id: bookingId };
  return referralId && { to: 'invite' };
}
