import { readDocument, readPage, type PdfFile } from './document';
import { getObjectMatrix, listPageObjects, OBJECT_TYPES, type PageObject } from './page-objects';
import { isStrokedPath } from './paths';
import type { Pdfium } from './pdfium-instance';
import { getColor, isDiagonal } from './text-style';

export interface GrayscaleImage {
  width: number;
  height: number;
  /** One byte per pixel, row by row. */
  pixels: Uint8Array;
  pixelsPerPoint: number;
}

// 200 dpi on US Letter. A fixed pixel size bounds time and memory whatever page size the file declares.
const LONG_SIDE_PIXEL_COUNT = 2200;
const FPDF_BITMAP_GRAY = 1;
const OPAQUE_WHITE = 0xffffffff;

/** Returns whether `object` is a watermark or a drawn line, which would corrupt the recognized text under it. */
function isOverlay(pdfium: Pdfium, object: PageObject): boolean {
  if (object.type !== OBJECT_TYPES.text) return isStrokedPath(pdfium, object);
  const matrices = [getObjectMatrix(pdfium, object.handle), ...object.formMatrices];
  return matrices.some(isDiagonal) || getColor(pdfium, object.handle, 'fill').isFaint;
}

function renderBitmap({ api, heap }: Pdfium, page: number, quarterTurnCount: number): GrayscaleImage {
  const pageSize = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
  if (quarterTurnCount % 2 === 1) pageSize.reverse();
  const pixelsPerPoint = LONG_SIDE_PIXEL_COUNT / Math.max(...pageSize);
  const [width = 1, height = 1] = pageSize.map((length) => Math.ceil(length * pixelsPerPoint));

  const pixelPointer = api.malloc(width * height);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, pixelPointer, width);
  api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, quarterTurnCount, 0);
  const pixels = heap.HEAPU8.slice(pixelPointer, pixelPointer + width * height);
  api.FPDFBitmap_Destroy(bitmap);
  api.free(pixelPointer);
  return { width, height, pixels, pixelsPerPoint };
}

/** Renders a page without its annotations and overlays, after `quarterTurnCount` clockwise quarter turns. */
export function renderPage(file: PdfFile, pageIndex: number, quarterTurnCount: number): Promise<GrayscaleImage> {
  return readDocument(file, (pdfium, document) =>
    readPage(pdfium, document, pageIndex, (page) => {
      for (const object of listPageObjects(pdfium, page)) {
        if (isOverlay(pdfium, object)) pdfium.api.FPDFPageObj_SetIsActive(object.handle, 0);
      }
      return renderBitmap(pdfium, page, quarterTurnCount);
    }),
  );
}
