import { expect, test } from 'vitest';
import { createPage, parseGeneratedPages, parseRows } from '../../dev/parse-generated';
import { SCENE_ROWS, SCENE_SPEECHES } from '../../dev/sample-scene';
import { getRowY } from '../../dev/script-layout';
import { formatLines } from '../../dev/script-summary';

const LIGHT_GRAY = [0.75, 0.75, 0.75];
const STAMP = { text: 'Actor 4471', x: 150, y: getRowY(7), font: 'Helvetica', fontSize: 48 };

test.each([
  ['diagonal', [{ ...STAMP, angleDegrees: 30 }]],
  ['translucent', [{ ...STAMP, opacity: 0.2 }]],
  ['black and oversized', [STAMP]],
  ['tiled', [1, 4, 20].map((rowIndex) => ({ ...STAMP, y: getRowY(rowIndex), fontSize: 9, color: LIGHT_GRAY }))],
])('removes a watermark that is %s', async (_, texts) => {
  expect(formatLines(await parseRows(SCENE_ROWS, { texts }))).toEqual(SCENE_SPEECHES);
});

test('removes a stamp also from a page where it covers no text', async () => {
  const pages = [SCENE_ROWS, ['She leaves.']].map((rows) => createPage(rows, { texts: [STAMP] }));

  expect(formatLines(await parseGeneratedPages(...pages))).toEqual([...SCENE_SPEECHES, 'She leaves.']);
});

test('keeps script text that is printed in gray', async () => {
  const texts = [{ text: 'She leaves.', x: 108, y: getRowY(15), color: LIGHT_GRAY }];

  expect(formatLines(await parseRows(SCENE_ROWS, { texts }))).toEqual([...SCENE_SPEECHES, 'She leaves.']);
});
