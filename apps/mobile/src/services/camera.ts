import type { ComponentType } from 'react';

export const CAMERA_POSITIONS = ['front', 'back'] as const;
export const VIDEO_RESOLUTIONS = ['1080p', '720p'] as const;
export type VideoResolution = (typeof VIDEO_RESOLUTIONS)[number];

/** The H.264 encoder's target, in bits per second. */
export const BIT_RATE_BY_RESOLUTION: Record<VideoResolution, number> = { '1080p': 8_000_000, '720p': 4_000_000 };

/** `interrupted` is a call, the background or the loss of the camera. `failed` is any other recorder error. */
export const RECORDING_END_REASONS = ['stopped', 'interrupted', 'storageFull', 'failed'] as const;
export type RecordingEndReason = (typeof RECORDING_END_REASONS)[number];

export interface RecordingResult {
  endReason: RecordingEndReason;
  durationSec: number;
}

export interface RecordingOptions {
  /** The `file://` URI of a file that does not exist. It must end in `Camera.fileExtension`. */
  uri: string;
  /** The recording ends with `storageFull` at this size. It must be above 0, which means no limit. */
  maxByteCount: number;
}

export interface Recording {
  /** Resolves when the file is closed. It never rejects, and the file is never deleted. */
  result: Promise<RecordingResult>;
  /** A repeated call, or a call after the recording has ended, has no effect. */
  stopRecording: () => void;
}

/** Records H.264 video with audio, not mirrored. */
export interface VideoRecorder {
  /** Resolves when frames are being written. Rejects if the recording cannot start. */
  startRecording: (options: RecordingOptions) => Promise<Recording>;
}

/** The edge of the screen, as the user sees it, that is next to the front lens. */
export type LensEdge = 'top' | 'left' | 'right';

/** The callbacks must keep their identity. A change of `position` or `resolution` restarts the camera. */
export interface CameraViewProps {
  position: (typeof CAMERA_POSITIONS)[number];
  resolution: VideoResolution;
  /** Receives a recorder while the camera and its microphone run, and null when either stops or the view unmounts. */
  onRecorderChange: (recorder: VideoRecorder | null) => void;
  /** The camera has failed, and only a new view starts it again. */
  onError: () => void;
}

export interface Camera {
  /** Fills its parent and shows the whole 16:9 frame. Needs the camera and microphone permissions. */
  CameraView: ComponentType<CameraViewProps>;
  useLensEdge: () => LensEdge;
  fileExtension: 'mov' | 'mp4';
  /** The platform and its version. An update can change whether the camera and the recognizer share the microphone. */
  osVersion: string;
}
