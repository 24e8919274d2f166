import { isTableHeader } from '../columns/audio-video-table';
import type { TextRow } from '../rows/text-row';
import { isProductionCue, isSceneBoundary } from '../syntax/text-patterns';
import { findBracketedRows } from './bracketed-rows';
import { measureTypography, type Typography } from './typography';

/** The rows that can hold dialogue, in reading order, with what is known about them before any label is found. */
export interface ScriptBody {
  rows: readonly TextRow[];
  bracketedRows: ReadonlySet<TextRow>;
  typography: Typography;
  /** The text comes from OCR, which misreads letter case and single letters. */
  isRecognized: boolean;
  /** The document has a scene heading, a transition, a production cue or an audio column. */
  hasScriptElements: boolean;
}

export function createScriptBody(allRows: readonly TextRow[], isRecognized: boolean): ScriptBody {
  const rows = allRows.filter((row) => row.role !== 'sideNote');
  return {
    rows,
    bracketedRows: findBracketedRows(rows),
    typography: measureTypography(rows),
    isRecognized,
    hasScriptElements: allRows.some(
      (row) => isSceneBoundary(row.text) || isProductionCue(row.text) || isTableHeader(row),
    ),
  };
}
