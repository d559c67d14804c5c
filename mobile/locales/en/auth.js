export const auth = {
  languageName: 'English',
  phone: {
    title: 'Sekka Captain',
    text: 'Sign in or join with your mobile number.',
    number: 'Mobile number',
    inviteCode: 'Invite code (optional)',
    send: 'Send code',
  },
  verify: {
    title: 'Enter the code',
    sentTo: 'We sent 6 digits by SMS to',
    changeNumber: 'Change',
    code: 'Verification code',
    wrong: 'That code is not right.',
    triesLeft_one: '1 try left',
    triesLeft_other: '{{count}} tries left',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'A new code is on its way.',
  },
};
