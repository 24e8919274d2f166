import { ExportError } from './export-error';

export const AAC_LC_CODEC = 'mp4a.40.2';
export const SAMPLES_PER_AAC_FRAME = 1024;

// A raw AAC-LC frame with one single-channel or channel-pair element, whose spectrum is all zeros.
const SILENT_FRAME_BY_CHANNEL_COUNT = new Map([
  [1, Uint8Array.of(0x01, 0x18, 0x20, 0x07)],
  [2, Uint8Array.of(0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c)],
]);

export function getSilentAacFrame({ codec, numberOfChannels }: AudioDecoderConfig): Uint8Array {
  const silentFrame = SILENT_FRAME_BY_CHANNEL_COUNT.get(numberOfChannels);
  if (codec !== AAC_LC_CODEC || !silentFrame) {
    throw new ExportError(
      'unreadable_video',
      `codec ${codec} with numberOfChannels ${numberOfChannels} is not mono or stereo AAC-LC`,
    );
  }
  return silentFrame;
}
