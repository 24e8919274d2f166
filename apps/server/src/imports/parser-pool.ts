import { PARSE_TIMEOUT_MS } from '@rehearsal-reader/contracts';
import { Piscina } from 'piscina';
import { ApiError, createServerBusyError } from '../http/api-error';
import type { ParseJob, ParseResult } from './parse-job';
import { limitThreadMemory } from './thread-memory-limits';
import { WARM_UP_PDF } from './warm-up-pdf';
import { convertWorkerError, removeErrorMessage } from './worker-errors';

// Time in the queue counts towards PARSE_TIMEOUT_MS, so a longer queue would mostly add timeouts.
const MAX_PENDING_JOBS_PER_WORKER = 8;
// On Linux, requests then take priority over parsing when every core is busy.
const WORKER_NICE_INCREMENT = 5;
const PARSER_WORKER_URL = new URL('./parser-worker.ts', import.meta.url);
// V8 optimizes a function only after many calls, which would make the first imports several times slower.
const WARM_UP_JOBS_PER_WORKER = 30;
const WARM_UP_JOB: ParseJob = { content: WARM_UP_PDF, password: undefined, useOcr: false, allowSingleCharacter: false };

type Workers = Piscina<ParseJob, ParseResult>;

export interface ParserPool {
  /**
   * Resolves to a `ParsedScript` as JSON text, or rejects with an `ApiError`. The bytes of `job.content` move to the
   * worker, so the caller must not read them again. Aborting `signal` dequeues the job or terminates its worker.
   */
  parseScript(job: ParseJob, signal: AbortSignal): Promise<string>;
  close(): Promise<void>;
}

interface ParserPoolOptions {
  workerCount: number;
  workerUrl?: URL;
}

/** A transfer avoids a copy. A small `Buffer` shares its memory with others, and cannot be transferred. */
function getTransferList({ content }: ParseJob): ArrayBuffer[] {
  if (!(content instanceof Uint8Array)) return [];
  const { buffer } = content;
  return buffer instanceof ArrayBuffer && buffer.byteLength === content.byteLength ? [buffer] : [];
}

async function runJob(workers: Workers, job: ParseJob, signal: AbortSignal): Promise<ParseResult> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => {
    timeoutController.abort(new ApiError('parse_timeout', `Parsing exceeded PARSE_TIMEOUT_MS ${PARSE_TIMEOUT_MS}`));
  }, PARSE_TIMEOUT_MS);
  const jobSignal = AbortSignal.any([signal, timeoutController.signal]);
  try {
    return await workers.run(job, { signal: jobSignal, transferList: getTransferList(job) });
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
    await Promise.all(Array.from({ length: workerCount * WARM_UP_JOBS_PER_WORKER }, () => workers.run(WARM_UP_JOB)));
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
      return result.scriptJson;
    },
    close: () => workers.destroy(),
  };
}
