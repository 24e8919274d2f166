import { expect, test } from 'vitest';
import { createMemoryFileAccess } from '../dev/memory-file-access';
import { writeSyntheticVideo } from '../dev/synthetic-video';
import { createFixtureFiles } from '../test/inspect-video';
import { hasCompleteAudio, readVideoDurationSec } from './video-input';

test("reads a video's duration", async () => {
  const fileAccess = createMemoryFileAccess(new Map());
  await writeSyntheticVideo(fileAccess.openWriter('take.mov'), { durationSec: 2.5 });

  expect(await readVideoDurationSec(fileAccess, 'take.mov')).toBeCloseTo(2.5);
});

test.each([
  ['landscape.mov', true],
  ['short-audio.mp4', true],
  ['no-audio.mp4', false],
])('hasCompleteAudio for %s is %s', async (path, expectedResult) => {
  expect(await hasCompleteAudio(createFixtureFiles().fileAccess, path)).toBe(expectedResult);
});

test('audio that ends 3 s before the video is incomplete', async () => {
  const fileAccess = createMemoryFileAccess(new Map());
  await writeSyntheticVideo(fileAccess.openWriter('take.mov'), { durationSec: 5, audioDurationSec: 2 });

  expect(await hasCompleteAudio(fileAccess, 'take.mov')).toBe(false);
});
