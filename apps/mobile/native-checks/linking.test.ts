import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { createTemporaryDirectory, NODE_MODULES_DIRECTORY, runCommand, runPackageBinary } from './workspace';

const codegenDirectory = createTemporaryDirectory();

async function runAutolinking(command, platformName) {
  return JSON.parse(
    await runPackageBinary('expo-modules-autolinking', [command, '--platform', platformName, '--json']),
  );
}

test.each(['apple', 'android'])('finds one version of each native module for %s', async (platformName) => {
  const { duplicates } = await runAutolinking('verify', platformName);

  expect(duplicates).toEqual([]);
});

test.each(['apple', 'android'])('links the Expo modules for %s', async (platformName) => {
  const { modules } = await runAutolinking('resolve', platformName);

  expect(modules.map((module) => module.packageName)).toEqual(
    expect.arrayContaining(['device-support', 'expo-iap', 'expo-speech', 'expo-speech-recognition']),
  );
});

test.each(['ios', 'android'])('links the React Native modules for %s', async (platformName) => {
  const { dependencies } = await runAutolinking('react-native-config', platformName);

  expect(Object.keys(dependencies)).toEqual(
    expect.arrayContaining(['@react-native-documents/picker', 'react-native-mmkv', 'react-native-vision-camera']),
  );
});

test('builds expo-speech for Android from its patched source', async () => {
  const { configuration } = await runAutolinking('resolve', 'android');

  expect(configuration.buildFromSource).toContain('expo-speech');
});

test('generates the native specifications for both platforms', async () => {
  const scriptPath = join(NODE_MODULES_DIRECTORY, 'react-native/scripts/generate-codegen-artifacts.js');
  const args = ['--path', '.', '--targetPlatform', 'all', '--outputPath', codegenDirectory, '--forceOutputPath'];

  await runCommand(process.execPath, [scriptPath, ...args]);

  const fileNames = readdirSync(codegenDirectory, { recursive: true }).map((path) => basename(path));
  expect(fileNames).toContain('RCTThirdPartyComponentsProvider.mm');
  expect(fileNames).toContain('NativeDocumentPickerSpec.java');
});
