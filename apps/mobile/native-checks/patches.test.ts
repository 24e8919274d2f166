import { describe, expect, test } from 'vitest';
import { NODE_MODULES_DIRECTORY, readText } from './workspace';

describe('the installed expo-speech-recognition', () => {
  const readSource = (path) => readText(NODE_MODULES_DIRECTORY, 'expo-speech-recognition', path);

  test('refuses to start on iOS when the locale has no on-device model', () => {
    expect(readSource('ios/ExpoSpeechRecognizer.swift')).toContain(
      'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition {',
    );
  });

  test('sets the iOS on-device flag unconditionally', () => {
    const source = readSource('ios/ExpoSpeechRecognizer.swift');

    expect(source).toContain('request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition');
    expect(source).not.toContain('if recognizer.supportsOnDeviceRecognition');
  });

  test('lists only on-device locales as installed on iOS', () => {
    expect(readSource('ios/ExpoSpeechRecognitionModule.swift')).toContain('installedLocales = supportedLocales.filter');
  });

  test('writes no transcript to logcat', () => {
    const source = readSource('android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt');

    expect(source).not.toMatch(/Log\.\w\(.*\bmessage\b/);
  });
});

describe('the installed expo-speech on Android', () => {
  const source = readText(
    NODE_MODULES_DIRECTORY,
    'expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
  );

  test('lists only voices that need no network', () => {
    expect(source).toContain('!voice.isNetworkConnectionRequired');
    expect(source).toContain('textToSpeech.voices.filter { isOnDevice(it) }');
  });

  test('does not fall back to the default voice', () => {
    expect(source).toContain('it.name == options.voice && isOnDevice(it)');
    expect(source).toContain('if (voice == null || textToSpeech.setVoice(voice) != TextToSpeech.SUCCESS)');
  });

  test('keeps the engine when the activity is recreated', () => {
    expect(source).not.toContain('OnActivityDestroys');
  });
});

test('the installed react-native-video does not activate an iOS audio session that it does not manage', () => {
  const source = readText(NODE_MODULES_DIRECTORY, 'react-native-video/ios/Video/AudioSessionManager.swift');

  expect(source).toContain('if isAudioSessionActive || isAudioSessionManagementDisabled {');
});

test('the installed FlashList ignores the layout event of a removed row', () => {
  const source = readText(NODE_MODULES_DIRECTORY, '@shopify/flash-list/dist/recyclerview/RecyclerView.js');

  expect(source).toMatch(/tryGetLayout\(index\);\s+if \(!layout\) return;/);
});
