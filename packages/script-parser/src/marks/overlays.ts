// Text that casting added to a finished page differs from the script in style or in position.
import { groupBy } from '../grouping';
import type { TextSpan } from '../positioned-text';
import { findBodyStyle } from '../spans/body-style';
import { isSameStyle, MAX_SPACE_WIDTH_EM, MIN_TAB_WIDTH_EM } from '../spans/phrases';
import { findQuantile } from '../statistics';
import { parseStandaloneLabel } from '../syntax/speaker-label';
import { hasLetter } from '../syntax/text-patterns';

// A style that more spans of a page use belongs to the script's design.
const MAX_OVERLAY_SPAN_COUNT = 8;
// The edges of the script are quantiles, because headers and other marks extend into the margins.
const BODY_LEFT_QUANTILE = 0.05;
const BODY_RIGHT_QUANTILE = 0.7;
const MIN_MARGIN_OFFSET_EM = 2;
const MAX_LABEL_DISTANCE_EM = 1.6;

function isSpeakerLabel(span: TextSpan | undefined): boolean {
  return span !== undefined && parseStandaloneLabel(span.text.trim()) !== undefined;
}

function isRightOfBody(span: TextSpan, bodySpans: readonly TextSpan[]): boolean {
  return span.left > (findQuantile(bodySpans, BODY_RIGHT_QUANTILE, (other) => other.right) ?? Infinity);
}

function findRowNeighbors(span: TextSpan, pageSpans: readonly TextSpan[]): TextSpan[] {
  return pageSpans.filter(
    (other) =>
      Math.abs(other.baseline - span.baseline) < other.style.fontSize / 2 &&
      other !== span &&
      !other.style.isFaint &&
      !other.style.isRotated &&
      hasLetter(other.text),
  );
}

/** Returns whether `span` is a separate phrase, not an emphasized word inside a sentence. */
export function isIsolated(span: TextSpan, pageSpans: readonly TextSpan[]): boolean {
  const { style } = span;
  if (style.isRotated) return true;
  return findRowNeighbors(span, pageSpans).every((other) => {
    const { fontFamily, fontSize, color } = other.style;
    if (fontFamily !== style.fontFamily && color !== style.color) return true;
    const gap = Math.max(other.left - span.right, span.left - other.right);
    return Math.abs(gap) >= (isSameStyle(style, other.style) ? MIN_TAB_WIDTH_EM : MAX_SPACE_WIDTH_EM) * fontSize;
  });
}

/** Returns whether `span` is in the left margin, or next to a row of which it cannot be the speech. */
export function isBesideScript(span: TextSpan, pageSpans: readonly TextSpan[]): boolean {
  const neighbors = findRowNeighbors(span, pageSpans);
  if (neighbors.some((other) => other.left > span.left || !isSpeakerLabel(other))) return true;
  const otherSpans = pageSpans.filter((other) => other !== span);
  const bodyLeft = findQuantile(otherSpans, BODY_LEFT_QUANTILE, (other) => other.left) ?? -Infinity;
  const isInLeftMargin = span.left + MIN_MARGIN_OFFSET_EM * span.style.fontSize < bodyLeft;
  return isInLeftMargin || (neighbors.length > 0 && isRightOfBody(span, otherSpans));
}

/** Returns whether `span` is where a speech starts: beside a speaker label, or directly below one. */
export function followsSpeakerLabel(span: TextSpan, pageSpans: readonly TextSpan[]): boolean {
  if (findRowNeighbors(span, pageSpans).some(isSpeakerLabel)) return true;
  const minBaseline = span.baseline - MAX_LABEL_DISTANCE_EM * span.style.fontSize;
  const label = pageSpans.find(
    (other) => other.baseline >= minBaseline && other.baseline < span.baseline && isSpeakerLabel(other),
  );
  if (!label) return false;
  // A title also reads as a label, but it is not indented and does not recur.
  return label.left > span.left || pageSpans.some((other) => other !== label && other.text === label.text);
}

/** Returns the isolated spans of one page that have a rare font or color. */
export function findOverlaySpans(pageSpans: readonly TextSpan[]): TextSpan[] {
  const { fontFamily, color } = findBodyStyle(pageSpans);
  const otherSpans = pageSpans.filter(({ style }) => style.fontFamily !== fontFamily || style.color !== color);
  return [...groupBy(otherSpans, ({ style }) => `${style.fontFamily} ${style.color} ${style.fontSize}`).values()]
    .filter((group) => group.length <= MAX_OVERLAY_SPAN_COUNT)
    .flat()
    .filter((span) => isIsolated(span, pageSpans));
}

/** Returns whether an overlay span is a comment that must not join the row next to it. */
export function isMarginNote(span: TextSpan, bodySpans: readonly TextSpan[]): boolean {
  if (span.style.isFaint || span.style.isRotated || !/\p{L}{2}/u.test(span.text)) return false;
  const neighbors = findRowNeighbors(span, bodySpans);
  const [firstSpan, secondSpan] = [span, ...neighbors].sort((first, second) => first.left - second.left);
  // A label and its speech can share a row in different fonts.
  return (
    neighbors.length > 0 && (!isSpeakerLabel(firstSpan) || isSpeakerLabel(secondSpan) || isRightOfBody(span, bodySpans))
  );
}
