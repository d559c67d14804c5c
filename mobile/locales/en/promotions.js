export const promotions = {
  details: 'See details',
  until: 'Until {{time}}',
  previous: 'Previous offer',
  next: 'Next offer',
  position: 'Offer {{number}} of {{total}}',
  open: { shifts: 'See the shifts', wallet: 'Open the wallet', invite: 'Invite a friend' },
};
