import { screen } from '@testing-library/react-native';
import { anOffer } from '../../../test/doubles/records.js';
import { happen, renderApp, tap, wait } from '../../../test/doubles/renderApp.js';

const returnFromSettings = (phone, changes) =>
  happen(() => {
    Object.assign(phone, changes).setOnScreen(false);
    phone.setOnScreen(true);
  });

test('Home warns of what would cost offers, and each row leads to its fix', async () => {
  const { phone } = await renderApp({ device: { platform: 'android', permissions: { notifications: 'denied' } } });
  const faults = { offersRing: false, gpsEnabled: false, batteryOptimised: true, hasPowerManager: true };
  await returnFromSettings(phone, faults);
  expect(screen.getByText('Notifications are off. You may miss orders.')).toBeOnTheScreen();
  await tap('Fix it', /button|link/);
  expect(screen.getByText('5 things can cost you orders')).toBeOnTheScreen();

  for (const fix of ['notifications', 'the sound', 'GPS']) await tap(`Turn on ${fix}`);
  for (const page of ['battery settings', 'the power manager']) await tap(`Open ${page}`);
  expect(phone.opened).toEqual(['offer-settings:', 'battery-settings:', 'power-manager:']);

  await returnFromSettings(phone, { offersRing: true, batteryOptimised: false });
  expect(screen.getByText('This phone is ready for orders')).toBeOnTheScreen();
  expect(screen.queryByText(/You may miss orders/, { includeHiddenElements: true })).toBeNull();
});

test('a permission that has yet to be asked for is no cause for a warning', async () => {
  await renderApp({ device: { permissions: { notifications: 'undetermined', location: 'undetermined' } } });
  expect(screen.queryByText(/You may miss orders/)).toBeNull();
});

test('the test rings both ways, and never silences a real offer', async () => {
  const { phone, server } = await renderApp({ captain: { availability: 'online' } });
  await tap('Account', 'tab');
  await tap('Phone check');
  await tap('Ring a test order');
  expect([...phone.notifications.values()]).toMatchObject([{ offer: true, title: 'Test order' }]);
  await wait(5000);
  expect([phone.notifications.size, phone.sounding]).toEqual([0, true]);

  await happen(() => server.socket.push('offer', anOffer()));
  await wait(6000);
  expect(phone.sounding).toBe(true);
});
