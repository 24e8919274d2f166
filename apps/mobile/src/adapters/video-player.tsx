import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { default as NativeVideo, VideoRef } from 'react-native-video';
import type { VideoPlayer, VideoViewProps } from '../services/video-player';

// The most by which `playRange` overruns its end.
const PROGRESS_INTERVAL_MS = 50;

export function createVideoPlayer(Video: typeof NativeVideo): VideoPlayer {
  function VideoView({ uri, shouldAutoplay, onError, ref }: VideoViewProps): ReactElement {
    const videoRef = useRef<VideoRef>(null);
    const rangeRef = useRef<{ endSec: number; hasStarted: boolean }>(null);

    function pausePlayback(): void {
      rangeRef.current = null;
      videoRef.current?.pause();
    }

    function pauseAtRangeEnd(timeSec: number): void {
      const range = rangeRef.current;
      if (!range) return;
      // Until a seek completes, progress events report the previous position.
      if (timeSec < range.endSec) range.hasStarted = true;
      else if (range.hasStarted) pausePlayback();
    }

    useImperativeHandle(ref, () => ({
      showFrame(timeSec) {
        pausePlayback();
        videoRef.current?.seek(timeSec);
      },
      playRange(startSec, endSec) {
        rangeRef.current = { endSec, hasStarted: false };
        videoRef.current?.seek(startSec);
        videoRef.current?.resume();
      },
    }));

    return (
      <Video
        ref={videoRef}
        source={{ uri }}
        controls
        paused={!shouldAutoplay}
        resizeMode="contain"
        disableAudioSessionManagement
        // AirPlay would send the video off the phone.
        allowsExternalPlayback={false}
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onProgress={({ currentTime }) => pauseAtRangeEnd(currentTime)}
        onLoad={({ duration }) => {
          if (!(duration > 0)) onError();
        }}
        onError={() => onError()}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return { VideoView };
}
