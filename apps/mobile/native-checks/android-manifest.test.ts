import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { expect, test } from 'vitest';
import { APP_DIRECTORY, NODE_MODULES_DIRECTORY, readText } from './workspace';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
const appManifest = await readAndroidManifestAsync(join(APP_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'));
const applicationAttributes = getMainApplicationOrThrow(appManifest).$;

function readLibraryManifests() {
  const manifestPaths = Object.keys(JSON.parse(readText(APP_DIRECTORY, 'package.json')).dependencies)
    .map((packageName) => join(NODE_MODULES_DIRECTORY, packageName, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  return Promise.all(manifestPaths.map((path) => readAndroidManifestAsync(path)));
}

function getName(element) {
  return element.$['android:name'];
}

function mergePermissions(manifests) {
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removedNames = elements.filter((element) => element.$['tools:node'] === 'remove').map(getName);
  return new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));
}

test('requests only the permissions that the app uses', async () => {
  expect(mergePermissions([appManifest, ...(await readLibraryManifests())])).toEqual(
    new Set([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'com.android.vending.BILLING',
    ]),
  );
});

test('disables cloud backup', () => {
  expect(applicationAttributes['android:allowBackup']).toBe('false');
});

test('includes no file in a device transfer', () => {
  const rulesName = applicationAttributes['android:dataExtractionRules'].replace('@xml/', '');
  const rules = readText(NODE_MODULES_DIRECTORY, `expo-secure-store/android/src/main/res/xml/${rulesName}.xml`);

  expect(new Set(rules.match(/(?<=<include domain=")\w+/g))).toEqual(new Set(['sharedpref']));
});

test('allows cleartext traffic only in a debug build', () => {
  expect(applicationAttributes).not.toHaveProperty('android:usesCleartextTraffic');
  expect(readText(APP_DIRECTORY, 'android/app/src/debug/AndroidManifest.xml')).toContain('usesCleartextTraffic="true"');
});

test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('accepts a PDF through the %s intent', (actionName) => {
  const intentFilters = getMainActivityOrThrow(appManifest)['intent-filter'];

  const mimeTypes = intentFilters
    .filter((filter) => getName(filter.action[0]) === `android.intent.action.${actionName}`)
    .flatMap((filter) => filter.data.map((element) => element.$['android:mimeType']));

  expect(mimeTypes).toContain('application/pdf');
});

// A mirrored layout would put the prompter on the side opposite the lens.
test('keeps the left-to-right layout on a phone with a right-to-left language', () => {
  const strings = readText(APP_DIRECTORY, 'android/app/src/main/res/values/strings.xml');

  expect(strings).toMatch(/name="ExpoLocalization_supportsRTL"[^>]*>false</);
});
