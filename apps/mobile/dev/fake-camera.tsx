import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  BIT_RATE_BY_RESOLUTION,
  type Camera,
  type CameraViewProps,
  type LensEdge,
  type Recording,
  type RecordingEndReason,
  type RecordingOptions,
  type RecordingResult,
  type VideoResolution,
} from '../src/services/camera';
import type { CancelTimer, Clock } from '../src/services/clock';
import type { FakeFileSystem } from './fake-file-system';
import { createFakeVideoBytes } from './fake-video-file';
import { FakeVideoFrame } from './FakeVideoFrame';

interface FakeRecording extends Recording, RecordingOptions {
  /** The recording ends with no call of `stopRecording`. */
  endRecording: (endReason: RecordingEndReason) => void;
  /** The process is killed: the file stays as it is, and `result` never resolves. */
  simulateCrash: (options: { isFilePlayable: boolean }) => Promise<unknown>;
}

/** Each delay is 0 by default. On a phone, each is a few hundred milliseconds. */
interface CameraDelays {
  sessionStartMs: number;
  recordingStartMs: number;
  fileCloseMs: number;
}

export interface FakeCamera extends Camera {
  /** Returns null while no `CameraView` is mounted. */
  getViewProps: () => CameraViewProps | null;
  getActiveRecording: () => FakeRecording | null;
  failNextStart: () => void;
  setDelays: (delays: Partial<CameraDelays>) => void;
}

function useLensEdge(): LensEdge {
  const { width, height } = useWindowDimensions();
  return width > height ? 'left' : 'top';
}

export function createFakeCamera(fileSystem: FakeFileSystem, clock: Clock): FakeCamera {
  let viewProps: CameraViewProps | null = null;
  let activeRecording: FakeRecording | null = null;
  let shouldFailStart = false;
  const delays: CameraDelays = { sessionStartMs: 0, recordingStartMs: 0, fileCloseMs: 0 };

  /** With a `delayMs` of 0 it calls `onElapsed` at once, so that a test need not advance the clock. */
  function runAfterDelay(delayMs: number, onElapsed: () => void): CancelTimer {
    if (delayMs > 0) return clock.startTimer(delayMs, onElapsed);
    onElapsed();
    return () => undefined;
  }

  function createRecording(options: RecordingOptions, resolution: VideoResolution): FakeRecording {
    const startTimeMs = clock.getTimeMs();
    const maxDurationMs = ((options.maxByteCount * 8) / BIT_RATE_BY_RESOLUTION[resolution]) * 1000;
    const cancelSizeTimer = clock.startTimer(maxDurationMs, () => endRecording('storageFull'));
    let resolveResult: (result: Promise<RecordingResult>) => void;

    async function closeFile(isPlayable: boolean): Promise<number> {
      const durationSec = (clock.getTimeMs() - startTimeMs) / 1000;
      cancelSizeTimer();
      activeRecording = null;
      const bytes = await createFakeVideoBytes(durationSec, resolution);
      // The index is at the end of the file, so a truncated file cannot be read.
      fileSystem.bytesByUri.set(options.uri, isPlayable ? bytes : bytes.slice(0, bytes.length / 2));
      return durationSec;
    }

    function endRecording(endReason: RecordingEndReason): void {
      if (activeRecording?.uri !== options.uri) return;
      const result = closeFile(true).then((durationSec) => ({ endReason, durationSec }));
      runAfterDelay(delays.fileCloseMs, () => resolveResult(result));
    }

    return {
      ...options,
      endRecording,
      result: new Promise((resolve) => (resolveResult = resolve)),
      stopRecording: () => endRecording('stopped'),
      simulateCrash: ({ isFilePlayable }) => closeFile(isFilePlayable),
    };
  }

  async function startRecording(options: RecordingOptions): Promise<Recording> {
    await new Promise<void>((resolve) => runAfterDelay(delays.recordingStartMs, resolve));
    if (shouldFailStart || !viewProps || activeRecording || fileSystem.bytesByUri.has(options.uri)) {
      shouldFailStart = false;
      throw new Error(`cannot start a recording to uri ${options.uri}`);
    }
    activeRecording = createRecording(options, viewProps.resolution);
    return activeRecording;
  }

  function startSession(props: CameraViewProps): () => void {
    viewProps = props;
    const cancelStart = runAfterDelay(delays.sessionStartMs, () => props.onRecorderChange({ startRecording }));
    return () => {
      cancelStart();
      viewProps = null;
      activeRecording?.endRecording('interrupted');
      props.onRecorderChange(null);
    };
  }

  function CameraView({ position, resolution, onRecorderChange, onError }: CameraViewProps): ReactElement {
    useEffect(
      () => startSession({ position, resolution, onRecorderChange, onError }),
      [position, resolution, onRecorderChange, onError],
    );
    return <FakeVideoFrame isLandscape={useLensEdge() !== 'top'} />;
  }

  return {
    CameraView,
    useLensEdge,
    fileExtension: 'mov',
    osVersion: 'fake 1',
    getViewProps: () => viewProps,
    getActiveRecording: () => activeRecording,
    setDelays: (changedDelays) => Object.assign(delays, changedDelays),
    failNextStart() {
      shouldFailStart = true;
    },
  };
}
