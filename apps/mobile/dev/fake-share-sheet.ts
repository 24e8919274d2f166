import type { SharedFile, ShareSheet } from '../src/services/share-sheet';
import type { FakeFileSystem } from './fake-file-system';

interface Delivery extends SharedFile {
  target: 'shareSheet' | 'files';
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeShareSheet extends ShareSheet {
  /** What each recipient received, in order. */
  deliveries: Delivery[];
}

export function createFakeShareSheet(fileSystem: FakeFileSystem): FakeShareSheet {
  const deliveries: Delivery[] = [];

  function deliverFile(sharedFile: SharedFile, target: Delivery['target']): Promise<void> {
    const bytes = fileSystem.bytesByUri.get(sharedFile.uri);
    if (!bytes) return Promise.reject(new Error(`file ${sharedFile.uri} does not exist`));
    deliveries.push({ ...sharedFile, target, bytes });
    return Promise.resolve();
  }

  return {
    deliveries,
    shareFile: (sharedFile) => deliverFile(sharedFile, 'shareSheet'),
    saveToFiles: (sharedFile) => deliverFile(sharedFile, 'files'),
  };
}
