import { assertWithinLimit, MAX_PHRASE_COUNT } from '../limits';
import { DEFAULT_TEXT_STYLE, type PositionedPage, type TextSpan } from '../positioned-text';
import { removePageNumberRows } from './page-numbers';

// Text is laid out as 12-point Courier.
const COLUMN_WIDTH = 7.2;
const ROW_HEIGHT = 12;
const TAB_SPACES = ' '.repeat(8);
const LINE_ENDING = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const EMAIL_QUOTE_PREFIX = /^(?:> ?)+(?= |$)/;
const MARKDOWN_EMPHASIS = /\*\*([^*\s][^*]*)\*\*|\b_([^_\s][^_]*)_\b/g;
// Text that is copied from a PDF keeps the asterisk, without the margin that sets it apart.
const REVISION_MARK = /\s\*$/;

/** Words that are at most two spaces apart. The upper bound keeps the regular expression's stack small. */
const PHRASE = /\S+(?:\s{1,2}\S+){0,1000}/g;

function normalizeRow(rowText: string): string {
  return rowText
    .trimEnd()
    .replace(EMAIL_QUOTE_PREFIX, '')
    .replace(MARKDOWN_EMPHASIS, '$1$2')
    .replace(REVISION_MARK, '')
    .replaceAll('\t', TAB_SPACES);
}

/** Lays out `text` in the middle third of one page, so that no row is taken for a header or a footer. */
export function readPlainText(text: string): PositionedPage {
  const rowTexts = removePageNumberRows(text.replaceAll('\uFEFF', '').split(LINE_ENDING));
  const textHeight = rowTexts.length * ROW_HEIGHT;
  const spans: TextSpan[] = [];
  rowTexts.forEach((rowText, rowIndex) => {
    if (rowText === '') return;
    for (const { 0: phrase, index } of normalizeRow(rowText).matchAll(PHRASE)) {
      spans.push({
        text: phrase,
        left: index * COLUMN_WIDTH,
        right: (index + phrase.length) * COLUMN_WIDTH,
        baseline: textHeight + rowIndex * ROW_HEIGHT,
        style: DEFAULT_TEXT_STYLE,
        isStruck: false,
      });
      assertWithinLimit('phraseCount', spans.length, MAX_PHRASE_COUNT);
    }
  });
  return { height: 3 * textHeight, spans, notes: [], strokes: [], imageCoverage: 0 };
}
