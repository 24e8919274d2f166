import { countSpokenWords } from '../listening/turn-progress';
import type { CueMode, ReaderMode } from './options';
import type { RehearsalState } from './state';

/** `readerSpeaking` includes beats and a silent reader's lines. `prompting` is a line prompt within the actor's turn. */
export type RehearsalPhase = 'ready' | 'readerSpeaking' | 'actorTurn' | 'prompting' | 'paused' | 'finished';

interface Position {
  /** A dialogue line's index in `lines`; the last one once the run has finished, and 0 if the run has none. */
  readonly currentLineIndex: number;
  /** How many of the current line's `splitDisplayWords` the actor has passed. It is 0 on a reader's line. */
  readonly spokenWordCount: number;
}

/** Every field is a primitive, so a shallow comparison detects a change. */
export interface RehearsalView extends Position {
  readonly phase: RehearsalPhase;
  /** True after 8 s of silence in a `listening` turn. */
  readonly isLineHintVisible: boolean;
  /** The words of the latest line prompt, until the actor continues. A silent reader prompts only through this. */
  readonly linePromptText: string | null;
  /** True between two iterations of a loop. The phase is then `readerSpeaking` or `paused`. */
  readonly isLoopRestarting: boolean;
  readonly cueMode: CueMode;
  readonly readerMode: ReaderMode;
}

export interface RehearsalSummary {
  /** Time since the run started, without pauses. */
  readonly runDurationMs: number;
  /**
   * Time from the start of each actor turn to its cue, by the id of its first line.
   * A turn that was paused, prompted, skipped or ended by a timeout has no entry.
   */
  readonly turnDurationsMs: Readonly<Record<string, number>>;
  /** The lines that were prompted or revealed, in any iteration of a loop. */
  readonly promptedLineIds: readonly string[];
  /** True if the run has finished with the reader's last word, a recognized ending or a tap; false on a timed guess. */
  readonly isEndKnown: boolean;
}

export function selectRehearsalView(state: RehearsalState): RehearsalView {
  const phase = selectPhase(state);
  const isListening = phase === 'actorTurn' && state.cueMode === 'listening';
  return {
    phase,
    ...selectPosition(state),
    isLineHintVisible: isListening && state.actorTurn?.isLineHintVisible === true,
    linePromptText: selectLinePromptText(state),
    isLoopRestarting: isLoopRestarting(state),
    cueMode: state.cueMode,
    readerMode: state.readerMode,
  };
}

/** Valid in every phase, so a run that the actor leaves early can be saved too. */
export function selectRehearsalSummary(state: RehearsalState): RehearsalSummary {
  const { runDurationMs, turnDurationsMs, promptedLineIds } = state;
  return {
    runDurationMs,
    turnDurationsMs,
    promptedLineIds,
    isEndKnown: state.status === 'finished' && state.isEndKnown,
  };
}

export function isLoopRestarting({ isLooping, status, stepIndex, steps }: RehearsalState): boolean {
  return isLooping && status !== 'finished' && stepIndex === steps.length;
}

function selectPhase({ status, actorTurn, utterance }: RehearsalState): RehearsalPhase {
  if (status !== 'running') return status;
  if (!actorTurn) return 'readerSpeaking';
  return utterance ? 'prompting' : 'actorTurn';
}

export function selectPosition({ actorTurn, steps, stepIndex }: RehearsalState): Position {
  if (actorTurn) {
    const { words } = actorTurn.progress.expectedTurn;
    const nextWord = words[countSpokenWords(actorTurn.progress)];
    if (nextWord) return { currentLineIndex: nextWord.lineIndex, spokenWordCount: nextWord.displayWordIndex };
    const lastWord = words.at(-1);
    if (lastWord) return { currentLineIndex: lastWord.lineIndex, spokenWordCount: lastWord.displayWordIndex + 1 };
  }
  const step = steps[stepIndex] ?? steps.at(-1);
  return { currentLineIndex: step?.lineIndex ?? 0, spokenWordCount: 0 };
}

function selectLinePromptText({ actorTurn }: RehearsalState): string | null {
  if (!actorTurn?.linePrompt) return null;
  const { text, spokenWordCount } = actorTurn.linePrompt;
  return countSpokenWords(actorTurn.progress) === spokenWordCount ? text : null;
}
