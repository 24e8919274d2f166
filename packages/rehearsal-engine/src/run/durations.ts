import { splitSpokenWords } from '../text/words';
import type { ActorTurn, RehearsalState } from './state';

/** The length of "(beat)", and of a line with no words. */
export const BEAT_DURATION_MS = 1000;

// 150 words a minute, plus a breath before the first word.
const WORD_DURATION_MS = 400;
const SPEECH_ONSET_MS = 800;
// 400 words a minute: a turn that is tapped away faster was skipped, not performed.
const MIN_WORD_DURATION_MS = 150;
// A synthesizer can omit its callback. These bounds are about twice the duration of a slow voice.
const UTTERANCE_TIMEOUT_BASE_MS = 3000;
const UTTERANCE_TIMEOUT_PER_WORD_MS = 800;

function estimateSpeechDurationMs(wordCount: number): number {
  return SPEECH_ONSET_MS + wordCount * WORD_DURATION_MS;
}

export function estimateReaderDurationMs(text: string, readerSpeed: number): number {
  return estimateSpeechDurationMs(splitSpokenWords(text).length) / readerSpeed;
}

export function calculateUtteranceTimeoutMs(text: string, readerSpeed: number): number {
  return UTTERANCE_TIMEOUT_BASE_MS + (splitSpokenWords(text).length * UTTERANCE_TIMEOUT_PER_WORD_MS) / readerSpeed;
}

export function calculateTimedTurnDurationMs(state: RehearsalState, { progress }: ActorTurn): number {
  const firstStep = state.steps[state.stepIndex];
  const previousDurationMs = firstStep && state.previousTurnDurationsMs[firstStep.lineId];
  const durationMs = previousDurationMs ?? estimateSpeechDurationMs(progress.expectedTurn.words.length);
  return durationMs * state.settings.timedDurationFactor;
}

/** True if the actor's current turn has lasted long enough for its words to be spoken. */
export function hasPlausibleTurnDuration({ actorTurn, timeMs, stepStartTimeMs }: RehearsalState): boolean {
  if (!actorTurn) return false;
  return timeMs - stepStartTimeMs > actorTurn.progress.expectedTurn.words.length * MIN_WORD_DURATION_MS;
}
