import { ApiError } from '../http/api-error';

// Node's code for a full heap, and the code with which a worker ends itself after filling its WebAssembly memory.
const MEMORY_ERROR_CODES: unknown[] = ['ERR_WORKER_OUT_OF_MEMORY', 'too_large'];

/** Keeps the type and the stack frames. A message can quote the script, which must never be logged. */
export function removeErrorMessage(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(typeof error);
  const stackFrames = error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...stackFrames].join('\n');
  return redactedError;
}

export function convertWorkerError(error: unknown): ApiError {
  if (error instanceof Error && 'code' in error && MEMORY_ERROR_CODES.includes(error.code)) {
    return new ApiError('too_large', error.message);
  }
  return new ApiError('parse_failed', 'The parser failed unexpectedly', { cause: removeErrorMessage(error) });
}
