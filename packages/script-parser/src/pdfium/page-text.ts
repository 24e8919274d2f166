import type { Point, TextSpan } from '../positioned-text';
import { findWeightedMode } from '../statistics';
import { readMatrix, transformPoint, type Viewport } from './matrix';
import { readDouble, readPoint } from './output-parameters';
import type { Pdfium } from './pdfium-instance';
import { createStyleReader, getColor, getQuarterTurnCount, isDiagonal } from './text-style';
import type { Token } from './tokens';

export interface SpanReader {
  readSpan: (token: Token) => TextSpan;
  readOrigin: (charIndex: number) => Point;
}

const ORIENTATION_SAMPLE_COUNT = 24;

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

/** Returns the functions that read positions and styles from `textPage`, in the coordinates of `viewport`. */
export function createSpanReader(pdfium: Pdfium, textPage: number, viewport: Viewport): SpanReader {
  const { api, outputPointer } = pdfium;
  const { matrix, quarterTurnCount } = viewport;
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
  return { readSpan, readOrigin };
}
