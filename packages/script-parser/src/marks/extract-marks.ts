import { getMiddleY, type PositionedPage, type TextSpan } from '../positioned-text';
import { findBodyStyle, type BodyStyle } from '../spans/body-style';
import { groupBy } from '../statistics';
import { parseStandaloneLabel } from '../syntax/speaker-label';
import { isUpperCase } from '../syntax/text-patterns';
import { findMarkType, hasOnlyMarkWords, isDecorated, type MarkType } from './mark-wording';

export interface Mark {
  type: MarkType;
  pageIndex: number;
  y: number;
  span: TextSpan;
  /** The mark looks like the script's own text, so it can be a shouted "STOP". */
  isAmbiguous: boolean;
}

// Slightly more than one Courier space.
const MAX_WORD_GAP_EM = 0.7;
// A font or color that more spans of a page use belongs to the script's design.
const MAX_OVERLAY_SPAN_COUNT = 8;
const SCRIPT_STRUCTURE = /\b(?:the end|act|play|episode|pilot|teaser|open|tag|flashback|montage|song|dates?|time)\b/i;

function sharesRow(span: TextSpan, other: TextSpan): boolean {
  return (
    other !== span &&
    !other.style.isFaint &&
    !other.style.isRotated &&
    Math.abs(other.baseline - span.baseline) < other.style.fontSize / 2
  );
}

/** Returns whether `span` is a separate phrase, not an emphasized word inside a sentence. */
function isIsolated(span: TextSpan, pageSpans: readonly TextSpan[]): boolean {
  return !pageSpans.some((other) => {
    const gap = Math.max(other.left - span.right, span.left - other.right);
    return (
      sharesRow(span, other) && Math.abs(gap) < MAX_WORD_GAP_EM * other.style.fontSize && /\p{L}/u.test(other.text)
    );
  });
}

/** Returns the isolated spans in a rare font or color, which someone added to the finished page. */
function findOverlaySpans(spans: readonly TextSpan[], bodyStyle: BodyStyle): TextSpan[] {
  const otherSpans = spans.filter(
    ({ style }) => style.fontFamily !== bodyStyle.fontFamily || style.color !== bodyStyle.color,
  );
  return [...groupBy(otherSpans, ({ style }) => `${style.fontFamily} ${style.color} ${style.fontSize}`).values()]
    .filter((group) => group.length <= MAX_OVERLAY_SPAN_COUNT)
    .flat()
    .filter((span) => isIsolated(span, spans));
}

function findPageMarks(page: PositionedPage, pageIndex: number, overlaySpans: ReadonlySet<TextSpan>): Mark[] {
  const marks: Mark[] = [];
  for (const span of [...page.spans, ...page.notes]) {
    const type = findMarkType(span.text);
    if (!type) continue;
    const text = span.text.trim();
    const isEmphasized = overlaySpans.has(span) || isDecorated(text);
    const isSentence = /[.!?]$/.test(text) && !page.notes.includes(span) && type !== 'fyi';
    const isMark = hasOnlyMarkWords(text, type)
      ? isEmphasized || (isUpperCase(text) && !isSentence && isIsolated(span, page.spans))
      : overlaySpans.has(span) && !isSentence && !SCRIPT_STRUCTURE.test(text);
    if (isMark)
      marks.push({
        type,
        pageIndex,
        y: getMiddleY(span.baseline, span.style.fontSize),
        span,
        isAmbiguous: !isEmphasized,
      });
  }
  return marks.sort((first, second) => first.y - second.y);
}

/** An ambiguous START needs an END after it. An ambiguous END must be the only one after a START. */
function isConfirmed(mark: Mark, index: number, marks: readonly Mark[]): boolean {
  if (!mark.isAmbiguous || mark.type === 'fyi') return true;
  if (mark.type === 'start') return marks[index + 1]?.type === 'end' || /\s/.test(mark.span.text.trim());
  const firstStartIndex = marks.findIndex(({ type }) => type === 'start');
  return firstStartIndex >= 0 && firstStartIndex < index && marks[index + 1]?.type !== 'end';
}

/** Returns whether an overlay span is a comment beside the script, which must not join the row next to it. */
function isMarginNote(span: TextSpan, bodySpans: readonly TextSpan[]): boolean {
  if (span.style.isFaint || span.style.isRotated || !/\p{L}{2}/u.test(span.text)) return false;
  return !parseStandaloneLabel(span.text.trim()) && bodySpans.some((other) => sharesRow(span, other));
}

/** Finds START, END and FYI marks in reading order, removes them from the pages, and moves margin notes to `notes`. */
export function extractMarks(pages: readonly PositionedPage[]): { pages: PositionedPage[]; marks: Mark[] } {
  const overlaySpans = new Set(
    pages.flatMap((page) => [...findOverlaySpans(page.spans, findBodyStyle(page.spans)), ...page.notes]),
  );
  const marks = pages.flatMap((page, pageIndex) => findPageMarks(page, pageIndex, overlaySpans)).filter(isConfirmed);
  const markSpans = new Set(marks.map((mark) => mark.span));

  const unmarkedPages = pages.map((page) => {
    const spans = page.spans.filter((span) => !markSpans.has(span));
    const bodySpans = spans.filter((span) => !overlaySpans.has(span));
    const marginNotes = spans.filter((span) => overlaySpans.has(span) && isMarginNote(span, bodySpans));
    return {
      ...page,
      spans: spans.filter((span) => !marginNotes.includes(span)),
      notes: [...page.notes.filter((note) => !markSpans.has(note)), ...marginNotes],
    };
  });
  return { pages: unmarkedPages, marks };
}
