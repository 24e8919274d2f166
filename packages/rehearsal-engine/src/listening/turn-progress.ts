import { encodePhonemes } from '../text/phonemes';
import { createAnchoredRow, extendAlignment } from './alignment';
import type { ExpectedTurn } from './expected-turn';
import type { RecognizedWord } from './transcript';

interface AlignedWord extends RecognizedWord {
  readonly scores: readonly number[];
}

export interface TurnProgress {
  readonly expectedTurn: ExpectedTurn;
  readonly windowStartTimeMs: number;
  readonly windowStartScores: readonly number[];
  readonly words: readonly AlignedWord[];
}

export function createTurnProgress(expectedTurn: ExpectedTurn): TurnProgress {
  return { expectedTurn, windowStartTimeMs: 0, windowStartScores: createAnchoredRow(expectedTurn.phonemes), words: [] };
}

export function getScores(progress: TurnProgress): readonly number[] {
  return progress.words.at(-1)?.scores ?? progress.windowStartScores;
}

function findBestPosition(scores: readonly number[]): number {
  return scores.indexOf(Math.max(...scores));
}

export function openListeningWindow(progress: TurnProgress, timeMs: number): TurnProgress {
  return { ...progress, windowStartTimeMs: timeMs, windowStartScores: getScores(progress), words: [] };
}

export function updateTurnProgress(progress: TurnProgress, actorWords: readonly RecognizedWord[]): TurnProgress {
  const changedIndex = progress.words.findIndex((word, index) => word.text !== actorWords[index]?.text);
  const words = progress.words.slice(0, changedIndex === -1 ? undefined : changedIndex);
  for (const word of actorWords.slice(words.length)) {
    const scores = words.at(-1)?.scores ?? progress.windowStartScores;
    words.push({ ...word, scores: extendAlignment(scores, progress.expectedTurn.phonemes, encodePhonemes(word.text)) });
  }
  return { ...progress, words };
}

export function countSpokenWords(progress: TurnProgress): number {
  const position = findBestPosition(getScores(progress));
  return progress.expectedTurn.words.filter((word) => word.startPosition + word.endPosition < 2 * position).length;
}

export function getUnspokenPhonemes(progress: TurnProgress): string {
  return progress.expectedTurn.phonemes.slice(findBestPosition(progress.windowStartScores));
}
