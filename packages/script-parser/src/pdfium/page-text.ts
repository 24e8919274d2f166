import type { TextSpan } from '../positioned-text';
import { findWeightedMode } from '../statistics';
import { getViewport, readMatrix, transformPoint } from './matrix';
import { readDouble, readPoint } from './output-parameters';
import type { Pdfium } from './pdfium-instance';
import { createStyleReader, getColor, getQuarterTurnCount, isDiagonal } from './text-style';

/** Consecutive non-space characters of one text object. Both indexes are inclusive. */
interface Token {
  text: string;
  firstIndex: number;
  lastIndex: number;
}

const ORIENTATION_SAMPLE_COUNT = 24;
const SPACE = 0x20;
const MAX_ASCII_CODE_POINT = 0x7e;
// PDFium substitutes this code for a hyphen at the end of a row.
const LINE_END_HYPHEN = 0x02;
const MAX_CODE_POINT = 0x10ffff;

function isWhitespace(codePoint: number): boolean {
  if (codePoint <= MAX_ASCII_CODE_POINT) return codePoint === SPACE || (codePoint >= 0x09 && codePoint <= 0x0d);
  return /\s/.test(decodeCodePoint(codePoint));
}

function decodeCodePoint(codePoint: number): string {
  if (codePoint >= SPACE && codePoint <= MAX_CODE_POINT) return String.fromCodePoint(codePoint);
  return codePoint === LINE_END_HYPHEN ? '-' : '\uFFFD';
}

// FPDFText_GetText omits unmapped characters, so its offsets are not character indexes.
function readTokens({ api }: Pdfium, textPage: number): Token[] {
  const { FPDFText_GetUnicode, FPDFText_GetTextObject, FPDFText_IsGenerated } = api;
  const charCount = api.FPDFText_CountChars(textPage);
  const tokens: Token[] = [];
  let token: Token | undefined;
  let previousTextObject = 0;
  for (let charIndex = 0; charIndex < charCount; charIndex++) {
    const codePoint = FPDFText_GetUnicode(textPage, charIndex);
    if (isWhitespace(codePoint)) {
      // PDFium generates spaces in drawing order. Those are inferred again later, in reading order.
      if (token && !FPDFText_IsGenerated(textPage, charIndex)) token.text += ' ';
      token = undefined;
      continue;
    }
    const textObject = FPDFText_GetTextObject(textPage, charIndex);
    if (!token || textObject !== previousTextObject) {
      token = { text: '', firstIndex: charIndex, lastIndex: charIndex };
      tokens.push(token);
    }
    token.text += decodeCodePoint(codePoint);
    token.lastIndex = charIndex;
    previousTextObject = textObject;
  }
  return tokens;
}

function splitIntoCharacters({ text, firstIndex }: Token): Token[] {
  return Array.from(text.matchAll(/\S ?/g), ({ 0: character, index }) => ({
    text: character,
    firstIndex: firstIndex + index,
    lastIndex: firstIndex + index,
  }));
}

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

  const readSpan = ({ text, firstIndex, lastIndex }: Token): TextSpan => {
    api.FPDFText_GetCharOrigin(textPage, firstIndex, outputPointer, outputPointer + 8);
    const origin = transformPoint(matrix, { x: readDouble(pdfium, 0), y: readDouble(pdfium, 1) });
    api.FPDFText_GetLooseCharBox(textPage, lastIndex, outputPointer);
    const right = Math.max(
      transformPoint(matrix, readPoint(pdfium, 0)).x,
      transformPoint(matrix, readPoint(pdfium, 1)).x,
    );
    return { text, left: origin.x, right, baseline: origin.y, style: readStyle(firstIndex), isStruck: false };
  };

  const spans: TextSpan[] = [];
  for (const token of readTokens(pdfium, textPage)) {
    const span = readSpan(token);
    if (span.baseline < 0 || span.baseline > height) continue;
    // Ghostscript moves back along a row without a space, for example to print a scene number in the margin.
    const movesBackwards = span.right <= span.left && !span.style.isRotated;
    if (!movesBackwards) spans.push(span);
    else for (const character of splitIntoCharacters(token)) spans.push(readSpan(character));
  }
  return spans;
}
