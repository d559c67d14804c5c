import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { happen, renderApp, tap, wait } from '../../../test/doubles/renderApp.js';
import { aNotification, feedHandlers } from '../../../test/doubles/supportRecords.js';

async function openApp(items = []) {
  const app = await renderApp({ handlers: feedHandlers('listNotifications', 'readNotifications', items) });
  async function notify(fields) {
    items.push(aNotification(fields));
    await happen(() => app.server.socket.push('notification', items.at(-1)));
    return items.at(-1);
  }
  return { ...app, notify };
}

const titlesOn = (phone) => [...phone.notifications.values()].map(({ title }) => title);
const heading = (name) => screen.getByRole('heading', { name });

test('newer word of an order takes its older instruction off the phone, and leaves that of another', async () => {
  const { phone, notify } = await openApp([]);
  const [first, second] = [randomUUID(), randomUUID()];
  await notify({ kind: 'order', title: 'Get your money back', link: { to: 'trip', id: first } });
  await notify({ kind: 'order', title: 'Take it back', link: { to: 'delivery', id: second } });
  await notify({ kind: 'order', title: 'Nothing to take back', link: { to: 'trip', id: second } });
  expect(titlesOn(phone)).toEqual(['Get your money back', 'Nothing to take back']);
});

test('what came while the socket was down is shown once on return, and what was there at launch is only counted', async () => {
  const { phone, setSignal, notify } = await openApp([aNotification({ title: 'Old' })]);
  const reconnectAfter = async (event) => {
    await happen(() => setSignal(false));
    await event();
    await happen(() => setSignal(true));
    await wait(2000);
  };
  await notify({ title: 'Live' });
  await reconnectAfter(() => notify({ title: 'Missed' }));
  expect(titlesOn(phone)).toEqual(['Live', 'Missed']);

  await reconnectAfter(() => phone.notifications.clear());
  expect(titlesOn(phone)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Notifications, 3 new' })).toBeOnTheScreen();
});

test('a tap that starts the app opens its screen, and marks it read', async () => {
  const { phone, restart, notify } = await openApp();
  const notification = await notify({ link: { to: 'chat' } });
  phone.adapters.push.onOpen = (listener) => {
    listener(notification);
    return () => {};
  };
  await restart();
  expect(heading('Support')).toBeOnTheScreen();
  expect(notification.read).toBe(true);
});

test.each([null, { to: 'a_later_feature' }])('a notification with the link %j opens the inbox', async (link) => {
  const { phone, notify } = await openApp();
  const { id } = await notify({ link });
  await happen(() => phone.tapNotification(id));
  expect(heading('Notifications')).toBeOnTheScreen();
});

test('the inbox marks one as read, or all, and clears them from the phone', async () => {
  const { phone, notify } = await openApp();
  for (const title of ['First', 'Second', 'Third']) await notify({ title });
  await tap(/^Notifications/);
  await tap(/Second/);
  expect(screen.getByText('2 unread')).toBeOnTheScreen();
  expect(titlesOn(phone)).toEqual(['First', 'Third']);

  await tap('Mark all as read');
  expect(screen.queryByText('New')).toBeNull();
  expect(titlesOn(phone)).toEqual([]);
});

test("signing out takes the captain's notifications off the phone", async () => {
  const { phone, services, notify } = await openApp();
  await notify({ title: 'Your transfer' });
  await happen(() => services.session.signOut());
  expect(titlesOn(phone)).toEqual([]);
});
