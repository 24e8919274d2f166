import {
  createRehearsalState,
  selectRehearsalSummary,
  selectRehearsalView,
  type RehearsalOptions,
  type RehearsalPhase,
  type RehearsalState,
  type RehearsalSummary,
  type RehearsalView,
  type UntimedRehearsalEvent,
} from '@rehearsal-reader/rehearsal-engine';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { AppServices } from '../../services/app-services';
import type { RecognitionOptions } from '../../services/speech-recognizer';
import { createEngineRunner, type EngineRunner } from './engine-runner';
import type { ReaderConfiguration } from './reader-configuration';
import { createRunMicrophone, type RunMicrophone } from './run-microphone';

type ControllerServices = Pick<AppServices, 'audioSession' | 'clock' | 'speechRecognizer' | 'speechSynthesizer'>;

interface ControllerOptions extends Omit<RehearsalOptions, 'settings' | 'cueMode' | 'readerMode'> {
  /**
   * - `rehearsal`: the controller sets the audio mode, keeps the microphone open only while the run plays, restarts
   *   recognition when it ends, and falls back to `tap` cues.
   * - `recording`: the caller sets the audio mode. Only `prepareAudio` starts recognition and only `stopRun` stops it,
   *   because either can silence a take. When it ends, the run falls back to `timed` cues.
   */
  audioMode: RecognitionOptions['audioMode'];
  configuration: ReaderConfiguration;
}

/** Connects the rehearsal engine to the phone's services, for one scene or one take. */
export class RehearsalController {
  /** A `cueMode` other than the configured one means that recognition has failed. */
  readonly viewStore: StoreApi<RehearsalView>;
  /** The microphone level in dBFS, or null before the first measurement. */
  readonly levelStore: StoreApi<number | null> = createStore<number | null>(() => null);

  private readonly audioMode: ControllerOptions['audioMode'];
  private readonly runner: EngineRunner;
  private readonly microphone: RunMicrophone;
  private configuration: ReaderConfiguration;
  /** The event to dispatch when the microphone is open. */
  private pendingEvent: UntimedRehearsalEvent | null = null;

  constructor(services: ControllerServices, { audioMode, configuration, ...runOptions }: ControllerOptions) {
    const { settings, cueMode, voiceAssignment } = configuration;
    const readerMode = voiceAssignment ? 'voice' : 'silent';
    const initialState = createRehearsalState({ ...runOptions, settings, cueMode, readerMode });
    this.audioMode = audioMode;
    this.configuration = configuration;
    this.viewStore = createStore(() => selectRehearsalView(initialState));
    this.runner = createEngineRunner(services, {
      initialState,
      getConfiguration: () => this.configuration,
      onStateChanged: (state) => this.publishView(state),
    });
    this.microphone = createRunMicrophone(services, {
      audioMode,
      dispatchEvent: this.runner.dispatchEvent,
      onLevel: (levelDb) => this.levelStore.setState(levelDb),
      onInterrupted: () => this.pauseRun(),
    });
  }

  /** Starts recognition if the cue mode is `listening`. Resolves when the microphone is open or has failed to open. */
  prepareAudio(): Promise<void> {
    return this.microphone.applyConfiguration(this.configuration);
  }

  startRun(): void {
    if (this.getPhase() === 'ready') this.dispatchPlayEvent({ type: 'started' });
  }

  resumeRun(): void {
    if (this.getPhase() === 'paused' && !this.pendingEvent) this.dispatchPlayEvent({ type: 'resumed' });
  }

  restartRun(): void {
    this.dispatchPlayEvent({ type: 'restartPressed' });
  }

  playFromLine(lineIndex: number): void {
    this.dispatchPlayEvent({ type: 'lineSelected', lineIndex });
  }

  pauseRun(): void {
    this.runner.dispatchEvent({ type: 'paused' });
    this.releaseMicrophone();
  }

  finishRun(): void {
    this.runner.dispatchEvent({ type: 'finishPressed' });
    this.releaseMicrophone();
  }

  moveForward(): void {
    this.dispatchMoveEvent({ type: 'nextPressed' });
  }

  moveBack(): void {
    this.dispatchMoveEvent({ type: 'backPressed' });
  }

  promptLine(): void {
    this.runner.dispatchEvent({ type: 'linePressed' });
  }

  recordLineReveal(lineIndex: number): void {
    this.runner.dispatchEvent({ type: 'lineRevealed', lineIndex });
  }

  /** Not for use during a take: a change of `cueMode` starts or stops recognition. */
  updateConfiguration(configuration: ReaderConfiguration): void {
    const { settings, cueMode, voiceAssignment } = configuration;
    const hasCueModeChanged = cueMode !== this.configuration.cueMode;
    this.configuration = configuration;
    this.runner.dispatchEvent({ type: 'readerModeChanged', readerMode: voiceAssignment ? 'voice' : 'silent' });
    this.runner.dispatchEvent({ type: 'settingsChanged', settings });
    if (!hasCueModeChanged) return;
    if (this.isPlaying() || this.pendingEvent) void this.prepareAudio();
    else this.runner.dispatchEvent({ type: 'cueModeChanged', cueMode });
  }

  getSummary(): RehearsalSummary {
    return selectRehearsalSummary(this.runner.getState());
  }

  /** Ends the run permanently. Resolves when the microphone is closed. */
  stopRun(): Promise<void> {
    this.runner.stopRunner();
    return this.microphone.closeMicrophone();
  }

  private getPhase(): RehearsalPhase {
    return this.viewStore.getState().phase;
  }

  private isPlaying(): boolean {
    return !['ready', 'paused', 'finished'].includes(this.getPhase());
  }

  /** A move leaves a paused run paused, so it needs no microphone. */
  private dispatchMoveEvent(event: UntimedRehearsalEvent): void {
    if (this.getPhase() === 'paused') this.runner.dispatchEvent(event);
    else this.dispatchPlayEvent(event);
  }

  /** A rehearsal opens the microphone before it plays, so that the actor's first words are not lost. */
  private dispatchPlayEvent(event: UntimedRehearsalEvent): void {
    if (this.audioMode === 'recording' || this.isPlaying()) {
      this.runner.dispatchEvent(event);
      return;
    }
    this.pendingEvent = event;
    void this.prepareAudio().then(() => {
      if (this.pendingEvent !== event) return;
      this.pendingEvent = null;
      this.runner.dispatchEvent(event);
    });
  }

  private publishView(state: RehearsalState): void {
    const view = selectRehearsalView(state);
    if (!shallow(view, this.viewStore.getState())) this.viewStore.setState(view);
    if (view.phase === 'finished' && !this.pendingEvent) this.releaseMicrophone();
  }

  private releaseMicrophone(): void {
    this.pendingEvent = null;
    if (this.audioMode === 'rehearsal') void this.microphone.closeMicrophone();
  }
}
