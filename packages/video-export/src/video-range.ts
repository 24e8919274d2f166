import { EncodedPacketSink, type EncodedPacket, type InputVideoTrack, type PacketRetrievalOptions } from 'mediabunny';
import { ExportError } from './export-error';

// A sum of a timestamp and a duration can fall short of the next timestamp by a rounding error.
const TIME_TOLERANCE_SEC = 0.001;

/** Seconds from the start of a video. An omitted bound keeps that end of the video. */
export interface Trim {
  startSec?: number;
  endSec?: number;
}

/** The shortest run of packets that contains a trim and can be decoded alone. */
export interface VideoRange {
  sink: EncodedPacketSink;
  keyPacket: EncodedPacket;
  /** The time from `keyPacket` to the start of the trim. */
  prerollSec: number;
  endSec: number;
  packetCount: number;
}

/** Yields packets in decode order. B-frames extend the run past `endSec`, until no frame before its end is missing. */
export async function* iterateVideoPackets(
  { sink, keyPacket, endSec }: Pick<VideoRange, 'sink' | 'keyPacket' | 'endSec'>,
  options?: PacketRetrievalOptions,
): AsyncGenerator<EncodedPacket> {
  let latestPacket = keyPacket;
  for (let packet: EncodedPacket | null = keyPacket; packet; packet = await sink.getNextPacket(packet, options)) {
    if (packet.timestamp > latestPacket.timestamp) {
      if (latestPacket.timestamp + latestPacket.duration >= endSec - TIME_TOLERANCE_SEC) return;
      latestPacket = packet;
    }
    // The leading frames of an open GOP refer to frames before `keyPacket`.
    if (packet.timestamp >= keyPacket.timestamp) yield packet;
  }
}

export async function findVideoRange(
  track: InputVideoTrack,
  { startSec = 0, endSec = Infinity }: Trim,
): Promise<VideoRange> {
  const sink = new EncodedPacketSink(track);
  const durationSec = await track.computeDuration();
  const keyPacket = (await sink.getKeyPacket(startSec, { verifyKeyPackets: true })) ?? (await sink.getFirstKeyPacket());
  if (!keyPacket || startSec >= Math.min(endSec, durationSec)) {
    throw new ExportError(
      'empty_range',
      `startSec ${startSec} and endSec ${endSec} select no frame of durationSec ${durationSec}`,
    );
  }

  const prerollSec = Math.max(0, startSec - keyPacket.timestamp);
  const range = { sink, keyPacket, prerollSec, endSec: 0, packetCount: 0 };
  for await (const packet of iterateVideoPackets({ sink, keyPacket, endSec }, { metadataOnly: true })) {
    range.endSec = Math.max(range.endSec, packet.timestamp + packet.duration);
    range.packetCount += 1;
  }
  return range;
}
