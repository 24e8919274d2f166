import type { RehearsalLine } from '@rehearsal-reader/rehearsal-engine';

const PARENTHETICAL = /^[([].*[)\]][.,:;]?$/;
// Between two speakers, these words describe the stage or the previous speaker, and not the next one.
const ENTRANCE_OR_EXIT = /\b(?:enters?|exits?|exeunt|leaves)\b/i;

function isParenthetical(line: RehearsalLine | undefined): boolean {
  return line?.characterId === null && !line.isExcluded && PARENTHETICAL.test(line.text);
}

/** Returns the stage directions, such as "(on phone)", that directly precede and qualify the dialogue at `lineIndex`. */
export function listLeadingParentheticals(lines: readonly RehearsalLine[], lineIndex: number): RehearsalLine[] {
  let startIndex = lineIndex;
  while (isParenthetical(lines[startIndex - 1])) startIndex -= 1;
  const parentheticals = lines.slice(startIndex, lineIndex);
  const isInsideSpeech = lines[startIndex - 1]?.characterId === lines[lineIndex]?.characterId;
  if (isInsideSpeech) return parentheticals;
  return parentheticals.slice(parentheticals.findLastIndex(({ text }) => ENTRANCE_OR_EXIT.test(text)) + 1);
}
