import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera';
import type { Recording, RecordingEndReason, RecordingResult, VideoRecorder } from '../services/camera';
import type { CancelTimer, Clock } from '../services/clock';

// Android queues a recording, with no callback, for as long as the camera delivers no frames.
const START_TIMEOUT_MS = 10_000;
const FINALIZATION_TIMEOUT_MS = 20_000;
// CameraX's error name, and the code of `AVError.diskFull`.
const STORAGE_FULL_PATTERN = /ERROR_INSUFFICIENT_STORAGE|-11807/;

function startRecorder(recorder: Recorder, clock: Clock): Promise<Recording> {
  let startTimeMs = clock.getTimeMs();
  let stoppedDurationSec: number | null = null;
  let hasEnded = false;
  let cancelFinalizationTimer: CancelTimer | undefined;
  let resolveResult: (result: RecordingResult) => void;
  const result = new Promise<RecordingResult>((resolve) => (resolveResult = resolve));

  // `recordedDuration` is 0 or NaN when the recorder is not running.
  const readDurationSec = (): number => recorder.recordedDuration || (clock.getTimeMs() - startTimeMs) / 1000;

  function endRecording(endReason: RecordingEndReason): void {
    hasEnded = true;
    cancelFinalizationTimer?.();
    resolveResult({ endReason, durationSec: stoppedDurationSec ?? readDurationSec() });
  }

  function stopRecording(): void {
    if (hasEnded || stoppedDurationSec !== null) return;
    stoppedDurationSec = readDurationSec();
    cancelFinalizationTimer = clock.startTimer(FINALIZATION_TIMEOUT_MS, () => endRecording('failed'));
    // Android rejects when the recording has just ended by itself, and still calls back.
    recorder.stopRecording().catch(() => undefined);
  }

  const nativeStart = recorder.startRecording(
    (_filePath, reason) => {
      if (reason === 'max-file-size-reached') endRecording('storageFull');
      // Android also reports `stopped` when it loses the camera.
      else endRecording(stoppedDurationSec === null ? 'interrupted' : 'stopped');
    },
    (error) => endRecording(STORAGE_FULL_PATTERN.test(error.message) ? 'storageFull' : 'failed'),
  );

  return new Promise((resolve, reject) => {
    const cancelStartTimer = clock.startTimer(START_TIMEOUT_MS, () => {
      stopRecording();
      reject(new Error(`startRecording did not resolve within START_TIMEOUT_MS ${START_TIMEOUT_MS}`));
    });
    nativeStart.finally(cancelStartTimer).then(() => {
      startTimeMs = clock.getTimeMs();
      resolve({ result, stopRecording });
    }, reject);
  });
}

export function createVideoRecorder(videoOutput: CameraVideoOutput, clock: Clock): VideoRecorder {
  return {
    async startRecording({ uri, maxByteCount }) {
      // iOS defaults to HEVC. Android ignores this call and uses the codec of the phone's camcorder profile.
      await videoOutput.setOutputSettings({ codec: 'h264' });
      const filePath = decodeURIComponent(uri.replace(/^file:\/\//, ''));
      return startRecorder(await videoOutput.createRecorder({ filePath, maxFileSize: maxByteCount }), clock);
    },
  };
}
