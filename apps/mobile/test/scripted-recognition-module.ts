import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

export const SUPPORTED_PLATFORM = { OS: Platform.OS, Version: Platform.select({ ios: '18.0', android: 34 }) };
export const RECOGNITION_OPTIONS = { locale: 'en-US', contextualStrings: [], audioMode: 'rehearsal' };

export function createRecognitionListener() {
  return { onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
}

/** Emits the events of expo-speech-recognition's native modules in their order. */
export function createScriptedRecognitionModule() {
  const emitter = new EventEmitter();
  const emitEvent = (eventName, event) => emitter.emit(eventName, event);

  function emitFailure(error) {
    emitEvent('error', { error });
    emitEvent('end');
  }

  return {
    emitEvent,
    emitFailure,
    emitResult: (transcript, { isFinal = false } = {}) => emitEvent('result', { results: [{ transcript }], isFinal }),
    addListener: (eventName, listener) => emitter.on(eventName, listener),
    start: jest.fn(() => emitEvent('start')),
    abort: jest.fn(() => emitFailure('aborted')),
    getPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
    getSupportedLocales: jest.fn(async () => ({ locales: ['en-US', 'fr-FR'], installedLocales: ['en-US'] })),
    supportsOnDeviceRecognition: jest.fn(() => true),
    androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_scheduled' })),
  };
}
