import type { FileAccess, FormatDifference } from '@rehearsal-reader/video-export';
import { useEffect, useState } from 'react';
import { useServices } from '../../../app/services-context';
import { loadVideoExport } from '../../takes/load-video-export';
import type { TapeClip } from '../tape-clip';

const REASON_BY_DIFFERENCE: Record<FormatDifference, string> = {
  orientation: 'the phone was turned a different way',
  resolution: 'they were filmed at different resolutions',
  audio: 'their sound was recorded differently',
  encoding: 'they were filmed with different cameras or settings',
};

async function describeJoinConflict(fileAccess: FileAccess, clips: readonly TapeClip[]): Promise<string | null> {
  const [firstClip, ...laterClips] = clips;
  if (!firstClip || laterClips.length === 0) return null;
  const { findFormatDifference, readVideoFormat } = await loadVideoExport();
  const firstFormat = await readVideoFormat(fileAccess, firstClip.filePath);
  for (const { filePath, label } of laterClips) {
    const difference = findFormatDifference([firstFormat, await readVideoFormat(fileAccess, filePath)]);
    if (difference) return `“${firstClip.label}” and “${label}” can't be joined: ${REASON_BY_DIFFERENCE[difference]}.`;
  }
  return null;
}

/** Returns the reason why `clips` cannot be one file, or null. It reads the files when the identity of `clips` changes. */
export function useJoinConflict(clips: readonly TapeClip[]): string | null {
  const { fileSystem } = useServices();
  const [joinConflict, setJoinConflict] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void describeJoinConflict(fileSystem, clips)
      // The export reports a file that cannot be read.
      .catch(() => null)
      .then((conflict) => {
        if (isCurrent) setJoinConflict(conflict);
      });
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, clips]);

  return joinConflict;
}
