const days = (count) => (count === 1 ? '1 day' : `${count} days`);

const AFTER_DELETION = {
  title: 'When an account is deleted',
  facts: [
    {
      name: 'Erased',
      text: 'Your name, number, documents, plate, payout account, positions, photos, notifications and chat.',
    },
    {
      name: 'Kept, without your name',
      text: 'The record of orders and money, and of the terms that you accepted. It is part of our accounts, so it has no end date.',
    },
    {
      name: 'Your national ID number',
      text: 'Its coded form is erased, unless your account is suspended at the time. Then we keep it, to recognise a new application.',
    },
  ],
};

export const en = ({ trailDays, photoDays, notificationDays }) => ({
  edition: (version, date) => `Version ${version}, published on ${date}`,
  contact: {
    title: 'Talk to us',
    inApp: 'Open Support in the app. You can sign in with your number on any phone.',
    byMail: 'Without the app, send your question or your deletion request, with your mobile number, to',
  },
  pages: {
    terms: { label: 'Terms', title: 'Terms for captains' },
    privacy: {
      label: 'Privacy',
      title: 'Your privacy',
      lead: 'What the Sekka Captain app collects, why, and for how long. We do not sell your data.',
      groups: [
        {
          title: 'What we collect',
          facts: [
            {
              name: 'Your number, name, vehicle, area and app version',
              text: 'To sign you in and send you orders. Kept while you have an account.',
            },
            {
              name: 'Your documents and your photo',
              text: 'To check who you are. We record your plate and the expiry dates, and your national ID number in a coded form that can be compared but not read.',
            },
            {
              name: 'Your location',
              text: `Only while you are online, on a break or on a delivery, and on Android also while another app is in front. We keep your latest position until you go offline, and a delivery's route for ${days(trailDays)}.`,
            },
            {
              name: 'Photos of deliveries, problems and receipts',
              text: `To show what was picked up, handed over and paid. Kept for ${days(photoDays)}.`,
            },
            {
              name: 'Your work, wallet and payout account',
              text: 'Your trips, shifts and hours online, and where to send your money, so that we can pay you.',
            },
            {
              name: 'Messages',
              text: `Your chat with support is kept while you have an account, and notifications for ${days(notificationDays)}.`,
            },
          ],
        },
        {
          title: 'Who sees it',
          facts: [
            { name: 'Our staff', text: 'What their job needs. Each view of a document is recorded.' },
            {
              name: 'The delivery platform',
              text: "Your first name, number, vehicle and position while you carry its order, and that order's photos.",
            },
            { name: 'The customer', text: 'Your first name, vehicle and position while you carry their order.' },
            {
              name: 'The services that we use',
              text: 'The SMS provider gets your number, and the bank your name, number and payout account. The map comes from Mapbox, which sees the area that it shows.',
            },
          ],
        },
        AFTER_DELETION,
      ],
    },
    'delete-account': {
      label: 'Delete account',
      title: 'Delete your account',
      lead: 'You can ask for your Sekka Captain account to be deleted at any time, and change your mind until it is done.',
      steps: [
        'Open Sekka Captain and sign in with your number.',
        'Open Account, then Settings.',
        'Tap "Delete my account", then "Ask for deletion".',
        'We delete it once no order or transfer is open and your balance is zero. Support helps you to settle it.',
      ],
      groups: [AFTER_DELETION],
    },
  },
});
