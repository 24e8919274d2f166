import { getHeapStatistics } from 'node:v8';
import { parsedScriptSchema } from '@rehearsal-reader/contracts';
import { ImportError, loadPdfium, parsePdf, parseText } from '@rehearsal-reader/script-parser';
import type { ParseJob, ParseResult } from './parse-job';

const MAX_RETAINED_BYTE_COUNT = 96 * 1024 * 1024;

await loadPdfium();

/** Raises `error` as an uncaught exception. Piscina then rejects the task and starts a new worker. */
function crashWorker(error: unknown): Promise<never> {
  return new Promise(() => {
    setImmediate(() => {
      throw error;
    });
  });
}

export default async function runParseJob({ content, ...options }: ParseJob): Promise<ParseResult> {
  try {
    const script = typeof content === 'string' ? parseText(content, options) : await parsePdf(content, options);
    // Validated here, so that a result that the app would refuse is never counted.
    return { scriptJson: JSON.stringify(parsedScriptSchema.parse(script)) };
  } catch (error) {
    // An unexpected error can leave PDFium's WebAssembly memory corrupt.
    if (!(error instanceof ImportError)) return crashWorker(error);
    // A PDFium instance that has reached its memory limit stays allocated beside its replacement.
    if (error.code === 'too_large' && getHeapStatistics().external_memory > MAX_RETAINED_BYTE_COUNT) {
      return crashWorker(error);
    }
    return { errorCode: error.code, message: error.message };
  }
}
