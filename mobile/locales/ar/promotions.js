export const promotions = {
  details: 'شوف التفاصيل',
  until: 'لحد {{time}}',
  previous: 'العرض اللي قبله',
  next: 'العرض اللي بعده',
  position: 'عرض {{number}} من {{total}}',
  open: { shifts: 'شوف الشيفتات', wallet: 'افتح المحفظة', invite: 'ادعي صاحبك' },
};
