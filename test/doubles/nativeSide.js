import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

/** Native modules for the tests of the real adapters. Import this first, so that each library's own JavaScript runs. */

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const resolving = (value) => jest.fn(async () => value);

export const notifeeModule = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
  createChannels: resolving(),
  createTriggerNotification: resolving(),
  cancelTriggerNotifications: resolving(),
  getChannel: resolving({ blocked: false, importance: 4 }),
  isBatteryOptimizationEnabled: resolving(false),
  getPowerManagerInfo: resolving({ activity: null }),
  displayNotification: resolving(),
  cancelAllNotificationsWithIds: resolving(),
  cancelNotification: resolving(),
  getInitialNotification: resolving(null),
  getNotificationSettings: resolving({ authorizationStatus: 1 }),
  requestPermission: resolving({ authorizationStatus: 1 }),
};
NativeModules.NotifeeApiModule = notifeeModule;

export const sendNotifeeEvent = (type, notification) =>
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });

const appStateListeners = new Set();
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

beforeEach(() => setAppState('active'));

export const isAndroid = process.env.EXPO_OS === 'android';
