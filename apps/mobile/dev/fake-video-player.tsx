import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Clock } from '../src/services/clock';
import type { VideoPlayer, VideoViewProps } from '../src/services/video-player';
import { Touchable } from '../src/ui/Touchable';
import type { FakeFileSystem } from './fake-file-system';
import { readFakeVideoDurationSec } from './fake-video-file';
import { FakeVideoFrame } from './FakeVideoFrame';

export interface FakeVideoPlayer extends VideoPlayer {
  /** The URI of each mounted view. */
  mountedUris: Set<string>;
}

export function createFakeVideoPlayer(fileSystem: FakeFileSystem, clock: Clock): FakeVideoPlayer {
  const mountedUris = new Set<string>();

  function VideoView({ uri, shouldAutoplay, onLoad, onError }: VideoViewProps): ReactElement {
    const [isPlaying, setIsPlaying] = useState(shouldAutoplay);
    const durationSec = readFakeVideoDurationSec(fileSystem.bytesByUri.get(uri));
    const reportLoad = useEffectEvent(() => (durationSec > 0 ? onLoad?.(durationSec) : onError()));
    const Icon = isPlaying ? Pause : Play;

    useEffect(() => {
      mountedUris.add(uri);
      reportLoad();
      return () => void mountedUris.delete(uri);
    }, [uri]);

    useEffect(
      () => (isPlaying ? clock.startTimer(durationSec * 1000, () => setIsPlaying(false)) : undefined),
      [isPlaying, durationSec],
    );

    return (
      <>
        <FakeVideoFrame isLandscape />
        <Touchable label={isPlaying ? 'Pause' : 'Play'} onPress={() => setIsPlaying(!isPlaying)} style={styles.control}>
          <Icon size={44} color="white" fill="white" />
        </Touchable>
      </>
    );
  }

  return { VideoView, mountedUris };
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
