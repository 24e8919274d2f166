import { once } from 'node:events';
import { MAX_TEXT_BYTE_COUNT, PARSE_TIMEOUT_MS } from '@rehearsal-reader/contracts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { importText, SCENE_TEXT } from '../../test/imports';
import { startTestParserPool } from '../../test/parser-pool';
import { installFakeTimeouts } from '../../test/system-time';
import { countOutcomes, getOutcome, signInByEmail } from '../../test/test-client';
import { createTestServer, listenOnLoopback } from '../../test/test-server';
import { WARM_UP_PDF } from './warm-up-pdf';

const WORKER_COUNT = 2;
const MAX_PENDING_JOB_COUNT = 16;

const workerUrl = new URL('../../test/faulty-parser-worker.js', import.meta.url);
const parserPool = await startTestParserPool(WORKER_COUNT, workerUrl);

const createImportClient = async () => signInByEmail(await createTestServer({ parserPool }));

/** Call it before starting the job: a channel receives only the messages that are posted after it opens. */
async function waitForHang() {
  const channel = new BroadcastChannel('parser-hang');
  await once(channel, 'message');
  channel.close();
}

/** Returns a function that aborts the jobs. */
function startHangingJobs(jobCount) {
  const controller = new AbortController();
  const jobs = Array.from({ length: jobCount }, () => parserPool.parseScript({ content: 'HANG' }, controller.signal));
  return () => {
    controller.abort();
    return Promise.allSettled(jobs);
  };
}

test.each([
  ['EXIT', '500 parse_failed'],
  ['THROW', '500 parse_failed'],
  ['FILL_HEAP', '413 too_large'],
  ['FILL_WASM_MEMORY', '500 parse_failed'],
])('answers the fault %s with %s, and counts only the next import', async (fault, expectedOutcome) => {
  const client = await createImportClient();

  expect(getOutcome(await importText(client, fault))).toBe(expectedOutcome);
  expect((await importText(client)).json().freeImportsUsed).toBe(1);
});

test('replaces a worker that retains memory after refusing an oversized input', async () => {
  const client = await createImportClient();
  const text = 'RETAIN_WASM_MEMORY '.padEnd(MAX_TEXT_BYTE_COUNT + 1, 'a');

  const outcomeCounts = await countOutcomes(WORKER_COUNT + 1, () => importText(client, text));

  expect(outcomeCounts).toEqual({ '413 too_large': WORKER_COUNT + 1 });
});

test('moves the bytes of a PDF to the worker without a copy', async () => {
  const content = WARM_UP_PDF.slice();

  await parserPool.parseScript({ content }, new AbortController().signal);

  expect(content.byteLength).toBe(0);
});

test('reports an unexpected error of the real parser as parse_failed', async () => {
  const job = parserPool.parseScript({ content: null }, new AbortController().signal);

  await expect(job).rejects.toMatchObject({ code: 'parse_failed' });
});

test('logs the type of a parser error without the script, file name or password', async () => {
  const client = await createImportClient();

  await importText(client, `THROW ${SCENE_TEXT}`, { 'x-pdf-password': 'swordfish' });

  expect(client.server.logLines.join('')).toContain('SyntaxError');
  expect(client.server.logLines.join('')).not.toMatch(/MARA|kept the key|confidential-pilot|swordfish/);
});

test('times out a hung parse and does not count it', async () => {
  const client = await createImportClient();
  installFakeTimeouts();
  const hangPromise = waitForHang();
  const responsePromise = importText(client, 'HANG');
  await hangPromise;

  vi.advanceTimersByTime(PARSE_TIMEOUT_MS);

  expect(getOutcome(await responsePromise)).toBe('504 parse_timeout');
  expect((await importText(client)).json().freeImportsUsed).toBe(1);
});

test('aborts the parse of a client that disconnects and does not count it', async () => {
  const client = await createImportClient();
  const serverUrl = await listenOnLoopback(client.server);
  const controller = new AbortController();

  await Promise.allSettled([
    waitForHang().then(() => controller.abort()),
    fetch(`${serverUrl}/imports`, {
      method: 'POST',
      headers: { authorization: `Bearer ${client.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ text: 'HANG', fileName: 'sides.txt' }),
      signal: controller.signal,
    }),
  ]);

  await expect.poll(() => client.server.logLines.join('')).toContain('"route":"/imports","status":400');
  expect((await importText(client)).json().freeImportsUsed).toBe(1);
});

test('parses on the other worker while one hangs', async () => {
  const client = await createImportClient();
  const hangPromise = waitForHang();
  onTestFinished(startHangingJobs(1));
  await hangPromise;

  expect(getOutcome(await importText(client))).toBe('200');
});

test('answers server_busy when the queue is full', async () => {
  const client = await createImportClient();
  onTestFinished(startHangingJobs(MAX_PENDING_JOB_COUNT));

  const response = await importText(client);

  expect(getOutcome(response)).toBe('503 server_busy');
  expect(response.headers['retry-after']).toBe('5');
});

test('recovers after every worker has hung with a full queue', async () => {
  const hangPromise = waitForHang();
  const abortJobs = startHangingJobs(MAX_PENDING_JOB_COUNT);
  await hangPromise;

  await abortJobs();

  expect(getOutcome(await importText(await createImportClient()))).toBe('200');
});
