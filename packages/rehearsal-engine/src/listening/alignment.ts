export const MATCH_SCORE = 4;
const SIMILAR_SCORE = 1;
const MISMATCH_SCORE = -3;
export const GAP_SCORE = -2;

// Phonemes that recognizers confuse with each other.
const SIMILAR_PHONEME_GROUPS = ['aeiouy', 'pb', 'tdT', 'kg', 'fv', 'sSj', 'mn', 'lrw'];

/**
 * Needleman-Wunsch alignment, one row per recognized phoneme. `scores[position]` is the best score of everything
 * recognized so far against the first `position` expected phonemes. Returns that row after `recognizedPhonemes`.
 */
export function extendAlignment(
  scores: readonly number[],
  expectedPhonemes: string,
  recognizedPhonemes: string,
): readonly number[] {
  let row = scores;
  for (const phoneme of recognizedPhonemes.split('')) row = calculateNextRow(row, expectedPhonemes, phoneme);
  return row;
}

function calculateNextRow(row: readonly number[], expectedPhonemes: string, phoneme: string): number[] {
  const similarPhonemes = SIMILAR_PHONEME_GROUPS.find((group) => group.includes(phoneme)) ?? phoneme;
  let diagonalScore = -Infinity;
  let leftScore = -Infinity;
  return row.map((upperScore, position) => {
    const expectedPhoneme = expectedPhonemes.charAt(position - 1);
    let pairScore = MISMATCH_SCORE;
    if (expectedPhoneme === phoneme) pairScore = MATCH_SCORE;
    else if (similarPhonemes.includes(expectedPhoneme)) pairScore = SIMILAR_SCORE;
    leftScore = Math.max(diagonalScore + pairScore, upperScore + GAP_SCORE, leftScore + GAP_SCORE);
    diagonalScore = upperScore;
    return leftScore;
  });
}

/** The first row of an alignment that starts at position 0. */
export function createAnchoredRow(expectedPhonemes: string): number[] {
  return Array.from({ length: expectedPhonemes.length + 1 }, (_, position) => position * GAP_SCORE);
}

/** The first row of an alignment that may start at any position. */
export function createUnanchoredRow(expectedPhonemes: string): number[] {
  return new Array<number>(expectedPhonemes.length + 1).fill(0);
}
