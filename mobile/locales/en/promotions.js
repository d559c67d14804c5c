export const promotions = {
  details: 'See details',
  until: 'Until {{time}}',
  previous: 'Previous promotion',
  next: 'Next promotion',
  position: 'Promotion {{number}} of {{total}}',
  open: { shifts: 'See the shifts', wallet: 'Open the wallet', invite: 'Invite a friend' },
};
