import { MAX_LINE_TEXT_LENGTH, type ParsedLine } from '@rehearsal-reader/contracts';
import type { BlockLabel } from '../blocks/build-blocks';
import type { MarkedBlock } from '../marks/apply-marks';
import { readBlockText } from './block-text';
import { splitLongText, splitParentheticals } from './split-text';

export interface MarkedLine extends ParsedLine {
  rangeIndex: MarkedBlock['rangeIndex'];
}

/** Returns the text of `block`, split at each parenthetical and strike-through. A part can be blank or too long. */
function splitBlock(block: MarkedBlock, startsSpeech: boolean, isJustified: boolean): Omit<ParsedLine, 'order'>[] {
  const { label } = block;
  return readBlockText(block, isJustified).flatMap((fragment, fragmentIndex) => {
    const isExcluded = block.isExcluded || fragment.isStruck;
    if (!label) return [{ character: null, text: fragment.text, isExcluded }];
    const parts = splitParentheticals(fragment.text);
    if (startsSpeech && fragmentIndex === 0) parts.unshift({ text: label.direction, isParenthetical: true });
    return parts.map(({ text, isParenthetical }) => ({
      character: isParenthetical ? null : label.character,
      text,
      isExcluded,
    }));
  });
}

function collapseWhitespace(text: string): string {
  return text.replace(/[ \t]{2,}|\t/g, ' ').trim();
}

/** Converts blocks to script lines. Each parenthetical of a speech or its label becomes a stage direction. */
export function buildLines(blocks: readonly MarkedBlock[], isJustified: boolean): MarkedLine[] {
  const lines: MarkedLine[] = [];
  let previousLabel: BlockLabel | undefined;
  for (const block of blocks) {
    for (const { character, text, isExcluded } of splitBlock(block, block.label !== previousLabel, isJustified)) {
      for (const lineText of splitLongText(collapseWhitespace(text), MAX_LINE_TEXT_LENGTH)) {
        lines.push({ order: lines.length + 1, character, text: lineText, isExcluded, rangeIndex: block.rangeIndex });
      }
    }
    previousLabel = block.label ?? previousLabel;
  }
  return lines;
}
