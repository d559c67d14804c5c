export const areas = {
  title: 'Where will you work?',
  searchHint: 'Area or governorate',
  soon: 'Coming soon',
  unserved: 'Other governorates',
  noMatch: { title: 'No place by that name', text: 'Try another spelling, or the name of the governorate.' },
  changed: 'Your area is now {{area}}.',
  notChanged: 'Your area did not change',
};
