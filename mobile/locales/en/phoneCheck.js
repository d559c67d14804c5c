export const phoneCheck = {
  title: 'Phone check',
  ready: 'This phone is ready for orders',
  toMend_one: '1 thing can cost you orders',
  toMend_other: '{{count}} things can cost you orders',
  banner: '{{problem}}. You may miss orders.',
  open: 'Fix it',
  didNotOpen: 'That page did not open. Look for it in your phone’s settings.',
  notifications: {
    fine: 'Notifications are on',
    problem: 'Notifications are off',
    advice: 'A new order makes no sound while the phone is locked or you are in another app.',
    action: 'Turn on notifications',
  },
  offerChannel: {
    fine: 'New orders ring',
    problem: 'New orders are silenced',
    advice: 'Allow these notifications, with sound, and let them pop up on the screen.',
    action: 'Turn on the sound',
  },
  location: {
    fine: 'Precise location is allowed',
    problem: 'Precise location is not allowed',
    advice: 'Orders go to the nearest captain. Choose Precise, and While using the app.',
    action: 'Allow precise location',
  },
  gps: {
    fine: 'GPS is on',
    problem: 'GPS is off',
    advice: 'No order can reach you until the phone knows where it is.',
    action: 'Turn on GPS',
  },
  battery: {
    fine: 'Battery saving leaves the app alone',
    problem: 'Battery saving can stop the app',
    advice: 'In the list of all apps, find Sekka Captain and choose Don’t optimise, or Unrestricted.',
    action: 'Open battery settings',
  },
  powerManager: {
    fine: 'You have opened the power manager',
    problem: 'The power manager can close the app',
    advice: 'This phone closes apps by itself. Let Sekka Captain start by itself and run in the background.',
    action: 'Open the power manager',
  },
  connection: {
    fine: 'Connected to Sekka',
    problem: 'Not connected to Sekka',
    advice: 'Check your signal and your mobile data, and turn off data saving.',
    action: 'Connect again',
  },
  test: {
    ring: 'Ring a test order',
    stop: 'Stop the test',
    title: 'Test order',
    body: 'This is how a new order rings.',
    notification: 'This is the sound when the phone is locked. Too quiet? Turn up the notification volume.',
    app: 'This is the sound inside the app. Too quiet? Turn up the media volume.',
  },
};

/** What the phone shows while the app is closed. */
export const closedApp = {
  interrupted: {
    title: 'Your phone closed Sekka Captain',
    body: 'Orders and tracking have stopped. Tap to carry on.',
  },
  reminder: { title: 'Your shift starts at {{time}}', body: 'Check in from {{time}}, online and inside the area.' },
};
