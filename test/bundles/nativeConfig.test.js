import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { EXPO, ROOT, runTool } from '../../dev/tools.js';

const introspect = (env) => runTool([EXPO, 'config', '--type', 'introspect', '--json'], { cwd: 'mobile', env });

const config = JSON.parse(await introspect({ API_URL: 'https://api.sekka.test/' }));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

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
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('iOS asks for the camera and while-in-use location, in both languages, and has no background mode', () => {
  // expo-dev-client adds the local network, and takes it out of a release build again.
  const asked = Object.keys(ios.infoPlist).filter((key) => /(?<!LocalNetwork)UsageDescription$/.test(key));
  assert.deepEqual(asked.sort(), ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  for (const key of asked) {
    assert.equal(config.locales.en.ios[key], ios.infoPlist[key]);
    assert.match(config.locales.ar.ios[key], /^\p{Script=Arabic}[^a-z]+$/iu);
  }
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
});

test("Gradle is pointed at Notifee's own repository", () => {
  const [{ url }] = JSON.parse(android.gradleProperties.find(({ key }) => key === 'android.extraMavenRepos').value);
  assert.ok(existsSync(path.resolve(ROOT, 'mobile/android/app', url, 'app/notifee/core')));
});

test("a build needs the server's address", async () => {
  assert.equal(config.extra.apiUrl, 'https://api.sekka.test');
  await assert.rejects(introspect({ API_URL: 'api.sekka.test' }), /Set API_URL/);
});
