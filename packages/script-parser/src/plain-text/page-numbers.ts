// Text that is copied out of a PDF has no page edges, so its page numbers are found by their sequence.
import { groupBy } from '../grouping';
import { parseSpeakerLabels, parseStandaloneLabel } from '../syntax/speaker-label';
import { isSceneHeading } from '../syntax/text-patterns';

interface NumberedRow {
  rowIndex: number;
  text: string;
  /** The text before the number, such as the title of the script. */
  prefix: string;
  pageNumber: number;
}

const MAX_HEADER_LENGTH = 120;
/** Matches "12", "- 12 -", "THE KEY 12." and "Page 2 of 4". */
const NUMBERED_ROW = /^(?<prefix>|.*?\s)(?:- )?(?<number>\d{1,3})(?: of \d+|\/\d+|\.| -)?$/;
const PAGE_WORD = /\b(?:Page|PAGE)$/;
// Consecutive numbers that are closer together are a list, or a character who counts.
const MIN_PAGE_ROW_COUNT = 8;

function isSpeakerRow(text: string): boolean {
  return parseSpeakerLabels(text).some(({ isUpperCase, isInline, separator }) => {
    return separator === 'colon' || (isUpperCase && (isInline || separator === 'none'));
  });
}

function isWholeSpeech(previousText = '', nextText = ''): boolean {
  const followsLabel = isSpeakerRow(previousText) && parseStandaloneLabel(previousText) !== undefined;
  return followsLabel && (nextText === '' || isSpeakerRow(nextText));
}

function parseNumberedRow(text: string, rowIndex: number): NumberedRow[] {
  const { prefix, number } = (text.length <= MAX_HEADER_LENGTH ? NUMBERED_ROW.exec(text)?.groups : undefined) ?? {};
  return prefix === undefined ? [] : [{ rowIndex, text, prefix: prefix.trim(), pageNumber: Number(number) }];
}

/** Returns the `rows` whose number occurs at one position only, a page away from the next or the previous number. */
function filterSequential(rows: readonly NumberedRow[]): NumberedRow[] {
  const rowIndexesByNumber = new Map<number, number>();
  for (const [pageNumber, [firstCopy, ...otherCopies]] of groupBy(rows, (row) => row.pageNumber)) {
    // Some producers print the number twice, on adjacent rows.
    if (otherCopies.every((copy) => copy.rowIndex === firstCopy.rowIndex + 1)) {
      rowIndexesByNumber.set(pageNumber, firstCopy.rowIndex);
    }
  }
  const hasNextPage = (pageNumber: number): boolean => {
    const startIndex = rowIndexesByNumber.get(pageNumber);
    const endIndex = rowIndexesByNumber.get(pageNumber + 1);
    return startIndex !== undefined && endIndex !== undefined && endIndex - startIndex >= MIN_PAGE_ROW_COUNT;
  };
  return rows.filter(({ pageNumber }) => hasNextPage(pageNumber) || hasNextPage(pageNumber - 1));
}

/** Removes the rows that hold a page number, alone or after the header with which the text opens. */
export function removePageNumberRows(rowTexts: readonly string[]): string[] {
  const texts = rowTexts.map((rowText) => rowText.trim());
  const numberedRows = texts.flatMap(parseNumberedRow);
  const firstRowIndex = texts.findIndex((text) => text !== '');
  const headerPrefix = numberedRows.find((row) => row.rowIndex === firstRowIndex)?.prefix;

  const canBePageNumber = ({ text, prefix, rowIndex }: NumberedRow): boolean => {
    if (prefix === '') return !isWholeSpeech(texts[rowIndex - 1], texts[rowIndex + 1]);
    return (prefix === headerPrefix || PAGE_WORD.test(prefix)) && !isSceneHeading(text) && !isSpeakerRow(text);
  };
  const rowsByPrefix = groupBy(numberedRows.filter(canBePageNumber), (row) => row.prefix);
  const removedIndexes = new Set([...rowsByPrefix.values()].flatMap(filterSequential).map((row) => row.rowIndex));
  return rowTexts.filter((_, rowIndex) => !removedIndexes.has(rowIndex));
}
