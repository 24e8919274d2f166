import { MAX_LINE_TEXT_LENGTH } from '@rehearsal-reader/contracts';
import type { Script, ScriptLine } from '../../scripts/script';
import { extendNearestScene } from './scene-edits';

export type InsertPosition = 'before' | 'after';
export type MergeConflict = 'too_long' | 'exclusion_differs';

export function getLine({ lines }: Script, lineIndex: number): ScriptLine {
  const line = lines[lineIndex];
  if (!line) throw new RangeError(`lineIndex ${lineIndex} is out of range for lineCount ${lines.length}`);
  return line;
}

/** Replaces one line with `newLines`, which inherit its scene. A scene that becomes empty is deleted. */
function replaceLine(script: Script, lineIndex: number, newLines: readonly ScriptLine[]): Script {
  const indexOffset = newLines.length - 1;
  const scenes = script.scenes
    .map(({ startLineIndex, endLineIndex, ...scene }) => ({
      ...scene,
      startLineIndex: startLineIndex > lineIndex ? startLineIndex + indexOffset : startLineIndex,
      endLineIndex: endLineIndex >= lineIndex ? endLineIndex + indexOffset : endLineIndex,
    }))
    .filter(({ startLineIndex, endLineIndex }) => startLineIndex <= endLineIndex);
  return { ...script, scenes, lines: script.lines.toSpliced(lineIndex, 1, ...newLines) };
}

export function updateLine(script: Script, lineIndex: number, changes: Partial<Omit<ScriptLine, 'id'>>): Script {
  return { ...script, lines: script.lines.with(lineIndex, { ...getLine(script, lineIndex), ...changes }) };
}

/** A line outside all scenes joins the nearest one, so that a rehearsal of that scene includes it. */
export function restoreLine(script: Script, lineIndex: number): Script {
  return extendNearestScene(updateLine(script, lineIndex, { isExcluded: false }), lineIndex);
}

/** The new line belongs to the scene of the line at `lineIndex`, or else to the nearest scene. */
export function insertLine(
  script: Script,
  lineIndex: number,
  position: InsertPosition,
  fields: Omit<ScriptLine, 'isExcluded'>,
): Script {
  const line = getLine(script, lineIndex);
  const newLine = { ...fields, isExcluded: false };
  const newLines = position === 'before' ? [newLine, line] : [line, newLine];
  return extendNearestScene(replaceLine(script, lineIndex, newLines), lineIndex + newLines.indexOf(newLine));
}

export function deleteLine(script: Script, lineIndex: number): Script {
  return replaceLine(script, lineIndex, []);
}

/** Lists the words of `text`. Each `offset` but the first is a valid argument to `splitLine`. */
export function listWords(text: string): { word: string; offset: number }[] {
  return Array.from(text.matchAll(/\S+/g), (match) => ({ word: match[0], offset: match.index }));
}

/** Moves the text from `textOffset` on into a new line of the same character. */
export function splitLine(script: Script, lineIndex: number, textOffset: number, newLineId: string): Script {
  const line = getLine(script, lineIndex);
  return replaceLine(script, lineIndex, [
    { ...line, text: line.text.slice(0, textOffset).trimEnd() },
    { ...line, id: newLineId, text: line.text.slice(textOffset) },
  ]);
}

function joinText(line: ScriptLine, nextLine: ScriptLine): string {
  return `${line.text} ${nextLine.text}`;
}

/** Returns null when `mergeLineWithNext` can be applied. */
export function findMergeConflict(script: Script, lineIndex: number): MergeConflict | null {
  const line = getLine(script, lineIndex);
  const nextLine = getLine(script, lineIndex + 1);
  if (line.isExcluded !== nextLine.isExcluded) return 'exclusion_differs';
  return joinText(line, nextLine).length > MAX_LINE_TEXT_LENGTH ? 'too_long' : null;
}

/** The merged line has the first line's scene, and the character of the first of the two lines that has one. */
export function mergeLineWithNext(script: Script, lineIndex: number): Script {
  const line = getLine(script, lineIndex);
  const nextLine = getLine(script, lineIndex + 1);
  const changes = { text: joinText(line, nextLine), characterId: line.characterId ?? nextLine.characterId };
  return deleteLine(updateLine(script, lineIndex, changes), lineIndex + 1);
}
