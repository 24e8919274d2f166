import type { ParsedScript } from '@rehearsal-reader/contracts';
import { attributeRows, buildBlocks } from './blocks/build-blocks';
import { joinSplitSpeeches } from './blocks/page-breaks';
import { attributeMonologueRows } from './blocks/unlabelled-monologue';
import { applyReadingOrder } from './columns/reading-order';
import { ImportError } from './import-error';
import { findLabels } from './layout/find-labels';
import { createScriptBody } from './layout/script-body';
import { applyMarks } from './marks/apply-marks';
import { extractMarks } from './marks/extract-marks';
import type { PositionedPage } from './positioned-text';
import { markDetachedRows } from './rows/detached-rows';
import { groupRows, insertNotes } from './rows/group-rows';
import { removeMarginSymbols } from './rows/margin-symbols';
import { removeRunningRows } from './rows/running-rows';
import type { TextRow } from './rows/text-row';
import { buildLines } from './script/build-lines';
import { buildScenes } from './script/build-scenes';
import { removeWatermarks } from './spans/watermarks';

interface ParsePagesOptions {
  allowSingleCharacter: boolean;
  /** The text comes from OCR. */
  isRecognized: boolean;
}

function readRows(pages: readonly PositionedPage[]): TextRow[] {
  const printedRowsByPage = removeWatermarks(pages).map(groupRows);
  const rowsByPage = applyReadingOrder(removeRunningRows(printedRowsByPage, pages).map(removeMarginSymbols));
  return pages.flatMap((page, pageIndex) =>
    insertNotes(markDetachedRows(rowsByPage[pageIndex] ?? [], page), page, pageIndex),
  );
}

/** The pipeline that all inputs share. The spans of `markedPages` are phrases (see `mergePhrases`). */
export function parsePages(
  markedPages: readonly PositionedPage[],
  { allowSingleCharacter, isRecognized }: ParsePagesOptions,
): ParsedScript {
  const { pages, marks } = extractMarks(markedPages);
  const rows = readRows(pages);
  const body = createScriptBody(rows, isRecognized);
  const labels = findLabels(body);
  const labelsByRow =
    labels.length === 0 && allowSingleCharacter ? attributeMonologueRows(body) : attributeRows(body, labels);
  const blocks = joinSplitSpeeches(buildBlocks(rows, labelsByRow, body));
  const lines = buildLines(applyMarks(blocks, marks, pages), body.typography.isJustified);

  const characters = [...new Set(lines.map((line) => line.character))].filter((character) => character !== null);
  if (characters.length === 0) throw new ImportError('no_dialogue', `characterCount is 0 in rowCount ${rows.length}`);
  if (characters.length === 1 && !allowSingleCharacter) {
    throw new ImportError('too_few_characters', 'characterCount is 1 and options.allowSingleCharacter is false');
  }
  return {
    characters,
    lines: lines.map(({ order, character, text, isExcluded }) => ({ order, character, text, isExcluded })),
    scenes: buildScenes(lines),
  };
}
