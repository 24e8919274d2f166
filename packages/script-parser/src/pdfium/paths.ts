import type { Point } from '../positioned-text';
import { transformPoint } from './matrix';
import { readFloat, readPoint, readUnsignedInteger } from './output-parameters';
import { getAreaScale, getObjectMatrix, OBJECT_TYPES, type PageObject } from './page-objects';
import type { Pdfium } from './pdfium-instance';
import { findCenterLine } from './strokes';
import { getColor } from './text-style';

const FPDF_SEGMENT_MOVETO = 2;
// Word processors and browsers draw a line as a filled rectangle up to this thickness, in points.
const MAX_FILLED_LINE_THICKNESS = 4;
const MAX_RECTANGLE_SEGMENT_COUNT = 6;
// A wider stroke, in points, is a highlighter.
export const MAX_PEN_WIDTH = 8;
// A faint path with more segments than an X is the outline of a watermark.
const MAX_CROSS_SEGMENT_COUNT = 4;
// A page with more paths holds artwork or outlined text.
const MAX_PATH_COUNT = 2000;

export function isStrokedPath(pdfium: Pdfium, { handle, type }: PageObject): boolean {
  if (type !== OBJECT_TYPES.path) return false;
  pdfium.api.FPDFPath_GetDrawMode(handle, pdfium.outputPointer, pdfium.outputPointer + 4);
  return readUnsignedInteger(pdfium, 1) !== 0;
}

/** Returns each subpath as a polyline. The control points of a curve approximate it. */
function readSubpaths(pdfium: Pdfium, { handle }: PageObject): Point[][] {
  const { api, outputPointer } = pdfium;
  const matrix = getObjectMatrix(pdfium, handle);
  const subpaths: Point[][] = [];
  const segmentCount = api.FPDFPath_CountSegments(handle);
  for (let index = 0; index < segmentCount; index++) {
    const segment = api.FPDFPath_GetPathSegment(handle, index);
    if (api.FPDFPathSegment_GetType(segment) === FPDF_SEGMENT_MOVETO) subpaths.push([]);
    api.FPDFPathSegment_GetPoint(segment, outputPointer, outputPointer + 4);
    subpaths.at(-1)?.push(transformPoint(matrix, readPoint(pdfium, 0)));
  }
  return subpaths;
}

function readPenLines(pdfium: Pdfium, path: PageObject): Point[][] {
  const { api, outputPointer } = pdfium;
  api.FPDFPageObj_GetStrokeWidth(path.handle, outputPointer);
  const isHighlighter = readFloat(pdfium, 0) * Math.sqrt(getAreaScale(pdfium, path)) > MAX_PEN_WIDTH;
  const isWatermark =
    api.FPDFPath_CountSegments(path.handle) > MAX_CROSS_SEGMENT_COUNT &&
    getColor(pdfium, path.handle, 'stroke').isFaint;
  return isHighlighter || isWatermark ? [] : readSubpaths(pdfium, path);
}

/** Returns the center line of a filled rectangle that is thin enough to be a line. */
function readFilledLines(pdfium: Pdfium, path: PageObject): Point[][] {
  if (pdfium.api.FPDFPath_CountSegments(path.handle) > MAX_RECTANGLE_SEGMENT_COUNT) return [];
  if (getColor(pdfium, path.handle, 'fill').isFaint) return [];
  return readSubpaths(pdfium, path).map((corners) => findCenterLine(corners, MAX_FILLED_LINE_THICKNESS));
}

function mapToPage(point: Point, { formMatrices }: PageObject): Point {
  return formMatrices.reduce((result, matrix) => transformPoint(matrix, result), point);
}

/** Returns the lines that `objects` draw, in page space. */
export function readPathPolylines(pdfium: Pdfium, objects: readonly PageObject[]): Point[][] {
  const paths = objects.filter((object) => object.type === OBJECT_TYPES.path);
  if (paths.length > MAX_PATH_COUNT) return [];
  return paths.flatMap((path) => {
    const polylines = isStrokedPath(pdfium, path) ? readPenLines(pdfium, path) : readFilledLines(pdfium, path);
    return polylines.map((polyline) => polyline.map((point) => mapToPage(point, path)));
  });
}
