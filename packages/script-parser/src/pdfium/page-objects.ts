import type { Point } from '../positioned-text';
import { sumBy } from '../statistics';
import { readMatrix, transformPoint, type Matrix } from './matrix';
import { readFloat, readPoint, readUnsignedInteger } from './output-parameters';
import type { Pdfium } from './pdfium-instance';
import { findCenterLine } from './strokes';
import { getColor } from './text-style';

export const OBJECT_TYPES = { text: 1, path: 2, image: 3, form: 5 };
const FPDF_SEGMENT_MOVETO = 2;
// Word processors and browsers draw a line as a filled rectangle up to this thickness, in points.
const MAX_FILLED_LINE_THICKNESS = 4;
const MAX_RECTANGLE_SEGMENT_COUNT = 6;
// A wider stroke, in points, is a highlighter.
export const MAX_PEN_WIDTH = 8;
// A faint path with more segments than an X is the outline of a watermark.
const MAX_CROSS_SEGMENT_COUNT = 4;

export interface PageObject {
  handle: number;
  type: number;
  /** The matrices of the enclosing form XObjects, innermost first. */
  formMatrices: Matrix[];
}

export function getObjectMatrix(pdfium: Pdfium, handle: number): Matrix {
  pdfium.api.FPDFPageObj_GetMatrix(handle, pdfium.outputPointer);
  return readMatrix(pdfium);
}

/** Returns the objects of `page`, with each form XObject replaced by its contents. */
export function listPageObjects(pdfium: Pdfium, page: number): PageObject[] {
  const { api } = pdfium;
  const objects: PageObject[] = [];
  const visitObject = (handle: number, formMatrices: Matrix[]): void => {
    const type = api.FPDFPageObj_GetType(handle);
    if (type !== OBJECT_TYPES.form) {
      objects.push({ handle, type, formMatrices });
      return;
    }
    const childMatrices = [getObjectMatrix(pdfium, handle), ...formMatrices];
    const childCount = api.FPDFFormObj_CountObjects(handle);
    for (let index = 0; index < childCount; index++)
      visitObject(api.FPDFFormObj_GetObject(handle, index), childMatrices);
  };
  const objectCount = api.FPDFPage_CountObjects(page);
  for (let index = 0; index < objectCount; index++) visitObject(api.FPDFPage_GetObject(page, index), []);
  return objects;
}

/** Returns the factor by which `object` scales areas from its own space to page space. */
function getAreaScale(pdfium: Pdfium, { handle, formMatrices }: PageObject): number {
  const matrices = [getObjectMatrix(pdfium, handle), ...formMatrices];
  return matrices.reduce((scale, { a, b, c, d }) => scale * Math.abs(a * d - b * c), 1);
}

/** An image fills the unit square of its own space, so its area is its scale. */
export function measureImageArea(pdfium: Pdfium, objects: readonly PageObject[]): number {
  return sumBy(objects, (object) => (object.type === OBJECT_TYPES.image ? getAreaScale(pdfium, object) : 0));
}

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

/** Returns the lines that `objects` draw, in page space. */
export function readPathPolylines(pdfium: Pdfium, objects: readonly PageObject[]): Point[][] {
  return objects
    .filter((object) => object.type === OBJECT_TYPES.path)
    .flatMap((path) => {
      const polylines = isStrokedPath(pdfium, path) ? readPenLines(pdfium, path) : readFilledLines(pdfium, path);
      const mapToPage = (point: Point): Point =>
        path.formMatrices.reduce((result, matrix) => transformPoint(matrix, result), point);
      return polylines.map((polyline) => polyline.map(mapToPage));
    });
}
