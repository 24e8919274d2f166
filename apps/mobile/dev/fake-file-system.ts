import { createMemoryFileAccess } from '@rehearsal-reader/video-export/dev/memory-file-access';
import type { FileSystem, ReceivedFile } from '../src/services/file-system';

const ROOT_URI = 'file:///files/';
const DEFAULT_FREE_BYTE_COUNT = 20 * 1024 ** 3;

type Bytes = Uint8Array<ArrayBuffer>;

export interface FakeFileSystem extends FileSystem {
  /** Creates the temporary copy that a picker or another app delivers. */
  createReceivedFile: (fileName: string, bytes: Bytes) => ReceivedFile;
  /** The contents of every file by its URI. Other fakes read and write it as native code does. */
  bytesByUri: Map<string, Bytes>;
  /** Lists the path of every file under the app's private directory. */
  listPaths: () => string[];
  setFreeByteCount: (byteCount: number) => void;
}

function getUri(path: string): string {
  return ROOT_URI + encodeURI(path);
}

export function createFakeFileSystem(): FakeFileSystem {
  const bytesByUri = new Map<string, Bytes>();
  const fileAccess = createMemoryFileAccess(bytesByUri);
  let freeByteCount = DEFAULT_FREE_BYTE_COUNT;
  let receivedFileCount = 0;

  function readUri(uri: string): Promise<Bytes> {
    const bytes = bytesByUri.get(uri);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`file ${uri} does not exist`));
  }

  async function moveUri(sourceUri: string, destinationUri: string): Promise<void> {
    if (bytesByUri.has(destinationUri)) throw new Error(`destinationUri ${destinationUri} already exists`);
    bytesByUri.set(destinationUri, await readUri(sourceUri));
    bytesByUri.delete(sourceUri);
  }

  function listPaths(): string[] {
    return [...bytesByUri.keys()]
      .filter((uri) => uri.startsWith(ROOT_URI))
      .map((uri) => decodeURI(uri.slice(ROOT_URI.length)));
  }

  return {
    bytesByUri,
    getUri,
    listPaths,
    storeReceivedFile: ({ uri }, path) => moveUri(uri, getUri(path)),
    moveFile: (sourcePath, destinationPath) => moveUri(getUri(sourcePath), getUri(destinationPath)),
    readBytes: (path) => readUri(getUri(path)),
    writeText: (path, text) => bytesByUri.set(getUri(path), new TextEncoder().encode(text)),
    openReader: (path) => fileAccess.openReader(getUri(path)),
    openWriter(path) {
      const writer = fileAccess.openWriter(getUri(path));
      return {
        ...writer,
        writeBytes(offset, bytes) {
          if (offset + bytes.length > freeByteCount)
            throw new Error(`path ${path} exceeds freeByteCount ${freeByteCount}`);
          writer.writeBytes(offset, bytes);
        },
      };
    },
    getByteCount: (path) => bytesByUri.get(getUri(path))?.length ?? null,
    // A directory exists implicitly, as the prefix of a path.
    createDirectory: () => undefined,
    deleteFile: (path) => bytesByUri.delete(getUri(path)),
    deleteDirectory(directoryPath) {
      const containedPaths = listPaths().filter((path) => path.startsWith(`${directoryPath}/`));
      for (const path of containedPaths) bytesByUri.delete(getUri(path));
    },
    getFreeByteCount: () => freeByteCount,
    createReceivedFile(fileName, bytes) {
      receivedFileCount += 1;
      const uri = `file:///cache/${receivedFileCount}`;
      bytesByUri.set(uri, bytes);
      return { uri, fileName };
    },
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
  };
}
