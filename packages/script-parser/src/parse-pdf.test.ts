import { MAX_OCR_PAGE_COUNT, MAX_PAGE_COUNT, MAX_PDF_BYTE_COUNT } from '@rehearsal-reader/contracts';
import { expect, test } from 'vitest';
import { createPdf } from '../dev/create-pdf';
import { createPage } from '../dev/parse-generated';
import {
  createInflatingPdf,
  createPasswordProtectedPdf,
  createScannedPdf,
  createScreenplayPdf,
} from '../dev/sample-pdfs';
import { SCENE_ELEMENTS, SCENE_ROWS, SCENE_SPEECHES } from '../dev/sample-scene';
import { layOutRows } from '../dev/script-layout';
import { formatLines } from '../dev/script-summary';
import { parsePdf } from './parse-pdf';

const SCENE_TEXTS = layOutRows(SCENE_ROWS);
const FORM_ROWS = ['AUDITION FORM', '', 'NAME: ________', 'PHONE: ________', 'VOCAL RANGE: ________'];

const createBlankPdf = (pageCount) => createPdf(Array.from({ length: pageCount }, () => ({ texts: [] })));
const createEncryptedPdf = () => createPasswordProtectedPdf(SCENE_ELEMENTS, 'open sesame');
const createTruncatedPdf = async () => (await createScreenplayPdf(SCENE_ELEMENTS)).slice(0, 200);

test.each([
  ['is stored sideways', () => createScreenplayPdf(SCENE_ELEMENTS, { isSideways: true })],
  ['is drawn from bottom to top', () => createPdf([{ texts: SCENE_TEXTS.toReversed() }])],
  ['is very tall', () => createScreenplayPdf(SCENE_ELEMENTS, { pageSize: [612, 5000] })],
  ['is printed twice', () => createPdf([{ texts: [...SCENE_TEXTS, ...SCENE_TEXTS] }])],
])('reads a page that %s', async (_, createFile) => {
  expect(formatLines(await parsePdf(await createFile()))).toEqual(SCENE_SPEECHES);
});

test('opens an encrypted file with its password', async () => {
  const script = await parsePdf(await createEncryptedPdf(), { password: 'open sesame' });

  expect(formatLines(script)).toEqual(SCENE_SPEECHES);
});

test('accepts one character with allowSingleCharacter', async () => {
  const script = await parsePdf(await createScreenplayPdf(SCENE_ELEMENTS.slice(0, 1)), { allowSingleCharacter: true });

  expect(formatLines(script)).toEqual(SCENE_SPEECHES.slice(0, 1));
});

test.each([0, 3])('recognizes a scan that is rotated by %i quarter turns', async (quarterTurnCount) => {
  const script = await parsePdf(await createScannedPdf(SCENE_ELEMENTS, quarterTurnCount), { useOcr: true });

  expect(formatLines(script)).toEqual(SCENE_SPEECHES);
});

test('recognizes two scans at the same time', async () => {
  const files = await Promise.all(
    [SCENE_ELEMENTS, SCENE_ELEMENTS.slice(1)].map((elements) => createScannedPdf(elements)),
  );

  const scripts = await Promise.all(files.map((file) => parsePdf(file, { useOcr: true })));

  expect(scripts.map(formatLines)).toEqual([SCENE_SPEECHES, SCENE_SPEECHES.slice(1)]);
});

test.each([
  ['an empty file', 'invalid_pdf', () => new Uint8Array(), {}],
  ['a truncated file', 'invalid_pdf', createTruncatedPdf, {}],
  ['an encrypted file', 'password_required', createEncryptedPdf, {}],
  ['a wrong password', 'password_incorrect', createEncryptedPdf, { password: 'guess' }],
  ['a scan', 'scanned', () => createScannedPdf(SCENE_ELEMENTS), {}],
  ['a text layer of symbols', 'scanned', () => createPdf([createPage(Array(6).fill('!"# $%&( )+,/ ;<>@'))]), {}],
  ['a monologue', 'too_few_characters', () => createScreenplayPdf(SCENE_ELEMENTS.slice(0, 1)), {}],
  ['a form', 'no_dialogue', () => createPdf([createPage(FORM_ROWS)]), {}],
  ['too many bytes', 'too_large', () => new Uint8Array(MAX_PDF_BYTE_COUNT + 1), {}],
  ['too many pages', 'too_large', () => createBlankPdf(MAX_PAGE_COUNT + 1), {}],
  ['too many pages for OCR', 'too_large', () => createBlankPdf(MAX_OCR_PAGE_COUNT + 1), { useOcr: true }],
  ['a stream that inflates to 200 MB', 'too_large', () => createInflatingPdf(200_000_000), {}],
])('refuses %s as %s', async (_, expectedCode, createFile, options) => {
  await expect(parsePdf(await createFile(), options)).rejects.toMatchObject({ code: expectedCode });
});
