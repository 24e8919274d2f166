import { expect, test } from 'vitest';
import { createPage, parseGeneratedPages, parseRows } from '../../dev/parse-generated';
import { formatLines, formatSpeeches } from '../../dev/script-summary';

const TABLE_CELLS = [
  ['A kitchen at dawn, and', 'MOM: Who finished all of'],
  ['an empty cereal box.', 'the cereal?'],
  ['', ''],
  ['The dog looks away.', 'BOY: Ask him.'],
  ['', ''],
  ['SUPER: Now in family size', 'VO: Buy two boxes.'],
];
const TABLE_SPEECHES = ['MOM > Who finished all of the cereal?', 'BOY > Ask him.', 'VO > Buy two boxes.'];

const formatTable = (cells, columnWidth = 30) => cells.map(([left, right]) => left.padEnd(columnWidth) + right);

test('reads the video column of a commercial as stage directions', async () => {
  const script = await parseRows(formatTable([['VIDEO', 'AUDIO'], ['', ''], ...TABLE_CELLS]));

  expect(formatLines(script)).toEqual([
    'VIDEO AUDIO',
    'A kitchen at dawn, and an empty cereal box.',
    TABLE_SPEECHES[0],
    'The dog looks away.',
    TABLE_SPEECHES[1],
    'SUPER: Now in family size',
    TABLE_SPEECHES[2],
  ]);
});

test.each([
  ['other headings', formatTable([['WE SEE', 'WE HEAR'], ...TABLE_CELLS])],
  ['no headings', formatTable(TABLE_CELLS)],
  ['the audio on the left', formatTable([['VIDEO', 'AUDIO'], ...TABLE_CELLS].map((cells) => cells.toReversed()))],
  ['a narrow gutter', formatTable([['VIDEO', 'AUDIO'], ...TABLE_CELLS], 27)],
])('finds the dialogue of a table with %s', async (_, rows) => {
  expect(formatSpeeches(await parseRows(rows))).toEqual(TABLE_SPEECHES);
});

test('continues a table on a page without headings', async () => {
  const rows = formatTable([['VIDEO', 'AUDIO'], ...TABLE_CELLS]);

  const script = await parseGeneratedPages(createPage(rows.slice(0, -1)), createPage(rows.slice(-1)));

  expect(formatSpeeches(script)).toEqual(TABLE_SPEECHES);
});

test('reads the left text column of a page before the right one', async () => {
  const cells = [
    ['Ana: Is it open?', 'Bo: It is stuck.'],
    ['Bo: Not yet.', 'Ana: Try pulling.'],
    ['Ana: Push harder.', 'Bo: That worked.'],
  ];

  const script = await parseRows(formatTable(cells));

  expect(script.lines.map((line) => line.text)).toEqual([
    'Is it open?',
    'Not yet.',
    'Push harder.',
    'It is stuck.',
    'Try pulling.',
    'That worked.',
  ]);
});
