import { isDialogueLine } from '@rehearsal-reader/rehearsal-engine';
import type { ScriptLine } from '../../scripts/script';

/** Inclusive indexes of two dialogue lines in the scene's lines. */
export interface LineRange {
  startLineIndex: number;
  endLineIndex: number;
}

/** The user's "Line 1" is at the first index of the result. */
export function listDialogueIndexes(sceneLines: readonly ScriptLine[]): number[] {
  return sceneLines.flatMap((line, index) => (isDialogueLine(line) ? [index] : []));
}

export function getWholeRange(sceneLines: readonly ScriptLine[]): LineRange {
  const dialogueIndexes = listDialogueIndexes(sceneLines);
  return { startLineIndex: dialogueIndexes[0] ?? 0, endLineIndex: dialogueIndexes.at(-1) ?? 0 };
}

/** Extends a reversed `range` to the scene's end. Returns null for the whole scene. */
export function normalizeLineRange(range: LineRange, sceneLines: readonly ScriptLine[]): LineRange | null {
  const wholeRange = getWholeRange(sceneLines);
  const { startLineIndex } = range;
  const endLineIndex = range.endLineIndex < startLineIndex ? wholeRange.endLineIndex : range.endLineIndex;
  const isWholeScene = startLineIndex === wholeRange.startLineIndex && endLineIndex === wholeRange.endLineIndex;
  return isWholeScene ? null : { startLineIndex, endLineIndex };
}

/** Formats `range` as "Lines 3–5" or "Line 3". */
export function formatLineRange(range: LineRange, sceneLines: readonly ScriptLine[]): string {
  const dialogueIndexes = listDialogueIndexes(sceneLines);
  const startNumber = dialogueIndexes.indexOf(range.startLineIndex) + 1;
  const endNumber = dialogueIndexes.indexOf(range.endLineIndex) + 1;
  return startNumber === endNumber ? `Line ${startNumber}` : `Lines ${startNumber}–${endNumber}`;
}
