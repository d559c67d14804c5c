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
    order_silent: {
      title: 'A captain has gone silent with an order',
      advice: 'Call before you release it: they may have paid and picked up with no signal.',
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
