import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../../../services/app-services';
import type { RecordingResult, VideoRecorder, VideoResolution } from '../../../services/camera';
import { calculateMaxByteCount, confirmFreeStorage } from './storage-limits';

const COUNTDOWN_INTERVAL_MS = 1000;

type StopReason = 'stopped' | 'interrupted';

interface RecordingState {
  phase: 'idle' | 'preparing' | 'countdown' | 'recording' | 'saving';
  remainingCountdownSec: number;
  /** Null while the camera is not running. */
  recorder: VideoRecorder | null;
  /** Null until `stopRecording` is called for the current job. */
  stopReason: StopReason | null;
}

export interface RecordingJob {
  resolution: VideoResolution;
  countdownSec: number;
  /** With null, the countdown is silent. */
  countdownVoiceId: string | null;
  /** Called when the camera runs, before the countdown. */
  prepareAudio?: () => Promise<void>;
  /** Called just before the recording starts. Returns the `FileSystem` path to write, in an existing directory. */
  prepareFile: () => string;
  onStarted?: () => void;
}

/** Counts down and records one video at a time: a take, a sound check, or any other. */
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

  setRecorder(recorder: VideoRecorder | null): void {
    if (this.store.getState().recorder && !recorder) this.stopRecording('interrupted');
    this.store.setState({ recorder });
  }

  /** Stops the recording and keeps its file, or cancels a job that is not recording yet. */
  stopRecording(reason: StopReason): void {
    this.store.setState(({ stopReason }) => ({ stopReason: stopReason ?? reason }));
  }

  /** Resolves when the file is closed, or to null if the job was cancelled. Rejects if recording cannot start. */
  async recordVideo(job: RecordingJob): Promise<RecordingResult | null> {
    if (this.store.getState().phase !== 'idle') return null;
    this.store.setState({ phase: 'preparing', stopReason: null });
    try {
      if (!(await confirmFreeStorage(this.services, job.resolution))) return null;
      if (!(await this.waitUntil(({ recorder }) => recorder !== null))) return null;
      await job.prepareAudio?.();
      await this.runCountdown(job);
      const { recorder, stopReason } = this.store.getState();
      return recorder && !stopReason ? await this.writeFile(recorder, job) : null;
    } finally {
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

  private async runCountdown({ countdownSec, countdownVoiceId: voiceId }: RecordingJob): Promise<void> {
    const { clock, speechSynthesizer } = this.services;
    const cancelTimers = Array.from({ length: countdownSec + 1 }, (_element, elapsedSec) =>
      clock.startTimer(elapsedSec * COUNTDOWN_INTERVAL_MS, () => {
        const remainingCountdownSec = countdownSec - elapsedSec;
        this.store.setState({ remainingCountdownSec });
        if (voiceId === null || remainingCountdownSec === 0) return;
        speechSynthesizer.speakText(
          { text: String(remainingCountdownSec), voiceId, speed: 1, volume: 1 },
          () => undefined,
        );
      }),
    );
    this.store.setState({ phase: 'countdown', remainingCountdownSec: countdownSec });
    await this.waitUntil(({ remainingCountdownSec }) => remainingCountdownSec === 0);
    for (const cancelTimer of cancelTimers) cancelTimer();
    speechSynthesizer.stopSpeech();
  }

  private async writeFile(recorder: VideoRecorder, job: RecordingJob): Promise<RecordingResult> {
    const { fileSystem } = this.services;
    const recording = await recorder.startRecording({
      uri: fileSystem.getUri(job.prepareFile()),
      maxByteCount: calculateMaxByteCount(fileSystem.getFreeByteCount()),
    });
    this.store.setState({ phase: 'recording' });
    job.onStarted?.();

    await Promise.race([recording.result, this.waitUntil(({ phase }) => phase !== 'recording')]);
    this.store.setState({ phase: 'saving' });
    recording.stopRecording();
    const wasInterrupted = this.store.getState().stopReason === 'interrupted';
    const result = await recording.result;
    return wasInterrupted ? { ...result, endReason: 'interrupted' } : result;
  }
}
