import { BIT_RATE_BY_RESOLUTION, type VideoResolution } from '../src/services/camera';

const FRAME_RATE = 10;
// The rest of the file holds the audio, the index and trailing zeros, which readers skip.
const VIDEO_BYTE_FRACTION = 0.96;

/** Returns a playable H.264 and AAC file, of the size that the camera's bit rate gives. */
export async function createFakeVideoBytes(
  durationSec: number,
  resolution: VideoResolution,
): Promise<Uint8Array<ArrayBuffer>> {
  // Most tests record nothing, and so need not load mediabunny.
  const { writeSyntheticVideo } = await import('@rehearsal-reader/video-export/dev/synthetic-video');
  const frameCount = Math.max(1, Math.round(durationSec * FRAME_RATE));
  const bytesPerFrame = BIT_RATE_BY_RESOLUTION[resolution] / 8 / FRAME_RATE;
  const fileBytes = new Uint8Array(frameCount * bytesPerFrame);

  await writeSyntheticVideo(
    { writeBytes: (offset, bytes) => fileBytes.set(bytes, offset), close: () => undefined },
    {
      durationSec: frameCount / FRAME_RATE,
      frameRate: FRAME_RATE,
      frameSize: resolution === '1080p' ? 'large' : 'small',
      fillerByteCount: Math.floor(bytesPerFrame * VIDEO_BYTE_FRACTION),
    },
  );
  return fileBytes;
}
