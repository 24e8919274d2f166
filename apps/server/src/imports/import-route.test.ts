import { MAX_PDF_BYTE_COUNT, MAX_TEXT_BYTE_COUNT } from '@rehearsal-reader/contracts';
import { createPasswordProtectedPdf, createScannedPdf, createScreenplayPdf } from '@rehearsal-reader/script-parser/dev';
import { expect, test } from 'vitest';
import { importPdf, importText, SCENE_LINES, SCENE_TEXT } from '../../test/imports';
import { startTestParserPool } from '../../test/parser-pool';
import { getOutcome, sendRequest, signInByEmail } from '../../test/test-client';
import { createTestServer } from '../../test/test-server';

const parserPool = await startTestParserPool();

const createImportClient = async () => signInByEmail(await createTestServer({ parserPool }));

test('attributes the lines of a screenplay PDF', async () => {
  const response = await importPdf(await createImportClient(), await createScreenplayPdf(SCENE_LINES));

  expect(response.json()).toMatchObject({ characters: ['MARA', 'DEV'], lines: SCENE_LINES, freeImportsUsed: 1 });
});

test('attributes the lines of pasted text', async () => {
  expect((await importText(await createImportClient())).json().lines).toMatchObject(SCENE_LINES);
});

test.each([
  [{}, '422 password_required'],
  [{ 'x-pdf-password': 'wrong' }, '422 password_incorrect'],
  [{ 'x-pdf-password': '100%' }, '400 invalid_request'],
  [{ 'x-pdf-password': '100%25%20secret' }, '200'],
])('answers a locked PDF and the headers %j with %s', async (headers, expectedOutcome) => {
  const pdfBytes = await createPasswordProtectedPdf(SCENE_LINES, '100% secret');

  expect(getOutcome(await importPdf(await createImportClient(), pdfBytes, { headers }))).toBe(expectedOutcome);
});

test.each([
  ['', '422 too_few_characters'],
  ['allowSingleCharacter=true', '200'],
])('answers a monologue and the query %j with %s', async (query, expectedOutcome) => {
  const pdfBytes = await createScreenplayPdf(SCENE_LINES.filter(({ character }) => character === 'MARA'));

  expect(getOutcome(await importPdf(await createImportClient(), pdfBytes, { query }))).toBe(expectedOutcome);
});

test.each([
  ['useOcr=false', '422 scanned'],
  ['useOcr=true', '200'],
])('answers a scan and the query %j with %s', async (query, expectedOutcome) => {
  const pdfBytes = await createScannedPdf(SCENE_LINES);

  expect(getOutcome(await importPdf(await createImportClient(), pdfBytes, { query }))).toBe(expectedOutcome);
});

test.each([
  [0, '422 invalid_pdf'],
  [MAX_PDF_BYTE_COUNT, '422 invalid_pdf'],
  [MAX_PDF_BYTE_COUNT + 1, '413 too_large'],
])('answers %i zero bytes with %s', async (byteCount, expectedOutcome) => {
  expect(getOutcome(await importPdf(await createImportClient(), new Uint8Array(byteCount)))).toBe(expectedOutcome);
});

test('refuses text above the limit', async () => {
  const response = await importText(await createImportClient(), 'a'.repeat(MAX_TEXT_BYTE_COUNT + 1));

  expect(getOutcome(response)).toBe('413 too_large');
});

test('labels the script as JSON', async () => {
  const response = await importText(await createImportClient());

  expect(response.headers['content-type']).toBe('application/json; charset=utf-8');
});

test('names the expected fields when one is missing', async () => {
  const response = await sendRequest(await createImportClient(), 'POST /imports', { text: SCENE_TEXT });

  expect(response.json().error.message).toContain('text and fileName');
});
