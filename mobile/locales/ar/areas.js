export const areas = {
  title: 'هتشتغل فين؟',
  searchHint: 'المنطقة أو المحافظة',
  soon: 'هتفتح قريب',
  unserved: 'باقي المحافظات',
  noMatch: { title: 'مفيش مكان بالاسم ده', text: 'جرّب تكتبه بشكل تاني، أو اكتب اسم المحافظة.' },
  changed: 'منطقتك بقت {{area}}.',
  notChanged: 'منطقتك متغيّرتش',
};
