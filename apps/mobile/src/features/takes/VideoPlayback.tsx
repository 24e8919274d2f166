import { useIsFocused } from '@react-navigation/native';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../app/services-context';
import type { VideoViewHandle } from '../../services/video-player';
import { EmptyState } from '../../ui/EmptyState';
import { RADIUS } from '../../ui/theme';

const MISSING_FILE_TEXT = {
  title: 'This video is missing',
  message: 'It is no longer on this phone. Videos are not included in backups, so you will need to record it again.',
};
const UNPLAYABLE_FILE_TEXT = {
  title: "This video won't play",
  message: 'The recording ended before the file was complete. Record it again.',
};

interface VideoPlaybackProps {
  /** A `FileSystem` path. */
  filePath: string;
  shouldAutoplay?: boolean;
  ref?: Ref<VideoViewHandle>;
}

/** Plays a file, or says why it cannot. The player is unmounted while another screen covers this one. */
export function VideoPlayback({ filePath, shouldAutoplay = false, ref }: VideoPlaybackProps): ReactElement {
  const { audioSession, fileSystem, videoPlayer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) audioSession.setMode('playback');
  }, [audioSession, isFocused]);

  if (fileSystem.getByteCount(filePath) === null) return <EmptyState icon={VideoOff} {...MISSING_FILE_TEXT} />;
  if (hasFailed) return <EmptyState icon={VideoOff} {...UNPLAYABLE_FILE_TEXT} />;
  return (
    <View style={styles.frame}>
      {isFocused && (
        <videoPlayer.VideoView
          ref={ref}
          uri={fileSystem.getUri(filePath)}
          shouldAutoplay={shouldAutoplay}
          onError={() => setHasFailed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 130, borderRadius: RADIUS.md, overflow: 'hidden', backgroundColor: 'black' },
});
