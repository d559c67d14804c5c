export const invite = {
  title: 'Invite & earn',
  subtitle: 'For captains and stores',
  yourCode: 'Your code',
  shareCode: 'Share your code',
  message: 'Join Sekka as a captain or a partner store, and sign up with my invite code: {{code}}',
  earned: 'Rewards earned',
  pending: 'No delivery yet',
  erased: 'Deleted account',
  captain: {
    name: 'Captain',
    reward: '{{amount}} for a captain',
    when: 'When they sign up with your code and deliver a first order.',
    invited: 'Captains invited',
  },
  partner: {
    name: 'Partner',
    reward: '{{amount}} for a store',
    when: 'When it gives your code and becomes a partner.',
    invited: 'Partners invited',
  },
  empty: { title: 'Nobody has used it yet', text: 'Send your code to a friend or a store that you know.' },
};
