import { MAX_PDF_BYTE_COUNT } from '@rehearsal-reader/contracts';
import { expect, onTestFinished, test, vi } from 'vitest';
import { importPdf } from '../../test/imports';
import { countOutcomes, getOutcome, signInByEmail } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';
import { ApiError } from '../http/api-error';

const UPLOAD_COUNT = 8;
const REFUSAL = new ApiError('invalid_pdf', 'The file is not a PDF');

/** Fills the limit with uploads whose parse is pending. */
async function fillUploadMemory() {
  const rejectCallbacks = [];
  const parseScript = vi.fn(() => new Promise((_resolve, reject) => rejectCallbacks.push(reject)));
  const client = await signInByEmail(await createTestServer({ parserPool: { parseScript } }));
  const pdfBytes = new Uint8Array(MAX_PDF_BYTE_COUNT);
  const pendingUploads = countOutcomes(UPLOAD_COUNT, () => importPdf(client, pdfBytes));
  await expect.poll(() => rejectCallbacks.length).toBe(UPLOAD_COUNT);
  parseScript.mockRejectedValue(REFUSAL);

  async function finishUploads() {
    for (const reject of rejectCallbacks) reject(REFUSAL);
    await pendingUploads;
  }
  return { client, finishUploads };
}

test('refuses an upload while other uploads fill the limit', async () => {
  const { client, finishUploads } = await fillUploadMemory();
  onTestFinished(finishUploads);

  expect(getOutcome(await importPdf(client, new Uint8Array(1)))).toBe('503 server_busy');
});

test('parses an upload after the uploads that filled the limit have finished', async () => {
  const { client, finishUploads } = await fillUploadMemory();

  await finishUploads();

  expect(getOutcome(await importPdf(client, new Uint8Array(1)))).toBe('422 invalid_pdf');
});
