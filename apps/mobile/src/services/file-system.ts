import type { FileAccess } from '@rehearsal-reader/video-export';

/** A temporary copy, inside the app's container, of a file that the user picked or another app sent. */
export interface ReceivedFile {
  uri: string;
  fileName: string;
}

/**
 * Every `path` is relative to one private directory that is excluded from cloud backup.
 * Records store these paths, because the absolute path of the iOS container changes with each app update.
 */
export interface FileSystem extends FileAccess {
  /** Moves the temporary copy to `path`, as `moveFile` does. */
  storeReceivedFile: (receivedFile: ReceivedFile, path: string) => Promise<void>;
  /** Creates the parent directories of `destinationPath`. Rejects if a file exists there. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  readBytes: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Writes UTF-8, replacing any existing file, and creates the parent directories. */
  writeText: (path: string, text: string) => void;
  /** Returns null when no file exists at `path`. */
  getByteCount: (path: string) => number | null;
  /** Creates the parent directories too. Has no effect when the directory exists. */
  createDirectory: (path: string) => void;
  /** Has no effect when the file does not exist. */
  deleteFile: (path: string) => void;
  /** Deletes the contents too. Has no effect when the directory does not exist. */
  deleteDirectory: (path: string) => void;
  /** Returns the `file://` URI of `path`, which is valid until the app is updated. */
  getUri: (path: string) => string;
  getFreeByteCount: () => number;
}
