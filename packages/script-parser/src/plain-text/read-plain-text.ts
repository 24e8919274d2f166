import { DEFAULT_TEXT_STYLE, type PositionedPage, type TextSpan } from '../positioned-text';

// Text is laid out as 12-point Courier.
const COLUMN_WIDTH = 7.2;
const ROW_HEIGHT = 12;
const TAB_SPACES = ' '.repeat(8);
const LINE_ENDING = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const EMAIL_QUOTE_PREFIX = /^(?:> ?)+(?= |$)/;
const MARKDOWN_BOLD = /\*\*([^*\s][^*]*)\*\*/g;
/** Words that are at most two spaces apart. The upper bound keeps the regular expression's stack small. */
const PHRASE = /\S+(?:\s{1,2}\S+){0,1000}/g;

function readRow(rowText: string, baseline: number): TextSpan[] {
  const text = rowText.replace(EMAIL_QUOTE_PREFIX, '').replace(MARKDOWN_BOLD, '$1').replaceAll('\t', TAB_SPACES);
  return Array.from(text.matchAll(PHRASE), ({ 0: phrase, index }) => ({
    text: phrase,
    left: index * COLUMN_WIDTH,
    right: (index + phrase.length) * COLUMN_WIDTH,
    baseline,
    style: DEFAULT_TEXT_STYLE,
    isStruck: false,
  }));
}

/** Lays out `text` in the middle third of one page, so that no row is taken for a header or a footer. */
export function readPlainText(text: string): PositionedPage {
  const rowTexts = text.replaceAll('\uFEFF', '').split(LINE_ENDING);
  const textHeight = rowTexts.length * ROW_HEIGHT;
  const spans = rowTexts.flatMap((rowText, rowIndex) => readRow(rowText, textHeight + rowIndex * ROW_HEIGHT));
  return { height: 3 * textHeight, spans, notes: [], strokes: [], imageCoverage: 0 };
}
