export const CATEGORY_LOOKS = {
  store_closed: { icon: 'storefront', tone: 'accent' },
  item_missing: { icon: 'bag-remove', tone: 'accent' },
  accident: { icon: 'medkit', tone: 'danger' },
  vehicle_issue: { icon: 'construct', tone: 'accent' },
  address_wrong: { icon: 'location', tone: 'accent' },
  other: { icon: 'ellipsis-horizontal', tone: 'accent' },
  question: { icon: 'help-circle', tone: 'info' },
  cash_difference: { icon: 'cash', tone: 'warning' },
  late_step: { icon: 'time', tone: 'warning' },
  emergency: { icon: 'warning', tone: 'danger' },
};
