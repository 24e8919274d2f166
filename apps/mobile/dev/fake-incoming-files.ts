import type { ReceivedFile } from '../src/services/file-system';
import type { IncomingFileListener, IncomingFiles } from '../src/services/incoming-files';

export interface FakeIncomingFiles extends IncomingFiles {
  /** A file that is sent while nothing is subscribed is delivered on subscription, as on a cold start. */
  sendFile: (receivedFile: ReceivedFile) => void;
  emitFailure: () => void;
}

export function createFakeIncomingFiles(): FakeIncomingFiles {
  const launchFiles: ReceivedFile[] = [];
  let currentListener: IncomingFileListener | null = null;

  return {
    subscribeToFiles(listener) {
      currentListener = listener;
      for (const receivedFile of launchFiles.splice(0)) listener.onFile(receivedFile);
      return () => (currentListener = null);
    },
    sendFile(receivedFile) {
      if (currentListener) currentListener.onFile(receivedFile);
      else launchFiles.push(receivedFile);
    },
    emitFailure: () => currentListener?.onFailure(),
  };
}
