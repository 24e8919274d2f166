import type { AppLifecycle } from './app-lifecycle';
import type { AppleAuthenticator } from './apple-authenticator';
import type { AudioSession } from './audio-session';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { DatePicker } from './date-picker';
import type { Dialogs } from './dialogs';
import type { DocumentPicker } from './document-picker';
import type { FileSystem } from './file-system';
import type { IncomingFiles } from './incoming-files';
import type { KeyValueStores } from './key-value-store';
import type { NetworkMonitor } from './network-monitor';
import type { Permissions } from './permissions';
import type { ReminderScheduler } from './reminder-scheduler';
import type { ShareSheet } from './share-sheet';
import type { SpeechRecognizer } from './speech-recognizer';
import type { SpeechSynthesizer } from './speech-synthesizer';
import type { StoreBilling } from './store-billing';
import type { TokenStore } from './token-store';
import type { VideoPlayer } from './video-player';
import type { WakeLock } from './wake-lock';

/** Everything that the app uses outside JavaScript. Each entry point passes its own implementations to `<App>`. */
export interface AppServices {
  /** The origin of the app's server, with no trailing slash. */
  serverUrl: string;
  /** The phone's language, as a BCP 47 tag. */
  deviceLocale: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createUuid: () => string;
  openUrl: (url: string) => void;
  appLifecycle: AppLifecycle;
  /** Null on Android, where sign-in is by email only. */
  appleAuthenticator: AppleAuthenticator | null;
  audioSession: AudioSession;
  camera: Camera;
  clock: Clock;
  datePicker: DatePicker;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  incomingFiles: IncomingFiles;
  keyValueStores: KeyValueStores;
  networkMonitor: NetworkMonitor;
  permissions: Permissions;
  reminderScheduler: ReminderScheduler;
  shareSheet: ShareSheet;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  storeBilling: StoreBilling;
  tokenStore: TokenStore;
  videoPlayer: VideoPlayer;
  wakeLock: WakeLock;
}
