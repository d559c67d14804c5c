import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createMemoryServer } from '../../../test/doubles/memoryServer.js';
import { inSeconds } from '../../../test/doubles/records.js';
import { happen, renderApp, tap, wait } from '../../../test/doubles/renderApp.js';

async function openSettings() {
  const app = await renderApp({ captain: { status: 'under_review' } });
  await tap('Settings');
  return app;
}

test('the theme and the language hold at once and reach the account', async () => {
  const { server, phone } = await openSettings();
  await tap('Dark', 'radio');
  await tap('العربية', 'radio');
  expect(screen.getByRole('radio', { name: 'غامق' })).toBeChecked();
  expect(phone.isRtl).toBe(true);
  expect(server.state.captain).toMatchObject({ language: 'ar', theme: 'dark' });
});

test("another phone takes the account's language and theme, and changes neither", async () => {
  const server = createMemoryServer({ captain: { language: 'ar', theme: 'dark' } });
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 500));
  server.on('getState', () => slowly().then(() => ({ ...server.state, at: new Date() })));
  const { services } = await renderApp({ server });
  await wait(2000);
  expect(services.preferences.store.getState()).toEqual({ language: 'ar', theme: 'dark' });
  expect(server.callsTo('updateMe')).toEqual([]);
});

test('signing out warns of what has not been sent', async () => {
  const { services, setSignal } = await openSettings();
  await happen(() => setSignal(false));
  await happen(() => services.outbox.add({ lane: 'me', route: 'updateMe', request: { body: {} } }));
  await tap('Sign out');
  expect(screen.getByText(/1 step or message has not reached us/)).toBeOnTheScreen();
  await tap('Yes, sign out');
  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

test('the pictures of documents go when a sign-in ends away from Settings', async () => {
  const clear = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const { services } = await renderApp();
  expect(clear).not.toHaveBeenCalled();
  await happen(services.session.signOut);
  expect(clear).toHaveBeenCalledTimes(1);
});

test('a deletion is asked for after a question, and can be withdrawn', async () => {
  const { server } = await openSettings();
  const setting = (deletionRequestedAt) => () => server.change({ captain: { deletionRequestedAt } }).captain;
  server.on('requestDeletion', setting(inSeconds(0)));
  server.on('withdrawDeletion', setting(null));

  await tap('Delete my account');
  expect(server.callsTo('requestDeletion')).toEqual([]);
  await tap('Ask for deletion');
  await tap('Keep my account');
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
});
