import type * as ExpoFileSystem from 'expo-file-system';
import type { PlatformOSType } from 'react-native';
import type { DeviceSupportModule } from '../../modules/device-support';
import type { FileSystem } from '../services/file-system';
import { createFileReader, createFileWriter } from './file-handles';

const ROOT_DIRECTORY_NAME = 'user-files';
const CREATE_OPTIONS = { intermediates: true, idempotent: true };

export function createFileSystem(
  { Directory, File, FileMode, Paths }: Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>,
  deviceSupport: Pick<DeviceSupportModule, 'excludeFromBackup'>,
  platformName: PlatformOSType,
): FileSystem {
  const rootDirectory = new Directory(Paths.document, ROOT_DIRECTORY_NAME);

  function createDirectory(directory: ExpoFileSystem.Directory): void {
    directory.create(CREATE_OPTIONS);
    // Android's manifest excludes all of the app's files from backup.
    if (platformName === 'ios') deviceSupport.excludeFromBackup(rootDirectory.uri);
  }

  async function moveFile(sourceFile: ExpoFileSystem.File, destinationPath: string): Promise<void> {
    const destinationFile = new File(rootDirectory, destinationPath);
    createDirectory(destinationFile.parentDirectory);
    await sourceFile.move(destinationFile);
  }

  function createEmptyFile(path: string): ExpoFileSystem.File {
    const file = new File(rootDirectory, path);
    createDirectory(file.parentDirectory);
    file.create({ overwrite: true });
    return file;
  }

  function deleteEntry(entry: ExpoFileSystem.Directory | ExpoFileSystem.File): void {
    if (entry.exists) entry.delete();
  }

  return {
    storeReceivedFile: (receivedFile, path) => moveFile(new File(receivedFile.uri), path),
    moveFile: (sourcePath, destinationPath) => moveFile(new File(rootDirectory, sourcePath), destinationPath),
    readBytes: (path) => new File(rootDirectory, path).bytes(),
    writeText: (path, text) => createEmptyFile(path).write(text),
    openReader: (path) => createFileReader(new File(rootDirectory, path).open(FileMode.ReadOnly)),
    openWriter: (path) => createFileWriter(createEmptyFile(path).open(FileMode.WriteOnly)),
    getByteCount(path) {
      const file = new File(rootDirectory, path);
      return file.exists ? file.size : null;
    },
    createDirectory: (path) => createDirectory(new Directory(rootDirectory, path)),
    deleteFile: (path) => deleteEntry(new File(rootDirectory, path)),
    deleteDirectory: (path) => deleteEntry(new Directory(rootDirectory, path)),
    getUri: (path) => Paths.join(rootDirectory, path),
    getFreeByteCount: () => Paths.availableDiskSpace,
  };
}
