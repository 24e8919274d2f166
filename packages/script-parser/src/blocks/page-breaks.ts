import type { Block } from './build-blocks';

function continuesOnNextPage(block: Block, { label }: Block): boolean {
  if (!label || label.isInline || label.direction !== '' || label.character !== block.label?.character) return false;
  const isSameColumn =
    label.row.role !== 'dualLabel' || (block.label.row.role === 'dualLabel' && /\(CONT/i.test(label.row.text));
  return isSameColumn && label.row.pageIndex !== block.rows.at(-1)?.pageIndex;
}

/** Joins the parts of a speech whose label is repeated after a page break. */
export function joinSplitSpeeches(blocks: readonly Block[]): Block[] {
  const joinedBlocks: Block[] = [];
  for (const block of blocks) {
    // In dual dialogue, the other column's speech lies between the two parts.
    const firstPart = joinedBlocks.at(block.label?.row.role === 'dualLabel' ? -2 : -1);
    if (firstPart && continuesOnNextPage(firstPart, block)) firstPart.rows = [...firstPart.rows, ...block.rows];
    else joinedBlocks.push({ ...block });
  }
  return joinedBlocks;
}
