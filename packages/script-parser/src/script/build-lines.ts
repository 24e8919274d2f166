import { MAX_LINE_TEXT_LENGTH, type ParsedLine } from '@rehearsal-reader/contracts';
import type { BlockLabel } from '../blocks/build-blocks';
import type { MarkedBlock } from '../marks/apply-marks';
import { readBlockText } from './block-text';
import { splitLongText, splitParentheticals } from './split-text';

export interface MarkedLine extends ParsedLine {
  rangeIndex: MarkedBlock['rangeIndex'];
}

/** Converts blocks to script lines. Each parenthetical of a speech or its label becomes a stage direction. */
export function buildLines(blocks: readonly MarkedBlock[], isJustified: boolean): MarkedLine[] {
  const lines: MarkedLine[] = [];
  let previousLabel: BlockLabel | undefined;
  for (const block of blocks) {
    const { label, rangeIndex } = block;
    for (const fragment of readBlockText(block, isJustified)) {
      const isExcluded = block.isExcluded || fragment.isStruck;
      const parts = label ? splitParentheticals(fragment.text) : [{ text: fragment.text, isParenthetical: false }];
      if (label && label !== previousLabel) parts.unshift({ text: label.direction, isParenthetical: true });
      previousLabel = label ?? previousLabel;

      for (const part of parts) {
        const character = label && !part.isParenthetical ? label.character : null;
        for (const text of splitLongText(part.text.replace(/[ \t]{2,}|\t/g, ' ').trim(), MAX_LINE_TEXT_LENGTH)) {
          lines.push({ order: lines.length + 1, character, text, isExcluded, rangeIndex });
        }
      }
    }
  }
  return lines;
}
