import type { ComponentType } from 'react';

export interface VideoViewProps {
  /** A `file://` URI. */
  uri: string;
  shouldAutoplay: boolean;
  onLoad?: (durationSec: number) => void;
  /** The file is missing or cannot be decoded. */
  onError: () => void;
}

export interface VideoPlayer {
  /**
   * Fills its parent and has the platform's playback controls. On iOS, mounting it selects an audio category with no
   * microphone and unmounting it deactivates the audio session, so it must be unmounted before a camera starts.
   */
  VideoView: ComponentType<VideoViewProps>;
}
