import { createMemoryFileAccess } from '@rehearsal-reader/video-export/dev/memory-file-access';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Clock } from '../src/services/clock';
import type { VideoPlayer, VideoViewProps } from '../src/services/video-player';
import { Touchable } from '../src/ui/Touchable';
import type { FakeFileSystem } from './fake-file-system';
import { FakeVideoFrame } from './FakeVideoFrame';

interface Playback {
  isPlaying: boolean;
  startSec: number;
  /** Omitted to play to the end of the file. */
  endSec?: number;
}

export interface FakeVideoPlayer extends VideoPlayer {
  /** The URI of each mounted view. */
  mountedUris: Set<string>;
}

/** Its view reads the real file's index, draws a still picture, and shows its position as text. */
export function createFakeVideoPlayer(fileSystem: FakeFileSystem, clock: Clock): FakeVideoPlayer {
  const mountedUris = new Set<string>();

  async function readDurationSec(uri: string): Promise<number> {
    const { readVideoDurationSec } = await import('@rehearsal-reader/video-export');
    return readVideoDurationSec(createMemoryFileAccess(fileSystem.bytesByUri), uri);
  }

  function VideoView({ uri, shouldAutoplay, onError, ref }: VideoViewProps): ReactElement {
    const [durationSec, setDurationSec] = useState(0);
    const [playback, setPlayback] = useState<Playback>({ isPlaying: shouldAutoplay, startSec: 0 });
    const { isPlaying, startSec, endSec = durationSec } = playback;
    const reportError = useEffectEvent(onError);
    const Icon = isPlaying ? Pause : Play;

    useImperativeHandle(ref, () => ({
      showFrame: (timeSec) => setPlayback({ isPlaying: false, startSec: timeSec }),
      playRange: (rangeStartSec, rangeEndSec) =>
        setPlayback({ isPlaying: true, startSec: rangeStartSec, endSec: rangeEndSec }),
    }));

    useEffect(() => {
      mountedUris.add(uri);
      readDurationSec(uri).then(setDurationSec, () => reportError());
      return () => void mountedUris.delete(uri);
    }, [uri]);

    useEffect(() => {
      if (!isPlaying || endSec === 0) return;
      return clock.startTimer((endSec - startSec) * 1000, () => setPlayback({ isPlaying: false, startSec: endSec }));
    }, [isPlaying, startSec, endSec]);

    return (
      <>
        <FakeVideoFrame isLandscape />
        <Touchable
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={() => setPlayback({ isPlaying: !isPlaying, startSec: 0 })}
          style={styles.control}
        >
          <Icon size={44} color="white" fill="white" />
        </Touchable>
        <Text style={styles.position}>
          {isPlaying
            ? `Playing ${startSec.toFixed(1)} to ${endSec.toFixed(1)} s`
            : `Paused at ${startSec.toFixed(1)} s`}
        </Text>
      </>
    );
  }

  return { VideoView, mountedUris };
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  position: { position: 'absolute', bottom: 0, padding: 8, color: 'white', backgroundColor: 'black' },
});
