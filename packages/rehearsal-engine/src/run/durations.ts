import { convertToSpokenForm } from '../text/spoken-form';
import { splitSpokenWords } from '../text/words';
import { DEFAULT_REHEARSAL_SETTINGS, type RehearsalLine, type RehearsalOptions } from './options';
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

type TurnTiming = Pick<RehearsalOptions, 'previousTurnDurationsMs' | 'settings'>;

function estimateSpeechDurationMs(wordCount: number): number {
  return SPEECH_ONSET_MS + wordCount * WORD_DURATION_MS;
}

export function estimateReaderDurationMs(text: string, readerSpeed: number): number {
  return estimateSpeechDurationMs(splitSpokenWords(text).length) / readerSpeed;
}

export function calculateUtteranceTimeoutMs(text: string, readerSpeed: number): number {
  const wordCount = splitSpokenWords(convertToSpokenForm(text)).length;
  return UTTERANCE_TIMEOUT_BASE_MS + (wordCount * UTTERANCE_TIMEOUT_PER_WORD_MS) / readerSpeed;
}

/** Returns the time that `timed` cues give the actor's turn whose dialogue lines are `turnLines`. */
export function estimateTurnDurationMs(
  turnLines: readonly Pick<RehearsalLine, 'id' | 'text'>[],
  timing: TurnTiming,
): number {
  const wordCount = turnLines.flatMap(({ text }) => splitSpokenWords(text)).length;
  return wordCount === 0 ? BEAT_DURATION_MS : calculateTurnDurationMs(turnLines[0]?.id, wordCount, timing);
}

/** Returns the time that `timed` cues give the current turn. */
export function calculateTimedTurnDurationMs(state: RehearsalState, { progress }: ActorTurn): number {
  return calculateTurnDurationMs(state.steps[state.stepIndex]?.lineId, progress.expectedTurn.words.length, state);
}

/** Returns the share of the turn's timed duration that was unspoken when the listening window opened. */
export function calculateTimedRemainderMs(state: RehearsalState, actorTurn: ActorTurn): number {
  const { windowStartAlignment, expectedTurn } = actorTurn.progress;
  const durationMs = calculateTimedTurnDurationMs(state, actorTurn);
  const { position } = windowStartAlignment.anchor;
  return position === 0 ? durationMs : SPEECH_ONSET_MS + durationMs * (1 - position / expectedTurn.phonemes.length);
}

function calculateTurnDurationMs(firstLineId: string | undefined, wordCount: number, timing: TurnTiming): number {
  const previousDurationMs = firstLineId === undefined ? undefined : timing.previousTurnDurationsMs?.[firstLineId];
  const factor = timing.settings?.timedDurationFactor ?? DEFAULT_REHEARSAL_SETTINGS.timedDurationFactor;
  return (previousDurationMs ?? estimateSpeechDurationMs(wordCount)) * factor;
}

/** True if the actor's current turn has lasted long enough for its words to be spoken. */
export function hasPlausibleTurnDuration({ actorTurn, timeMs, stepStartTimeMs }: RehearsalState): boolean {
  if (!actorTurn) return false;
  return timeMs - stepStartTimeMs > actorTurn.progress.expectedTurn.words.length * MIN_WORD_DURATION_MS;
}
