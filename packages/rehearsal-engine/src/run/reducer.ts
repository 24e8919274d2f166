import { restartTranscript } from '../listening/transcript';
import { changeCueMode, receiveLevel, receiveTranscript, recordTurnDuration, startListening } from './actor-turn';
import { createSpeechCommands, type RehearsalCommand } from './commands';
import { findNextDeadline, type Deadline } from './deadlines';
import type { RehearsalEvent } from './events';
import { answerLineCall, promptLine, recordLineReveal } from './line-prompt';
import {
  finishRun,
  moveBack,
  moveForward,
  pauseRun,
  playFromLine,
  playStep,
  restartRun,
  resumeRun,
} from './navigation';
import type { RehearsalState } from './state';
import { endUtterance } from './utterances';

interface RehearsalTransition {
  readonly state: RehearsalState;
  readonly commands: readonly RehearsalCommand[];
}

/** Pure: returns the state after `event`, and the commands that the caller must execute. */
export function reduceRehearsal(previousState: RehearsalState, event: RehearsalEvent): RehearsalTransition {
  let state = applyEvent(advanceClock(previousState, event.timeMs), event);
  let deadline = findNextDeadline(state);
  while (deadline && deadline.timeMs <= event.timeMs) {
    state = applyDeadline(state, deadline);
    deadline = findNextDeadline(state);
  }

  const commands = createSpeechCommands(previousState, state, event);
  if (deadline && (deadline.timeMs !== state.timerTimeMs || event.type === 'timerElapsed')) {
    commands.push({ type: 'startTimer', delayMs: Math.ceil(deadline.timeMs - event.timeMs) });
  }
  return { state: { ...state, timerTimeMs: deadline?.timeMs ?? null }, commands };
}

function advanceClock(state: RehearsalState, timeMs: number): RehearsalState {
  const elapsedMs = state.status === 'running' ? timeMs - state.timeMs : 0;
  return { ...state, timeMs, runDurationMs: state.runDurationMs + elapsedMs };
}

function applyEvent(state: RehearsalState, event: RehearsalEvent): RehearsalState {
  switch (event.type) {
    case 'started':
      return state.status === 'ready' ? playFromLine(state, state.startLineIndex) : state;
    case 'transcriptChanged':
      return receiveTranscript(state, event.text);
    case 'recognitionRestarted':
      return { ...state, transcript: restartTranscript(state.transcript) };
    case 'levelMeasured':
      return receiveLevel(state, event.levelDb);
    case 'utteranceFinished':
      return event.utteranceId === state.utterance?.id ? completeUtterance({ ...state, isEndKnown: true }) : state;
    case 'timerElapsed':
      return state;
    case 'linePressed':
      return promptLine(state);
    case 'lineRevealed':
      return recordLineReveal(state, event.lineIndex);
    case 'nextPressed':
      return moveForward(state);
    case 'backPressed':
      return moveBack(state);
    case 'restartPressed':
      return restartRun(state);
    case 'finishPressed':
      return finishRun(state);
    case 'paused':
      return pauseRun(state);
    case 'resumed':
      return resumeRun(state);
    case 'lineSelected':
      return playFromLine(state, event.lineIndex);
    case 'settingsChanged':
      return { ...state, settings: { ...state.settings, ...event.settings } };
    case 'cueModeChanged':
      return changeCueMode(state, event.cueMode);
    case 'readerModeChanged':
      return { ...state, readerMode: event.readerMode };
  }
}

function applyDeadline(state: RehearsalState, deadline: Deadline): RehearsalState {
  switch (deadline.kind) {
    case 'cue':
      return playNextStep({
        ...recordTurnDuration(state, deadline.turnEndTimeMs),
        isEndKnown: deadline.isEndingRecognized,
      });
    case 'stepTimeout':
      return playNextStep({ ...state, isEndKnown: false });
    case 'utteranceTimeout':
      return completeUtterance({ ...state, isEndKnown: false });
    case 'lineCall':
      return answerLineCall(state, deadline.callIndex);
    case 'loopRestart':
      return playFromLine(state, 0);
    case 'lineHint':
      return { ...state, actorTurn: state.actorTurn && { ...state.actorTurn, isLineHintVisible: true } };
  }
}

/** A line prompt returns to the actor's turn. A reader's speech leads to the next step. */
function completeUtterance(previousState: RehearsalState): RehearsalState {
  const state = endUtterance(previousState, { isComplete: true });
  return state.actorTurn ? startListening(state, state.actorTurn) : playNextStep(state);
}

function playNextStep(state: RehearsalState): RehearsalState {
  return playStep(state, state.actorTurn?.endStepIndex ?? state.stepIndex + 1);
}
