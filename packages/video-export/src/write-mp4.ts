import { EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny';
import { createAudioWriter } from './audio-writer';
import { createFileTarget, type RandomAccessWriter } from './file-access';
import type { VideoInput } from './video-input';
import { iterateVideoPackets, type VideoRange } from './video-range';

// The caller lets its UI run in `onProgress`, so reports are frequent.
const PACKETS_PER_PROGRESS_REPORT = 60;

export interface Segment {
  input: VideoInput;
  range: VideoRange;
}

function sumRanges(segments: readonly Segment[], getValue: (range: VideoRange) => number): number {
  return segments.reduce((sum, { range }) => sum + getValue(range), 0);
}

/** Copies the packets of `segments`, which have one format, into a fast-start MP4. It copies no metadata. */
export async function writeMp4(
  segments: readonly [Segment, ...Segment[]],
  writer: RandomAccessWriter,
  onProgress: (fraction: number) => Promise<void>,
): Promise<void> {
  const { video, audio } = segments[0].input;
  const totalPacketCount = sumRanges(segments, ({ packetCount }) => packetCount);
  const durationSec = sumRanges(segments, ({ keyPacket, endSec }) => endSec - keyPacket.timestamp);
  // Negative timestamps become an edit list, which hides the frames between the first key frame and the trim.
  const startSec = -segments[0].range.prerollSec;

  // 'reserve' leaves room for the index at the start of the file. 'in-memory' would buffer all the media.
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: createFileTarget(writer),
  });
  const videoSource = new EncodedVideoPacketSource(video.codec);
  output.addVideoTrack(videoSource, { ...video.orientation, maximumPacketCount: totalPacketCount });
  const audioWriter = audio && createAudioWriter(output, audio.decoderConfig, { startSec, durationSec });
  await output.start();

  let segmentStartSec = startSec;
  let packetCount = 0;
  for (const { input, range } of segments) {
    const offsetSec = segmentStartSec - range.keyPacket.timestamp;
    const copyAudioUntil = input.audio && (await audioWriter?.startClip(input.audio.track, offsetSec));
    for await (const packet of iterateVideoPackets(range)) {
      if (packetCount % PACKETS_PER_PROGRESS_REPORT === 0) await onProgress(packetCount / totalPacketCount);
      const timestamp = packet.timestamp + offsetSec;
      await videoSource.add(packet.clone({ timestamp }), { decoderConfig: video.decoderConfig });
      await copyAudioUntil?.(timestamp + packet.duration);
      packetCount += 1;
    }
    segmentStartSec = range.endSec + offsetSec;
  }
  await output.finalize();
}
