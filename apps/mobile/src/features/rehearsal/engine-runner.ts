import {
  DEFAULT_REHEARSAL_SETTINGS,
  reduceRehearsal,
  type RehearsalCommand,
  type RehearsalState,
  type UntimedRehearsalEvent,
} from '@rehearsal-reader/rehearsal-engine';
import type { AppServices } from '../../services/app-services';
import type { CancelTimer, Clock } from '../../services/clock';
import type { ReaderConfiguration } from './reader-configuration';

interface RunnerOptions {
  initialState: RehearsalState;
  getConfiguration: () => ReaderConfiguration;
  onStateChanged: (state: RehearsalState) => void;
}

export interface EngineRunner {
  getState: () => RehearsalState;
  dispatchEvent: (event: UntimedRehearsalEvent) => void;
  /** Pauses the run and ignores every later event. */
  stopRunner: () => void;
}

/** The engine's `timeMs` must never decrease, but the phone's clock can be set back. */
function createMonotonicTimeSource(clock: Clock): () => number {
  let previousClockTimeMs = clock.getTimeMs();
  let elapsedMs = 0;

  return () => {
    const clockTimeMs = clock.getTimeMs();
    elapsedMs += Math.max(0, clockTimeMs - previousClockTimeMs);
    previousClockTimeMs = clockTimeMs;
    return elapsedMs;
  };
}

/** Passes events to the pure reducer, and executes its commands on the synthesizer and the clock. */
export function createEngineRunner(
  { speechSynthesizer, clock }: Pick<AppServices, 'speechSynthesizer' | 'clock'>,
  { initialState, getConfiguration, onStateChanged }: RunnerOptions,
): EngineRunner {
  const getTimeMs = createMonotonicTimeSource(clock);
  let state = initialState;
  let cancelTimer: CancelTimer | undefined;
  let isStopped = false;

  function speakText({ text, characterId, utteranceId }: Extract<RehearsalCommand, { type: 'speakText' }>): void {
    const { voiceAssignment, settings, readerVolume } = getConfiguration();
    if (!voiceAssignment) return;
    const characterVoiceId = characterId === null ? undefined : voiceAssignment.voiceIdByCharacterId.get(characterId);
    const voiceId = characterVoiceId ?? voiceAssignment.defaultVoiceId;
    const speed = settings.readerSpeed ?? DEFAULT_REHEARSAL_SETTINGS.readerSpeed;
    speechSynthesizer.speakText({ text, voiceId, speed, volume: readerVolume }, () =>
      dispatchEvent({ type: 'utteranceFinished', utteranceId }),
    );
  }

  function executeCommand(command: RehearsalCommand): void {
    switch (command.type) {
      case 'speakText':
        speakText(command);
        break;
      case 'stopSpeech':
        speechSynthesizer.stopSpeech();
        break;
      case 'startTimer':
        cancelTimer?.();
        cancelTimer = clock.startTimer(command.delayMs, () => dispatchEvent({ type: 'timerElapsed' }));
        break;
    }
  }

  function dispatchEvent(event: UntimedRehearsalEvent): void {
    if (isStopped) return;
    const transition = reduceRehearsal(state, { ...event, timeMs: getTimeMs() });
    state = transition.state;
    transition.commands.forEach(executeCommand);
    onStateChanged(state);
  }

  function stopRunner(): void {
    dispatchEvent({ type: 'paused' });
    cancelTimer?.();
    isStopped = true;
  }

  return { getState: () => state, dispatchEvent, stopRunner };
}
