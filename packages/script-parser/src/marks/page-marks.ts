import { getMiddleY, isInPageMargin, type PositionedPage, type TextSpan } from '../positioned-text';
import { isUpperCase } from '../syntax/text-patterns';
import { isDecorated, parseMarkWording, type MarkType, type MarkWording } from './mark-wording';
import { followsSpeakerLabel, isBesideScript, isIsolated } from './overlays';

export interface Mark {
  type: MarkType;
  pageIndex: number;
  y: number;
  span: TextSpan;
  /** What distinguishes the mark from the script, from the strongest to the weakest. */
  evidence: 'position' | 'style' | 'wording';
  isAmbiguous: MarkWording['isAmbiguous'];
}

// Each candidate is compared with every span of its page, so the limit keeps the time linear.
const MAX_CANDIDATE_COUNT = 200;
/** The last period of "F.Y.I." ends no sentence. */
const SENTENCE_END = /(?<!\.\p{L})[.!?]$/u;
/** Matches "Start here". */
const MIXED_CASE_MARK = /^\p{Lu}.* here$/u;

/** Returns undefined if `span` is part of the script. */
function findEvidence(
  span: TextSpan,
  { type, isExact }: MarkWording,
  page: PositionedPage,
  isOverlay: boolean,
): Mark['evidence'] | undefined {
  if (page.notes.includes(span)) return 'position';
  if (!isIsolated(span, page.spans)) return undefined;

  const text = span.text.trim();
  const isSentence = SENTENCE_END.test(text);
  const isPositioned = span.style.isRotated || isBesideScript(span, page.spans);
  if (isOverlay && (isExact || !isSentence)) return isPositioned ? 'position' : 'style';
  if (type === 'fyi' && isInPageMargin(span, page)) return 'position';
  // "Stop!" is beside the script in dual dialogue too.
  if (isSentence) return isPositioned && isExact && type !== 'fyi' ? 'wording' : undefined;
  if (isPositioned) return 'position';
  if (isDecorated(text)) return 'style';
  if (followsSpeakerLabel(span, page.spans)) return undefined;
  return isUpperCase(text) || MIXED_CASE_MARK.test(text) ? 'wording' : undefined;
}

/** Returns the spans and notes of `page` that can be marks, from top to bottom. */
export function findPageMarks(page: PositionedPage, pageIndex: number, overlaySpans: ReadonlySet<TextSpan>): Mark[] {
  const marks: Mark[] = [];
  let candidateCount = 0;
  for (const span of [...page.notes, ...page.spans]) {
    const wording = parseMarkWording(span.text);
    if (!wording || !(wording.isExact || overlaySpans.has(span))) continue;
    candidateCount += 1;
    if (candidateCount > MAX_CANDIDATE_COUNT) break;

    const { type, canBeHeading, isAmbiguous } = wording;
    const evidence = findEvidence(span, wording, page, overlaySpans.has(span));
    // A heading can be in a font of its own too.
    const isHeading = canBeHeading && type !== 'fyi' && (evidence !== 'position' || isInPageMargin(span, page));
    if (!evidence || isHeading) continue;
    marks.push({ type, pageIndex, y: getMiddleY(span.baseline, span.style.fontSize), span, evidence, isAmbiguous });
  }
  return marks.sort((first, second) => first.y - second.y);
}
