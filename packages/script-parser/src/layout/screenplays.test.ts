import { expect, test } from 'vitest';
import { createPage, parseGeneratedPages, parseRows } from '../../dev/parse-generated';
import { SCENE_ROWS, SCENE_SPEECHES } from '../../dev/sample-scene';
import { formatLines, formatSpeeches } from '../../dev/script-summary';

test.each([
  ['a scene heading', 'INT. GARAGE - NIGHT'],
  ['action', 'MARA waits by the car.'],
  ['a transition', '                                              CUT TO:'],
])('reads %s as a stage direction', async (_, row) => {
  expect(formatLines(await parseRows([...SCENE_ROWS, row]))).toEqual([...SCENE_SPEECHES, row.trim()]);
});

test('splits a speech at a parenthetical', async () => {
  const speechRows = ['                    DEV', '          It was.', '               (turning)', '          Why?'];

  const script = await parseRows([...SCENE_ROWS, ...speechRows]);

  expect(formatLines(script).slice(-3)).toEqual(['DEV > It was.', '(turning)', 'DEV > Why?']);
});

test('removes the extensions of a label', async () => {
  const script = await parseRows([...SCENE_ROWS, "                    DEV (O.S.) (CONT'D)", '          It was.']);

  expect(formatLines(script)).toEqual([...SCENE_SPEECHES, 'DEV > It was.']);
});

test('does not take action in capitals for a speaker label', async () => {
  const script = await parseRows([...SCENE_ROWS, 'A FLOWERPOT', 'Cracked down one side.']);

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES);
});

test('does not take full-width action in capitals for a centered speech', async () => {
  const actionRows = ['SHE LIFTS THE FLOWERPOT AND FINDS ONLY A RING', 'OF DRY EARTH WHERE THE KEY SHOULD HAVE BEEN.'];

  expect(formatSpeeches(await parseRows([...SCENE_ROWS, ...actionRows]))).toEqual(SCENE_SPEECHES);
});

test('reads a speech in capitals as dialogue', async () => {
  const script = await parseRows([
    ...SCENE_ROWS,
    '                    DEV',
    '          GET DOWN',
    '          RIGHT NOW',
  ]);

  expect(formatSpeeches(script).at(-1)).toBe('DEV > GET DOWN RIGHT NOW');
});

test('reads a label that has a double space', async () => {
  const script = await parseRows([...SCENE_ROWS, '                    GUARD  4', '          Who goes there?']);

  expect(formatSpeeches(script).at(-1)).toBe('GUARD 4 > Who goes there?');
});

test('reads characters that are named 1 and 2', async () => {
  const rows = SCENE_ROWS.map((row) => row.replace('MARA', '1').replace('DEV', '2'));

  const { lines } = await parseRows(rows);

  expect(lines.map((line) => line.character)).toEqual(['1', '2', '1', '2', '1']);
});

test('reads dual dialogue from left to right', async () => {
  const script = await parseRows([
    ...SCENE_ROWS,
    '          MARA                          DEV',
    '   Give it to me now.  I mean    You never listen to',
    '   it this time.                 a word I say.',
  ]);

  expect(formatSpeeches(script).slice(-2)).toEqual([
    'MARA > Give it to me now. I mean it this time.',
    'DEV > You never listen to a word I say.',
  ]);
});

test('reads the double-spaced dialogue of a multi-camera sitcom', async () => {
  const rows = [
    'SCENE B',
    '(MARA, DEV)',
    '                    MARA',
    '          Whose key is this? (OFF HIS',
    '          LOOK) Oh, do not tell me that',
    '          you kept it.',
    'DEV BACKS TOWARD THE DOOR.',
    '                    DEV',
    '          It came with the',
    '          flowerpot.',
    '                                        DISSOLVE TO:',
  ];

  const script = await parseRows(rows.flatMap((row) => [row, '']));

  expect(formatSpeeches(script)).toEqual([
    'MARA > Whose key is this?',
    'MARA > Oh, do not tell me that you kept it.',
    'DEV > It came with the flowerpot.',
  ]);
});

test('keeps the unlabelled start of an excerpt as a stage direction', async () => {
  const script = await parseRows(['          and that was the end of it.', '', ...SCENE_ROWS]);

  expect(formatLines(script)).toEqual(['and that was the end of it.', ...SCENE_SPEECHES]);
});

test('finds no character on a cover page', async () => {
  const coverPage = createPage(['PROJECT: The Key', '', 'ROLE: Mara, 30s.', '', 'DEADLINE: Friday at noon.']);

  const script = await parseGeneratedPages(coverPage, createPage(SCENE_ROWS));

  expect(script.characters).toEqual(['MARA', 'DEV']);
});

test('reads sides that were assembled from two layouts', async () => {
  const playPage = createPage(['ANA: Is it open?', 'BO: Not yet.', 'ANA: Push harder.', 'BO: I am pushing.']);

  const script = await parseGeneratedPages(createPage(SCENE_ROWS), playPage);

  expect(script.characters).toEqual(['MARA', 'DEV', 'ANA', 'BO']);
});

test('starts a scene at each heading that has dialogue', async () => {
  const script = await parseRows([
    'INT. GARAGE - NIGHT',
    '',
    ...SCENE_ROWS,
    'EXT. ROAD - NIGHT',
    '',
    'EXT. YARD - DAY',
    '',
    ...SCENE_ROWS,
  ]);

  expect(script.scenes).toEqual([
    { title: 'INT. GARAGE - NIGHT', startOrder: 1, endOrder: 7 },
    { title: 'EXT. YARD - DAY', startOrder: 8, endOrder: 13 },
  ]);
});
