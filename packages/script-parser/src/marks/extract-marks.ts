import { getMiddleY, isInPageMargin, type PositionedPage, type TextSpan } from '../positioned-text';
import { isUpperCase } from '../syntax/text-patterns';
import { isDecorated, parseMarkWording, type MarkType, type MarkWording } from './mark-wording';
import { findOverlaySpans, isBesideScript, isIsolated, isMarginNote } from './overlays';

export interface Mark {
  type: MarkType;
  pageIndex: number;
  y: number;
  span: TextSpan;
  /** What sets the mark apart from the script, from the strongest to the weakest. */
  evidence: 'position' | 'style' | 'wording';
}

// Each candidate is compared with every span of its page, so the limit keeps the time linear.
const MAX_CANDIDATE_COUNT = 200;
/** The last period of "F.Y.I." ends no sentence. */
const SENTENCE_END = /(?<!\.\p{L})[.!?]$/u;

function findEvidence(
  span: TextSpan,
  { type, isExact }: MarkWording,
  page: PositionedPage,
  isOverlay: boolean,
): Mark['evidence'] | undefined {
  const text = span.text.trim();
  if (page.notes.includes(span)) return 'position';
  if (!isIsolated(span, page.spans)) return undefined;
  const isPositioned = span.style.isRotated || isBesideScript(span, page.spans);
  if (isOverlay && (isExact || !SENTENCE_END.test(text))) return isPositioned ? 'position' : 'style';
  if (type === 'fyi' && isInPageMargin(span, page)) return 'position';
  // "Stop!" is beside the script in dual dialogue too.
  if (SENTENCE_END.test(text)) return isPositioned && isExact && type !== 'fyi' ? 'wording' : undefined;
  if (isPositioned) return 'position';
  if (isDecorated(text)) return 'style';
  return isUpperCase(text) || /^\p{Lu}.* here$/u.test(text) ? 'wording' : undefined;
}

function findPageMarks(page: PositionedPage, pageIndex: number, overlaySpans: ReadonlySet<TextSpan>): Mark[] {
  const marks: Mark[] = [];
  let candidateCount = 0;
  for (const span of [...page.notes, ...page.spans]) {
    const wording = parseMarkWording(span.text);
    if (!wording || !(wording.isExact || overlaySpans.has(span))) continue;
    if (++candidateCount > MAX_CANDIDATE_COUNT) break;
    const evidence = findEvidence(span, wording, page, overlaySpans.has(span));
    // A title such as "Dead End" is in a font of its own too.
    const isTitle =
      !wording.startsWithKeyword && wording.type !== 'fyi' && (evidence !== 'position' || isInPageMargin(span, page));
    if (evidence && !isTitle)
      marks.push({ type: wording.type, pageIndex, y: getMiddleY(span.baseline, span.style.fontSize), span, evidence });
  }
  return marks.sort((first, second) => first.y - second.y);
}

/** The script itself can shout "STOP" or close with "END OF SCENE", so weaker marks count only in START/END pairs. */
function removeUnpairedMarks(marks: readonly Mark[]): Mark[] {
  let isRangeOpen = false;
  return marks.filter(({ type, evidence, span }, index) => {
    if (type === 'fyi') return true;
    const isEndNext = marks[index + 1]?.type === 'end';
    const isBareWord = evidence === 'wording' && !span.text.trim().includes(' ');
    const isPaired = type === 'start' ? !isBareWord || isEndNext : isRangeOpen && !(isBareWord && isEndNext);
    if (evidence !== 'position' && !isPaired) return false;
    isRangeOpen = type === 'start';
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
