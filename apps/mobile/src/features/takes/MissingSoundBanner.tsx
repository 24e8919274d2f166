import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../app/services-context';
import { Banner } from '../../ui/Banner';
import { loadVideoExport } from './load-video-export';

/** A recorder can lose its microphone with no error, so the file itself is checked. */
export function MissingSoundBanner({ filePath }: { filePath: string }): ReactElement | null {
  const { fileSystem } = useServices();
  const [isAudioComplete, setIsAudioComplete] = useState(true);

  useEffect(() => {
    loadVideoExport()
      .then(({ hasCompleteAudio }) => hasCompleteAudio(fileSystem, filePath))
      .then(setIsAudioComplete)
      // The player reports a file that cannot be read.
      .catch(() => undefined);
  }, [fileSystem, filePath]);

  if (isAudioComplete) return null;
  return <Banner tone="error" message="All or part of this take has no sound. End any call and record it again." />;
}
