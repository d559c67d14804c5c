export const emergency = {
  title: 'Emergency',
  call: 'In danger? Call first. It needs no data.',
  ambulance: 'Ambulance',
  police: 'Police',
  alert: 'Alert Sekka',
  carries: {
    order: 'An alert tells our operations team who you are, where you are and which order you have.',
    position: 'An alert tells our operations team who you are and where you are.',
    unsurePosition:
      'An alert tells our operations team who you are. Your phone cannot say exactly where you are now, so tell them when they call.',
    noPosition:
      'An alert gives our operations team your name and number. You are offline, so they will not see where you are.',
  },
  confirm: {
    title: 'Send an emergency alert?',
    text: 'Our operations team is told that you need help now.',
    yes: 'Yes, I need help',
  },
  sending: { title: 'Sending your alert', text: 'It has not reached us yet.' },
  waiting: { title: 'Not sent yet', text: 'We keep trying while the app is open. Do not wait for it: call.' },
  sent: { title: 'Your alert has reached us', text: 'It arrived at {{time}}. Keep your phone near you.' },
  lost: { title: 'The alert was not sent', text: 'Call 123 or 122 now, then try again.' },
  tryNow: 'Try sending now',
  write: 'Write to support',
  again: 'Send another alert',
};
