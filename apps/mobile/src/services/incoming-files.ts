import type { ReceivedFile } from './file-system';
import type { Unsubscribe } from './unsubscribe';

export interface IncomingFileListener {
  onFile: (receivedFile: ReceivedFile) => void;
  /** Another app sent a file that could not be copied. */
  onFailure: () => void;
}

/** PDFs from "Open in" on iOS, and from the VIEW and SEND intents on Android. */
export interface IncomingFiles {
  /** Delivers each file once, including the file that launched the app. */
  subscribeToFiles: (listener: IncomingFileListener) => Unsubscribe;
}
