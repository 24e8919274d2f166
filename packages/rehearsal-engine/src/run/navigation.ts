import { clearWords } from '../listening/transcript';
import { skipToNextLine } from '../listening/turn-progress';
import { createActorTurn, recordTurnDuration, startListening } from './actor-turn';
import { hasPlausibleTurnDuration } from './durations';
import { isLoopRestarting, selectPosition } from './selectors';
import type { RehearsalState } from './state';
import { findStepIndex } from './steps';
import { endUtterance, startUtterance } from './utterances';

function moveToStep(state: RehearsalState, stepIndex: number): RehearsalState {
  return { ...endUtterance(state), stepIndex, stepStartTimeMs: state.timeMs, actorTurn: null };
}

/** Plays the step at `stepIndex`, or, if there is none, finishes the run or waits for the loop's restart. */
export function playStep(previousState: RehearsalState, stepIndex: number): RehearsalState {
  const state: RehearsalState = { ...moveToStep(previousState, stepIndex), status: 'running' };
  const step = state.steps[stepIndex];
  if (!step) return state.isLooping ? state : finishRun(state);
  if (step.kind === 'actorLine') return startListening(state, createActorTurn(state));
  if (step.kind === 'readerSpeech' && state.readerMode === 'voice') {
    return startUtterance(state, step.text, step.characterId);
  }
  return { ...state, transcript: clearWords(state.transcript) };
}

export function playFromLine(state: RehearsalState, lineIndex: number): RehearsalState {
  const stoppedState = { ...endUtterance(state), transcript: clearWords(state.transcript), isEndKnown: true };
  return playStep(stoppedState, findStepIndex(state.steps, lineIndex));
}

/** Like `playFromLine`, but a paused run stays paused unless the move finishes it. */
function moveToLine(state: RehearsalState, lineIndex: number): RehearsalState {
  const stepIndex = findStepIndex(state.steps, lineIndex);
  const staysPaused = state.status === 'paused' && (state.isLooping || stepIndex < state.steps.length);
  return staysPaused ? moveToStep(state, stepIndex) : playFromLine(state, lineIndex);
}

/** Moves past the reader's current line or the actor's whole turn. With `tap` cues, it moves one line of the turn. */
export function moveForward(previousState: RehearsalState): RehearsalState {
  if (isLoopRestarting(previousState)) return moveToLine(previousState, 0);
  const { actorTurn, cueMode, status } = previousState;
  const progress = actorTurn && cueMode === 'tap' && status === 'running' ? skipToNextLine(actorTurn.progress) : null;
  if (actorTurn && progress) {
    const transcript = clearWords(previousState.transcript);
    return { ...endUtterance(previousState), transcript, actorTurn: { ...actorTurn, progress } };
  }

  const state = hasPlausibleTurnDuration(previousState)
    ? recordTurnDuration(previousState, previousState.timeMs)
    : previousState;
  const lastStep = state.steps[state.actorTurn ? state.actorTurn.endStepIndex - 1 : state.stepIndex];
  return lastStep ? moveToLine(state, lastStep.lineIndex + 1) : state;
}

export function moveBack(state: RehearsalState): RehearsalState {
  const { currentLineIndex } = selectPosition(state);
  if (state.status === 'finished') return playFromLine(state, currentLineIndex);
  if (isLoopRestarting(state)) return moveToLine(state, currentLineIndex);
  const previousStep = state.steps[findStepIndex(state.steps, currentLineIndex) - 1];
  return moveToLine(state, previousStep?.lineIndex ?? currentLineIndex);
}

export function restartRun(state: RehearsalState): RehearsalState {
  return playFromLine({ ...state, runDurationMs: 0, promptedLineIds: [] }, 0);
}

export function finishRun(state: RehearsalState): RehearsalState {
  return { ...moveToStep(state, state.steps.length), status: 'finished' };
}

export function pauseRun(state: RehearsalState): RehearsalState {
  return state.status === 'finished' ? state : { ...endUtterance(state), status: 'paused' };
}

/** The actor continues from the last spoken word. The reader repeats its interrupted step. */
export function resumeRun(state: RehearsalState): RehearsalState {
  if (state.status !== 'paused') return state;
  const runningState: RehearsalState = {
    ...state,
    status: 'running',
    stepStartTimeMs: state.timeMs,
    transcript: clearWords(state.transcript),
  };
  return state.actorTurn
    ? startListening(runningState, { ...state.actorTurn, wasInterrupted: true })
    : playStep(runningState, state.stepIndex);
}
