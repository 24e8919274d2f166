import type { TextRow } from '../rows/text-row';

// A bracket that stays open for longer is a typing error.
const MAX_BRACKETED_ROW_COUNT = 12;

/** Returns the rows from `startIndex` that one pair of brackets encloses completely. */
function readBracketedRows(rows: readonly TextRow[], startIndex: number): TextRow[] {
  const candidates = rows.slice(startIndex, startIndex + MAX_BRACKETED_ROW_COUNT);
  let depth = 0;
  for (const [rowOffset, { text }] of candidates.entries()) {
    for (const { 0: bracket, index } of text.matchAll(/[()[\]]/g)) {
      depth += '(['.includes(bracket) ? 1 : -1;
      if (depth === 0) return /[\p{L}\p{N}]/u.test(text.slice(index)) ? [] : candidates.slice(0, rowOffset + 1);
    }
  }
  return [];
}

/** Returns the rows that hold nothing but a parenthetical, or a part of one. */
export function findBracketedRows(rows: readonly TextRow[]): Set<TextRow> {
  const bracketedRows = new Set<TextRow>();
  rows.forEach(({ text }, rowIndex) => {
    if (text.startsWith('(') || text.startsWith('[')) {
      for (const row of readBracketedRows(rows, rowIndex)) bracketedRows.add(row);
    }
  });
  return bracketedRows;
}
