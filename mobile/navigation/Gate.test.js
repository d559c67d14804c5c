import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { aCaptain, anOrder } from '../../test/doubles/records.js';
import { happen, renderApp, tap, wait } from '../../test/doubles/renderApp.js';
import { buildServices } from '../../test/doubles/startServices.js';
import { Text } from '../components/ui/index.js';
import { screens } from './declared.js';
import { SIGNED_IN, stageOf } from './stages.js';

const STORES = { androidStoreUrl: 'https://store.test/android', iosStoreUrl: 'https://store.test/ios' };
const home = () => screen.queryByRole('tab', { name: 'Home' });

test.each([
  [{ status: 'pending_docs', termsVersion: null, name: null }, 'terms'],
  [{ status: 'pending_docs', name: null }, 'profile'],
  [{ status: 'pending_docs', areaId: null }, 'profile'],
  [{ status: 'pending_docs' }, 'documents'],
  [{ status: 'under_review' }, 'documents'],
  [{ status: 'rejected' }, 'documents'],
  [{ status: 'approved', trainingPassed: false }, 'working'],
  [{ status: 'suspended' }, 'working'],
])('a captain with %j is at the stage %s', (fields, stage) => {
  expect(stageOf(aCaptain(fields))).toBe(stage);
});

test('chat, the inbox and settings are open at every signed-in stage', () => {
  for (const name of ['Chat', 'Inbox', 'Settings']) expect(screens[name].stages).toEqual(SIGNED_IN);
});

test('a first launch with no signal says so, and goes on by itself when signal comes', async () => {
  const { phone, server, setSignal } = buildServices({ signedIn: false });
  setSignal(false);
  await renderApp({ phone, server });
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  await happen(() => setSignal(true));
  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
});

test('maintenance is noticed on a return, holds from its last copy, and ends with its frame', async () => {
  jest.setSystemTime(Date.parse('2027-01-10T10:00:00Z'));
  const app = await renderApp();
  Object.assign(app.server.config, { maintenance: true, maintenanceUntil: '2027-01-10T12:30:00.000Z' });
  await happen(() => app.phone.setOnScreen(true));
  expect(home()).toBeNull();

  await happen(() => app.setSignal(false));
  await app.restart();
  expect(screen.getByText(/^Today, 2:30\sPM$/i)).toBeOnTheScreen();

  await happen(() => app.setSignal(true));
  await happen(() => app.server.changeConfig({ maintenance: false }));
  expect(home()).toBeOnTheScreen();
});

test('a captain who is online during maintenance can stop sharing', async () => {
  const { phone } = await renderApp({ config: { maintenance: true }, captain: { availability: 'online' } });
  expect(screen.queryByText('Finish current delivery')).toBeNull();
  await tap('Stop sharing location');
  expect(phone.gps).toBeNull();
});

test.each([
  ['Closed for maintenance', { maintenance: true }],
  ['Update to keep working', { minVersion: '2.0.0' }],
])('"%s" lets a delivery be finished, and nothing else', async (title, config) => {
  await renderApp({ config, captain: { availability: 'on_delivery' }, state: { order: anOrder() } });
  await tap('Finish current delivery');
  expect(screen.getAllByText(/Koshary El Nasr/)[0]).toBeOnTheScreen();

  await tap('Back');
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test("1.9.0 is below a minimum of 1.10.0, and the alert leads to this phone's store and stays", async () => {
  const { phone } = await renderApp({ device: { appVersion: '1.9.0' }, config: { ...STORES, minVersion: '1.10.0' } });
  await tap('Update now');

  expect(phone.opened).toEqual([`https://store.test/${Platform.OS}`]);
  expect(screen.getByText('Update to keep working')).toBeOnTheScreen();
  expect(home()).toBeNull();
});

test('1.10.0 is above 1.9.0', async () => {
  await renderApp({ device: { appVersion: '1.10.0' }, config: { minVersion: '1.9.0', latestVersion: '1.9.0' } });
  expect(screen.queryByText('A new version is ready')).toBeNull();
  expect(home()).toBeOnTheScreen();
});

test('a newer version is offered once, and only after work', async () => {
  const { phone } = await renderApp({
    config: { ...STORES, latestVersion: '1.1.0' },
    captain: { availability: 'online' },
  });
  expect(screen.queryByText('A new version is ready')).toBeNull();

  await tap('Go offline');
  await tap('Not now');
  await happen(() => phone.setOnScreen(true));
  await wait(1000);
  expect(screen.queryByText('A new version is ready')).toBeNull();
});

test('a screen that crashes offers a way on, and positions keep going out meanwhile', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Fragile = jest.fn(() => {
    throw new Error('Broken');
  });
  const { server, phone } = await renderApp({ ui: <Fragile />, captain: { availability: 'online' } });
  phone.moveTo({ lat: 30, lng: 31 });
  expect(server.socket.sentOf('location').at(-1)).toEqual({ lat: 30, lng: 31 });

  Fragile.mockImplementation(() => <Text>Mended</Text>);
  await tap('Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
