import { countSpokenWords } from '../listening/turn-progress';
import { clearWords } from '../listening/transcript';
import { startListening } from './actor-turn';
import { selectPosition } from './selectors';
import type { ActorTurn, RehearsalState } from './state';
import { endUtterance, startUtterance } from './utterances';

const PROMPT_WORD_COUNT = 5;

function addPromptedLineId({ promptedLineIds }: RehearsalState, lineId: string): string[] {
  return [...new Set([...promptedLineIds, lineId])];
}

/** Prompts the next words of the current line, or the whole line if the actor made no progress since the last prompt. */
export function promptLine(state: RehearsalState): RehearsalState {
  if (state.status !== 'running' || !state.actorTurn) return state;
  const { progress, linePrompt } = state.actorTurn;
  const { words } = progress.expectedTurn;
  const spokenWordCount = countSpokenWords(progress);
  const nextWord = words[spokenWordCount] ?? words.at(-1);
  if (!nextWord) return state;

  const lineWords = words.filter((word) => word.lineIndex === nextWord.lineIndex);
  const startIndex = lineWords.indexOf(nextWord);
  const isRepeated = linePrompt?.spokenWordCount === spokenWordCount;
  const promptWords = isRepeated ? lineWords : lineWords.slice(startIndex, startIndex + PROMPT_WORD_COUNT);
  const text = promptWords
    .map((word) => word.text)
    .join('')
    .trim();

  const actorTurn: ActorTurn = {
    ...state.actorTurn,
    linePrompt: { text, spokenWordCount },
    wasInterrupted: true,
    isLineHintVisible: false,
  };
  const promptedLineIds = addPromptedLineId(state, nextWord.lineId);
  return state.readerMode === 'voice'
    ? startUtterance({ ...state, promptedLineIds, actorTurn }, text, null)
    : startListening({ ...endUtterance(state), promptedLineIds, transcript: clearWords(state.transcript) }, actorTurn);
}

/** Records `lineIndex` as prompted if the actor is due to say it. Reading ahead or while paused is not a prompt. */
export function recordLineReveal(state: RehearsalState, lineIndex: number): RehearsalState {
  const line = state.lines[lineIndex];
  const isCurrentLine = selectPosition(state).currentLineIndex === lineIndex;
  if (state.status !== 'running' || !state.actorTurn || !line || !isCurrentLine) return state;
  return {
    ...state,
    promptedLineIds: addPromptedLineId(state, line.id),
    actorTurn: { ...state.actorTurn, wasInterrupted: true },
  };
}

/** Prompts from where the actor was before the spoken call, which can resemble the script's next word. */
export function answerLineCall(state: RehearsalState, callIndex: number): RehearsalState {
  if (!state.actorTurn) return state;
  const progress = { ...state.actorTurn.progress, words: state.actorTurn.progress.words.slice(0, callIndex) };
  return promptLine({ ...state, actorTurn: { ...state.actorTurn, progress } });
}
