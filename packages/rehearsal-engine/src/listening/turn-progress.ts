import { encodePhonemes } from '../text/phonemes';
import { applyPronunciations } from '../text/speakable-text';
import type { ExpectedTurn } from './expected-turn';
import type { RecognizedWord } from './transcript';
import { alignWord, createTurnAlignment, type TurnAlignment } from './turn-alignment';

interface AlignedWord extends RecognizedWord {
  /** The alignment after this word, kept so that a revision realigns only the words that it changes. */
  readonly alignment: TurnAlignment;
}

/** A listening window opens at the turn's start, after a line prompt and after a pause. */
export interface TurnProgress {
  readonly expectedTurn: ExpectedTurn;
  readonly windowStartTimeMs: number;
  readonly windowStartAlignment: TurnAlignment;
  /** The actor's words in the current window. */
  readonly words: readonly AlignedWord[];
  /** When `words` last changed. */
  readonly changeTimeMs: number;
}

export function createTurnProgress(expectedTurn: ExpectedTurn): TurnProgress {
  return {
    expectedTurn,
    windowStartTimeMs: 0,
    windowStartAlignment: createTurnAlignment(0),
    words: [],
    changeTimeMs: 0,
  };
}

/** Returns the alignment after the first `wordCount` words of the window. */
export function getAlignment(progress: TurnProgress, wordCount = progress.words.length): TurnAlignment {
  return progress.words[wordCount - 1]?.alignment ?? progress.windowStartAlignment;
}

export function openListeningWindow(progress: TurnProgress, timeMs: number): TurnProgress {
  const windowStartAlignment = { ...getAlignment(progress), unmatchedPhonemeCount: 0 };
  return { ...progress, windowStartTimeMs: timeMs, windowStartAlignment, words: [], changeTimeMs: timeMs };
}

export function updateTurnProgress(
  progress: TurnProgress,
  actorWords: readonly RecognizedWord[],
  timeMs: number,
): TurnProgress {
  const { expectedTurn } = progress;
  const changedIndex = progress.words.findIndex((word, index) => word.text !== actorWords[index]?.text);
  if (changedIndex === -1 && actorWords.length === progress.words.length) return progress;

  const words = progress.words.slice(0, changedIndex === -1 ? undefined : changedIndex);
  for (const word of actorWords.slice(words.length)) {
    const previousAlignment = words.at(-1)?.alignment ?? progress.windowStartAlignment;
    const phonemes = encodePhonemes(applyPronunciations(word.text, expectedTurn.pronunciations));
    words.push({ ...word, alignment: alignWord(previousAlignment, expectedTurn, phonemes) });
  }
  return { ...progress, words, changeTimeMs: timeMs };
}

export function countSpokenWords(progress: TurnProgress): number {
  const { wordIndexByPosition, words, phonemes } = progress.expectedTurn;
  if (phonemes === '' && progress.words.length === 0) return 0;
  return wordIndexByPosition.get(getAlignment(progress).anchor.position) ?? words.length;
}

/** Returns `progress` at the start of the turn's next line, or null on its last line. */
export function skipToNextLine(progress: TurnProgress): TurnProgress | null {
  const { words, wordIndexByPosition } = progress.expectedTurn;
  const lineIndex = words[countSpokenWords(progress)]?.lineIndex ?? Infinity;
  const [position] = [...wordIndexByPosition].find(([, index]) => (words[index]?.lineIndex ?? 0) > lineIndex) ?? [];
  return position === undefined
    ? null
    : { ...progress, windowStartAlignment: createTurnAlignment(position), words: [] };
}

export function getUnspokenPhonemes(progress: TurnProgress): string {
  return progress.expectedTurn.phonemes.slice(progress.windowStartAlignment.anchor.position);
}
