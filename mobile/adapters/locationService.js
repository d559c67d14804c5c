import { hasStartedLocationUpdatesAsync, startLocationUpdatesAsync, stopLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

const TASK = 'share-location';

/**
 * Android's foreground service, which keeps positions coming while the captain navigates in another app and needs only
 * the while-in-use permission. iOS has no such thing short of a background mode, so there this does nothing.
 * Create it as the bundle loads: Android may run the task before any screen exists.
 */
export function createLocationService(onFix) {
  if (Platform.OS !== 'android') return { start: async () => {}, stop: async () => {} };

  defineTask(TASK, async ({ data }) => {
    const newest = data?.locations?.at(-1);
    if (newest) await onFix(newest);
  });

  return {
    start: (options, { title, body }) =>
      startLocationUpdatesAsync(TASK, {
        ...options,
        foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: true },
      }),

    async stop() {
      if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
    },
  };
}
