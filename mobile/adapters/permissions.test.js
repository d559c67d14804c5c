import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync } from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { isAndroid, notifeeModule } from '../../test/doubles/nativeSide.js';
import { permissions } from './permissions.js';

jest.mock('expo-image-picker');
jest.mock('expo-location');

const GRANTED = { status: 'granted', granted: true };

test.each([
  ['undetermined', { status: 'undetermined', canAskAgain: true }],
  ['denied', { status: 'denied', canAskAgain: true }],
  ['blocked', { status: 'denied', canAskAgain: false, ios: { accuracy: 'reduced' } }],
  ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
  ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
  ['granted', { ...GRANTED, android: { accuracy: 'fine' } }],
])('location is %s for %j', async (status, response) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await permissions.status('location')).toBe(status);
});

test('a camera that was refused for good is blocked', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await permissions.request('camera')).toBe('blocked');
});

const systemSays = (authorizationStatus) =>
  notifeeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

if (isAndroid) {
  test('Android 13 has not refused notifications until it has asked', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValueOnce('denied').mockResolvedValueOnce('never_ask_again');
    systemSays(0);

    expect(await permissions.status('notifications')).toBe('undetermined');
    expect(await permissions.request('notifications')).toBe('denied');
    expect(await permissions.request('notifications')).toBe('blocked');
    systemSays(1);
    expect(await permissions.status('notifications')).toBe('granted');
  });

  test('before Android 13 only the settings can switch notifications back on', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
    systemSays(0);
    expect(await permissions.status('notifications')).toBe('blocked');
  });
} else {
  test('iOS asks about notifications once', async () => {
    systemSays(-1);
    expect(await permissions.status('notifications')).toBe('undetermined');
    systemSays(0);
    expect(await permissions.request('notifications')).toBe('blocked');
    expect(notifeeModule.requestPermission).toHaveBeenCalledTimes(1);
  });
}
