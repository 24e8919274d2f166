import type { PositionedPage } from '../positioned-text';
import { findOverlaySpans, isMarginNote } from './overlays';
import { findPageMarks, type Mark } from './page-marks';

/** The script itself can shout "STOP" or close with "END OF SCENE", so weaker marks count only in START/END pairs. */
function isRangeBoundary(mark: Mark, nextMark: Mark | undefined, isRangeOpen: boolean): boolean {
  const { type, evidence, span, isAmbiguous } = mark;
  if (evidence === 'position' && !isAmbiguous) return true;
  const isWeak = isAmbiguous || (evidence === 'wording' && !span.text.trim().includes(' '));
  const isEndNext = nextMark?.type === 'end';
  // A weak mark yields to a clear one: it starts no range inside an open one, and ends none before a later END.
  if (type === 'start') return !isWeak || (isEndNext && !(isAmbiguous && isRangeOpen));
  return isRangeOpen && !(isWeak && isEndNext && !nextMark.isAmbiguous);
}

function removeUnpairedMarks(marks: readonly Mark[]): Mark[] {
  let isRangeOpen = false;
  return marks.filter((mark, index) => {
    if (mark.type === 'fyi') return true;
    if (!isRangeBoundary(mark, marks[index + 1], isRangeOpen)) return false;
    isRangeOpen = mark.type === 'start';
    return true;
  });
}

/** Finds START, END and FYI marks in reading order, removes them from the pages, and moves margin notes to `notes`. */
export function extractMarks(pages: readonly PositionedPage[]): { pages: PositionedPage[]; marks: Mark[] } {
  const overlaySpans = new Set(pages.flatMap((page) => [...findOverlaySpans(page.spans), ...page.notes]));
  const marks = removeUnpairedMarks(pages.flatMap((page, pageIndex) => findPageMarks(page, pageIndex, overlaySpans)));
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
