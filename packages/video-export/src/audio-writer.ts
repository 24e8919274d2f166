import {
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  type InputAudioTrack,
  type Output,
} from 'mediabunny';
import { getSilentAacFrame, SAMPLES_PER_AAC_FRAME } from './aac';

// Android stamps audio with its capture time, which jitters. Dropping or inserting a frame for that would click.
const JITTER_TOLERANCE_SEC = 0.02;

/** Appends one clip's audio until the output's audio reaches `outputTimeSec`. */
type CopyAudioUntil = (outputTimeSec: number) => Promise<void>;

export interface AudioWriter {
  /** `offsetSec` is added to a timestamp of `track` to give its time in the output. */
  startClip: (track: InputAudioTrack, offsetSec: number) => Promise<CopyAudioUntil>;
}

/**
 * Adds an audio track whose frames are contiguous, because many players ignore gaps between audio timestamps.
 * Each output frame is the input frame that is nearest in time, or silence where a clip's audio is shorter than its
 * video. Each clip thus starts within half an AAC frame of its video, however many clips precede it.
 */
export function createAudioWriter(
  output: Output,
  decoderConfig: AudioDecoderConfig,
  { startSec, durationSec }: { startSec: number; durationSec: number },
): AudioWriter {
  const silentFrame = getSilentAacFrame(decoderConfig);
  const frameDurationSec = SAMPLES_PER_AAC_FRAME / decoderConfig.sampleRate;
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source, { maximumPacketCount: Math.ceil(durationSec / frameDurationSec) });
  let frameStartSec = startSec;

  async function startClip(track: InputAudioTrack, offsetSec: number): Promise<CopyAudioUntil> {
    const sink = new EncodedPacketSink(track);
    const getInputMidpointSec = (): number => frameStartSec + frameDurationSec / 2 - offsetSec;
    const trackStartSec = await track.getFirstTimestamp();
    let nextPacket = await sink.getPacket(Math.max(trackStartSec, getInputMidpointSec()));

    async function readFrame(): Promise<Uint8Array> {
      const midpointSec = getInputMidpointSec();
      if (midpointSec < trackStartSec) return silentFrame;
      while (nextPacket && nextPacket.timestamp + frameDurationSec < midpointSec - JITTER_TOLERANCE_SEC) {
        nextPacket = await sink.getNextPacket(nextPacket);
      }
      if (!nextPacket || nextPacket.timestamp > midpointSec + JITTER_TOLERANCE_SEC) return silentFrame;
      const { data } = nextPacket;
      nextPacket = await sink.getNextPacket(nextPacket);
      return data;
    }

    return async (outputTimeSec) => {
      for (; frameStartSec + frameDurationSec / 2 < outputTimeSec; frameStartSec += frameDurationSec) {
        await source.add(new EncodedPacket(await readFrame(), 'key', frameStartSec, frameDurationSec), {
          decoderConfig,
        });
      }
    };
  }

  return { startClip };
}
