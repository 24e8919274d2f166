import type { Line, Word } from 'tesseract.js';
import { DEFAULT_TEXT_STYLE, type TextSpan } from '../positioned-text';
import { findMedian } from '../statistics';

// Tesseract reports no reliable font size, so it is estimated from the width of a character.
const CHARACTER_WIDTH_EM = 0.52;
// Dust and pen marks are read as punctuation with a confidence below this.
const MIN_PUNCTUATION_CONFIDENCE = 60;

function getSlope({ baseline }: Line): number {
  return (baseline.y1 - baseline.y0) / Math.max(1, baseline.x1 - baseline.x0);
}

/** Returns the slope of the rows. Short rows give unreliable slopes, so only the longer half counts. */
function estimateSkew(lines: readonly Line[]): number {
  const medianLength = findMedian(lines.map((line) => line.text.length)) ?? 0;
  const longLines = lines.filter((line) => line.text.length >= medianLength);
  return findMedian(longLines.map(getSlope)) ?? 0;
}

function estimateFontSize(lines: readonly Line[]): number {
  const words = lines.flatMap((line) => line.words);
  const characterWidths = words.map(({ bbox, text }) => (bbox.x1 - bbox.x0) / text.length);
  return (findMedian(characterWidths) ?? 0) / CHARACTER_WIDTH_EM;
}

function isNoise({ text, confidence }: Word): boolean {
  return confidence < MIN_PUNCTUATION_CONFIDENCE && !/[\p{L}\p{N}|]/u.test(text);
}

/** Converts Tesseract's lines, in pixels, to deskewed spans in points. */
export function convertToSpans(lines: readonly Line[], pixelsPerPoint: number): TextSpan[] {
  const skew = estimateSkew(lines);
  const style = { ...DEFAULT_TEXT_STYLE, fontSize: Math.max(1, estimateFontSize(lines) / pixelsPerPoint) };
  return lines.flatMap(({ baseline, words }) => {
    const centerX = (baseline.x0 + baseline.x1) / 2;
    const centerY = (baseline.y0 + baseline.y1) / 2;
    return words
      .filter((word) => !isNoise(word))
      .map(({ text, bbox }) => ({
        // Tesseract often reads the pronoun "I" as a vertical bar.
        text: `${text.replace(/^\|(?=$|['’])/, 'I')} `,
        left: (bbox.x0 + skew * centerY) / pixelsPerPoint,
        right: (bbox.x1 + skew * centerY) / pixelsPerPoint,
        baseline: (centerY - skew * centerX) / pixelsPerPoint,
        style,
        isStruck: false,
      }));
  });
}
