import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { refusal } from '../../../test/doubles/memoryServer.js';
import { aBreak } from '../../../test/doubles/records.js';
import { happen, renderApp, tap, wait } from '../../../test/doubles/renderApp.js';
import { Text } from '../../components/ui/index.js';
import { Gate } from '../../navigation/Gate.js';

const ONLINE = { captain: { availability: 'online' } };
const button = (name) => screen.queryByRole('button', { name });
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

describe('going online', () => {
  test('explains each permission before its prompt, and a refusal of notifications stops nothing', async () => {
    const { phone } = await renderApp({
      device: { permissions: { location: 'undetermined', notifications: 'undetermined' } },
    });
    phone.answers.notifications = 'denied';
    await tap('Go online');
    expectText('Share your location to get orders');
    expect(phone.prompts).toEqual([]);

    await tap('Continue');
    expectText('Never miss an order');
    await tap('Continue');
    expectText('Looking for orders');

    await tap('Go offline');
    await tap('Go online');
    expectText('Looking for orders');
    expect(phone.prompts).toEqual(['location', 'notifications']);
  });

  test.each(['denied', 'approximate'])('stays offline with location %s, until the settings give it', async (answer) => {
    const { phone, server } = await renderApp({ device: { permissions: { location: 'undetermined' } } });
    phone.answers.location = answer;
    await tap('Go online');
    await tap('Continue');
    await tap('Open settings');
    expect(phone.opened).toEqual(['app-settings:']);
    expect(server.callsTo('setAvailability')).toEqual([]);

    phone.permissions.location = 'granted';
    await happen(() => phone.setOnScreen(true));
    expectText('Looking for orders');
  });

  test('stays offline, and says why, with the GPS off or on a refusal by the server', async () => {
    const { phone } = await renderApp({ handlers: { setAvailability: () => Promise.reject(refusal('area_closed')) } });
    phone.gpsEnabled = false;
    await tap('Go online');
    expectText('Location is switched off');
    await tap('Not now');

    await tap('Go online');
    await tap('Switch it on');
    expectText('That area is not open yet.');
    expect(phone.gps).toBeNull();
  });

  test('is sharing on return when the app was hidden before the reply', async () => {
    const { phone, server } = await renderApp();
    server.on('setAvailability', ({ body }) => {
      phone.setOnScreen(false);
      return server.change({ captain: body }).captain;
    });
    jest.spyOn(phone.adapters.gps, 'start').mockRejectedValueOnce(new Error('The app is in the background'));
    await tap('Go online');
    expect(phone.gps).toBeNull();

    await happen(() => phone.setOnScreen(true));
    expect(server.socket.sentOf('location')).toEqual([phone.position]);
    expectText('Looking for orders');
  });
});

test.each([
  ['gps_off', 'Location is switched off'],
  ['permission', 'Location is no longer allowed'],
  ['unavailable', 'No GPS signal'],
])('%s in mid-shift is told plainly until a position comes again', async (code, title) => {
  const { phone } = await renderApp(ONLINE);
  await happen(() => phone.gps.onError({ code }));
  expectText(title);
  expect(screen.queryByText('Looking for orders')).toBeNull();

  await happen(() => phone.moveTo({ lat: 30, lng: 31 }));
  expect(screen.queryByText(title)).toBeNull();
});

test('a change to approximate location in mid-shift is told on return', async () => {
  const { phone } = await renderApp(ONLINE);
  phone.permissions.location = 'approximate';
  await happen(() => phone.setOnScreen(true));
  await tap('Use precise location');
  await tap('Continue');
  expect(screen.queryByText('Your location is only approximate')).toBeNull();
});

test('with no network the toggle is hidden, and stopping holds through a restart until the server has heard', async () => {
  const { phone, server, setSignal, restart } = await renderApp(ONLINE);
  await happen(() => setSignal(false));
  expectText('No internet');
  expectText(/Saved data/);
  expect(button('Go offline')).toBeNull();

  await tap('Stop sharing location');
  expect(phone.gps).toBeNull();
  expect(button('Go online')).toBeNull();
  const started = jest.spyOn(phone.adapters.gps, 'start');
  await restart();
  await happen(() => setSignal(true));

  expect(server.state.captain.availability).toBe('offline');
  expect(started).not.toHaveBeenCalled();
  expect(button('Go online')).toBeEnabled();
});

if (Platform.OS === 'android') {
  test('the back button takes an online captain offline before it closes the app, if they agree', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const { server } = await renderApp(ONLINE);
    await happen(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(exitApp).not.toHaveBeenCalled();

    await tap('Go offline and close');
    expect(server.state.captain.availability).toBe('offline');
    expect(exitApp).toHaveBeenCalled();
  });
}

test('a suspended captain sees why, and cannot go online', async () => {
  const { server, phone } = await renderApp(ONLINE);
  const captain = { status: 'suspended', statusReason: 'Cash was not handed in', availability: 'offline' };
  await happen(() => server.change({ captain }));

  expectText('Cash was not handed in');
  expect(button('Go online')).toBeDisabled();
  expect(phone.gps).toBeNull();
});

test("the day's break minutes start over at Cairo's midnight while Home is open", async () => {
  jest.setSystemTime(Date.parse('2027-01-10T21:59:50Z'));
  const { server } = await renderApp({ captain: { breakUsedTodayMin: 45 } });
  expectText(/^15\smin/);

  server.state.captain.breakUsedTodayMin = 0;
  await wait(15_000);
  expectText(/^60\smin/);
});

test('a tick of the break redraws only its figure, and a new position redraws nothing', async () => {
  jest.setSystemTime(Date.parse('2027-01-10T12:00:00Z'));
  const onRender = jest.fn();
  const { phone } = await renderApp({
    captain: { availability: 'on_break' },
    state: { break: aBreak() },
    ui: (
      <Profiler id="app" onRender={onRender}>
        <Gate />
      </Profiler>
    ),
  });
  await wait(5000);
  const drawnTexts = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
  const before = new Set(drawnTexts());
  await wait(1000);
  expect(drawnTexts().filter((props) => !before.has(props))).toMatchObject([{ children: '14:54' }]);

  onRender.mockClear();
  await happen(() => phone.moveTo({ lat: 30, lng: 31 }));
  expect(onRender).not.toHaveBeenCalled();
});
