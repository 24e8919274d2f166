import { StyleSheet } from 'react-native';
import type NativeVideo from 'react-native-video';
import type { VideoPlayer } from '../services/video-player';

export function createVideoPlayer(Video: typeof NativeVideo): VideoPlayer {
  return {
    VideoView: ({ uri, shouldAutoplay, onLoad, onError }) => (
      <Video
        source={{ uri }}
        controls
        paused={!shouldAutoplay}
        resizeMode="contain"
        disableAudioSessionManagement
        // AirPlay would send the video off the phone.
        allowsExternalPlayback={false}
        onLoad={({ duration }) => (duration > 0 ? onLoad?.(duration) : onError())}
        onError={() => onError()}
        style={StyleSheet.absoluteFill}
      />
    ),
  };
}
