import { ImportError } from '../import-error';
import {
  assertWithinLimit,
  MAX_CHAR_COUNT,
  MAX_OBJECT_COUNT,
  MAX_PAGE_CHAR_COUNT,
  MAX_PAGE_PHRASE_COUNT,
  MAX_PHRASE_COUNT,
} from '../limits';
import type { PositionedPage } from '../positioned-text';
import { mergePhrases } from '../spans/phrases';
import { readAnnotationNotes, readAnnotationPolylines } from './annotations';
import { readAllPages, readDocument, type PdfFile } from './document';
import { getViewport, transformPoint } from './matrix';
import { listPageObjects, measureImageArea, type PageObject } from './page-objects';
import { createSpanReader, detectQuarterTurnCount } from './page-text';
import { readPathPolylines } from './paths';
import type { Pdfium } from './pdfium-instance';
import { convertToStrokes, getDistance } from './strokes';
import { readTokens } from './tokens';
import { readSpacedSpans } from './word-spacing';

// A page with more strokes holds artwork or a ruled form, not casting's marks.
const MAX_STROKE_COUNT = 1000;
// In points. A shorter stroke is part of a letter or of a dotted line.
const MIN_STROKE_LENGTH = 4;

function extractPage(pdfium: Pdfium, page: number, textPage: number, objects: readonly PageObject[]): PositionedPage {
  const quarterTurnCount = detectQuarterTurnCount(pdfium, textPage) ?? pdfium.api.FPDFPage_GetRotation(page);
  const viewport = getViewport(pdfium, page, quarterTurnCount);
  const { width, height, matrix } = viewport;
  const strokes = [...readPathPolylines(pdfium, objects), ...readAnnotationPolylines(pdfium, page)]
    .flatMap((points) => convertToStrokes(points.map((point) => transformPoint(matrix, point))))
    .filter(({ start, end }) => getDistance(start, end) >= MIN_STROKE_LENGTH);
  const spans = readSpacedSpans(readTokens(pdfium, textPage), createSpanReader(pdfium, textPage, viewport));
  return {
    height,
    spans: spans.filter(({ baseline }) => baseline >= 0 && baseline <= height),
    notes: readAnnotationNotes(pdfium, page, matrix),
    strokes: strokes.length <= MAX_STROKE_COUNT ? strokes : [],
    imageCoverage: measureImageArea(pdfium, objects) / (width * height),
  };
}

/** Returns the phrases, notes and strokes of each page. Only one page's single words are in memory at a time. */
export function extractPages(file: PdfFile, maxPageCount: number): Promise<PositionedPage[]> {
  return readDocument(file, (pdfium, document) => {
    const { api } = pdfium;
    const pageCount = api.FPDF_GetPageCount(document);
    if (pageCount === 0) throw new ImportError('invalid_pdf', 'pageCount is 0');
    assertWithinLimit('pageCount', pageCount, maxPageCount);

    let objectCount = 0;
    let charCount = 0;
    let phraseCount = 0;
    return readAllPages(pdfium, document, (page) => {
      const objects = listPageObjects(pdfium, page);
      objectCount += objects.length;
      assertWithinLimit('objectCount', objectCount, MAX_OBJECT_COUNT);

      const textPage = api.FPDFText_LoadPage(page);
      const pageCharCount = api.FPDFText_CountChars(textPage);
      charCount += pageCharCount;
      assertWithinLimit('pageCharCount', pageCharCount, MAX_PAGE_CHAR_COUNT);
      assertWithinLimit('charCount', charCount, MAX_CHAR_COUNT);

      const positionedPage = mergePhrases(extractPage(pdfium, page, textPage, objects));
      api.FPDFText_ClosePage(textPage);
      const pagePhraseCount = positionedPage.spans.length + positionedPage.notes.length;
      phraseCount += pagePhraseCount;
      assertWithinLimit('pagePhraseCount', pagePhraseCount, MAX_PAGE_PHRASE_COUNT);
      assertWithinLimit('phraseCount', phraseCount, MAX_PHRASE_COUNT);
      return positionedPage;
    });
  });
}
