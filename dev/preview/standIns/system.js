import mobilePackage from '@sekka/mobile/package.json';
import { SESSION_KEY } from '@sekka/mobile/services/account/savedSession.js';
import { phone } from '../phone.js';
import { showBanner } from './banners.js';

/** Where a phone would switch to another app, this says so and keeps a note of it. */
function handOver(list, title, item, body = item) {
  phone.record(list, item);
  showBanner({ id: 'another-app', title, body });
}

export function readSettings() {
  const { appVersion, platform, deviceLanguage } = phone.get();
  return {
    apiUrl: window.location.origin,
    appVersion: appVersion ?? mobilePackage.version,
    platform,
    deviceLanguage: deviceLanguage ?? navigator.language.split('-')[0],
  };
}

function readSecrets() {
  if (phone.get().secureStoreFails) throw new Error('Could not decrypt the value');
  return phone.get().secrets;
}

export const secureStore = {
  get: async (key) => readSecrets()[key] ?? null,
  set: async (key, value) => phone.set({ secrets: { ...readSecrets(), [key]: value } }),
  async remove(key) {
    await secureStore.set(key, undefined);
    if (key === SESSION_KEY) phone.set({ captain: null, order: null });
  },
};

export const appState = {
  isActive: () => phone.get().onScreen,
  onChange: (listener) => phone.watch((state) => state.onScreen, listener),
};

export const direction = {
  async apply(isRtl) {
    Object.assign(document.documentElement, isRtl ? { dir: 'rtl', lang: 'ar' } : { dir: 'ltr', lang: 'en' });
  },
};

export const permissions = {
  status: async (kind) => phone.get().permissions[kind],

  async request(kind) {
    const { permissions: statuses, answers } = phone.get();
    if (['granted', 'blocked'].includes(statuses[kind])) return statuses[kind];
    phone.record('prompts', kind);
    phone.set({ permissions: { [kind]: answers[kind] } });
    return answers[kind];
  },

  openSettings: async () => handOver('opened', 'A phone would open its settings', 'app-settings:'),
};

export const keepAwake = {
  on: async () => phone.set({ awake: true }),
  off: async () => phone.set({ awake: false }),
};

/** Here the captain mends a setting as soon as its page opens. */
export const power = {
  isBatteryOptimised: async () => phone.get().batteryOptimised,
  openBatterySettings: async () => phone.set({ batteryOptimised: false }),
  hasPowerManager: async () => phone.get().hasPowerManager,
  openPowerManager: async () => handOver('opened', "A phone would open its maker's settings", 'power-manager:'),
};

export const reload = async () => window.location.reload();

export const links = {
  async open(url) {
    if (phone.get().linksFail) throw new Error(`No app can open ${url}`);
    handOver('opened', 'A phone would open', url, decodeURIComponent(url));
  },
};

export const share = async (message) => handOver('shared', 'A phone would offer to share', message);
