import { parsedScriptSchema } from '@rehearsal-reader/contracts';
import { ImportError, loadPdfium, parsePdf, parseText } from '@rehearsal-reader/script-parser';
import type { ParseJob, ParseResult } from './parse-job';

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
    // Validated here, so that a result that the route cannot serialize is never counted.
    return { script: parsedScriptSchema.parse(script) };
  } catch (error) {
    if (error instanceof ImportError) return { errorCode: error.code, message: error.message };
    // An unexpected error can leave PDFium's WebAssembly memory corrupt.
    return crashWorker(error);
  }
}
