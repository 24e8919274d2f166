import { groupAdjacent } from '../grouping';
import { getCenterX, type TextSpan } from '../positioned-text';
import { convertToSideNote, filterRowSpans, isSingleSpaced, type TextRow } from '../rows/text-row';
import { getFraction } from '../statistics';
import { crossesGutter, findGutter, listCellLefts } from './gutter';

/** The horizontal extent of the column that holds the dialogue. */
export interface AudioColumn {
  left: number;
  right: number;
}

const AUDIO_HEADING =
  /^(?:audio|sound|dialog(?:ue)?|copy|script|narration|voice[- ]?over|vo|(?:(?:what )?we )?hear)\b[^.!?]{0,20}$/i;
const VIDEO_HEADING =
  /^(?:video|visuals?|vision|picture|action|images?|shots?|on[- ]screen|(?:(?:what )?we )?see)\b[^.!?]{0,20}$/i;
const MAX_CROSSING_ROW_FRACTION = 0.1;

export function isTableHeader({ text }: TextRow): boolean {
  if (!text.includes('\t')) return false;
  const cells = text.split('\t');
  return cells.some((cell) => AUDIO_HEADING.test(cell)) && cells.some((cell) => VIDEO_HEADING.test(cell));
}

/** Headings can be centered, so the column's edges come from the text of `bodyRows`. */
export function findAudioColumn(headerRow: TextRow, bodyRows: readonly TextRow[]): AudioColumn {
  const leftEdges = bodyRows.flatMap(listCellLefts);
  const findGutterBetween = (
    leftHeading: TextSpan | undefined,
    rightHeading: TextSpan | undefined,
  ): number | undefined => {
    if (!leftHeading || !rightHeading) return undefined;
    const edges = leftEdges.filter((edge) => edge > leftHeading.right && edge < getCenterX(rightHeading));
    return Math.min(findGutter(edges) ?? Infinity, findGutter([rightHeading.left]) ?? Infinity);
  };
  const { spans } = headerRow;
  const audioIndex = spans.findIndex((span) => AUDIO_HEADING.test(span.text));
  return {
    left: findGutterBetween(spans[audioIndex - 1], spans[audioIndex]) ?? -Infinity,
    right: findGutterBetween(spans[audioIndex], spans[audioIndex + 1]) ?? Infinity,
  };
}

/** Returns whether `rows`, from a page without a header, keep to the columns of the previous page's table. */
export function continuesTable(rows: readonly TextRow[], { left, right }: AudioColumn): boolean {
  return getFraction(rows, (row) => crossesGutter(row, left) || crossesGutter(row, right)) <= MAX_CROSSING_ROW_FRACTION;
}

/** Orders the paragraphs of a table from top to bottom. Text outside `audioColumn` becomes side notes. */
export function orderTableRows(rows: readonly TextRow[], audioColumn: AudioColumn): TextRow[] {
  const isAudio = (span: TextSpan): boolean => span.left >= audioColumn.left && span.left < audioColumn.right;
  const audioRows = rows.flatMap((row) => filterRowSpans(row, isAudio));
  const videoRows = rows.flatMap((row) => filterRowSpans(row, (span) => !isAudio(span))).map(convertToSideNote);
  return [...groupAdjacent(videoRows, isSingleSpaced), ...groupAdjacent(audioRows, isSingleSpaced)]
    .sort(([first], [second]) => Math.round((first.baseline - second.baseline) / first.fontSize))
    .flat();
}
