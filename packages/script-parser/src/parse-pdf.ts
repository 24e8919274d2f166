import { MAX_OCR_PAGE_COUNT, MAX_PAGE_COUNT, MAX_PDF_BYTE_COUNT, type ParsedScript } from '@rehearsal-reader/contracts';
import { ImportError } from './import-error';
import { assertWithinLimit } from './limits';
import { recognizePages } from './ocr/recognize-pages';
import { findUnreadablePageIndexes } from './ocr/unreadable-pages';
import { parsePages } from './parse-pages';
import type { ParseTextOptions } from './parse-text';
import { extractPages } from './pdfium/extract-pages';
import { DEFAULT_TEXT_STYLE, type PositionedPage } from './positioned-text';
import { mergePhrases } from './spans/phrases';

interface ParsePdfOptions extends ParseTextOptions {
  password?: string;
  /** Recognize the text of pages that have no readable text layer. */
  useOcr?: boolean;
}

/** An image on the first page is a cover. In a document too long for OCR, a few images are illustrations. */
function requiresOcr(unreadablePageIndexes: readonly number[], pageCount: number): boolean {
  if (unreadablePageIndexes.length > pageCount / 2) return true;
  return pageCount <= MAX_OCR_PAGE_COUNT && unreadablePageIndexes.some((pageIndex) => pageIndex > 0);
}

/** Replaces the text of `page` with a stage direction that tells the actor about the gap. */
function markAsUnread(page: PositionedPage, pageIndex: number): PositionedPage {
  const text = `[Page ${pageIndex + 1} is a picture, so it wasn't read.]`;
  return {
    ...page,
    spans: [],
    notes: [{ text, left: 0, right: 0, baseline: 0, style: DEFAULT_TEXT_STYLE, isStruck: false }],
  };
}

/** Parses a PDF in memory. Rejects with an `ImportError` if it is refused. */
export async function parsePdf(
  pdfBytes: Uint8Array,
  { password = '', useOcr = false, allowSingleCharacter = false }: ParsePdfOptions = {},
): Promise<ParsedScript> {
  assertWithinLimit('pdfByteCount', pdfBytes.length, MAX_PDF_BYTE_COUNT);
  const file = { bytes: pdfBytes, password };
  const pages = await extractPages(file, useOcr ? MAX_OCR_PAGE_COUNT : MAX_PAGE_COUNT);
  const unreadablePageIndexes = findUnreadablePageIndexes(pages);

  if (useOcr && unreadablePageIndexes.length > 0) {
    const recognizedPages = await recognizePages(file, unreadablePageIndexes);
    const mergedPages = pages.map((page, pageIndex) => mergePhrases({ ...page, ...recognizedPages.get(pageIndex) }));
    return parsePages(mergedPages, { allowSingleCharacter, isRecognized: true });
  }
  if (requiresOcr(unreadablePageIndexes, pages.length)) {
    throw new ImportError(
      'scanned',
      `${unreadablePageIndexes.length} of pageCount ${pages.length} have no readable text and options.useOcr is false`,
    );
  }
  const readablePages = pages.map((page, pageIndex) =>
    unreadablePageIndexes.includes(pageIndex) ? markAsUnread(page, pageIndex) : page,
  );
  return parsePages(readablePages, { allowSingleCharacter, isRecognized: false });
}
