export const keys = {
  title: 'Platform keys',
  subtitle: 'The delivery platform posts its orders with one of these.',
  create: 'New key',
  nameHint: 'Say where it will be used.',
  ending: 'Ends in',
  made: 'Made',
  live: 'Working',
  revoked: 'Revoked',
  empty: { title: 'No keys yet', text: "Make one and give it to the platform's developers." },
  shown: {
    title: 'Copy the key now',
    text: 'It is shown only this once. If it is lost, revoke it and make another.',
    kept: 'I have kept it',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke {{name}}?',
    text: 'Orders sent with it are refused from now on. It cannot be brought back.',
  },
};
