import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { isAndroid, setAppState } from '../../test/doubles/nativeSide.js';
import { createGps } from './gps.js';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const notice = { title: 'You are online', body: 'Sharing your location' };
const fixAt = (latitude) => ({ coords: { latitude, longitude: 31 } });
const elapse = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);

let gps, watchers, serviceRuns, latitudes, errors;

const start = () =>
  gps.start({ notice, onPosition: ({ lat }) => latitudes.push(lat), onError: ({ code }) => errors.push(code) });
const watcherSees = (latitude) => watchers.forEach((onFix) => onFix(fixAt(latitude)));
const serviceSees = (...seen) => defineTask.mock.lastCall[1]({ data: { locations: seen.map(fixAt) } });

beforeEach(() => {
  jest.clearAllMocks();
  [watchers, serviceRuns, latitudes, errors] = [new Set(), false, [], []];
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => serviceRuns);
  Location.startLocationUpdatesAsync.mockImplementation(async () => (serviceRuns = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => (serviceRuns = false));
  Location.watchPositionAsync.mockImplementation(async (_options, onFix) => {
    watchers.add(onFix);
    return { remove: () => watchers.delete(onFix) };
  });
  gps = createGps();
});

afterEach(() => gps.stop());

test('reports the first fix at once, then the latest every ten seconds, even when parked', async () => {
  await start();
  [1, 2, 3].forEach(watcherSees);
  expect(latitudes).toEqual([1]);
  await elapse(30);
  expect(latitudes).toEqual([1, 3, 3, 3]);
});

test('a fix has its accuracy, mock flag and time, and a running watcher repeats it as current', async () => {
  const fixes = [];
  await gps.start({ notice, onPosition: (fix) => fixes.push(fix) });
  const coords = { latitude: 30, longitude: 31, accuracy: 12.5 };
  watchers.forEach((onFix) => onFix({ coords, mocked: true, timestamp: 5000 }));
  await elapse(10);
  const fix = { lat: 30, lng: 31, accuracy: 12.5, mocked: true };
  expect(fixes).toEqual([5000, null].map((takenAt) => ({ ...fix, takenAt })));
});

test('stops everything, even when the start is still under way', async () => {
  Location.hasServicesEnabledAsync.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 2000, true)));
  start();
  await elapse(1);
  gps.stop();
  await elapse(30);
  expect({ watching: watchers.size, serviceRuns, latitudes }).toEqual({
    watching: 0,
    serviceRuns: false,
    latitudes: [],
  });
});

test('started while the app is hidden, it begins on return', async () => {
  setAppState('background');
  await start();
  expect(serviceRuns).toBe(false);

  setAppState('active');
  await elapse();
  watcherSees(1);
  expect({ latitudes, errors, serviceRuns }).toEqual({ latitudes: [1], errors: [], serviceRuns: isAndroid });
});

test('does not repeat a fix from before the app was hidden', async () => {
  await start();
  watcherSees(1);
  setAppState('background');
  await elapse(600);
  setAppState('active');
  await elapse(20);
  watcherSees(2);
  expect(latitudes).toEqual([1, 2]);
});

test.each([
  ['gps_off', (isFine) => Location.hasServicesEnabledAsync.mockResolvedValue(isFine)],
  ['permission', (granted) => Location.getForegroundPermissionsAsync.mockResolvedValue({ granted })],
])('says %s instead of repeating an old fix, and recovers by itself', async (code, setFine) => {
  await start();
  watcherSees(1);
  setFine(false);
  await elapse(20);
  expect({ latitudes, errors }).toEqual({ latitudes: [1], errors: [code, code] });

  setFine(true);
  await elapse(10);
  watcherSees(2);
  expect(latitudes).toEqual([1, 2]);
});

test('tries again after a watcher that could not start', async () => {
  Location.watchPositionAsync.mockRejectedValueOnce(new Error('No provider'));
  await start();
  await elapse(10);
  watcherSees(1);
  expect({ latitudes, errors }).toEqual({ latitudes: [1], errors: ['unavailable'] });
});

if (isAndroid) {
  test('off screen, a visible service that dies with the app reports the newest fix', async () => {
    await start();
    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      timeInterval: 10_000,
      distanceInterval: 0,
      foregroundService: { notificationTitle: notice.title, notificationBody: notice.body, killServiceOnDestroy: true },
    });

    await serviceSees(1);
    setAppState('background');
    await serviceSees(2, 3);
    expect(latitudes).toEqual([3]);
  });

  test('when the service is refused, the watcher carries on', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Not allowed'));
    await start();
    watcherSees(1);
    await elapse(10);
    expect({ latitudes, errors }).toEqual({ latitudes: [1, 1], errors: [] });
  });

  test.each([
    ['background', 1],
    ['active', 0],
  ])('a task that Android restored for an app that is %s stops itself, and says so %i times', async (state, times) => {
    const interrupted = jest.fn();
    gps.onInterrupted(interrupted);
    setAppState(state);
    serviceRuns = true;
    await serviceSees(1);
    expect(serviceRuns).toBe(false);
    expect(interrupted).toHaveBeenCalledTimes(times);
  });
}
