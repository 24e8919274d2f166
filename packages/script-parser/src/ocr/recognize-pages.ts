import type { PdfFile } from '../pdfium/document';
import { renderPage } from '../pdfium/render-page';
import type { PositionedPage } from '../positioned-text';
import { recognizeBitmap } from './ocr-worker';
import { convertToSpans } from './recognized-spans';

type RecognizedPage = Pick<PositionedPage, 'height' | 'spans'>;

interface Recognition {
  page: RecognizedPage;
  /** Tesseract's mean word confidence, from 0 to 100. */
  confidence: number;
  quarterTurnCount: number;
}

// Upright print scores about 90, and sideways or inverted print about 30.
const MIN_UPRIGHT_CONFIDENCE = 55;
const ORIENTATION_COUNT = 4;

async function recognizeOrientation(file: PdfFile, pageIndex: number, quarterTurnCount: number): Promise<Recognition> {
  const image = await renderPage(file, pageIndex, quarterTurnCount);
  const { lines, confidence } = await recognizeBitmap(image);
  const page = { height: image.height / image.pixelsPerPoint, spans: convertToSpans(lines, image.pixelsPerPoint) };
  return { page, confidence, quarterTurnCount };
}

/** Tries each orientation, starting at `firstQuarterTurnCount`, until one reads as upright. Returns the best. */
async function recognizePage(file: PdfFile, pageIndex: number, firstQuarterTurnCount: number): Promise<Recognition> {
  let bestRecognition = await recognizeOrientation(file, pageIndex, firstQuarterTurnCount);
  for (let offset = 1; offset < ORIENTATION_COUNT && bestRecognition.confidence < MIN_UPRIGHT_CONFIDENCE; offset++) {
    const recognition = await recognizeOrientation(
      file,
      pageIndex,
      (firstQuarterTurnCount + offset) % ORIENTATION_COUNT,
    );
    if (recognition.confidence > bestRecognition.confidence) bestRecognition = recognition;
  }
  return bestRecognition;
}

/** Returns the recognized text of the pages at `pageIndexes`, by page index. */
export async function recognizePages(
  file: PdfFile,
  pageIndexes: readonly number[],
): Promise<Map<number, RecognizedPage>> {
  const pagesByIndex = new Map<number, RecognizedPage>();
  // The pages of one scan usually have the same orientation.
  let quarterTurnCount = 0;
  for (const pageIndex of pageIndexes) {
    const recognition = await recognizePage(file, pageIndex, quarterTurnCount);
    pagesByIndex.set(pageIndex, recognition.page);
    quarterTurnCount = recognition.quarterTurnCount;
  }
  return pagesByIndex;
}
