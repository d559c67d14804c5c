export const outbox = {
  state: { waiting: 'Waiting to upload', sending: 'Sending', confirmed: 'Confirmed', refused: 'Not accepted' },
  kept: 'Saved on this phone. It is sent by itself as soon as there is a signal.',
  refused: '{{title}}: not accepted',
  retake: 'Retake photo',
  support: 'Contact support',
  discard: {
    action: 'Remove',
    title: 'Remove it?',
    text: 'It will not be sent. If it is a delivery step, you go back to it and do the later steps again.',
    confirm: 'Yes, remove it',
  },
  notSaved: { title: 'That was not saved', text: 'Your phone may be full. Free some space, then try again.' },
  unreadable: 'This version cannot read some older saved steps. They are kept: update the app, or tell support.',
};
