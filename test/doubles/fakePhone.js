import { randomUUID } from 'node:crypto';
import { createEmitter } from '@sekka/core/client/emitter.js';

/**
 * A phone in memory, with its `adapters`. A test sets its fields and reads back what the app did to it.
 * What it stores outlives the app, so handing the same phone to a second app is a restart.
 */
export function createFakePhone({ permissions, ...settings } = {}) {
  const [network, appState, pushed, tapped] = Array.from({ length: 4 }, createEmitter);
  let isActive = true;

  const phone = {
    storage: new Map(),
    secrets: new Map(),
    files: new Map(),
    permissions: { camera: 'granted', location: 'granted', notifications: 'granted', ...permissions },
    /** What the captain will answer to the system's prompt. */
    answers: { camera: 'granted', location: 'granted', notifications: 'granted' },
    prompts: [],
    gpsEnabled: true,
    /** The app's `{ onPosition, onError }` while it is sharing. */
    gps: null,
    position: { lat: 29.9601, lng: 31.2571 },
    /** What the camera gives after the system has killed the app behind it. */
    pendingPhoto: null,
    notifications: new Map(),
    /** Notifications that the system will show later, each with its `inMs`. */
    scheduled: [],
    offersRing: true,
    batteryOptimised: false,
    hasPowerManager: false,
    reloads: 0,
    opened: [],
    shared: [],
    awake: false,
    sounding: false,

    reportNetwork: network.emit,
    tapNotification: (id) => tapped.emit(phone.notifications.get(id)),
    setOnScreen(onScreen) {
      isActive = onScreen;
      appState.emit(onScreen);
    },
    moveTo(position) {
      phone.position = position;
      phone.gps?.onPosition(position);
    },
  };

  const setter = (field, value) => async () => void (phone[field] = value);
  const opener = (page) => async () => void phone.opened.push(page);

  phone.adapters = {
    settings: {
      apiUrl: 'https://api.sekka.test',
      appVersion: '1.0.0',
      platform: 'android',
      deviceLanguage: 'en',
      ...settings,
    },
    secureStore: {
      get: async (key) => phone.secrets.get(key) ?? null,
      set: async (key, value) => void phone.secrets.set(key, value),
      remove: async (key) => void phone.secrets.delete(key),
    },
    storage: {
      getItem: async (key) => phone.storage.get(key) ?? null,
      setItem: async (key, value) => void phone.storage.set(key, value),
      removeItem: async (key) => void phone.storage.delete(key),
    },
    network: { onChange: network.on },
    appState: { isActive: () => isActive, onChange: appState.on },
    newId: randomUUID,
    direction: { apply: async (isRtl) => void (phone.isRtl = isRtl) },
    permissions: {
      status: async (kind) => phone.permissions[kind],
      async request(kind) {
        phone.prompts.push(kind);
        phone.permissions[kind] = phone.answers[kind];
        return phone.permissions[kind];
      },
      openSettings: opener('app-settings:'),
    },
    gps: {
      isEnabled: async () => phone.gpsEnabled,
      enable: setter('gpsEnabled', true),
      onInterrupted: (listener) => void (phone.restoreLocationTask = listener),
      async start(listeners) {
        phone.gps = listeners;
        phone.moveTo(phone.position);
      },
      stop: setter('gps', null),
    },
    camera: {
      capture: async () => ({ uri: `file:///cache/${randomUUID()}.jpg` }),
      choose: async () => ({ uri: `file:///cache/${randomUUID()}.jpg` }),
      recover: async () => phone.pendingPhoto,
    },
    files: {
      async keep(uri) {
        const name = `${randomUUID()}.jpg`;
        phone.files.set(name, uri);
        return name;
      },
      uriOf: async (name) => `file:///photos/${name}`,
      /** The file's content is the address that the camera gave, so a test can tell one photo from another. */
      formPart: async (name) => new File([phone.files.get(name)], name, { type: 'image/jpeg' }),
      remove: async (name) => void phone.files.delete(name),
      list: async () => [...phone.files.keys()],
    },
    push: {
      register: setter('hasChannels', true),
      onMessage: pushed.on,
      onOpen: tapped.on,
      async show(notification) {
        phone.notifications.set(notification.id, notification);
        pushed.emit(notification);
      },
      dismiss: async (id) => void phone.notifications.delete(id),
      schedule: async (messages) => void (phone.scheduled = messages),
      offersRing: async () => phone.offersRing,
      openOfferSettings: opener('offer-settings:'),
    },
    power: {
      isBatteryOptimised: async () => phone.batteryOptimised,
      openBatterySettings: opener('battery-settings:'),
      hasPowerManager: async () => phone.hasPowerManager,
      openPowerManager: opener('power-manager:'),
    },
    reload: async () => void (phone.reloads += 1),
    offerSound: { play: setter('sounding', true), stop: setter('sounding', false) },
    keepAwake: { on: setter('awake', true), off: setter('awake', false) },
    links: { open: async (url) => void phone.opened.push(url) },
    share: async (message) => void phone.shared.push(message),
    MapView: null,
  };
  return phone;
}
