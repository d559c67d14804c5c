export const cash = {
  title: 'Cash differences',
  subtitle: 'Orders that closed on another amount than expected.',
  account: "Captain's account",
  expectedEgp: 'Expected',
  confirmedEgp: 'Confirmed',
  shortfallEgp: 'Held',
  decision: 'Decision',
  statuses: { open: 'To decide', released: 'Accepted', upheld: 'Charged' },
  release: {
    action: 'Accept the amount',
    title: 'Give {{amount}} back to the captain?',
    text: 'It goes into their wallet at once, and cannot be taken back.',
  },
  uphold: 'Charge the captain',
  empty: {
    title: 'No differences here',
    text: 'When a captain confirms another amount, the shortfall is held until you decide.',
  },
};
