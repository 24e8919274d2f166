import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exportAndInspect, inspectVideo, readFixture } from '../test/inspect-video';

const VIDEO_FRAME_SEC = 1 / 30;
const AUDIO_FRAME_SEC = 1024 / 48_000;

// Every trim contains the time from 1.0 to 1.5 s, where every fixture has audio.
const clipArbitrary = fc.record({
  path: fc.constantFrom('landscape.mov', 'landscape.mp4', 'short-audio.mp4'),
  startSec: fc.integer({ min: 0, max: 1000 }).map((timeMs) => timeMs / 1000),
  endSec: fc.integer({ min: 1500, max: 3500 }).map((timeMs) => timeMs / 1000),
});

function assertForAnyClips(checkOutput) {
  const property = fc.asyncProperty(fc.array(clipArbitrary, { minLength: 1, maxLength: 6 }), async (clips) => {
    await checkOutput(await exportAndInspect(...clips), clips);
  });
  return fc.assert(property, { seed: 8, numRuns: 20 });
}

function calculateMaxStepErrorSec(packets, expectedStepSec) {
  const timestamps = packets.map(({ timestamp }) => timestamp).sort((first, second) => first - second);
  return Math.max(
    ...timestamps.slice(1).map((timestamp, index) => Math.abs(timestamp - timestamps[index] - expectedStepSec)),
  );
}

/** Returns how far the last copy of the input packet at about 1 s has moved in the output. */
function calculateOffsetSec(inputPackets, outputPackets) {
  const inputPacket = inputPackets.find(({ timestamp }) => timestamp >= 1);
  return (
    outputPackets.findLast(({ data }) => Buffer.compare(data, inputPacket.data) === 0).timestamp - inputPacket.timestamp
  );
}

test('leaves no gap between video frames', () =>
  assertForAnyClips(({ videoPackets }) => {
    expect(calculateMaxStepErrorSec(videoPackets, VIDEO_FRAME_SEC)).toBeCloseTo(0, 3);
  }));

test('leaves no gap between audio frames', () =>
  assertForAnyClips(({ audioPackets }) => {
    expect(calculateMaxStepErrorSec(audioPackets, AUDIO_FRAME_SEC)).toBeCloseTo(0, 3);
  }));

test('keeps at least the trimmed duration', () =>
  assertForAnyClips(({ durationSec }, clips) => {
    const expectedDurationSec = clips.reduce((sum, { startSec, endSec }) => sum + Math.min(endSec, 3) - startSec, 0);

    expect(durationSec).toBeGreaterThan(expectedDurationSec - 0.01);
  }));

test('keeps the audio of the last clip within half an audio frame of its video', () =>
  assertForAnyClips(async (output, clips) => {
    const input = await inspectVideo(readFixture(clips.at(-1).path));

    const videoOffsetSec = calculateOffsetSec(input.videoPackets, output.videoPackets);
    const audioOffsetSec = calculateOffsetSec(input.audioPackets, output.audioPackets);

    expect(Math.abs(audioOffsetSec - videoOffsetSec)).toBeLessThan(AUDIO_FRAME_SEC / 2 + 0.0001);
  }));
