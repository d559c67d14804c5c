export const areas = {
  title: 'Where will you work?',
  searchHint: 'Area or governorate',
  soon: 'Coming soon',
  unserved: 'Other governorates',
  noMatch: { title: 'No place by that name', text: 'Try another spelling, or the name of the governorate.' },
  short: {
    now: 'Needs captains',
    named: '{{area}} needs captains',
    waiting_one: '1 order waiting now',
    waiting_other: '{{count}} orders waiting now',
  },
  booked: {
    title: 'You have a shift in another area',
    text: 'Your booking ({{start}}) stays where it is. Change back in time to check in, or it counts as missed.',
    yes: 'Change my area',
    no: 'Stay here',
  },
  changed: 'Your area is now {{area}}.',
  notChanged: 'Your area did not change',
};
