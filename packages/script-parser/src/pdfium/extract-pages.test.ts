import { expect, test } from 'vitest';
import { createContentStreamPdf } from '../../dev/sample-pdfs';
import { extractPages } from './extract-pages';

async function extractPage(operators) {
  const [page] = await extractPages({ bytes: await createContentStreamPdf(operators), password: '' }, 1);
  return page;
}

test('separates text that one operator draws right and then left', async () => {
  const { spans } = await extractPage('BT /Courier 12 Tf 200 700 Td [(MARA) 9000 (7)] TJ ET');

  expect(spans.map((span) => span.text)).toEqual(['MARA', '7']);
});

test('does not split a word at a space that has no width', async () => {
  const { spans } = await extractPage('BT /Courier 12 Tf -7.2 Tw 200 700 Td (hav e) Tj ET');

  expect(spans.map((span) => span.text)).toEqual(['have']);
});

test('separates words whose spaces are drawn as character spacing', async () => {
  const { spans } = await extractPage('BT /Courier 12 Tf 200 700 Td (i) Tj 4 Tc (saf) Tj 0 Tc 36.8 0 Td (orm) Tj ET');

  expect(spans.map((span) => span.text)).toEqual(['is a form']);
});

test('separates words at a space that is stretched to a column gap', async () => {
  const { spans } = await extractPage('BT /Courier 12 Tf 200 700 Td [(OLD TOM ) -9000 (DEV)] TJ ET');

  expect(spans.map((span) => span.text.trim())).toEqual(['OLD TOM', 'DEV']);
});

test('reads sheared text as italic', async () => {
  const { spans } = await extractPage('BT /Courier 12 Tf 1 0 0.25 1 200 700 Tm (She leaves.) Tj ET');

  expect(spans[0].style.isItalic).toBe(true);
});

test('reads a thin filled rectangle as a stroke', async () => {
  const { strokes } = await extractPage('100 691 200 2 re f');

  expect(strokes).toEqual([{ start: { x: 100, y: 100 }, end: { x: 300, y: 100 } }]);
});

test('does not read the line of a highlighter as a stroke', async () => {
  const { strokes } = await extractPage('12 w 1 1 0 RG 100 700 m 300 700 l S');

  expect(strokes).toEqual([]);
});

test('refuses a page with more characters than any script has', async () => {
  const operators = `BT /Courier 1 Tf 2 TL 10 780 Td ${`(${'word '.repeat(60)})' `.repeat(200)} ET`;

  await expect(extractPage(operators)).rejects.toMatchObject({ code: 'too_large' });
});
