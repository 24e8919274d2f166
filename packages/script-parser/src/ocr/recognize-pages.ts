import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import type { PdfFile } from '../pdfium/document';
import { renderPage, type GrayscaleImage } from '../pdfium/render-page';
import type { PositionedPage } from '../positioned-text';
import { convertToSpans } from './recognized-spans';

export type RecognizedPage = Pick<PositionedPage, 'height' | 'spans'>;

interface Recognition {
  page: RecognizedPage;
  /** Tesseract's mean word confidence, from 0 to 100. */
  confidence: number;
  quarterTurnCount: number;
}

// Upright print scores about 90, and sideways or inverted print about 30.
const MIN_UPRIGHT_CONFIDENCE = 55;

async function createOcrWorker(): Promise<Tesseract.Worker> {
  const dataDirectory = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  // Without langPath, tesseract.js downloads the language data; without cacheMethod, it writes the data to disk.
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: join(dataDirectory, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    tessedit_do_invert: '0',
    user_defined_dpi: '200',
  });
  return worker;
}

function encodePgm({ width, height, pixels }: GrayscaleImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** Tries each orientation, starting at `firstQuarterTurnCount`, until one reads as upright. Returns the best. */
async function recognizePage(
  worker: Tesseract.Worker,
  file: PdfFile,
  pageIndex: number,
  firstQuarterTurnCount: number,
): Promise<Recognition> {
  const recognizeOrientation = async (quarterTurnCount: number): Promise<Recognition> => {
    const image = await renderPage(file, pageIndex, quarterTurnCount);
    const { data } = await worker.recognize(encodePgm(image), {}, { blocks: true, text: false });
    const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
    const page = { height: image.height / image.pixelsPerPoint, spans: convertToSpans(lines, image.pixelsPerPoint) };
    return { page, confidence: data.confidence, quarterTurnCount };
  };

  let best = await recognizeOrientation(firstQuarterTurnCount);
  for (let offset = 1; offset < 4 && best.confidence < MIN_UPRIGHT_CONFIDENCE; offset++) {
    const recognition = await recognizeOrientation((firstQuarterTurnCount + offset) % 4);
    if (recognition.confidence > best.confidence) best = recognition;
  }
  return best;
}

/** Returns the recognized text of the pages at `pageIndexes`, by page index. */
export async function recognizePages(
  file: PdfFile,
  pageIndexes: readonly number[],
): Promise<Map<number, RecognizedPage>> {
  const worker = await createOcrWorker();
  try {
    const pagesByIndex = new Map<number, RecognizedPage>();
    let quarterTurnCount = 0;
    for (const pageIndex of pageIndexes) {
      const recognition = await recognizePage(worker, file, pageIndex, quarterTurnCount);
      pagesByIndex.set(pageIndex, recognition.page);
      quarterTurnCount = recognition.quarterTurnCount;
    }
    return pagesByIndex;
  } finally {
    await worker.terminate();
  }
}
