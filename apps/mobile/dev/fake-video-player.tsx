import type { VideoPlayer } from '../src/services/video-player';
import type { Clock } from '../src/services/clock';
import type { FakeFileSystem } from './fake-file-system';

export type FakeVideoPlayer = VideoPlayer;

export function createFakeVideoPlayer(_fileSystem: FakeFileSystem, _clock: Clock): FakeVideoPlayer {
  return { VideoView: () => null };
}
