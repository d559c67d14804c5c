export const offer = {
  title: 'New order',
  youKeep: 'Yours to keep',
  afterCommission: '{{earning}} earning, less {{commission}} commission',
  secondsLeft_one: '{{count}} second left',
  secondsLeft_other: '{{count}} seconds left',
  tripTakes: 'About {{duration}} in all',
  payStore: 'Pay the store',
  collect: 'Then collect',
  accept: 'Accept order',
  decline: 'Decline',
  noSignal: 'That did not get through. Find a signal and accept again before the time is up.',
  lost: {
    missed: 'You missed an order: its time ran out.',
    withdrawn: 'That order is no longer available. It does not count as missed.',
    unconfirmed: 'We could not confirm that order. If it is yours, it will open when the signal is back.',
  },
  notification: { title: 'New order: you keep {{amount}}', body: '{{store}} · {{distance}}' },
};
