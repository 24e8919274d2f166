import { groupBy, type NonEmptyArray } from '../grouping';
import type { PositionedPage, TextSpan } from '../positioned-text';
import { findBodyStyle, type BodyStyle } from './body-style';

// Relative to the font size of the body.
const MIN_OVERSIZE_RATIO = 1.8;
const MIN_TILE_COUNT = 3;
// Shorter text, such as a speaker label, repeats in any script.
const MIN_STAMP_LENGTH = 8;
const CAP_HEIGHT_EM = 0.7;

function overlapsOtherText(span: TextSpan, pageSpans: readonly TextSpan[]): boolean {
  const getTop = ({ baseline, style }: TextSpan): number => baseline - CAP_HEIGHT_EM * style.fontSize;
  return pageSpans.some(
    (other) =>
      other.text !== span.text &&
      !other.style.isRotated &&
      !other.style.isFaint &&
      Math.min(span.right, other.right) - Math.max(span.left, other.left) > other.style.fontSize &&
      Math.min(span.baseline, other.baseline) > Math.max(getTop(span), getTop(other)),
  );
}

/** `copies` are the spans of one page that have the same text and are not in the body style. */
function isStamp(
  copies: NonEmptyArray<TextSpan>,
  page: PositionedPage,
  bodyStyle: BodyStyle,
  isOnEveryPage: boolean,
): boolean {
  const [span] = copies;
  const { isFaint, fontSize } = span.style;
  const isOversized = fontSize >= MIN_OVERSIZE_RATIO * bodyStyle.fontSize;
  const isLong = span.text.length >= MIN_STAMP_LENGTH;
  const isTiled = isLong && copies.length >= MIN_TILE_COUNT;
  const isRepeatedOnRow = new Set(copies.map((copy) => copy.baseline)).size < copies.length;
  const isRunning = isLong && isOnEveryPage && copies.length === 1;
  const hasBodyFont = span.style.fontFamily === bodyStyle.fontFamily && fontSize === bodyStyle.fontSize;

  if (isOversized && isRunning) return true;
  // Gray text that is none of these is context that casting dimmed, and belongs to the script.
  if (isFaint && (isOversized || isRunning || (isTiled && (isRepeatedOnRow || !hasBodyFont)))) return true;
  return (isFaint || isOversized || isTiled || isRunning) && copies.some((copy) => overlapsOtherText(copy, page.spans));
}

/** Removes rotated text, and stamps: faint, oversized or repeated text that is printed across the script. */
export function removeWatermarks(pages: readonly PositionedPage[]): PositionedPage[] {
  const bodyStyle = findBodyStyle(pages.flatMap((page) => page.spans));
  const differsFromBody = ({ style }: TextSpan): boolean =>
    style.isFaint ||
    style.color !== bodyStyle.color ||
    style.fontFamily !== bodyStyle.fontFamily ||
    style.fontSize >= MIN_OVERSIZE_RATIO * bodyStyle.fontSize;
  const candidatesByPage = pages.map((page) =>
    groupBy([...page.spans.filter(differsFromBody), ...page.notes], (span) => span.text.trim()),
  );

  return pages.map((page, pageIndex) => {
    const stampSpans = new Set(
      [...(candidatesByPage[pageIndex] ?? [])].flatMap(([text, copies]) => {
        const isOnEveryPage = pages.length > 1 && candidatesByPage.every((candidates) => candidates.has(text));
        return isStamp(copies, page, bodyStyle, isOnEveryPage) ? copies : [];
      }),
    );
    return {
      ...page,
      spans: page.spans.filter((span) => !span.style.isRotated && !stampSpans.has(span)),
      notes: page.notes.filter((note) => !stampSpans.has(note)),
    };
  });
}
