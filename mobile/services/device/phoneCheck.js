import { SECOND } from '@sekka/core/rules/time.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { createAlarm } from '../../utils/retry.js';

const TEST_ID = 'test-offer';
const RING_MS = 5 * SECOND;

/** Finds the phone's settings that would cost the captain offers, leads to where each is mended, and rings a test. */
export function createPhoneCheck({ adapters, i18n, lifecycle, location, permissions, storage }) {
  const { gps, offerSound, power, push, settings } = adapters;
  const store = createStore(() => ({
    /** 'fine', 'unasked' or 'problem' by the name of each check that this phone has. Null until they have been made. */
    results: null,
    /** While a test rings: 'notification', and then 'app'. */
    ringing: null,
  }));
  const sawPowerManager = storage.cache('sawPowerManager', 1);
  const ringEnd = createAlarm();
  const isAndroid = settings.platform === 'android';
  const verdict = (isFine) => (isFine ? 'fine' : 'problem');

  const permissionCheck = (kind) => ({
    async read() {
      const status = await adapters.permissions.status(kind);
      const willBeAsked = status === 'undetermined' && !(await permissions.wasSuggested(kind));
      return willBeAsked ? 'unasked' : verdict(status === 'granted');
    },
    async mend() {
      const status = await adapters.permissions.status(kind);
      // iOS does not prompt again for precise location.
      const canPrompt = status !== 'blocked' && (status !== 'approximate' || isAndroid);
      await (canPrompt ? adapters.permissions.request(kind) : adapters.permissions.openSettings());
    },
  });

  /** `read` gives nothing where this phone has no such setting. */
  const checks = {
    notifications: permissionCheck('notifications'),
    offerChannel: { read: async () => isAndroid && verdict(await push.offersRing()), mend: push.openOfferSettings },
    location: permissionCheck('location'),
    gps: { read: async () => verdict(await gps.isEnabled()), mend: gps.enable },
    battery: {
      read: async () => isAndroid && verdict(!(await power.isBatteryOptimised())),
      mend: power.openBatterySettings,
    },
    powerManager: {
      read: async () => (await power.hasPowerManager()) && verdict(await sawPowerManager.read()),
      mend: () => power.openPowerManager().then(() => sawPowerManager.write(true)),
    },
  };

  async function refresh() {
    const reads = Object.entries(checks).map(async ([name, { read }]) => [name, await read().catch(ignore)]);
    store.setState({ results: Object.fromEntries((await Promise.all(reads)).filter(([, result]) => result)) });
  }

  function stopTest() {
    const { ringing } = store.getState();
    ringEnd.clear();
    if (ringing === 'notification') push.dismiss(TEST_ID).catch(ignore);
    if (ringing === 'app') offerSound.stop();
    store.setState({ ringing: null });
  }

  function ringInApp() {
    stopTest();
    offerSound.play();
    store.setState({ ringing: 'app' });
    ringEnd.set(RING_MS, stopTest);
  }

  lifecycle.onResume(refresh);
  lifecycle.onHide(() => store.getState().ringing === 'app' && stopTest());
  permissions.store.subscribe(({ asking }) => asking || refresh());
  location.store.subscribe(({ problem }, before) => problem !== before.problem && refresh());

  return {
    store,
    stopTest,

    /** Opens the system's prompt or settings page for one check. It rejects if the phone would not open it. */
    mend: (name) => checks[name].mend().finally(refresh),

    /** An offer rings as a notification off screen and as the app's own sound on it. Each has its own volume. */
    ringTest() {
      stopTest();
      const words = { title: i18n.t('phoneCheck:test.title'), body: i18n.t('phoneCheck:test.body') };
      push.show({ id: TEST_ID, offer: true, timeoutMs: RING_MS, ...words }).catch(ignore);
      store.setState({ ringing: 'notification' });
      ringEnd.set(RING_MS, ringInApp);
    },

    run: refresh,
    close: stopTest,
  };
}
