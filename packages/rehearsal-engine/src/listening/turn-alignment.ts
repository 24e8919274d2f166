import { addEntryPoint, createFirstRow, extendAlignment, MATCH_SCORE } from './alignment';
import type { ExpectedTurn } from './expected-turn';

// Actors leave the script, so the alignment can re-enter it before any word, at a penalty below the anchor's score.
// To continue at the anchor after an aside of any length, or to restart the turn:
const RESUME_PENALTY = 16;
// To skip to, or repeat from, the start of a sentence:
const SENTENCE_JUMP_PENALTY = 20;
// To continue anywhere else:
const JUMP_PENALTY = 32;

// Only positions this close to the anchor are scored, so a word's cost does not grow with the turn.
const BAND_RADIUS = 80;
// This many recognized phonemes, found verbatim outside the band only, move the band there.
const SEED_LENGTH = 12;

// Unrelated speech scores by chance in proportion to the square root of the turn's length, and stays below this factor.
const CHANCE_SCORE_FACTOR = 5;
// About 1% of unrelated speech reaches this score in a global alignment.
const MIN_GLOBAL_SCORE_PER_PHONEME = -0.1;

/** The word boundary at which a row scores best. */
interface BestMatch {
  readonly score: number;
  readonly position: number;
  /** The score at the turn's end minus the best score at any other word boundary. */
  readonly endingMargin: number;
}

/** A banded alignment of the actor's words with the turn. */
export interface TurnAlignment {
  readonly bandStartPosition: number;
  /** Element `index` is the score at position `bandStartPosition + index`. */
  readonly scores: readonly number[];
  readonly latestMatch: BestMatch;
  /** The highest-scoring match so far: where the actor was last known to be on script. */
  readonly anchor: BestMatch;
  /** Phonemes recognized since the anchor: misrecognized, paraphrased or off script. */
  readonly unmatchedPhonemeCount: number;
  /** The last `SEED_LENGTH` recognized phonemes. */
  readonly seedPhonemes: string;
  /** Stays true if the actor then repeats earlier words. */
  readonly hasReachedEnd: boolean;
  /** The row of a plain global alignment, which sums weak evidence. Null for a turn that is longer than the band. */
  readonly globalScores: readonly number[] | null;
}

/** Returns the alignment before any speech, for an actor who is at `position`. */
export function createTurnAlignment(position: number): TurnAlignment {
  const anchor = { score: MATCH_SCORE * position, position, endingMargin: -Infinity };
  return {
    bandStartPosition: position,
    scores: [anchor.score],
    latestMatch: anchor,
    anchor,
    unmatchedPhonemeCount: 0,
    seedPhonemes: '',
    hasReachedEnd: false,
    globalScores: null,
  };
}

/** Returns `alignment` after one more recognized word. */
export function alignWord(alignment: TurnAlignment, turn: ExpectedTurn, wordPhonemes: string): TurnAlignment {
  if (wordPhonemes === '') return alignment;
  const seedPhonemes = (alignment.seedPhonemes + wordPhonemes).slice(-SEED_LENGTH);
  const centerPosition = findBandCenter(turn.phonemes, alignment.anchor.position, seedPhonemes);
  const bandStartPosition = Math.max(0, centerPosition - BAND_RADIUS);
  const bandPhonemes = turn.phonemes.slice(bandStartPosition, centerPosition + BAND_RADIUS);
  const entryRow = createEntryRow(alignment, turn, bandStartPosition, bandPhonemes.length + 1);
  const scores = extendAlignment(entryRow, bandPhonemes, wordPhonemes);

  const latestMatch = findBestMatch(scores, bandStartPosition, turn);
  const isOnScript = latestMatch.score >= alignment.anchor.score;
  const anchor = isOnScript ? latestMatch : alignment.anchor;
  return {
    bandStartPosition,
    scores,
    latestMatch,
    anchor,
    unmatchedPhonemeCount: isOnScript ? 0 : alignment.unmatchedPhonemeCount + wordPhonemes.length,
    seedPhonemes,
    hasReachedEnd: alignment.hasReachedEnd || anchor.position === turn.phonemes.length,
    globalScores:
      turn.phonemes.length > 2 * BAND_RADIUS
        ? null
        : extendAlignment(alignment.globalScores ?? createFirstRow(turn.phonemes), turn.phonemes, wordPhonemes),
  };
}

/** True if some stretch of the speech matches the turn too well to be unrelated. */
export function isAboveChance({ anchor }: TurnAlignment, { phonemes }: ExpectedTurn): boolean {
  return anchor.score >= Math.min(CHANCE_SCORE_FACTOR * Math.sqrt(phonemes.length), MATCH_SCORE * phonemes.length);
}

/** True if the speech as a whole resembles the turn as a whole, even if few of its words were recognized. */
export function isGlobalMatch({ globalScores }: TurnAlignment, { phonemes }: ExpectedTurn): boolean {
  return (globalScores?.at(-1) ?? -Infinity) >= MIN_GLOBAL_SCORE_PER_PHONEME * phonemes.length;
}

function findBandCenter(phonemes: string, anchorPosition: number, seedPhonemes: string): number {
  const bandPhonemes = phonemes.substring(anchorPosition - BAND_RADIUS, anchorPosition + BAND_RADIUS);
  if (seedPhonemes.length < SEED_LENGTH || bandPhonemes.includes(seedPhonemes)) return anchorPosition;
  const laterPosition = phonemes.indexOf(seedPhonemes, anchorPosition);
  const seedPosition = laterPosition === -1 ? phonemes.indexOf(seedPhonemes) : laterPosition;
  return seedPosition === -1 ? anchorPosition : seedPosition;
}

/** Moves the previous row to the band at `startPosition`, and adds the points at which the actor may re-enter. */
function createEntryRow(alignment: TurnAlignment, turn: ExpectedTurn, startPosition: number, length: number): number[] {
  const { anchor, scores, bandStartPosition } = alignment;
  const jumpScore = anchor.score - JUMP_PENALTY;
  const row: number[] = [];
  for (let index = 0; index < length; index++) {
    const score = scores[index + startPosition - bandStartPosition] ?? jumpScore;
    row[index] = score > jumpScore ? score : jumpScore;
  }
  for (const position of turn.sentenceStartPositions) {
    addEntryPoint(row, position - startPosition, anchor.score - SENTENCE_JUMP_PENALTY);
  }
  addEntryPoint(row, anchor.position - startPosition, anchor.score - RESUME_PENALTY);
  // Speech before the turn's first word costs nothing.
  addEntryPoint(row, -startPosition, Math.max(0, anchor.score - RESUME_PENALTY));
  return row;
}

/** Compares word boundaries only, because an actor does not pause inside a word. A tie goes to the earlier one. */
function findBestMatch(scores: readonly number[], startPosition: number, turn: ExpectedTurn): BestMatch {
  const endPosition = turn.phonemes.length;
  const bandEndPosition = startPosition + scores.length;
  let bestScore = -Infinity;
  let bestPosition = startPosition;
  for (let position = startPosition; position < bandEndPosition; position++) {
    const score = scores[position - startPosition] ?? -Infinity;
    if (score > bestScore && turn.wordIndexByPosition.has(position)) {
      bestScore = score;
      bestPosition = position;
    }
  }
  const endScore = scores[endPosition - startPosition] ?? -Infinity;
  return endScore > bestScore
    ? { score: endScore, position: endPosition, endingMargin: endScore - bestScore }
    : { score: bestScore, position: bestPosition, endingMargin: endScore - bestScore };
}
