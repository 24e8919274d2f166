import type { AppServices } from '../src/services/app-services';
import type { KeyValueStore } from '../src/services/key-value-store';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeAppleAuthenticator, type FakeAppleAuthenticator } from './fake-apple-authenticator';
import { createFakeAudioSession, type FakeAudioSession } from './fake-audio-session';
import { createFakeCamera, type FakeCamera } from './fake-camera';
import { createFakeDatePicker } from './fake-date-picker';
import { createFakeDialogs, type FakeDialogs } from './fake-dialogs';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './fake-document-picker';
import { createFakeFileSystem, type FakeFileSystem } from './fake-file-system';
import { createFakeIncomingFiles, type FakeIncomingFiles } from './fake-incoming-files';
import { createFakeKeyValueStores, type FakeKeyValueStores } from './fake-key-value-stores';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakePermissions, type FakePermissions } from './fake-permissions';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fake-reminder-scheduler';
import { createFakeShareSheet, type FakeShareSheet } from './fake-share-sheet';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './fake-speech-recognizer';
import { createFakeSpeechSynthesizer, type FakeSpeechSynthesizer } from './fake-speech-synthesizer';
import { createFakeStoreBilling, type FakeStoreBilling } from './fake-store-billing';
import { createFakeTokenStore } from './fake-token-store';
import { createFakeVideoPlayer, type FakeVideoPlayer } from './fake-video-player';
import { createFakeWakeLock, type FakeWakeLock } from './fake-wake-lock';

interface FakeServiceOptions extends Pick<AppServices, 'serverUrl' | 'fetch' | 'clock' | 'createUuid'> {
  platform: 'ios' | 'android';
  /** Holds the records and the token, which survive a restart. */
  backingStore: KeyValueStore;
}

/** A simulated phone. Each fake has extra members that control and inspect it. */
export interface FakeServices extends AppServices {
  openedUrls: string[];
  appLifecycle: FakeAppLifecycle;
  appleAuthenticator: FakeAppleAuthenticator | null;
  audioSession: FakeAudioSession;
  camera: FakeCamera;
  dialogs: FakeDialogs;
  documentPicker: FakeDocumentPicker;
  fileSystem: FakeFileSystem;
  incomingFiles: FakeIncomingFiles;
  keyValueStores: FakeKeyValueStores;
  networkMonitor: FakeNetwork;
  permissions: FakePermissions;
  reminderScheduler: FakeReminderScheduler;
  shareSheet: FakeShareSheet;
  speechRecognizer: FakeSpeechRecognizer;
  speechSynthesizer: FakeSpeechSynthesizer;
  storeBilling: FakeStoreBilling;
  videoPlayer: FakeVideoPlayer;
  wakeLock: FakeWakeLock;
}

export function createFakeServices(options: FakeServiceOptions): FakeServices {
  const { platform, serverUrl, clock, createUuid, backingStore } = options;
  const openedUrls: string[] = [];
  const fileSystem = createFakeFileSystem();
  const network = createFakeNetwork(options.fetch);
  const speechRecognizer = createFakeSpeechRecognizer(clock);

  return {
    serverUrl,
    clock,
    createUuid,
    openedUrls,
    fileSystem,
    speechRecognizer,
    deviceLocale: 'en-US',
    fetch: network.fetch,
    openUrl: (url) => openedUrls.push(url),
    appLifecycle: createFakeAppLifecycle(),
    appleAuthenticator: platform === 'ios' ? createFakeAppleAuthenticator(createUuid) : null,
    audioSession: createFakeAudioSession(),
    camera: createFakeCamera(fileSystem, clock),
    datePicker: createFakeDatePicker(),
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(),
    incomingFiles: createFakeIncomingFiles(),
    keyValueStores: createFakeKeyValueStores(backingStore),
    networkMonitor: network,
    permissions: createFakePermissions(),
    reminderScheduler: createFakeReminderScheduler(clock),
    shareSheet: createFakeShareSheet(fileSystem),
    speechSynthesizer: createFakeSpeechSynthesizer(speechRecognizer.simulateEcho),
    storeBilling: createFakeStoreBilling(platform === 'ios' ? 'apple' : 'google', createUuid),
    tokenStore: createFakeTokenStore(backingStore),
    videoPlayer: createFakeVideoPlayer(fileSystem, clock),
    wakeLock: createFakeWakeLock(),
  };
}
