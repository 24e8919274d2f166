import type { Block } from '../blocks/build-blocks';
import { groupAdjacent } from '../grouping';
import type { TextRow } from '../rows/text-row';
import { startsInLowerCase } from '../syntax/text-patterns';

interface Fragment {
  text: string;
  isStruck: boolean;
}

function splitRow({ text, struckRanges }: TextRow, startOffset: number): Fragment[] {
  const fragments = [];
  let offset = startOffset;
  for (const { start, end } of struckRanges) {
    if (end <= offset) continue;
    if (start > offset) fragments.push({ text: text.slice(offset, start), isStruck: false });
    fragments.push({ text: text.slice(Math.max(start, offset), end), isStruck: true });
    offset = end;
  }
  if (offset < text.length) fragments.push({ text: text.slice(offset), isStruck: false });
  return fragments;
}

/** A hyphen at the end of a row joins two halves of a word. Only justified text adds hyphens that are not spelling. */
function joinFragments(fragments: readonly Fragment[], isJustified: boolean): string {
  return fragments
    .map(({ text }, index) => {
      const nextText = fragments[index + 1]?.text;
      if (nextText === undefined) return text;
      if (!text.endsWith('-') || !/\p{L}-$/u.test(text.slice(-3)) || !startsInLowerCase(nextText)) return `${text} `;
      return isJustified ? text.slice(0, -1) : text;
    })
    .join('');
}

/** Returns the text of `block` without its label, split where a strike-through starts or ends. */
export function readBlockText({ label, rows }: Block, isJustified: boolean): Fragment[] {
  const fragments = rows.flatMap((row) => splitRow(row, row === label?.row ? label.endOffset : 0));
  const runs = groupAdjacent(fragments, (previous, next) => previous.isStruck === next.isStruck);
  return runs.map((run) => ({ text: joinFragments(run, isJustified), isStruck: run[0].isStruck }));
}
