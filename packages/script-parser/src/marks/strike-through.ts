import { getCenterX, type Stroke, type TextSpan } from '../positioned-text';

const MAX_SLOPE = 0.06;
// In points. A long stroke that rises further is one arm of a flat X.
const MAX_RISE = 6;
// Height above the baseline. An underline is below this band, and the previous row's underline is above it.
const MIN_HEIGHT_EM = 0.1;
const MAX_HEIGHT_EM = 0.55;

export function isHorizontal({ start, end }: Stroke): boolean {
  return Math.abs(end.y - start.y) < Math.min(MAX_RISE, MAX_SLOPE * Math.abs(end.x - start.x));
}

function strikesSpan({ start, end }: Stroke, span: TextSpan): boolean {
  const fraction = (getCenterX(span) - start.x) / (end.x - start.x);
  const heightEm = (span.baseline - (start.y + fraction * (end.y - start.y))) / span.style.fontSize;
  return fraction >= 0 && fraction <= 1 && heightEm >= MIN_HEIGHT_EM && heightEm <= MAX_HEIGHT_EM;
}

/** Sets `isStruck` on each span that has a horizontal stroke through its center. */
export function markStruckSpans(spans: readonly TextSpan[], strokes: readonly Stroke[]): readonly TextSpan[] {
  const horizontalStrokes = strokes.filter(isHorizontal);
  if (horizontalStrokes.length === 0) return spans;
  return spans.map((span) =>
    horizontalStrokes.some((stroke) => strikesSpan(stroke, span)) ? { ...span, isStruck: true } : span,
  );
}
