// Writes a playable video of any length with no encoder, for the fake camera and the benchmark.
import { EncodedAudioPacketSource, EncodedPacket, EncodedVideoPacketSource, MovOutputFormat, Output } from 'mediabunny';
import { AAC_LC_CODEC, getSilentAacFrame, SAMPLES_PER_AAC_FRAME } from '../src/aac';
import { createFileTarget, type RandomAccessWriter } from '../src/file-access';

function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

// One grey H.264 key frame at each size, with its decoder configuration.
const ENCODINGS = {
  small: {
    codec: 'avc1.64000a',
    codedWidth: 128,
    codedHeight: 72,
    description: decodeBase64('AWQACv/hABlnZAAKrNlCC/lwEQAAAwABAAADADwPEiWWAQAGaOvgZSyL/fj4AA=='),
    keyFrame: decodeBase64('AAAAD2WIhAD/LMgAAEXRjXjTeQ=='),
  },
  large: {
    codec: 'avc1.64000b',
    codedWidth: 192,
    codedHeight: 108,
    description: decodeBase64('AWQAC//hABlnZAALrNlDD/vARAAAAwAEAAADAPA8UKZYAQAGaOvgZSyL/fj4AA=='),
    keyFrame: decodeBase64('AAAAE2WIhAD/LMgAAAMAdkIYWfPWNaE='),
  },
};
// The description is the AudioSpecificConfig of mono AAC-LC at 48 kHz.
const AUDIO_CONFIG = {
  codec: AAC_LC_CODEC,
  sampleRate: 48_000,
  numberOfChannels: 1,
  description: Uint8Array.of(0x11, 0x88),
};
const NAL_LENGTH_BYTE_COUNT = 4;
const FILLER_NAL_TYPE = 12;
const NAL_STOP_BYTE = 0x80;

interface SyntheticVideoOptions {
  durationSec: number;
  /** Omitted for audio that lasts as long as the video. */
  audioDurationSec?: number;
  frameSize?: keyof typeof ENCODINGS;
  frameRate?: number;
  /** The size of the filler data that each frame carries, which sets the file's bit rate. */
  fillerByteCount?: number;
}

function appendFiller(frame: Uint8Array, fillerByteCount: number): Uint8Array {
  const bytes = new Uint8Array(frame.length + NAL_LENGTH_BYTE_COUNT + fillerByteCount).fill(0xff);
  bytes.set(frame);
  new DataView(bytes.buffer).setUint32(frame.length, fillerByteCount);
  bytes[frame.length + NAL_LENGTH_BYTE_COUNT] = FILLER_NAL_TYPE;
  bytes[bytes.length - 1] = NAL_STOP_BYTE;
  return bytes;
}

/** Writes grey frames and silence, with the index at the end of the file as a camera does, then closes `writer`. */
export async function writeSyntheticVideo(writer: RandomAccessWriter, options: SyntheticVideoOptions): Promise<void> {
  const {
    durationSec,
    frameSize = 'large',
    frameRate = 30,
    audioDurationSec = Infinity,
    fillerByteCount = 2,
  } = options;
  const { keyFrame, ...decoderConfig } = ENCODINGS[frameSize];
  const videoFrame = appendFiller(keyFrame, fillerByteCount);
  const audioFrame = getSilentAacFrame(AUDIO_CONFIG);
  const audioFrameDurationSec = SAMPLES_PER_AAC_FRAME / AUDIO_CONFIG.sampleRate;

  const output = new Output({ format: new MovOutputFormat({ fastStart: false }), target: createFileTarget(writer) });
  const videoSource = new EncodedVideoPacketSource('avc');
  const audioSource = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(videoSource);
  output.addAudioTrack(audioSource);
  await output.start();

  let audioTimeSec = 0;
  for (let frameIndex = 0; frameIndex < durationSec * frameRate; frameIndex++) {
    await videoSource.add(new EncodedPacket(videoFrame, 'key', frameIndex / frameRate, 1 / frameRate), {
      decoderConfig,
    });
    const audioEndSec = Math.min(audioDurationSec, (frameIndex + 1) / frameRate);
    for (; audioTimeSec < audioEndSec; audioTimeSec += audioFrameDurationSec) {
      const packet = new EncodedPacket(audioFrame, 'key', audioTimeSec, audioFrameDurationSec);
      await audioSource.add(packet, { decoderConfig: AUDIO_CONFIG });
    }
  }
  await output.finalize();
  writer.close();
}
