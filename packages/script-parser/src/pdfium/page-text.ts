import type { Point, TextSpan } from '../positioned-text';
import { findWeightedMode } from '../statistics';
import { getViewport, readMatrix, transformPoint } from './matrix';
import { readDouble, readPoint } from './output-parameters';
import type { Pdfium } from './pdfium-instance';
import { createStyleReader, getColor, getQuarterTurnCount, isDiagonal } from './text-style';
import { readTokens, splitIntoCharacters, type Token } from './tokens';

const ORIENTATION_SAMPLE_COUNT = 24;
// The narrowest word space of justified text is about twice as wide.
const MAX_KERNING_SPACE_WIDTH_EM = 0.06;

/** Returns the clockwise quarter turns that make most of the text upright, or undefined for a page without text. */
export function detectQuarterTurnCount(pdfium: Pdfium, textPage: number): number | undefined {
  const { api, outputPointer } = pdfium;
  const charCount = api.FPDFText_CountChars(textPage);
  const matrices = [];
  for (let charIndex = 0; charIndex < charCount; charIndex += Math.ceil(charCount / ORIENTATION_SAMPLE_COUNT)) {
    const textObject = api.FPDFText_GetTextObject(textPage, charIndex);
    if (api.FPDFText_IsGenerated(textPage, charIndex) || getColor(pdfium, textObject, 'fill').isFaint) continue;
    api.FPDFText_GetMatrix(textPage, charIndex, outputPointer);
    const matrix = readMatrix(pdfium);
    if (!isDiagonal(matrix)) matrices.push(matrix);
  }
  return findWeightedMode(matrices, getQuarterTurnCount, () => 1);
}

/** Returns one span per word, or per part of a word that is drawn separately. Omits text outside the page. */
export function readSpans(pdfium: Pdfium, page: number, textPage: number, quarterTurnCount: number): TextSpan[] {
  const { api, outputPointer } = pdfium;
  const { matrix, height } = getViewport(pdfium, page, quarterTurnCount);
  const readStyle = createStyleReader(pdfium, textPage, quarterTurnCount);

  const readOrigin = (charIndex: number): Point => {
    api.FPDFText_GetCharOrigin(textPage, charIndex, outputPointer, outputPointer + 8);
    return transformPoint(matrix, { x: readDouble(pdfium, 0), y: readDouble(pdfium, 1) });
  };
  const readSpan = ({ text, firstIndex, lastIndex }: Token): TextSpan => {
    const origin = readOrigin(firstIndex);
    api.FPDFText_GetLooseCharBox(textPage, lastIndex, outputPointer);
    const right = Math.max(
      transformPoint(matrix, readPoint(pdfium, 0)).x,
      transformPoint(matrix, readPoint(pdfium, 1)).x,
    );
    return { text, left: origin.x, right, baseline: origin.y, style: readStyle(firstIndex), isStruck: false };
  };
  /** Ghostscript kerns two letters of one word with a space character of no width. */
  const followsKerningSpace = (previousSpan: TextSpan, span: TextSpan, { firstIndex }: Token): boolean => {
    const maxWidth = MAX_KERNING_SPACE_WIDTH_EM * span.style.fontSize;
    if (span.left - previousSpan.right > maxWidth || span.baseline !== previousSpan.baseline) return false;
    return previousSpan.text.endsWith(' ') && Math.abs(span.left - readOrigin(firstIndex - 1).x) <= maxWidth;
  };

  const spans: TextSpan[] = [];
  for (const token of readTokens(pdfium, textPage)) {
    const span = readSpan(token);
    if (span.baseline < 0 || span.baseline > height) continue;
    const previousSpan = spans.at(-1);
    if (previousSpan && followsKerningSpace(previousSpan, span, token)) previousSpan.text = previousSpan.text.trimEnd();
    // Ghostscript moves back along a row without a space, for example to print a scene number in the margin.
    const movesBackwards = span.right <= span.left && !span.style.isRotated;
    if (!movesBackwards) spans.push(span);
    else for (const character of splitIntoCharacters(token)) spans.push(readSpan(character));
  }
  return spans;
}
