import {
  Input,
  MP4,
  QTFF,
  type InputAudioTrack,
  type InputVideoTrack,
  type Rotation,
  type VideoCodec,
} from 'mediabunny';
import { ExportError } from './export-error';
import { createFileSource, type FileAccess } from './file-access';
import type { VideoFormat } from './video-format';

// In a normal recording, the two tracks end up to a few tenths of a second apart.
const MAX_AUDIO_SHORTFALL_SEC = 2;

interface AudioStream {
  track: InputAudioTrack;
  decoderConfig: AudioDecoderConfig;
}

interface VideoStream {
  track: InputVideoTrack;
  codec: VideoCodec;
  decoderConfig: VideoDecoderConfig;
  orientation: { rotation: Rotation; flip: boolean };
}

export interface VideoInput {
  video: VideoStream;
  audio: AudioStream | null;
  format: VideoFormat;
  close: () => void;
}

async function readVideoStream(input: Input): Promise<VideoStream> {
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !codec || !decoderConfig) throw new Error('input has no video track with a known codec');
  return {
    track,
    codec,
    decoderConfig,
    orientation: { rotation: await track.getRotation(), flip: await track.getFlip() },
  };
}

async function readAudioStream(input: Input): Promise<AudioStream | null> {
  const track = await input.getPrimaryAudioTrack();
  if (!track) return null;
  const decoderConfig = await track.getDecoderConfig();
  if (!decoderConfig) throw new Error('input has an audio track with an unknown codec');
  return { track, decoderConfig };
}

function createVideoFormat(video: VideoStream, audio: AudioStream | null): VideoFormat {
  const { codec, codedWidth, codedHeight, description: parameterSets } = video.decoderConfig;
  const audioConfig = audio?.decoderConfig;

  return {
    orientation: JSON.stringify(video.orientation),
    resolution: JSON.stringify([codedWidth, codedHeight]),
    audio: JSON.stringify([audioConfig?.codec, audioConfig?.sampleRate, audioConfig?.numberOfChannels]),
    encoding: JSON.stringify([codec, parameterSets]),
  };
}

export async function openVideoInput(fileAccess: FileAccess, path: string): Promise<VideoInput> {
  const input = new Input({ formats: [MP4, QTFF], source: createFileSource(fileAccess.openReader(path)) });
  try {
    const video = await readVideoStream(input);
    const audio = await readAudioStream(input);
    return { video, audio, format: createVideoFormat(video, audio), close: () => input.dispose() };
  } catch (cause) {
    input.dispose();
    throw new ExportError('unreadable_video', `path ${path} is not a complete MP4 or QuickTime video`, { cause });
  }
}

export async function readVideoFormat(fileAccess: FileAccess, path: string): Promise<VideoFormat> {
  const { format, close } = await openVideoInput(fileAccess, path);
  close();
  return format;
}

export async function readVideoDurationSec(fileAccess: FileAccess, path: string): Promise<number> {
  const { video, close } = await openVideoInput(fileAccess, path);
  return video.track.computeDuration().finally(close);
}

/** Resolves to false if the audio track is absent or ends well before the video. It does not detect recorded silence. */
export async function hasCompleteAudio(fileAccess: FileAccess, path: string): Promise<boolean> {
  const { video, audio, close } = await openVideoInput(fileAccess, path);
  try {
    if (!audio) return false;
    const shortfallSec = (await video.track.computeDuration()) - (await audio.track.computeDuration());
    return shortfallSec <= MAX_AUDIO_SHORTFALL_SEC;
  } finally {
    close();
  }
}
