export const account = {
  workStatus: { active: 'كابتن معتمد', training: 'في التدريب', suspended: 'موقوف' },
  weekEarnings: 'مكسب الأسبوع',
  weekTrips: 'مشاوير الأسبوع',
  money: 'الفلوس',
  work: 'الشغل',
  area: 'منطقتي',
  help: 'المساعدة',
  support: 'شات الدعم',
  terms: 'الشروط',
  newTerms: 'فيه نسخة جديدة مستنياك',
};
