import { packSession, SESSION_KEY } from '@sekka/mobile/services/account/savedSession.js';

/** Where the simulated phone keeps its state in localStorage. */
export const PHONE_KEY = 'simulated-phone';

export const NEW_PHONE = {
  // Read once, as the app starts.
  platform: 'android',
  /** Null is the version in mobile/package.json. */
  appVersion: null,
  /** Null is the browser's language. */
  deviceLanguage: null,

  onScreen: true,
  /** Asleep in a pocket: off screen, with timers frozen, the monotonic clock slowed and fixes late. */
  locked: false,
  /** False once Android has destroyed the app's view. The return to the app makes a new one. */
  hasActivity: true,
  /** Whether the API and the socket can be reached. */
  network: true,
  /** What NetInfo claims. Null is the truth. */
  netInfo: null,

  permissions: { camera: 'undetermined', location: 'undetermined', notifications: 'undetermined' },
  /** What the captain chooses in the system's prompt. */
  answers: { camera: 'granted', location: 'granted', notifications: 'granted' },

  gpsEnabled: true,
  /** `{ lat, lng }`. Null is the middle of the captain's area. */
  position: null,
  /** 'good', 'weak' or 'mocked'. */
  fix: 'good',

  offersRing: true,
  batteryOptimised: false,
  hasPowerManager: false,

  /**
   * 'sample', 'chooser' or 'cancel'. With 'killed' the photo is taken, and only `recover` after a restart gives it.
   * 'stuck' is the same, but the captain comes back to an app that is still waiting for the photo.
   */
  camera: 'sample',
  photoToRecover: null,

  /** When this is false, notifications still arrive and can be opened, but never cover the app. */
  showsBanners: true,
  linksFail: false,
  secureStoreFails: false,
  secrets: {},

  // What the app did with the phone.
  sharingLocation: false,
  sounding: false,
  awake: false,
  prompts: [],
  /** Links, and 'app-settings:' for the settings. */
  opened: [],
  shared: [],
  notifications: [],
  scheduled: [],
  /** `{ number, scene }` of each sample photo. */
  photos: [],

  // What the server last told the app.
  captain: null,
  order: null,
  areaMiddles: {},
};

/** A change may name just one permission or answer. */
export const patched = (state, changes) => ({
  ...state,
  ...changes,
  ...((changes.locked || changes.hasActivity === false) && { onScreen: false }),
  ...(changes.onScreen && { locked: false, hasActivity: true }),
  permissions: { ...state.permissions, ...changes.permissions },
  answers: { ...state.answers, ...changes.answers },
});

/** The change that has the app start signed in, from a reply of /auth/verify. */
export const signedInAs = ({ captain, accessToken, refreshToken }) => ({
  captain,
  order: null,
  secrets: { [SESSION_KEY]: packSession({ captainId: captain.id, accessToken, refreshToken }) },
});
