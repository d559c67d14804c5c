export const shell = {
  tabs: { Home: 'Home', Shifts: 'Shifts', Wallet: 'Wallet', Account: 'Account' },
  noInternet: 'No internet',
  stopSharing: 'Stop sharing location',
  finishDelivery: 'Finish current delivery',
  errors: {
    offline: 'We could not connect. Check your signal or mobile data, then try again.',
    unreadable: 'We could not read the reply. Try again, and update the app if it keeps happening.',
  },
  form: { tooLong: 'That is too long. The most is {{maximum}} characters.', invalid: 'Check what you entered here.' },
  crashed: { title: 'This screen stopped working', text: 'Your order and your money are safe. Try again to carry on.' },
  maintenance: {
    title: 'Closed for maintenance',
    text: 'No new orders go out until we are back. Your balance is safe.',
    backAt: 'Expected back',
    soon: 'Very soon',
    still: 'We are still working on it.',
  },
  update: {
    requiredTitle: 'Update to keep working',
    requiredText: 'This version can no longer take orders. Your account and balance stay as they are.',
    availableTitle: 'A new version is ready',
    availableText: 'Update when it suits you, for the latest fixes.',
    findInStore: 'Open your phone’s app store, look for Sekka Captain and tap Update.',
    now: 'Update now',
    stillRequired: 'The update is still needed.',
  },
};
