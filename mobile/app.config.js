import { brand, palettes } from '@sekka/core/design/tokens.js';
import { nativeTexts } from './locales/native.js';

const API_URL = process.env.API_URL;
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
if (!/^https?:\/\/\S+$/.test(API_URL)) {
  throw new Error("Set API_URL to the server's address, such as https://api.example.com. See mobile/.env.example.");
}

const APP_ID = 'app.sekka.captain';
const androidPermissions = (...names) => names.map((name) => `android.permission.${name}`);

const localeOf = ({ name, camera, location, motion, photos }) => ({
  android: { app_name: name },
  ios: {
    CFBundleDisplayName: name,
    NSCameraUsageDescription: camera,
    NSLocationWhenInUseUsageDescription: location,
    NSMotionUsageDescription: motion,
    NSPhotoLibraryUsageDescription: photos,
  },
});

const splashOn = ({ page }) => ({ image: './assets/images/splash.png', backgroundColor: page });

// `config` brings the version from package.json.
export default ({ config }) => ({
  ...config,
  name: nativeTexts.en.name,
  slug: 'sekka-captain',
  scheme: 'sekka-captain',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: brand.orange,
  locales: { ar: localeOf(nativeTexts.ar), en: localeOf(nativeTexts.en) },
  extra: { apiUrl: API_URL.replace(/\/+$/, ''), mapboxToken: process.env.MAPBOX_TOKEN },

  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: brand.orange },
    // The queue holds customers' addresses and ID photos, and its steps must not be replayed from another phone.
    allowBackup: false,
    // expo-task-manager delivers positions through persisted jobs, which Android allows only with the second of these.
    permissions: androidPermissions('POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'CAMERA', 'WAKE_LOCK'),
    // WRITE_EXTERNAL_STORAGE stays: on Android 9 and older, expo-image-picker will not open the camera without it.
    blockedPermissions: androidPermissions('READ_EXTERNAL_STORAGE', 'SCHEDULE_EXACT_ALARM', 'SYSTEM_ALERT_WINDOW'),
  },

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },

  plugins: [
    './plugins/withHttpPing.cjs',
    './plugins/withSteadyActivity.cjs',
    './plugins/withoutBackgroundModes.cjs',
    ['./plugins/withIosSound.cjs', { sound: './assets/sounds/offer.wav' }],
    ['expo-asset', { assets: ['./assets/sounds/offer.mp3'] }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-build-properties',
      // Notifee's native core is in no public repository. Gradle reads this path from mobile/android/app.
      { android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      'expo-image-picker',
      { cameraPermission: nativeTexts.en.camera, photosPermission: nativeTexts.en.photos, microphonePermission: false },
    ],
    // No `supportsRTL`: on iOS it resets the direction to the phone's at each launch, undoing the captain's choice.
    ['expo-localization', { supportedLocales: Object.keys(nativeTexts) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: nativeTexts.en.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: nativeTexts.en.motion,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification_icon.png',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { ...splashOn(palettes.light), imageWidth: 120, dark: splashOn(palettes.dark) }],
    '@rnmapbox/maps',
  ],
});
