import { countSpokenWords } from '../listening/turn-progress';
import { clearWords } from '../listening/transcript';
import { startListening } from './actor-turn';
import type { ActorTurn, RehearsalState } from './state';
import { endUtterance, startUtterance } from './utterances';

const PROMPT_WORD_COUNT = 5;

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
  const promptedLineIds = [...new Set([...state.promptedLineIds, nextWord.lineId])];
  return state.readerMode === 'voice'
    ? startUtterance({ ...state, promptedLineIds, actorTurn }, text, null)
    : startListening({ ...endUtterance(state), promptedLineIds, transcript: clearWords(state.transcript) }, actorTurn);
}

/** Prompts from where the actor was before the spoken call, which can resemble the script's next word. */
export function answerLineCall(state: RehearsalState, callIndex: number): RehearsalState {
  if (!state.actorTurn) return state;
  const progress = { ...state.actorTurn.progress, words: state.actorTurn.progress.words.slice(0, callIndex) };
  return promptLine({ ...state, actorTurn: { ...state.actorTurn, progress } });
}
