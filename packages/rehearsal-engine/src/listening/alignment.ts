export const MATCH_SCORE = 4;
const SIMILAR_SCORE = 1;
const MISMATCH_SCORE = -3;
const GAP_SCORE = -3;

// Phonemes that recognizers confuse with each other.
const SIMILAR_PHONEME_GROUPS = ['aeiouI', 'pb', 'td', 'kg', 'fvT', 'sSj', 'mn', 'lw'];
const GROUP_BY_PHONEME = Object.fromEntries(
  SIMILAR_PHONEME_GROUPS.flatMap((group) => group.split('').map((phoneme) => [phoneme, group])),
);

/**
 * Needleman-Wunsch alignment, one row per recognized phoneme. `scores[position]` is the best score of everything
 * recognized so far against the first `position` expected phonemes. Returns that row after `recognizedPhonemes`.
 */
export function extendAlignment(
  scores: readonly number[],
  expectedPhonemes: string,
  recognizedPhonemes: string,
): readonly number[] {
  const phonemes = expectedPhonemes.split('');
  const groups = phonemes.map((phoneme) => GROUP_BY_PHONEME[phoneme]);
  const row = [...scores];
  for (const phoneme of recognizedPhonemes.split('')) {
    const group = GROUP_BY_PHONEME[phoneme] ?? phoneme;
    let diagonalScore = row[0] ?? 0;
    let leftScore = diagonalScore + GAP_SCORE;
    row[0] = leftScore;
    // Hermes has no JIT, so this loop calls no function.
    for (let index = 0; index < phonemes.length; index++) {
      const upperScore = row[index + 1] ?? 0;
      const substitutionScore = groups[index] === group ? SIMILAR_SCORE : MISMATCH_SCORE;
      const pairScore = diagonalScore + (phonemes[index] === phoneme ? MATCH_SCORE : substitutionScore);
      const gapScore = (upperScore > leftScore ? upperScore : leftScore) + GAP_SCORE;
      leftScore = pairScore > gapScore ? pairScore : gapScore;
      row[index + 1] = leftScore;
      diagonalScore = upperScore;
    }
  }
  return row;
}

/** Returns the score of aligning all of `recognizedPhonemes` with all of `expectedPhonemes`. */
export function scoreAlignment(expectedPhonemes: string, recognizedPhonemes: string): number {
  return extendAlignment(createFirstRow(expectedPhonemes), expectedPhonemes, recognizedPhonemes).at(-1) ?? 0;
}

/** The first row of an alignment that starts at position 0. */
export function createFirstRow(expectedPhonemes: string): number[] {
  return Array.from({ length: expectedPhonemes.length + 1 }, (_, position) => position * GAP_SCORE);
}

/** Raises `row[startIndex]` to `startScore`, and each later element to the score of reaching it through gaps. */
export function addEntryPoint(row: number[], startIndex: number, startScore: number): void {
  let score = startScore;
  for (let index = startIndex; score > (row[index] ?? Infinity); index++) {
    row[index] = score;
    score += GAP_SCORE;
  }
}
