import { DEFAULT_TEXT_STYLE, getMiddleY, type Point, type TextSpan } from '../positioned-text';
import { transformPoint, type Matrix } from './matrix';
import { MAX_POINT_COUNT, readFloat, readPoint, readPoints, readString } from './output-parameters';
import { MAX_PEN_WIDTH } from './paths';
import { copyToHeap, OUTPUT_BYTE_COUNT, type Pdfium } from './pdfium-instance';
import { getDistance, getMidpoint } from './strokes';

const SUBTYPES = { stickyNote: 1, freeText: 3, line: 4, polyline: 8, strikeOut: 12, stamp: 13, ink: 15 };
const TEXT_SUBTYPES = [SUBTYPES.stickyNote, SUBTYPES.freeText, SUBTYPES.stamp];
const CONTENTS_KEY = Buffer.from('Contents');

function flatMapAnnotations<Item>({ api }: Pdfium, page: number, read: (annotation: number) => Item[]): Item[] {
  return Array.from({ length: api.FPDFPage_GetAnnotCount(page) }, (_, index) => {
    const annotation = api.FPDFPage_GetAnnot(page, index);
    const items = read(annotation);
    api.FPDFPage_CloseAnnot(annotation);
    return items;
  }).flat();
}

function readContents(pdfium: Pdfium, annotation: number): string {
  const { api, outputPointer } = pdfium;
  const keyPointer = copyToHeap(pdfium, CONTENTS_KEY);
  const byteCount = api.FPDFAnnot_GetStringValue(annotation, keyPointer, outputPointer, OUTPUT_BYTE_COUNT);
  api.free(keyPointer);
  return readString(pdfium, byteCount, 'utf16le');
}

/** Returns the center line of each quadrilateral. Producers order the last two corners either way. */
function readStrikeOutLines(pdfium: Pdfium, annotation: number): Point[][] {
  const { api, outputPointer } = pdfium;
  return Array.from({ length: api.FPDFAnnot_CountAttachmentPoints(annotation) }, (_, index) => {
    api.FPDFAnnot_GetAttachmentPoints(annotation, index, outputPointer);
    const third = readPoint(pdfium, 2);
    const fourth = readPoint(pdfium, 3);
    return readPoints(pdfium, 2).map((corner) =>
      getMidpoint(corner, getDistance(corner, third) < getDistance(corner, fourth) ? third : fourth),
    );
  });
}

/** An annotation declares its line width in either its /Border array or its /BS dictionary. */
function isHighlighterLine(pdfium: Pdfium, annotation: number): boolean {
  const { api, outputPointer } = pdfium;
  const hasBorder = api.FPDFAnnot_GetBorder(annotation, outputPointer, outputPointer + 4, outputPointer + 8) !== 0;
  if (hasBorder && readFloat(pdfium, 2) > MAX_PEN_WIDTH) return true;
  const hasBorderStyle = api.EPDFAnnot_GetBorderStyle(annotation, outputPointer) !== 0;
  return hasBorderStyle && readFloat(pdfium, 0) > MAX_PEN_WIDTH;
}

function readPolylines(pdfium: Pdfium, annotation: number): Point[][] {
  const { api, outputPointer } = pdfium;
  if (isHighlighterLine(pdfium, annotation)) return [];
  switch (api.FPDFAnnot_GetSubtype(annotation)) {
    case SUBTYPES.line:
      return api.FPDFAnnot_GetLine(annotation, outputPointer, outputPointer + 8) ? [readPoints(pdfium, 2)] : [];
    case SUBTYPES.polyline:
      return [readPoints(pdfium, api.FPDFAnnot_GetVertices(annotation, outputPointer, MAX_POINT_COUNT))];
    case SUBTYPES.ink:
      return Array.from({ length: api.FPDFAnnot_GetInkListCount(annotation) }, (_, index) =>
        readPoints(pdfium, api.FPDFAnnot_GetInkListPath(annotation, index, outputPointer, MAX_POINT_COUNT)),
      );
    case SUBTYPES.strikeOut:
      return readStrikeOutLines(pdfium, annotation);
    default:
      return [];
  }
}

/** Returns the lines that the annotations of `page` draw, in page space. */
export function readAnnotationPolylines(pdfium: Pdfium, page: number): Point[][] {
  return flatMapAnnotations(pdfium, page, (annotation) => readPolylines(pdfium, annotation));
}

/** Returns one span per text annotation, centered vertically in its rectangle. */
export function readAnnotationNotes(pdfium: Pdfium, page: number, viewportMatrix: Matrix): TextSpan[] {
  const { api, outputPointer } = pdfium;
  return flatMapAnnotations(pdfium, page, (annotation) => {
    if (!TEXT_SUBTYPES.includes(api.FPDFAnnot_GetSubtype(annotation))) return [];
    api.FPDFAnnot_GetRect(annotation, outputPointer);
    const corner = transformPoint(viewportMatrix, readPoint(pdfium, 0));
    const oppositeCorner = transformPoint(viewportMatrix, readPoint(pdfium, 1));
    const note = {
      text: readContents(pdfium, annotation),
      left: Math.min(corner.x, oppositeCorner.x),
      right: Math.max(corner.x, oppositeCorner.x),
      baseline: getMidpoint(corner, oppositeCorner).y - getMiddleY(0, DEFAULT_TEXT_STYLE.fontSize),
      style: DEFAULT_TEXT_STYLE,
      isStruck: false,
    };
    return [note];
  });
}
