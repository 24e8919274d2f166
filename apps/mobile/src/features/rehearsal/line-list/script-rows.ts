import { isDialogueLine, type RehearsalLine } from '@rehearsal-reader/rehearsal-engine';
import { listLeadingParentheticals } from '../parentheticals';

/** One item of the Rehearse list: dialogue with its parentheticals, a stage direction or an excluded line. */
export interface ScriptRow {
  line: RehearsalLine;
  /** The index of `line` in the run's lines. */
  lineIndex: number;
  isDialogue: boolean;
  parentheticals: string[];
  /** True if the row continues the previous row's speech, and so omits the character's name. */
  isContinuation: boolean;
}

function continuesSpeech(previousRow: ScriptRow | undefined, line: RehearsalLine): boolean {
  if (!previousRow?.isDialogue) return false;
  return previousRow.line.characterId === line.characterId && previousRow.line.isCue === line.isCue;
}

export function createScriptRows(lines: readonly RehearsalLine[]): ScriptRow[] {
  const rows: ScriptRow[] = [];
  for (const [lineIndex, line] of lines.entries()) {
    const isDialogue = isDialogueLine(line);
    const parentheticals = isDialogue ? listLeadingParentheticals(lines, lineIndex).map(({ text }) => text) : [];
    // The parentheticals were added as the latest rows, and now move into this one.
    rows.splice(rows.length - parentheticals.length);
    const isContinuation = isDialogue && continuesSpeech(rows.at(-1), line);
    rows.push({ line, lineIndex, isDialogue, parentheticals, isContinuation });
  }
  return rows;
}
