import { expect, test } from 'vitest';
import { createPage, parseGeneratedPages, parseRows } from '../../dev/parse-generated';
import { SCENE_ROWS, SCENE_SPEECHES } from '../../dev/sample-scene';
import { formatLines } from '../../dev/script-summary';

function createNumberedPage(rows, pageIndex) {
  const texts = [
    { text: 'THE KEY - Blue Draft', x: 108, y: 40 },
    { text: `${pageIndex + 1}.`, x: 520, y: 40 },
    { text: 'Property of the studio', x: 108, y: 760 },
  ];
  return createPage(rows, { texts });
}

test('removes headers, footers and page numbers', async () => {
  const pages = [SCENE_ROWS.slice(0, 9), SCENE_ROWS.slice(9)].map(createNumberedPage);

  expect(formatLines(await parseGeneratedPages(...pages))).toEqual(SCENE_SPEECHES);
});

test('joins a speech across (MORE) and CONTINUED', async () => {
  const pages = [
    [...SCENE_ROWS, '                    DEV', '          I moved it when', '                    (MORE)'],
    ['CONTINUED:', '', "                    DEV (CONT'D)", '          the frost came.'],
  ].map(createNumberedPage);

  expect(formatLines(await parseGeneratedPages(...pages))).toEqual([
    ...SCENE_SPEECHES,
    'DEV > I moved it when the frost came.',
  ]);
});

test('keeps a first row whose speech looks like a page number', async () => {
  const script = await parseRows(['DEV:      42.', 'MARA:     That many?', 'DEV:      At least.']);

  expect(formatLines(script)).toEqual(['DEV > 42.', 'MARA > That many?', 'DEV > At least.']);
});

test('keeps a first row that ends with a line number', async () => {
  const script = await parseRows(['DEV: The key is lost.             105', 'MARA: Then look for it.']);

  expect(formatLines(script)).toEqual(['DEV > The key is lost.', 'MARA > Then look for it.']);
});

test('removes the scene numbers beside a heading', async () => {
  const script = await parseRows(['12A   INT. GARAGE - NIGHT                    12A', '', ...SCENE_ROWS]);

  expect(formatLines(script)).toEqual(['INT. GARAGE - NIGHT', ...SCENE_SPEECHES]);
});

test('removes revision asterisks', async () => {
  const script = await parseRows(SCENE_ROWS.map((row) => `${row.padEnd(60)}*`));

  expect(formatLines(script)).toEqual(SCENE_SPEECHES);
});
