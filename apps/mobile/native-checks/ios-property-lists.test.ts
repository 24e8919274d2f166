import { expect, test } from 'vitest';
import { APP_DIRECTORY, readText } from './workspace';

const readPropertyList = (fileName) => readText(APP_DIRECTORY, 'ios/RehearsalReader', fileName).replace(/>\s+</g, '><');
const infoPlist = readPropertyList('Info.plist');

test('describes only the permissions that the app uses', () => {
  expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
});

test('has Sign in with Apple as its only entitlement', () => {
  const entitlementKeys = readPropertyList('RehearsalReader.entitlements').match(/(?<=<key>)[^<]+/g);

  expect(entitlementKeys).toEqual(['com.apple.developer.applesignin']);
});

test('has no background mode', () => {
  expect(infoPlist).not.toContain('UIBackgroundModes');
});

test('receives a PDF as a copy', () => {
  expect(infoPlist).toContain('<string>com.adobe.pdf</string>');
  expect(infoPlist).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
});

test('allows no cleartext traffic outside the local network', () => {
  expect(infoPlist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
});

test('declares no tracking in the privacy manifest', () => {
  expect(readPropertyList('PrivacyInfo.xcprivacy')).toContain('<key>NSPrivacyTracking</key><false/>');
});

test('adopts the scene life cycle, without which a build from Xcode 27 does not launch', () => {
  expect(infoPlist).toContain('<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>');
});
