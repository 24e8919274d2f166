import type { RehearsalOptions } from '@rehearsal-reader/rehearsal-engine';

/** Returns the index of the dialogue line after `lineIndex` if it is the actor's, and otherwise null. */
export function findNextTurnLineIndex({ lines, myCharacterIds }: RehearsalOptions, lineIndex: number): number | null {
  const nextLineIndex = lines.findIndex(
    (line, index) => index > lineIndex && line.characterId !== null && !line.isExcluded,
  );
  return myCharacterIds.some((id) => id === lines[nextLineIndex]?.characterId) ? nextLineIndex : null;
}
