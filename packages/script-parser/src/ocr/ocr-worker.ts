import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Worker as Thread } from 'node:worker_threads';
import Tesseract from 'tesseract.js';
import type { GrayscaleImage } from '../pdfium/render-page';

/** tesseract.js returns its thread as `worker`, but does not declare the property. */
type OcrWorker = Tesseract.Worker & { worker: Thread };
type Bitmap = Pick<GrayscaleImage, 'width' | 'height' | 'pixels'>;

// Starting a worker and optimizing its code adds over half to the time of a page. An idle one holds about 130 MB.
const IDLE_TIMEOUT_MS = 5 * 60_000;
const BLANK_BITMAP: Bitmap = { width: 1, height: 1, pixels: Uint8Array.of(0xff) };

const idleTimersByWorker = new Map<OcrWorker, NodeJS.Timeout>();

async function createWorker(): Promise<OcrWorker> {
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
  return worker as OcrWorker;
}

async function acquireWorker(): Promise<OcrWorker> {
  const [idleWorker] = idleTimersByWorker.keys();
  if (!idleWorker) return createWorker();
  clearTimeout(idleTimersByWorker.get(idleWorker));
  idleTimersByWorker.delete(idleWorker);
  idleWorker.worker.ref();
  return idleWorker;
}

/** Keeps `ocrWorker` for `IDLE_TIMEOUT_MS`, without keeping the process alive. */
function releaseWorker(ocrWorker: OcrWorker): void {
  const timer = setTimeout(() => {
    idleTimersByWorker.delete(ocrWorker);
    void ocrWorker.terminate();
  }, IDLE_TIMEOUT_MS);
  idleTimersByWorker.set(ocrWorker, timer.unref());
  ocrWorker.worker.unref();
}

/** Encodes a bitmap as a portable graymap, the simplest format that Tesseract reads. */
function encodePgm({ width, height, pixels }: Bitmap): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** Returns the rows of text in `bitmap`, and their mean word confidence from 0 to 100. */
export async function recognizeBitmap(bitmap: Bitmap): Promise<{ lines: Tesseract.Line[]; confidence: number }> {
  const worker = await acquireWorker();
  try {
    const { data } = await worker.recognize(encodePgm(bitmap), {}, { blocks: true, text: false });
    // A worker holds its last image and text, and the server must keep no script.
    await worker.recognize(encodePgm(BLANK_BITMAP), {}, { text: false });
    releaseWorker(worker);
    const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
    return { lines, confidence: data.confidence };
  } catch (error) {
    await worker.terminate();
    throw error;
  }
}
