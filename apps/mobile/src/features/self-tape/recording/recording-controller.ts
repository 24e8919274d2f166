import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../../../services/app-services';
import type { Recording, RecordingResult, VideoRecorder, VideoResolution } from '../../../services/camera';
import { startCountdown, type CountdownOptions } from './countdown';
import { calculateMaxByteCount, confirmFreeStorage } from './storage-limits';

const FAILURE_MESSAGE = {
  title: "Couldn't record",
  message: 'No video was saved. End any call, check your free storage and try again.',
};
const ACTIVE_CALL_MESSAGE = {
  title: 'End your call first',
  message: 'A call is using the microphone, so your video would have no sound.',
};

type StopReason = 'stopped' | 'interrupted';

interface RecordingState {
  phase: 'idle' | 'preparing' | 'countdown' | 'recording' | 'saving';
  remainingCountdownSec: number;
  /** Null while the camera is not running. */
  recorder: VideoRecorder | null;
  /** Null until `stopRecording` is called for the current job. */
  stopReason: StopReason | null;
}

/** The callbacks are listed in the order in which they are called. */
export interface RecordingJob extends CountdownOptions {
  resolution: VideoResolution;
  /** Called when the camera runs, before the countdown. */
  prepareAudio?: () => Promise<void>;
  /** Returns the `FileSystem` path to write, in an existing directory. */
  prepareFile: () => string;
  /** Called when frames are being written. Returns a function that is called when the recording stops. */
  onStarted?: () => () => void;
  /** Called when the file is closed or the job is cancelled. It must not reject. */
  releaseAudio?: () => Promise<void>;
}

type OpenRecording = Recording & { filePath: string };

/** Counts down and records one video at a time: a take, a sound check or a slate. */
export class RecordingController {
  readonly store: StoreApi<RecordingState> = createStore<RecordingState>(() => ({
    phase: 'idle',
    remainingCountdownSec: 0,
    recorder: null,
    stopReason: null,
  }));

  private readonly services: AppServices;

  constructor(services: AppServices) {
    this.services = services;
  }

  isBusy(): boolean {
    return this.store.getState().phase !== 'idle';
  }

  setRecorder(recorder: VideoRecorder | null): void {
    if (this.store.getState().recorder && !recorder) this.stopRecording('interrupted');
    this.store.setState({ recorder });
  }

  /** Stops the recording and keeps its file, or cancels a job that is not recording yet. */
  stopRecording(reason: StopReason): void {
    this.store.setState(({ stopReason }) => ({ stopReason: stopReason ?? reason }));
  }

  /** Resolves when the file is closed. Resolves to null if there is no video, and then reports any failure itself. */
  async recordVideo(job: RecordingJob): Promise<RecordingResult | null> {
    if (this.isBusy()) return null;
    if (this.services.audioSession.isMicrophoneSilenced()) {
      this.services.dialogs.showMessage(ACTIVE_CALL_MESSAGE);
      return null;
    }
    this.store.setState({ phase: 'preparing', stopReason: null });
    try {
      if (!(await confirmFreeStorage(this.services, job.resolution))) return null;
      if (!(await this.waitUntil(({ recorder }) => recorder !== null))) return null;
      // iOS refuses this mode to a camera that opens during a call, and the previous mode can have no microphone.
      this.services.audioSession.setMode('recording');
      await job.prepareAudio?.();
      await this.runCountdown(job);
      const recording = await this.startRecording(job);
      if (!recording) return null;
      if (!this.store.getState().stopReason) return await this.recordUntilStopped(recording, job);
      // The job was cancelled while the recorder was starting, so nothing has been performed.
      await this.discardRecording(recording);
      return null;
    } finally {
      await job.releaseAudio?.();
      this.store.setState({ phase: 'idle' });
    }
  }

  /** Resolves to true when `isSatisfied` holds, or to false as soon as the job is stopped. */
  private waitUntil(isSatisfied: (state: RecordingState) => boolean): Promise<boolean> {
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(checkState);
      function checkState(state: RecordingState): void {
        if (!state.stopReason && !isSatisfied(state)) return;
        unsubscribe();
        resolve(!state.stopReason);
      }
      checkState(this.store.getState());
    });
  }

  private async runCountdown(job: RecordingJob): Promise<void> {
    if (this.store.getState().stopReason) return;
    const cancelCountdown = startCountdown(this.services, job, (remainingCountdownSec) =>
      this.store.setState({ phase: 'countdown', remainingCountdownSec }),
    );
    await this.waitUntil(({ remainingCountdownSec }) => remainingCountdownSec === 0);
    cancelCountdown();
  }

  private async startRecording(job: RecordingJob): Promise<OpenRecording | null> {
    const { dialogs, fileSystem } = this.services;
    const { recorder, stopReason } = this.store.getState();
    if (!recorder || stopReason) return null;
    try {
      const filePath = job.prepareFile();
      const maxByteCount = calculateMaxByteCount(fileSystem.getFreeByteCount());
      return { ...(await recorder.startRecording({ uri: fileSystem.getUri(filePath), maxByteCount })), filePath };
    } catch {
      dialogs.showMessage(FAILURE_MESSAGE);
      return null;
    }
  }

  private async recordUntilStopped(recording: OpenRecording, job: RecordingJob): Promise<RecordingResult | null> {
    this.store.setState({ phase: 'recording' });
    const onStopped = job.onStarted?.();
    await Promise.race([recording.result, this.waitUntil(({ phase }) => phase !== 'recording')]);

    const wasInterrupted = this.store.getState().stopReason === 'interrupted';
    this.store.setState({ phase: 'saving' });
    recording.stopRecording();
    onStopped?.();
    const result = await recording.result;
    if (!this.services.fileSystem.getByteCount(recording.filePath)) {
      this.services.dialogs.showMessage(FAILURE_MESSAGE);
      return null;
    }
    return wasInterrupted ? { ...result, endReason: 'interrupted' } : result;
  }

  private async discardRecording(recording: OpenRecording): Promise<void> {
    recording.stopRecording();
    await recording.result;
    this.services.fileSystem.deleteFile(recording.filePath);
  }
}
