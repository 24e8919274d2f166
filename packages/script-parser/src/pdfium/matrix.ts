import type { Point } from '../positioned-text';
import { readFloat, readPoint } from './output-parameters';
import type { Pdfium } from './pdfium-instance';

/** An affine transformation, named as in the PDF specification. */
export type Matrix = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f', number>;

export interface Viewport {
  width: number;
  height: number;
  quarterTurnCount: number;
  /** Maps PDF page space to the coordinates of positioned text. */
  matrix: Matrix;
}

export function transformPoint({ a, b, c, d, e, f }: Matrix, { x, y }: Point): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** Reads an FS_MATRIX output parameter. */
export function readMatrix(pdfium: Pdfium): Matrix {
  return {
    a: readFloat(pdfium, 0),
    b: readFloat(pdfium, 1),
    c: readFloat(pdfium, 2),
    d: readFloat(pdfium, 3),
    e: readFloat(pdfium, 4),
    f: readFloat(pdfium, 5),
  };
}

/** Returns the counterclockwise rotation of `matrix` in quarter turns, from -2 to 2. */
export function getRotation({ a, b }: Matrix): number {
  return Math.atan2(b, a) / (Math.PI / 2);
}

/** Returns the cosine of the angle between the transformed axes, which is 0 unless `matrix` shears. */
export function getShear({ a, b, c, d }: Matrix): number {
  return (a * c + b * d) / Math.sqrt((a * a + b * b) * (c * c + d * d));
}

/** Returns the viewport of `page` after `quarterTurnCount` (0 to 3) clockwise quarter turns. */
export function getViewport(pdfium: Pdfium, page: number, quarterTurnCount: number): Viewport {
  pdfium.api.FPDF_GetPageBoundingBox(page, pdfium.outputPointer);
  const { x: left, y: top } = readPoint(pdfium, 0);
  const { x: right, y: bottom } = readPoint(pdfium, 1);
  const uprightViewport = { width: right - left, height: top - bottom, quarterTurnCount };
  const sidewaysViewport = { width: top - bottom, height: right - left, quarterTurnCount };
  switch (quarterTurnCount) {
    case 1:
      return { ...sidewaysViewport, matrix: { a: 0, b: 1, c: 1, d: 0, e: -bottom, f: -left } };
    case 2:
      return { ...uprightViewport, matrix: { a: -1, b: 0, c: 0, d: 1, e: right, f: -bottom } };
    case 3:
      return { ...sidewaysViewport, matrix: { a: 0, b: -1, c: -1, d: 0, e: top, f: right } };
    default:
      return { ...uprightViewport, matrix: { a: 1, b: 0, c: 0, d: -1, e: -left, f: top } };
  }
}
