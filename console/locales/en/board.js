export const board = {
  title: 'Live board',
  subtitle: 'Captains and open orders, with trouble first.',
  busyAreas: 'Busy areas',
  outline: 'The area with its captains and orders',
  show: 'Show',
  free: 'Free captains',
  onTheRoad: 'On the road',
  stuck: 'Stuck orders',
  silent: 'No signal',
  checkedIn: 'On a shift',
  orders: {
    tab: 'Orders ({{number}})',
    none: 'No open orders',
    noneText: 'A new order shows here the moment it arrives.',
  },
  captains: {
    tab: 'Captains ({{number}})',
    none: 'Nobody is online',
    noneText: 'Publish a shift to bring captains to this area.',
  },
  noAreas: { title: 'No area is open yet', text: 'An admin adds and opens one on the Areas page.' },
};
