import * as DateTimePicker from '@react-native-community/datetimepicker';
import * as DocumentPicker from '@react-native-documents/picker';
import { registerRootComponent } from 'expo';
import * as AppleAuthentication from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import * as ExpoFileSystem from 'expo-file-system';
import * as Iap from 'expo-iap';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createElement } from 'react';
import { Alert, AppState, Linking, Platform } from 'react-native';
import * as Mmkv from 'react-native-mmkv';
import Video from 'react-native-video';
import * as CameraModule from 'react-native-vision-camera';
import { createAppLifecycle } from './src/adapters/app-lifecycle';
import { createAppleAuthenticator } from './src/adapters/apple-authenticator';
import { createAudioSession } from './src/adapters/audio-session';
import { createCamera } from './src/adapters/camera';
import { systemClock } from './src/adapters/clock';
import { createDatePicker } from './src/adapters/date-picker';
import { getDeviceLocale } from './src/adapters/device-locale';
import { createDialogs } from './src/adapters/dialogs';
import { createDocumentPicker } from './src/adapters/document-picker';
import { createFileSystem } from './src/adapters/file-system';
import { createIncomingFiles } from './src/adapters/incoming-files';
import { createKeyValueStores } from './src/adapters/key-value-stores';
import { createNetworkMonitor } from './src/adapters/network-monitor';
import { createPermissions } from './src/adapters/permissions';
import { createReminderScheduler } from './src/adapters/reminder-scheduler';
import { getBundleUrl, resolveServerUrl } from './src/adapters/server-url';
import { createShareSheet } from './src/adapters/share-sheet';
import { createSpeechRecognizer } from './src/adapters/speech-recognizer';
import { createSpeechSynthesizer } from './src/adapters/speech-synthesizer';
import { createStoreBilling } from './src/adapters/store-billing';
import { createTokenStore } from './src/adapters/token-store';
import { createUrlOpener } from './src/adapters/url-opener';
import { createVideoPlayer } from './src/adapters/video-player';
import { createWakeLock } from './src/adapters/wake-lock';
import { App } from './src/app/App';
import type { AppServices } from './src/services/app-services';
import { DeviceSupport } from './modules/device-support';

const dialogs = createDialogs(Alert);

const services: AppServices = {
  serverUrl: resolveServerUrl({
    configuredUrl: process.env.EXPO_PUBLIC_SERVER_URL as string | undefined,
    bundleUrl: getBundleUrl(),
    isDevelopmentBuild: __DEV__,
  }),
  deviceLocale: getDeviceLocale(Localization),
  fetch: (url, init) => fetch(url, init),
  createUuid: Crypto.randomUUID,
  openUrl: createUrlOpener(Linking, dialogs),
  appLifecycle: createAppLifecycle(AppState),
  appleAuthenticator: createAppleAuthenticator(AppleAuthentication, Crypto, Platform.OS),
  audioSession: createAudioSession(ExpoSpeechRecognitionModule, DeviceSupport, Platform.OS),
  camera: createCamera(CameraModule, Platform, systemClock),
  clock: systemClock,
  datePicker: createDatePicker(DateTimePicker, Platform.OS),
  dialogs,
  documentPicker: createDocumentPicker(DocumentPicker),
  fileSystem: createFileSystem(ExpoFileSystem, DeviceSupport, Platform.OS),
  incomingFiles: createIncomingFiles({
    linking: Linking,
    sharingModule: Sharing,
    pickerModule: DocumentPicker,
    deviceSupport: DeviceSupport,
    platformName: Platform.OS,
  }),
  keyValueStores: createKeyValueStores(Mmkv),
  networkMonitor: createNetworkMonitor(Network),
  permissions: createPermissions(ExpoSpeechRecognitionModule, CameraModule.VisionCamera, Linking),
  reminderScheduler: createReminderScheduler(Notifications, Platform.OS),
  shareSheet: createShareSheet(Sharing, DocumentPicker),
  speechRecognizer: createSpeechRecognizer(ExpoSpeechRecognitionModule, Platform, systemClock),
  speechSynthesizer: createSpeechSynthesizer(Speech, Platform.OS),
  storeBilling: createStoreBilling(Iap, Platform.OS),
  tokenStore: createTokenStore(SecureStore),
  videoPlayer: createVideoPlayer(Video),
  wakeLock: createWakeLock(KeepAwake),
};

registerRootComponent(() => createElement(App, { services }));
