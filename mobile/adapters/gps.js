import {
  Accuracy,
  enableNetworkProviderAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  watchPositionAsync,
} from 'expo-location';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import { appState } from './appState.js';
import { createLocationService } from './locationService.js';

const REPORT_MS = 10_000;
const OPTIONS = {
  accuracy: Accuracy.High,
  timeInterval: REPORT_MS,
  distanceInterval: 0,
  // Google's "improve accuracy" dialog would come back with every return to the app, and refusing it stops the watcher.
  mayShowUserSettingsDialog: false,
};

/** Only Android says whether a fix came from a mock-location app. */
const fixOf = ({ coords, mocked, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
  mocked,
  takenAt: timestamp,
});

async function findObstacle() {
  if (!(await hasServicesEnabledAsync())) return 'gps_off';
  return (await getForegroundPermissionsAsync()).granted ? null : 'permission';
}

/**
 * On screen, a watcher keeps the latest fix and a timer reports it, since iOS sends nothing while the phone is still.
 * Off screen, timers stop, so Android's service reports each fix as it comes. After a failure it keeps trying.
 */
export function createGps() {
  let sharing = null;
  let watcher = null;
  let tellInterrupted = null;

  // Native starts and stops take turns, so that a slow start can never outlive the stop that follows it.
  const inTurn = pLimit(1);

  const service = createLocationService(async (fix) => {
    if (!sharing) await endRestoredTask();
    else if (!appState.isActive()) sharing.onPosition(fixOf(fix));
  });

  /** Android restores the task after the app was killed, and unloads the app again two seconds after the task ends. */
  async function endRestoredTask() {
    if (!appState.isActive()) await tellInterrupted?.();
    await inTurn(() => sharing || release());
  }

  function dropWatcher() {
    watcher?.remove();
    watcher = null;
  }

  async function release() {
    dropWatcher();
    await service.stop();
  }

  async function fail(run, cause) {
    Object.assign(run, { latest: null, hasFailed: true });
    const code = (await findObstacle()) ?? 'unavailable';
    if (run === sharing) run.onError?.(Object.assign(new Error(`No position: ${code}`, { cause }), { code }));
  }

  function remember(run, fix) {
    const isFirst = !run.latest;
    run.latest = fixOf(fix);
    if (isFirst && run === sharing) run.onPosition(run.latest);
  }

  const engage = (run) =>
    inTurn(async () => {
      // Android lets a foreground service start only while the app is visible. The return to the app comes back here.
      if (run !== sharing || !appState.isActive()) return;
      dropWatcher();
      if (await findObstacle()) return fail(run);
      run.hasFailed = false;
      const onFailure = (cause) => fail(run, cause);
      watcher = await watchPositionAsync(OPTIONS, (fix) => remember(run, fix), onFailure).catch(onFailure);
      // Where the phone refuses the service, the watcher carries on for as long as the app is on screen.
      await service.start(OPTIONS, run.notice).catch(() => {});
    });

  async function report(run) {
    if (!appState.isActive()) return;
    if (run.hasFailed) return engage(run);
    if (await findObstacle()) return fail(run);
    // A running watcher's latest fix is current, however long ago it was taken.
    if (run === sharing && run.latest) run.onPosition({ ...run.latest, takenAt: null });
  }

  function endSharing() {
    clearInterval(sharing?.timer);
    sharing?.stopListening();
    sharing = null;
  }

  return {
    isEnabled: () => hasServicesEnabledAsync(),

    /** Android asks in a dialog, and rejects if the captain says no. iOS has only its settings. */
    enable: () => (Platform.OS === 'android' ? enableNetworkProviderAsync().catch(() => {}) : Linking.openSettings()),

    /** Sets the listener that is called, and awaited, when Android delivers a position to an app that it had killed. */
    onInterrupted: (listener) => void (tellInterrupted = listener),

    start({ onPosition, onError, notice }) {
      endSharing();
      const run = { onPosition, onError, notice, latest: null, hasFailed: false };
      run.timer = setInterval(() => report(run), REPORT_MS);
      run.stopListening = appState.onChange(() => {
        // The captain may have ridden far since the app was last on screen.
        run.latest = null;
        engage(run);
      });
      sharing = run;
      return engage(run);
    },

    stop() {
      endSharing();
      return inTurn(release);
    },
  };
}
