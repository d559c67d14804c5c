export const account = {
  workStatus: { active: 'Approved captain', training: 'In training', suspended: 'Suspended' },
  weekEarnings: 'Earned this week',
  weekTrips: 'Trips this week',
  money: 'Money',
  work: 'Work',
  area: 'My area',
  help: 'Help',
  support: 'Support chat',
  terms: 'Terms',
  newTerms: 'A new version waits for you',
};
