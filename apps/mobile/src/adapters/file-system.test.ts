import { posix } from 'node:path';
import { Platform } from 'react-native';
import { createFileSystem } from './file-system';

const RECEIVED_FILE = { uri: '/cache/received.pdf', fileName: 'Sides.pdf' };

/** Like expo-file-system, throws for a missing entry or parent directory, and reports size 0 for a missing file. */
function createScriptedModule(sizesByUri) {
  const joinPaths = (...segments) => segments.map((segment) => segment.uri ?? segment).join('/');

  class Entry {
    constructor(...segments) {
      this.uri = joinPaths(...segments);
    }
    get exists() {
      return sizesByUri.has(this.uri);
    }
    get size() {
      return sizesByUri.get(this.uri) ?? 0;
    }
    get parentDirectory() {
      return new Entry(posix.dirname(this.uri));
    }
    create({ idempotent }) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      sizesByUri.set(this.uri, 0);
    }
    delete() {
      if (!sizesByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async move(destination) {
      if (!destination.parentDirectory.exists) throw new Error(`The parent of ${destination.uri} does not exist`);
      sizesByUri.set(destination.uri, this.size);
      this.delete();
    }
  }

  return { Directory: Entry, File: Entry, Paths: { document: '/documents', join: joinPaths } };
}

function createFixture(platformName = Platform.OS) {
  const sizesByUri = new Map([[RECEIVED_FILE.uri, 42]]);
  const excludeFromBackup = jest.fn();
  const fileSystem = createFileSystem(createScriptedModule(sizesByUri), { excludeFromBackup }, platformName);
  return { sizesByUri, excludeFromBackup, fileSystem };
}

test('moves a received file into a directory that does not exist yet', async () => {
  const { sizesByUri, fileSystem } = createFixture();

  await fileSystem.storeReceivedFile(RECEIVED_FILE, 'imports/1.pdf');

  expect(fileSystem.getByteCount('imports/1.pdf')).toBe(42);
  expect(sizesByUri.has(RECEIVED_FILE.uri)).toBe(false);
});

test.each([
  ['createDirectory', (fileSystem) => fileSystem.createDirectory('takes')],
  ['storeReceivedFile', (fileSystem) => fileSystem.storeReceivedFile(RECEIVED_FILE, 'imports/1.pdf')],
])('%s excludes the root directory from iOS backup', async (_methodName, createEntry) => {
  const { excludeFromBackup, fileSystem } = createFixture('ios');

  await createEntry(fileSystem);

  expect(excludeFromBackup).toHaveBeenCalledWith('/documents/user-files');
});

test('does not call excludeFromBackup on Android, where it is not defined', () => {
  const { excludeFromBackup, fileSystem } = createFixture('android');

  fileSystem.createDirectory('takes');

  expect(excludeFromBackup).not.toHaveBeenCalled();
});

test('resolves a path inside the root directory', () => {
  expect(createFixture().fileSystem.getUri('takes/1.mov')).toBe('/documents/user-files/takes/1.mov');
});

test('returns null as the byte count of a missing file', () => {
  expect(createFixture().fileSystem.getByteCount('takes/1.mov')).toBeNull();
});

test('accepts a directory that already exists', () => {
  const { fileSystem } = createFixture();
  fileSystem.createDirectory('takes');

  expect(() => fileSystem.createDirectory('takes')).not.toThrow();
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', (methodName) => {
  expect(() => createFixture().fileSystem[methodName]('takes')).not.toThrow();
});
