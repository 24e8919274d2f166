import type { Pdfium } from './pdfium-instance';

/** Consecutive non-space characters of one text object. Both indexes are inclusive. */
export interface Token {
  text: string;
  firstIndex: number;
  lastIndex: number;
  textObject: number;
}

const TAB = 0x09;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const MAX_ASCII_CODE_POINT = 0x7e;
// PDFium substitutes this code for a hyphen at the end of a row.
const LINE_END_HYPHEN = 0x02;
const MAX_CODE_POINT = 0x10ffff;

function isWhitespace(codePoint: number): boolean {
  if (codePoint <= MAX_ASCII_CODE_POINT) {
    return codePoint === SPACE || (codePoint >= TAB && codePoint <= CARRIAGE_RETURN);
  }
  return /\s/.test(decodeCodePoint(codePoint));
}

function decodeCodePoint(codePoint: number): string {
  if (codePoint >= SPACE && codePoint <= MAX_CODE_POINT) return String.fromCodePoint(codePoint);
  return codePoint === LINE_END_HYPHEN ? '-' : '\uFFFD';
}

// FPDFText_GetText omits unmapped characters, so its offsets are not character indexes.
export function readTokens({ api }: Pdfium, textPage: number): Token[] {
  const { FPDFText_GetUnicode, FPDFText_GetTextObject, FPDFText_IsGenerated } = api;
  const charCount = api.FPDFText_CountChars(textPage);
  const tokens: Token[] = [];
  let token: Token | undefined;
  for (let charIndex = 0; charIndex < charCount; charIndex++) {
    const codePoint = FPDFText_GetUnicode(textPage, charIndex);
    if (isWhitespace(codePoint)) {
      // PDFium generates spaces in drawing order. Those are inferred again later, in reading order.
      if (token && !FPDFText_IsGenerated(textPage, charIndex)) token.text += ' ';
      token = undefined;
      continue;
    }
    const textObject = FPDFText_GetTextObject(textPage, charIndex);
    if (token?.textObject !== textObject) {
      token = { text: '', firstIndex: charIndex, lastIndex: charIndex, textObject };
      tokens.push(token);
    }
    token.text += decodeCodePoint(codePoint);
    token.lastIndex = charIndex;
  }
  return tokens;
}

export function splitIntoCharacters({ text, firstIndex, textObject }: Token): Token[] {
  return Array.from(text.matchAll(/\S ?/g), ({ 0: character, index }) => ({
    text: character,
    firstIndex: firstIndex + index,
    lastIndex: firstIndex + index,
    textObject,
  }));
}
