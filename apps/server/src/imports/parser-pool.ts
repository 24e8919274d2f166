import { PARSE_TIMEOUT_MS, type ParsedScript } from '@rehearsal-reader/contracts';
import { Piscina } from 'piscina';
import { ApiError, createServerBusyError } from '../http/api-error';
import type { ParseJob, ParseResult } from './parse-job';
import { limitThreadMemory } from './thread-memory-limits';
import { WARM_UP_PDF } from './warm-up-pdf';

// Time in the queue counts towards PARSE_TIMEOUT_MS, so a longer queue would mostly add timeouts.
const MAX_PENDING_JOBS_PER_WORKER = 8;
// On Linux, requests then take priority over parsing when every core is busy.
const WORKER_NICE_INCREMENT = 5;
const PARSER_WORKER_URL = new URL('./parser-worker.ts', import.meta.url);
const WARM_UP_JOB: ParseJob = { content: WARM_UP_PDF, password: undefined, useOcr: false, allowSingleCharacter: false };
const MEMORY_ERROR_CODES: unknown[] = ['ERR_WORKER_OUT_OF_MEMORY', 'too_large'];

type Workers = Piscina<ParseJob, ParseResult>;

export interface ParserPool {
  /** Rejects with an `ApiError`. Aborting `signal` dequeues the job or terminates its worker. */
  parseScript(job: ParseJob, signal: AbortSignal): Promise<ParsedScript>;
  close(): Promise<void>;
}

interface ParserPoolOptions {
  workerCount: number;
  workerUrl?: URL;
}

/** Keeps the type and the stack frames. A message can quote the script, which must never be logged. */
function removeErrorMessage(error: unknown): Error {
  const redactedError = new Error(error instanceof Error ? error.name : typeof error);
  if (error instanceof Error) {
    const stackFrames = error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
    redactedError.stack = [error.name, ...stackFrames].join('\n');
  }
  return redactedError;
}

function convertWorkerError(error: unknown): ApiError {
  if (error instanceof Error && 'code' in error && MEMORY_ERROR_CODES.includes(error.code)) {
    return new ApiError('too_large', error.message);
  }
  return new ApiError('parse_failed', 'The parser failed unexpectedly', { cause: removeErrorMessage(error) });
}

async function runJob(workers: Workers, job: ParseJob, signal: AbortSignal): Promise<ParseResult> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => {
    timeoutController.abort(new ApiError('parse_timeout', `Parsing exceeded PARSE_TIMEOUT_MS ${PARSE_TIMEOUT_MS}`));
  }, PARSE_TIMEOUT_MS);
  const jobSignal = AbortSignal.any([signal, timeoutController.signal]);
  try {
    return await workers.run(job, { signal: jobSignal });
  } catch (error) {
    jobSignal.throwIfAborted();
    throw convertWorkerError(error);
  } finally {
    clearTimeout(timer);
  }
}

async function startWorkers({ workerCount, workerUrl = PARSER_WORKER_URL }: ParserPoolOptions): Promise<Workers> {
  limitThreadMemory();
  const workers: Workers = new Piscina({
    filename: workerUrl.href,
    execArgv: ['--import', new URL('./register-tsx.js', import.meta.url).href],
    minThreads: workerCount,
    maxThreads: workerCount,
    stricterFIFO: true,
    niceIncrement: WORKER_NICE_INCREMENT,
    // The default blocks an idle worker's event loop, which the OCR thread needs in order to shut down.
    atomics: 'disabled',
  });
  // Piscina replaces a worker that fails between jobs. Without a listener, its `error` event ends the process.
  workers.on('error', (error) => process.emitWarning(removeErrorMessage(error)));
  try {
    // V8 compiles each PDFium function at its first call, which would make the first import several times slower.
    await Promise.all(Array.from({ length: workerCount }, () => workers.run(WARM_UP_JOB)));
    return workers;
  } catch (error) {
    await workers.destroy();
    throw error;
  }
}

/** Resolves when the workers have parsed a page, so a broken installation fails at start. */
export async function startParserPool(options: ParserPoolOptions): Promise<ParserPool> {
  const workers = await startWorkers(options);
  // Piscina's `maxQueue` does not count tasks that have an abort signal.
  const maxPendingJobCount = options.workerCount * MAX_PENDING_JOBS_PER_WORKER;
  let pendingJobCount = 0;

  return {
    async parseScript(job, signal) {
      if (pendingJobCount >= maxPendingJobCount) {
        throw createServerBusyError(`pendingJobCount has reached ${maxPendingJobCount}`);
      }
      pendingJobCount += 1;
      const result = await runJob(workers, job, signal).finally(() => (pendingJobCount -= 1));
      if ('errorCode' in result) throw new ApiError(result.errorCode, result.message);
      return result.script;
    },
    close: () => workers.destroy(),
  };
}
