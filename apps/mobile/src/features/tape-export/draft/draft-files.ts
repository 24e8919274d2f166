import type { TapeClip, TapeFile } from '../tape-clip';
import { createFileName, suggestBaseName, type NameParts } from './file-names';

const ONLY_FILE_KEY = 'only-file';

export interface DraftFile {
  /** Identifies the file while takes are added, removed or reordered. */
  fileKey: string;
  /** The typed name, or else the suggested one. */
  baseName: string;
  clips: TapeClip[];
}

interface FileOptions extends NameParts {
  isJoined: boolean;
  typedNameByFileKey: Readonly<Record<string, string>>;
}

export function listDraftFiles(tapeClips: TapeClip[], options: FileOptions): DraftFile[] {
  const clipGroups = options.isJoined && tapeClips.length > 1 ? [tapeClips] : tapeClips.map((clip) => [clip]);

  return clipGroups.map((clips) => {
    const fileKey = clipGroups.length === 1 ? ONLY_FILE_KEY : clips.map(({ filePath }) => filePath).join();
    const baseName = options.typedNameByFileKey[fileKey] ?? suggestBaseName(options, clips, clipGroups);
    return { fileKey, baseName, clips };
  });
}

export function createTapeFiles(draftFiles: readonly DraftFile[]): TapeFile[] {
  const usedNames: string[] = [];

  return draftFiles.map(({ baseName, clips }) => {
    const fileName = createFileName(baseName, usedNames);
    usedNames.push(fileName);
    return { fileName, clips };
  });
}
