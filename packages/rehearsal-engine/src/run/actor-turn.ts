import { hasEchoExpired, removeEcho } from '../listening/echo';
import { createExpectedTurn } from '../listening/expected-turn';
import { clearWords, keepWordsSince, updateTranscript, type RecognizedWord } from '../listening/transcript';
import {
  countSpokenWords,
  createTurnProgress,
  getUnspokenPhonemes,
  openListeningWindow,
  updateTurnProgress,
} from '../listening/turn-progress';
import { addLevel, clearBursts } from '../listening/voice-activity';
import type { CueMode } from './options';
import type { ActorTurn, RehearsalState } from './state';
import { collectActorSteps } from './steps';

// The actor may start over the reader's last word, so words from this long before the reader's end can count.
const MAX_OVERLAP_MS = 1000;
// Levels still measure the loudspeaker for this long after an utterance.
const LOUDSPEAKER_DECAY_MS = 250;

/** Creates the turn that starts at `state.stepIndex`. */
export function createActorTurn({ steps, stepIndex, settings }: RehearsalState): ActorTurn {
  const actorSteps = collectActorSteps(steps, stepIndex);
  return {
    endStepIndex: stepIndex + actorSteps.length,
    progress: createTurnProgress(createExpectedTurn(actorSteps, settings.pronunciations)),
    linePrompt: null,
    wasInterrupted: false,
    isLineHintVisible: false,
  };
}

/** Starts or continues `actorTurn`: at its beginning, after a line prompt or after a pause. */
export function startListening(state: RehearsalState, actorTurn: ActorTurn): RehearsalState {
  const progress = openListeningWindow(actorTurn.progress, state.timeMs);
  const decayEndTimeMs = (state.echoSource?.endTimeMs ?? -Infinity) + LOUDSPEAKER_DECAY_MS;
  return followTranscript({
    ...state,
    actorTurn: { ...actorTurn, progress, isLineHintVisible: false },
    transcript: keepWordsSince(state.transcript, state.timeMs - MAX_OVERLAP_MS),
    voiceActivity: clearBursts(state.voiceActivity, state.timeMs, decayEndTimeMs),
  });
}

/** Returns the actor's turn unless the run is paused or a line prompt is playing. */
function getActiveTurn(state: RehearsalState): ActorTurn | null {
  return state.status === 'running' && !state.utterance ? state.actorTurn : null;
}

function followTranscript(state: RehearsalState): RehearsalState {
  const actorTurn = getActiveTurn(state);
  if (!actorTurn) return state;
  const actorWords = removeEcho(state.transcript.words, {
    echoSource: state.echoSource,
    actorPhonemes: getUnspokenPhonemes(actorTurn.progress),
    voiceStartTimeMs: state.voiceActivity.bursts[0]?.startTimeMs ?? Infinity,
  });
  const progress = updateTurnProgress(actorTurn.progress, actorWords, state.timeMs);
  return { ...discardExpiredEcho(state, actorWords), actorTurn: { ...actorTurn, progress, isLineHintVisible: false } };
}

/** Makes the split between echo and `actorWords` final, so that later events do not compute it again. */
function discardExpiredEcho(state: RehearsalState, actorWords: readonly RecognizedWord[]): RehearsalState {
  const { echoSource, transcript, timeMs } = state;
  if (!echoSource?.phonemes || !hasEchoExpired(echoSource, timeMs)) return state;
  return { ...state, echoSource: { ...echoSource, phonemes: '' }, transcript: { ...transcript, words: actorWords } };
}

export function receiveTranscript(state: RehearsalState, text: string): RehearsalState {
  const transcript = updateTranscript(state.transcript, text, state.timeMs);
  return followTranscript({ ...state, transcript: state.status === 'running' ? transcript : clearWords(transcript) });
}

/** Levels outside the actor's turn are ignored: they measure the loudspeaker. */
export function receiveLevel(state: RehearsalState, levelDb: number): RehearsalState {
  if (!getActiveTurn(state)) return state;
  return { ...state, voiceActivity: addLevel(state.voiceActivity, { levelDb, timeMs: state.timeMs }) };
}

/** Timed cues that take over a partly spoken turn time its remainder from now. */
export function changeCueMode(previousState: RehearsalState, cueMode: CueMode): RehearsalState {
  const state = { ...previousState, cueMode };
  const actorTurn = getActiveTurn(state);
  const becomesTimed = cueMode === 'timed' && previousState.cueMode !== 'timed';
  if (!actorTurn || !becomesTimed || countSpokenWords(actorTurn.progress) === 0) return state;
  return startListening({ ...state, transcript: clearWords(state.transcript) }, actorTurn);
}

export function recordTurnDuration(state: RehearsalState, endTimeMs: number): RehearsalState {
  const firstStep = state.steps[state.stepIndex];
  const actorTurn = getActiveTurn(state);
  if (!firstStep || !actorTurn || actorTurn.wasInterrupted) return state;
  const durationMs = Math.round(endTimeMs - state.stepStartTimeMs);
  return { ...state, turnDurationsMs: { ...state.turnDurationsMs, [firstStep.lineId]: durationMs } };
}
