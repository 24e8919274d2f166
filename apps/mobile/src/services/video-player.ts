import type { ComponentType, Ref } from 'react';

export interface VideoViewHandle {
  /** Pauses on the frame at `timeSec`. */
  showFrame: (timeSec: number) => void;
  /** Plays from `startSec`, and pauses once at `endSec`. */
  playRange: (startSec: number, endSec: number) => void;
}

export interface VideoViewProps {
  /** A `file://` URI. */
  uri: string;
  shouldAutoplay: boolean;
  /** The file is missing or cannot be decoded. */
  onError: () => void;
  ref?: Ref<VideoViewHandle>;
}

export interface VideoPlayer {
  /** Fills its parent and has the platform's playback controls. Unmount it before a camera starts. */
  VideoView: ComponentType<VideoViewProps>;
}
