export const receipts = {
  title: 'Receipts',
  subtitle: 'Cash that captains say they have paid in. Check that it arrived, then confirm.',
  statuses: { waiting: 'Waiting', confirmed: 'Confirmed', rejected: 'Turned down' },
  empty: { title: 'No receipts here', text: 'Captains send them from their wallet. Settings holds where they pay.' },
  photo: 'Photo of the receipt',
  sent: 'Sent',
  reference: 'Code on the payment',
  mayBeRepeat: 'This captain sent or was credited the same amount within three days. It may be the same payment.',
  accept: 'Confirm {{amount}}',
  otherAmount: 'Another amount',
  reject: { action: 'Turn down', title: 'Turn this receipt down', done: 'The captain has been told' },
};
