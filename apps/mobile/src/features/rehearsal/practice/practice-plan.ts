import { extractLastSentence, isDialogueLine, type RehearsalLine } from '@rehearsal-reader/rehearsal-engine';
import { listLeadingParentheticals } from '../parentheticals';
import type { LineRange } from './line-range';

/** What Rehearse plays of a scene. It is never stored, so it cannot reach Self-tape. */
export interface PracticePlan {
  isCuesOnly: boolean;
  isLooping: boolean;
  /** Null selects the whole scene. */
  lineRange: LineRange | null;
  /** Null outside a drill. A drill plays these lines once, and ignores the other fields. */
  drillLineIds: readonly string[] | null;
}

export const WHOLE_SCENE_PLAN: PracticePlan = {
  isCuesOnly: false,
  isLooping: false,
  lineRange: null,
  drillLineIds: null,
};

/** A drill or a range can play part of a turn, whose duration would make a timed cue interrupt the whole turn. */
export function playsWholeTurns({ lineRange, drillLineIds }: PracticePlan): boolean {
  return lineRange === null && drillLineIds === null;
}

export function playsLoop({ isLooping, drillLineIds }: PracticePlan): boolean {
  return isLooping && drillLineIds === null;
}

/** Returns the lines of a run that follows `plan`. `isCuesOnly` has no effect where the actor has no line. */
export function selectPracticeLines(
  sceneLines: readonly RehearsalLine[],
  myCharacterIds: readonly string[],
  { isCuesOnly, lineRange, drillLineIds }: PracticePlan,
): readonly RehearsalLine[] {
  if (drillLineIds) return selectCuedLines(sceneLines, ({ id }) => drillLineIds.includes(id));
  const lines = lineRange ? selectRangeLines(sceneLines, lineRange) : sceneLines;
  if (!isCuesOnly) return lines;
  const cuedLines = selectCuedLines(lines, ({ characterId }) => myCharacterIds.some((id) => id === characterId));
  return cuedLines.length > 0 ? cuedLines : lines;
}

function selectRangeLines(lines: readonly RehearsalLine[], range: LineRange): RehearsalLine[] {
  const { startLineIndex, endLineIndex } = range;
  return [...listLeadingParentheticals(lines, startLineIndex), ...lines.slice(startLineIndex, endLineIndex + 1)];
}

/** Returns the target lines, each group after its cue: the last sentence of the previous dialogue, whoever speaks it. */
function selectCuedLines(lines: readonly RehearsalLine[], isTarget: (line: RehearsalLine) => boolean): RehearsalLine[] {
  const cuedLines: RehearsalLine[] = [];
  let cueLine: RehearsalLine | null = null;
  for (const [lineIndex, line] of lines.entries()) {
    if (!isDialogueLine(line)) continue;
    if (isTarget(line)) {
      if (cueLine) cuedLines.push({ ...cueLine, text: extractLastSentence(cueLine.text), isCue: true });
      cuedLines.push(...listLeadingParentheticals(lines, lineIndex), line);
      cueLine = null;
    } else {
      cueLine = line;
    }
  }
  return cuedLines;
}
