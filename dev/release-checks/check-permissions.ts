// Fails unless the generated native configuration asks for exactly the permissions listed here.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { difference, uniq } from 'es-toolkit';
import { dependencies } from '@/package.json';

const EXPECTED_ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'the offline badge',
  ACCESS_WIFI_STATE: 'the offline badge',
  CAMERA: 'badges, barcodes and meters',
  INTERNET: 'sync, downloads and badge reading',
  MODIFY_AUDIO_SETTINGS: "the timer's beeps",
  POST_NOTIFICATIONS: "the timer's notification",
  RECEIVE_BOOT_COMPLETED: "the timer's notification, after a restart",
  SCHEDULE_EXACT_ALARM: "the timer's notification, on time",
  VIBRATE: 'the alert at zero, and tap feedback',
};
const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

interface NativeConfiguration {
  android: {
    manifest: { manifest: { 'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[] } };
  };
  ios: { infoPlist: Record<string, unknown> };
}

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions(packageName: string): string[] {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  return readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [];
}

const configJson = execSync('npx expo config --type introspect --json', { encoding: 'utf8' });
const { android, ios } = (JSON.parse(configJson) as { _internal: { modResults: NativeConfiguration } })._internal
  .modResults;

const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
const declaredNames = [
  ...entries.map((entry) => entry['android:name']),
  ...Object.keys(dependencies).flatMap(listLibraryPermissions),
];
const removedNames = entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
const androidPermissions = difference(uniq(declaredNames), removedNames).map((name) =>
  name.replace('android.permission.', ''),
);
assert.deepEqual(androidPermissions.sort(), Object.keys(EXPECTED_ANDROID_PERMISSIONS));

const iosPermissions = Object.keys(ios.infoPlist).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key));
assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);

console.log(`Permissions are as expected: ${androidPermissions.length} on Android, ${iosPermissions.length} on iOS`);
