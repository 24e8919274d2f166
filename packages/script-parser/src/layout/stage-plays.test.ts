import { expect, test } from 'vitest';
import { parseGeneratedPages, parseRows } from '../../dev/parse-generated';
import { SCENE_ELEMENTS, SCENE_SPEECHES } from '../../dev/sample-scene';
import { getRowY, layOutScript, SCRIPT_FORMATS } from '../../dev/script-layout';
import { formatLines, formatSpeeches } from '../../dev/script-summary';

const MIXED_CASE_NAMES = { MARA: 'Mara', DEV: 'Dev' };
const INLINE_ROWS = SCENE_ELEMENTS.map(({ character, text }) => `${character}: ${text}`);

test.each(Object.keys(SCRIPT_FORMATS))('separates speeches from directions in the format %s', async (formatName) => {
  const elements = SCENE_ELEMENTS.toSpliced(2, 0, { character: null, text: 'She holds out her hand.' });

  const script = await parseGeneratedPages(...layOutScript(elements, { format: SCRIPT_FORMATS[formatName] }));

  expect(formatLines(script)).toEqual(SCENE_SPEECHES.toSpliced(2, 0, 'She holds out her hand.'));
});

test('reads a label that only bold type sets apart', async () => {
  const texts = SCENE_ELEMENTS.flatMap(({ character, text }, index) => [
    { text: MIXED_CASE_NAMES[character], x: 108, y: getRowY(index), font: 'CourierBold' },
    { text, x: 108 + 7.2 * (character.length + 1), y: getRowY(index) },
  ]);

  expect(formatLines(await parseGeneratedPages({ texts }))).toEqual(SCENE_SPEECHES);
});

test('reads labels that are right-aligned in a column of their own', async () => {
  const script = await parseRows([
    'Mrs. Whitlock   Is it open?',
    '           Bo   Not yet.',
    'Mrs. Whitlock   Push harder.',
    '           Bo   I am pushing.',
  ]);

  expect(script.lines.map((line) => line.character)).toEqual(['MRS. WHITLOCK', 'BO', 'MRS. WHITLOCK', 'BO']);
});

test('reads an italic row below a speech as a stage direction', async () => {
  const texts = [{ text: 'Thunder, far away.', x: 108, y: getRowY(5), font: 'CourierOblique' }];

  expect(formatLines(await parseRows(INLINE_ROWS, { texts }))).toEqual([...SCENE_SPEECHES, 'Thunder, far away.']);
});

test('reads a plain paragraph as speech where directions are in brackets', async () => {
  const paragraphs = [
    'ANA: Is it open?',
    '(A click.)',
    'Tell me that it is.',
    'BO: Not yet.',
    'ANA: Push.',
    'BO: I am.',
  ];

  const script = await parseRows(paragraphs.flatMap((paragraph) => [paragraph, '']));

  expect(formatSpeeches(script)).toContain('ANA > Tell me that it is.');
});

test('does not read a cast list as dialogue', async () => {
  const script = await parseRows([
    'CHARACTERS',
    'MARA: A locksmith.',
    'DEV: Her brother.',
    '',
    'ACT ONE',
    '',
    ...INLINE_ROWS,
  ]);

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES);
});

test('does not take a title in large type for a speaker label', async () => {
  const rows = ['A play in one act.', ...SCENE_ELEMENTS.flatMap(({ character, text }) => ['', character, text])];

  const script = await parseRows(rows, { texts: [{ text: 'THE KEY', x: 108, y: getRowY(0) - 16, fontSize: 18 }] });

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES);
});

test('reads the numbered cues of an audio script', async () => {
  const script = await parseRows([
    '1. MARA:      Who is there?',
    '2. SFX:       A DOOR CREAKS.',
    '3. DEV:       Only me, and I brought',
    '              the key.',
  ]);

  expect(formatLines(script)).toEqual([
    'MARA > Who is there?',
    '2. SFX: A DOOR CREAKS.',
    'DEV > Only me, and I brought the key.',
  ]);
});

test('removes the hyphen with which justified text splits a word', async () => {
  const script = await parseRows([
    'ANA: I left the key on the win-',
    'dow ledge, just as you asked me',
    'to, and then I went back to the',
    'car.',
    'BO: It is not there.',
  ]);

  expect(script.lines[0].text).toContain('window ledge');
});

test('does not take the opening of a sentence before the scene for a speaker label', async () => {
  const script = await parseRows(['Good news: they want a tape.', '', ...INLINE_ROWS]);

  expect(formatSpeeches(script)).toEqual(SCENE_SPEECHES);
});

test('reads only the scene of a printed email as dialogue', async () => {
  const browserHeader = { text: '3/5/27, 9:14 PM', x: 24, y: 22, font: 'Helvetica', fontSize: 8 };
  const rows = [
    'From: Casting',
    'Subject: Your tape',
    '',
    'Hi, the scene is below.',
    '',
    ...INLINE_ROWS,
    '',
    'Break a leg.',
  ];

  expect(formatSpeeches(await parseRows(rows, { texts: [browserHeader] }))).toEqual(SCENE_SPEECHES);
});
