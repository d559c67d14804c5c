export const cash = {
  title: 'فروق الكاش',
  subtitle: 'طلبات اتقفلت بمبلغ غير المطلوب.',
  account: 'كلام الكابتن',
  expectedEgp: 'المطلوب',
  confirmedEgp: 'اللي استلمه',
  shortfallEgp: 'المحجوز',
  decision: 'القرار',
  statuses: { open: 'مستني قرار', released: 'اتقبل', upheld: 'على الكابتن' },
  release: {
    action: 'اقبل المبلغ',
    title: 'ترجّع {{amount}} للكابتن؟',
    text: 'المبلغ هينزل في محفظته فوراً، ومينفعش يترجع فيه.',
  },
  uphold: 'حمّله للكابتن',
  empty: { title: 'مفيش فروق هنا', text: 'لما كابتن يأكّد مبلغ مختلف، العجز بيتحجز لحد ما تقرّر.' },
};
