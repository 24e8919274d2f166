import { MP4 } from 'mediabunny';
import { describe, expect, test, vi } from 'vitest';
import { createFixtureFiles, exportAndInspect, inspectVideo, OUTPUT_PATH, readFixture } from '../test/inspect-video';
import { exportVideo } from './export-video';

const CLIP = { path: 'landscape.mov' };

function exportFixtures(options) {
  return exportVideo(createFixtureFiles().fileAccess, { clips: [CLIP], outputPath: OUTPUT_PATH, ...options });
}

describe.each(['landscape.mov', 'landscape.mp4'])('%s', (path) => {
  test('becomes an MP4', async () => {
    const { input } = await exportAndInspect({ path });

    expect(await input.getFormat()).toBe(MP4);
  });

  test('has its index before its media', async () => {
    const { bytes } = await exportAndInspect({ path });

    expect(bytes.toString('latin1')).toMatch(/moov.*mdat/s);
  });

  test('keeps the bytes of every frame', async () => {
    const original = await inspectVideo(readFixture(path));

    const { videoPackets } = await exportAndInspect({ path });

    expect(videoPackets.map(({ data }) => data)).toEqual(original.videoPackets.map(({ data }) => data));
  });

  test('loses its location', async () => {
    const locationBox = /©xyz|loci/;

    const { bytes } = await exportAndInspect({ path });

    expect(Buffer.from(readFixture(path)).toString('latin1')).toMatch(locationBox);
    expect(bytes.toString('latin1')).not.toMatch(locationBox);
  });
});

test('keeps the rotation', async () => {
  const { videoTrack } = await exportAndInspect({ path: 'portrait.mov' });

  expect(await videoTrack.getRotation()).toBe(90);
});

test('exports a video that has no audio', async () => {
  const { videoPackets, audioPackets } = await exportAndInspect({ path: 'no-audio.mp4' });

  expect([videoPackets.length, audioPackets.length]).toEqual([90, 0]);
});

test('hides the frames between the key frame and startSec of the first clip', async () => {
  const { videoPackets, durationSec } = await exportAndInspect({ ...CLIP, startSec: 1.4 });

  expect(videoPackets[0].timestamp).toBeCloseTo(-0.4);
  expect(durationSec).toBeCloseTo(1.6);
});

test('starts a later clip at the key frame before its startSec', async () => {
  const { durationSec } = await exportAndInspect(CLIP, { ...CLIP, startSec: 1.4 });

  expect(durationSec).toBeCloseTo(5);
});

test('ends at an endSec that falls on a key frame', async () => {
  const { videoPackets } = await exportAndInspect({ ...CLIP, endSec: 2 });

  expect(videoPackets).toHaveLength(60);
});

test('reports progress as a fraction of all clips', async () => {
  const onProgress = vi.fn();

  await exportFixtures({ clips: [CLIP, CLIP], onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 1 / 3, 2 / 3]);
});

test('stops when the signal is aborted', async () => {
  const controller = new AbortController();

  const result = exportFixtures({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test.each([
  ['clips of different formats', [CLIP, { path: 'large.mp4' }], 'format_mismatch'],
  ['a file that is not a video', [{ path: 'generate.sh' }], 'unreadable_video'],
  ['a trim that starts after the end', [{ ...CLIP, startSec: 4 }], 'empty_range'],
  ['no clips', [], 'empty_range'],
])('rejects %s', async (_description, clips, expectedCode) => {
  await expect(exportFixtures({ clips })).rejects.toMatchObject({ code: expectedCode });
});

test('refuses to overwrite a clip', async () => {
  await expect(exportFixtures({ outputPath: CLIP.path })).rejects.toThrow('is the path of a clip');
});

test('closes every file when a write fails', async () => {
  const { fileAccess } = createFixtureFiles();
  const close = vi.fn();
  const writeBytes = vi.fn().mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  const failingAccess = {
    openReader: (path) => ({ ...fileAccess.openReader(path), close }),
    openWriter: () => ({ writeBytes, close }),
  };

  await expect(exportVideo(failingAccess, { clips: [CLIP], outputPath: OUTPUT_PATH })).rejects.toThrow('ENOSPC');

  expect(close).toHaveBeenCalledTimes(2);
});
