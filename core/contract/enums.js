export const LANGUAGES = ['ar', 'en'];
export const THEMES = ['system', 'light', 'dark'];
export const VEHICLE_TYPES = ['motorbike', 'bicycle', 'car'];
export const CAPTAIN_STATUSES = ['pending_docs', 'under_review', 'approved', 'rejected', 'suspended'];
export const AVAILABILITIES = ['offline', 'online', 'on_break', 'on_delivery'];

export const ACTIVE_ORDER_STATUSES = [
  'accepted',
  'at_store',
  'picked_up',
  'at_customer',
  'no_answer_wait',
  'returning',
];
export const CLOSED_ORDER_STATUSES = ['delivered', 'returned', 'cancelled'];
export const ORDER_STATUSES = ['offered', ...ACTIVE_ORDER_STATUSES, ...CLOSED_ORDER_STATUSES];
export const OFFER_RESPONSES = ['pending', 'accepted', 'declined', 'expired'];

export const EARNING_TYPES = ['earning', 'commission', 'bonus', 'guaranteed_min'];
export const TRANSACTION_TYPES = [...EARNING_TYPES, 'referral_reward', 'transfer', 'transfer_fee', 'cash_adjust'];

export const NOTIFICATION_KINDS = ['order', 'wallet', 'shift', 'system'];
export const STAFF_ROLES = ['admin', 'support', 'finance'];
