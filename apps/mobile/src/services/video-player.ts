import type { ComponentType } from 'react';

export interface VideoViewProps {
  uri: string;
}

export interface VideoPlayer {
  VideoView: ComponentType<VideoViewProps>;
}
