import '@rnmapbox/maps/setup-jest';
import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { AppRegistry, I18nManager } from 'react-native';
import { createMemoryServer } from '../test/doubles/memoryServer.js';
import '../test/doubles/nativeSide.js';
import { connectGlobalsTo, keepOnlyIntlOfHermes } from '../test/doubles/phoneGlobals.js';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://api.sekka.test' } } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ar' }] }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask() {} }));
jest.mock('expo-location');
jest.mock('expo-secure-store');

const server = createMemoryServer({ captain: { language: 'ar', breakUsedTodayMin: 55 } });
const wire = connectGlobalsTo(server, 'https://api.sekka.test');
keepOnlyIntlOfHermes();
I18nManager.isRTL = true;

const registered = jest.fn();
const registry = { ...AppRegistry, registerComponent: registered };
jest.spyOn(jest.requireActual('react-native'), 'AppRegistry', 'get').mockReturnValue(registry);

// Loaded only now, so that the app and its libraries start among the globals that a phone has.
jest.requireActual('./index.js');
const { Providers } = jest.requireActual('./components/shell/Providers.js');
const { happen, tap } = jest.requireActual('../test/doubles/renderApp.js');

/** The services belong to the process, so each test here is a new view of the same ones. */
async function launch() {
  const Root = registered.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<Root />);
  await happen();
  return screen.UNSAFE_getByType(Providers).props.services;
}

async function launchSignedIn() {
  const services = await launch();
  const { session } = services;
  const reply = { captain: server.state.captain, ...server.tokens() };
  if (!session.accessToken()) await happen(() => session.signIn(reply));
  return services;
}

beforeEach(() => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
  SecureStore.setItemAsync.mockResolvedValue();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.startLocationUpdatesAsync.mockResolvedValue();
  Location.watchPositionAsync.mockImplementation(async (_options, onFix) => {
    onFix({ coords: { latitude: 30.05, longitude: 31.34 } });
    return { remove() {} };
  });
});

test('a secure store that throws after a reinstall leads to the Phone screen', async () => {
  await launch();
  expect(screen.getByLabelText('رقم الموبايل')).toBeOnTheScreen();
});

test('a signed-in captain sees Home with Arabic plurals, goes online, and is located even with no view', async () => {
  await launchSignedIn();
  expect(screen.getByText(/5\sدقايق/)).toBeOnTheScreen();
  await tap('ابدأ الشغل');

  expect(wire.handshakes).toEqual([
    { url: 'wss://api.sekka.test/ws?version=1.0.0', headers: { Authorization: 'Bearer access-1' } },
  ]);
  expect(server.socket.sentOf('location')).toEqual([{ lat: 30.05, lng: 31.34 }]);

  screen.unmount();
  await jest.advanceTimersByTimeAsync(10_000);
  await launch();
  expect(server.socket.sentOf('location')).toHaveLength(2);
  expect(wire.handshakes).toHaveLength(1);
});

test('an upload that is sent again after a token refresh still carries its file, name and type', async () => {
  const { adapters, api } = await launchSignedIn();
  const photo = new File(Paths.cache, 'taken.jpg');
  photo.create();
  const name = await adapters.files.keep(photo.uri);
  server.on('uploadPhoto', { fileKey: 'stored' });
  server.expireToken();
  await happen(() => api.uploadPhoto({ file: name }));

  const parts = [{ fieldName: 'file', name, type: 'image/jpeg', uri: await adapters.files.uriOf(name) }];
  const sentWith = (token) => ({ parts, headers: { Authorization: `Bearer ${token}` } });
  const uploads = wire.requests.filter(({ url }) => url === '/media');
  expect(uploads).toMatchObject([sentWith('access-1'), sentWith('access-2')]);
});
