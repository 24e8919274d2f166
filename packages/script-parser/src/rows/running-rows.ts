import { groupBy } from '../grouping';
import type { PositionedPage } from '../positioned-text';
import { hasLetter, isSceneHeading, isSlugline } from '../syntax/text-patterns';
import { isSingleSpaced, type TextRow } from './text-row';

// A header or footer has at most MAX_ROW_COUNT rows, within MARGIN_FRACTION of the page height from the edge.
const MAX_ROW_COUNT = 4;
const MARGIN_FRACTION = 0.16;
const MIN_REPEATED_PAGE_FRACTION = 0.3;
const MIN_COPY_COUNT = 2;
// Two pages can end with the same sentence by chance.
const MIN_SENTENCE_COPY_COUNT = 3;
/** The last cell of a row: "12.", "- 12 -", "p. 12A", "2/4". */
const PAGE_NUMBER = /(?:^|\t)(?:(?:page|pg\.?|p\.) ?)?[-–([]? ?\d{1,3}[A-Z]?(?: ?(?:of|\/) ?\d{1,3})? ?[-–.)\]]?$/i;
const PAGE_COUNT = /\bpage \d+ of \d+/i;
/** The end of a speaker label or of a clause. A title has neither. */
const DIALOGUE_END = /(?:[:,;]|\s\p{Ll}+[.!?]?)$/u;
/** "(MORE)", or "CONTINUED: (2)" with a scene number on either side. */
const CONTINUATION_MARKER =
  /^(?:\w{0,2}\d\w{0,3}\s+)?(?:\((?:MORE|[Mm]ore|CONTINUED|[Cc]ontinued|CONT['’]D)\)|CONTINUED:?)(?:\s*\(\d+\))?(?:\s+\w{0,2}\d\w{0,3}\.?)?(?:\s\*)?$/;

/** The top or the bottom of a page. Rows are ordered from the edge inwards. */
interface PageEdge {
  /** The rows that can be a header or a footer. */
  marginRows: TextRow[];
  /** `marginRows` and the rows next to them. */
  orderedRows: TextRow[];
}

/** Page numbers and dates vary from page to page, so the key omits digits. */
function getRepetitionKey(row: TextRow): string {
  return row.text.replace(/[\d\s]+/g, '');
}

function listEdges(rows: readonly TextRow[], pageHeight: number): PageEdge[] {
  const margin = MARGIN_FRACTION * pageHeight;
  const topRows = rows.slice(0, MAX_ROW_COUNT + 1);
  const bottomRows = rows.slice(-MAX_ROW_COUNT - 1).reverse();
  return [
    { orderedRows: topRows, marginRows: topRows.slice(0, MAX_ROW_COUNT).filter((row) => row.baseline < margin) },
    {
      orderedRows: bottomRows,
      marginRows: bottomRows.slice(0, MAX_ROW_COUNT).filter((row) => row.baseline > pageHeight - margin),
    },
  ];
}

/** Returns whether two neighboring rows, in either order, can belong to one speech. */
function areAttached(row: TextRow, innerRow: TextRow | undefined): boolean {
  const hasNumberCell = row.text.includes('\t') && /\d/.test(row.text);
  if (!innerRow || row.left > innerRow.right || hasNumberCell) return false;
  return isSingleSpaced(row, innerRow) || isSingleSpaced(innerRow, row);
}

/** Returns the margin rows that recur at the same height on many pages, and nowhere between the margins. */
function findRepeatedRows(marginRows: ReadonlySet<TextRow>, rowsByPage: readonly TextRow[][]): Set<TextRow> {
  const repeatedRows = [...groupBy([...marginRows], getRepetitionKey)].flatMap(([key, copies]) => {
    const isSentence = /\p{Ll}[.!?]$/u.test(key);
    const minCopyCount = Math.max(
      isSentence ? MIN_SENTENCE_COPY_COUNT : MIN_COPY_COUNT,
      MIN_REPEATED_PAGE_FRACTION * rowsByPage.length,
    );
    const alignedCopies = copies.filter(
      (row) => copies.filter((copy) => Math.abs(copy.baseline - row.baseline) < row.fontSize).length >= minCopyCount,
    );
    const [firstCopy] = alignedCopies;
    if (!firstCopy || !hasLetter(key)) return alignedCopies;
    // A speaker label can open several pages, but it also occurs inside them.
    const isBodyCopy = (row: TextRow): boolean =>
      row.left === firstCopy.left && !marginRows.has(row) && getRepetitionKey(row) === key;
    return rowsByPage.some((rows) => rows.some(isBodyCopy)) ? [] : alignedCopies;
  });
  return new Set(repeatedRows);
}

/** Returns whether `row` has a page number, and is not a row of dialogue that ends with a number. */
function hasPageNumber(row: TextRow, { orderedRows }: PageEdge): boolean {
  const precedingText = row.text.replace(PAGE_NUMBER, '');
  if (precedingText === '' || PAGE_COUNT.test(row.text)) return true;
  return precedingText !== row.text && row === orderedRows[0] && !DIALOGUE_END.test(precedingText);
}

function findRunningRows(edge: PageEdge, repeatedRows: ReadonlySet<TextRow>): TextRow[] {
  const isRunning = (row: TextRow): boolean =>
    !isSlugline(row.text) && (hasPageNumber(row, edge) || (repeatedRows.has(row) && !isSceneHeading(row.text)));
  const bodyIndex = edge.marginRows.findIndex((row) => !isRunning(row));
  const candidates = bodyIndex < 0 ? edge.marginRows : edge.marginRows.slice(0, bodyIndex);
  const lastIndex = candidates.findLastIndex((row, index) => !areAttached(row, edge.orderedRows[index + 1]));
  return candidates.slice(0, lastIndex + 1);
}

/** Removes page numbers, (MORE) and CONTINUED markers, and the headers and footers that repeat across pages. */
export function removeRunningRows(allRowsByPage: readonly TextRow[][], pages: readonly PositionedPage[]): TextRow[][] {
  const rowsByPage = allRowsByPage.map((rows) => rows.filter((row) => !CONTINUATION_MARKER.test(row.text)));
  const edges = pages.flatMap((page, pageIndex) => listEdges(rowsByPage[pageIndex] ?? [], page.height));
  const repeatedRows = findRepeatedRows(new Set(edges.flatMap((edge) => edge.marginRows)), rowsByPage);
  const runningRows = new Set(edges.flatMap((edge) => findRunningRows(edge, repeatedRows)));
  return rowsByPage.map((rows) => rows.filter((row) => !runningRows.has(row)));
}
