import { DEFAULT_TEXT_STYLE, type TextStyle } from '../positioned-text';
import { isSameStyle } from '../spans/phrases';
import { getRotation, getShear, readMatrix, type Matrix } from './matrix';
import { readString, readUnsignedInteger } from './output-parameters';
import { OUTPUT_BYTE_COUNT, type Pdfium } from './pdfium-instance';

type Font = Pick<TextStyle, 'fontFamily' | 'isBold' | 'isItalic'>;

// Contrast against white paper, from 0 to 1.
const MAX_FAINT_CONTRAST = 0.45;
// In quarter turns (9 degrees). The text layer of a skewed scan stays below it.
const MAX_SKEW = 0.1;
// A Type 3 font can scale its own glyphs, and then declares a size below this.
const MIN_FONT_SIZE = 3;
const ITALIC_FONT_FLAG = 1 << 6;
// A producer imitates a missing italic font by shearing the upright one.
const MIN_ITALIC_SHEAR = 0.15;
// TeX abbreviates the variant, as in CMBX10 and SFTI1095.
const BOLD_FONT_NAME = /bold|black|BX\d/i;
const ITALIC_FONT_NAME = /italic|-ital|oblique|TI\d/i;
const SUBSET_PREFIX = /^[A-Z]{6}\+/;
const FONT_VARIANT_SUFFIX = /(?:[-,]|PS|MT|Bold|Italic).*/;

/** Returns a color of a page object. Fully transparent text is a scan's text layer, so it is not faint. */
export function getColor(
  pdfium: Pdfium,
  object: number,
  paint: 'fill' | 'stroke',
): Pick<TextStyle, 'color' | 'isFaint'> {
  const { api, outputPointer } = pdfium;
  const writeColor = paint === 'fill' ? api.FPDFPageObj_GetFillColor : api.FPDFPageObj_GetStrokeColor;
  if (!writeColor(object, outputPointer, outputPointer + 4, outputPointer + 8, outputPointer + 12)) {
    return { color: 0, isFaint: false };
  }
  const red = readUnsignedInteger(pdfium, 0);
  const green = readUnsignedInteger(pdfium, 1);
  const blue = readUnsignedInteger(pdfium, 2);
  const opacity = readUnsignedInteger(pdfium, 3) / 255;
  const contrast = opacity * (1 - Math.min(red, green, blue) / 255);
  return { color: (red << 16) | (green << 8) | blue, isFaint: opacity > 0 && contrast <= MAX_FAINT_CONTRAST };
}

/** Returns whether `matrix` rotates by an angle that is not a multiple of 90 degrees. */
export function isDiagonal(matrix: Matrix): boolean {
  const rotation = getRotation(matrix);
  return Math.abs(rotation - Math.round(rotation)) > MAX_SKEW;
}

/** Returns the number of clockwise quarter turns, 0 to 3, that make text with `matrix` upright. */
export function getQuarterTurnCount(matrix: Matrix): number {
  return (Math.round(getRotation(matrix)) + 4) % 4;
}

function getFont(pdfium: Pdfium, fontHandle: number): Font {
  const { api, outputPointer } = pdfium;
  const name = readString(pdfium, api.FPDFFont_GetBaseFontName(fontHandle, outputPointer, OUTPUT_BYTE_COUNT), 'utf8');
  const hasItalicAngle =
    api.FPDFFont_GetItalicAngle(fontHandle, outputPointer) !== 0 && readUnsignedInteger(pdfium, 0) !== 0;
  return {
    fontFamily: name.replace(SUBSET_PREFIX, '').replace(FONT_VARIANT_SUFFIX, ''),
    isBold: BOLD_FONT_NAME.test(name),
    isItalic:
      hasItalicAngle || ITALIC_FONT_NAME.test(name) || (api.FPDFFont_GetFlags(fontHandle) & ITALIC_FONT_FLAG) !== 0,
  };
}

/** Returns a function from a character index to its style. It queries PDFium once per text object. */
export function createStyleReader(
  pdfium: Pdfium,
  textPage: number,
  quarterTurnCount: number,
): (charIndex: number) => TextStyle {
  const { api, outputPointer } = pdfium;
  const fontsByHandle = new Map<number, Font>();
  let cached: { textObject: number; style: TextStyle } | undefined;

  return (charIndex) => {
    const textObject = api.FPDFText_GetTextObject(textPage, charIndex);
    if (cached?.textObject === textObject) return cached.style;

    const fontHandle = api.FPDFTextObj_GetFont(textObject);
    const font = fontsByHandle.get(fontHandle) ?? getFont(pdfium, fontHandle);
    fontsByHandle.set(fontHandle, font);
    const { color, isFaint } = getColor(pdfium, textObject, 'fill');
    api.FPDFText_GetMatrix(textPage, charIndex, outputPointer);
    const matrix = readMatrix(pdfium);
    const fontSize = Math.abs(api.FPDFText_GetFontSize(textPage, charIndex)) * Math.hypot(matrix.c, matrix.d);
    const style = {
      fontFamily: font.fontFamily,
      fontSize: fontSize >= MIN_FONT_SIZE ? Math.round(fontSize) : DEFAULT_TEXT_STYLE.fontSize,
      color,
      isBold: font.isBold,
      isItalic: font.isItalic || getShear(matrix) >= MIN_ITALIC_SHEAR,
      isFaint,
      isRotated: isDiagonal(matrix) || getQuarterTurnCount(matrix) !== quarterTurnCount,
    };
    // Spans that share one style object are quicker to compare.
    cached = { textObject, style: cached && isSameStyle(cached.style, style) ? cached.style : style };
    return cached.style;
  };
}
