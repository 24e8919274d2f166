// A PDF viewer copies each printed row as one row of text, without indents, blank rows or type styles.
import { expect, test } from 'vitest';
import { SCENE_ELEMENTS, SCENE_SPEECHES } from '../../dev/sample-scene';
import { formatLines, formatSpeeches } from '../../dev/script-summary';
import { parseText } from '../parse-text';

const SLUGLINE = 'INT. GARAGE - NIGHT';
const PAGE_ROWS = [
  ...SCENE_ELEMENTS.flatMap(({ character, text }) => [character, text]),
  ...['DEV', 'I moved it indoors when the first', 'frost came.'],
];
const PAGE_SPEECHES = [...SCENE_SPEECHES, 'DEV > I moved it indoors when the first frost came.'];

const parseCopiedRows = (rows) => parseText(rows.join('\n'));

test.each([
  ['a row after a short one', ['The door swings open.']],
  ['a row that is wider than any speech', ['Is it the wind? The door swings open, and then it shuts again.']],
  ['a shot heading above a short row', ['UNDER THE CAR', 'Something moves.']],
  ['any heading above a wide row', ['FURTHER BACK', 'Something moves between the paint cans and the lawn mower.']],
  ['a header that occurs once', ['THE KEY - Blue Draft 12.']],
])('reads %s in a screenplay as a stage direction', (_, rows) => {
  expect(formatSpeeches(parseCopiedRows([SLUGLINE, ...PAGE_ROWS, ...rows]))).toEqual(PAGE_SPEECHES);
});

test.each(['They embrace.', 'Mara just stares.', 'A smile crosses Mara’s face.'])(
  'reads "%s" in a play as a stage direction',
  (row) => {
    expect(formatLines(parseCopiedRows([...PAGE_ROWS, row]))).toEqual([...PAGE_SPEECHES, row]);
  },
);

test('keeps a conversational row after a short one in its speech', () => {
  const script = parseCopiedRows([SLUGLINE, ...PAGE_ROWS, 'MARA', 'Fine, but--', 'Did you lock it?']);

  expect(formatSpeeches(script).at(-1)).toBe('MARA > Fine, but-- Did you lock it?');
});

test('reads a new character after action that has no final period', () => {
  const script = parseCopiedRows([
    ...PAGE_ROWS,
    'A flashlight sweeps the garage from the far end of the yard',
    'GUARD',
    'Who is there?',
  ]);

  expect(formatSpeeches(script).at(-1)).toBe('GUARD > Who is there?');
});

test('reads labels that lost their bold type', () => {
  const script = parseCopiedRows([
    'Mrs. Bell Is it open?',
    'Bo Not yet.',
    'Mrs. Bell Push harder.',
    'Bo I am pushing.',
  ]);

  expect(script.lines.map((line) => line.character)).toEqual(['MRS. BELL', 'BO', 'MRS. BELL', 'BO']);
});

test('reads a numbered label that lost its tab', () => {
  const script = parseCopiedRows(['COP #2 Is it open?', 'BO Not yet.', 'COP #2 Push harder.', 'BO I am pushing.']);

  expect(script.characters).toEqual(['COP #2', 'BO']);
});

test.each(['#', '#.', '- # -', 'The Key #', 'THE KEY #.', 'Page # of 20'])(
  'removes page numbers that are printed as "%s"',
  (template) => {
    const rows = ['11', '12'].flatMap((pageNumber) => [template.replace('#', pageNumber), ...PAGE_ROWS]);

    expect(formatLines(parseCopiedRows(rows))).toEqual([...PAGE_SPEECHES, ...PAGE_SPEECHES]);
  },
);

test.each(['#.', 'Take #.'])('keeps the speeches "%s" whose numbers are consecutive', (template) => {
  const rows = ['11', '12'].flatMap((number) => ['ANA', template.replace('#', number), ...PAGE_ROWS]);

  expect(formatSpeeches(parseCopiedRows(rows))).toContain(`ANA > ${template.replace('#', '12')}`);
});

test('keeps speaker labels whose numbers are consecutive', () => {
  const rows = ['GUARD 1', 'GUARD 2'].flatMap((character) => [character, 'Who is there?', ...PAGE_ROWS]);

  expect(parseCopiedRows(rows).characters).toEqual(['GUARD 1', 'MARA', 'DEV', 'GUARD 2']);
});
