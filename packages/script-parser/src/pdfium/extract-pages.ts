import { assertWithinLimit, ImportError } from '../import-error';
import type { PositionedPage } from '../positioned-text';
import { readAnnotationNotes, readAnnotationPolylines } from './annotations';
import { readDocument, readPage, type PdfFile } from './document';
import { getViewport, transformPoint } from './matrix';
import { listPageObjects, measureImageArea, readPathPolylines } from './page-objects';
import { detectQuarterTurnCount, readSpans } from './page-text';
import type { Pdfium } from './pdfium-instance';
import { convertToStrokes } from './strokes';

// 300 pages of dense type. It bounds the memory that a small file with highly compressed text can claim.
const MAX_CHAR_COUNT = 1_500_000;

function extractPage(pdfium: Pdfium, page: number, textPage: number): PositionedPage {
  const quarterTurnCount = detectQuarterTurnCount(pdfium, textPage) ?? pdfium.api.FPDFPage_GetRotation(page);
  const { width, height, matrix } = getViewport(pdfium, page, quarterTurnCount);
  const objects = listPageObjects(pdfium, page);
  const polylines = [...readPathPolylines(pdfium, objects), ...readAnnotationPolylines(pdfium, page)];
  return {
    height,
    spans: readSpans(pdfium, page, textPage, quarterTurnCount),
    notes: readAnnotationNotes(pdfium, page, matrix),
    strokes: polylines.flatMap((points) => convertToStrokes(points.map((point) => transformPoint(matrix, point)))),
    imageCoverage: measureImageArea(pdfium, objects) / (width * height),
  };
}

/** Extracts each page and passes it to `transformPage` at once, so that only one page's words are in memory. */
export function extractPages(
  file: PdfFile,
  maxPageCount: number,
  transformPage: (page: PositionedPage) => PositionedPage,
): Promise<PositionedPage[]> {
  return readDocument(file, (pdfium, document) => {
    const { api } = pdfium;
    const pageCount = api.FPDF_GetPageCount(document);
    if (pageCount === 0) throw new ImportError('invalid_pdf', 'pageCount is 0');
    assertWithinLimit('pageCount', pageCount, maxPageCount);

    let charCount = 0;
    return Array.from({ length: pageCount }, (_, pageIndex) =>
      readPage(pdfium, document, pageIndex, (page) => {
        const textPage = api.FPDFText_LoadPage(page);
        charCount += api.FPDFText_CountChars(textPage);
        assertWithinLimit('charCount', charCount, MAX_CHAR_COUNT);
        const positionedPage = extractPage(pdfium, page, textPage);
        api.FPDFText_ClosePage(textPage);
        return transformPage(positionedPage);
      }),
    );
  });
}
