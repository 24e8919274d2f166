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
import type { Clock } from '../src/services/clock';
import type { FakeFileSystem } from './fake-file-system';
import { createFakeVideoBytes } from './fake-video-file';
import { FakeVideoFrame } from './FakeVideoFrame';

interface FakeRecording extends Recording, RecordingOptions {
  /** The recording ends with no call of `stopRecording`. */
  endRecording: (endReason: RecordingEndReason) => void;
  /** The process is killed: the file stays as it is, and `result` never resolves. */
  simulateCrash: (options: { isFilePlayable: boolean }) => Promise<unknown>;
}

export interface FakeCamera extends Camera {
  /** Returns null while no `CameraView` is mounted. */
  getViewProps: () => CameraViewProps | null;
  getActiveRecording: () => FakeRecording | null;
  failNextStart: () => void;
}

function useLensEdge(): LensEdge {
  const { width, height } = useWindowDimensions();
  return width > height ? 'left' : 'top';
}

export function createFakeCamera(fileSystem: FakeFileSystem, clock: Clock): FakeCamera {
  let viewProps: CameraViewProps | null = null;
  let activeRecording: FakeRecording | null = null;
  let shouldFailStart = false;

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
      resolveResult(closeFile(true).then((durationSec) => ({ endReason, durationSec })));
    }

    return {
      ...options,
      endRecording,
      result: new Promise((resolve) => (resolveResult = resolve)),
      stopRecording: () => endRecording('stopped'),
      simulateCrash: ({ isFilePlayable }) => closeFile(isFilePlayable),
    };
  }

  function startRecording(options: RecordingOptions): Promise<Recording> {
    if (shouldFailStart || !viewProps || activeRecording) {
      shouldFailStart = false;
      return Promise.reject(new Error(`cannot start a recording to uri ${options.uri}`));
    }
    activeRecording = createRecording(options, viewProps.resolution);
    return Promise.resolve(activeRecording);
  }

  function startSession(props: CameraViewProps): () => void {
    viewProps = props;
    props.onRecorderChange({ startRecording });
    return () => {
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
    failNextStart() {
      shouldFailStart = true;
    },
  };
}
