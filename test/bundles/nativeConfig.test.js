import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { EXPO, ROOT, runTool } from '../../dev/tools.js';

// Prebuild writes the native projects, and package.json too, so it runs on a copy. It needs no SDK.
const copy = await mkdtemp(path.join(tmpdir(), 'sekka-prebuild-'));
after(() => rm(copy, { recursive: true }));
const inApp = (...parts) => path.resolve(copy, 'mobile', ...parts);
await symlink(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
for (const name of ['package.json', 'app.config.js', 'index.js', 'assets', 'locales', 'plugins']) {
  await cp(path.join(ROOT, 'mobile', name), inApp(name), { recursive: true });
}

const expo = (args, API_URL = 'https://api.sekka.test/') =>
  runTool([EXPO, ...args], { cwd: inApp(), env: { API_URL } });
await expo(['prebuild', '--no-install']);

const read = (file) => readFile(inApp(file), 'utf8');
const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
const { manifest } = await readAndroidManifestAsync(inApp('android/app/src/main/AndroidManifest.xml'));
const [application] = manifest.application;

const androidPermissions = (isBlocked) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

test('Android asks for these permissions and no others', () => {
  assert.deepEqual(androidPermissions(false), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('what the libraries would add on Android is blocked, and nothing is backed up', () => {
  assert.deepEqual(androidPermissions(true), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
  ]);
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('a change of text size, display size or theme does not make the activity anew', () => {
  const handled = application.activity[0].$['android:configChanges'].split('|');
  for (const change of ['fontScale', 'density', 'uiMode']) assert.ok(handled.includes(change), change);
});

test('API connections are pinged, from before React Native loads', async () => {
  const source = await read('android/app/src/main/java/app/sekka/captain/MainApplication.kt');
  assert.match(source, /super\.onCreate\(\).*setCustomClientBuilder.*pingInterval\(30,.*loadReactNative\(this\)/s);
});

test("Android has the offer's sound, the notifications' icon, and Notifee's own repository", async () => {
  const [{ url }] = JSON.parse(/^android\.extraMavenRepos=(.*)/m.exec(await read('android/gradle.properties'))[1]);
  const icon = 'src/main/res/drawable-hdpi/location_foreground_service_icon.png';
  for (const file of ['src/main/res/raw/offer.mp3', icon, `${url}/app/notifee/core`]) {
    assert.ok(existsSync(inApp('android/app', file)), file);
  }
});

test('iOS has each purpose string that the App Store demands, in both languages, and no background mode', async () => {
  const infoPlist = await read('ios/SekkaCaptain/Info.plist');
  const arabic = await read('ios/SekkaCaptain/Supporting/ar.lproj/InfoPlist.strings');
  // expo-dev-client adds the local network, and takes it out of a release build again.
  const purposes = infoPlist.match(/(?<=<key>NS)(?!LocalNetwork)\w+(?=UsageDescription)/g);
  assert.deepEqual(purposes.sort(), ['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary']);
  for (const purpose of purposes) {
    assert.match(arabic, new RegExp(`NS${purpose}UsageDescription"? = "\\p{Script=Arabic}[^a-z]+?";`, 'u'));
  }
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(await read('ios/SekkaCaptain.xcodeproj/project.pbxproj'), /offer\.wav in Resources/);
});

test("a build needs the server's address", async () => {
  assert.equal(JSON.parse(await expo(['config', '--json'])).extra.apiUrl, 'https://api.sekka.test');
  await assert.rejects(expo(['config'], 'api.sekka.test'), /Set API_URL/);
});
