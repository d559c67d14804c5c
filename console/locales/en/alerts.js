export const alerts = {
  title: 'Alerts',
  subtitle: 'What needs a person now, most urgent first.',
  empty: { title: 'All clear', text: 'A new alert shows here by itself, and goes out by e-mail.' },
  respond: 'Respond',
  silence: 'Silence',
  andOthers: '(and {{number}} more)',
  place: 'Open the position: {{place}}',
  oldPlace: 'The position is from {{time}} ago. They may have moved.',
  resolve: 'Mark as handled',
  handled: 'Handled {{time}}',
  safe: { title: 'Is the captain safe?', text: 'This ends the alarm for all your colleagues.' },
  kinds: {
    emergency: {
      title: 'A captain needs help',
      advice: 'Call the captain now. The ambulance is 123 and the police 122.',
    },
    accident: {
      title: 'A captain has had an accident',
      advice: 'Call the captain first, then release or return the order.',
    },
    two_captains: {
      title: 'A released captain had already picked the order up',
      advice: 'Call both captains. Release the second if they have not paid; otherwise settle each for what they did.',
    },
    store_not_ready: {
      title: 'Handed back after a long wait',
      advice: 'Call the store before the next captain waits too. Change the ready time, or cancel the order.',
    },
    order_not_returned: {
      title: 'An order has not gone back to its store',
      advice: 'Call the captain, who gets no offers until it is returned or you settle it.',
    },
    wait_unconfirmed: {
      title: 'A wait that no position bears out',
      advice: 'Check with the store, then pay or refuse the wait on the order.',
    },
    order_silent: {
      title: 'A captain has gone silent with an order',
      advice: 'Call before you release it: they may have paid and picked up with no signal.',
    },
    order_late: {
      title: 'An order is late',
      advice: 'See where the captain is, and call to ask what is holding them up.',
    },
    order_unassigned: {
      title: 'Nobody has taken an order',
      advice: 'See who is free in the area. If nobody accepts, it is cancelled by itself.',
    },
    sms_budget_spent: {
      title: "Today's SMS budget is spent",
      advice: 'Nobody can get a sign-in code until midnight. If the demand is real, raise the budget in Settings.',
    },
    sms_budget_low: {
      title: "Today's SMS budget is nearly spent",
      advice: 'Four fifths are gone. Check with the gateway where they went, and raise the budget if they were needed.',
    },
    files_failing: {
      title: 'Photos cannot be stored',
      advice: 'Captains cannot finish a pickup or a delivery. Check the disk or the S3 store.',
    },
    sms_failing: {
      title: 'SMS is not going out',
      advice: 'Captains may get no sign-in code. Check the gateway and its credit.',
    },
    webhooks_failing: {
      title: 'The platform is not receiving webhooks',
      advice: 'It is missing order updates. They are kept, and sent once it answers.',
    },
    jobs_failing: {
      title: 'Background work keeps failing',
      advice: 'Deadlines or payouts may be late. Show the last error to whoever runs the server.',
    },
    mail_failing: {
      title: 'Mail is not going out',
      advice: 'Alerts show only in the console until the mail server answers.',
    },
    payout_failed: {
      title: 'A payout has failed',
      advice: 'The money is back in the wallet. Ask the captain to check their payout method.',
    },
    deletion_request: {
      title: 'A captain asks to delete their account',
      advice: "Settle the balance, then complete it from the captain's page.",
    },
  },
};
