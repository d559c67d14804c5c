export const inbox = {
  title: 'Notifications',
  unread_one: '{{count}} unread',
  unread_other: '{{count}} unread',
  manyUnread: 'Over 99 unread',
  readAll: 'Mark all as read',
  new: 'New',
  support: { hint: 'Chat with our team', wrote: 'We have written to you' },
  empty: { title: 'No notifications yet', text: 'News of your orders, wallet and shifts is kept here.' },
  channels: { offers: 'New orders', general: 'Orders, wallet, shifts and support' },
};
