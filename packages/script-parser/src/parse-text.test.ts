import { MAX_TEXT_BYTE_COUNT } from '@rehearsal-reader/contracts';
import { expect, test } from 'vitest';
import { SCENE_ELEMENTS, SCENE_SPEECHES } from '../dev/sample-scene';
import { formatLines, formatSpeeches } from '../dev/script-summary';
import { MAX_PHRASE_COUNT } from './limits';
import { parseText } from './parse-text';

test.each([
  'NAME: TEXT',
  'NAME:TEXT',
  'NAME. TEXT',
  'NAME - TEXT',
  'NAME- TEXT',
  'NAME—TEXT',
  'NAME\tTEXT',
  'NAME\nTEXT',
  'NAME\n\nTEXT\n',
  '\t\t\tNAME\n\tTEXT\n',
  'NAME (V.O.): TEXT',
  '**NAME:** TEXT',
  '_NAME._ TEXT',
  '- NAME: TEXT',
  '> NAME: TEXT',
])('reads speeches that are typed as %j', (template) => {
  const rows = SCENE_ELEMENTS.map(({ character, text }) => template.replace('NAME', character).replace('TEXT', text));

  expect(formatLines(parseText(rows.join('\n')))).toEqual(SCENE_SPEECHES);
});

test.each([
  ['mara', 'MARA'],
  ['Dr. O’Neil', "DR. O'NEIL"],
  ['COP #2', 'COP #2'],
  ['Jean-Luc', 'JEAN-LUC'],
  ['MARA & ANA', 'MARA & ANA'],
  ['Zoe\u0308', 'ZOË'],
  ['Маша', 'МАША'],
  ['MARA, softly', 'MARA'],
])('reads the label %j as the character %j', (label, expectedCharacter) => {
  expect(parseText(`${label}: Is it open?\nDev: Not yet.`).characters).toEqual([expectedCharacter, 'DEV']);
});

test('starts a speech after a long one that has no final punctuation', () => {
  const script = parseText('Mara: I asked you twice to lock that door\nDev: I forgot.\nMara: Again?');

  expect(script.lines.map((line) => line.character)).toEqual(['MARA', 'DEV', 'MARA']);
});

test('reads a field name as a character when it replies in a conversation', () => {
  const script = parseText('ANA: Ready?\nBO: Nearly.\nCLIENT: You said Friday.\nANA: We did.\nBO: Which Friday?');

  expect(formatSpeeches(script)).toContain('CLIENT > You said Friday.');
});

test('reads initials among labels in mixed case', () => {
  const script = parseText(
    'Ana\nReady?\n\nT.J.\nNot yet.\n\nBo\nI am.\n\nT.J.\nWait for me.\n\nAna\nHurry up.\n\nBo\nWe are late.',
  );

  expect(script.characters).toEqual(['ANA', 'T.J.', 'BO']);
});

test.each(['NAME: TEXT', 'NAME. TEXT', 'NAME - TEXT', 'NAME\nTEXT\n'])(
  'reads characters 1 and 2 that are typed as %j',
  (template) => {
    const characters = ['1', '2', '1', '2', '1'];
    const elements = SCENE_ELEMENTS.map(({ text }, index) => ({ character: characters[index], text }));
    const rows = elements.map(({ character, text }) => template.replace('NAME', character).replace('TEXT', text));

    expect(parseText(rows.join('\n')).lines).toMatchObject(elements);
  },
);

test.each(['Best,', 'Break a leg,', 'Sent from my phone'])(
  'ends the last speech of an email before "%s"',
  (closing) => {
    const rows = SCENE_ELEMENTS.flatMap(({ character, text }) => [character, text]);

    expect(formatSpeeches(parseText([...rows, closing, 'The casting office'].join('\n')))).toEqual(SCENE_SPEECHES);
  },
);

test('starts a scene at each numbered side', () => {
  const { scenes } = parseText('SIDE 1\nANA: Ready?\nBO: Nearly.\n\nSIDE 2: Ana and Bo\nANA: Now?\nBO: Now.');

  expect(scenes.map((scene) => scene.title)).toEqual(['SIDE 1', 'SIDE 2: Ana and Bo']);
});

test('reads typed START and END marks', () => {
  const script = parseText('BO: Before.\n(Start here)\nANA: Ready?\nBO: Stop!\n(End here)\nANA: After.');

  expect(formatSpeeches(script)).toEqual(['ANA > Ready?', 'BO > Stop!']);
});

test('splits a speech above 2,000 characters at a sentence boundary', () => {
  const sentences = Array(100).fill('I never locked that old door.');

  const { lines } = parseText(`ANA: ${sentences.join(' ')}\nBO: I know.`);

  expect(lines.slice(0, 2)).toMatchObject([
    { character: 'ANA', text: sentences.slice(0, 66).join(' ') },
    { character: 'ANA', text: sentences.slice(66).join(' ') },
  ]);
});

test('gives an unlabelled monologue one speaker with allowSingleCharacter', () => {
  const script = parseText('The Key\n\nI never locked it. (Pause.) Not once.', { allowSingleCharacter: true });

  expect(formatLines(script)).toEqual(['The Key', 'SPEAKER > I never locked it.', '(Pause.)', 'SPEAKER > Not once.']);
});

test.each([
  ['empty text', 'no_dialogue', ''],
  ['prose', 'no_dialogue', 'I never locked it. Dad said: never lock a door.\nFine. I did not.'],
  ['a notice', 'no_dialogue', 'SELF-TAPE GUIDE\n\nLIGHTING\nUse a window.\n\nBACKGROUND\nFind a plain wall.'],
  ['a breakdown', 'no_dialogue', 'CASTING CALL\n\nMARA (30s)\nA tired nurse.\n\nDEV (40s)\nHer brother.'],
  [
    'a breakdown with billing',
    'no_dialogue',
    '[MARA]\nA nurse.\nLEAD\n\n[DEV]\nHer brother.\nSUPPORTING\n\nAre you free?',
  ],
  ['two numbered lists', 'no_dialogue', '1. Find a wall.\n2. Say your name.\n3. Send the tape.\n\n'.repeat(2)],
  ['verse', 'no_dialogue', 'And I was late.\nBut I was there.\nAnd I was cold.\nBut I stayed on.'],
  ['a schedule', 'no_dialogue', `REHEARSAL SCHEDULE\n\n${'MONDAY: Full cast.\nTUESDAY: Music only.\n'.repeat(3)}`],
  ['a monologue', 'too_few_characters', 'MARA\nI never locked it. Not once.'],
  ['too many bytes', 'too_large', 'é'.repeat(MAX_TEXT_BYTE_COUNT / 2 + 1)],
  ['too many rows', 'too_large', 'A\n'.repeat(MAX_PHRASE_COUNT + 1)],
])('refuses %s as %s', (_, expectedCode, text) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code: expectedCode }));
});
