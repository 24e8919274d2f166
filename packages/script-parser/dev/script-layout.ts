import type { PageContent, PrintedText } from './create-pdf';

/** A speech, or with a null `character` a scene heading or a paragraph of action. */
export interface ScreenplayElement {
  character: string | null;
  text: string;
}

/** Indents and widths are in characters. */
interface ScriptFormat {
  directionIndent: number;
  labelIndent: number;
  speechIndent: number;
  speechWidth: number;
  labelSuffix: string;
  /** Where the speech starts: below the label, directly after it, or beside it at `speechIndent`. */
  speechPosition: 'below' | 'inline' | 'column';
}

export const SCRIPT_FORMATS = {
  screenplay: {
    directionIndent: 0,
    labelIndent: 20,
    speechIndent: 10,
    speechWidth: 35,
    labelSuffix: '',
    speechPosition: 'below',
  },
  centeredPlay: {
    directionIndent: 14,
    labelIndent: 25,
    speechIndent: 0,
    speechWidth: 56,
    labelSuffix: '.',
    speechPosition: 'below',
  },
  leftAligned: {
    directionIndent: 0,
    labelIndent: 0,
    speechIndent: 0,
    speechWidth: 56,
    labelSuffix: '',
    speechPosition: 'below',
  },
  inlinePlay: {
    directionIndent: 12,
    labelIndent: 0,
    speechIndent: 4,
    speechWidth: 52,
    labelSuffix: ':',
    speechPosition: 'inline',
  },
  radio: {
    directionIndent: 0,
    labelIndent: 0,
    speechIndent: 18,
    speechWidth: 38,
    labelSuffix: ':',
    speechPosition: 'column',
  },
} satisfies Record<string, ScriptFormat>;

export interface LayoutOptions extends Pick<PrintedText, 'font' | 'fontSize'> {
  format?: ScriptFormat;
  leftMargin?: number;
  /** A multiple of the font size. */
  lineHeight?: number;
}

const CHARACTER_WIDTH_EM = 0.6;
const BODY_WIDTH = 58;
const BODY_TOP = 84;
const BODY_BOTTOM = 720;
const LEFT_MARGIN = 108;

function wrapText(text: string, width: number): string[] {
  return text.match(new RegExp(String.raw`\S.{0,${width - 1}}(?=\s|$)|\S+`, 'g')) ?? [];
}

/** Returns the rows of `element`. Each row has one or two cells. */
function formatElement(
  { character, text }: ScreenplayElement,
  format: ScriptFormat,
): { indent: number; text: string }[][] {
  const { directionIndent, labelIndent, speechIndent, speechWidth, labelSuffix, speechPosition } = format;
  if (character === null) {
    return wrapText(text, BODY_WIDTH - directionIndent).map((row) => [{ indent: directionIndent, text: row }]);
  }

  const label = { indent: labelIndent, text: character + labelSuffix };
  if (speechPosition === 'inline') {
    return wrapText(`${label.text} ${text}`, speechWidth).map((row, index) => [
      { indent: index === 0 ? labelIndent : speechIndent, text: row },
    ]);
  }
  const speechRows = wrapText(text, speechWidth).map((row) => [{ indent: speechIndent, text: row }]);
  return speechPosition === 'below'
    ? [[label], ...speechRows]
    : speechRows.map((row, index) => (index === 0 ? [label, ...row] : row));
}

/** Flows `elements` onto pages. A page can break anywhere, also inside a speech. */
export function layOutScript(
  elements: readonly ScreenplayElement[],
  {
    format = SCRIPT_FORMATS.screenplay,
    leftMargin = LEFT_MARGIN,
    lineHeight = 1,
    font,
    fontSize = 12,
  }: LayoutOptions = {},
): PageContent[] {
  const rowHeight = lineHeight * fontSize;
  const rowsPerPage = Math.floor((BODY_BOTTOM - BODY_TOP) / rowHeight);
  const rows = elements.flatMap((element) => [[], ...formatElement(element, format)]).slice(1);
  return Array.from({ length: Math.ceil(rows.length / rowsPerPage) }, (_, pageIndex) => ({
    texts: rows.slice(pageIndex * rowsPerPage, (pageIndex + 1) * rowsPerPage).flatMap((cells, rowIndex) =>
      cells.map(({ indent, text }) => ({
        text,
        x: leftMargin + indent * CHARACTER_WIDTH_EM * fontSize,
        y: BODY_TOP + rowIndex * rowHeight,
        font,
        fontSize,
      })),
    ),
  }));
}

/** Returns the baseline of a row in the default layout. */
export function getRowY(rowIndex: number): number {
  return BODY_TOP + 12 * rowIndex;
}

/** Prints `rows` in 12-point Courier exactly as they are spaced. */
export function layOutRows(rows: readonly string[]): PrintedText[] {
  return rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+(?: \S+)*/g), ({ 0: text, index }) => ({
      text,
      x: LEFT_MARGIN + index * CHARACTER_WIDTH_EM * 12,
      y: getRowY(rowIndex),
    })),
  );
}
