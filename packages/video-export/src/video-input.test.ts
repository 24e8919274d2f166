import { expect, test } from 'vitest';
import { createMemoryFileAccess } from '../dev/memory-file-access';
import { writeSyntheticVideo } from '../dev/synthetic-video';
import { readVideoDurationSec } from './video-input';

test("reads a video's duration", async () => {
  const fileAccess = createMemoryFileAccess(new Map());
  await writeSyntheticVideo(fileAccess.openWriter('take.mov'), { durationSec: 2.5 });

  expect(await readVideoDurationSec(fileAccess, 'take.mov')).toBeCloseTo(2.5);
});
