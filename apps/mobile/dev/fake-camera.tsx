import type { Camera } from '../src/services/camera';
import type { Clock } from '../src/services/clock';
import type { FakeFileSystem } from './fake-file-system';

export type FakeCamera = Camera;

export function createFakeCamera(_fileSystem: FakeFileSystem, _clock: Clock): FakeCamera {
  return { CameraView: () => null };
}
