import { useEffect } from 'react';
import { useUserScope } from '../../../app/user-scope';
import { getUserDirectory } from '../../../storage/user-data';

interface TemporaryVideoFile {
  filePath: string;
  /** Deletes the previous recording, and returns `filePath`. */
  prepareFile: () => string;
}

/** The file is deleted when the calling component unmounts. */
export function useTemporaryVideoFile(baseName: string): TemporaryVideoFile {
  const { services, userId } = useUserScope();
  const { camera, fileSystem } = services;
  const filePath = `${getUserDirectory(userId)}/${baseName}.${camera.fileExtension}`;

  useEffect(() => () => fileSystem.deleteFile(filePath), [fileSystem, filePath]);

  function prepareFile(): string {
    fileSystem.createDirectory(getUserDirectory(userId));
    fileSystem.deleteFile(filePath);
    return filePath;
  }

  return { filePath, prepareFile };
}
