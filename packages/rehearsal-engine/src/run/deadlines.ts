import { planCue } from '../listening/cue-rule';
import { findLineCall } from '../listening/line-call';
import { measureSpeech } from '../listening/speech-timing';
import {
  BEAT_DURATION_MS,
  calculateTimedRemainderMs,
  calculateTimedTurnDurationMs,
  calculateUtteranceTimeoutMs,
  estimateReaderDurationMs,
} from './durations';
import type { ActorTurn, RehearsalState } from './state';

const LINE_HINT_SILENCE_MS = 8000;
// Longer than a dramatic pause, and short enough to leave a take usable.
const HANDS_FREE_SILENCE_MS = 6000;
// Background speech prevents silence, so a hands-free turn is also limited to this multiple of its timed duration.
const HANDS_FREE_DURATION_FACTOR = 3;
// Longer than a beat, so that the first line does not sound like a reply to the last.
const LOOP_RESTART_DELAY_MS = 2000;

/** A transition that occurs at `timeMs` unless an event changes the state first. */
export type Deadline = { readonly timeMs: number } & (
  | { readonly kind: 'cue'; readonly isEndingRecognized: boolean; readonly turnEndTimeMs: number }
  | { readonly kind: 'lineCall'; readonly callIndex: number }
  | { readonly kind: 'stepTimeout' | 'utteranceTimeout' | 'lineHint' | 'loopRestart' }
);

/** Returns the earliest deadline, or null if only an event can change the state. */
export function findNextDeadline(state: RehearsalState): Deadline | null {
  return listDeadlines(state).sort((left, right) => left.timeMs - right.timeMs)[0] ?? null;
}

function listDeadlines(state: RehearsalState): Deadline[] {
  const { utterance, actorTurn, settings } = state;
  const step = state.steps[state.stepIndex];
  if (state.status !== 'running') return [];
  if (!step) return [{ kind: 'loopRestart', timeMs: state.stepStartTimeMs + LOOP_RESTART_DELAY_MS }];
  if (utterance) {
    const timeoutMs = calculateUtteranceTimeoutMs(utterance.text, settings.readerSpeed);
    return [{ kind: 'utteranceTimeout', timeMs: utterance.startTimeMs + timeoutMs }];
  }
  if (actorTurn && actorTurn.progress.expectedTurn.words.length > 0) return listActorDeadlines(state, actorTurn);

  const durationMs =
    step.kind === 'readerSpeech' ? estimateReaderDurationMs(step.text, settings.readerSpeed) : BEAT_DURATION_MS;
  return [{ kind: 'stepTimeout', timeMs: state.stepStartTimeMs + durationMs }];
}

function listActorDeadlines(state: RehearsalState, actorTurn: ActorTurn): Deadline[] {
  switch (state.cueMode) {
    case 'listening':
      return listListeningDeadlines(state, actorTurn);
    case 'timed': {
      const timeMs = actorTurn.progress.windowStartTimeMs + calculateTimedRemainderMs(state, actorTurn);
      return [{ kind: 'stepTimeout', timeMs }];
    }
    case 'tap':
      return [];
  }
}

function listListeningDeadlines(state: RehearsalState, actorTurn: ActorTurn): Deadline[] {
  const { progress } = actorTurn;
  const cuePauseMs = state.settings.cuePauseSec * 1000;
  const speech = measureSpeech(progress, state.voiceActivity);
  const deadlines: Deadline[] = [];

  const lineCall = findLineCall(progress, speech);
  if (lineCall) return [{ kind: 'lineCall', ...lineCall }];

  const cue = planCue(progress, speech, { cuePauseMs, matchThreshold: state.settings.matchThreshold });
  if (cue) deadlines.push({ kind: 'cue', ...cue, turnEndTimeMs: Math.min(cue.timeMs, speech.endTimeMs + cuePauseMs) });
  if (!actorTurn.isLineHintVisible) {
    deadlines.push({ kind: 'lineHint', timeMs: speech.endTimeMs + LINE_HINT_SILENCE_MS });
  }
  if (state.isHandsFree) {
    const maxDurationMs = HANDS_FREE_DURATION_FACTOR * calculateTimedTurnDurationMs(state, actorTurn);
    const speechEndTimeMs = Math.min(speech.endTimeMs, progress.windowStartTimeMs + maxDurationMs);
    deadlines.push({ kind: 'stepTimeout', timeMs: speechEndTimeMs + HANDS_FREE_SILENCE_MS });
  }
  return deadlines;
}
