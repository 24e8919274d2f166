// Each function reads what the preceding PDFium call wrote at `outputPointer`.
import type { Point } from '../positioned-text';
import { OUTPUT_BYTE_COUNT, type Pdfium } from './pdfium-instance';

export const MAX_POINT_COUNT = OUTPUT_BYTE_COUNT / 8;

export function readFloat({ heap, outputPointer }: Pdfium, index: number): number {
  return heap.HEAPF32[outputPointer / 4 + index] ?? 0;
}

export function readDouble({ heap, outputPointer }: Pdfium, index: number): number {
  return heap.HEAPF64[outputPointer / 8 + index] ?? 0;
}

export function readUnsignedInteger({ heap, outputPointer }: Pdfium, index: number): number {
  return heap.HEAPU32[outputPointer / 4 + index] ?? 0;
}

/** Reads element `index` of an array of FS_POINTF. An FS_RECTF is two such points, at opposite corners. */
export function readPoint(pdfium: Pdfium, index: number): Point {
  return { x: readFloat(pdfium, 2 * index), y: readFloat(pdfium, 2 * index + 1) };
}

/** Returns no points if `pointCount` exceeds the buffer, because PDFium then writes nothing. */
export function readPoints(pdfium: Pdfium, pointCount: number): Point[] {
  if (pointCount > MAX_POINT_COUNT) return [];
  return Array.from({ length: pointCount }, (_, index) => readPoint(pdfium, index));
}

/** `byteCount` includes the terminator. Returns '' if it exceeds the buffer, because PDFium then writes nothing. */
export function readString({ heap, outputPointer }: Pdfium, byteCount: number, encoding: 'utf8' | 'utf16le'): string {
  if (byteCount > OUTPUT_BYTE_COUNT) return '';
  return Buffer.from(heap.HEAPU8.buffer, outputPointer, byteCount).toString(encoding).slice(0, -1);
}
