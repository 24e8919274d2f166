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
} from '../src/services/camera';
import type { Clock } from '../src/services/clock';
import type { FakeFileSystem } from './fake-file-system';
import { createFakeVideoBytes } from './fake-video-file';
import { FakeVideoFrame } from './FakeVideoFrame';

interface FakeRecording extends Recording, RecordingOptions {
  /** The recording ends with no call of `stopRecording`. */
  endRecording: (endReason: RecordingEndReason) => void;
  /** The process is killed: the file stays as it is, and `result` never resolves. */
  simulateCrash: (options: { isFilePlayable: boolean }) => void;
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

  function createRecording(options: RecordingOptions, bytesPerSecond: number): FakeRecording {
    const startTimeMs = clock.getTimeMs();
    const maxDurationMs = (options.maxByteCount / bytesPerSecond) * 1000;
    const cancelSizeTimer = clock.startTimer(maxDurationMs, () => endRecording('storageFull'));
    let resolveResult: (result: RecordingResult) => void;

    function closeFile(isPlayable: boolean): number {
      const durationSec = (clock.getTimeMs() - startTimeMs) / 1000;
      const bytes = createFakeVideoBytes(Math.round(durationSec * bytesPerSecond), isPlayable ? durationSec : 0);
      fileSystem.bytesByUri.set(options.uri, bytes);
      cancelSizeTimer();
      activeRecording = null;
      return durationSec;
    }

    function endRecording(endReason: RecordingEndReason): void {
      if (activeRecording?.uri === options.uri) resolveResult({ endReason, durationSec: closeFile(true) });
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
    activeRecording = createRecording(options, BIT_RATE_BY_RESOLUTION[viewProps.resolution] / 8);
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
