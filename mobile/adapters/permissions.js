import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import { notificationPermission } from './push.js';

const statusOf = ({ status, canAskAgain }) => (status === 'denied' && !canAskAgain ? 'blocked' : status);

function locationStatusOf(response) {
  const isRough = response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && isRough ? 'approximate' : statusOf(response);
}

const KINDS = {
  camera: {
    status: () => getCameraPermissionsAsync().then(statusOf),
    request: () => requestCameraPermissionsAsync().then(statusOf),
  },
  location: {
    status: () => getForegroundPermissionsAsync().then(locationStatusOf),
    request: () => requestForegroundPermissionsAsync().then(locationStatusOf),
  },
  notifications: notificationPermission,
};

export const permissions = {
  status: (kind) => KINDS[kind].status(),
  request: (kind) => KINDS[kind].request(),
  openSettings: () => Linking.openSettings(),
};
