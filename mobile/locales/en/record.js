export const record = {
  title: 'My record',
  subtitle: 'The last 30 days, as the office sees them',
  trips: { title: 'Trips', meaning: 'Orders that you delivered, or took back to the store.' },
  acceptedPct: {
    title: 'Offers accepted',
    meaning: 'It falls when you decline an offer, let it run out, or hand an order back with no long wait or change.',
  },
  onTimePct: {
    title: 'On time',
    meaning:
      'Delivered by the promised time, or within a calm ride plus 15 minutes. A slow store never counts against you.',
  },
  onlineHours: { title: 'Hours online', meaning: 'From going online to going offline, with your breaks.' },
  noShows: { title: 'Missed shifts', meaning: 'Shifts that you booked and did not check in to.' },
  flagged: {
    title: 'Orders we double-check',
    meaning:
      'Something was unusual, such as a wrong pin, another amount or a weak GPS. It holds back none of your pay.',
  },
  owedEgp: { title: 'Cash you owe', meaning: 'Cash from orders that is still with you now.' },
};
